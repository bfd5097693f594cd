import { type AccessCases, SIGNED_IN } from "./cases";

export default {
    "GET /me/deletion": SIGNED_IN,
    "DELETE /me": { borrower: 200, agent: 200, officer: 403, stranger: [200, 200, 403] },
} satisfies AccessCases;
