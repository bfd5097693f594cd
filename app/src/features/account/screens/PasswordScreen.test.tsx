import { act, screen } from "@testing-library/react-native";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { press, showScreen, type } from "../../../../test/showScreen";
import PasswordScreen from "./PasswordScreen";

jest.mock("@/navigation/navigate");

afterEach(() => act(async () => stopApp()));

test("the form asks for the current password once the server needs it, and then takes no blank", async () => {
    const user = { ...testUser(), hasPassword: true };
    let needs = "nothing";
    const { callsTo } = fakeServer({
        "GET /me/password": () => ({ needs }),
        "PUT /me/password"({ body }) {
            if (body.currentPassword) return user;
            needs = "currentPassword";
            throw refuse(403, "proof_required");
        },
    });
    await signInAs(user);
    showScreen(<PasswordScreen />);
    await type("New password", "three tall pines");
    expect(screen.queryByLabelText("Current password")).toBeNull();
    await press("Save");
    await screen.findByLabelText("Current password");
    await press("Save");
    await screen.findByText("Enter your current password");
    await type("Current password", "two short oaks");
    await press("Save");
    expect(callsTo("PUT /me/password").map(({ body }) => body)).toEqual([
        { password: "three tall pines" },
        { password: "three tall pines", currentPassword: "two short oaks" },
    ]);
});
