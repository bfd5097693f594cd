import type { Role } from "@mortgage/core/loan/kinds";
import { phone } from "./phone";

export interface Call {
    route: string;
    params: Record<string, string>;
    query: any;
    /** The JSON, or a multipart form's FormData. */
    body: any;
    token?: string;
    idempotencyKey?: string;
    signal: AbortSignal;
    config: any;
}

/** Thrown by a handler to answer with an error. Anything else thrown is a lost reply. */
export function refuse(status: number, code = "refused", message = "The server said no.") {
    return { status, data: { code, message } };
}

export function testUser(role: Role = "borrower", id = `${role}-1`) {
    return {
        id,
        role,
        name: "Maya Okafor",
        email: `${id}@example.com`,
        phone: null,
        nmls: role === "officer" ? "184523" : null,
        officerId: "officer-1",
        agentId: null,
        pushEnabled: true,
        emailEnabled: true,
        hasPassword: false,
        createdAt: "2027-01-04T15:00:00.000Z",
    };
}

const QUIET = {
    "POST /auth/sign-out": () => ({ ok: true }),
};

function match(routes: string[], asked: string) {
    for (const route of routes) {
        const found = asked.match(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
        if (found) return { route, params: { ...found.groups } };
    }
    return { route: asked, params: {} };
}

/** Answers the app's requests with `handlers`, keyed like the route table. Others get 404. */
export function fakeServer(handlers: Record<string, (call: Call) => unknown> = {}) {
    const calls: Call[] = [];
    let writes = 0;
    /** Nobody else changes anything, and each write of the app's makes everything stale. */
    function poll({ query: { since, wait } = {} }: Call) {
        if (wait) return new Promise(() => {});
        const stale = since && since !== `${writes}` ? [{ topic: "everything", loanId: null }] : [];
        return { items: [], nextCursor: `${writes}`, stale, unread: 0, accessVersion: 0 };
    }
    require("@/data/api/client").http.defaults.adapter = async (config: any) => {
        if (!phone.connected) throw new Error("Network Error");
        const all: typeof handlers = { ...QUIET, "GET /notifications": poll, ...handlers };
        const call: Call = {
            ...match(Object.keys(all), `${config.method.toUpperCase()} ${config.url}`),
            query: config.params,
            body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
            token: config.headers.Authorization?.replace("Bearer ", ""),
            idempotencyKey: config.headers["Idempotency-Key"],
            signal: config.signal,
            config,
        };
        calls.push(call);
        const aborted = new Promise((_, reject) => call.signal.addEventListener("abort", reject));
        aborted.catch(() => {});
        try {
            if (!all[call.route]) throw refuse(404, "not_found", "Not found.");
            const data = await Promise.race([all[call.route](call), aborted]);
            if (config.method !== "get") writes += 1;
            return { status: 200, data };
        } catch (error: any) {
            if (error.status) return error;
            throw error;
        }
    };
    return { calls, callsTo: (route: string) => calls.filter((call) => call.route === route) };
}

/** Starts the data layer and signs in. The token is `token-` and the user's id. */
export async function signInAs(user = testUser()) {
    require("@/features/backgroundWork");
    const { signIn, startData } = require("@/data/session/signIn");
    await startData();
    await signIn({ token: `token-${user.id}`, user });
    return user;
}

/** Ends all that the app had under way and keeps the phone's storage. Call it after each test. */
export function stopApp() {
    require("@/data/session/session").closeScope();
}

/** Afterwards `require` gives fresh modules, which need `fakeServer` and `startData` again. */
export function killApp() {
    stopApp();
    phone.networkListeners.clear();
    phone.stateListeners.clear();
    phone.linkListeners.clear();
    jest.resetModules();
}
