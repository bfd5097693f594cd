import type { SavedStep } from "@mortgage/core/api/application";
import type { VaUse } from "@mortgage/core/finance/programs/programs";
import type { Occupancy, PropertyType } from "@mortgage/core/loan/application/choices";
import { otherThan, withPart } from "@mortgage/core/loan/application/joint/ownParts";
import type { PartProgress } from "@mortgage/core/loan/application/joint/progress";
import type { Edit } from "@mortgage/core/loan/application/revisions";
import {
    type ApplicationDraft,
    draftFrom,
    type Step,
    type StepPayload,
    STEPS,
    type Who,
} from "@mortgage/core/loan/application/steps";
import { ANSWERS_VERSION, upgraded } from "@mortgage/core/loan/application/upgrades";
import type { Program, Purpose } from "@mortgage/core/loan/kinds";
import { valueAt, withValueAt } from "@mortgage/core/text/typed";
import { randomUUID } from "expo-crypto";
import { useShallow } from "zustand/react/shallow";
import { createStoredState } from "@/data/storage/storedState";
import { mergeAnswers, same } from "../mergeAnswers";
import { mergeStep, movedCard } from "./merging";

export interface DraftStep {
    step: Step;
    payload: StepPayload;
    /** Of the payload's shape. `draftFrom` upgrades it as it is read, and the server as it is sent. */
    version?: number;
    complete: boolean;
    /** The server's revision that this copy grew from, or 0. */
    revision: number;
    /** It has been complete, so it is again as soon as its answers are valid. */
    passed?: boolean;
    /** Present until the server has the latest edit. */
    unsent?: Edit;
    /** Beside `unsent`: the answers that the edits grew from, to merge with another device's. */
    base?: StepPayload;
    /** The step as another device would have it, where both changed one answer. It waits until the borrower chooses. */
    theirs?: SavedStep;
}

/** Empty unless a card's sheet is open. */
export interface OpenCard {
    /** The card's path. */
    card?: string;
    /** The card without what was typed in the sheet, for Cancel to put back. */
    unedited?: object;
    isNew?: boolean;
}

/** Where the wizard stands. */
export interface Place extends OpenCard {
    step: Step;
    /** A page's id, or "review". */
    page: string;
}

export interface Prefill {
    purpose: Purpose;
    program: Program;
    price: number;
    /** In a refinance, the equity that the new loan leaves. */
    downPayment: number;
    occupancy?: Occupancy;
    type?: PropertyType;
    vaUse?: VaUse;
    state?: string;
    county?: string;
    /** In a refinance, what is borrowed beyond the present mortgage, and that mortgage's payment. */
    cashOut?: number;
    mortgagePayment?: number;
    /** Beside the loan. They only ever fill what is blank. */
    answers?: ApplicationDraft;
}

export interface StoredDraft {
    /** Null until the server has heard of the draft. */
    loanId: string | null;
    steps: Partial<Record<Step, DraftStep>>;
    place?: Place;
    prefill?: Prefill;
    /** Rises when another device's answers are taken in. An open form follows them in place. */
    arrivals?: number;
    /** Rises when answers change other than by typing, so that an open form starts afresh. */
    generation: number;
    /** Submitted from elsewhere while this phone held unsent edits. */
    overtaken?: boolean;
    /** Its loan is gone from the server. The answers wait until the borrower chooses. */
    discarded?: boolean;
    /** Submit was pressed on this phone, which owes the borrower a receipt if it went through. */
    submitting?: boolean;
    /** The user's part, once both borrowers have signed in. */
    yours?: Who;
    /** How far the other borrower is, where each fills in their own part. */
    other?: PartProgress;
    /** A change in who is on the draft, until the user has read of it. */
    notice?: "joined" | "overruled" | "left" | "takenOff";
    /** Present while the co-borrower's invite waits to be sent. It is that request's idempotency key. */
    inviteKey?: string;
    inviteRefusal?: string;
}

