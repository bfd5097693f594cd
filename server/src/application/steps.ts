import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Received } from "@mortgage/core/api/routes";
import { applicable, withoutDependent } from "@mortgage/core/loan/application/applicable";
import { withCardIds } from "@mortgage/core/loan/application/cardIds";
import { draftSchemas } from "@mortgage/core/loan/application/draftSchema";
import { judgeSave } from "@mortgage/core/loan/application/revisions";
import { applicationSchema } from "@mortgage/core/loan/application/schema";
import { tieSignature } from "@mortgage/core/loan/application/signatures";
import {
    type ApplicationDraft,
    draftFrom,
    STEP_KEYS,
    STEPS,
    WHO,
    type Step,
    type StepPayload,
} from "@mortgage/core/loan/application/steps";
import { upgraded } from "@mortgage/core/loan/application/upgrades";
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

/** Stands where a device's run of edits would, on a step that a change of agent wrote last. */
const AGENT_CHANGED = { series: "agent-changed", number: 0 };

export function stepChanged(changed?: StoredStep): Refusal {
    return conflict(
        "step_changed",
        changed?.edit?.series === AGENT_CHANGED.series
            ? "Your agent changed, so sharing with an agent was turned off. Check that, then submit."
            : "The application changed on another device. Check it again.",
    );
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

/** A sent payload in today's shape, with an id on each card. SSNs are as they were sent. */
export function readPayload(
    step: Step,
    sent: Pick<Save, "payload" | "version">,
    stored?: StoredStep,
): StepPayload {
    const identified = withCardIds(sent.payload, stored?.payload, () => randomUUID());
    const { payload } = upgraded({ step, payload: identified, version: sent.version });
    validate(draftSchemas[step], payload);
    return payload;
}

function tiedStatements(steps: { step: Step; payload: StepPayload }[]): StepPayload {
    return WHO.reduce(tieSignature, draftFrom(steps)).statements ?? {};
}

/** A program from before signatures were tied signs by sending step 6, whatever it read there. */
function signedAfresh(statements: StepPayload): StepPayload {
    return JSON.parse(
        JSON.stringify(statements, (key, value) => (key === "signedFor" ? undefined : value)),
    );
}

export async function saveStep(
    tx: UserTx,
    loanId: string,
    step: Step,
    save: Save,
): Promise<StoredStep> {
    const steps = await readSteps(tx, loanId);
    const [stored, signed] = [step, 6].map((number) => steps.find((each) => each.step === number));
    const sent = readPayload(step, save, stored);
    let payload = step === 2 ? unmask(sent, stored?.payload) : sent;
    if (step === 6)
        payload = tiedStatements([
            ...steps,
            { step, payload: save.version > 1 ? sent : signedAfresh(sent) },
        ]);
    // A program that names no version says "none" by leaving a co-borrower's income out.
    if (step === 3 && save.complete && save.version === 1 && draftFrom(steps).people?.coBorrower)
        payload = { ...sent, coBorrower: sent.coBorrower ?? {} };
    const key = STEP_KEYS[step];
    const schema = applicationSchema.shape[key];
    const inEffect = (answers: StepPayload): ApplicationDraft =>
        applicable({ ...draftFrom(steps), [key]: answers }, [step]);
    // Another step may have changed since a phone called this one complete, which is no fault of this save.
    const vouched = save.version > 1 ? withoutDependent(step, inEffect(sent)) : inEffect(sent);
    if (save.complete) validate(schema, vouched[key]);
    // That leaves the step unfinished, as does a mask that stood for no stored number.
    const complete = save.complete && schema.safeParse(inEffect(payload)[key]).success;

    const standing = judgeSave(stored, save);
    if (stored && standing === "repeat") return stored;
    if (standing === "stale" && !isDeepStrictEqual(stored?.payload, payload))
        throw stepChanged(stored);
    if (signed && step !== 6) {
        // A signature that is not tied to this step yet was given for it as it was first saved.
        const tied = tiedStatements([{ step, payload }, ...steps]);
        if (!isDeepStrictEqual(tied, signed.payload))
            await writeStep(tx, { ...signed, payload: tied });
    }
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
    await writeStep(tx, { ...signed, payload, revision: signed.revision + 1, edit: AGENT_CHANGED });
}
