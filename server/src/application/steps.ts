import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Received } from "@mortgage/core/api/routes";
import { applicable, withoutDependent } from "@mortgage/core/loan/application/questions/applicable";
import { withCardIds } from "@mortgage/core/loan/application/cardIds";
import { draftSchemas } from "@mortgage/core/loan/application/questions/draftSchema";
import { OWN_STEPS, partToFill } from "@mortgage/core/loan/application/joint/ownParts";
import { type Edit, judgeSave } from "@mortgage/core/loan/application/revisions";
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
    type Who,
} from "@mortgage/core/loan/application/steps";
import { upgraded } from "@mortgage/core/loan/application/upgrades";
import { valueAt, withValueAt } from "@mortgage/core/text/typed";
import { z } from "zod";
import type { UserTx } from "../http/call";
import { validate } from "../http/input";
import { openLoan } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import { conflict, notFound, type Refusal } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import { unmask } from "./masking";
import { partOf, withPartState } from "./parts";
import { signerOf } from "./signers";
import { blankStep, type PartState, readSteps, writeStep, type StoredStep } from "./store";

type Save = Received<"PUT /loans/:id/application/:step", "body">;

/** Stands where a device's run of edits would, on a step that a change of agent wrote last. */
const AGENT_CHANGED = { series: "agent-changed", number: 0 };

