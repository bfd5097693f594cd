import { judgeSave } from "@mortgage/core/loan/application/revisions";
import fc from "fast-check";
import { fakeServer, killApp, refuse, stopApp, testUser } from "../../../../test/fakeServer";
import { phone, resetPhone, setConnected } from "../../../../test/phone";

// A kill reloads the data layer alone: these hold none of its state, and take long to load.
for (const name of [
    "react",
    "react-native",
    "@tanstack/react-query",
    "zustand",
    "axios",
    "@/components/toast",
]) {
    const loaded = jest.requireActual(name);
    jest.doMock(name, () => loaded);
}

const USERS = ["a", "b"];
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const sync = () => require("./sync");
const draft = () => require("./drafts").drafts.useStore.getState().value;
const signedIn = () => require("@/data/session/session").useSession.getState().user?.id;

/** A server that keeps one loan for each user, and judges saves by core's rule as the real one does. */
function lender(latency = 1) {
    const tokens = new Map();
    const losses = [];
    const loans = {};
    let made = 0;

    const route = (apply) => async (call) => {
        const [loss, user] = [losses.shift(), tokens.get(call.token)];
        let reply;
        try {
            if (!user) throw refuse(401);
            if (call.params.id && call.params.id !== loans[user]?.id) throw refuse(404);
            if (loss !== "before") reply = structuredClone(apply(call, user));
        } finally {
            await new Promise((resolve) => setTimeout(resolve, latency));
        }
        if (loss) throw new Error("connection reset");
        return reply;
    };
    const open = (user) => (loans[user] ??= { id: `loan-${++made}`, steps: {}, submittedAt: null });
    const write = (user, step, { payload, complete, edit }) => {
        const revision = (open(user).steps[step]?.revision ?? 0) + 1;
        return (open(user).steps[step] = { step, payload, complete, edit, revision });
    };
    const handlers = {
        "POST /loans": route((_, user) => open(user)),
        "GET /loans/:id/application": route((_, user) => ({
            ...loans[user],
            items: Object.values(loans[user].steps),
        })),
        "PUT /loans/:id/application/:step": route(({ params, body }, user) => {
            if (loans[user].submittedAt) throw refuse(409, "already_submitted");
            const stored = loans[user].steps[params.step];
            const standing = judgeSave(stored, body);
            if (standing === "stale") throw refuse(409, "step_changed");
            return standing === "repeat" ? stored : write(user, Number(params.step), body);
        }),
    };

    return {
        tokens,
        losses,
        loans,
        write,
        async start() {
            killApp();
            fakeServer(handlers);
            require("@/features/backgroundWork");
            await require("@/data/session/signIn").startData();
        },
        signIn(id) {
            const token = `token-${++made}`;
            tokens.set(token, id);
            return require("@/data/session/signIn").signIn({
                token,
                user: testUser("borrower", id),
            });
        },
    };
}

async function begin(latency?) {
    resetPhone();
    const server = lender(latency);
    await server.start();
    await server.signIn("a");
    return server;
}

const type = (step, text) => sync().saveStep({ step, payload: { text }, complete: false });

beforeEach(() => void jest.useFakeTimers());
afterEach(stopApp);

const move = fc.oneof(
    {
        weight: 7,
        arbitrary: fc.record({ do: fc.constant("edit"), step: fc.constantFrom(1, 2, 3) }),
    },
    {
        weight: 2,
        arbitrary: fc.record({ do: fc.constant("elsewhere"), step: fc.constantFrom(3, 4) }),
    },
    { weight: 5, arbitrary: fc.record({ do: fc.constant("wait"), ms: fc.nat(2000) }) },
    { weight: 3, arbitrary: fc.record({ do: fc.constant("lose"), after: fc.boolean() }) },
    { weight: 2, arbitrary: fc.record({ do: fc.constant("network"), up: fc.boolean() }) },
    { weight: 1, arbitrary: fc.record({ do: fc.constant("expire") }) },
    { weight: 1, arbitrary: fc.record({ do: fc.constant("pull") }) },
    { weight: 2, arbitrary: fc.record({ do: fc.constant("kill") }) },
    { weight: 2, arbitrary: fc.record({ do: fc.constant("signIn"), who: fc.nat(1) }) },
);

