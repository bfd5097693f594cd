import { DAY, dayOf, shiftDay } from "@mortgage/core/time/days";
import { onLoan, type AccessCases, type World } from "./cases";
import { submitted } from "./loans";

const sentOn = new Date(Date.now() - 30 * DAY).toISOString().slice(0, 10);
const body = { kind: "loan_estimate", by: "hand", sentOn } as const;

const inAMonth = () => ({ closingDate: shiftDay(dayOf(new Date()), 30) });

async function arranged(world: World) {
    const call = await submitted(world);
    await world.officer.call("PUT /loans/:id/closing", { ...call, body: inAMonth() });
    return call;
}

export default {
    "GET /loans/:id/timeline": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "GET /loans/:id/timeline/calendar": {
        ...onLoan("borrower", "agent", "officer"),
        prepare: arranged,
    },
    "GET /loans/:id/closing": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "GET /loans/:id/closing/checks": { ...onLoan("officer"), prepare: submitted },
    "PUT /loans/:id/closing": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await submitted(world)), body: inAMonth() }),
    },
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
