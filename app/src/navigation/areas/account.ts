import type { Area } from "../area";

export type AccountScreens = {
    More: undefined;
    Notifications: undefined;
};

export const accountArea: Area<AccountScreens> = {};
