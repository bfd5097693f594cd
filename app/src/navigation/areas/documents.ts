import type { Area } from "../area";

export type DocumentsScreens = {
    Conditions: { loanId: string };
    Upload: { loanId: string; conditionId?: string };
    Review: { loanId: string; documentId?: string };
    Documents: { loanId: string };
};

export const documentsArea: Area<DocumentsScreens> = {};
