import { waitsOf } from "@mortgage/core/loan/clocks/waits";
import { blockersOf, unclearedConditions } from "@mortgage/core/loan/needs";
import { isFinal, officerMoves, STATUS_NAMES, type LoanStatus } from "@mortgage/core/loan/status";
import { timelineFactsOf } from "../closing/timeline";
import { recordDenial } from "../denials";
import type { UserTx } from "../http/call";
import { voidLetters } from "../letters/voiding";
import { recordEvent } from "../loan/events";
import { borrowersOf, updateLoan, type LoanRecord } from "../loan/store";
import { followStatus } from "../milestones/store";
import { conflict, invalidField } from "../platform/errors";

function checkMove(loan: LoanRecord, status: LoanStatus): void {
    const moves = officerMoves(loan.status);
    if (!moves.includes(status)) {
        const [now, next] = [loan.status, moves[0]].map((one) => STATUS_NAMES[one]);
        throw conflict(
            "status_order",
            `This loan's status is ${now}. It can move to ${next}, Withdrawn or Denied.`,
        );
    }
    const blockers = (status === "clear_to_close" || status === "closed") && blockersOf(loan);
    if (blockers)
        throw conflict(
            unclearedConditions(loan) > 0 ? "conditions_uncleared" : "files_waiting",
            `This loan still has ${blockers}.`,
        );
}

async function checkWaits(tx: UserTx, loan: LoanRecord): Promise<void> {
    const waits = waitsOf(await timelineFactsOf(tx, loan), borrowersOf(loan));
    if (waits.length > 0) throw conflict("waiting_period", waits.join(" "));
}

export async function moveLoan(
    tx: UserTx,
    loan: LoanRecord,
    status: LoanStatus,
    reasons?: string[],
): Promise<void> {
    checkMove(loan, status);
    if (status === "closed") await checkWaits(tx, loan);
    if (status === "denied") {
        if (!reasons) throw invalidField("reasons", "Give at least one reason for the denial.");
        await recordDenial(tx, loan, reasons);
    }
    await updateLoan(tx, loan, { status, finishedAt: isFinal(status) ? tx.now() : null });
    await followStatus(tx, loan);
    await voidLetters(tx, loan);
    await recordEvent(tx, loan, "moved", { status });
}
