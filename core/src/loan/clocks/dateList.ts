import { NOTICE_NAMES } from "../../documents/kinds";
import { formatDay, type Day } from "../../time/days";
import type { Right } from "../rights";
import type { Clash, Timeline } from "./timeline";

export type DateName = Exclude<keyof Timeline, "clash" | "lockTooShort">;

interface DateWords {
    title: string;
    /** What it means to each reader. One with neither line is not shown it. */
    own?: string;
    manage?: string;
    follow?: string;
}

/** In the order of a loan's life, which settles those that fall on one day. */
const DATES: Record<DateName, DateWords> = {
    estimateDue: {
        title: "Loan Estimate due",
        own: "The lender must send it to you by this day.",
        manage: "Three open days after the property's address came in.",
    },
    estimateSendBy: {
        title: "Last day to send the Loan Estimate",
        manage: "Any later, and the closing date cannot hold.",
    },
    estimateLapses: {
        title: "Loan Estimate expires",
        own: "Say by then that you intend to proceed, or its costs may change.",
        manage: "Unless a borrower says that they intend to proceed.",
    },
    revisedEstimateDue: {
        title: "Revised Loan Estimate due",
        own: "The lender sends it after a rate lock.",
        manage: "Three open days after the rate lock.",
    },
    decisionDue: {
        title: "Decision due",
        own: "The lender decides, or tells you what is missing.",
        manage: "Decide, or list what is missing.",
    },
    financingDate: {
        title: "Financing deadline",
        follow: "The purchase contract's last day to have the loan approved.",
    },
    disclosureMailBy: {
        title: "Mail the Closing Disclosure",
        manage: "The last day, unless it is handed over or its receipt is confirmed.",
    },
    appraisalCopyBy: {
        title: "Appraisal copy due",
        own: "You get a free copy of any appraisal by this day.",
        manage: "The borrowers must have a copy of any appraisal, unless they waived it.",
    },
    disclosureReceiveBy: {
        title: "Closing Disclosure due",
        own: "You must have it by this day. Confirm it as soon as it arrives.",
        manage: "Every borrower must have received it.",
    },
    earliestClosing: {
        title: "Earliest closing",
        own: "The law gives you until then to read your disclosures.",
        manage: "The waiting periods are over.",
    },
    closingDate: { title: "Closing", follow: "The note and the mortgage are signed." },
    rescissionEnds: {
        title: "Right to cancel ends",
        own: "You can cancel this refinance in writing until midnight.",
        manage: "At midnight. Do not fund before then.",
    },
    fundingDate: {
        title: "Funding",
        own: "The old loan is paid off, and any cash is paid to you.",
        manage: "The first open day after the right to cancel ends.",
    },
    lockEndsOn: {
        title: "Rate lock ends",
        own: "The loan must be funded by this day to keep its rate.",
        manage: "Fund by this day, or extend the lock.",
    },
    firstPayment: { title: "First payment", own: "Then on the first of each month." },
};

export interface LoanDate {
    name: DateName;
    day: Day;
    title: string;
    detail: string;
}

/** The dates that concern a reader with these rights, soonest first. */
export function dateListOf(timeline: Record<DateName, Day | null>, rights: Right[]): LoanDate[] {
    const reader = rights.includes("manage") ? "manage" : rights.includes("own") ? "own" : "follow";
    return (Object.entries(DATES) as [DateName, DateWords][])
        .flatMap(([name, words]) => {
            const [day, detail] = [timeline[name], words[reader] ?? words.follow];
            const repeats = name === "fundingDate" && day === timeline.closingDate;
            return day && detail && !repeats ? { name, day, title: words.title, detail } : [];
        })
        .sort((a, b) => a.day.localeCompare(b.day));
}

export function describeClash(
    { soonest, cause, lastDay }: Clash,
    today: Day,
): { title: string; message: string } {
    const [name, last] = [NOTICE_NAMES[cause], formatDay(lastDay)];
    const allowed = `waiting periods allow closing from ${formatDay(soonest)}.`;
    return lastDay < today
        ? {
              title: "This closing date is too soon",
              message: `The ${name} had to be given by ${last}. The law's ${allowed}`,
          }
        : {
              title: "This closing date is at risk",
              message: `The ${name} must be confirmed as received, or handed over, by ${last}. Otherwise the law's ${allowed}`,
          };
}
