import type { DenialFields } from "@mortgage/core/api/denials";
import { unclearedConditions } from "@mortgage/core/loan/needs";
import {
    isClerical,
    isFinal,
    officerMoves,
    STATUS_NAMES,
    type LoanStatus,
} from "@mortgage/core/loan/status";
import { closingBlockers, paperworkBlockers } from "../closing/checks";
import { timelineFactsOf, timelineIfClosed } from "../closing/timeline";
import { recordDenial } from "../denials";
import type { UserTx } from "../http/call";
import { voidLetters } from "../letters/voiding";
import { checkDecides } from "../loan/access";
import { recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import { completeReachedMilestones } from "../milestones/store";
import { conflict } from "../platform/errors";
import { endAddition } from "./coBorrower/addedPlace";

function checkOrder(loan: LoanRecord, status: LoanStatus): void {
    const moves = officerMoves(loan.status);
    if (moves.includes(status)) return;
    const [now, next] = [loan.status, moves[0]].map((one) => STATUS_NAMES[one]);
    throw conflict(
        "status_order",
        `This loan's status is ${now}. It can move to ${next}, Withdrawn or Denied.`,
    );
}

function checkUnblocked(loan: LoanRecord, blockers: string[]): void {
    if (blockers.length === 0) return;
    const waiting = loan.waitingFiles > 0 ? "files_waiting" : "waiting_period";
    throw conflict(
        unclearedConditions(loan) > 0 ? "conditions_uncleared" : waiting,
        blockers.join(" "),
    );
}

export async function moveLoan(
    tx: UserTx,
    loan: LoanRecord,
    status: LoanStatus,
    denial: DenialFields,
): Promise<void> {
    if (!isClerical(status, loan.withdrawalAskedAt)) checkDecides(tx, loan);
    checkOrder(loan, status);
    if (status === "clear_to_close") checkUnblocked(loan, paperworkBlockers(loan));
    const closing = status === "closed" && (await timelineFactsOf(tx, loan));
    if (closing) checkUnblocked(loan, closingBlockers(loan, closing));
    if (status === "denied") await recordDenial(tx, loan, denial);
    if (isFinal(status)) await endAddition(tx, loan);
    const { closingDate } = closing ? timelineIfClosed(tx, closing) : loan;
    const finishedAt = isFinal(status) ? tx.now() : null;
    await updateLoan(tx, loan, { status, finishedAt, closingDate });
    await completeReachedMilestones(tx, loan);
    await voidLetters(tx, loan);
    await recordEvent(tx, loan, "moved", { status });
}
