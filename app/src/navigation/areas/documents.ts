import type { Area } from "../area";

export type DocumentsScreens = {
    Conditions: { loanId: string };
    ConditionEditor: { loanId: string; conditionId?: string };
    Upload: { loanId: string; conditionId?: string };
    Review: { loanId: string; documentId?: string };
    Documents: { loanId: string };
};

export const documentsArea: Area<DocumentsScreens> = {
    Conditions: {
        path: "loans/:loanId/conditions",
        load: () => import("@/screens/conditions/ConditionsScreen"),
    },
    ConditionEditor: {
        path: "loans/:loanId/conditions/edit",
        roles: ["officer"],
        load: () => import("@/screens/conditions/ConditionEditorScreen"),
    },
    Upload: { path: "loans/:loanId/upload", load: () => import("@/screens/upload/UploadScreen") },
    Review: { path: "loans/:loanId/review", load: () => import("@/screens/review/ReviewScreen") },
    Documents: {
        path: "loans/:loanId/documents",
        load: () => import("@/screens/upload/DocumentsScreen"),
    },
};
