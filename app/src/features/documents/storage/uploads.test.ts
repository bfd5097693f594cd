import {
    fakeServer,
    killApp,
    refuse,
    signInAs,
    stopApp,
    testUser,
} from "../../../../test/fakeServer";
import { transfers } from "../../../../test/nativeTransfers";
import { setConnected } from "../../../../test/phone";
import { waitFor } from "@testing-library/react-native";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
    launchImageLibraryAsync: jest.fn(),
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

const FINISH = "POST /loans/:id/deliveries/:deliveryId/finish";
const TARGET = { loanId: "loan-1", conditionId: "condition-1" };
const PDF = new TextEncoder().encode("%PDF-1.7 net pay 3033.98 %%EOF");
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

// Required each time, since a kill replaces the modules.
const disk = (): typeof import("expo-file-system") => require("expo-file-system");
const queue = (): typeof import("./uploads") => require("./uploads");
const outbox = (): typeof import("@/data/outbox/outbox") => require("@/data/outbox/outbox");
const jobs = () => queue().uploads.list();
const allSent = () => waitFor(() => expect(jobs()).toEqual([]));

function filesIn(folder: import("expo-file-system").Directory): import("expo-file-system").File[] {
    return folder
        .list()
        .flatMap((entry) => (entry instanceof disk().File ? [entry] : filesIn(entry)));
}
const keptFiles = () => filesIn(disk().Paths.document);
const cachedFiles = () => filesIn(disk().Paths.cache);

function put(uri: string, bytes: Uint8Array) {
    const file = new (disk().File)(uri);
    file.create({ intermediates: true });
    file.write(bytes);
    return uri;
}

/** A server that stores each key's file once, and can lose its replies. */
function serveUploads(respond: (call: any) => unknown = () => ({})) {
    const stored = new Map<string, { part: any; bytes: Uint8Array }>();
    const server = fakeServer({
        [FINISH]: () => ({ ok: true }),
        async "POST /documents"(call) {
            const part = call.body.getAll("file")[0];
            stored.set(call.idempotencyKey!, {
                part,
                bytes: await new (disk().File)(part.uri).bytes(),
            });
            return respond(call);
        },
    });
    return { ...server, stored: () => [...stored.values()] };
}

/** The app's own folder outlives it. The cache does not, as iOS may clear it. */
async function restart(meanwhile = () => {}) {
    const kept = await Promise.all(
        keptFiles().map(async (file) => [file.uri, await file.bytes()] as const),
    );
    killApp();
    for (const [uri, bytes] of kept) put(uri, bytes);
    meanwhile();
    const server = serveUploads();
    require("@/features/backgroundWork");
    await require("@/data/session/signIn").startData();
    return server;
}

beforeEach(() => {
    killApp();
});
afterEach(stopApp);

test("a picked file is copied at once, encrypted, and sent after a kill with uri, name and type", async () => {
    serveUploads();
    await signInAs();
    setConnected(false);
    const uri = put(`${disk().Paths.cache.uri}DocumentPicker/1`, PDF);
    require("expo-document-picker").getDocumentAsync.mockResolvedValue({
        assets: [{ uri, name: "scan.PDF" }],
    });
    expect(
        await queue().queueUpload(TARGET, await require("@/device/files/filePicker").pickFiles()),
    ).toEqual([]);

    expect(cachedFiles()).toEqual([]);
    expect(await keptFiles()[0].text()).not.toContain("net pay");
    // An address would not survive iOS moving the app's folder.
    expect(JSON.stringify(jobs())).not.toMatch(/file:|mock/);

    const server = await restart();
    setConnected(true);
    await allSent();
    const [{ part, bytes }] = server.stored();
    expect(part).toEqual({
        uri: expect.stringMatching(/^file:/),
        name: "scan.pdf",
        type: "application/pdf",
    });
    expect([...bytes]).toEqual([...PDF]);
    await waitFor(() => expect([...keptFiles(), ...cachedFiles()]).toEqual([]));
});

test("an Android content address is read while it lasts, and the user's file is left alone", async () => {
    const server = serveUploads();
    await signInAs();
    setConnected(false);
    const uri = put("content://downloads/DocumentPicker/41", PDF);
    await queue().queueUpload(TARGET, [{ uri, name: "41" }]);
    new (disk().File)(uri).delete();
    setConnected(true);
    await allSent();
    expect(server.stored()[0].part.name).toBe("41.pdf");
});

test("the copy that iOS leaves in the app's inbox is deleted too", async () => {
    const { Directory, File, Paths } = disk();
    await signInAs();
    setConnected(false);
    const inbox = new Directory(Paths.cache, "../../tmp/com.example.homeloans-Inbox");
    const copy = new File(put(new File(inbox, "stub.pdf").uri, PDF));
    const uri = put(`${Paths.cache.uri}DocumentPicker/1`, PDF);
    await queue().queueUpload(TARGET, [{ uri, name: "stub.pdf" }]);
    expect(copy.exists).toBe(require("react-native").Platform.OS !== "ios");
});

