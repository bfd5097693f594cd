import type { Role } from "@mortgage/core/loan/kinds";
import { MINUTE } from "@mortgage/core/time/days";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { type Directory, File, Paths } from "expo-file-system";
import { authenticateAsync } from "expo-local-authentication";
import { getResolvedSharedPayloadsAsync } from "expo-sharing";
import { Platform } from "react-native";
import { useSession } from "@/data/session/session";
import { signOut } from "@/data/session/signIn";
import { lockSetting } from "@/data/storage/preferences";
import App from "./App";
import { fakeServer, signInAs, stopApp, testUser } from "./test/fakeServer";
import { writeSharedCopy } from "./test/nativeSharing";
import { moveApp, phone } from "./test/phone";
import { press, type } from "./test/showScreen";

jest.mock("expo-local-authentication", () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: async () => 1,
    authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture");

const pdf = (words: string) => `%PDF-1.7 ${words} %%EOF`;
const page = (items: object[]) => ({ items, nextCursor: null });
const filesIn = (folder: Directory): File[] =>
    folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));
const onDisk = () => [Paths.cache, Paths.document].flatMap(filesIn);

const loan = (id: string, borrowerName: string, status = "processing") => ({
    ...{ id, borrowerName, status, program: "fha", rights: ["follow", "finances"] },
});
const MAYA = loan("L1", "Maya Okafor");

function serve(role: Role, loans = [loan("L0", "Maya Okafor", "closed"), MAYA], pages = 0) {
    const sent: string[][] = [];
    fakeServer({
        "GET /me": () => testUser(role),
        "GET /loans": () => page(loans),
        "GET /pipeline": ({ query: { search = "" } = {} }) =>
            page(search ? loans.filter(({ borrowerName }) => borrowerName.includes(search)) : []),
        "GET /loans/:id": ({ params }) => loans.find(({ id }) => id === params.id),
        "GET /loans/:id/thread": () => ({}),
        "GET /loans/:id/deliveries": () => page([]),
        "GET /loans/:id/documents": () => page([]),
        "GET /loans/:id/conditions": ({ params }) =>
            page(
                [
                    { id: "bank", title: "Bank statements", status: "open", pages },
                    { id: "id", title: "Photo ID", status: "cleared", pages: 1 },
                ].map((each) => ({ ...each, loanId: params.id, rejectReason: null })),
            ),
        "POST /documents"({ body }) {
            const [loanId, conditionId, size, file] = [
                "loanId",
                "conditionId",
                "deliverySize",
                "file",
            ].map((name) => body.getAll(name)[0]);
            sent.push([loanId, conditionId, size, file.name, new File(file.uri).textSync()]);
            return {};
        },
    });
    return sent;
}

const comeForward = () => act(async () => moveApp("background", "active"));

/** As each system hands files over: iOS a copy's address, Android the other app's and then a copy. */
function share(...files: [name: string, content: string | Uint8Array][]) {
    phone.shared = files.map(([originalName, content], place) => {
        const value =
            Platform.OS === "ios"
                ? writeSharedCopy(place, originalName, content)
                : `content://bank/${place}`;
        return { value, shareType: "file", originalName, content };
    });
}

function start() {
    stopApp();
    useSession.setState(useSession.getInitialState());
    render(<App />);
}

async function startAs(role: Role) {
    await signInAs(testUser(role));
    start();
    await screen.findAllByRole("tab");
}

afterEach(() => act(() => signOut()));

