import type { RecordedTerms, TermsSummary } from "@mortgage/core/api/terms";
import { amendedSince } from "@mortgage/core/finance/terms/basis";
import { lockStateOf } from "@mortgage/core/finance/terms/lock";
import type { Basis } from "@mortgage/core/finance/terms/schema";
import { startingTerms } from "@mortgage/core/finance/terms/starting";
import { timelineOf, type Timeline } from "@mortgage/core/loan/clocks/timeline";
import { hasRight } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { dayOf, type Day } from "@mortgage/core/time/days";
import { timelineFactsOf } from "../closing/timeline";
import type { Api, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import { disclosedOf } from "../terms/disclosed";
import { figuresOn, loadBasis, readTerms, revisionOf } from "../terms/store";

/** `today` stops on the day that the loan ends. */
async function datesOf(ctx: Ctx, loan: LoanRecord): Promise<Timeline & { today: Day }> {
    const facts = await timelineFactsOf(ctx, loan);
    const today = loan.finishedAt ? dayOf(loan.finishedAt, facts.lender.timeZone) : facts.today;
    return { ...timelineOf(facts), today };
}

async function recordedOf(
    ctx: Ctx,
    loan: LoanRecord,
    basis: Basis,
    { today, lockTooShort }: Timeline & { today: Day },
): Promise<RecordedTerms | null> {
    const stored = await readTerms(ctx, loan);
    if (!stored) return null;
    const { lockEndsOn } = loan;
    const figures = figuresOn(stored, basis);
    const { request = null, declinedFor = null } = stored.final ? {} : stored;
    const amended = stored.final ? [] : amendedSince(stored.pricedFor, basis);
    const lockState = lockStateOf(lockEndsOn, request !== null, today);
    const summary = {
        ...{ ...figures, lockState, lockEndsOn },
        lockTooShort: lockTooShort && lockState === "locked",
        isAmended: amended.length > 0,
    };
    return { ...stored, figures, summary, amended, request, declinedFor };
}

/** What Loan home and Loan detail show. A loan that did not close has nothing to pay. */
export async function termsSummaryOf(ctx: Ctx, loan: LoanRecord): Promise<TermsSummary | null> {
    const isOver = isFinal(loan.status) && loan.status !== "closed";
    if (!loan.hasTerms || isOver || !hasRight(ctx.user.id, loan, "finances")) return null;
    const dates = await datesOf(ctx, loan);
    const { basis } = await loadBasis(ctx, loan, dates.fundingDate);
    return (await recordedOf(ctx, loan, basis, dates))!.summary;
}

export function termsRoute(api: Api): void {
    api.on("GET /loans/:id/terms", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        // First, so that a change in between makes the next save a conflict.
        const revision = await revisionOf(ctx, loan);
        const dates = await datesOf(ctx, loan);
        const { basis, application, setting } = await loadBasis(ctx, loan, dates.fundingDate);
        const mayRecord = hasRight(ctx.user.id, loan, "manage") && !isFinal(loan.status);
        return {
            revision,
            today: dates.today,
            basis,
            recorded: await recordedOf(ctx, loan, basis, dates),
            starting: mayRecord ? startingTerms(application, setting) : null,
            estimateIsOut: loan.estimateSentAt !== null,
            disclosed: await disclosedOf(ctx, loan),
        };
    });
}
