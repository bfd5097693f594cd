import { act, screen } from "@testing-library/react-native";
import { create } from "zustand";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { settle, showScreen } from "../../../../test/showScreen";
import { LockSheet } from "./LockSheets";

afterEach(() => act(stopApp));

test("the lock sheet names a rate that was recorded after it opened", async () => {
    const useTerms = create(() => ({ rate: 6.25, points: 0 }));
    function Locking() {
        const reply = { revision: "1", today: "2027-01-10", basis: {} };
        const recorded = { terms: useTerms(), summary: { lockState: "floating" } };
        return (
            <LockSheet
                loanId="L1"
                reply={reply as never}
                recorded={recorded as never}
                onClose={jest.fn()}
            />
        );
    }
    fakeServer();
    await signInAs(testUser("officer"));
    showScreen(<Locking />);
    await screen.findByRole("button", { name: "Lock it" });
    expect(screen.queryByText(/^The terms now say/)).toBeNull();
    await settle(() => useTerms.setState({ rate: 6.75 }));
    expect(screen.getByText("The terms now say 6.75%.")).toBeOnTheScreen();
});
