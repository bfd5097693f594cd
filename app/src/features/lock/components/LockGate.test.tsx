import { MINUTE } from "@mortgage/core/time/days";
import {
    act,
    fireEvent,
    render,
    renderHook,
    screen,
    waitFor,
    within,
} from "@testing-library/react-native";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import * as capture from "expo-screen-capture";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo, AppState, Platform, Share, TextInput } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { confirm, ConfirmHost } from "@/components/confirm";
import { useAnnouncement } from "@/device/accessibility/announce";
import { shareFile, shareText } from "@/device/sharing/sharing";
import { startData } from "@/data/session/signIn";
import { lockSetting } from "@/data/storage/preferences";
import { useSession } from "@/data/session/session";
import { fakeServer, signInAs, stopApp } from "../../../../test/fakeServer";
import { moveApp } from "../../../../test/phone";
import { LockSwitch } from "@/features/account/components/switches";
import { LockGate } from "./LockGate";
import { useLock } from "../lockState";

jest.mock("expo-local-authentication", () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: jest.fn(),
    authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
    preventScreenCaptureAsync: jest.fn(),
    allowScreenCaptureAsync: jest.fn(),
    enableAppSwitcherProtectionAsync: jest.fn(),
    disableAppSwitcherProtectionAsync: jest.fn(),
}));

const prompt = jest.mocked(authenticateAsync);
let clock = 0;
let mounts = 0;

function Content() {
    useSession(({ status }) => status);
    return <TextInput aria-label="Income" ref={countMount} />;
}
const countMount = (input: unknown) => void (input && mounts++);

const content = () => screen.queryByLabelText("Income");
const become = (status: Parameters<typeof moveApp>[0]) => act(async () => moveApp(status));
const owner = (success: boolean) => prompt.mockResolvedValue({ success } as never);

async function leaveFor(ms: number) {
    await become("background");
    clock += ms;
    await become("active");
}

async function coldStart(enabled: boolean) {
    await signInAs();
    await lockSetting.update(() => enabled);
    stopApp();
    useSession.setState(useSession.getInitialState());
    useLock.setState(useLock.getInitialState());
    render(
        <>
            <LockGate>
                <Content />
                <LockSwitch />
            </LockGate>
            <ConfirmHost />
        </>,
    );
    await act(startData);
}

beforeEach(() => {
    jest.clearAllMocks();
    mounts = 0;
    clock = Date.parse("2027-01-23T12:00:00Z");
    jest.spyOn(Date, "now").mockImplementation(() => clock);
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(1);
    fakeServer();
    owner(true);
});

afterEach(stopApp);

test("a cold start is locked, and a refusal is not met by another prompt", async () => {
    owner(false);
    await coldStart(true);
    await become("inactive");
    await become("active");
    expect(content()).toBeNull();
    expect(prompt.mock.calls).toEqual([
        [expect.objectContaining({ disableDeviceFallback: false })],
    ]);

    owner(true);
    fireEvent.press(screen.getByRole("button", { name: "Unlock" }));
    await waitFor(() => expect(content()).toBeOnTheScreen());
});

test("it locks after five minutes in the background, and unlocking keeps the screen", async () => {
    await coldStart(true);
    owner(false);
    await leaveFor(5 * MINUTE - 1);
    expect(content()).toBeOnTheScreen();

    await become("background");
    const uncovered = jest.fn();
    const stop = useLock.subscribe(({ locked, away }) => locked || away || uncovered());
    clock += 5 * MINUTE;
    await become("inactive");
    await become("active");
    stop();
    expect(content()).toBeNull();
    expect(uncovered).not.toHaveBeenCalled();

    owner(true);
    fireEvent.press(screen.getByRole("button", { name: "Unlock" }));
    await waitFor(() => expect(content()).toBeOnTheScreen());
    expect(mounts).toBe(1);
});

