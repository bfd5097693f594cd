import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { type AccessCases, OFFICERS, SIGNED_IN, type World } from "./cases";

const body = {
    kind: "payment",
    name: "A loan",
    inputs: { amount: 300_000, rate: 6, years: 30 },
} as const;

const OWNER_ONLY = {
    borrower: 200,
    agent: 404,
    officer: 404,
    stranger: 404,
    prepare: async ({ borrower }: World) => ({
        params: { id: (await borrower.call("POST /scenarios", { body })).id },
    }),
};

export default {
    "POST /scenarios": { ...SIGNED_IN, prepare: () => ({ body }) },
    "GET /scenarios": SIGNED_IN,
    "GET /scenarios/:id": OWNER_ONLY,
    "PUT /scenarios/:id": { ...SIGNED_IN, prepare: () => ({ params: { id: "mine" }, body }) },
    "PATCH /scenarios/:id": {
        ...OWNER_ONLY,
        prepare: async (world) => ({ ...(await OWNER_ONLY.prepare(world)), body }),
    },
    "DELETE /scenarios/:id": OWNER_ONLY,
    "POST /comparisons/pdf": {
        ...SIGNED_IN,
        prepare: () => ({ body: { price: 300_000, options: [{ program: "va", rate: 6 }] } }),
    },
    "GET /rate-sheet": SIGNED_IN,
    "PUT /rate-sheet": { ...OFFICERS, prepare: () => ({ body: EXAMPLE_RATE_SHEET }) },
} satisfies AccessCases;
