import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { countOf } from "@mortgage/core/finance/money/format";
import type { Program } from "@mortgage/core/loan/kinds";
import { closingHold, MOST_COUNTED, type Need, type PipelineView } from "@mortgage/core/loan/needs";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { type Day, daysBetween } from "@mortgage/core/time/days";
import type { Mark } from "@/components/Badge";

const SOON = 3;

export const SHORT_PROGRAM_NAMES: Record<Program, string> = {
    conventional30: "Conv. 30",
    conventional15: "Conv. 15",
    fha: "FHA",
    va: "VA",
    usda: "USDA",
    arm5_6: "5/6 ARM",
};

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
    withdrawal: () => ({ label: "Asks to withdraw", tone: "warn" }),
    closingTooSoon: () => ({ label: "Closing date at risk", tone: "bad" }),
    closingDisclosure: () => ({ label: "Closing Disclosure due", tone: "warn" }),
    closingPassed: () => ({ label: "Closing date passed", tone: "warn" }),
    contract: () => ({ label: "Contract to review", tone: "warn" }),
    addedPart: () => ({ label: "Co-borrower to review", tone: "warn" }),
    letters: (loan) => ({ label: countOf(loan.requestedLetters, "letter request"), tone: "warn" }),
    limits: () => ({ label: "Confirm letter limits", tone: "warn" }),
    application: () => ({ label: "New application", tone: "accent" }),
    documents: (loan) => ({
        label: `${countOf(loan.waitingFiles, "file")} to review`,
        tone: "warn",
    }),
    paper: () => ({ label: "Send paper", tone: "warn" }),
    estimate: ({ estimateDue, today }) =>
        named("Loan Estimate", dueNote(estimateDue ?? today, today)),
    lockRequest: () => ({ label: "Asks to lock", tone: "warn" }),
    lockEnded: () => ({ label: "Lock ended", tone: "bad" }),
    lockTooShort: () => ({ label: "Lock ends before closing", tone: "warn" }),
    terms: () => ({ label: "Check the terms", tone: "warn" }),
    revisedEstimate: () => ({ label: "Disclose the lock", tone: "warn" }),
    cleared: () => ({ label: "All conditions cleared", tone: "good" }),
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

/** What a loan wants of its officer, and a decision once that is nearly due. */
export function notesOf(loan: PipelineLoan): Mark[] {
    const decision = loan.decisionDue && named("Decision", dueNote(loan.decisionDue, loan.today));
    const notes = loan.needs.map((need) => NEED_NOTES[need](loan));
    return decision && decision.tone !== "neutral" ? [...notes, decision] : notes;
}
