import { CODE_LIFE } from "@mortgage/core/api/limits";
import { MINUTE } from "@mortgage/core/time/days";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import * as SMS from "expo-sms";
import { AccessibilityInfo, Linking, Platform, RefreshControl } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import { queryClient } from "@/data/api/cache";
import { confirm } from "@/components/confirm";
import { goBack, navigate, navigationRef } from "@/navigation/navigate";
import { inWizard, lockSetting } from "@/data/storage/preferences";
import { removeStored } from "@/data/storage/storage";
import { useSession } from "@/data/session/session";
import { forgetOpenedLink } from "@/device/sharing/links";
import { TABS_OF } from "@/navigation/tabs";
import App from "./App";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "./test/fakeServer";
import { moveApp, openLink, phone } from "./test/phone";

jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock("expo-local-authentication", () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: async () => 1,
    authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture");
jest.mock("@/features/scan/screens/ScanScreen", () => ({ __esModule: true, default: () => null }));

const LEGAL = "https://lender.example.com/app/more/legal";
const INVITE = {
    code: "K7M2P9QX",
    kind: "client",
    name: null,
    link: "https://lender.example.com/app/invite/K7M2P9QX",
    lastDay: "2027-02-09",
};
const THREAD = {
    ...{ loanId: "loan-1", borrowerName: "Maya Okafor", status: "processing", unread: 1 },
    ...{ readers: [], rights: [] },
    latest: {
        senderId: "dana",
        senderName: "Dana",
        preview: "Nearly there",
        sentAt: "2027-01-09T17:00:00Z",
    },
};

const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);
const button = (name: string) => screen.findByRole("button", { name });

async function press(name: string) {
    const control = await button(name);
    await act(async () => void fireEvent.press(control));
}

/** A cold start with a kept sign-in. `meanwhile` runs while that is being read. */
async function launch(role: "borrower" | "agent" | "officer", handlers = {}, meanwhile = () => {}) {
    const user = testUser(role);
    const server = fakeServer({ "GET /me": () => user, ...handlers });
    await signInAs(user);
    stopApp();
    useSession.setState(useSession.getInitialState());
    render(<App />);
    act(meanwhile);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    return server;
}

beforeEach(() => {
    useSession.setState(useSession.getInitialState());
    forgetOpenedLink();
    jest.clearAllMocks();
    jest.mocked(Linking.openURL).mockResolvedValue(true);
});
afterEach(stopApp);

test("signed out, it shows Welcome, and a link waits for the sign-in though a share comes", async () => {
    const user = testUser();
    fakeServer({ "POST /auth/verify": () => ({ token: "t", user }) });
    render(<App />);
    fireEvent.press(await screen.findByRole("button", { name: "Use a password instead" }));
    act(() => openLink("mortgage-lending://app/more/legal"));
    act(() => openLink("mortgage-lending://expo-sharing"));

    fireEvent.changeText(screen.getByLabelText("E-mail address"), user.email);
    fireEvent.changeText(screen.getByLabelText("Password"), "three tall pines");
    fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
    expect(await screen.findByText("Equal Housing Opportunity")).toBeOnTheScreen();
    expect(phone.keychain.has("session")).toBe(true);
});

test("when idle the other tabs are drawn, unseen and unheard, and a touch fetches without reading", async () => {
    const server = await launch("borrower", {
        "GET /threads": () => ({ items: [THREAD], nextCursor: null }),
        "GET /loans/:id/thread": () => THREAD,
        "GET /loans/:id/messages": () => ({ items: [], nextCursor: null }),
    });
    const idle = jest.mocked(requestIdleCallback).mock.calls;
    await waitFor(() => {
        for (const [callback] of idle.splice(0)) callback({} as IdleDeadline);
        expect(screen.getByText("Sign out", { includeHiddenElements: true })).toBeTruthy();
    });
    expect(screen.queryByText("Sign out")).toBeNull();
    expect(navigationRef.getCurrentRoute()?.name).toBe("Loan");

    fireEvent.press(screen.getByRole("tab", { name: "Messages" }));
    fireEvent(screen.getByText(/Nearly there/), "pressIn");
    const asked = () => server.calls.map(({ route }) => route);
    await waitFor(() => expect(asked()).toContain("GET /loans/:id/messages"));
    expect(asked().filter((route) => !route.startsWith("GET "))).toEqual([]);
});

