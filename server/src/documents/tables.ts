import type { FileKind } from "@mortgage/core/documents/fileKind";
import type { DocumentStatus, NoticeKind } from "@mortgage/core/documents/kinds";
import type { Role } from "@mortgage/core/loan/kinds";
import type { Rejection } from "../conditions/tables";
import type { Flag } from "../platform/database/types";

export interface DocumentRow {
    id: string;
    loanId: string;
    conditionId: string | null;
    uploaderId: string;
    uploaderRole: Role;
    storageKey: string;
    /** Its `DocumentWords`. */
    sealed: string;
    mime: FileKind;
    sizeBytes: number;
    pages: number;
    /** It answers its condition as a document of the loan, and uses none of its pages. */
    longFile: Flag;
    /** The rejected file whose place it took. Its id sorts just after that one. */
    replacesId: string | null;
    status: DocumentStatus;
    /** Versions of the loan: when its delivery began, and when it was rejected. */
    begunAt: number;
    rejectedAt: number | null;
    notice: NoticeKind | null;
    /** It belongs to a message, and only the thread gives it to anyone but its uploader. */
    attachment: Flag;
    /** When the last borrower gave their receipt. */
    acknowledgedAt: string | null;
    createdAt: string;
}

/** Files that are sent together. */
export interface DeliveryRow {
    loanId: string;
    uploaderId: string;
    /** Made by its sender. */
    id: string;
    conditionId: string | null;
    /** Its files' ids sort beside this one, in the order chosen. */
    firstId: string;
    size: number;
    arrived: number;
    begunAt: number;
}

export interface DocumentWords {
    name: string;
    rejection: Rejection | null;
}

declare module "../platform/database/types" {
    interface Tables {
        documents: DocumentRow;
        deliveries: DeliveryRow;
        receipts: { documentId: string; userId: string; at: string };
    }
}
