import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { countOf } from "@mortgage/core/finance/money/format";
import type { Program } from "@mortgage/core/loan/kinds";
import { closingHold, MOST_COUNTED, type Need, type PipelineView } from "@mortgage/core/loan/needs";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { type Day, daysBetween, formatDay } from "@mortgage/core/time/days";
import type { Mark } from "@/components/Badge";
import { firstName } from "@/utils/names";

const SOON = 3;

export const SHORT_PROGRAM_NAMES: Record<Program, string> = {
    conventional30: "Conv. 30",
    conventional15: "Conv. 15",
    fha: "FHA",
    va: "VA",
    usda: "USDA",
    arm5_6: "5/6 ARM",
};

export const VIEW_NAMES: Record<PipelineView, string> = {
    ...STATUS_NAMES,
    needs_me: "Needs me",
    closing_this_week: "Closing this week",
    all: "All",
};

export function viewLabel(view: PipelineView, count?: number): string {
    const name = VIEW_NAMES[view];
    if (count === undefined) return name;
    return `${name} ${count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}`;
}

/** `due today`, `due in 3 days` or `2 days late`. */
export function dueNote(due: Day, today: Day): Mark {
    const days = daysBetween(today, due);
    if (days < 0) return { label: `${countOf(-days, "day")} late`, tone: "bad" };
    const label = `due ${["today", "tomorrow"][days] ?? `in ${days} days`}`;
    return { label, tone: days <= SOON ? "warn" : "neutral" };
}

type Note = (loan: PipelineLoan, day: Day) => Mark;

function by(what: string | ((loan: PipelineLoan) => string), joint = ", "): Note {
    return (loan, day) => {
        const { label, tone } = dueNote(day, loan.today);
        return { label: (typeof what === "string" ? what : what(loan)) + joint + label, tone };
    };
}

function on(what: string, tone: Mark["tone"]): Note {
    return (_, day) => ({ label: `${what} ${formatDay(day)}`, tone });
}

const NEED_NOTES: Record<Need, Note> = {
    withdrawal: by("Asks to withdraw", ", answer "),
    message: by("Reply", " "),
    closingTooSoon: ({ closingDate }, day) => ({
        label: `Closing on ${formatDay(closingDate ?? day)} at risk`,
        tone: "bad",
    }),
    closingDisclosure: by("Closing Disclosure", " "),
    closingPassed: on("Closing was set for", "warn"),
    contract: by("Contract to review"),
    addedPart: by("Co-borrower to review"),
    letters: by((loan) => countOf(loan.requestedLetters, "letter request")),
    limits: by("Confirm letter limits"),
    application: (loan, day) => {
        const { label, tone } = by("New application", ", review ")(loan, day);
        return { label, tone: tone === "bad" ? tone : "accent" };
    },
    documents: by((loan) => `${countOf(loan.waitingFiles, "file")} to review`),
    paper: by("Send paper"),
    estimate: by("Loan Estimate", " "),
    lockRequest: by("Asks to lock", ", answer "),
    lockEnded: on("Lock ended", "bad"),
    lockTooShort: on("Lock ends before closing, on", "warn"),
    terms: by("Check the terms"),
    revisedEstimate: by("Disclose the lock"),
    decision: by("Decision", " "),
    overdue: ({ today }, day) => ({
        label: `Condition ${countOf(daysBetween(day, today), "day")} overdue`,
        tone: "bad",
    }),
    cleared: (loan, day) => ({
        ...by("All conditions cleared", ", sign-off ")(loan, day),
        tone: "good",
    }),
};

/** `Processing · 4 open conditions`. */
export function standingOf(loan: PipelineLoan): string {
    const { status, openConditions } = loan;
    const waits = openConditions > 0 && !isFinal(status);
    const open = waits
        ? ` · ${countOf(openConditions, "open condition").replace(" ", "\u00a0")}`
        : "";
    return closingHold(loan) ?? STATUS_NAMES[status] + open;
}

/** What a loan wants of its staff and by when, the most pressing first. */
export function notesOf(loan: PipelineLoan): Mark[] {
    return loan.due.map(({ need, day }) => NEED_NOTES[need](loan, day));
}

/** `Rosa: The seller wants to close Friday`. */
export function unansweredLine({ unanswered }: PipelineLoan): string | null {
    return unanswered && `${firstName(unanswered.senderName)}: ${unanswered.preview}`;
}
