import { lastCode } from "../outbox";
import { appCode, nextAppCode, setUpApp, startAppSetup } from "../secondStep";
import { ANYBODY, OFFICERS, type AccessCases, type World } from "./cases";

async function ticketOf({ server, officer }: World): Promise<string> {
    const { email } = officer.user;
    await server.nobody.call("POST /auth/code", { body: { email } });
    const refusal = await server.nobody.attempt("POST /auth/verify", {
        body: { email, code: lastCode(server.dataDir, email) },
        headers: { via: "1.1 proxy" },
    });
    return refusal.json().ticket;
}

export default {
    "POST /auth/second-step/enrolment": {
        ...ANYBODY,
        prepare: async (world) => ({ body: { ticket: await ticketOf(world) } }),
    },
    "POST /auth/second-step": {
        ...ANYBODY,
        async prepare(world) {
            const { recoveryCodes } = await setUpApp(world.server, world.officer);
            return { body: { ticket: await ticketOf(world), code: recoveryCodes[0] } };
        },
    },
    "GET /me/second-step": OFFICERS,
    "POST /me/second-step/enrolment": OFFICERS,
    "DELETE /me/second-step/enrolment": OFFICERS,
    "PUT /me/second-step": {
        ...{ ...OFFICERS, stranger: [403, 403, 410] },
        prepare: async ({ server, officer }) => ({
            body: { code: appCode(server, (await startAppSetup(officer)).key) },
        }),
    },
    "POST /me/recovery-codes": {
        ...{ ...OFFICERS, stranger: [403, 403, 409] },
        prepare: async ({ server, officer }) => ({
            body: { code: nextAppCode(server, (await setUpApp(server, officer)).key) },
        }),
    },
} satisfies AccessCases;
