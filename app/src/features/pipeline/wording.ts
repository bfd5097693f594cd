import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { countOf } from "@mortgage/core/finance/money/format";
import type { Program } from "@mortgage/core/loan/kinds";
import { closingHold, MOST_COUNTED, type Need, type PipelineView } from "@mortgage/core/loan/needs";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { type Day, daysBetween, formatDay } from "@mortgage/core/time/days";
import type { Mark } from "@/components/Badge";
import { fromToday } from "@/features/closing/wording";
import { firstName } from "@/utils/names";
import { unbroken } from "@/utils/unbroken";

const SOON = 3;

export const SHORT_PROGRAM_NAMES: Record<Program, string> = {
    conventional30: "Conv. 30",
    conventional15: "Conv. 15",
    fha: "FHA",
    va: "VA",
    usda: "USDA",
    arm5_6: "5/6 ARM",
};

const VIEW_NAMES: Record<PipelineView, string> = {
    ...STATUS_NAMES,
    needs_me: "Needs me",
    closing_this_week: "Closing this week",
    all: "All",
};

export function viewLabel(view: PipelineView, count?: number): string {
    const name = VIEW_NAMES[view];
    if (count === undefined) return name;
    return `${name} (${count > MOST_COUNTED ? `${MOST_COUNTED}+` : count})`;
}

/** `due today`, `due in 3 days` or `2 days late`. */
export function dueNote(due: Day, today: Day): Mark {
    const days = daysBetween(today, due);
    if (days < 0) return { label: `${countOf(-days, "day")} late`, tone: "bad" };
    const label = `due ${fromToday(due, today)}`;
    return { label, tone: days <= SOON ? "warn" : "neutral" };
}

/** `brief` leaves out the due day, for a need that is not the most pressing. */
type Note = (loan: PipelineLoan, day: Day) => Mark & { brief?: string };

function deadline(what: string): Note {
    return ({ today }, day) => {
        const { label, tone } = dueNote(day, today);
        return { label: `${what} ${label}`, brief: what.split(",")[0], tone };
    };
}

/** Its day is the lender's own aim, so being late is not red. */
function task(what: string, tone: Mark["tone"] = "warn"): Note {
    return (loan, day) => ({ ...deadline(what)(loan, day), tone });
}

function on(what: string, tone: Mark["tone"]): Note {
    return (_, day) => ({ label: `${what} ${unbroken(formatDay(day))}`, tone });
}

const NEED_NOTES: Record<Need, Note> = {
    withdrawal: task("Asks to withdraw, answer"),
    message: task("Reply"),
    closingTooSoon: (loan, day) => on("Closing at risk on", "bad")(loan, loan.closingDate ?? day),
    closingDisclosure: deadline("Closing Disclosure"),
    closingPassed: on("Closing date passed on", "warn"),
    contract: task("Contract to review,"),
    addedPart: task("Co-borrower to review,"),
    letters: (loan, day) => task(`${countOf(loan.requestedLetters, "letter request")},`)(loan, day),
    limits: task("Confirm letter limits,"),
    application: task("New application,", "accent"),
    documents: (loan, day) => task(`${countOf(loan.waitingFiles, "file")} to review,`)(loan, day),
    paper: task("Send paper,"),
    estimate: deadline("Loan Estimate"),
    lockRequest: task("Asks to lock, answer"),
    lockEnded: on("Lock ended on", "bad"),
    lockTooShort: on("Lock ends before closing, on", "warn"),
    terms: task("Check the terms,"),
    revisedEstimate: deadline("Disclose the lock,"),
    decision: deadline("Decision"),
    overdue: ({ today }, day) => ({
        label: `Condition ${countOf(daysBetween(day, today), "day")} overdue`,
        tone: "warn",
    }),
    cleared: task("All conditions cleared, next step", "good"),
};

export function openConditionsOf({ status, openConditions }: PipelineLoan): string | null {
    const waits = openConditions > 0 && !isFinal(status);
    return waits ? countOf(openConditions, "open condition").replace(" ", "\u00a0") : null;
}

/** `Processing · 4 open conditions`, or with a date `Approved · Closes Jan 15, 2027`. */
export function standingOf(loan: PipelineLoan): string {
    const { status, closingDate } = loan;
    const hold = closingHold(loan);
    const closing = closingDate && !isFinal(status) && `Closes ${unbroken(formatDay(closingDate))}`;
    return [hold ?? STATUS_NAMES[status], closing || (!hold && openConditionsOf(loan))]
        .filter(Boolean)
        .join(" · ");
}

interface NeedLines {
    /** The most pressing need, then any other that is red. */
    pressing: Mark[];
    /** The message to answer, if that comes first, or else the other needs. */
    more?: string;
    /** How many needs neither of them names. */
    unnamed: number;
}

/** What a loan wants of its staff and by when. */
export function needLinesOf(loan: PipelineLoan): NeedLines {
    const { due, unanswered } = loan;
    const notes = due.map(({ need, day }) => NEED_NOTES[need](loan, day));
    const pressing = notes.filter(({ tone }, index) => index === 0 || tone === "bad");
    const others = notes.filter((note) => !pressing.includes(note));
    if (unanswered && due[0]?.need === "message") {
        const more = `${firstName(unanswered.senderName)}: ${unanswered.preview}`;
        return { pressing, more, unnamed: others.length };
    }
    const names = others.map(({ brief, label }) => brief ?? label).join(" · ");
    return { pressing, more: names ? `Also: ${names}` : undefined, unnamed: 0 };
}
