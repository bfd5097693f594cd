import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { countOf } from "@mortgage/core/finance/money/format";
import { MOST_COUNTED, type Need, type PipelineView } from "@mortgage/core/loan/needs";
import { STATUS_NAMES } from "@mortgage/core/loan/status";
import { type Day, daysBetween } from "@mortgage/core/time/days";
import type { Mark } from "@/components/Badge";

const SOON = 3;

export function viewLabel(view: PipelineView, count?: number): string {
    const name = view === "needs_me" ? "Needs me" : view === "all" ? "All" : STATUS_NAMES[view];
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

function named(what: string, { label, tone }: Mark): Mark {
    return { label: `${what} ${label}`, tone };
}

const NEED_NOTES: Record<Need, (loan: PipelineLoan) => Mark> = {
    withdrawal: () => ({ label: "Asks to withdraw", tone: "bad" }),
    letters: (loan) => ({ label: countOf(loan.requestedLetters, "letter request"), tone: "warn" }),
    limits: () => ({ label: "Confirm letter limits", tone: "warn" }),
    application: () => ({ label: "New application", tone: "accent" }),
    documents: (loan) => ({
        label: `${countOf(loan.waitingFiles, "file")} to review`,
        tone: "warn",
    }),
    estimate: ({ estimateDue, today }) =>
        named("Loan Estimate", dueNote(estimateDue ?? today, today)),
    cleared: () => ({ label: "All conditions cleared", tone: "good" }),
};

/** What a loan wants of its officer, and a decision once that is nearly due. */
export function notesOf(loan: PipelineLoan): Mark[] {
    const decision = loan.decisionDue && named("Decision", dueNote(loan.decisionDue, loan.today));
    const notes = loan.needs.map((need) => NEED_NOTES[need](loan));
    return decision && decision.tone !== "neutral" ? [...notes, decision] : notes;
}