async function play(moves, latency) {
    const server = await begin(latency);
    const typed = { a: {}, b: {} };
    /** Another device's last write to a step, until this phone has shown it to the borrower. */
    const unseen = { a: {}, b: {} };
    const contested = { a: {}, b: {} };
    let count = 0;

    for (const next of moves) {
        const user = signedIn();
        const text = `secret of ${user} ${++count}`;
        if (next.do === "edit" && user) {
            if (draft().steps[next.step]?.payload.text === unseen[user][next.step])
                delete unseen[user][next.step];
            expect(await type(next.step, text)).toBe(true);
            typed[user][next.step] = text;
        } else if (next.do === "elsewhere" && user) {
            // That device edits what it has just fetched, which may be this phone's last edit.
            const replaced = server.loans[user]?.steps[next.step]?.payload.text;
            if (replaced === typed[user][next.step]) delete typed[user][next.step];
            server.write(user, next.step, { payload: { text } });
            unseen[user][next.step] = text;
            contested[user][next.step] = true;
        } else if (next.do === "pull" && user)
            sync()
                .pullDraft()
                .catch(() => {});
        else if (next.do === "wait") await wait(next.ms);
        else if (next.do === "lose") server.losses.push(next.after ? "after" : "before");
        else if (next.do === "network") setConnected(next.up);
        else if (next.do === "expire") server.tokens.clear();
        else if (next.do === "kill") await server.start();
        else if (next.do === "signIn") await server.signIn(USERS[next.who]);

        for (const id of USERS) {
            const stranger = `secret of ${USERS.find((other) => other !== id)}`;
            expect(JSON.stringify(server.loans[id] ?? {})).not.toContain(stranger);
            if (signedIn() === id) expect(JSON.stringify(draft())).not.toContain(stranger);
        }
        const onDisk = [...phone.disk.values()].map((sealed) => Buffer.from(sealed, "base64"));
        expect(onDisk.join()).not.toContain("secret of");
    }

    server.losses.length = 0;
    setConnected(true);
    for (const id of USERS) {
        await server.signIn(id);
        await wait(20 * latency + 2000);
        for (const step of [1, 2, 3, 4]) {
            const held = () => server.loans[id]?.steps[step]?.payload.text;
            if (unseen[id][step]) expect(held()).toBe(unseen[id][step]);
            if (!typed[id][step]) continue;
            // If the other device has saved again since, its newer answers are shown first.
            for (let asked = 0; asked < 2 && draft().steps[step].theirs; asked++) {
                if (asked > 0) expect(draft().steps[step].theirs.payload.text).toBe(held());
                expect(contested[id][step]).toBe(true);
                await sync().chooseVersion(step, "mine");
                await wait(20 * latency + 2000);
            }
            expect(held()).toBe(typed[id][step]);
        }
    }
}

const RUNS = Number(process.env.PROPERTY_RUNS ?? 10);

test(
    "through edits, kills, lost replies and 401s, no saved edit is lost, overwritten or sent as another user",
    async () => {
        const plays = fc.array(move, { minLength: 20, maxLength: 50 });
        await fc.assert(fc.asyncProperty(plays, fc.constantFrom(1, 400), play), {
            seed: 20270106,
            numRuns: RUNS,
        });
    },
    RUNS * 30_000,
);

test("choosing the other device's step leaves nothing to send", async () => {
    const server = await begin();
    server.write("a", 1, { payload: { text: "theirs" } });
    await type(1, "mine");
    await wait(1000);
    expect(sync().draftJobs.list()).toMatchObject([{ state: "refused" }]);
    await sync().chooseVersion(1, "theirs");
    expect(draft().steps[1].payload).toEqual({ text: "theirs" });
    expect(sync().draftJobs.list()).toEqual([]);
});

test.each([
    ["a save", () => type(2, "typed after")],
    ["a pull", () => sync().pullDraft()],
])(
    "%s that finds the draft discarded starts no new one until the borrower says so",
    async (_, find) => {
        const server = await begin();
        await type(1, "sent before");
        await wait(1000);
        delete server.loans.a;
        void find();
        await wait(1000);
        expect(draft()).toMatchObject({
            discarded: true,
            steps: { 1: { payload: { text: "sent before" } } },
        });
        await type(2, "typed after");
        await server.start();
        await wait(1000);
        expect(server.loans.a).toBeUndefined();

        await sync().keepAsNewDraft();
        await wait(1000);
        expect(draft().discarded).toBeUndefined();
        expect(sync().draftJobs.list()).toEqual([]);
        expect(server.loans.a.steps).toMatchObject({
            1: { payload: { text: "sent before" } },
            2: { payload: { text: "typed after" } },
        });
    },
);

async function discardJobAndRestart(server) {
    await require("@/data/outbox/outbox").discardJob(sync().draftJobs.list()[0].id);
    await wait(1000);
    await server.start();
    await wait(1000);
    expect(sync().draftJobs.list()).toEqual([]);
}

test("discarding the unsent answers takes the edits with it, and brings the server's back", async () => {
    const server = await begin();
    await type(1, "sent before");
    await wait(1000);
    server.write("a", 1, { payload: { text: "theirs" } });
    await type(1, "mine");
    await wait(1000);
    await discardJobAndRestart(server);
    expect(draft().steps[1].payload).toEqual({ text: "theirs" });
});

test("edits to a draft that was submitted elsewhere are kept and set aside until they are discarded", async () => {
    const server = await begin();
    await type(1, "sent before");
    await wait(1000);
    server.loans.a.submittedAt = "2027-01-06T15:00:00.000Z";
    await type(1, "typed after");
    await wait(1000);
    expect(draft()).toMatchObject({
        overtaken: true,
        steps: { 1: { payload: { text: "typed after" } } },
    });
    expect(sync().draftJobs.list()).toMatchObject([{ state: "refused" }]);
    await discardJobAndRestart(server);
    expect(draft().steps).toEqual({});
});
