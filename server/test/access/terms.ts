import { shiftDay } from "@mortgage/core/time/days";
import { lockRate, recordTerms } from "../../src/demo/terms";
import { onLoan, type AccessCases, type World } from "./cases";
import { submitted } from "./loans";

const pricing = { rate: 6.125 };
const reason = { reason: "There is no contract yet." };

async function recorded(world: World) {
    const { params } = await submitted(world);
    await recordTerms(world.officer, params.id, pricing);
    return { params };
}

export default {
    "GET /loans/:id/terms": { ...onLoan("borrower", "officer"), prepare: recorded },
    "PUT /loans/:id/terms": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await submitted(world)), body: { terms: pricing } }),
    },
    "POST /loans/:id/lock-request": {
        ...onLoan("borrower"),
        prepare: async (world) => ({ ...(await recorded(world)), body: pricing }),
    },
    "DELETE /loans/:id/lock-request": { ...onLoan("borrower"), prepare: recorded },
    "POST /loans/:id/lock-request/decline": {
        ...onLoan("officer"),
        async prepare(world) {
            const { params } = await recorded(world);
            await world.borrower.call("POST /loans/:id/lock-request", { params, body: pricing });
            return { params, body: reason };
        },
    },
    "PUT /loans/:id/lock": {
        ...onLoan("officer"),
        async prepare(world) {
            const endsOn = shiftDay(world.server.services.now().slice(0, 10), 30);
            return { ...(await recorded(world)), body: { ...pricing, endsOn } };
        },
    },
    "POST /loans/:id/lock/release": {
        ...onLoan("officer"),
        async prepare(world) {
            const { params } = await recorded(world);
            await lockRate(world.officer, params.id);
            return { params, body: reason };
        },
    },
} satisfies AccessCases;
