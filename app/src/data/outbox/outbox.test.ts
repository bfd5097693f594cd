import { fakeServer, killApp, refuse, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { phone, setConnected } from "../../../test/phone";

const ROUTE = "POST /notes";

/** The app as it is after a start, with one kind of job. */
function load(handler) {
    const server = fakeServer({ [ROUTE]: handler });
    const released = [];
    const notes = require("./jobs").defineJob("memo", {
        send: (body, attempt) => require("../api/client").request(ROUTE, { body, ...attempt }),
        describe: ({ text }) => ({ title: text }),
        release: ({ text }, outcome) => released.push(`${text} ${outcome}`),
    });
    return {
        ...require("./outbox"),
        ...require("./jobs"),
        ...require("../session/signIn"),
        notes,
        released,
        write: (text, place = {}) => notes.enqueue({ text }, { lane: "a", ...place }),
        calls: () => server.callsTo(ROUTE),
        sent: () => server.callsTo(ROUTE).map((call) => call.body.text),
    };
}

const tick = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
    killApp();
    jest.useFakeTimers();
});
afterEach(stopApp);

test("1, 2 and 3 written offline arrive in order after a kill", async () => {
    setConnected(false);
    const before = load(() => ({}));
    await signInAs();
    for (const text of ["1", "2", "3"]) await before.write(text);
    killApp();

    const app = load(() => ({}));
    await app.startData();
    expect(app.notes.list()).toHaveLength(3);
    setConnected(true);
    await tick();
    expect(app.sent()).toEqual(["1", "2", "3"]);
    expect(app.released).toEqual(["1 sent", "2 sent", "3 sent"]);
    expect([...phone.disk.keys()].filter((key) => key.includes("outbox"))).toEqual([]);
});

test("a request that keeps failing is repeated with one key, ever more slowly", async () => {
    const app = load(() => Promise.reject(new Error("connection reset")));
    await signInAs();
    await app.write("1");
    await app.write("2");
    await tick(61_000);
    expect(app.sent()).toEqual(Array(7).fill("1"));
    expect(new Set(app.calls().map((call) => call.idempotencyKey)).size).toBe(1);
});

test("a slow lane holds up no other, and cancelling frees it", async () => {
    const app = load(({ body }) => (body.text === "slow" ? new Promise(() => {}) : {}));
    await signInAs();
    const slow = await app.write("slow");
    await app.write("behind");
    await app.write("beside", { lane: "b" });
    await tick();
    expect(app.sent()).toEqual(["slow", "beside"]);

    await app.discardJob(slow);
    await tick();
    expect(app.calls()[0].signal.aborted).toBe(true);
    expect(app.released).toEqual(["beside sent", "slow discarded", "behind sent"]);
});

test("edits with one merge key take one place, but never that of a request under way", async () => {
    let answer;
    const app = load(({ body }) => (body.text === "a" ? new Promise((go) => (answer = go)) : {}));
    await signInAs();
    await app.write("a", { mergeKey: "step" });
    await app.write("ab", { mergeKey: "step" });
    await app.write("other");
    await app.write("abc", { mergeKey: "step" });
    answer({});
    await app.flushLane("a");
    expect(app.sent()).toEqual(["a", "abc", "other"]);
});

test("refused work is set aside with its reason, outlives a kill and can be retried", async () => {
    const before = load(({ body }) => {
        if (body.text === "1") throw refuse(409, "closed", "This loan is closed.");
        return {};
    });
    await signInAs();
    await before.write("1");
    await before.write("2");
    await tick();
    await expect(before.flushLane("a")).rejects.toMatchObject({ code: "closed" });
    expect(before.sent()).toEqual(["1", "2"]);
    killApp();

    const app = load(() => ({}));
    await app.startData();
    await tick(60_000);
    const [job] = app.notes.list();
    expect(job).toMatchObject({ state: "refused", problem: { message: "This loan is closed." } });
    expect(app.sent()).toEqual([]);
    app.retryJob(job.id);
    await tick();
    expect(app.released).toEqual(["1 sent"]);
});

test("flushing a lane offline says so and keeps the work", async () => {
    const app = load(() => ({}));
    await signInAs();
    setConnected(false);
    await app.write("1");
    await expect(app.flushLane("a")).rejects.toMatchObject({ code: "offline" });
    expect(app.notes.list()).toHaveLength(1);
});

test("after a 401 the work waits for its owner, and nobody else sees or sends it", async () => {
    let expired = true;
    const app = load(() => (expired ? Promise.reject(refuse(401)) : {}));
    await signInAs(testUser("borrower", "a"));
    await app.write("of a");
    await tick();
    expect(require("../session/session").useSession.getState()).toMatchObject({
        status: "signedOut",
        expired: true,
    });

    expired = false;
    await signInAs(testUser("borrower", "b"));
    await tick(60_000);
    expect(app.notes.list()).toEqual([]);
    await app.signOut();
    await signInAs(testUser("borrower", "a"));
    await tick();
    expect(app.calls().map((call) => call.token)).toEqual(["token-a", "token-a"]);
    expect(app.released).toEqual(["of a sent"]);
});

test("a damaged record is listed, and the others are still sent", async () => {
    setConnected(false);
    const before = load(() => ({}));
    await signInAs();
    await before.write("1");
    await before.write("2");
    killApp();
    const damaged = [...phone.disk.keys()].find((key) => key.includes("outbox"));
    phone.disk.set(damaged, phone.disk.get(damaged).slice(0, -8));

    setConnected(true);
    const app = load(() => ({}));
    await app.startData();
    await tick();
    expect(app.sent()).toEqual(["2"]);
    expect(app.useOutbox.getState().jobs).toMatchObject([{ problem: { code: "unreadable" } }]);
});

test("a job that the phone cannot store is still sent", async () => {
    const app = load(() => ({}));
    await signInAs();
    phone.failWrites = true;
    await app.write("1");
    await tick();
    expect(app.released).toEqual(["1 sent"]);
});
