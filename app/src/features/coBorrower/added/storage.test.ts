import { fakeServer, killApp, refuse, signInAs, stopApp } from "../../../../test/fakeServer";
import { resetPhone, setConnected } from "../../../../test/phone";

const storage = () => require("./storage");
const kept = () => storage().keptPart.useStore.getState().value;
const settle = () => jest.advanceTimersByTimeAsync(30_000);
const person = (coBorrower: object) => ({ people: { coBorrower } });

/** It masks the SSN and refuses an old revision, as the real one does. */
function lender() {
    const held = { answers: {} as object, revision: 0, losesReply: false };
    const shown = () => ({ answers: held.answers, revision: held.revision });
    const handlers = {
        "GET /loans/:id/added-part": () => ({ part: { shown: shown() } }),
        "PUT /loans/:id/added-part": ({ body }) => {
            if (body.baseRevision !== held.revision) throw refuse(409, "step_changed");
            held.answers = JSON.parse(
                JSON.stringify(body.answers).replace("467219054", "***-**-9054"),
            );
            held.revision++;
            if (!held.losesReply) return shown();
            held.losesReply = false;
            throw new Error("connection reset");
        },
        "POST /loans/:id/added-part/send": () => ({ ok: true }),
    };
    return { held, handlers, ...fakeServer(handlers) };
}

async function opened() {
    const server = lender();
    await signInAs();
    await storage().takeIn("L1", "P1", { answers: {}, revision: 0 });
    return server;
}

afterEach(() => {
    stopApp();
    resetPhone();
});

test("answers typed offline outlast a kill and a lost reply, and the SSN then leaves the phone", async () => {
    const { held, handlers } = await opened();
    setConnected(false);
    storage().keepAnswers(person({ ssn: "467219054" }));
    await jest.advanceTimersByTimeAsync(100);
    killApp();

    fakeServer(handlers);
    held.losesReply = true;
    setConnected(true);
    require("@/features/backgroundWork");
    await require("@/data/session/signIn").startData();
    await settle();
    expect(held.answers).toEqual(person({ ssn: "***-**-9054" }));
    expect(JSON.stringify(kept())).not.toContain("467219054");
});

test("the SSN leaves the phone though an answer is typed while it is sent", async () => {
    const { handlers } = await opened();
    const save = handlers["PUT /loans/:id/added-part"];
    fakeServer({
        "PUT /loans/:id/added-part": (call) => {
            storage().changeKept(() => ({ answers: person({ ssn: "467219054", lastName: "H" }) }));
            return save(call);
        },
    });
    storage().keepAnswers(person({ ssn: "467219054" }));
    await settle();
    expect(kept().answers).toEqual(person({ ssn: "***-**-9054", lastName: "H" }));
    expect(JSON.stringify(kept())).not.toContain("467219054");
});

test("another device's answers are merged in, and must be reviewed before sending", async () => {
    const { held, callsTo } = await opened();
    Object.assign(held, { answers: person({ lastName: "Haddad" }), revision: 1 });
    storage().keepAnswers(person({ firstName: "Noor" }));
    const sending = storage()
        .sendPart()
        .catch((error) => error.code);
    await settle();
    expect(await sending).toBe("step_changed");
    expect(held.answers).toEqual(person({ firstName: "Noor", lastName: "Haddad" }));
    expect(callsTo("POST /loans/:id/added-part/send")).toEqual([]);

    await storage().takeIn("L1", "P2", { answers: {}, revision: 0 });
    expect(kept().answers).toEqual({});
});

test("a part goes with the same device id after a sign-out and a restart", async () => {
    async function idSent() {
        const { callsTo } = await opened();
        storage().keepAnswers(person({ firstName: "Noor" }));
        await settle();
        return callsTo("PUT /loans/:id/added-part")[0].body.deviceId;
    }
    // Else the vault still holds the key of a phone that was reset.
    killApp();
    const first = await idSent();
    const leaving = require("@/data/session/signIn").signOut();
    await settle();
    await leaving;
    killApp();
    expect([first, await idSent()]).toEqual([expect.any(String), first]);
});

test("a refusal goes with the edit that it was for", async () => {
    const { handlers } = await opened();
    fakeServer({ ...handlers, "PUT /loans/:id/added-part": () => Promise.reject(refuse(400)) });
    const queued = () => require("@/data/outbox/outbox").useOutbox.getState().jobs;
    storage().keepAnswers(person({ firstName: "Sam" }));
    await settle();
    expect(queued()).toMatchObject([{ state: "refused" }]);

    storage().keepAnswers({});
    await settle();
    expect(queued()).toEqual([]);
});
