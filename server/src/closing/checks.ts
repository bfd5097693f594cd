import { waitsOf } from "@mortgage/core/loan/clocks/waits";
import { timelineOf } from "@mortgage/core/loan/clocks/timeline";
import { blockersOf } from "@mortgage/core/loan/needs";
import { formatDay } from "@mortgage/core/time/days";
import { arrivingDeliveries } from "../documents/deliveries";
import type { Ctx } from "../http/call";
import { borrowersOf, type LoanRecord } from "../loan/store";
import { milestonesOf } from "../milestones/store";
import type { Services } from "../platform/services";
import { timelineFactsOf } from "./timeline";

export function paperworkBlockers(loan: LoanRecord): string[] {
    const blockers = blockersOf(loan);
    return blockers ? [`This loan still has ${blockers}.`] : [];
}

/** Conditions, waiting files and the waiting periods are all that block a closing. */
export async function closingBlockers(ctx: Services, loan: LoanRecord): Promise<string[]> {
    const waits = waitsOf(await timelineFactsOf(ctx, loan), borrowersOf(loan));
    return [...paperworkBlockers(loan), ...waits];
}

/** What else is missing, and will stay so once the loan is closed. */
export async function closingCautions(ctx: Ctx, loan: LoanRecord): Promise<string[]> {
    const facts = await timelineFactsOf(ctx, loan);
    const { closingDate, lockEndsOn } = timelineOf(facts);
    const milestones = await milestonesOf(ctx.db, loan);
    const undone = milestones.filter(({ doneAt, isClosing }) => !doneAt && !isClosing);
    const arriving = await arrivingDeliveries(ctx, loan);
    return [
        closingDate &&
            closingDate > facts.today &&
            `The closing is set for ${formatDay(closingDate)}.`,
        lockEndsOn &&
            lockEndsOn < facts.today &&
            `The rate lock ended on ${formatDay(lockEndsOn)}.`,
        !loan.hasTerms && "No terms are recorded, so the borrower will not see their payment.",
        !facts.hasIntent && "No intent to proceed is on record.",
        loan.waitingContract && "A change to the contract still waits for you.",
        loan.addedPart &&
            "A co-borrower is being added. They will not be on the closed loan, and lose sight of it.",
        ...undone.map(({ name }) => `“${name}” is not done.`),
        arriving.length > 0 && "More files are on their way, and will be refused.",
    ].filter((line) => typeof line === "string");
}
