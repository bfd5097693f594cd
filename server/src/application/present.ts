import type {
    Amendment,
    ConsentRecord,
    SavedApplication,
    SavedStep,
} from "@mortgage/core/api/application";
import { reopenedIn } from "@mortgage/core/loan/application/questions/applicable";
import { fullName } from "@mortgage/core/loan/application/applicants";
import type { Change } from "@mortgage/core/loan/application/amending/changes";
import { describeApplication } from "@mortgage/core/loan/application/describe";
import {
    isFor,
    otherThan,
    OWN_STEPS,
    partToFill,
    seenBy,
    stepSeenBy,
} from "@mortgage/core/loan/application/joint/ownParts";
import type { Application } from "@mortgage/core/loan/application/schema";
import { hasLapsed } from "@mortgage/core/loan/application/signatures";
import { isMaskedSsn } from "@mortgage/core/loan/application/ssn";
import {
    applicantKeys,
    draftFrom,
    type Step,
    STEP_KEYS,
    type Who,
} from "@mortgage/core/loan/application/steps";
import { lenderToday } from "../accounts/lender";
import type { Ctx } from "../http/call";
import type { LoanRecord } from "../loan/store";
import { withMasks } from "./masking";
import { isCompleteFor, progressIn, readingAs } from "./parts";
import {
    readAmendments,
    readSteps,
    readSubmission,
    type StoredStep,
    type Submission,
} from "./store";

/** A stored step, fit to send to someone who has that part, or who may read both. */
export function presentStep(stored: StoredStep, yours: Who | null): SavedStep {
    const { loanId, step, version, revision, updatedAt } = stored;
    const seen = yours ? stepSeenBy(step, stored.payload, yours) : stored.payload;
    const payload = step === 2 ? withMasks(seen) : seen;
    const complete = isCompleteFor(yours, stored);
    return { loanId, step, payload, version, complete, revision, updatedAt, yours };
}

/** Whose signature it is stays, and how they typed it goes. */
function consentsSeenBy(
    reader: Who | null,
    consents: ConsentRecord[],
    nameOf: (who: Who) => string,
): ConsentRecord[] {
    return consents.map((each) =>
        each.who === reader ? each : { ...each, name: nameOf(each.who) },
    );
}

/** It may be all about a former co-borrower. */
function amendmentBeforeReader(amendment: Amendment): Amendment {
    const changes = [{ label: "From before you joined", before: null, after: "Private" }];
    return { ...amendment, changes, note: "", consents: [] };
}

function amendmentSeenBy(reader: Who, amendment: Amendment): Amendment {
    // Release 0.1.0 did not record whose SSN a change was to.
    const isOthers = ({ privateTo, after }: Change): boolean =>
        privateTo ? privateTo !== reader : isMaskedSsn(after);
    const changes = amendment.changes.map((change) =>
        isOthers(change) ? { label: change.label, before: null, after: "Private" } : change,
    );
    const consents = consentsSeenBy(reader, amendment.consents, (who) =>
        who === "borrower" ? "The borrower" : "The co-borrower",
    );
    return { ...amendment, changes, consents };
}

/** These rest on a credit score, or on a former co-borrower's income. */
const TELLING = ["Housing ratio", "Total debt ratio", "Estimated payment", "Income a month"];

function withoutCoBorrower({ people, income, statements, ...shared }: Application): Application {
    return {
        ...shared,
        people: { ...people, coBorrower: null },
        income: { ...income, coBorrower: null },
        statements: { ...statements, coBorrower: null },
    };
}

/** A reader of null came later, so that neither part of it is theirs. */
function submissionSeenBy(reader: Who | null, submission: Submission): Submission {
    const { copy, summaries } = submission;
    const original = reader
        ? seenBy(submission.original, reader)
        : seenBy(withoutCoBorrower(submission.original), "coBorrower");
    const consents = submission.consents.filter(({ who }) => original.people[who]);
    const summary = reader
        ? (summaries?.[reader] ?? copy.summary)
        : copy.summary.filter(({ label }) => !TELLING.includes(label));
    return {
        ...submission,
        original: reader ? submission.original : original,
        copy: { summary, sections: describeApplication(original) },
        consents: consentsSeenBy(reader, consents, (who) => fullName(original.people[who])),
    };
}

/** How many amendments came before a co-borrower was added, or -1 for a reader who signed the original. */
function amendmentsBefore(reader: Who | null, loan: LoanRecord, amendments: Amendment[]): number {
    if (reader !== "coBorrower") return -1;
    if (loan.addedPart) return amendments.length;
    return amendments.findLastIndex(({ consents }) => consents.length > 0);
}

export async function presentApplication(
    ctx: Ctx,
    loan: LoanRecord,
    version: "current" | "signed" = "current",
): Promise<SavedApplication> {
    const yours = await readingAs(ctx, loan);
    const whole = await readSubmission(ctx, loan.id);
    const amendments = await readAmendments(ctx, loan.id);
    const earlier = amendmentsBefore(yours, loan, amendments);
    const submission = whole && yours ? submissionSeenBy(earlier < 0 ? yours : null, whole) : whole;
    const signed = version === "signed" ? submission : undefined;
    const steps = await readSteps(ctx, loan.id);
    const draft = draftFrom(steps);
    const part = submission ? null : partToFill(draft, yours);
    const own = part && progressIn(steps, part, await lenderToday(ctx));
    const isReopened = (step: Step): boolean =>
        own && OWN_STEPS.includes(step)
            ? own.toDo.includes(step) || (step === 6 && own.signature !== "signed")
            : reopenedIn(step, draft).some((path) => isFor(part, path)) ||
              (step === 6 && applicantKeys(draft).some((who) => hasLapsed(draft, who)));
    const items = steps.map((saved) => {
        const payload = signed ? signed.original[STEP_KEYS[saved.step]] : saved.payload;
        const shown = presentStep({ ...saved, payload }, yours);
        const complete = submission !== undefined || (shown.complete && !isReopened(saved.step));
        return { ...shown, complete };
    });
    return {
        items,
        nextCursor: null,
        submittedAt: loan.submittedAt,
        consents: submission?.consents ?? [],
        amendments: yours
            ? amendments.map((each, index) =>
                  index < earlier ? amendmentBeforeReader(each) : amendmentSeenBy(yours, each),
              )
            : amendments,
        signedCopy: submission?.copy ?? null,
        yours,
        other: part && progressIn(steps, otherThan(part), await lenderToday(ctx)),
    };
}

/** A reply that was kept from before the other borrower signed in. */
export function keptStepSeenBy(yours: Who | null, kept: SavedStep): SavedStep {
    if (!yours || kept.yours) return kept;
    return { ...kept, payload: stepSeenBy(kept.step, kept.payload, yours), yours };
}
