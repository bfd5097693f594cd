import { timelineSchema, type LoanTimeline } from "@mortgage/core/api/closing";
import { timelineOf, type Timeline, type TimelineFacts } from "@mortgage/core/loan/clocks/timeline";
import { hasRight } from "@mortgage/core/loan/rights";
import type { Day } from "@mortgage/core/time/days";
import { currentApplication } from "../application/store";
import type { Ctx } from "../http/call";
import { borrowersOf, type LoanRecord } from "../loan/store";
import type { Services } from "../platform/services";
import { currentWaiver, type SigningRecords, signingRecordsOf } from "../signing/records";

async function canRescind(ctx: Services, loan: LoanRecord): Promise<boolean> {
    if (loan.purpose !== "refinance" || !loan.submittedAt) return false;
    return (await currentApplication(ctx, loan)).property.occupancy === "primary";
}

/** `records` spares reading those again, where the caller has them. */
export async function timelineFactsOf(
    ctx: Services,
    loan: LoanRecord,
    records?: SigningRecords,
): Promise<TimelineFacts> {
    const signing = records ?? (await signingRecordsOf(ctx, loan));
    return {
        ...loan,
        lender: signing.lender,
        today: signing.today,
        borrowers: borrowersOf(loan).map(({ who }) => who),
        disclosures: signing.counted,
        hasIntent: Boolean(signing.intent),
        waivedOn: currentWaiver(signing)?.waivedOn,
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
    { tried, records }: { tried?: Day; records?: SigningRecords } = {},
): Promise<LoanTimeline> {
    const facts = await timelineFactsOf(
        ctx,
        { ...loan, closingDate: tried ?? loan.closingDate },
        records,
    );
    const all = { ...timelineOf(facts), today: facts.today };
    if (hasRight(ctx.user.id, loan, "finances")) return all;
    const { today, closingDate, financingDate, clash } = all;
    return timelineSchema.parse({ today, closingDate, financingDate, clash: tried && clash });
}