test("iOS offers Photos beside Files, and Android's picker copies nothing", async () => {
    const { ActionSheetIOS, Platform } = require("react-native");
    const { pickFiles } = require("@/device/files/filePicker");
    const { getDocumentAsync } = require("expo-document-picker");
    const { launchImageLibraryAsync } = require("expo-image-picker");
    const server = serveUploads();
    await signInAs();
    const uri = put(`${disk().Paths.cache.uri}ImagePicker/1.heic`, JPEG);
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: "IMG_1.heic" }] });
    getDocumentAsync.mockResolvedValue({ assets: null });
    const answer = (place: string) =>
        ActionSheetIOS.showActionSheetWithOptions.mockImplementationOnce(
            ({ options }: any, choose: any) => choose(options.indexOf(place)),
        );

    expect(await pickFiles()).toEqual([]);
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === "ios");
    if (Platform.OS === "android")
        return expect(ActionSheetIOS.showActionSheetWithOptions).not.toHaveBeenCalled();
    answer("Cancel");
    expect(await pickFiles()).toEqual([]);
    answer("Photos");
    await queue().queueUpload(TARGET, await pickFiles());
    await allSent();
    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
    expect(server.stored()[0].part.name).toBe("IMG_1.jpg");
    await waitFor(() => expect(cachedFiles()).toEqual([]));
});

test("a cloud file that gives no size is measured before it is read, and leaves no copy", async () => {
    await signInAs();
    const uri = put("content://drive/7", new Uint8Array(16 * 2 ** 20));
    const read = jest.spyOn(disk().File.prototype, "bytes");
    const [refused] = await queue().queueUpload(TARGET, [{ uri, name: "big.pdf" }]);
    expect(refused.message).toMatch(/over 15 MB/);
    expect([read.mock.calls, cachedFiles()]).toEqual([[], []]);
});

test("a name arrives as it was given, or cut to what a disk takes", async () => {
    const server = serveUploads();
    await signInAs();
    const names = ["W-2 [Año 2026] #1; 100%25.pdf", `${"税".repeat(100)}.pdf`];
    await queue().queueUpload(
        TARGET,
        names.map((name) => ({ name, bytes: PDF })),
    );
    await allSent();
    expect(server.stored().map(({ part }) => part.name)).toEqual([
        names[0],
        `${"税".repeat(80)}.pdf`,
    ]);
});

test("killed mid-upload, the file goes again under its key, and both plain copies are deleted", async () => {
    const first = serveUploads(() => new Promise(() => {}));
    await signInAs();
    await queue().queueUpload(TARGET, [{ name: "a.pdf", bytes: PDF }]);
    await waitFor(() => expect(first.stored()).toHaveLength(1));
    expect(transfers.at(-1)!.options.sessionType).toBe("background");

    const left = [first.stored()[0].part.uri, `${disk().Paths.cache.uri}uploads/body`];
    const second = await restart(() => left.forEach((uri) => put(uri, PDF)));
    await allSent();
    const [before, after] = [first, second].map(({ callsTo }) =>
        callsTo("POST /documents").map(({ idempotencyKey }) => idempotencyKey),
    );
    expect(after).toEqual(before);
    await waitFor(() => expect([...keptFiles(), ...cachedFiles()]).toEqual([]));
});

test("a phone with no room for the sending copy says so, and keeps the file", async () => {
    serveUploads();
    await signInAs();
    setConnected(false);
    await queue().queueUpload(TARGET, [{ name: "a.pdf", bytes: PDF }]);
    jest.spyOn(disk().File.prototype, "write").mockImplementationOnce(() => {
        throw new Error("ENOSPC");
    });
    setConnected(true);
    await waitFor(() =>
        expect(jobs()).toMatchObject([{ state: "refused", problem: { code: "phone_full" } }]),
    );
    outbox().retryJob(jobs()[0].id);
    await allSent();
});

test("a kept file that has gone fails where it can be seen", async () => {
    const server = serveUploads();
    await signInAs();
    setConnected(false);
    await queue().queueUpload(TARGET, [{ name: "a.pdf", bytes: PDF }]);
    keptFiles()[0].delete();
    setConnected(true);
    await waitFor(() =>
        expect(jobs()).toMatchObject([{ state: "refused", problem: { code: "file_missing" } }]),
    );
    expect(server.stored()).toEqual([]);
});

