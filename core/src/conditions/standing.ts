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
    id: string;
    status: DocumentStatus;
    pages: number;
    /** 1 for a document of the loan that answers the condition without using its pages. */
    longFile: 0 | 1;
    /** The rejected file whose place it took. */
    replacesId: string | null;
    /** When its delivery began. */
    begunAt: number;
    rejectedAt: number | null;
}

export interface ConditionStanding<File extends Answer> {
    status: ConditionStatus;
    /** The file whose rejection still stands. */
    rejected?: File;
    /** Rejected files, in their order, whose places a new copy can still take. */
    toReplace: File[];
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
    const rejections = files.filter(({ rejectedAt }) => (rejectedAt ?? 0) > decidedAt);
    const last = [...rejections].sort((a, b) => b.rejectedAt! - a.rejectedAt!).at(0);
    const rejected =
        last && kept.some((file) => file.begunAt >= last.rejectedAt!) ? undefined : last;
    const waiting = kept.filter(({ status }) => status === "uploaded").length;
    const counted = kept.filter(({ begunAt, longFile }) => begunAt >= openedAt && !longFile);
    const isCleared = !last && clearedAt !== null && clearedAt > openedAt;
    return {
        status: rejected ? "rejected" : waiting > 0 ? "submitted" : isCleared ? "cleared" : "open",
        rejected,
        toReplace: rejections.filter(
            ({ id, rejectedAt }) =>
                !files.some(({ replacesId, begunAt }) =>
                    replacesId ? replacesId === id : begunAt >= rejectedAt!,
                ),
        ),
        verdictAt: last?.rejectedAt ?? decidedAt,
        pages: counted.reduce((sum, { pages }) => sum + pages, 0),
        waiting,
        files: files.length,
    };
}

/**
 * The rejected file whose place goes to a delivery's latest arrival. A delivery of more files than
 * were rejected is a fresh copy of the whole, and goes at the end.
 */
export function replacedBy<File extends Answer>(
    { toReplace }: Pick<ConditionStanding<File>, "toReplace">,
    { begunAt, size, arrived }: { begunAt: number; size: number; arrived: number },
    place: number,
): File | undefined {
    const known = toReplace.filter(({ rejectedAt }) => rejectedAt! <= begunAt);
    return size - arrived < known.length ? known[Math.max(place - arrived, 0)] : undefined;
}
