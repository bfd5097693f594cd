import { readListings } from "../../../src/listings/import/readListings";
import { storeHomes } from "../../../src/listings/import/storeHomes";
import { hudFile, hudUpload, TRAVIS } from "../../hudFiles";
import type { User } from "../model";
import { action, type Actions, type Walk } from "../walk";

function ownWords(walk: Walk, owner: User, what: string): string {
    walk.isPrivate = owner.role !== "agent";
    return walk.secrets.plant(what, (user) => user === owner);
}

function scenarioFor(walk: Walk, owner: User) {
    const inputs = { amount: 300_000 + walk.step, rate: 6, years: 30 };
    return { kind: "payment", name: ownWords(walk, owner, "a scenario"), inputs } as const;
}

async function pickOwn(
    walk: Walk,
    list: "GET /scenarios" | "GET /saved-searches" | "GET /news",
    ...roles: User["role"][]
): Promise<{ user: User; params: { id: string } }> {
    const found: { user: User; params: { id: string } }[] = [];
    for (const user of walk.present(...roles)) {
        const { items } = await walk.read(user, list);
        found.push(...items.map(({ id }) => ({ user, params: { id } })));
    }
    return walk.pick(found);
}

export default {
    "publish news": action(1, "POST /news", (walk) =>
        walk.send(walk.pickUser("officer"), "POST /news", {
            body: { title: `News ${walk.step}`, body: "Rates moved." },
        }),
    ),

    "edit news": action(0.7, "PATCH /news/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /news", "officer");
        await walk.send(user, "PATCH /news/:id", { params, body: { title: `News ${walk.step}` } });
    }),

    "delete news": action(0.5, "DELETE /news/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /news", "officer");
        await walk.send(user, "DELETE /news/:id", { params });
    }),

    "publish rates": action(1, "PUT /rate-sheet", async (walk) => {
        const officer = walk.pickUser("officer");
        const body = await walk.read(officer, "GET /rate-sheet");
        body.rates.conventional30 = body.rates.fha = walk.pick([5.5, 6.5, 7.5]);
        await walk.send(officer, "PUT /rate-sheet", { body });
    }),

    "load county limits": action(0.4, "POST /loan-limits/files", (walk) => {
        const counties = [{ ...TRAVIS, oneUnit: 900_000 + walk.step }];
        const file = hudFile({ kind: walk.pick(["fha", "conforming"] as const), counties });
        return walk.send(walk.pickUser("officer"), "POST /loan-limits/files", hudUpload(file));
    }),

    "save a scenario": action(0.7, "POST /scenarios", (walk) => {
        const user = walk.pickUser();
        return walk.send(user, "POST /scenarios", { body: scenarioFor(walk, user) });
    }),

    "change a scenario": action(0.5, "PUT /scenarios/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /scenarios");
        await walk.send(user, "PUT /scenarios/:id", { params, body: scenarioFor(walk, user) });
        walk.frozen.delete(`scenario ${params.id}`);
    }),

    "rename a scenario": action(0.5, "PATCH /scenarios/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /scenarios");
        const body = { name: ownWords(walk, user, "a scenario") };
        await walk.send(user, "PATCH /scenarios/:id", { params, body });
    }),

    "delete a scenario": action(0.3, "DELETE /scenarios/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /scenarios");
        await walk.send(user, "DELETE /scenarios/:id", { params });
    }),

    "save a search": action(0.7, "POST /saved-searches", (walk) => {
        const user = walk.pickUser();
        const location = walk.pick(["Kent", ownWords(walk, user, "a saved search")]);
        return walk.send(user, "POST /saved-searches", { body: { location } });
    }),

    "switch a search's alerts": action(0.3, "PATCH /saved-searches/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /saved-searches");
        const body = { alerts: walk.chance(0.5) };
        await walk.send(user, "PATCH /saved-searches/:id", { params, body });
    }),

    "delete a search": action(0.3, "DELETE /saved-searches/:id", async (walk) => {
        const { user, params } = await pickOwn(walk, "GET /saved-searches");
        await walk.send(user, "DELETE /saved-searches/:id", { params });
    }),

    "import a home": action(1, [], (walk) => {
        const [id, status] = [walk.pick([1, 2, 3]), walk.pick(["active", "active", "sold"])];
        const file = `id,address,city,state,price,beds,baths,type,status
${id},${id} Oak St,Kent,OH,${300_000 + walk.step},3,2,house,${status}`;
        return storeHomes(walk.server.services, readListings(file));
    }),
} satisfies Actions;
