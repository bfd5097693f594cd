import type { LettersScreens } from "../params";
import type { Area } from "./screenEntry";

export const lettersArea: Area<LettersScreens> = {
    Clients: {
        path: "clients",
        roles: ["agent"],
        load: () => import("@/features/partners/screens/ClientsScreen"),
    },
    Partners: {
        path: "partners",
        roles: ["officer"],
        load: () => import("@/features/partners/screens/PartnersScreen"),
    },
    Letters: {
        path: "loans/:loanId/letters",
        parse: { request: (text) => text === "true", price: Number },
        load: () => import("@/features/letters/screens/LettersScreen"),
    },
    Letter: {
        path: "loans/:loanId/letters/:letterId",
        load: () => import("@/features/letters/screens/LetterScreen"),
    },
    LetterLimits: {
        path: "loans/:loanId/letter-limits",
        roles: ["officer"],
        licensed: true,
        load: () => import("@/features/letters/screens/LimitsScreen"),
    },
    Partner: {
        path: "partner",
        roles: ["agent"],
        load: () => import("@/features/partners/screens/PartnerScreen"),
    },
    Sharing: {
        path: "sharing",
        roles: ["borrower"],
        load: () => import("@/features/partners/screens/SharingScreen"),
    },
    Invite: {
        path: "invite/:code",
        load: () => import("@/features/partners/screens/InviteScreen"),
    },
    ScannedInvite: {
        path: "meet/:linkKey",
        load: async () => ({
            default: (await import("@/features/partners/screens/InviteScreen")).ScannedInviteScreen,
        }),
    },
    OpenHouse: {
        path: "open-house",
        roles: ["agent", "officer"],
        licensed: true,
        load: () => import("@/features/partners/screens/OpenHouseScreen"),
    },
};
