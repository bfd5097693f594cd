import type { Loan } from "@mortgage/core/api/loans";
import { decisionClockOf, isUndecided } from "@mortgage/core/loan/clocks/deadlines";
import type { Api, UserTx } from "../http/call";
import { issueCovered } from "../letters/issuing";
import { setLetterLimits } from "../letters/limits";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { paperworkOf } from "../loan/paperwork";
import { loadLoan, presentLoan, updateLoan } from "../loan/store";
import { conflict } from "../platform/errors";
import { moveLoan } from "./moves";
import { startDraft } from "./application/start";

async function markEstimate(tx: UserTx, loanId: string, sent: boolean): Promise<Loan> {
    const loan = await openLoanToChange(tx, loanId, "manage");
    if (sent ? !loan.estimateGiven : loan.estimateMarkedAt) {
        await updateLoan(tx, loan, { estimateMarkedAt: sent ? tx.now() : null });
        const { files } = await paperworkOf(tx.db, loan.id);
        const isUploaded = files.some(({ notice }) => notice === "loan_estimate");
        if (sent) await recordEvent(tx, loan, "estimateMarked", {});
        else await recordEvent(tx, loan, "estimateUnmarked", { isUploaded });
    }
    return presentLoan(tx, loan);
}

async function markIncomplete(tx: UserTx, loanId: string, sent: boolean): Promise<{ ok: true }> {
    const loan = await openLoanToChange(tx, loanId, "manage");
    if (sent && !isUndecided(loan.status))
        throw conflict("already_decided", "This loan has been approved already.");
    if (sent && loan.openConditions === 0)
        throw conflict("nothing_missing", "Add a condition for each thing that is missing first.");
    if (sent ? decisionClockOf(loan) : loan.incompleteNoticeAt) {
        await updateLoan(tx, loan, {
            incompleteNoticeAt: sent ? tx.now() : null,
            completedAt: null,
        });
        await recordEvent(tx, loan, "incompleteNoticeMarked", { sent });
    }
    return { ok: true };
}

export function loanRoutes(api: Api): void {
    api.on("POST /loans", async (tx) => {
        const loan = await startDraft(tx);
        tx.opened.loanId = loan.id;
        return presentLoan(tx, loan);
    });

    api.staged("PATCH /loans/:id", async (ctx, { params, body, commit }) => {
        const changed = await commit(async (tx) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const { status = loan.status, reasons, creditReport, otherSource, ...limits } = body;
            await setLetterLimits(tx, loan, limits);
            if (status !== loan.status)
                await moveLoan(tx, loan, status, { reasons, creditReport, otherSource });
            return presentLoan(tx, loan);
        });
        if (changed.requestedLetters === 0) return changed;
        await issueCovered(ctx, params.id);
        return presentLoan(ctx, (await loadLoan(ctx, params.id))!);
    });

    api.on("POST /loans/:id/incomplete-notice", (tx, { params }) =>
        markIncomplete(tx, params.id, true),
    );
    api.on("DELETE /loans/:id/incomplete-notice", (tx, { params }) =>
        markIncomplete(tx, params.id, false),
    );

    api.on("POST /loans/:id/estimate-sent", (tx, { params }) => markEstimate(tx, params.id, true));
    api.on("DELETE /loans/:id/estimate-sent", (tx, { params }) =>
        markEstimate(tx, params.id, false),
    );
}