test("the phone turns down what it can tell is wrong, and queues the rest", async () => {
    serveUploads();
    await signInAs();
    setConnected(false);
    const items = [{ id: TARGET.conditionId, pages: 19 }];
    require("@/data/api/cache").setCached(
        "GET /loans/:id/conditions",
        { params: { id: TARGET.loanId } },
        { items },
    );
    const refused = await queue().queueUpload(TARGET, [
        { name: "empty.pdf", bytes: new Uint8Array() },
        { name: "huge.pdf", uri: "file:///never/read", size: 16e6 },
        { name: "cut.pdf", bytes: PDF.slice(0, 20) },
        { name: "cloud.pdf", uri: "file:///not/there" },
        {
            name: "a.jpg",
            bytes: Uint8Array.from("\0\0\0\x18ftypheic", (letter) => letter.charCodeAt(0)),
        },
        { name: "page 21.jpg", bytes: JPEG },
    ]);
    expect(refused.map(({ message }) => message)).toEqual(
        [/is empty/, /over 15 MB/, /cut off/, /couldn't be read/, /already has its 20 pages/].map(
            expect.stringMatching,
        ),
    );
    expect(jobs()).toMatchObject([{ payload: { file: { mime: "image/heic" } } }]);
    expect(keptFiles()).toHaveLength(1);
});

test("progress of 178% is clamped, and the file is not done before the reply", async () => {
    let reply = (_: object) => {};
    serveUploads(({ config }) => {
        config.onUploadProgress({ loaded: 178, total: 100 });
        return new Promise((resolve) => (reply = resolve));
    });
    await signInAs();
    await queue().queueUpload(TARGET, [{ name: "a.jpg", bytes: JPEG }]);
    await waitFor(() => expect(jobs()).toMatchObject([{ state: "sending", progress: 1 }]));
    reply({});
    await allSent();
});

test("a lost reply makes one record, and pages keep their order", async () => {
    let replies = 0;
    const server = serveUploads(() =>
        ++replies === 1 ? Promise.reject(new Error("Network Error")) : {},
    );
    await signInAs();
    await queue().queueUpload(
        TARGET,
        ["1", "2", "3"].map((name) => ({ name, bytes: JPEG })),
    );
    await waitFor(() => expect(replies).toBeGreaterThan(0));
    await waitFor(() => expect(jobs()[0]?.state).not.toBe("sending"));
    outbox().retryPaused();
    await allSent();
    expect(replies).toBe(4);
    expect(server.stored().map(({ part }) => part.name)).toEqual(["1.jpg", "2.jpg", "3.jpg"]);
});

test("a refused file waits with its reason and holds up no other; cancelling leaves no copy", async () => {
    const server = serveUploads(({ body }) => {
        if (body.getAll("file")[0].name === "1.jpg") throw refuse(400, "file_damaged", "Cut off.");
        return new Promise(() => {});
    });
    await signInAs();
    await queue().queueUpload(
        TARGET,
        ["1", "2"].map((name) => ({ name, bytes: JPEG })),
    );
    await waitFor(() => expect(server.stored()).toHaveLength(2));
    expect(jobs()).toMatchObject([
        { state: "refused", problem: { message: "Cut off." } },
        { state: "sending" },
    ]);
    for (const { id } of jobs()) await outbox().discardJob(id);
    await waitFor(() => expect([...keptFiles(), ...cachedFiles()]).toEqual([]));
});

const PAGES = ["1", "2", "3"].map((name) => ({ name, bytes: JPEG }));
const nothingQueued = () => waitFor(() => expect(outbox().useOutbox.getState().jobs).toEqual([]));

function places(server: ReturnType<typeof serveUploads>): string[] {
    return server
        .callsTo("POST /documents")
        .map(({ body }) => `${body.getAll("deliveryPlace")} of ${body.getAll("deliverySize")}`);
}

test("the files that pass the checks are one delivery, which needs no finishing", async () => {
    const server = serveUploads();
    await signInAs();
    await queue().queueUpload(TARGET, [
        { name: "a.pdf", bytes: PDF },
        { name: "empty", bytes: new Uint8Array() },
        PAGES[0],
    ]);
    await nothingQueued();
    expect(places(server)).toEqual(["1 of 2", "2 of 2"]);
    expect(
        new Set(server.callsTo("POST /documents").flatMap(({ body }) => body.getAll("deliveryId")))
            .size,
    ).toBe(1);
    expect(server.callsTo(FINISH)).toEqual([]);
});

test("cancelling a page offline finishes its delivery after the others, through a kill", async () => {
    serveUploads();
    await signInAs();
    setConnected(false);
    await queue().queueUpload(TARGET, PAGES);
    const { deliveryId } = jobs()[0].payload;
    await outbox().discardJob(jobs()[1].id);
    const server = await restart();
    setConnected(true);
    await nothingQueued();
    expect(places(server)).toEqual(["1 of 3", "3 of 3"]);
    expect(server.calls.filter(({ route }) => route.startsWith("POST")).at(-1)).toMatchObject({
        route: FINISH,
        params: { id: TARGET.loanId, deliveryId },
    });
});

