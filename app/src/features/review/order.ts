import type { LoanDocument } from "@mortgage/core/api/documents";

type Placed = Pick<LoanDocument, "id" | "loanId" | "conditionId">;

/** The rest of a condition, then the rest of its loan, and only then the head of the queue. */
export function nextFile<File extends Placed>(waiting: File[], after?: Placed): File | undefined {
    const rest = waiting.filter(({ id }) => id !== after?.id);
    const ofLoan = rest.filter(({ loanId }) => loanId === after?.loanId);
    return (
        ofLoan.find(({ conditionId }) => conditionId === after?.conditionId) ?? ofLoan[0] ?? rest[0]
    );
}

/** The files that follow this one if each is judged in its turn. */
export function filesAfter<File extends Placed>(
    waiting: File[],
    file: Placed,
    count: number,
): File[] {
    const next = count > 0 && nextFile(waiting, file);
    const rest = waiting.filter(({ id }) => id !== file.id);
    return next ? [next, ...filesAfter(rest, next, count - 1)] : [];
}
