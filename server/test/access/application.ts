import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { draftLoan, submittedLoan } from "../../src/demo/application";
import { type AccessCases, onLoan, type World } from "./cases";

const BORROWER_ALONE = { borrower: 200, agent: 404, officer: 404, stranger: 404 };

const submitted = async ({ borrower }: World) => ({
    params: { id: (await submittedLoan(borrower)).id },
});

export default {
    "GET /loans/:id/application": { ...onLoan("borrower", "officer"), prepare: submitted },
    "GET /loans/:id/qualification": { ...onLoan("borrower", "officer"), prepare: submitted },
    "GET /loans/:id/verified": { ...onLoan("officer"), prepare: submitted },
    "PUT /loans/:id/verified": {
        ...onLoan("officer"),
        prepare: async (world) => ({
            ...(await submitted(world)),
            body: { verified: { scores: { borrower: [701] } } },
        }),
    },
    "PUT /loans/:id/application/:step": {
        ...BORROWER_ALONE,
        prepare: async ({ borrower }) => ({
            params: { id: (await borrower.call("POST /loans")).id, step: "1" },
            body: { payload: { price: 300000 } },
        }),
    },
    "POST /loans/:id/application/reuse": {
        ...BORROWER_ALONE,
        async prepare({ borrower, officer }) {
            const { id } = await submittedLoan(borrower);
            await officer.call("PATCH /loans/:id", {
                params: { id },
                body: { status: "withdrawn" },
            });
            return { params: { id: (await borrower.call("POST /loans")).id } };
        },
    },
    "POST /loans/:id/application/nudge": {
        ...BORROWER_ALONE,
        borrower: 409,
        prepare: async ({ borrower }) => ({
            params: { id: (await borrower.call("POST /loans")).id },
        }),
    },
    "POST /loans/:id/submit": {
        ...BORROWER_ALONE,
        prepare: async ({ borrower }) => ({ params: { id: (await draftLoan(borrower)).id } }),
    },
    "POST /loans/:id/amendments": {
        ...onLoan("officer"),
        prepare: async (world) => ({
            ...(await submitted(world)),
            body: { step: 1, payload: sampleApplication("salaried", { price: 390000 }).property },
        }),
    },
    "POST /loans/:id/application/ssn": { ...onLoan("officer"), prepare: submitted },
} satisfies AccessCases;
