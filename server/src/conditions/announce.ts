import { describeDue, isVoluntary } from "@mortgage/core/conditions/rules";
import type { LoanRow } from "../loan/tables";
import { notifyLoan } from "../notifications/notify";
import type { Tx } from "../platform/services";
import { titleForAgent, type StoredCondition } from "./store";

/**
 * Tells borrower and agent. Everything about a condition has one type and refId, so that twenty
 * pages, or an upload and its rejection, make one notification.
 */
export function announceCondition(
    tx: Tx,
    loan: LoanRow,
    condition: StoredCondition,
    title: string,
    { detail, toOfficer }: { detail?: string; toOfficer?: boolean } = {},
): void {
    const body = (label: string): string => (detail ? `${label} · ${detail}` : label);
    const named = `${loan.borrowerName}: ${title}`;
    notifyLoan(
        tx,
        loan,
        { type: "condition", refId: condition.id },
        {
            borrower: { title, body: body(condition.title) },
            agent: { title: named, body: body(titleForAgent(condition)) },
            officer: toOfficer ? { title: named, body: body(condition.title) } : undefined,
        },
    );
}

export function dueWords(loan: LoanRow, { dueDate }: StoredCondition): string | undefined {
    return dueDate ? describeDue(loan, dueDate) : undefined;
}

export function announceRequest(tx: Tx, loan: LoanRow, condition: StoredCondition): void {
    const title = isVoluntary(loan) ? "A document you can send early" : "A document is needed";
    announceCondition(tx, loan, condition, title, { detail: dueWords(loan, condition) });
}

export function announceCleared(tx: Tx, loan: LoanRow, condition: StoredCondition): void {
    announceCondition(tx, loan, condition, "A condition is cleared");
}
