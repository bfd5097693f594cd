import type { FileKind } from "@mortgage/core/documents/fileKind";
import type { Ask, DocumentStatus, NoticeKind } from "@mortgage/core/documents/kinds";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { Role } from "@mortgage/core/loan/kinds";
import type { LoanStatus } from "@mortgage/core/loan/status";
import type { FindingCode } from "@mortgage/core/reading/kinds";
import type { Rejection } from "../conditions/tables";
import type { NoticeState } from "../events/retract";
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
    /** It came with many, and nobody has said yet which condition it answers. */
    unplaced: Flag;
    /** The rejected file whose place it took. Unless it was moved there, its id sorts just after that one. */
    replacesId: string | null;
    status: DocumentStatus;
    /** Versions of the loan: when its delivery began, and when it was rejected. */
    begunAt: number;
    rejectedAt: number | null;
    notice: NoticeKind | null;
    /** Of a notice. An agent knows only of those that ask for a receipt. */
    asks: Ask | null;
    /** Null for every borrower. */
    sentTo: Who | "former" | null;
    restartsWait: Flag;
    /** When it stopped asking for signatures. */
    cancelledAt: string | null;
    /** Of a disclosure, when the purchase that it was for fell through. */
    voidedAt: string | null;
    /** It belongs to a message, and only the thread gives it to anyone but its uploader. */
    attachment: Flag;
    /** When the last borrower who had signed in gave their receipt. */
    acknowledgedAt: string | null;
    /** The loan's version when it arrived. Unlike `begunAt`, a move leaves it be. */
    loanVersion: number;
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

/** One person's answer to a request for a signature. Rows are only added. */
export interface SignatureRow {
    id: string;
    loanId: string;
    documentId: string;
    userId: string;
    /** The frozen PDF with this signature and those before it. Null if they declined. */
    storageKey: string | null;
    /** Its `Signer`, or the note of one who declined. */
    sealed: string;
    at: string;
}

/** An acceptance or a rejection that has not been taken back. */
export interface VerdictRow {
    /** Also its event's. */
    id: string;
    loanId: string;
    documentId: string;
    userId: string;
    /** The loan's. */
    version: number;
    /** JSON: its `Replaced`. */
    replaced: string;
    at: string;
}

/** How things stood just before a verdict. */
export interface Replaced {
    status: DocumentStatus;
    loanStatus: LoanStatus;
    clearedAt: number | null;
    notices: NoticeState[];
}

export interface DocumentWords {
    name: string;
    rejection: Rejection | null;
    /** The findings in spite of which a borrower left it under its condition. */
    sentAnyway?: FindingCode[];
}

declare module "../platform/database/types" {
    interface Tables {
        documents: DocumentRow;
        deliveries: DeliveryRow;
        verdicts: VerdictRow;
        signatures: SignatureRow;
        receipts: { documentId: string; userId: string; at: string };
    }
}
