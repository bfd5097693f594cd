import { inviteKeyIn } from "@mortgage/core/loan/invites";
import { invite } from "../../src/demo/partners";
import { ANYBODY, SIGNED_IN, type AccessCases, type Statuses, type World } from "./cases";

const HOSTS: Statuses = { borrower: 403, agent: 200, officer: 200, stranger: [403, 200, 200] };

async function clientCode({ agent }: World) {
    const { code } = await agent.call("POST /invites", { body: { kind: "client" } });
    return { params: { code } };
}

export default {
    "POST /invites": {
        ...HOSTS,
        prepare: () => ({ body: { kind: "client" } }),
    },
    "GET /invites": SIGNED_IN,
    "GET /invites/:code": { ...ANYBODY, prepare: clientCode },
    "GET /me/invites/:code": { ...SIGNED_IN, prepare: clientCode },
    "DELETE /invites/:code": {
        ...{ borrower: 404, agent: 200, officer: 404, stranger: 404 },
        prepare: clientCode,
    },
    "POST /invites/:code/redeem": {
        ...{ borrower: 200, agent: 409, officer: 409, stranger: [200, 409, 409] },
        prepare: clientCode,
    },
    "GET /me/invite-link": HOSTS,
    "GET /me/invite-link/pdf": HOSTS,
    "POST /me/invite-link": HOSTS,
    "POST /invite-links/:key/invite": {
        ...ANYBODY,
        prepare: async ({ agent }) => ({
            params: { key: inviteKeyIn((await agent.call("GET /me/invite-link")).link)! },
        }),
    },
    "GET /partnerships": HOSTS,
    "PATCH /partnerships/:id": {
        ...{ borrower: 403, agent: 403, officer: 200, stranger: [403, 404, 404] },
        async prepare({ officer, agent }) {
            await invite(officer, "agent", agent);
            const [{ id }] = (await agent.call("GET /partnerships")).items;
            return { params: { id }, body: { status: "active" } };
        },
    },
    "GET /clients": { borrower: 403, agent: 200, officer: 403, stranger: [403, 200, 403] },
    "PUT /loans/:id/consent": {
        ...{ borrower: 200, agent: 404, officer: 404, stranger: 404 },
        prepare: async ({ borrower }) => ({
            params: { id: (await borrower.call("POST /loans")).id },
            body: { consent: false },
        }),
    },
    "DELETE /me/agent": { borrower: 200, agent: 403, officer: 403, stranger: [200, 403, 403] },
} satisfies AccessCases;
