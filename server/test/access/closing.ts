import { onLoan, type AccessCases } from "./cases";
import { submitted } from "./loans";

const body = { kind: "loan_estimate", by: "hand", sentOn: "2026-06-01" } as const;

export default {
    "GET /loans/:id/timeline": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "GET /loans/:id/disclosures": { ...onLoan("borrower", "officer"), prepare: submitted },
    "POST /loans/:id/disclosures": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await submitted(world)), body }),
    },
    "DELETE /loans/:id/disclosures/:sendingId": {
        ...onLoan("officer"),
        async prepare(world) {
            const { params } = await submitted(world);
            const given = await world.officer.call("POST /loans/:id/disclosures", { params, body });
            return { params: { ...params, ...given } };
        },
    },
} satisfies AccessCases;
