import type { Area } from "../area";

export type LettersScreens = {
    Clients: undefined;
    Partners: undefined;
    Letters: { loanId: string; request?: boolean };
    Letter: { loanId: string; letterId: string };
    LetterLimits: { loanId: string };
    Partner: undefined;
    Sharing: undefined;
    Invite: { code: string };
};

export const lettersArea: Area<LettersScreens> = {
    Clients: {
        path: "clients",
        roles: ["agent"],
        load: () => import("@/screens/clients/ClientsScreen"),
    },
    Partners: {
        path: "partners",
        roles: ["officer"],
        load: () => import("@/screens/partners/PartnersScreen"),
    },
    Letters: {
        path: "loans/:loanId/letters",
        parse: { request: (text) => text === "true" },
        load: () => import("@/screens/letters/LettersScreen"),
    },
    Letter: {
        path: "loans/:loanId/letters/:letterId",
        load: () => import("@/screens/letters/LetterScreen"),
    },
    LetterLimits: {
        path: "loans/:loanId/letter-limits",
        roles: ["officer"],
        load: () => import("@/screens/letters/LimitsScreen"),
    },
    Partner: {
        path: "partner",
        roles: ["agent"],
        load: () => import("@/screens/partners/PartnerScreen"),
    },
    Sharing: {
        path: "sharing",
        roles: ["borrower"],
        load: () => import("@/screens/partners/SharingScreen"),
    },
    Invite: { path: "invite/:code", load: () => import("@/screens/partners/InviteScreen") },
};
