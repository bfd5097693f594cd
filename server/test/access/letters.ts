import { loanWithLimits } from "../letters";
import { ANYBODY, onLoan, type AccessCases, type World } from "./cases";

const EVERYONE = onLoan("borrower", "agent", "officer");

async function loan(world: World) {
    return { params: (await loanWithLimits(world)).params };
}

async function letterAt(world: World, price?: number) {
    return (await loanWithLimits(world)).ask(world.borrower, price);
}

async function issued(world: World) {
    return { params: { id: (await letterAt(world)).id } };
}

async function waiting(world: World) {
    return { params: { id: (await letterAt(world, 450_000)).id } };
}

export default {
    "GET /loans/:id/letters": { ...EVERYONE, prepare: loan },
    "POST /loans/:id/letters": {
        ...EVERYONE,
        prepare: async (world) => ({
            ...(await loan(world)),
            body: { price: 450_000, downPayment: 45_000 },
        }),
    },
    "GET /loans/:id/letter-limits": { ...EVERYONE, prepare: loan },
    "GET /letters/:id": { ...EVERYONE, prepare: waiting },
    "GET /letters/:id/pdf": { ...EVERYONE, prepare: issued },
    "POST /letters/:id/issue": { ...onLoan("officer"), prepare: waiting },
    "POST /letters/:id/decline": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await waiting(world)), body: { message: "Too high" } }),
    },
    "POST /letters/:id/withdraw": { ...onLoan("borrower"), prepare: waiting },
    "POST /letters/:id/revoke": { ...onLoan("officer"), prepare: issued },
    "POST /letters/:id/renew": {
        ...EVERYONE,
        async prepare(world) {
            const { params } = await issued(world);
            await world.server.services.db
                .updateTable("letters")
                .set({ expiresOn: "2020-01-01" })
                .where("id", "=", params.id)
                .execute();
            return { params };
        },
    },
    "GET /verify/:token": {
        ...ANYBODY,
        prepare: async (world) => ({
            params: { token: (await letterAt(world)).verifyUrl!.split("/").at(-1)! },
        }),
    },
} satisfies AccessCases;
