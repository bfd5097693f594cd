import type { Area } from "../http/call";
import { drawing } from "./drawings";
import { forgetOldPhotos, photoOf } from "./photos";
import { deleteSearch, listSearches, saveSearch, setAlerts } from "./savedSearches";
import { findListing, searchListings, toFilter } from "./search";

export const listingsArea: Area = {
    routes(api) {
        api.on("GET /listings", ({ db }, { query }) =>
            searchListings(db, toFilter(query), query.cursor),
        );
        api.on("GET /listings/:id", ({ db }, { params }) => findListing(db, params.id));
        api.on("GET /listing-photos/:id/:photoId", async (services, { params, reply }) => {
            const content = await photoOf(services, params.id, params.photoId);
            void reply.header("cache-control", "private, max-age=604800, immutable");
            return { content };
        });
        api.on("GET /listing-drawings/:number", async (_, { params, reply }) => {
            const content = await drawing(Number(params.number));
            void reply.header("cache-control", "public, max-age=86400");
            return { content };
        });

        api.on("GET /saved-searches", (ctx, { query }) => listSearches(ctx, query.cursor));
        api.on("POST /saved-searches", (tx, { body }) => saveSearch(tx, body));
        api.on("PATCH /saved-searches/:id", (tx, { params, body }) =>
            setAlerts(tx, params.id, body.alerts),
        );
        api.on("DELETE /saved-searches/:id", async (tx, { params }) => {
            await deleteSearch(tx, params.id);
            return { ok: true };
        });
    },
    jobs: [forgetOldPhotos],
    fileColumns: [["listingPhotos", "storageKey"]],
};
