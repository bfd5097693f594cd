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

/** All that the demo's people can read, by who asked and for what. Files stand as their hashes. */
export async function readEverything(app: FastifyInstance) {
    const answers: Record<string, any> = {};
    for (const { email } of Object.values(DEMO_ACCOUNTS)) {
        const { token } = await new Caller(app).call("POST /auth/verify", {
            body: { email, password: DEMO_PASSWORD },
        });
        const read = async (path: string) => {
            const reply = await app.inject({
                url: `/${path}`,
                headers: { authorization: `Bearer ${token}` },
            });
            if (reply.statusCode !== 200) return undefined;
            const isJson = String(reply.headers["content-type"]).includes("json");
            return (answers[`${email} ${path}`] = isJson
                ? reply.json()
                : { sha256: hash("sha256", reply.rawPayload) });
        };
        for (const path of OWN) await read(path);
        for (const { id } of answers[`${email} loans`].items) {
            for (const part of OF_A_LOAN) await read(`loans/${id}/${part}`);
            for (const each of answers[`${email} loans/${id}/documents`]?.items ?? [])
                await read(`documents/${each.id}/file`);
            for (const each of answers[`${email} loans/${id}/letters`]?.items ?? [])
                await read(`letters/${each.id}/pdf`);
        }
    }
    return answers;
}