export const NO_DRAFT: StoredDraft = { loanId: null, steps: {}, generation: 0 };
export const drafts = createStoredState<StoredDraft>("drafts", NO_DRAFT);

export function stepsOf(draft: StoredDraft): DraftStep[] {
    return STEPS.flatMap((step) => draft.steps[step] ?? []);
}

export function answersOf(draft: StoredDraft): ApplicationDraft {
    return draftFrom(stepsOf(draft));
}

export function hasUnsent(draft: StoredDraft): boolean {
    return stepsOf(draft).some(({ unsent }) => unsent);
}

export function withStep(draft: StoredDraft, entry: DraftStep): StoredDraft {
    return { ...draft, steps: { ...draft.steps, [entry.step]: entry } };
}

function copyOf({ step, payload, version, complete, revision }: SavedStep): DraftStep {
    return { step, payload, version, complete, revision, passed: complete };
}

/** The clock keeps numbers rising even if a kill forgets an edit that was already sent. */
export function nextEdit(last?: Edit): Edit {
    return {
        series: last?.series ?? randomUUID(),
        number: Math.max(Date.now(), (last?.number ?? 0) + 1),
    };
}

export function withEdit(
    draft: StoredDraft,
    edit: Pick<DraftStep, "step" | "payload" | "complete">,
): StoredDraft {
    const old = draft.steps[edit.step];
    const isSame = old?.complete === edit.complete && sameJson(old.payload, edit.payload);
    if (isSame) return draft;
    const passed = edit.complete || old?.passed;
    return withStep(draft, {
        revision: 0,
        ...old,
        ...edit,
        version: ANSWERS_VERSION,
        passed,
        base: old?.unsent ? old.base : old && upgraded(old).payload,
        unsent: nextEdit(old?.unsent),
    });
}

function sameJson(a: unknown, b: unknown): boolean {
    return JSON.stringify(a) === JSON.stringify(b);
}

/** What only the server knows: the other borrower's part, or that one SSN is behind both masks. */
function withAdditions(sent: DraftStep, saved: SavedStep): DraftStep {
    if (saved.yours)
        return { ...sent, payload: withPart(sent.payload, otherThan(saved.yours), saved.payload) };
    const path = ["coBorrower", "sameSsn"];
    return valueAt(saved.payload, path)
        ? { ...sent, payload: withValueAt(sent.payload, path, true) }
        : sent;
}

/** After the server took `sent`. A finished step is replaced by the reply, whose SSNs are masked. */
export function withReceipt(draft: StoredDraft, sent: DraftStep, saved: SavedStep): StoredDraft {
    const now = draft.steps[sent.step];
    if (!now || now.unsent?.series !== sent.unsent?.series) return draft;
    if (now.unsent?.number !== sent.unsent?.number) {
        const [{ payload }, base] = [now, upgraded(sent)].map((each) =>
            saved.yours ? withAdditions(each, saved) : each,
        );
        return withStep(draft, { ...now, payload, revision: saved.revision, base: base.payload });
    }
    const { payload, version } = sent.complete ? saved : withAdditions(sent, saved);
    return withStep(draft, { ...copyOf(saved), payload, version, passed: now.passed });
}

export function withArrivals(draft: StoredDraft, entries: DraftStep[]): StoredDraft {
    const next = entries.reduce(withStep, { ...draft, arrivals: (draft.arrivals ?? 0) + 1 });
    const { place } = draft;
    if (!place?.card) return next;
    const [before, after] = [draft, next].map(answersOf);
    const card = movedCard(place.card, before, after);
    const [was, now] = [
        valueAt(before, place.card.split(".")),
        card && valueAt(after, card.split(".")),
    ];
    const unedited = place.unedited && mergeAnswers(was, place.unedited, now, "theirs");
    return { ...next, place: { ...place, card, unedited } };
}