test("a delivery that was refused whole is finished again when one page goes on Retry", async () => {
    let refusing = true;
    const server = serveUploads(() =>
        refusing ? Promise.reject(refuse(409, "too_many_pages", "No room.")) : {},
    );
    await signInAs();
    await queue().queueUpload(TARGET, PAGES);
    await waitFor(() => expect(server.callsTo(FINISH)).toHaveLength(1));
    refusing = false;
    outbox().retryJob(jobs()[0].id);
    await waitFor(() => expect(server.callsTo(FINISH)).toHaveLength(2));
});

test("a file queued with no delivery, as release 0.1.0 did, goes alone", async () => {
    const server = serveUploads();
    await signInAs();
    const file = await require("./keptFiles").keepFile(PAGES[0]);
    await queue().uploads.enqueue({ ...TARGET, file }, { lane: "upload/condition-1" });
    await nothingQueued();
    expect(server.callsTo("POST /documents").map(({ body }) => body.getAll("deliveryId"))).toEqual([
        [],
    ]);
});

test("another user neither sees nor sends a queued file, and signing out deletes it", async () => {
    const server = serveUploads();
    const first = await signInAs();
    setConnected(false);
    await queue().queueUpload(TARGET, [{ name: "a.pdf", bytes: PDF }]);
    require("@/data/session/session").currentScope().expire();
    await waitFor(() => expect(jobs()).toEqual([]));

    const { signIn, signOut } = require("@/data/session/signIn");
    await signIn({ token: "other", user: testUser("borrower", "borrower-2") });
    setConnected(true);
    expect(jobs()).toEqual([]);
    await signOut();
    expect(server.stored()).toEqual([]);

    setConnected(false);
    await signIn({ token: "again", user: first });
    expect(jobs()).toHaveLength(1);
    await signOut();
    expect(keptFiles()).toEqual([]);
});

test("files say which verdict they saw, and go together to another condition once theirs is gone", async () => {
    const forms: string[][] = [];
    serveUploads(({ body }) => {
        const form = ["conditionId", "seenVerdict", "deliveryPlace"].map(
            (name) => body.getAll(name)[0],
        );
        forms.push(form);
        return form[0] === "other" ? {} : Promise.reject(refuse(404, "not_found"));
    });
    await signInAs();
    setConnected(false);
    const items = [TARGET.conditionId, "other"].map((id) => ({
        id,
        pages: 0,
        verdict: `of ${id}`,
    }));
    require("@/data/api/cache").setCached(
        "GET /loans/:id/conditions",
        { params: { id: TARGET.loanId } },
        { items },
    );
    await queue().queueUpload(TARGET, PAGES.slice(1));
    setConnected(true);
    await waitFor(() => expect(jobs()).toMatchObject([{ state: "refused" }, { state: "refused" }]));
    queue().redirectUpload(jobs()[1], "other");
    await nothingQueued();
    expect(forms).toEqual(
        [TARGET.conditionId, "other"].flatMap((id) =>
            ["1", "2"].map((place) => [id, `of ${id}`, place]),
        ),
    );
});

describe("Cancel", () => {
    const cancel = (id = jobs()[0].id) => require("@/data/outbox/jobs").cancelJob(id);

    async function sending(loaded: number) {
        let reply!: { resolve: (value: object) => void; reject: (error: unknown) => void };
        serveUploads(({ config }) => {
            config.onUploadProgress({ loaded, total: 100 });
            return new Promise((resolve, reject) => (reply = { resolve, reject }));
        });
        await signInAs();
        await queue().queueUpload(TARGET, [PAGES[0]]);
        await waitFor(() => expect(jobs()).toMatchObject([{ progress: loaded / 100 }]));
        return reply;
    }

    test("stops a file that is part-way", async () => {
        await sending(40);
        expect(await cancel()).toBe("stopped");
    });

    test.each([
        ["sent", (reply) => reply.resolve({})],
        ["stopped", (reply) => reply.reject(refuse(400, "file_damaged"))],
        ["unknown", (reply) => reply.reject(new Error("Network Error"))],
    ])("gives %s by the server's answer, once every byte has gone", async (outcome, answer) => {
        const reply = await sending(100);
        const cancelling = cancel();
        answer(reply);
        expect(await cancelling).toBe(outcome);
        expect(jobs()).toEqual([]);
    });

    test("knows after a kill that the system may have finished sending the file", async () => {
        await sending(40);
        await require("@/data/storage/storage").listStored(testUser().id, "outbox");
        setConnected(false);
        await restart();
        await waitFor(() => expect(jobs()).toHaveLength(1));
        expect(await cancel()).toBe("unknown");
    });
});