test("killed on the code page it starts there, for as long as the code lasts", async () => {
    fakeServer({ "POST /auth/code": () => ({ ok: true, sendsMail: true }) });
    const restart = () => {
        screen.unmount();
        useSession.setState(useSession.getInitialState());
        render(<App />);
    };
    render(<App />);
    fireEvent.changeText(await screen.findByLabelText("E-mail address"), "a@example.com");
    fireEvent.press(screen.getByRole("button", { name: "Send me a code" }));
    await screen.findByLabelText("Six-digit code");
    restart();
    expect(await screen.findByText("a@example.com")).toBeOnTheScreen();

    const now = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + CODE_LIFE);
    restart();
    expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue("");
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

    fireEvent.press(await screen.findByRole("button", { name: "Go back" }));
    await screen.findByRole("tab", { name: "Loan" });
    expect(await inWizard.read()).toBe(false);
});

test.each(["borrower", "agent", "officer"] as const)("the %s gets their tabs", async (role) => {
    await launch(role);
    await screen.findByRole("button", { name: "Notifications" });

    for (const name of TABS_OF[role]) {
        fireEvent.press(screen.getByRole("tab", { name }));
        await screen.findByRole("button", { name: "Notifications" });
        expect(screen.getByRole("tab", { name })).toBeSelected();
    }
    expect(screen.getByRole("switch", { name: "App lock" })).toBeOnTheScreen();
});

test("the privacy notice opens before a sign-in", async () => {
    fakeServer();
    render(<App />);
    await press("Privacy notice");
    expect(Linking.openURL).toHaveBeenCalledWith("https://lender.example.com/privacy");
});

test("each link acts once, whenever it comes and however often Android rebuilds the views", async () => {
    await launch("borrower", {}, () => openLink(LEGAL));
    expect(stack()).toEqual(["Tabs", "Legal"]);
    const rebuild = async () => {
        screen.unmount();
        render(<App />);
        await act(async () => moveApp("active"));
    };
    await rebuild();
    expect(stack()).toEqual(["Tabs"]);

    openLink(LEGAL, { withEvent: false });
    await rebuild();
    expect(stack()).toEqual(["Tabs", "Legal"]);
    await act(async () => goBack());
    await act(async () => moveApp("background", "active"));
    expect(stack()).toEqual(["Tabs"]);
    await act(async () => openLink(LEGAL));
    expect(stack()).toEqual(["Tabs", "Legal"]);
});

test("an invite that meets an expired sign-in waits for the next", async () => {
    await launch("borrower", {}, () => openLink(INVITE.link));
    fakeServer({ "GET /me": () => Promise.reject(refuse(401)) });
    await act(() => queryClient.invalidateQueries());
    await button("Send me a code");
    fakeServer();
    await act(async () => void (await signInAs()));
    expect(stack()).toEqual(["Tabs", "Invite"]);
});

test("only a swipe from the edge goes back, and none does from Scan", async () => {
    await launch("borrower");
    await act(async () => navigate("Legal"));
    await act(async () => navigate("Scan", { loanId: "loan-1" }));
    const [, legal, scan] = screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props);
    expect(legal).toMatchObject({
        fullScreenSwipeEnabled: false,
        gestureEnabled: Platform.OS === "ios",
    });
    expect(scan.gestureEnabled).toBe(false);
});

