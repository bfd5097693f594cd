import { submittedLoan } from "../../src/demo/application";
import { advanceLoan } from "../../src/demo/loans";
import { OFFICERS, onLoan, SIGNED_IN, type AccessCases, type World } from "./cases";

const BORROWERS = {
    borrower: 200,
    agent: 403,
    officer: 403,
    stranger: [200, 403, 403] as [number, number, number],
};

export async function submitted({ borrower }: World) {
    return { params: { id: (await submittedLoan(borrower)).id } };
}

async function denied(world: World) {
    const call = await submitted(world);
    await advanceLoan(world.officer, call.params.id, "denied");
    return call;
}

export default {
    "POST /loans": BORROWERS,
    "GET /loans": SIGNED_IN,
    "GET /loans/:id": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "PATCH /loans/:id": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await submitted(world)), body: { status: "processing" } }),
    },
    "DELETE /loans/:id": {
        ...{ borrower: 200, agent: 404, officer: 404, stranger: 404 },
        prepare: async ({ borrower }) => ({
            params: { id: (await borrower.call("POST /loans")).id },
        }),
    },
    "GET /home": BORROWERS,
    "GET /loans/:id/home": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "GET /pipeline": OFFICERS,
    "GET /pipeline/counts": OFFICERS,
    "GET /officers": OFFICERS,
    "GET /loans/:id/overview": { ...onLoan("officer"), prepare: submitted },
    "POST /loans/:id/incomplete-notice": { ...onLoan("officer"), prepare: submitted },
    "DELETE /loans/:id/incomplete-notice": { ...onLoan("officer"), prepare: submitted },
    "POST /loans/:id/estimate-sent": { ...onLoan("officer"), prepare: submitted },
    "DELETE /loans/:id/estimate-sent": { ...onLoan("officer"), prepare: submitted },
    "POST /loans/:id/handover": {
        ...onLoan("officer"),
        prepare: async (world) => ({
            ...(await submitted(world)),
            body: { officerId: (await world.server.person("officer")).user.id },
        }),
    },
    "POST /loans/:id/withdrawal": { ...onLoan("borrower"), prepare: submitted },
    "DELETE /loans/:id/withdrawal": { ...onLoan("borrower", "officer"), prepare: submitted },
    "GET /loans/:id/history": { ...onLoan("borrower", "officer"), prepare: submitted },
    "GET /loans/:id/denial": { ...onLoan("borrower", "officer"), prepare: denied },
    "GET /loans/:id/denial/pdf": { ...onLoan("borrower", "officer"), prepare: denied },
} satisfies AccessCases;
