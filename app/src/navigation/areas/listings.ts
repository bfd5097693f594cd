import type { Area } from "../area";

export type ListingsScreens = {
    Listings: undefined;
    SavedSearches: undefined;
};

export const listingsArea: Area<ListingsScreens> = {};
