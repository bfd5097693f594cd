import type { TermsScreens } from "../params";
import type { Area } from "./screenEntry";

export const termsArea: Area<TermsScreens> = {
    Terms: {
        path: "loans/:loanId/terms",
        roles: ["borrower", "officer"],
        load: () => import("@/features/terms/screens/TermsScreen"),
    },
    TermsEditor: {
        path: "loans/:loanId/terms/edit",
        roles: ["officer"],
        licensed: true,
        load: () => import("@/features/terms/screens/TermsEditorScreen"),
    },
    TermsChanges: {
        path: "loans/:loanId/terms/changes",
        roles: ["borrower", "officer"],
        load: () => import("@/features/terms/screens/TermsChangesScreen"),
    },
};
