import { OFFICERS, SIGNED_IN, type AccessCases, type Statuses, type World } from "./cases";

const body = { title: "Rates fell", body: "By an eighth." };
const AUTHOR: Statuses = { ...OFFICERS, stranger: [403, 403, 404] };

async function published({ officer, server, caller }: World) {
    if (caller?.user.role === "borrower" && !caller.user.officerId) {
        const { user } = await server.person("officer");
        await server.services.db
            .updateTable("users")
            .set({ officerId: user.id })
            .where("id", "=", caller.user.id)
            .execute();
    }
    return { params: { id: (await officer.call("POST /news", { body })).id } };
}

export default {
    "GET /news": SIGNED_IN,
    "GET /news/:id": { ...SIGNED_IN, stranger: 404, prepare: published },
    "POST /news": { ...OFFICERS, prepare: () => ({ body }) },
    "PATCH /news/:id": {
        ...AUTHOR,
        prepare: async (world) => ({ ...(await published(world)), body }),
    },
    "DELETE /news/:id": { ...AUTHOR, prepare: published },
} satisfies AccessCases;
