import { SIGNED_IN, type AccessCases } from "./cases";

export default {
    "POST /loans": { borrower: 200, agent: 403, officer: 403, stranger: [200, 403, 403] },
    "GET /loans": SIGNED_IN,
    "GET /loans/:id": {
        ...{ borrower: 200, agent: 404, officer: 404, stranger: 404 },
        prepare: async ({ borrower }) => ({
            params: { id: (await borrower.call("POST /loans")).id },
        }),
    },
} satisfies AccessCases;