test("an invite goes by mail or text, and says so where the phone has neither", async () => {
    await launch("agent", { "POST /invites": () => INVITE });
    await press("Invite client");
    await press("Make invite code");
    await press("E-mail");
    const [[mail]] = jest.mocked(Linking.openURL).mock.calls;
    expect(mail).toMatch(/^mailto:\?subject=[^\s&]+&body=[^\s&]+$/);
    expect(decodeURIComponent(mail)).toContain(INVITE.link);
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity"));
    await press("E-mail");
    expect(screen.getByText(/No mail app opened/)).toBeOnTheScreen();

    jest.mocked(SMS.isAvailableAsync).mockResolvedValue(true);
    jest.mocked(SMS.sendSMSAsync).mockResolvedValueOnce({ result: "sent" });
    await press("Text");
    expect(SMS.sendSMSAsync).toHaveBeenCalledWith([], expect.stringContaining(INVITE.link));
    expect(screen.queryByText(/can't send texts/)).toBeNull();
    jest.mocked(SMS.sendSMSAsync).mockRejectedValueOnce(new Error("No messaging application"));
    await press("Text");
    expect(screen.getByText(/can't send texts/)).toBeOnTheScreen();
});

test("a sheet hides its screen from a screen reader, and it and a question close with that screen", async () => {
    await launch("agent");
    await press("Invite client");
    await button("Make invite code");
    expect(screen.queryByRole("tab", { name: "More" })).toBeNull();
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
        expect.anything(),
        "focus",
    );

    let answer: Promise<boolean>;
    await act(async () => void (answer = confirm({ title: "Remove?", action: "Remove" })));
    await act(async () => openLink(LEGAL));
    expect(await answer!).toBe(false);
    await press("Go back");
    expect(screen.getByRole("tab", { name: "More" })).toBeOnTheScreen();
    expect(screen.queryByText("Make invite code")).toBeNull();
});

test("a start with no stored replies asks for Loan home once, and opens on a line that hangs", async () => {
    const home = { "GET /home": () => ({ latest: null, invitations: [] }) };
    const server = await launch("borrower", home);
    await button("Start application");
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(server.callsTo("GET /home")).toHaveLength(1);

    screen.unmount();
    stopApp();
    await removeStored(testUser("borrower").id, "cache");
    fakeServer({ ...home, "GET /notifications": () => new Promise(() => {}) });
    useSession.setState(useSession.getInitialState());
    render(<App />);
    expect(await button("Start application")).toBeOnTheScreen();
});

test("a pull reloads the screen, and so does coming back from the background", async () => {
    let reply = Promise.resolve();
    const server = await launch("borrower", {
        "GET /home": () => reply.then(() => ({ latest: null, invitations: [] })),
    });
    const loads = () => server.callsTo("GET /home").length;
    const control = () => screen.UNSAFE_getByType(RefreshControl);
    await waitFor(control);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const before = loads();

    let answer: () => void;
    reply = new Promise((resolve) => (answer = resolve));
    await act(async () => fireEvent(control(), "refresh"));
    expect([loads(), control().props.refreshing]).toEqual([before + 1, true]);
    await act(async () => answer());
    await waitFor(() => expect(control().props.refreshing).toBe(false));

    await act(async () => moveApp("inactive", "active", "background"));
    expect(loads()).toBe(before + 1);
    expect(server.callsTo("GET /notifications").at(-1)!.signal.aborted).toBe(true);
    await act(async () => moveApp("active"));
    await waitFor(() => expect(loads()).toBeGreaterThan(before + 1));
    expect(control().props.refreshing).toBe(false);
});

test("a link that wakes a locked app shows its screen only to the owner", async () => {
    await launch("borrower");
    await act(async () => void (await lockSetting.update(() => true)));
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false } as never);
    await act(async () => moveApp("background"));
    const now = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + 5 * MINUTE);
    await act(async () => {
        openLink(LEGAL);
        moveApp("active");
    });
    clock.mockRestore();
    await button("Unlock");
    expect(stack()).toEqual(["Tabs", "Legal"]);
    expect(screen.queryByText("Equal Housing Opportunity")).toBeNull();

    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
    await press("Unlock");
    expect(await screen.findByText("Equal Housing Opportunity")).toBeOnTheScreen();
});
