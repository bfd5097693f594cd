import { unclearedConditions } from "@mortgage/core/loan/needs";
import { officerMoves, STATUS_NAMES, type LoanStatus } from "@mortgage/core/loan/status";
import type { UserTx } from "../http/call";
import { voidLetters } from "../letters/voiding";
import { followStatus } from "../milestones/store";
import { conflict, invalidField } from "../platform/errors";
import { announce } from "../loans/announce";
import { recordDenial } from "../denials";
import { recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";

const NEWS: Partial<Record<LoanStatus, [title: string, advice: string]>> = {
    processing: ["The loan is in processing", "Your loan officer has started work on it."],
    approved: ["The loan is approved", "Any conditions that remain must clear before closing."],
    clear_to_close: ["The loan is clear to close", "Your loan officer will arrange the signing."],
    closed: ["The loan has closed", "Congratulations. Its records stay in the app."],
    withdrawn: ["The loan was withdrawn", "You can start a new application at any time."],
    denied: ["There is a decision on the loan", "Open your loan to read the written notice."],
};

function checkMove(loan: LoanRow, status: LoanStatus): void {
    const moves = officerMoves(loan.status);
    if (!moves.includes(status)) {
        const [now, next] = [loan.status, moves[0]].map((one) => STATUS_NAMES[one]);
        throw conflict(
            "status_order",
            `This loan's status is ${now}. It can move to ${next}, Withdrawn or Denied.`,
        );
    }
    const uncleared = unclearedConditions(loan);
    if (status === "clear_to_close" && uncleared > 0) {
        throw conflict(
            "conditions_uncleared",
            `Clear every condition first. ${uncleared} ${uncleared === 1 ? "is" : "are"} left.`,
        );
    }
}

export async function moveLoan(
    tx: UserTx,
    loan: LoanRow,
    status: LoanStatus,
    reasons?: string[],
): Promise<void> {
    checkMove(loan, status);
    if (status === "denied") {
        if (!reasons) throw invalidField("reasons", "Give at least one reason for the denial.");
        await recordDenial(tx, loan, reasons);
    }
    await updateLoan(tx, loan, { status });
    await followStatus(tx, loan);
    await voidLetters(tx, loan);
    await recordChange(tx, loan.id, `Moved the loan to ${STATUS_NAMES[status]}`);
    announce(tx, loan, ...NEWS[status]!);
}