/** Takes the server's newer steps, except those with unsent edits: sending them tells if they clash. */
export function withServerSteps(draft: StoredDraft, saved: SavedStep[]): StoredDraft {
    const newer = saved.filter(({ step, revision, payload }) => {
        const mine = draft.steps[step];
        if (!mine || mine.unsent) return !mine;
        // With no new revision, the server ties an old signature and points out a shared SSN.
        const isServers = step === 6 || (step === 2 && mine.complete);
        const isAddedTo = isServers && revision === mine.revision && !same(payload, mine.payload);
        return isAddedTo || revision > mine.revision;
    });
    if (newer.length === 0) return draft;
    // A step that another device is half way through editing has still been passed.
    const passed = ({ step, complete }: SavedStep): boolean =>
        complete || (step < 6 && Boolean(draft.steps[step]?.passed));
    return withArrivals(
        draft,
        newer.map((each) => ({ ...copyOf(each), passed: passed(each) })),
    );
}

/** Merges the unsent edits with what another device saved. Only a clash waits for a choice. */
export function withConflict(draft: StoredDraft, saved: SavedStep): StoredDraft {
    const old = draft.steps[saved.step];
    if (!old) return draft;
    const { mine, theirs } = mergeStep(old.revision ? old.base : {}, upgraded(old), saved);
    const base = upgraded(saved).payload;
    const merged = { ...old, ...mine, base, version: ANSWERS_VERSION, unsent: nextEdit() };
    const entry = same(mine.payload, theirs.payload)
        ? { ...merged, revision: saved.revision, passed: old.passed || saved.complete }
        : { ...merged, theirs: { ...saved, ...theirs, version: ANSWERS_VERSION } };
    return withArrivals(draft, [entry]);
}

export function withChoice(draft: StoredDraft, step: Step, keep: "mine" | "theirs"): StoredDraft {
    const { theirs, ...mine } = (draft.steps[step] ?? {}) as DraftStep;
    if (!theirs) return draft;
    const { payload, version, complete } = keep === "mine" ? mine : theirs;
    const chosen =
        keep === "theirs" && (!mine.base || same(payload, mine.base))
            ? copyOf(theirs)
            : { ...mine, payload, version, complete, revision: theirs.revision };
    return withStep({ ...draft, generation: draft.generation + 1 }, chosen);
}

/** The steps that lose their edits come back from the server. */
export function withoutUnsent(draft: StoredDraft): StoredDraft {
    const sent = stepsOf(draft).filter(({ unsent }) => !unsent);
    const generation = draft.generation + 1;
    return sent.reduce(withStep, {
        ...draft,
        steps: {},
        place: undefined,
        inviteKey: undefined,
        generation,
    });
}

/** The same answers, to be sent whole as a new loan. */
export function asNewLoan(draft: StoredDraft): StoredDraft {
    return stepsOf(draft)
        .map((entry) => ({ ...entry, revision: 0, theirs: undefined, unsent: nextEdit() }))
        .reduce(withStep, { ...draft, loanId: null, discarded: undefined, notice: undefined });
}

export interface DraftProgress {
    loanId: string | null;
    /** The step at which the wizard resumes. */
    step: Step;
}

function firstOpenStep(draft: StoredDraft): Step | undefined {
    return STEPS.find((step) => !draft.steps[step]?.complete);
}

function progressOf(draft: StoredDraft): DraftProgress | null {
    if (stepsOf(draft).length === 0) return null;
    return {
        loanId: draft.loanId,
        step: draft.place?.step ?? firstOpenStep(draft) ?? 6,
    };
}

/** The draft on this phone, also one that was started offline. Null if it has no answers. */
export function useDraftProgress(): DraftProgress | null {
    return drafts.useStore(useShallow(({ value }) => progressOf(value)));
}

/** Figures for step 1, which the wizard offers when it next opens. */
export function startDraftWith(prefill: Prefill): Promise<boolean> {
    return drafts.update((draft) => ({ ...draft, prefill }));
}