test("shared files wait for a sign-in, survive a kill, and go once to the chosen condition", async () => {
    const sent = serve("borrower");
    const statements: [string, string][] = [
        ["May 2026.pdf", pdf("balance 1")],
        ["May 2026.pdf", pdf("balance 2")],
    ];
    share(...statements, ["Scan.pdf", new Uint8Array(16 * 2 ** 20)], ["Notes.docx", "PK"]);
    start();
    await screen.findByText("Sign in to send what you shared");
    await act(async () => void (await signInAs()));
    await screen.findByText("What is it for?");
    screen.getByText("Scan.pdf wasn't added");
    screen.getByText(/over 15 MB/);
    screen.getByText("Notes.docx wasn't added");
    expect(screen.queryByText("Photo ID")).toBeNull();
    expect(phone.shared).toEqual([]);
    expect(onDisk().map((file) => file.textSync().includes("balance"))).toEqual([false, false]);

    screen.unmount();
    start();
    await screen.findByText("What is it for?");
    share(...statements, ["June.pdf", pdf("not wanted")]);
    await comeForward();
    await press("Leave out June.pdf");
    await waitFor(() => expect(screen.queryByText("June.pdf")).not.toBeOnTheScreen());
    await press(/Bank statements/);
    await screen.findByRole("button", { name: "Choose file" });
    await waitFor(() => expect(onDisk()).toEqual([]));
    expect(sent).toEqual(statements.map((file) => ["L1", "bank", "2", ...file]));

    await comeForward();
    expect(screen.queryByText("What is it for?")).toBeNull();
});

test.each(["agent", "officer"] as const)("an %s chooses among many loans", async (role) => {
    const sent = serve(role, [MAYA, loan("L2", "Tom Reyes"), loan("L3", "Tom Old", "denied")]);
    await startAs(role);
    share(["Contract.pdf", pdf("signed")]);
    await comeForward();
    if (role === "officer") await type("Search by borrower", "o");
    await press(/Tom Reyes/);
    await press("Choose another loan");
    if (role === "officer") await type("Search by borrower", "Tom");
    await screen.findByText("Tom Reyes");
    expect(screen.queryByText("Tom Old")).toBeNull();
    await press(/Tom Reyes/);
    await press(/Something else/);
    await waitFor(() =>
        expect(sent).toEqual([["L2", undefined, undefined, "Contract.pdf", pdf("signed")]]),
    );
});

test("photos that do not fit stay to be sent elsewhere, and leaving deletes them", async () => {
    const sent = serve("borrower", [MAYA], 20);
    await startAs("borrower");
    share(["Check.jpg", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3)]);
    await comeForward();
    await press(/Bank statements/);
    await screen.findByText(/already has its 20 pages/);
    expect(onDisk()).toHaveLength(1);
    await press("Go back");
    await waitFor(() => expect([sent, onDisk()]).toEqual([[], []]));
});

test("with no loan, or with only a link, it says what to do and fetches nothing", async () => {
    serve("borrower", []);
    await startAs("borrower");
    jest.mocked(getResolvedSharedPayloadsAsync).mockClear();
    phone.shared = [{ value: "https://bank.example.com/statement", shareType: "url" }];
    await comeForward();
    await screen.findByText(/That was text or a link/);
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();

    share(["Stub.pdf", pdf("pay")]);
    await comeForward();
    await screen.findByText("Start an application, then share the file again.");
});

test("a kill while a share is read leaves no plain copy, and a damaged list stops no share", async () => {
    serve("borrower");
    const { id } = await signInAs();
    phone.disk.set(`${id}/sharedIn`, "damaged");
    share(["Stub.pdf", pdf("pay")]);
    // Android forgets a share with the process.
    if (Platform.OS === "android") {
        await getResolvedSharedPayloadsAsync();
        phone.shared = [];
    }
    start();
    if (Platform.OS === "ios") await screen.findByText("Stub.pdf");
    else await screen.findAllByRole("tab");
    expect(onDisk().filter((file) => file.textSync().includes("pay"))).toEqual([]);
    share(["W-2.pdf", pdf("wages")]);
    await comeForward();
    await screen.findByText("W-2.pdf");
});

test("a share that wakes a locked app shows its files only to the owner", async () => {
    serve("borrower");
    await startAs("borrower");
    await act(async () => void (await lockSetting.update(() => true)));
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false } as never);
    await act(async () => moveApp("background"));
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 5 * MINUTE);
    share(["Stub.pdf", pdf("pay")]);
    await act(async () => moveApp("active"));
    clock.mockRestore();
    await screen.findByText("What is it for?", { includeHiddenElements: true });
    expect(screen.queryByText("Stub.pdf")).toBeNull();

    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
    await press("Unlock");
    await screen.findByText("Stub.pdf");
});
