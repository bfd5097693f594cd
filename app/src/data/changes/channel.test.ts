import { QueryObserver } from "@tanstack/react-query";
import { fakeServer, refuse, signInAs, stopApp } from "../../../test/fakeServer";
import { keyOf, onLoanLost, queryClient, setCached } from "../api/cache";
import { notificationChannel } from "./channel";
import { request } from "../api/client";
import { isOnline, useConnection } from "../api/connection";

const POLL = "GET /notifications";
const LOAN = "GET /loans/:id";
const tick = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const cached = (id) => queryClient.getQueryData(keyOf(LOAN, { params: { id } }));

async function listen(handlers = {}) {
    const state = { down: false, position: 0, accessVersion: 0, release: undefined };
    const reply = (items) => ({ ...state, items, nextCursor: String(state.position), unread: 0 });
    const server = fakeServer({
        ...handlers,
        [POLL]: ({ query }) => {
            if (state.down) throw new Error("connection refused");
            if (query.wait) return new Promise((release) => (state.release = release));
            return reply(query.since ? [] : [{ id: "old", type: "news" }]);
        },
    });
    await signInAs();
    await tick();
    async function announce(...items) {
        state.position += 1;
        state.release(reply(items));
        await tick();
    }
    return { ...server, state, announce };
}

function show(route, parts) {
    const queryFn = () => request(route, parts);
    new QueryObserver(queryClient, { queryKey: keyOf(route, parts), queryFn }).subscribe(() => {});
}

beforeEach(() => jest.useFakeTimers());
afterEach(stopApp);

test("an event reaches listeners and reloads its own loan, and the next poll starts at once", async () => {
    const heard = [];
    const stop = notificationChannel.onEvent((event) => heard.push(event.id));
    const { announce, callsTo } = await listen({ [LOAN]: () => ({}) });
    for (const id of ["L1", "L2"]) show(LOAN, { params: { id } });
    await tick();
    await announce({ id: "n1", type: "condition", loanId: "L2" });
    stop();

    expect(heard).toEqual(["n1"]);
    expect(callsTo(LOAN).map((call) => call.params.id)).toEqual(["L1", "L2", "L2"]);
    expect(callsTo(POLL).map((call) => call.query)).toEqual([
        { wait: 0 },
        { since: "0", wait: 30 },
        { since: "1", wait: 30 },
    ]);
});

test("polling stops in the background and goes on from the same place", async () => {
    const { callsTo } = await listen();
    useConnection.setState({ foreground: false });
    await tick(600_000);
    expect(callsTo(POLL).map((call) => call.signal.aborted)).toEqual([true, true]);
    useConnection.setState({ foreground: true });
    await tick();
    expect(callsTo(POLL).at(-1).query).toEqual({ since: "0", wait: 30 });
});

test("while the server is down polls back off, and its return reloads the screen", async () => {
    const { state, announce, callsTo } = await listen({ [LOAN]: () => ({}) });
    show(LOAN, { params: { id: "L1" } });
    state.down = true;
    await announce();
    await tick(60_000);
    expect(isOnline()).toBe(false);
    expect(callsTo(POLL).length).toBeLessThan(16);
    state.down = false;
    await tick(10_000);
    expect([isOnline(), callsTo(LOAN).length]).toEqual([true, 2]);
});

test("when access changes, the copies of a lost loan go and the others stay", async () => {
    const lost = [];
    onLoanLost((id) => lost.push(id));
    const { state, announce } = await listen({
        [LOAN]: ({ params }) => (params.id === "L1" ? Promise.reject(refuse(404)) : {}),
    });
    for (const id of ["L1", "L2"]) setCached(LOAN, { params: { id } }, { id });
    setCached("GET /loans", {}, { items: [{ id: "L1" }] });
    state.accessVersion = 1;
    await announce();
    expect([cached("L1"), cached("L2"), lost]).toEqual([undefined, { id: "L2" }, ["L1"]]);
    expect(queryClient.getQueryData(keyOf("GET /loans"))).toBeUndefined();
});

test("when a message is hidden, the copy of a thread that is not on screen goes", async () => {
    const { state, announce } = await listen({ [LOAN]: () => ({}) });
    const parts = { params: { id: "L2" } };
    setCached("GET /loans/:id/messages", parts, { items: [{ body: "I earn 90k" }] });
    state.accessVersion = 1;
    await announce();
    expect(queryClient.getQueryData(keyOf("GET /loans/:id/messages", parts))).toBeUndefined();
});

test("a 404 takes the cached loan off the screen, with all that is under it", async () => {
    await listen();
    const parts = { params: { id: "L1" } };
    setCached(LOAN, parts, { id: "L1" });
    setCached("GET /loans/:id/conditions", parts, { items: [] });
    await tick(6000);
    show(LOAN, parts);
    await tick();
    expect(queryClient.getQueriesData({ queryKey: ["loan"] })).toEqual([
        [keyOf(LOAN, parts), undefined],
    ]);
});
