import { act, screen } from "@testing-library/react-native";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { press, showScreen } from "../../../../test/showScreen";
import InviteScreen from "./InviteScreen";

jest.mock("@/navigation/navigate");

afterEach(() => act(async () => stopApp()));

test("an invite that is cancelled while it is open can no longer be accepted", async () => {
    const from = { fromName: "Ana Ruiz", fromRole: "agent", kind: "client", role: "borrower" };
    fakeServer({
        "GET /me/invites/:code": () => ({
            ...from,
            joined: false,
            isOwn: false,
            officerChange: null,
        }),
        "POST /invites/:code/redeem"() {
            throw refuse(410, "invite_cancelled");
        },
    });
    await signInAs(testUser());
    showScreen(<InviteScreen code="ABCD2345" />);
    await press("Accept invite");
    await screen.findByText("This invite can't be used");
    expect(screen.queryByText("Accept invite")).toBeNull();
});
