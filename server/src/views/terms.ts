import type { LoanTimeline } from "@mortgage/core/api/closing";
import type { LoanHome } from "@mortgage/core/api/home";
import type { RecordedTerms, TermsSummary } from "@mortgage/core/api/terms";
import { amendedSince } from "@mortgage/core/finance/terms/basis";
import { lockStateOf } from "@mortgage/core/finance/terms/lock";
import type { Basis } from "@mortgage/core/finance/terms/schema";
import { startingTerms } from "@mortgage/core/finance/terms/starting";
import { hasRight } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { dayOf, type Day } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { presentClosing } from "../closing/appointment";
import type { Contracts } from "../contracts/store";
import { presentTimeline } from "../closing/timeline";
import type { Api, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import type { SigningRecords } from "../signing/records";
import { disclosedOf } from "../terms/disclosed";
import { figuresOfDay, figuresOn, loadBasis, readTerms, termsRevisionOf } from "../terms/store";

/** The timeline's `today`, which stops on the day that the loan ends. */
async function todayFor(ctx: Ctx, loan: LoanRecord, { today }: LoanTimeline): Promise<Day> {
    return loan.finishedAt ? dayOf(loan.finishedAt, (await loadLender(ctx.db)).timeZone) : today;
}

async function recordedOf(
    ctx: Ctx,
    loan: LoanRecord,
    basis: Basis,
    timeline: LoanTimeline,
    on?: Day,
): Promise<RecordedTerms | null> {
    const stored = await readTerms(ctx, loan);
    if (!stored) return null;
    const { lockEndsOn } = loan;
    const figures = (on && figuresOfDay(stored, on)) || figuresOn(stored, basis);
    const { request = null, declinedFor = null } = stored.final ? {} : stored;
    const amended = stored.final ? [] : amendedSince(stored.pricedFor, basis);
    const lockState = lockStateOf(
        lockEndsOn,
        request !== null,
        await todayFor(ctx, loan, timeline),
    );
    const summary = {
        ...{ ...figures, lockState, lockEndsOn },
        lockTooShort: timeline.lockTooShort && lockState === "locked",
        isAmended: amended.length > 0,
    };
    return { ...stored, figures, summary, amended, request, declinedFor };
}

/** A loan that did not close has nothing to pay. */
async function summaryOf(
    ctx: Ctx,
    loan: LoanRecord,
    timeline: LoanTimeline,
): Promise<TermsSummary | null> {
    const isOver = isFinal(loan.status) && loan.status !== "closed";
    if (!loan.hasTerms || isOver || !hasRight(ctx.user.id, loan, "finances")) return null;
    const { basis } = await loadBasis(ctx, loan, timeline.fundingDate);
    return (await recordedOf(ctx, loan, basis, timeline))!.summary;
}

/** What Loan home and Loan detail show of the dates, the closing and the terms. */
export async function outlookOf(
    ctx: Ctx,
    loan: LoanRecord,
    { contracts, records }: { contracts?: Contracts; records?: SigningRecords } = {},
): Promise<Pick<LoanHome, "timeline" | "closing" | "terms">> {
    if (!loan.submittedAt) return { timeline: null, closing: null, terms: null };
    const timeline = await presentTimeline(ctx, loan, { records });
    const closing = timeline.closingDate ? await presentClosing(ctx, loan, contracts) : null;
    return { timeline, closing, terms: await summaryOf(ctx, loan, timeline) };
}

export function termsRoute(api: Api): void {
    api.on("GET /loans/:id/terms", async (ctx, { params, query }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        // First, so that a change in between makes the next save a conflict.
        const revision = await termsRevisionOf(ctx, loan);
        const timeline = await presentTimeline(ctx, loan);
        const { basis, application, setting } = await loadBasis(ctx, loan, timeline.fundingDate);
        const mayRecord = hasRight(ctx.user.id, loan, "decide") && !isFinal(loan.status);
        return {
            revision,
            today: await todayFor(ctx, loan, timeline),
            basis,
            recorded: await recordedOf(ctx, loan, basis, timeline, query.on),
            starting: mayRecord ? startingTerms(application, setting) : null,
            estimateIsOut: loan.estimateSentAt !== null,
            disclosed: await disclosedOf(ctx, loan),
        };
    });
}
