import { QueryObserver } from "@tanstack/react-query";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { moveApp, phone, setConnected } from "../../../test/phone";
import { keyOf, pagedKeyOf, queryClient, setCached } from "../api/cache";
import { request } from "../api/client";
import { isOnline, useConnection } from "../api/connection";
import { useSession } from "../session/session";
import { startData } from "../session/signIn";
import { catchUp, notificationChannel } from "./channel";
import { onLoanLost } from "./lostLoans";

const POLL = "GET /notifications";
const LOAN = "GET /loans/:id";
const tick = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const cached = (id) => queryClient.getQueryData(keyOf(LOAN, { params: { id } }));

async function listen(handlers = {}, user = testUser()) {
    const state = { down: false, accessVersion: 0, release: () => {} };
    const log = [];
    function reply(since = log.length) {
        const news = log.slice(Number(since));
        return {
            items: news.flatMap(({ notice }) => notice ?? []),
            stale: news.map(({ topic, loanId = null }) => ({ topic, loanId })),
            nextCursor: String(log.length),
            accessVersion: state.accessVersion,
            unread: 0,
        };
    }
    const server = fakeServer({
        ...handlers,
        async [POLL]({ query: { since, wait } }) {
            if (state.down) throw new Error("connection refused");
            if (wait && Number(since) === log.length) {
                await new Promise((release) => (state.release = release));
            }
            return reply(since);
        },
    });
    await signInAs(user);
    await tick();
    async function announce(change) {
        log.push(change);
        state.release();
        await tick();
    }
    return { ...server, state, log, announce };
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
    await announce({ topic: "loan", loanId: "L2", notice: { id: "n1" } });
    stop();

    expect(heard).toEqual(["n1"]);
    expect(callsTo(LOAN).map((call) => call.params.id)).toEqual(["L1", "L2", "L2"]);
    expect(callsTo(POLL).map((call) => call.query)).toEqual([
        { wait: 0, changes: "true" },
        { since: "0", wait: 30, changes: "true" },
        { since: "1", wait: 30, changes: "true" },
    ]);
});

test("a change that notifies nobody reloads what core's table names, the profile included", async () => {
    let phone = null;
    const { announce, callsTo } = await listen({
        "GET /me": () => ({ ...testUser(), phone }),
        "GET /rate-sheet": () => ({}),
    });
    show("GET /rate-sheet");
    await tick();
    phone = "555-010-0199";
    await announce({ topic: "people" });
    expect([useSession.getState().user.phone, callsTo("GET /rate-sheet").length]).toEqual([
        phone,
        1,
    ]);
    await announce({ topic: "rates" });
    expect(callsTo("GET /rate-sheet")).toHaveLength(2);
});

test.each(["answers too", "is silent"])(
    "one's own write has been fetched, once, when catchUp resolves and the held poll %s",
    async (held) => {
        let status = "submitted";
        const { log, state, callsTo } = await listen({ [LOAN]: () => ({ status }) });
        show(LOAN, { params: { id: "L1" } });
        await tick();
        status = "processing";
        log.push({ topic: "loan", loanId: "L1" });
        if (held === "answers too") state.release();
        await catchUp();
        expect(cached("L1")).toEqual({ status: "processing" });
        state.release();
        await tick(2000);
        expect(callsTo(LOAN)).toHaveLength(2);
    },
);

test("a start goes on from the stored cursor, and raises nothing that came meanwhile", async () => {
    const { log, callsTo } = await listen({ [LOAN]: () => ({}) });
    await tick(1000);
    stopApp();
    const heard = jest.fn();
    const stop = notificationChannel.onEvent(heard);
    setTimeout(() => log.push({ topic: "loan", loanId: "L1", notice: { id: "n1" } }), 50);
    useConnection.setState({ foreground: false });
    await startData();
    for (const id of ["L1", "L2"]) show(LOAN, { params: { id } });
    await tick(100);
    useConnection.setState({ foreground: true });
    await tick();
    stop();
    expect(callsTo(POLL).at(2).query).toMatchObject({ since: "0", wait: 0 });
    expect(callsTo(LOAN).at(-1).params.id).toBe("L1");
    expect(heard).not.toHaveBeenCalled();
});

test("a condition's title leaves an agent's copy of the inbox, though it is not on screen", async () => {
    const INBOX = "GET /notifications/inbox";
    const page = (body) => ({ items: [{ id: "n1", body }], nextCursor: null });
    const answer = jest.fn(() => page("Supporting document"));
    const { announce } = await listen({ [INBOX]: answer }, testUser("agent"));
    const copy = () => queryClient.getQueryData(pagedKeyOf(INBOX))?.pages;
    queryClient.setQueryData(pagedKeyOf(INBOX), { pages: [page("Divorce")], pageParams: [null] });
    await announce({ topic: "loan", loanId: "L1" });
    expect(copy()).toEqual([page("Supporting document")]);

    answer.mockRejectedValue(refuse(429));
    await announce({ topic: "loan", loanId: "L1" });
    expect(copy()).toBeUndefined();
});

test("polling stops in the background and goes on from the same place", async () => {
    const { callsTo } = await listen();
    useConnection.setState({ foreground: false });
    await tick(600_000);
    expect(callsTo(POLL).map((call) => call.signal.aborted)).toEqual([true, true]);
    useConnection.setState({ foreground: true });
    await tick();
    expect(callsTo(POLL).at(-1).query).toMatchObject({ since: "0", wait: 30 });
});

test("while the server is down polls back off, and its return reloads the screen", async () => {
    const { state, announce, callsTo } = await listen({ [LOAN]: () => ({}) });
    show(LOAN, { params: { id: "L1" } });
    state.down = true;
    await announce({ topic: "rates" });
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
    await announce({ topic: "everything", loanId: "L1" });
    expect([cached("L1"), cached("L2"), lost]).toEqual([undefined, { id: "L2" }, ["L1"]]);
    expect(queryClient.getQueryData(keyOf("GET /loans"))).toBeUndefined();
});

test("when a message is hidden, the copy of a thread that is not on screen goes", async () => {
    const { state, announce } = await listen({ [LOAN]: () => ({}) });
    const parts = { params: { id: "L2" } };
    setCached("GET /loans/:id/messages", parts, { items: [{ body: "I earn 90k" }] });
    state.accessVersion = 1;
    await announce({ topic: "everything", loanId: "L2" });
    expect(queryClient.getQueryData(keyOf("GET /loans/:id/messages", parts))).toBeUndefined();
});

test("back in front, it is online though the phone never said that the network returned", async () => {
    const { announce } = await listen();
    setConnected(false);
    moveApp("background", "active");
    await tick();
    expect(useConnection.getState().connected).toBe(false);

    moveApp("background");
    phone.connected = true;
    moveApp("active");
    await tick();
    expect(isOnline()).toBe(true);
    const heard = jest.fn();
    const stop = notificationChannel.onEvent(heard);
    await announce({ topic: "everything", notice: { id: "N1" } });
    stop();
    expect(heard).toHaveBeenCalledWith({ id: "N1" });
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
