import type { Area } from "../area";

export type ListingsScreens = {
    /** With `searchId`, it takes that saved search's criteria. */
    Listings: { searchId?: string } | undefined;
    SavedSearches: undefined;
};

export const listingsArea: Area<ListingsScreens> = {
    Listings: { path: "listings", load: () => import("@/screens/listings/ListingsScreen") },
    SavedSearches: {
        path: "saved-searches",
        load: () => import("@/screens/listings/SavedSearchesScreen"),
    },
};
