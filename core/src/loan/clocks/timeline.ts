import { type Day, dayOf, earliest, firstOfNextMonth, latest } from "../../time/days";
import type { Who } from "../application/steps";
import { isFinal } from "../status";
import { daysAfter, isSetDay, lastStart, openOn, USUAL_OPEN_DAYS } from "./businessDays";
import {
    deadlinesOf,
    ESTIMATE_OPEN_DAYS,
    type Clocks,
    type Deadlines,
    type LenderCalendar,
} from "./deadlines";
import {
    closingDisclosureReceivedOn,
    estimateSentOn,
    revisedEstimateReceivedOn,
    WAITS,
    type DisclosureKind,
    type GivenDisclosure,
} from "./disclosures";

const ESTIMATE_LASTS_OPEN_DAYS = 10;
const APPRAISAL_OPEN_DAYS = 3;
const RESCISSION_SET_DAYS = 3;

export interface TimelineFacts extends Clocks {
    today: Day;
    lender: LenderCalendar;
    finishedAt: string | null;
    borrowers: Who[];
    disclosures: GivenDisclosure[];
    closingDate: Day | null;
    financingDate: Day | null;
    /** A refinance of a main home can be cancelled after it is signed. */
    canRescind: boolean;
    /** A borrower has said that they intend to proceed. */
    hasIntent?: boolean;
    lockEndsOn?: Day | null;
    /** When a lock or a changed circumstance became known that no disclosure has followed yet. */
    changeKnownOn?: Day | null;
    /** When the last borrower signed an emergency waiver of the waits as they now stand. */
    waivedOn?: Day | null;
}

/** A closing date that the clocks cannot meet. */
export interface Clash {
    /** If everything still owed were handed over today. */
    soonest: Day;
    /** The disclosure that is late, and its last day. Until that has passed, a receipt saves the date. */
    cause: DisclosureKind;
    lastDay: Day;
}

/** Each day is null while it is not known, and a deadline also once it is met. */
export interface Timeline extends Deadlines {
    estimateLapses: Day | null;
    revisedEstimateDue: Day | null;
    /** The last day to send the first estimate, for the closing date to hold. */
    estimateSendBy: Day | null;
    disclosureMailBy: Day | null;
    disclosureReceiveBy: Day | null;
    /** Null until a Loan Estimate is out and every borrower has been sent the Closing Disclosure. */
    earliestClosing: Day | null;
    closingDate: Day | null;
    financingDate: Day | null;
    lockEndsOn: Day | null;
    appraisalCopyBy: Day | null;
    /** It ends at midnight, and the loan is funded on the next open day. */
    rescissionEnds: Day | null;
    fundingDate: Day | null;
    firstPayment: Day | null;
    clash: Clash | null;
    /** The lock ends before the loan can be funded. */
    lockTooShort: boolean;
}

function after(day: Day | null | undefined, setDays: number): Day | null {
    return day ? daysAfter(day, setDays, isSetDay) : null;
}

function before(day: Day | null, setDays: number): Day | null {
    return day && lastStart(day, setDays, isSetDay);
}

/** The day on which each wait ends, given when the disclosures were sent and received. */
function waitsEnd(
    { disclosures, waivedOn }: TimelineFacts,
    estimateSent: Day,
    received: Day,
): Record<DisclosureKind, Day> {
    const waived = waivedOn && latest([waivedOn, received, estimateSent]);
    const estimate = latest([
        after(estimateSent, WAITS.estimate),
        after(revisedEstimateReceivedOn(disclosures), WAITS.revisedEstimate),
    ]);
    return {
        loan_estimate: earliest([estimate, waived])!,
        closing_disclosure: earliest([after(received, WAITS.closingDisclosure), waived])!,
    };
}

