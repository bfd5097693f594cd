import { createHash } from "node:crypto";
import { fakeServer, killApp, refuse, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { phone, setConnected } from "../../../test/phone";

const LOAN = { params: { id: "L1" } };
const TOKEN_HASH = createHash("sha256").update("token-borrower-1").digest("hex");

function load(handlers = {}) {
    const server = fakeServer(handlers);
    const notes = require("./storedState").createStoredState("composer/test", "");
    return {
        ...require("../session/signIn"),
        ...require("../api/cache"),
        ...require("../api/client"),
        ...require("./storage"),
        server,
        notes,
        session: () => require("../session/session").useSession.getState(),
    };
}

const tick = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
    killApp();
    jest.useFakeTimers();
});
afterEach(stopApp);

test("a cold start offline opens the sign-in, stored state and cached replies", async () => {
    const before = load();
    await signInAs();
    await before.notes.update(() => "123-45-6789 Zoë 李");
    before.setCached("GET /loans/:id", LOAN, { amount: 320000 });
    await tick(1000);
    const stored = [...phone.disk.values()].map((text) => text + Buffer.from(text, "base64"));
    expect(stored.join()).not.toMatch(/123-45-6789|320000|token-/);
    killApp();

    setConnected(false);
    const app = load();
    await app.startData();
    expect(app.session()).toMatchObject({ status: "signedIn", user: { id: "borrower-1" } });
    expect(await app.notes.read()).toBe("123-45-6789 Zoë 李");
    expect(app.queryClient.getQueryData(app.keyOf("GET /loans/:id", LOAN))).toEqual({
        amount: 320000,
    });
});

test("the stored cache is bounded, and keeps the newest", async () => {
    const before = load();
    await signInAs();
    for (let id = 0; id < 100; id++) {
        before.setCached("GET /loans/:id", { params: { id } }, "界".repeat(20_000));
        await tick(1);
    }
    await tick(1000);
    expect(phone.disk.get("borrower-1/cache").length).toBeLessThan(2_000_000);
    killApp();

    const app = load();
    await app.startData();
    const kept = (id) =>
        app.queryClient.getQueryData(app.keyOf("GET /loans/:id", { params: { id } }));
    expect([kept(0), kept(99)].map(Boolean)).toEqual([false, true]);
});

test("storage that cannot be read is not taken for empty, nor written over", async () => {
    const before = load();
    await signInAs();
    await before.notes.update(() => "kept");
    killApp();

    const app = load();
    phone.failReads = true;
    await app.startData();
    expect(app.session().status).toBe("unreadable");
    phone.failReads = false;

    const whole = phone.disk.get("borrower-1/composer/test");
    phone.disk.set("borrower-1/composer/test", whole.slice(0, -4));
    await app.startData();
    expect(app.notes.useStore.getState().status).toBe("unreadable");
    expect(await app.notes.update(() => "lost")).toBe(false);

    phone.disk.set("borrower-1/composer/test", whole);
    await app.notes.reload();
    expect(await app.notes.read()).toBe("kept");
});

test("new typing replaces a record only if that stays unreadable", async () => {
    const typing = () => require("./storedState").createTypingState("notes", "");
    load();
    const written = typing();
    await signInAs();
    await written.update(() => "kept");
    const whole = phone.disk.get("borrower-1/notes");
    async function startDamaged() {
        killApp();
        phone.disk.set("borrower-1/notes", whole.slice(0, -4));
        const [app, state] = [load(), typing()];
        await app.startData();
        return state;
    }

    const passing = await startDamaged();
    expect(await passing.update(() => "")).toBe(false);
    phone.disk.set("borrower-1/notes", whole);
    await passing.update((old) => `${old} and more`);
    expect(await passing.read()).toBe("kept and more");

    const lasting = await startDamaged();
    expect(await lasting.update((old) => `${old}new`)).toBe(true);
    expect(await lasting.read()).toBe("new");
});

test("an older format goes through each upgrade in turn, and a newer one is refused", () => {
    const { decodeStored } = load();
    const upgrades = { [-1]: (old) => `${old}b`, 0: (old) => `${old}c` };
    const decode = (version) =>
        decodeStored("outbox/1", JSON.stringify({ version, value: "a" }), upgrades);
    expect([-1, 0, 1].map(decode)).toEqual(["abc", "ac", "a"]);
    for (const version of [-2, 99]) expect(() => decode(version)).toThrow(/couldn't open/);
});

test("a failed save is shown, and tried again until it works", async () => {
    const app = load();
    const { act, renderHook } = require("@testing-library/react-native/pure");
    await signInAs();
    const problem = renderHook(app.useSaveProblem).result;
    phone.failWrites = true;
    await act(async () => expect(await app.notes.update(() => "a")).toBe(false));
    expect(problem.current).toMatch(/couldn't save/);
    phone.failWrites = false;
    await act(() => tick(5000));
    expect(problem.current).toBeNull();
    expect(await app.loadStored("borrower-1", "composer/test")).toBe("a");
});

test("signing out, even offline, leaves nothing of the user's on the phone and no file readable", async () => {
    const app = load();
    await signInAs();
    const sealed = await app.encryptBytes(new Uint8Array([1, 2, 3]));
    expect([...(await app.decryptBytes(sealed))]).toEqual([1, 2, 3]);
    app.setCached("GET /loans/:id", LOAN, {});
    setConnected(false);
    void app.notes.update(() => "half written");
    await app.signOut();
    await tick(5000);
    expect([...phone.disk.keys(), ...phone.keychain.keys()]).toEqual([
        `device/revocations/${TOKEN_HASH}`,
        "key.device",
    ]);

    await signInAs();
    await expect(app.decryptBytes(sealed)).rejects.toThrow();
});

test("a sign-out made offline reaches the server later, once, and without the token", async () => {
    const before = load();
    await signInAs();
    setConnected(false);
    await before.signOut();
    killApp();

    const app = load({ "POST /auth/revoke": () => ({ ok: true }) });
    await app.startData();
    for (const connected of [true, false, true]) {
        setConnected(connected);
        await tick(1000);
    }
    expect(app.server.calls).toMatchObject([
        { route: "POST /auth/revoke", body: { tokenHash: TOKEN_HASH }, token: undefined },
    ]);
});

test("a sign-in that the iOS keychain kept through a reinstall is dropped", async () => {
    load();
    await signInAs();
    await tick(1000);
    killApp();
    phone.disk.clear();

    const app = load();
    await app.startData();
    expect(app.session().status).toBe("signedOut");
    expect(phone.keychain.has("session")).toBe(false);
});

test("a reply or a 401 that comes after sign-out does not reach the next user", async () => {
    const late = [];
    const app = load({ "GET /loans": () => new Promise((...settle) => late.push(settle)) });
    await signInAs(testUser("borrower", "a"));
    const asked = [1, 2].map((n) =>
        app.queryClient
            .fetchQuery({ queryKey: ["loans", n], queryFn: () => app.request("GET /loans") })
            .catch(() => "dropped"),
    );
    await tick();
    await app.signOut();
    await signInAs(testUser("borrower", "b"));
    late[0][0]({ items: ["of a"] });
    late[1][1](refuse(401));
    await tick(1000);
    expect(await Promise.all(asked)).toEqual(["dropped", "dropped"]);
    expect(app.queryClient.getQueriesData({ queryKey: ["loans"] })).toEqual([]);
    expect(app.session().user.id).toBe("b");
});
