import { hash } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { Caller } from "../../src/demo/caller";
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "../../src/demo/stage";

const OWN = [
    "me",
    "loans",
    "scenarios",
    "saved-searches",
    "notifications/inbox",
    "news",
    "invites",
    "partnerships",
    "listings",
    "rate-sheet",
    "lender",
];
const OF_A_LOAN = [
    "application",
    "milestones",
    "conditions",
    "documents",
    "letters",
    "messages",
    "history",
    "denial",
];

/** Replies that join the others. */
const SCREENS = ["threads", "home", "clients", "pipeline?view=needs_me", "pipeline/counts"];
const SCREENS_OF_A_LOAN = ["home", "overview", "thread", "letter-limits"];

/** All that one person can read, by their name and the address. Files stand as their hashes. */
export async function readAs(
    app: FastifyInstance,
    name: string,
    token: string,
    { withScreens = false } = {},
) {
    const answers: Record<string, any> = {};
    const read = async (path: string) => {
        const reply = await app.inject({
            url: `/${path}`,
            headers: { authorization: `Bearer ${token}` },
        });
        if (reply.statusCode !== 200) return undefined;
        const isJson = String(reply.headers["content-type"]).includes("json");
        return (answers[`${name} ${path}`] = isJson
            ? reply.json()
            : { sha256: hash("sha256", reply.rawPayload) });
    };
    for (const path of [...OWN, ...(withScreens ? SCREENS : [])]) await read(path);
    const threads = answers[`${name} threads`]?.items.map(({ loanId }) => loanId) ?? [];
    for (const id of new Set([...answers[`${name} loans`].items.map(({ id }) => id), ...threads])) {
        for (const part of [...OF_A_LOAN, ...(withScreens ? SCREENS_OF_A_LOAN : [])])
            await read(`loans/${id}/${part}`);
        for (const each of answers[`${name} loans/${id}/documents`]?.items ?? [])
            await read(`documents/${each.id}/file`);
        for (const each of answers[`${name} loans/${id}/letters`]?.items ?? [])
            await read(`letters/${each.id}/pdf`);
    }
    return answers;
}

/** All that the demo's people can read. */
export async function readEverything(app: FastifyInstance) {
    const answers: Record<string, any> = {};
    for (const { email } of Object.values(DEMO_ACCOUNTS)) {
        const { token } = await new Caller(app).call("POST /auth/verify", {
            body: { email, password: DEMO_PASSWORD },
        });
        Object.assign(answers, await readAs(app, email, token));
    }
    return answers;
}
