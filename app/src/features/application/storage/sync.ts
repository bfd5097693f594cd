import type { SavedApplication } from "@mortgage/core/api/application";
import type { Loan } from "@mortgage/core/api/loans";
import { type Step, STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import { isFinal } from "@mortgage/core/loan/status";
import { randomUUID } from "expo-crypto";
import { setCached } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { ApiError } from "@/data/api/errors";
import { defineSyncJob, type SyncState } from "@/data/outbox/syncJob";
import { addUserPart } from "@/data/session/session";
import { same } from "../mergeAnswers";
import {
    answersOf,
    asNewLoan,
    drafts,
    type DraftStep,
    hasUnsent,
    NO_DRAFT,
    stepsOf,
    type StoredDraft,
    withChoice,
    withEdit,
    withoutUnsent,
} from "./drafts";
import { ensureLoan, holdDraft, isError, releaseHolds, takeIn } from "./hold";
import { asDiscarded, withServerCopy } from "./seating";
import { sendSteps } from "./sendSteps";

export const draftJobs = defineSyncJob("draft", {
    typingPauseMs: 600,
    hasUnsent() {
        const { value: draft } = drafts.useStore.getState();
        return hasUnsent(draft) || draft.inviteKey !== undefined;
    },
    dropUnsent,
    async send() {
        const hold = await holdDraft();
        try {
            await sendSteps(hold);
        } catch (error) {
            if (isError(error, 409, "already_submitted")) {
                await hold.update((draft) => ({ ...draft, overtaken: true }));
            }
            if (!isError(error, 404)) throw error;
            await hold.update(asDiscarded);
            throw new ApiError(404, {
                code: "draft_discarded",
                message:
                    "The draft was discarded, or you are no longer on it. Open the application to keep these answers or let them go.",
            });
        }
        const clash = stepsOf(hold.read()).find(({ theirs }) => theirs);
        if (!clash) return;
        throw new ApiError(409, {
            code: "step_changed",
            message: `"${STEP_NAMES[clash.step]}" also changed on another device. Open the application to choose which to keep.`,
        });
    },
    describe: () => ({ title: "Your application", detail: "Answers saved on this phone" }),
});

async function dropUnsent(): Promise<void> {
    const hold = await holdDraft();
    const { overtaken, discarded, loanId: id } = hold.read();
    if (overtaken || discarded || !id) return forgetDraft();
    await hold.update(withoutUnsent);
    await draftJobs.queue();
    // If this fails, the wizard fetches them as it opens.
    takeIn(hold, id).catch(() => {});
}

/** Resolves to whether the edit is on the phone's disk. It reaches the server in the background. */
export function saveStep(edit: Pick<DraftStep, "step" | "payload" | "complete">): Promise<boolean> {
    draftJobs.queueSoon();
    return drafts.update((draft) => withEdit(draft, edit));
}

/** The invite goes after the steps, to the co-borrower that the draft then lists. */
export function inviteCoBorrower(): void {
    draftJobs.queueSoon();
    void drafts.update((draft) => ({ ...draft, inviteKey: randomUUID() }));
}

export async function chooseVersion(step: Step, keep: "mine" | "theirs"): Promise<void> {
    const hold = await holdDraft();
    await hold.update((draft) => withChoice(draft, step, keep));
    await draftJobs.queue();
}

/** After the draft was discarded elsewhere: this phone's answers become a new one. */
export async function keepAsNewDraft(): Promise<void> {
    const hold = await holdDraft();
    await hold.update((draft) => (draft.discarded ? asNewLoan(draft) : draft));
    await draftJobs.queue();
}

/** Removes the draft from this phone, with its unsent edits. */
export async function forgetDraft(): Promise<void> {
    releaseHolds();
    await Promise.all([
        draftJobs.withdraw(),
        drafts.update(({ prefill, generation }) => ({
            ...NO_DRAFT,
            prefill,
            generation: generation + 1,
        })),
    ]);
}

/** The wizard shows the receipt as soon as it sees the loan submitted. */
async function reloadLoan(id: string): Promise<Loan> {
    const loan = await request("GET /loans/:id", { params: { id } });
    setCached("GET /loans/:id", { params: { id } }, loan);
    return loan;
}

/** Brings in what other devices saved. A draft that was submitted, or is gone and empty, gives way to a new one. */
export async function pullDraft(): Promise<void> {
    const hold = await holdDraft();
    const id = await ensureLoan(hold);
    let saved: SavedApplication;
    try {
        saved = await takeIn(hold, id);
    } catch (error) {
        if (!isError(error, 404)) throw error;
        if (stepsOf(hold.read()).length > 0) return hold.update(asDiscarded);
        await forgetDraft();
        return pullDraft();
    }
    if (!saved.submittedAt) return;
    if (hasUnsent(hold.read())) return hold.update((draft) => ({ ...draft, overtaken: true }));
    // Whichever of two borrowers pressed Submit, each is owed a receipt.
    if (saved.yours) await hold.update((draft) => ({ ...draft, submitting: true }));
    if (!hold.read().submitting || isFinal((await reloadLoan(id)).status)) {
        await forgetDraft();
        await pullDraft();
    }
}

/** As `pullDraft`, for a closed wizard: it starts no new draft. */
export async function followDraft(id: string): Promise<void> {
    const hold = await holdDraft();
    try {
        const { submittedAt } = await takeIn(hold, id);
        const draft = hold.read();
        const isOwed = hasUnsent(draft) || draft.submitting;
        if (submittedAt && draft.loanId === id && !isOwed) await forgetDraft();
    } catch (error) {
        if (!isError(error, 404)) throw error;
        await hold.update((draft) => (draft.loanId === id ? asDiscarded(draft) : draft));
    }
}

/** Fills the empty steps from the borrower's last application. */
export async function reuseLastAnswers(): Promise<void> {
    const hold = await holdDraft();
    const params = { id: await ensureLoan(hold) };
    const saved = await request("POST /loans/:id/application/reuse", { params });
    await hold.update((draft) => withServerCopy(draft, saved));
}

function revisionsOf({ steps }: StoredDraft): number[] {
    return STEPS.map((step) => steps[step]?.revision ?? 0);
}

/** It has moved on only in what this user cannot see, such as the other borrower's signature. */
function looksTheSame(before: StoredDraft, after: StoredDraft): boolean {
    return (
        !same(revisionsOf(before), revisionsOf(after)) && same(answersOf(before), answersOf(after))
    );
}

/** Sends the pending steps, then submits exactly the revisions that this phone shows. */
export async function submitDraft(): Promise<Loan> {
    const hold = await holdDraft();
    await draftJobs.flush();
    const id = await ensureLoan(hold);
    const reviewed = hold.read();
    const revisions = revisionsOf(reviewed);
    await hold.update((draft) => ({ ...draft, submitting: true }));
    try {
        const loan = await request("POST /loans/:id/submit", {
            params: { id },
            body: { revisions },
        });
        setCached("GET /loans/:id", { params: { id } }, loan);
        void catchUp();
        return loan;
    } catch (error) {
        // The reply may be all that was lost. A refusal may rest on answers that this phone lacks.
        await pullDraft().catch(() => {});
        if (isError(error, 409, "step_changed") && looksTheSame(reviewed, hold.read()))
            return submitDraft();
        throw error;
    }
}

export function useSyncState(): SyncState {
    return draftJobs.useSyncState(drafts.useStore(({ value }) => hasUnsent(value)));
}

addUserPart({ close: releaseHolds });
