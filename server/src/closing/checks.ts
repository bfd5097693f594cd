import type { SendingRecipient, Signing } from "@mortgage/core/api/signing";
import { areDifferent } from "@mortgage/core/finance/terms/disclosed";
import { type TimelineFacts, timelineOf } from "@mortgage/core/loan/clocks/timeline";
import { waitsOf } from "@mortgage/core/loan/clocks/waits";
import { blockersOf } from "@mortgage/core/loan/needs";
import { formatDay, type Day } from "@mortgage/core/time/days";
import { arrivingDeliveries } from "../documents/deliveries";
import type { Ctx, Reply } from "../http/call";
import { borrowersOf, type LoanRecord } from "../loan/store";
import { milestonesOf } from "../milestones/store";
import { presentSigning } from "../signing/overview";
import { signingRecordsOf } from "../signing/records";
import { disclosedOf } from "../terms/disclosed";
import { loadFigures } from "../terms/store";
import { timelineFactsOf, timelineIfClosed } from "./timeline";

export function paperworkBlockers(loan: LoanRecord): string[] {
    const blockers = blockersOf(loan);
    return blockers ? [`This loan still has ${blockers}.`] : [];
}

/** Conditions, waiting files and the waiting periods are all that block a closing. */
export function closingBlockers(loan: LoanRecord, facts: TimelineFacts): string[] {
    return [...paperworkBlockers(loan), ...waitsOf(facts, borrowersOf(loan))];
}

function dayCaution(planned: Day | null, signedOn: Day, today: Day): string | false {
    const recorded = `It will be recorded as signed ${signedOn === today ? "today" : `on ${formatDay(signedOn)}`}.`;
    const advice = "If it was another day, set that under Closing first.";
    if (!planned) return `No closing date is set. ${recorded} ${advice}`;
    if (planned === signedOn) return planned < today && `${recorded} ${advice}`;
    return `The closing is set for ${formatDay(planned)}. ${recorded}`;
}

/** Each document that a borrower has yet to sign, confirm or be given. */
function unanswered({ sendings }: Signing): string[] {
    return sendings.flatMap(({ title, asks, cancelled, recipients }) => {
        const lacking = (verb: string, lacks: (each: SendingRecipient) => unknown): string[] => {
            const names = recipients.filter(lacks).map(({ name }) => name);
            return names.length > 0
                ? [`“${title}” has not been ${verb} ${names.join(" and ")}.`]
                : [];
        };
        const signs = asks === "signature" && !cancelled;
        return [
            ...lacking("given on paper to", ({ needsPaper }) => needsPaper),
            ...lacking("signed by", ({ signedAt }) => signs && !signedAt),
            ...lacking("confirmed by", ({ step }) => step === "receipt"),
        ];
    });
}

/** Any change needs a corrected Closing Disclosure by the closing: 12 CFR 1026.19(f)(2). */
async function termsCaution(
    ctx: Ctx,
    loan: LoanRecord,
    fundingDate: Day | null,
): Promise<string | false> {
    const now = await loadFigures(ctx, loan, fundingDate);
    if (!now) return "No terms are recorded, so the borrower will not see their payment.";
    const disclosed = await disclosedOf(ctx, loan);
    const was = disclosed.findLast(({ kind }) => kind === "closing_disclosure")?.figures;
    return (
        Boolean(was && areDifferent(was, now)) &&
        "The figures have changed since the Closing Disclosure, so a corrected one is due."
    );
}

/** What else is missing, and will stay so once the loan is closed. */
async function closingCautions(
    ctx: Ctx,
    loan: LoanRecord,
    facts: TimelineFacts,
    signing: Signing,
): Promise<string[]> {
    const { today, lockEndsOn } = facts;
    const { closingDate, rescissionEnds, fundingDate } = timelineIfClosed(ctx, facts);
    const milestones = await milestonesOf(ctx.db, loan);
    const undone = milestones.filter(({ doneAt, isClosing }) => !doneAt && !isClosing);
    const arriving = await arrivingDeliveries(ctx, loan);
    return [
        dayCaution(loan.closingDate, closingDate!, today),
        rescissionEnds &&
            rescissionEnds >= today &&
            `It can be cancelled until midnight on ${formatDay(rescissionEnds)}, so do not fund it before ${formatDay(fundingDate!)}. You can wait until then to close it.`,
        lockEndsOn &&
            lockEndsOn < fundingDate! &&
            `The rate lock runs only to ${formatDay(lockEndsOn)}.`,
        await termsCaution(ctx, loan, timelineOf(facts).fundingDate),
        ...unanswered(signing),
        !facts.hasIntent && "No intent to proceed is on record.",
        loan.waitingContract && "A change to the contract still waits for you.",
        loan.addedPart &&
            "A co-borrower is being added. They will not be on the closed loan, and lose sight of it.",
        ...undone.map(({ name }) => `“${name}” is not done.`),
        arriving.length > 0 && "More files are on their way, and will be refused.",
    ].filter((line) => typeof line === "string");
}

export async function closingChecks(
    ctx: Ctx,
    loan: LoanRecord,
): Promise<Reply<"GET /loans/:id/closing/checks">> {
    const records = await signingRecordsOf(ctx, loan);
    const facts = await timelineFactsOf(ctx, loan, records);
    const signing = await presentSigning(ctx, loan, records);
    return {
        blockers: closingBlockers(loan, facts),
        cautions: await closingCautions(ctx, loan, facts, signing),
    };
}