/** What is still owed is taken to be handed over today. */
function lateOne(facts: TimelineFacts, closingDate: Day): Clash | null {
    const { today, disclosures, borrowers } = facts;
    const sent = estimateSentOn(disclosures) ?? today;
    const received = borrowers.map((who) => closingDisclosureReceivedOn(disclosures, who) ?? today);
    const ends = waitsEnd(facts, sent, latest(received)!);
    const soonest = latest(Object.values(ends))!;
    if (soonest <= closingDate) return null;
    if (ends.closing_disclosure === soonest) {
        const lastDay = before(closingDate, WAITS.closingDisclosure)!;
        return { soonest, cause: "closing_disclosure", lastDay };
    }
    const isFirst = after(sent, WAITS.estimate) === soonest;
    const lastDay = before(closingDate, isFirst ? WAITS.estimate : WAITS.revisedEstimate)!;
    return { soonest, cause: "loan_estimate", lastDay };
}

/** A disclosure that is on its way can still be in time, if its receipt is proved. */
function clashOf(facts: TimelineFacts, closingDate: Day): Clash | null {
    const { today } = facts;
    const clash = lateOne(facts, closingDate);
    if (!clash) return null;
    const disclosures = facts.disclosures.map((each) => ({
        ...each,
        receiptOn: each.receiptOn ?? today,
    }));
    const forGood = lateOne({ ...facts, disclosures }, closingDate);
    return forGood
        ? { ...forGood, soonest: clash.soonest }
        : { ...clash, lastDay: latest([clash.lastDay, today])! };
}

/** The first of the month that follows a whole month. */
function firstPaymentAfter(funded: Day): Day {
    return firstOfNextMonth(firstOfNextMonth(funded));
}

/** Every date of a loan, from its facts. */
export function timelineOf(facts: TimelineFacts): Timeline {
    const { status, lender, disclosures, changeKnownOn, lockEndsOn = null } = facts;
    const isOpen = openOn(lender.openDays ?? USUAL_OPEN_DAYS);
    const isLive = !isFinal(status);
    const sent = estimateSentOn(disclosures);
    const received = facts.borrowers.map((who) => closingDisclosureReceivedOn(disclosures, who));
    const allReceived = received.includes(null) ? null : latest(received);
    const earliestClosing =
        sent && allReceived && latest(Object.values(waitsEnd(facts, sent, allReceived)));

    const planned = isLive ? facts.closingDate : null;
    const closedOn = status === "closed" ? dayOf(facts.finishedAt!, lender.timeZone) : null;
    // The officer may record a closing some days after it took place.
    const signedOn =
        closedOn && earliest([closedOn, latest([facts.closingDate ?? closedOn, earliestClosing])]);
    const closingDate = signedOn ?? planned;
    const rescissionEnds =
        facts.canRescind && closingDate
            ? after(latest([closingDate, allReceived]), RESCISSION_SET_DAYS)
            : null;
    const fundingDate = rescissionEnds ? daysAfter(rescissionEnds, 1, isOpen) : closingDate;
    const receiveBy = before(planned, WAITS.closingDisclosure);
    const isEstimating = isLive && sent !== null && received.every((day) => !day);
    const fundedBy = latest([fundingDate, earliestClosing]);
    return {
        ...deadlinesOf(facts, lender),
        estimateLapses:
            isEstimating && !facts.hasIntent
                ? daysAfter(sent, ESTIMATE_LASTS_OPEN_DAYS, isOpen)
                : null,
        revisedEstimateDue:
            isEstimating && changeKnownOn
                ? daysAfter(changeKnownOn, ESTIMATE_OPEN_DAYS, isOpen)
                : null,
        estimateSendBy: sent ? null : before(planned, WAITS.estimate),
        disclosureMailBy: allReceived ? null : before(receiveBy, WAITS.mail),
        disclosureReceiveBy: allReceived && allReceived <= facts.today ? null : receiveBy,
        earliestClosing,
        closingDate,
        financingDate: isLive ? facts.financingDate : null,
        lockEndsOn: isLive ? lockEndsOn : null,
        appraisalCopyBy: planned && lastStart(planned, APPRAISAL_OPEN_DAYS, isOpen),
        rescissionEnds,
        fundingDate,
        firstPayment: fundingDate && firstPaymentAfter(fundingDate),
        clash: planned ? clashOf(facts, planned) : null,
        lockTooShort: isLive && lockEndsOn !== null && fundedBy !== null && lockEndsOn < fundedBy,
    };
}
