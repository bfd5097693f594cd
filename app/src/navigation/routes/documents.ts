import type { DocumentsScreens } from "../params";
import type { Area } from "./screenEntry";

export const documentsArea: Area<DocumentsScreens> = {
    Conditions: {
        path: "loans/:loanId/conditions",
        load: () => import("@/features/conditions/screens/ConditionsScreen"),
    },
    ConditionEditor: {
        path: "loans/:loanId/conditions/edit",
        roles: ["officer"],
        load: () => import("@/features/conditions/screens/ConditionEditorScreen"),
    },
    Upload: {
        path: "loans/:loanId/upload",
        load: () => import("@/features/documents/screens/UploadScreen"),
    },
    PlaceFiles: {
        path: "loans/:loanId/place",
        roles: ["borrower"],
        load: () => import("@/features/reading/screens/PlaceFilesScreen"),
    },
    SharedFiles: {
        path: "shared",
        load: () => import("@/features/documents/screens/SharedFilesScreen"),
    },
    Review: {
        path: "loans/:loanId/review",
        load: () => import("@/features/documents/screens/ReviewScreen"),
    },
    Documents: {
        path: "loans/:loanId/documents",
        load: () => import("@/features/documents/screens/DocumentsScreen"),
    },
};
