import { formatDollars } from "../finance/money/cents";

export const SEARCH_TYPES = ["any", "house", "condo", "townhouse"] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

/** `other` is a home that only a search for any type finds: a duplex or a manufactured home. */
export const HOME_TYPES = ["house", "condo", "townhouse", "other"] as const;
export type HomeType = (typeof HOME_TYPES)[number];

export const TYPE_NAMES: Record<SearchType | HomeType, string> = {
    any: "Any type",
    house: "House",
    condo: "Condo",
    townhouse: "Townhouse",
    other: "Home",
};

export const LISTING_STATUSES = ["active", "pending", "coming_soon"] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const MOST_BEDS = 50;

/** Prices are in dollars. What is left out matches every home. */
export interface Criteria {
    location?: string;
    minPrice?: number | null;
    maxPrice?: number | null;
    minBeds?: number | null;
    type?: SearchType;
}

/** Each criterion but the location, in a few words. */
export function describeFilters({ minPrice, maxPrice, minBeds, type = "any" }: Criteria): string[] {
    const [from, to] = [minPrice, maxPrice].map((price) => price && formatDollars(price));
    return [
        from && to ? `${from} to ${to}` : from ? `${from} or more` : to && `Up to ${to}`,
        minBeds && `${minBeds}+ beds`,
        type !== "any" && TYPE_NAMES[type],
    ].filter((part) => typeof part === "string");
}

export function describeSearch(criteria: Criteria): string {
    return [criteria.location || "Anywhere", ...describeFilters(criteria)].join(" · ");
}

export function isSameSearch(one: Criteria, other: Criteria): boolean {
    return describeSearch(one).toLowerCase() === describeSearch(other).toLowerCase();
}
