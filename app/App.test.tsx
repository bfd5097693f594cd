import { CODE_LIFE } from "@mortgage/core/api/limits";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { inWizard } from "@/data/storage/preferences";
import { useSession } from "@/data/session/session";
import { forgetOpenedLink } from "@/device/sharing/links";
import { TABS_OF } from "@/navigation/tabs";
import App from "./App";
import { fakeServer, signInAs, stopApp, testUser } from "./test/fakeServer";
import { phone } from "./test/phone";

jest.mock("expo-linking", () => ({
    getLinkingURL: () => null,
    addEventListener: (_: string, listener: never) => ((globalThis as any).openLink = listener),
}));

const SLOW = { timeout: 20_000 };

beforeEach(() => {
    useSession.setState(useSession.getInitialState());
    forgetOpenedLink();
});
afterEach(stopApp);

test("signed out, it shows Welcome, and a link waits for the sign-in", async () => {
    const user = testUser();
    fakeServer({ "POST /auth/verify": () => ({ token: "t", user }) });
    render(<App />);
    fireEvent.press(await screen.findByRole("button", { name: "Use a password instead" }, SLOW));
    act(() => (globalThis as any).openLink({ url: "mortgage-lending://app/more/legal" }));

    fireEvent.changeText(screen.getByLabelText("E-mail address"), user.email);
    fireEvent.changeText(screen.getByLabelText("Password"), "three tall pines");
    fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
    expect(await screen.findByText("Equal Housing Opportunity", {}, SLOW)).toBeOnTheScreen();
    expect(phone.keychain.has("session")).toBe(true);
});

test("killed on the code page it starts there, for as long as the code lasts", async () => {
    fakeServer({ "POST /auth/code": () => ({ ok: true, sendsMail: true }) });
    const restart = () => {
        screen.unmount();
        useSession.setState(useSession.getInitialState());
        render(<App />);
    };
    render(<App />);
    fireEvent.changeText(await screen.findByLabelText("E-mail address", {}, SLOW), "a@example.com");
    fireEvent.press(screen.getByRole("button", { name: "Send me a code" }));
    await screen.findByLabelText("Six-digit code", {}, SLOW);
    restart();
    expect(await screen.findByText("a@example.com", {}, SLOW)).toBeOnTheScreen();

    const now = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + CODE_LIFE);
    restart();
    expect(await screen.findByLabelText("E-mail address", {}, SLOW)).toHaveDisplayValue("");
    clock.mockRestore();
});

test("killed in the wizard it starts there, and once that is left it starts at home", async () => {
    const user = testUser();
    fakeServer({ "GET /me": () => user });
    await signInAs(user);
    await inWizard.update(() => true);
    stopApp();
    useSession.setState(useSession.getInitialState());
    render(<App />);

    fireEvent.press(await screen.findByRole("button", { name: "Go back" }, SLOW));
    await screen.findByRole("tab", { name: "Loan" }, SLOW);
    expect(await inWizard.read()).toBe(false);
});

test.each(["borrower", "agent", "officer"] as const)("the %s gets their tabs", async (role) => {
    const user = testUser(role);
    fakeServer({ "GET /me": () => user });
    await signInAs(user);
    stopApp();
    useSession.setState(useSession.getInitialState());
    render(<App />);
    await screen.findByRole("button", { name: "Notifications" }, SLOW);

    for (const name of TABS_OF[role]) {
        fireEvent.press(screen.getByRole("tab", { name }));
        await screen.findByRole("button", { name: "Notifications" }, SLOW);
        expect(screen.getByRole("tab", { name })).toBeSelected();
    }
    expect(screen.getByRole("switch", { name: "App lock" })).toBeOnTheScreen();
});
