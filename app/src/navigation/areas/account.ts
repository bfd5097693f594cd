import type { Area } from "../area";

export type AccountScreens = {
    More: undefined;
    Notifications: undefined;
    Profile: undefined;
    Password: undefined;
    Lender: undefined;
    Legal: undefined;
    DeleteAccount: undefined;
};

export const accountArea: Area<AccountScreens> = {
    More: { path: "more", load: () => import("@/screens/more/MoreScreen") },
    Notifications: {
        path: "notifications",
        load: () => import("@/screens/notifications/NotificationsScreen"),
    },
    Profile: { path: "more/profile", load: () => import("@/screens/more/ProfileScreen") },
    Password: { path: "more/password", load: () => import("@/screens/more/PasswordScreen") },
    Lender: {
        path: "more/lender",
        roles: ["officer"],
        load: () => import("@/screens/more/LenderScreen"),
    },
    Legal: { path: "more/legal", load: () => import("@/screens/more/LegalScreen") },
    DeleteAccount: {
        path: "more/delete-account",
        load: () => import("@/screens/more/DeleteAccountScreen"),
    },
};
