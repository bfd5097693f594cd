import fc from "fast-check";
import { fakeServer, killApp, refuse, stopApp, testUser } from "../../../test/fakeServer";
import { phone, resetPhone, setConnected } from "../../../test/phone";

// A kill reloads the data layer alone: these hold none of its state, and take long to load.
for (const name of ["react", "react-native", "@tanstack/react-query", "zustand", "axios"]) {
    const loaded = jest.requireActual(name);
    jest.doMock(name, () => loaded);
}

const USERS = ["a", "b"];
const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ do: fc.constant("say"), to: fc.nat(1) }) },
    { weight: 4, arbitrary: fc.record({ do: fc.constant("edit"), to: fc.nat(1) }) },
    { weight: 3, arbitrary: fc.record({ do: fc.constant("wait"), ms: fc.nat(3000) }) },
    { weight: 3, arbitrary: fc.record({ do: fc.constant("lose"), after: fc.boolean() }) },
    { weight: 2, arbitrary: fc.record({ do: fc.constant("network"), up: fc.boolean() }) },
    { weight: 1, arbitrary: fc.record({ do: fc.constant("expire") }) },
    { weight: 1, arbitrary: fc.record({ do: fc.constant("kill") }) },
    { weight: 2, arbitrary: fc.record({ do: fc.constant("signIn"), who: fc.nat(1) }) },
);

async function play(steps, latency) {
    const tokens = new Map();
    const seenKeys = new Set();
    const losses = [];
    const arrived = { said: {}, edited: {} };
    const written = { said: {}, edited: {} };
    let count = 0;

    const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
    const route = (apply) => async (call) => {
        const loss = losses.shift();
        const sender = tokens.get(call.token);
        if (sender && loss !== "before" && !seenKeys.has(call.idempotencyKey)) {
            seenKeys.add(call.idempotencyKey);
            apply(`${sender} ${call.body.to}`, call.body.text);
        }
        await wait(latency);
        if (!sender) throw refuse(401);
        if (loss) throw new Error("connection reset");
        return {};
    };

    async function start() {
        killApp();
        fakeServer({
            "POST /say": route((place, text) => (arrived.said[place] ??= []).push(text)),
            "PUT /edit": route((place, text) => (arrived.edited[place] = text)),
        });
        const kind = (name) =>
            require("./jobs").defineJob(name, {
                send: (body, attempt) =>
                    require("../api/client").request(name, { body, ...attempt }),
                describe: () => ({ title: name }),
            });
        const queues = { say: kind("POST /say"), edit: kind("PUT /edit") };
        await require("../session/signIn").startData();
        return queues;
    }
    const signedIn = () => require("../session/session").useSession.getState().user?.id;
    async function signIn(id) {
        const token = `token-${++count}`;
        tokens.set(token, id);
        await require("../session/signIn").signIn({ token, user: testUser("borrower", id) });
    }

    resetPhone();
    let app = await start();
    await signIn("a");
    for (const next of steps) {
        const user = signedIn();
        const job = { to: next.to, text: `secret of ${user} ${++count}` };
        const place = `${user} ${next.to}`;
        if (next.do === "say" && user) {
            await app.say.enqueue(job, { lane: `thread ${next.to}` });
            (written.said[place] ??= []).push(job.text);
        } else if (next.do === "edit" && user) {
            await app.edit.enqueue(job, { lane: "draft", mergeKey: String(next.to) });
            written.edited[place] = job.text;
        } else if (next.do === "wait") await jest.advanceTimersByTimeAsync(next.ms);
        else if (next.do === "lose") losses.push(next.after ? "after" : "before");
        else if (next.do === "network") setConnected(next.up);
        else if (next.do === "expire") tokens.clear();
        else if (next.do === "kill") app = await start();
        else if (next.do === "signIn") await signIn(USERS[next.who]);

        for (const { payload } of [...app.say.list(), ...app.edit.list()]) {
            expect(payload.text).toContain(`of ${signedIn()} `);
        }
        const onDisk = [...phone.disk.values()].map((text) => Buffer.from(text, "base64"));
        expect(onDisk.join()).not.toContain("secret of");
    }

    losses.length = 0;
    setConnected(true);
    for (const id of USERS) {
        await signIn(id);
        await jest.advanceTimersByTimeAsync(steps.length * latency + 1000);
        expect(require("./outbox").useOutbox.getState().jobs).toEqual([]);
    }
    expect(arrived).toEqual(written);
}

afterEach(stopApp);

const RUNS = Number(process.env.PROPERTY_RUNS ?? 10);

test(
    "through kills, lost replies, 401s and other users, all arrives once, in order, as its author",
    async () => {
        jest.useFakeTimers();
        const plays = fc.array(step, { minLength: 15, maxLength: 50 });
        await fc.assert(fc.asyncProperty(plays, fc.constantFrom(1, 400), play), {
            seed: 20270106,
            numRuns: RUNS,
        });
    },
    RUNS * 30_000,
);
