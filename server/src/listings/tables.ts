import type { Cents } from "@mortgage/core/finance/money/cents";
import type { HomeType, ListingStatus, SearchType } from "@mortgage/core/listings/search";
import type { Flag } from "../platform/database/types";

/** A home as a file describes it. Only homes that may be shown are stored. */
export interface Home {
    /** The file's own id for it, or else its address. A later file updates it by this. */
    sourceKey: string;
    address: string;
    city: string;
    state: string;
    zip: string;
    town: string;
    words: string;
    price: Cents;
    beds: number;
    baths: number;
    sqft: number | null;
    type: HomeType;
    photoUrl: string;
    status: ListingStatus;
}

export interface ListingRow extends Home {
    id: string;
    listedAt: string | null;
    /** Both are set while the last change of its price was a cut. */
    formerPrice: Cents | null;
    priceCutAt: string | null;
    updatedAt: string;
}

interface PhotoRow {
    id: string;
    listingId: string;
    url: string;
    /** Null after a fetch that failed. The next waits until `retryAt`. */
    storageKey: string | null;
    retryAt: string;
}

export interface SearchFilter {
    location: string;
    minPrice: Cents | null;
    maxPrice: Cents | null;
    minBeds: number | null;
    type: SearchType;
}

export interface SavedSearchRow extends SearchFilter {
    id: string;
    ownerId: string;
    alerts: Flag;
    /** Matches that an import has stored and not yet announced, so that a crash loses no alert. */
    newMatches: number;
}

declare module "../platform/database/types" {
    interface Tables {
        listings: ListingRow;
        listingPhotos: PhotoRow;
        savedSearches: SavedSearchRow;
    }
}