test("it holds when Android rebuilds the views of an app that was away", async () => {
    await coldStart(true);
    owner(false);
    await become("background");
    screen.unmount();
    clock += 5 * MINUTE;
    const before = AppState.currentState;
    AppState.currentState = "active";
    render(
        <LockGate>
            <Content />
        </LockGate>,
    );
    AppState.currentState = before;
    expect(content()).toBeNull();

    const opened = jest.fn();
    const stop = lockSetting.useStore.subscribe(opened);
    await act(startData);
    stop();
    expect(opened).not.toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "Unlock" })).toBeOnTheScreen();
});

test("being inactive hides the content and ends a question, but starts no timer", async () => {
    await coldStart(true);
    owner(false);
    let answer;
    act(() => void (answer = confirm({ title: "Withdraw Priya's loan?", action: "Withdraw" })));
    await become("inactive");
    expect(await answer).toBe(false);
    expect(content()).toBeNull();
    clock += 60 * MINUTE;
    await become("active");
    expect(content()).toBeOnTheScreen();
});

test("what comes late is neither asked nor spoken over the lock", async () => {
    owner(false);
    await coldStart(true);
    const ask = () => act(() => void confirm({ title: "Share with Dana?", action: "Share" }));
    const press = (name: string) =>
        act(async () => void fireEvent.press(screen.getByRole("button", { name })));
    await press("Sign out");
    await press("Cancel");

    ask();
    expect(screen.queryByText("Share with Dana?")).toBeNull();
    owner(true);
    await press("Unlock");
    expect(screen.getByText("Share with Dana?")).toBeOnTheScreen();

    owner(false);
    await leaveFor(5 * MINUTE);
    renderHook(() => useAnnouncement("Your loan was denied"));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("iOS's share sheet, which stays above the lock, has nothing left to send", async () => {
    await coldStart(true);
    owner(false);
    let closeSheet = () => {};
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise((done) => (closeSheet = done)));
    const letter = { name: "Letter.pdf", mime: "application/pdf", bytes: Uint8Array.of(1) };
    await act(async () => void shareFile(letter));
    const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
    await leaveFor(MINUTE);
    expect(file.exists).toBe(true);
    await leaveFor(5 * MINUTE);
    expect(file.exists).toBe(Platform.OS === "android");
    const overlays = () => screen.UNSAFE_queryAllByType(FullWindowOverlay);
    expect(overlays().map((each) => within(each).getByText("Unlock"))).toHaveLength(
        Platform.OS === "ios" ? 1 : 0,
    );

    await act(async () => closeSheet());
    expect(overlays()).toHaveLength(0);
    await act(() => jest.advanceTimersByTimeAsync(10 * MINUTE));
    expect(file.exists).toBe(false);
});

test("a share sheet whose closing is never reported does not take Sign out off the lock", async () => {
    await coldStart(true);
    owner(false);
    jest.spyOn(Share, "share").mockReturnValueOnce(new Promise(() => {}));
    await act(async () => void shareText("Join me"));
    fireEvent(content()!, "touchStart");
    await leaveFor(5 * MINUTE);
    expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

test("setting the clock back does not get round it", async () => {
    await coldStart(true);
    owner(false);
    await leaveFor(-MINUTE);
    expect(content()).toBeNull();
});

test("it is off until the owner turns it on, which also hides the app from the switcher", async () => {
    await coldStart(false);
    await leaveFor(60 * MINUTE);
    expect(content()).toBeOnTheScreen();
    const turnOn = () => act(async () => fireEvent.press(screen.getByLabelText("App lock")));

    owner(false);
    await turnOn();
    expect(await lockSetting.read()).toBe(false);

    owner(true);
    await turnOn();
    await waitFor(async () => expect(await lockSetting.read()).toBe(true));
    expect(content()).toBeOnTheScreen();
    expect(
        Platform.OS === "ios"
            ? capture.enableAppSwitcherProtectionAsync
            : capture.preventScreenCaptureAsync,
    ).toHaveBeenCalled();
});

test("a phone whose passcode was removed stays locked, with a way out", async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
    await coldStart(true);
    expect(await screen.findByText(/no passcode/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
    expect(content()).toBeNull();
});