export function stepChanged(changed?: { edit?: Edit }): Refusal {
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

/** What a save may change of a step that has a part for each borrower: the sender's, and their tick. */
function withOwnPart(step: Step, stored: StepPayload, sent: StepPayload, who: Who): StepPayload {
    if (!sent[who]) return stored;
    const { shareWithAgent, consentVersion } = {
        ...sent,
        consentVersion: stored.consentVersion ?? sent.consentVersion,
    } as StepPayload;
    const separately = valueAt(stored, [who, "separately"]);
    const beside =
        step === 2 ? { separately } : step === 6 && who === "coBorrower" && { shareWithAgent };
    const shared = step === 6 && { consentVersion, ...(who === "borrower" && { shareWithAgent }) };
    return JSON.parse(JSON.stringify({ ...stored, ...shared, [who]: { ...sent[who], ...beside } }));
}

/** What is to be stored of a save, and the same with its SSNs as they were sent. */
function payloadsOf(
    step: Step,
    steps: StoredStep[],
    save: Save,
    yours: Who | null,
): [payload: StepPayload, sent: StepPayload] {
    const stored = steps.find((each) => each.step === step);
    const draft = draftFrom(steps);
    let sent = readPayload(step, save, stored);
    // A program that names no version says "none" by leaving a co-borrower's income out.
    const fillsIn = draft.people?.coBorrower && partToFill(draft, yours) !== "borrower";
    if (step === 3 && save.complete && save.version === 1 && fillsIn)
        sent = { ...sent, coBorrower: sent.coBorrower ?? {} };
    if (step === 6 && save.version === 1) sent = signedAfresh(sent);
    if (step === 6 && sent.coBorrower)
        sent = withValueAt(sent, ["coBorrower", "shareWithAgent"], undefined);
    const own = (answers: StepPayload): StepPayload =>
        yours ? withOwnPart(step, stored?.payload ?? {}, answers, yours) : answers;
    const payload = own(step === 2 ? unmask(sent, stored?.payload) : sent);
    return [step === 6 ? tiedStatements([...steps, { step, payload }]) : payload, own(sent)];
}

/** Refuses a save that is called complete and is not valid. One borrower vouches only for their part. */
function isComplete(
    step: Step,
    draft: ApplicationDraft,
    [payload, sent]: StepPayload[],
    save: Save,
    yours: Who | null,
): boolean {
    if (!save.complete) return false;
    const key = STEP_KEYS[step];
    const inEffect = (answers: StepPayload): ApplicationDraft =>
        applicable({ ...draft, [key]: answers }, [step]);
    const part = OWN_STEPS.includes(step) ? partToFill(inEffect(payload), yours) : null;
    const whole = applicationSchema.shape[key];
    const schema = part ? z.object({ [part]: (whole as z.ZodObject).shape[part] }) : whole;
    // Another step may have changed since a phone called this one complete, which is no fault of this save.
    const vouched = save.version > 1 ? withoutDependent(step, inEffect(sent)) : inEffect(sent);
    validate(schema, vouched[key]);
    // That leaves the step unfinished, as does a mask that stood for no stored number.
    return schema.safeParse(inEffect(payload)[key]).success;
}

/** Notes when and where each of these signatures was given. News for its signer starts afresh with it. */
function withSignings(
    next: StoredStep,
    stored: StoredStep,
    writers: readonly Who[],
    given: Pick<PartState, "signedAt" | "signer">,
): StoredStep {
    const signing = (payload: StepPayload, who: Who): string =>
        ["signature", "signedFor"].map((name) => valueAt(payload, [who, name])).join();
    return writers
        .filter((who) => valueAt(next.payload, [who, "signature"]))
        .filter((who) => signing(next.payload, who) !== signing(stored.payload, who))
        .reduce((all, who) => withPartState(all, who, { ...given, told: [] }), next);
}

/** `part` is the sender's, once both borrowers have signed in. */
export async function saveStep(
    tx: UserTx,
    loanId: string,
    step: Step,
    save: Save,
    part: Who | null,
): Promise<StoredStep> {
    const yours = OWN_STEPS.includes(step) ? part : null;
    const steps = await readSteps(tx, loanId);
    const [begun, signed] = [step, 6].map((number) => steps.find((each) => each.step === number));
    const stored = begun ?? blankStep(loanId, step);
    const payloads = payloadsOf(step, steps, save, yours);
    const [payload] = payloads;
    const complete = isComplete(step, draftFrom(steps), payloads, save, yours);

    const own = begun && yours ? partOf(begun, yours) : begun;
    const standing = judgeSave(own && { ...own, latest: stored.revision }, save);
    if (standing === "repeat") return stored;
    if (standing === "stale" && !isDeepStrictEqual(stored.payload, payload)) throw stepChanged(own);
    if (signed && step !== 6) {
        // A signature that is not tied to this step yet was given for it as it was first saved.
        const tied = tiedStatements([{ step, payload }, ...steps]);
        if (!isDeepStrictEqual(tied, signed.payload))
            await writeStep(tx, { ...signed, payload: tied });
    }
    const state = { complete, revision: stored.revision + 1, edit: save.edit };
    const writers: readonly Who[] = yours ? [yours] : OWN_STEPS.includes(step) ? WHO : [];
    // Whatever stands in an invited co-borrower's part waits for them to pass it.
    const filled = partToFill(draftFrom([...steps, { step, payload }]), yours);
    const parted = writers.reduce(
        (all, who) =>
            withPartState(all, who, { ...state, complete: complete && who === (filled ?? who) }),
        stored,
    );
    const next = { ...parted, ...(!yours && state), payload };
    if (step !== 6) return writeStep(tx, next);
    const given = { signedAt: tx.now(), signer: signerOf(tx, loanId, save.deviceId) };
    return writeStep(tx, withSignings(next, stored, writers, given));
}

function tickPath(who: Who): string[] {
    return who === "borrower" ? ["shareWithAgent"] : [who, "shareWithAgent"];
}

/** Whether a borrower has ticked to share a draft with the agent. Undefined until they reach step 6. */
export async function sharingTick(
    tx: Services,
    draftId: string,
    who: Who,
): Promise<boolean | undefined> {
    const { statements } = draftFrom(await readSteps(tx, draftId));
    return statements?.[who] ? valueAt(statements, tickPath(who)) === true : undefined;
}

/** The step moves on, so that no device sends the old tick back unseen. */
export async function setSharingTick(
    tx: Tx,
    draftId: string,
    who: Who,
    shares: boolean,
    edit?: Edit,
): Promise<void> {
    const signed = (await readSteps(tx, draftId)).find(({ step }) => step === 6);
    if (!signed || (valueAt(signed.payload, tickPath(who)) === true) === shares) return;
    await writeStep(tx, {
        ...withPartState(signed, who, { revision: signed.revision + 1, edit }),
        payload: withValueAt(signed.payload, tickPath(who), shares),
    });
}

/** Each borrower agreed to one agent. */
export async function untickSharing(tx: Tx, draftId: string): Promise<void> {
    for (const who of WHO) await setSharingTick(tx, draftId, who, false, AGENT_CHANGED);
}
