import type { ListingsScreens } from "../params";
import type { Area } from "./screenEntry";

export const listingsArea: Area<ListingsScreens> = {
    Listings: {
        path: "listings",
        load: () => import("@/features/listings/screens/ListingsScreen"),
    },
    Listing: {
        path: "homes/:listingId",
        load: () => import("@/features/listings/screens/ListingScreen"),
    },
    SavedSearches: {
        path: "saved-searches",
        load: () => import("@/features/listings/screens/SavedSearchesScreen"),
    },
};
