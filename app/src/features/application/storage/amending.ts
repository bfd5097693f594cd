import type { ApplicationDraft, Step } from "@mortgage/core/loan/application/steps";
import { onLoanLost } from "@/data/changes/lostLoans";
import { createTypingState } from "@/data/storage/storedState";

/** One step's answers as they were when the typing began, and as they are typed. */
export interface KeptAmendment {
    loanId: string;
    step: Step;
    version: number;
    base: ApplicationDraft[keyof ApplicationDraft];
    typed: ApplicationDraft[keyof ApplicationDraft];
    note: string;
    /** How many amendments the loan had when the typing began. */
    seen: number;
}

/** Amendments that are being typed. One outlasts its screen only if the app is killed. */
export const amending = createTypingState<KeptAmendment[]>("amending", []);

function without(all: KeptAmendment[], loanId: string, step?: Step): KeptAmendment[] {
    return all.filter((each) => each.loanId !== loanId || (step && each.step !== step));
}

export function keepAmendment(kept: KeptAmendment): void {
    void amending.update((all) => [...without(all, kept.loanId, kept.step), kept]);
}

export function forgetAmendment(loanId: string, step?: Step): void {
    void amending.update((all) => without(all, loanId, step));
}

onLoanLost(forgetAmendment);
