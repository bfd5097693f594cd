import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import type { Listing } from "@mortgage/core/api/listings";
import { toCents, toDollars } from "@mortgage/core/finance/money/cents";
import { locationTerms } from "@mortgage/core/listings/places";
import type { Criteria } from "@mortgage/core/listings/search";
import { mapPage, newestFirst } from "../platform/database/paging";
import type { Db } from "../platform/database/types";
import type { Home, SearchFilter } from "./tables";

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
    for (const term of locationTerms(location)) found = found.where("words", "like", `%${term}%`);
    if (cursor) found = found.where("id", "<", cursor);
    const rows = db
        .selectFrom("listings")
        .selectAll()
        .where("id", "in", found.orderBy("id", "desc").limit(PAGE_SIZE + 1));
    const page = await newestFirst(rows, "id", undefined);
    return mapPage(page, (row) => ({ ...row, price: toDollars(row.price) }));
}

/** The test of `searchListings`, for an import, which asks it of every saved search and every change. */
export function matcherFor({
    location,
    minPrice,
    maxPrice,
    minBeds,
    type,
}: SearchFilter): (home: Home) => boolean {
    const terms = locationTerms(location);
    return (home) =>
        home.price >= (minPrice ?? 0) &&
        home.price <= (maxPrice ?? Infinity) &&
        home.beds >= (minBeds ?? 0) &&
        (type === "any" || home.type === type) &&
        terms.every((term) => home.words.includes(term));
}
