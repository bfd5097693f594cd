import { timelineSchema, type LoanTimeline } from "@mortgage/core/api/closing";
import { timelineOf, type Timeline, type TimelineFacts } from "@mortgage/core/loan/clocks/timeline";
import { hasRight } from "@mortgage/core/loan/rights";
import { dayOf, type Day } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { loadApplication } from "../application/store";
import type { Ctx } from "../http/call";
import { borrowersOf, type LoanRecord } from "../loan/store";
import type { Services } from "../platform/services";
import { clockFactsOf } from "../signing/records";

async function canRescind(ctx: Services, loan: LoanRecord): Promise<boolean> {
    if (loan.purpose !== "refinance" || !loan.submittedAt) return false;
    return (await loadApplication(ctx, loan.id)).application.property.occupancy === "primary";
}

export async function timelineFactsOf(ctx: Services, loan: LoanRecord): Promise<TimelineFacts> {
    const lender = await loadLender(ctx.db);
    return {
        ...loan,
        lender,
        today: dayOf(ctx.now(), lender.timeZone),
        borrowers: borrowersOf(loan).map(({ who }) => who),
        ...(await clockFactsOf(ctx, loan)),
        canRescind: await canRescind(ctx, loan),
    };
}

/** The dates that a loan would have if it were closed now. */
export function timelineIfClosed(ctx: Services, facts: TimelineFacts): Timeline {
    return timelineOf({ ...facts, status: "closed", finishedAt: ctx.now() });
}

/** The dates that the caller may know, as they are or with another closing date. */
export async function presentTimeline(
    ctx: Ctx,
    loan: LoanRecord,
    tried?: Day,
): Promise<LoanTimeline> {
    const facts = await timelineFactsOf(ctx, { ...loan, closingDate: tried ?? loan.closingDate });
    const all = { ...timelineOf(facts), today: facts.today };
    if (hasRight(ctx.user.id, loan, "finances")) return all;
    const { today, closingDate, financingDate, clash } = all;
    return timelineSchema.parse({ today, closingDate, financingDate, clash: tried && clash });
}
