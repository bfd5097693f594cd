import type { RouteKey } from "@mortgage/core/api/routes";
import { newColleague, newProcessor } from "../team";
import { OFFICERS, onLoan, type AccessCases, type Statuses, type World } from "./cases";
import { submitted } from "./loans";

/** On a loan, teammates get what its officer gets, but for these. */
export const THE_OFFICER_ALONE: Partial<Record<RouteKey, number>> = {
    "POST /loans/:id/handover": 403,
    "PUT /loans/:id/teammates/:userId": 403,
    "DELETE /loans/:id/teammates/:userId": 403,
    // Their rows name the officer's own note, verdict and scan.
    "DELETE /loans/:id/notes/:noteId": 403,
    "POST /documents/:id/review/undo": 409,
    "POST /loans/:id/waiver/record": 404,
};

export const NO_PROCESSOR: RouteKey[] = [
    "GET /me/invite-link",
    "GET /me/invite-link/pdf",
    "POST /me/invite-link",
    "POST /letters/:id/issue",
    "POST /letters/:id/decline",
    "POST /letters/:id/revoke",
    "PUT /loans/:id/terms",
    "PUT /loans/:id/lock",
    "POST /loans/:id/lock/release",
    "POST /loans/:id/lock-request/decline",
    "PUT /lender",
    "PUT /rate-sheet",
    "POST /loan-limits/files",
    "POST /news",
    "PATCH /news/:id",
    "DELETE /news/:id",
    "PUT /me/teammates/:userId",
    "DELETE /me/teammates/:userId",
    "GET /me/handover",
    "POST /me/handover",
    "POST /officers",
    "PATCH /officers/:id",
    "DELETE /officers/:id",
];

const MANAGERS: Statuses = { borrower: 403, agent: 403, officer: 200, stranger: 403 };

async function asManager({ server, officer }: World) {
    const row = server.services.db.updateTable("users").where("id", "=", officer.user.id);
    await row.set({ managesStaff: 1 }).execute();
    return { params: { id: (await newColleague(server)).user.id } };
}

async function colleague({ server }: World) {
    return { params: { userId: (await newProcessor(server)).user.id } };
}

async function colleagueOnLoan(world: World) {
    return { params: { ...(await submitted(world)).params, ...(await colleague(world)).params } };
}

export default {
    "POST /officers": {
        ...MANAGERS,
        async prepare(world) {
            const email = `${(await asManager(world)).params.id}@example.com`;
            return { body: { name: "Pat Okafor", email, processor: true } };
        },
    },
    "PATCH /officers/:id": {
        ...MANAGERS,
        prepare: async (world) => ({ ...(await asManager(world)), body: { managesStaff: true } }),
    },
    "DELETE /officers/:id": { ...MANAGERS, prepare: asManager },
    "GET /me/teammates": OFFICERS,
    "PUT /me/teammates/:userId": { ...OFFICERS, prepare: colleague },
    "DELETE /me/teammates/:userId": { ...OFFICERS, prepare: colleague },
    "GET /loans/:id/teammates": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "PUT /loans/:id/teammates/:userId": { ...onLoan("officer"), prepare: colleagueOnLoan },
    "DELETE /loans/:id/teammates/:userId": { ...onLoan("officer"), prepare: colleagueOnLoan },
    "GET /me/handover": OFFICERS,
    "POST /me/handover": {
        ...OFFICERS,
        prepare: async ({ server }) => ({
            body: { officerId: (await newColleague(server)).user.id },
        }),
    },
} satisfies AccessCases;
