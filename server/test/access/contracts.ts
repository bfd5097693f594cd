import { dayOf, shiftDay } from "@mortgage/core/time/days";
import { OFFERED_HOME, reportOffer, underContract } from "../../src/demo/contracts";
import { onLoan, type AccessCases, type World } from "./cases";
import { submitted } from "./loans";

const everyone = onLoan("borrower", "agent", "officer");
const reason = "The inspection";

async function offered(world: World) {
    const { params } = await submitted(world);
    await reportOffer(world.agent, params.id);
    return { params, body: { reason } };
}

export default {
    "GET /loans/:id/contract": { ...everyone, prepare: submitted },
    "POST /loans/:id/contract": {
        ...everyone,
        prepare: async (world) => ({
            ...(await submitted(world)),
            body: {
                address: OFFERED_HOME,
                price: 4e5,
                downPayment: 4e4,
                closingDate: shiftDay(dayOf(new Date()), 60),
            },
        }),
    },
    "POST /loans/:id/contract/accept": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await offered(world)), body: {} }),
    },
    "POST /loans/:id/contract/decline": { ...onLoan("officer"), prepare: offered },
    "POST /loans/:id/contract/withdraw": {
        ...onLoan("borrower", "agent"),
        prepare: async (world) => ({ ...(await offered(world)), body: {} }),
    },
    "POST /loans/:id/contract/end": {
        ...everyone,
        async prepare(world) {
            const { params } = await submitted(world);
            await underContract(world, params.id);
            return { params, body: { reason } };
        },
    },
} satisfies AccessCases;
