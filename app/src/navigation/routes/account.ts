import type { AccountScreens } from "../params";
import type { Area } from "./screenEntry";

export const accountArea: Area<AccountScreens> = {
    More: { path: "more", load: () => import("@/features/account/screens/MoreScreen") },
    Notifications: {
        path: "notifications",
        load: () => import("@/features/notifications/screens/NotificationsScreen"),
    },
    Profile: {
        path: "more/profile",
        load: () => import("@/features/account/screens/ProfileScreen"),
    },
    Password: {
        path: "more/password",
        load: () => import("@/features/account/screens/PasswordScreen"),
    },
    SecondStepSettings: {
        path: "more/two-step",
        roles: ["officer"],
        load: async () => ({ default: (await import("@/features/secondStep")).SecondStepSettings }),
    },
    Lender: {
        path: "more/lender",
        roles: ["officer"],
        licensed: true,
        load: () => import("@/features/account/screens/LenderScreen"),
    },
    Legal: { path: "more/legal", load: () => import("@/features/account/screens/LegalScreen") },
    DeleteAccount: {
        path: "more/delete-account",
        load: () => import("@/features/account/screens/DeleteAccountScreen"),
    },
};
