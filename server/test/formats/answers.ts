import { hash } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { Caller } from "../../src/demo/caller";
import { DEMO_PASSWORD } from "../../src/demo/stage";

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

/** What release 0.1.0 did not have. */
const LATER = ["me/second-step", "me/invite-link", "loan-limits/files"];
const LATER_OF_A_LOAN = [
    ...["verified", "deliveries", "disclosures", "notes", "signing", "paperless", "closing"],
    ...["terms", "contract", "co-borrower", "added-part", "teammates", "readings"],
];

/** Replies that join the others. */
const SCREENS = ["threads", "home", "clients", "pipeline?view=needs_me", "pipeline/counts"];
const SCREENS_OF_A_LOAN = ["home", "overview", "thread", "letter-limits"];

/** A file stands as its hash. */
async function answerTo(app: FastifyInstance, token: string, path: string) {
    const reply = await app.inject({
        url: `/${path}`,
        headers: { authorization: `Bearer ${token}` },
    });
    if (reply.statusCode !== 200) return undefined;
    const isJson = String(reply.headers["content-type"]).includes("json");
    return isJson ? reply.json() : { sha256: hash("sha256", reply.rawPayload) };
}

/** All that one person can read, by their name and the address. */
export async function readAs(
    app: FastifyInstance,
    name: string,
    token: string,
    { withScreens = false } = {},
) {
    const answers: Record<string, any> = {};
    const read = async (path: string) => {
        const answer = await answerTo(app, token, path);
        if (answer) answers[`${name} ${path}`] = answer;
    };
    for (const path of [...OWN, ...(withScreens ? SCREENS : LATER)]) await read(path);
    const threads = answers[`${name} threads`]?.items.map(({ loanId }) => loanId) ?? [];
    for (const id of new Set([...answers[`${name} loans`].items.map(({ id }) => id), ...threads])) {
        for (const part of [...OF_A_LOAN, ...(withScreens ? SCREENS_OF_A_LOAN : LATER_OF_A_LOAN)])
            await read(`loans/${id}/${part}`);
        for (const each of answers[`${name} loans/${id}/documents`]?.items ?? [])
            await read(`documents/${each.id}/file`);
        for (const each of answers[`${name} loans/${id}/letters`]?.items ?? [])
            await read(`letters/${each.id}/pdf`);
    }
    return answers;
}

/** Tokens by e-mail address. */
export async function signInToDemo(app: FastifyInstance, emails: string[]) {
    const tokens: Record<string, string> = {};
    for (const email of emails) {
        const body = { email, password: DEMO_PASSWORD };
        tokens[email] = (await new Caller(app).call("POST /auth/verify", { body })).token;
    }
    return tokens;
}

/** Today's answers to what a recording read. Whoever it holds no token for signs in as in the demo. */
export async function readAgain(
    app: FastifyInstance,
    { answers, tokens = {} }: { answers: object; tokens?: Record<string, string> },
) {
    const asked = Object.keys(answers).map((key) => key.split(" "));
    const others = new Set(asked.map(([name]) => name).filter((name) => !tokens[name]));
    const all = { ...tokens, ...(await signInToDemo(app, [...others])) };
    const today: Record<string, any> = {};
    for (const [name, path] of asked)
        today[`${name} ${path}`] = await answerTo(app, all[name], path);
    return today;
}
