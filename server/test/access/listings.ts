import { drawing } from "../../src/listings/drawings";
import { readListings } from "../../src/listings/import/readListings";
import { storeHomes } from "../../src/listings/import/storeHomes";
import { photoOf } from "../../src/listings/photos";
import { ANYBODY, SIGNED_IN, type AccessCases, type World } from "./cases";

const OWNER_ONLY = { borrower: 200, agent: 404, officer: 404, stranger: 404 };

async function borrowersSearch({ borrower }: World) {
    const { id } = await borrower.call("POST /saved-searches", { body: { location: "Kent" } });
    return { params: { id } };
}

async function listedHome({ server, borrower }: World) {
    // The photo is a drawing, so that no host is asked for it.
    server.services.settings.FETCH_PHOTOS = true;
    server.services.download = () => drawing(0);
    const file = "address,price,beds,photoUrl\n1 Oak St,300000,3,https://127.0.0.1/1.jpg\n";
    await storeHomes(server.services, readListings(file));
    const [{ id, photoUrl }] = (await borrower.call("GET /listings")).items;
    return { params: { id, photoId: photoUrl.split("/").pop()! } };
}

export default {
    "GET /listings": SIGNED_IN,
    "GET /listings/:id": { ...SIGNED_IN, prepare: listedHome },
    "GET /listing-photos/:id/:photoId": {
        ...ANYBODY,
        // Kept beforehand, for a benchmark's server, which is another process and fetches none.
        async prepare(world) {
            const { params } = await listedHome(world);
            await photoOf(world.server.services, params.id, params.photoId);
            return { params };
        },
    },
    "GET /listing-drawings/:number": { ...ANYBODY, prepare: () => ({ params: { number: "0" } }) },
    "GET /saved-searches": SIGNED_IN,
    "POST /saved-searches": { ...SIGNED_IN, prepare: () => ({ body: { location: "Kent" } }) },
    "PATCH /saved-searches/:id": {
        ...OWNER_ONLY,
        prepare: async (world) => ({ ...(await borrowersSearch(world)), body: { alerts: false } }),
    },
    "DELETE /saved-searches/:id": { ...OWNER_ONLY, prepare: borrowersSearch },
} satisfies AccessCases;
