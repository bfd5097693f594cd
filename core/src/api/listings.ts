import { z } from "zod";
import {
    HOME_TYPES,
    LISTING_STATUSES,
    MOST_BEDS,
    SEARCH_TYPES,
    type Criteria,
} from "../listings/search";
import { readAmount } from "../text/amounts";
import type { RouteTable } from "./routeSpec";
import { amountOrZero, done, id, instant, optionalText, pageOf, pageQuery } from "./fields";

const listingSchema = z.object({
    id,
    address: z.string(),
    city: z.string(),
    state: z.string(),
    zip: z.string(),
    price: z.number(),
    beds: z.number(),
    /** 0 where the lender's file does not say. */
    baths: z.number(),
    sqft: z.number().nullable(),
    type: z.enum(HOME_TYPES),
    /** A path on this server, or empty. */
    photoUrl: z.string(),
    status: z.enum(LISTING_STATUSES),
    /** When an import first brought it. Null if that is not on record. */
    listedAt: instant.nullable(),
    /** The last change of its price, if that was a cut. */
    priceCut: z.object({ from: z.number(), at: instant }).nullable(),
    updatedAt: instant,
});
export type Listing = z.infer<typeof listingSchema>;

const BEDS_MESSAGE = `Enter a whole number of bedrooms, up to ${MOST_BEDS}`;
const beds = z.int(BEDS_MESSAGE).min(0, BEDS_MESSAGE).max(MOST_BEDS, BEDS_MESSAGE);
const location = optionalText(120).default("");
const type = z.enum(SEARCH_TYPES, "Choose house, condo, townhouse or any").default("any");

const inOrder = ({ minPrice, maxPrice }: Criteria): boolean =>
    !minPrice || !maxPrice || minPrice <= maxPrice;
const OUT_OF_ORDER = { path: ["maxPrice"], message: "Enter at least the lowest price" };

function numberIn(text: number | string): unknown {
    const reading = readAmount(String(text));
    return "value" in reading ? reading.value : text;
}

export const savedSearchInput = z
    .object({
        location,
        minPrice: amountOrZero.nullish(),
        maxPrice: amountOrZero.nullish(),
        minBeds: beds.nullish(),
        type,
        alerts: z.boolean().default(true),
    })
    .refine(inOrder, OUT_OF_ORDER);

const savedSearchSchema = z.object({
    id,
    ownerId: id,
    location: z.string(),
    minPrice: z.number().nullable(),
    maxPrice: z.number().nullable(),
    minBeds: z.number().nullable(),
    type: z.enum(SEARCH_TYPES),
    alerts: z.boolean(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const listingRoutes = {
    "GET /listings": {
        summary: "Homes for sale, newest first",
        query: pageQuery
            .extend({
                location,
                minPrice: z.preprocess(numberIn, amountOrZero).optional(),
                maxPrice: z.preprocess(numberIn, amountOrZero).optional(),
                minBeds: z.preprocess(numberIn, beds).optional(),
                type,
            })
            .refine(inOrder, OUT_OF_ORDER),
        response: pageOf(listingSchema),
    },
    "GET /listings/:id": { summary: "One home for sale", response: listingSchema },
    "GET /listing-photos/:id/:photoId": {
        summary: "A home's photo, at the path that its `photoUrl` gives",
        access: "public",
        produces: "image/jpeg",
    },
    "GET /listing-drawings/:number": {
        summary: "A drawing of an invented home, for the demo's listings",
        access: "public",
        produces: "image/jpeg",
    },
    "GET /saved-searches": {
        summary: "Your saved searches, newest first",
        query: pageQuery,
        response: pageOf(savedSearchSchema),
    },
    "POST /saved-searches": {
        summary: "Save a search. Saving the same one again only sets its alerts",
        body: savedSearchInput,
        response: savedSearchSchema,
    },
    "PATCH /saved-searches/:id": {
        summary: "Turn a saved search's alerts on or off",
        body: z.object({ alerts: z.boolean("Say true or false") }),
        response: savedSearchSchema,
    },
    "DELETE /saved-searches/:id": { summary: "Delete a saved search", response: done },
} as const satisfies RouteTable;
