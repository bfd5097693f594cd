import { lastCode } from "../outbox";
import { ANYBODY, OFFICERS, SIGNED_IN, type AccessCases } from "./cases";

export const LENDER = {
    name: "Fairview Lending",
    address: "1 Main St, Dayton, OH 45402",
    nmls: "7654321",
    timeZone: "America/Chicago",
    regulator: "Federal Trade Commission, Washington, DC 20580",
};

export default {
    "GET /health": ANYBODY,
    "GET /openapi.json": ANYBODY,
    "POST /auth/code": {
        ...ANYBODY,
        prepare: ({ borrower }) => ({ body: { email: borrower.user.email } }),
    },
    "POST /auth/verify": {
        ...ANYBODY,
        async prepare({ server, borrower: { user } }) {
            await server.nobody.call("POST /auth/code", { body: { email: user.email } });
            return { body: { email: user.email, code: lastCode(server.dataDir, user.email) } };
        },
    },
    "POST /auth/sign-out": SIGNED_IN,
    "POST /auth/revoke": { ...ANYBODY, prepare: () => ({ body: { tokenHash: "0".repeat(64) } }) },
    "POST /setup": {
        ...{ borrower: 403, agent: 403, officer: 403, stranger: 403, nobody: 403 },
        prepare: () => ({
            body: {
                token: "a guess",
                officer: { name: "Eve", email: "eve@example.com", nmls: "1" },
                lender: LENDER,
            },
        }),
    },
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "PUT /me/password": {
        ...SIGNED_IN,
        prepare: () => ({ body: { password: "a long password" } }),
    },
    "GET /me/password": SIGNED_IN,
    "GET /me/team": SIGNED_IN,
    "GET /lender": ANYBODY,
    "GET /privacy": ANYBODY,
    "GET /delete-account": ANYBODY,
    "PUT /lender": { ...OFFICERS, prepare: () => ({ body: LENDER }) },
} satisfies AccessCases;
