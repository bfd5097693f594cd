import { act, screen } from "@testing-library/react-native";
import { Txt } from "@/components/Txt";
import { keyOf, queryClient } from "@/data/api/cache";
import { followAccess } from "@/data/changes/lostLoans";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { settle, showScreen } from "../../../test/showScreen";
import { LoanGate } from "./LoanGate";

afterEach(() => act(stopApp));

test("a borrower who loses a loan is told that they may have been taken off it", async () => {
    const gone = () => Promise.reject(refuse(404));
    fakeServer({ "GET /loans/:id": gone, "GET /loans/:id/thread": gone });
    await signInAs(testUser("borrower"));
    queryClient.setQueryData(keyOf("GET /loans/:id", { params: { id: "L1" } }), {});
    showScreen(
        <LoanGate params={{ loanId: "L1" }}>
            <Txt>The loan</Txt>
        </LoanGate>,
    );
    expect(screen.getByText("The loan")).toBeTruthy();
    for (const accessVersion of [1, 2])
        await settle(() => followAccess({ stale: [], accessVersion }, undefined));
    expect(await screen.findByText("You aren't on this application")).toBeTruthy();
    expect(screen.getByText(/you were taken off it/)).toBeTruthy();
});
