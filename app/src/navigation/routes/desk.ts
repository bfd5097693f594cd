import type { DeskScreens } from "../params";
import type { Area } from "./screenEntry";

export const deskArea: Area<DeskScreens> = {
    ReviewQueue: {
        path: "review",
        roles: ["officer"],
        load: () => import("@/features/documents/screens/ReviewScreen"),
    },
    Notes: {
        path: "loans/:loanId/notes",
        roles: ["officer"],
        load: () => import("@/features/notes/NotesScreen"),
    },
    Leads: {
        path: "leads",
        roles: ["officer"],
        load: () => import("@/features/leads/LeadsScreen"),
    },
};
