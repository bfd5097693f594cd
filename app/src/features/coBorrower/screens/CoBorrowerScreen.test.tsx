import { act, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/data/api/cache";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { settle, showScreen } from "../../../../test/showScreen";
import CoBorrowerScreen from "./CoBorrowerScreen";

afterEach(() => act(stopApp));

/** Gives the way to change the loan and its co-borrower under the open screen. */
async function show(role: "borrower" | "officer") {
    const rights = [role === "officer" ? "manage" : "own"];
    const loan = { id: "L1", status: "processing", coBorrowerName: "Noor Haddad", rights };
    const person = { state: "none", name: "Noor Haddad", email: "noor@example.com" };
    const consents = [{ who: "coBorrower", givenFrom: "borrowers_sign_in" }];
    const now = { loan, person: { ...person, byBirthDate: true } };
    fakeServer({
        "GET /loans/:id": () => ({ ...now.loan }),
        "GET /loans/:id/co-borrower": () => ({ ...now.person }),
        "GET /loans/:id/application": () => ({ items: [], consents, amendments: [] }),
    });
    await signInAs(testUser(role));
    showScreen(<CoBorrowerScreen loanId="L1" />);
    return (part: keyof typeof now, changes: object) => {
        Object.assign(now[part], changes);
        return settle(() => queryClient.invalidateQueries());
    };
}

test("once an account has left the place, the borrower is offered only what still works", async () => {
    const change = await show("borrower");
    await screen.findByText(/their date of birth/);
    await screen.findByRole("button", { name: "Send invite" });

    await change("person", { byBirthDate: false, staffChooses: true });
    await screen.findByText(/only your loan officer can invite/);
    await screen.findByText(/They can sign in by an invite/);
    expect(screen.queryByRole("button", { name: "Send invite" })).toBeNull();

    await change("person", { state: "invited", code: "TM5WR9TY", lastDay: "2027-01-24" });
    await screen.findByRole("button", { name: "Send again" });
    expect(screen.queryByRole("button", { name: "Correct address" })).toBeNull();
});

test("the address that was taken off is not filled in for the next invite", async () => {
    const change = await show("officer");
    await screen.findByDisplayValue("noor@example.com");
    await change("person", { state: "joined", byBirthDate: false });
    await screen.findByRole("button", { name: /^The wrong person joined/ });
    await change("person", { state: "none" });
    expect(await screen.findByLabelText("Their e-mail")).toHaveDisplayValue("");
});

test("the warning about a shared signature ends once the loan is decided", async () => {
    const change = await show("officer");
    await screen.findByText(/before you pull credit/);
    await change("loan", { status: "approved" });
    await waitFor(() => expect(screen.queryByText(/before you pull credit/)).toBeNull());
    expect(screen.getByRole("button", { name: "Send invite" })).toBeOnTheScreen();
});
