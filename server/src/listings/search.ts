import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import type { Listing } from "@mortgage/core/api/listings";
import { toCents, toDollars } from "@mortgage/core/finance/money/cents";
import { plainName, readLocation } from "@mortgage/core/listings/places";
import type { Criteria } from "@mortgage/core/listings/search";
import { mapPage, newestFirst } from "../platform/database/paging";
import type { Db } from "../platform/database/types";
import { notFound } from "../platform/errors";
import { photoPath } from "./photos";
import type { Home, ListingRow, SearchFilter } from "./tables";

export function toFilter({
    location = "",
    minPrice,
    maxPrice,
    minBeds,
    type = "any",
}: Criteria): SearchFilter {
    return {
        location,
        minPrice: minPrice ? toCents(minPrice) : null,
        maxPrice: maxPrice ? toCents(maxPrice) : null,
        minBeds: minBeds || null,
        type,
    };
}

function presentListing(row: ListingRow): Listing {
    const { formerPrice, priceCutAt: at } = row;
    return {
        ...row,
        price: toDollars(row.price),
        photoUrl: photoPath(row),
        priceCut: formerPrice && at ? { from: toDollars(formerPrice), at } : null,
    };
}

export async function findListing(db: Db, id: string): Promise<Listing> {
    const row = db.selectFrom("listings").selectAll().where("id", "=", id);
    return presentListing(await row.executeTakeFirstOrThrow(() => notFound("home")));
}

async function isTown(db: Db, location: string): Promise<boolean> {
    const there = db.selectFrom("listings").select("town").where("town", "=", plainName(location));
    return (await there.limit(1).executeTakeFirst()) !== undefined;
}

export async function searchListings(
    db: Db,
    filter: SearchFilter,
    cursor?: string,
): Promise<Page<Listing>> {
    const { location, minPrice, maxPrice, minBeds, type } = filter;
    let found = db.selectFrom("listings").select("id");
    if (minPrice) found = found.where("price", ">=", minPrice);
    if (maxPrice) found = found.where("price", "<=", maxPrice);
    if (minBeds) found = found.where("beds", ">=", minBeds);
    if (type !== "any") found = found.where("type", "=", type);
    if (location) {
        const readings = readLocation(location, await isTown(db, location));
        found = found.where((eb) =>
            eb.or(
                readings.map((terms) =>
                    eb.and(terms.map((term) => eb("words", "like", `%${term}%`))),
                ),
            ),
        );
    }
    if (cursor) found = found.where("id", "<", cursor);
    const rows = db
        .selectFrom("listings")
        .selectAll()
        .where("id", "in", found.orderBy("id", "desc").limit(PAGE_SIZE + 1));
    return mapPage(await newestFirst(rows, "id", undefined), presentListing);
}

/** What `searchListings` tests beside the location, for an import, which asks it of every change. */
export function fitsFilter(home: Home, filter: SearchFilter): boolean {
    return (
        home.price >= (filter.minPrice ?? 0) &&
        home.price <= (filter.maxPrice ?? Infinity) &&
        home.beds >= (filter.minBeds ?? 0) &&
        (filter.type === "any" || home.type === filter.type)
    );
}
