import { ANYBODY, SIGNED_IN, type AccessCases, type World } from "./cases";

const OWNER_ONLY = { borrower: 200, agent: 404, officer: 404, stranger: 404 };

async function borrowersSearch({ borrower }: World) {
    const { id } = await borrower.call("POST /saved-searches", { body: { location: "Kent" } });
    return { params: { id } };
}

export default {
    "GET /listings": SIGNED_IN,
    "GET /listing-drawings/:number": { ...ANYBODY, prepare: () => ({ params: { number: "0" } }) },
    "GET /saved-searches": SIGNED_IN,
    "POST /saved-searches": { ...SIGNED_IN, prepare: () => ({ body: { location: "Kent" } }) },
    "PATCH /saved-searches/:id": {
        ...OWNER_ONLY,
        prepare: async (world) => ({ ...(await borrowersSearch(world)), body: { alerts: false } }),
    },
    "DELETE /saved-searches/:id": { ...OWNER_ONLY, prepare: borrowersSearch },
} satisfies AccessCases;
