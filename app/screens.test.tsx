import type { Role } from "@mortgage/core/loan/kinds";
import {
    act,
    fireEvent,
    isHiddenFromAccessibility,
    render,
    screen,
    waitFor,
} from "@testing-library/react-native/pure";
import { format } from "node:util";
import { Platform } from "react-native";
import { signIn } from "@/data/session/signIn";
import { queryClient } from "@/data/api/cache";
import { download, request } from "@/data/api/client";
import { keepFile } from "@/features/documents/storage/keptFiles";
import { flushLane } from "@/data/outbox/jobs";
import { sendMessage } from "@/features/messages/storage/composer";
import { useSession } from "@/data/session/session";
import { goHome, navigate, navigationRef } from "@/navigation/navigate";
import { stackFor, tabsFor } from "@/navigation/navigators/registry";
import App from "./App";
import { startDemo } from "./test/demoServer";
import { stopApp } from "./test/fakeServer";

jest.mock("react-native-pdf", () => ({ __esModule: true, default: "Pdf" }));
jest.mock("expo-camera", () => ({
    CameraView: "CameraView",
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));

// The server is real, and takes real time.
jest.useRealTimers();

const PATIENT = { timeout: 60_000, interval: 20 };
const TEXT_HOLDERS = ["Text", "TextInput"];

let demo: Awaited<ReturnType<typeof startDemo>>;
let paramsFor: Awaited<ReturnType<typeof gatherParams>>;

beforeAll(async () => {
    demo = await startDemo();
    paramsFor = await gatherParams();
});
afterAll(() => demo?.stop());

function signInTo(account: string) {
    const body = { email: `${account}@example.com`, password: "demo-password" };
    return request("POST /auth/verify", { body }).then(signIn);
}

async function listOf(route: any, id?: string): Promise<any[]> {
    return ((await request(route, { params: { id } } as never)) as any).items;
}

/** Sends a file the phone's way, whose form writes a name percent-encoded. */
async function attachLetter(loanId: string, id: string) {
    const name = "Zoë's 100% letter.pdf";
    const bytes = await download("GET /letters/:id/pdf", { params: { id } });
    await sendMessage({
        loanId,
        body: "",
        hiddenFromAgent: false,
        file: await keepFile({ name, bytes }),
    });
    await flushLane(`thread/${loanId}`);
    const [message] = await listOf("GET /loans/:id/messages", loanId);
    expect(message.attachment).toMatchObject({ name, mime: "application/pdf" });
    return message.id;
}

/** The params for each screen. One whose path has a new name needs a value here. */
async function gatherParams() {
    await signInTo("officer");
    const loans = await listOf("GET /loans");
    const loanId = loans.find(({ borrowerName }) => borrowerName === "Priya Raman").id;
    const denied = loans.find(({ status }) => status === "denied").id;
    const { code } = await request("POST /invites", { body: { kind: "client" } as never });
    const letterId = (await listOf("GET /loans/:id/letters", loanId)).find(
        ({ status }) => status === "issued",
    ).id;
    const shared = {
        loanId,
        conditionId: (await listOf("GET /loans/:id/conditions", loanId))[0].id,
        letterId,
        postId: (await listOf("GET /news"))[0].id,
        listingId: (await listOf("GET /listings"))[0].id,
        messageId: await attachLetter(loanId, letterId),
        code,
        linkKey: (await request("GET /me/invite-link")).link.split("/").at(-1),
    };
    await signInTo("borrower");
    const scenarios = await listOf("GET /scenarios");
    const [afford, compare] = ["afford", "compare"].map((kind) =>
        scenarios.find((scenario) => scenario.kind === kind),
    );
    const oneLoan = { ...compare.inputs, options: compare.inputs.options.slice(0, 1) };
    return (name: string, role: string): object => ({
        ...shared,
        ...{
            Amend: { step: 2 },
            Schedule: { loan: JSON.stringify(oneLoan) },
            Letters: { request: true },
            Affordability: role === "borrower" && { scenarioId: afford.id },
            Compare: role === "borrower" && { scenarioId: compare.id },
            DenialNotice: role === "officer" && { loanId: denied },
        }[name],
    });
}

/** The newcomer has no loan, and so sees other states. The demo's borrower was never denied, and their own officer's link leads home. */
function opens(account: string, name: string) {
    if (account === "new") return ["Loan", "Application", "Messages"].includes(name);
    return !(account === "borrower" && ["DenialNotice", "ScannedInvite"].includes(name));
}

/** What only a phone refuses: the test renderer and the browser take both without a word. */
function nativeFaults(node: any, parent = ""): string[] {
    if (typeof node === "string")
        return TEXT_HOLDERS.includes(parent) ? [] : [`"${node}" is outside Text`];
    if (Array.isArray(node)) return node.flatMap((child) => nativeFaults(child, parent));
    const now = node.props["aria-valuenow"] ?? node.props.accessibilityValue?.now ?? 0;
    return [
        ...(Number.isInteger(now) ? [] : [`the accessibility value ${now} is not whole`]),
        ...nativeFaults(node.children ?? [], node.type),
    ];
}

const isFolded = (node: any) =>
    node.type === "View" && node.props.accessibilityState?.expanded === false;

async function settled() {
    const idle = () => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0);
    };
    await waitFor(idle, PATIENT);
}

