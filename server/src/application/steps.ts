import { isDeepStrictEqual } from "node:util";
import type { Received } from "@mortgage/core/api/routes";
import { draftSchemas } from "@mortgage/core/loan/application/draftSchema";
import { judgeSave } from "@mortgage/core/loan/application/revisions";
import { applicationSchema } from "@mortgage/core/loan/application/schema";
import {
    STEP_KEYS,
    STEPS,
    type Step,
    type StepPayload,
} from "@mortgage/core/loan/application/steps";
import type { UserTx } from "../http/call";
import { validate } from "../http/input";
import { openLoan } from "../loan/access";
import { loansOf } from "../loan/members";
import type { LoanRecord } from "../loan/store";
import { conflict, notFound, type Refusal } from "../platform/errors";
import type { Tx } from "../platform/services";
import { unmask } from "./masking";
import { readSteps, writeStep, type StoredStep } from "./store";

type Save = Received<"PUT /loans/:id/application/:step", "body">;

export function stepChanged(): Refusal {
    return conflict("step_changed", "The application changed on another device. Check it again.");
}

export async function openDraft(tx: UserTx, loanId: string): Promise<LoanRecord> {
    const loan = await openLoan(tx, loanId, "own");
    if (loan.status === "draft") return loan;
    throw conflict(
        "already_submitted",
        "This application has been submitted. Ask your loan officer to change it.",
    );
}

export function stepNumber(text: string): Step {
    const step = STEPS.find((number) => String(number) === text);
    if (!step) throw notFound("step");
    return step;
}

/** The answers that a sent payload stands for: well shaped, with real SSNs for masked ones. */
export function readPayload(step: Step, sent: StepPayload, stored?: StoredStep): StepPayload {
    validate(draftSchemas[step], sent);
    return step === 2 ? unmask(sent, stored?.payload) : sent;
}

export async function saveStep(
    tx: UserTx,
    loanId: string,
    step: Step,
    save: Save,
): Promise<StoredStep> {
    const stored = (await readSteps(tx, loanId)).find((each) => each.step === step);
    const payload = readPayload(step, save.payload, stored);
    const schema = applicationSchema.shape[STEP_KEYS[step]];
    if (save.complete) validate(schema, save.payload);
    // A mask that stood for no stored number leaves the step unfinished.
    const complete = save.complete && schema.safeParse(payload).success;

    const standing = judgeSave(stored, save);
    if (stored && standing === "repeat") return stored;
    if (standing === "stale" && !isDeepStrictEqual(stored?.payload, payload)) throw stepChanged();
    const revision = (stored?.revision ?? 0) + 1;
    return writeStep(tx, { loanId, step, payload, complete, revision, edit: save.edit });
}

/** Copied answers count as unfinished, so that the borrower passes each one before signing again. */
export async function reuseLastAnswers(tx: UserTx, draft: LoanRecord): Promise<void> {
    const last = (await loansOf(tx, tx.user.id)).findLast(({ submittedAt }) => submittedAt);
    if (!last) throw conflict("no_application", "You have no earlier application.");
    const begun = new Set((await readSteps(tx, draft.id)).map(({ step }) => step));
    for (const { step, payload } of await readSteps(tx, last.id)) {
        if (step === 6 || begun.has(step)) continue;
        await writeStep(tx, { loanId: draft.id, step, payload, complete: false, revision: 1 });
    }
}

/** The borrower agreed to one agent. The step moves on, so that no device sends the tick back unseen. */
export async function untickSharing(tx: Tx, draftId: string): Promise<void> {
    const signed = (await readSteps(tx, draftId)).find(({ step }) => step === 6);
    if (!signed?.payload.shareWithAgent) return;
    const payload = { ...signed.payload, shareWithAgent: false };
    await writeStep(tx, { ...signed, payload, revision: signed.revision + 1, edit: undefined });
}
