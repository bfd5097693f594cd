import type { DocumentStatus } from "../documents/kinds";
import type { ConditionStatus } from "./rules";

/**
 * The moments here are versions of the loan, which rise by one with each event. They order what
 * happened whatever any clock says.
 */
export interface Decisions {
    openedAt: number;
    /** When the officer cleared it, or accepted its last waiting file. */
    clearedAt: number | null;
}

export interface Answer {
    status: DocumentStatus;
    pages: number;
    /** When its delivery began. */
    begunAt: number;
    rejectedAt: number | null;
}

export interface ConditionStanding<File extends Answer> {
    status: ConditionStatus;
    /** The file whose rejection still stands. */
    rejected?: File;
    /** When it was last opened, cleared or had a file rejected. */
    verdictAt: number;
    /** The pages that count toward its limit. */
    pages: number;
    waiting: number;
    files: number;
}

/** A rejection stands until a delivery begun after it, whatever else is accepted or removed. */
export function conditionStanding<File extends Answer>(
    { openedAt, clearedAt }: Decisions,
    files: File[],
): ConditionStanding<File> {
    const decidedAt = Math.max(openedAt, clearedAt ?? 0);
    const kept = files.filter(({ status }) => status !== "rejected");
    const last = files
        .filter(({ rejectedAt }) => (rejectedAt ?? 0) > decidedAt)
        .sort((a, b) => b.rejectedAt! - a.rejectedAt!)
        .at(0);
    const rejected =
        last && kept.some((file) => file.begunAt >= last.rejectedAt!) ? undefined : last;
    const waiting = kept.filter(({ status }) => status === "uploaded").length;
    const isCleared = !last && clearedAt !== null && clearedAt > openedAt;
    return {
        status: rejected ? "rejected" : waiting > 0 ? "submitted" : isCleared ? "cleared" : "open",
        rejected,
        verdictAt: last?.rejectedAt ?? decidedAt,
        pages: kept.reduce((sum, file) => sum + (file.begunAt >= openedAt ? file.pages : 0), 0),
        waiting,
        files: files.length,
    };
}
