import { OWN_STEPS } from "@mortgage/core/loan/application/joint/ownParts";
import { type PartProgress, progressOf } from "@mortgage/core/loan/application/joint/progress";
import { draftFrom, WHO, type Who } from "@mortgage/core/loan/application/steps";
import { whoOf } from "@mortgage/core/loan/rights";
import type { Day } from "@mortgage/core/time/days";
import type { Ctx } from "../http/call";
import { leftAfterSubmit } from "../loan/members";
import { holderOf, type LoanRecord } from "../loan/store";
import type { PartState, StoredStep } from "./store";

/** Someone's part of an application, once both borrowers have signed in. Until then it is all one. */
export function ownPartOf(userId: string, loan: LoanRecord): Who | null {
    return holderOf(loan, "coBorrower") ? (whoOf(userId, loan) ?? null) : null;
}

/** As `ownPartOf`, for reading: what a co-borrower signed stays private after they have left. */
export async function readingAs({ db, user }: Ctx, loan: LoanRecord): Promise<Who | null> {
    const who = whoOf(user.id, loan) ?? null;
    if (!who || !loan.submittedAt || holderOf(loan, "coBorrower")) return ownPartOf(user.id, loan);
    const former = await leftAfterSubmit(db).where("loanId", "=", loan.id).executeTakeFirst();
    return former ? who : null;
}

/** Where one borrower's part of a step stands. A write that was to neither part counts as to both. */
export function partOf(stored: StoredStep, who: Who): PartState {
    const { complete, revision, edit, parts } = stored;
    const kept = parts?.[who];
    const isLatest = kept && parts.revision === revision;
    return {
        ...kept,
        complete: who === "borrower" ? complete : (kept?.complete ?? complete),
        revision: isLatest ? kept.revision : revision,
        edit: isLatest ? kept.edit : who === "borrower" ? edit : undefined,
    };
}

/** A step with changes to where one part stands. The step's own `complete` and `edit` are the borrower's. */
export function withPartState(
    stored: StoredStep,
    who: Who,
    changes: Partial<PartState>,
): StoredStep {
    const [borrower, coBorrower] = WHO.map((each) => ({
        ...partOf(stored, each),
        ...(each === who && changes),
    }));
    const revision = changes.revision ?? stored.revision;
    const { complete, edit } = borrower;
    return { ...stored, revision, complete, edit, parts: { revision, borrower, coBorrower } };
}

export function isCompleteFor(who: Who | null, stored: StoredStep): boolean {
    return who && OWN_STEPS.includes(stored.step) ? partOf(stored, who).complete : stored.complete;
}

export function progressIn(steps: StoredStep[], who: Who, today: Day): PartProgress {
    const passed = steps.flatMap((each) => (isCompleteFor(who, each) ? each.step : []));
    return progressOf(draftFrom(steps), who, passed, today);
}
