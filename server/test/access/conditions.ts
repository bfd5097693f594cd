import { submittedLoan } from "../../src/demo/application";
import { loanWithCondition } from "../documents";
import { onLoan, type AccessCases, type World } from "./cases";

const loanParams = async ({ borrower }: World) => ({ id: (await submittedLoan(borrower)).id });
const conditionParams = async (world: World) => (await loanWithCondition(world)).params;

export default {
    "GET /loans/:id/conditions": {
        ...onLoan("borrower", "agent", "officer"),
        prepare: async (world) => ({ params: await loanParams(world) }),
    },
    "POST /loans/:id/conditions": {
        ...onLoan("officer"),
        prepare: async (world) => ({ params: await loanParams(world), body: { title: "Survey" } }),
    },
    "PATCH /loans/:id/conditions/:conditionId": {
        ...onLoan("officer"),
        prepare: async (world) => ({
            params: await conditionParams(world),
            body: { status: "cleared" },
        }),
    },
    "DELETE /loans/:id/conditions/:conditionId": {
        ...onLoan("officer"),
        prepare: async (world) => ({ params: await conditionParams(world) }),
    },
} satisfies AccessCases;