/** Charts, the viewer and the camera draw only once they know their room. */
async function layOut() {
    const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
    const waiting = screen.root.findAll((node: any) => node.type === "View" && node.props.onLayout);
    await act(async () => {
        for (const view of waiting) view.props.onLayout({ nativeEvent, persist() {} });
    });
}

/** The roles share most screens, and no screen itself differs by platform. */
const ACCOUNTS = Platform.select<[string, Role][]>({
    ios: [
        ["borrower", "borrower"],
        ["agent", "agent"],
    ],
    default: [
        ["officer", "officer"],
        ["new", "borrower"],
    ],
});

test.each(ACCOUNTS)(
    "%s@example.com opens every screen without a warning",
    async (account, role) => {
        const faults: string[] = [];
        let place = "start";
        const spies = (["error", "warn"] as const).map((level) =>
            jest.spyOn(console, level).mockImplementation((...said) => {
                // Replies come when they come, as on a phone.
                if (!/not wrapped in act|not configured to support act/.test(said[0]))
                    faults.push(`${place}: ${format(...said)}`);
            }),
        );
        await signInTo(account);
        const { unmount } = render(<App />);
        try {
            await waitFor(() => expect(navigationRef.isReady()).toBe(true), PATIENT);
            // Tabs come last, since one that was opened stays drawn.
            for (const [name, { path }] of [...stackFor(role), ...tabsFor(role)]) {
                if (!opens(account, name)) continue;
                place = name;
                const params = paramsFor(name, role);
                for (const [, param] of path.matchAll(/:(\w+)/g))
                    expect(params).toHaveProperty(param);
                await act(async () => navigate(name as "More", params as never));
                await settled();
                await layOut();
                const folded = screen.root
                    .findAll(isFolded)
                    .find((each: any) => !isHiddenFromAccessibility(each));
                if (folded) await act(async () => fireEvent.press(folded));
                const failed = screen.queryByText(
                    /This didn't load|is no longer (here|with|shared)|isn't open to you|Nothing saved here yet/,
                );
                if (failed) faults.push(`${name} did not load`);
                expect(navigationRef.getCurrentRoute()?.name).toBe(name);
                faults.push(...nativeFaults(screen.toJSON()).map((fault) => `${name}: ${fault}`));
                await act(async () =>
                    navigationRef.canGoBack() ? navigationRef.goBack() : goHome(),
                );
            }
        } finally {
            unmount();
            stopApp();
            useSession.setState(useSession.getInitialState());
            for (const spy of spies) spy.mockRestore();
        }
        expect(faults).toEqual([]);
    },
    600_000,
);
