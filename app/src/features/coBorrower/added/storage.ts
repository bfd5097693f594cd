import type { AddedPart } from "@mortgage/core/api/addedPart";
import { type ApplicationDraft, upgradedAnswers } from "@mortgage/core/loan/application/steps";
import { ANSWERS_VERSION } from "@mortgage/core/loan/application/upgrades";
import { request } from "@/data/api/client";
import { ApiError, cancelledError, toApiError } from "@/data/api/errors";
import { catchUp } from "@/data/changes/channel";
import { onLoanLost } from "@/data/changes/lostLoans";
import { defineSyncJob, type SyncState } from "@/data/outbox/syncJob";
import { currentScope } from "@/data/session/session";
import { createStoredState } from "@/data/storage/storedState";
import { deviceId } from "@/data/storage/deviceId";
import { mergeAnswers, same } from "@/features/application/mergeAnswers";
import type { Place } from "@/features/application/storage/drafts";

export const FIRST: Place = { step: 2, page: "coBorrower-name" };

/** This phone's copy of the part that its user fills in as an added co-borrower. */
export interface KeptPart {
    id: string;
    loanId: string;
    version: number;
    answers: ApplicationDraft;
    /** The answers as the server had them at `revision`. */
    synced: ApplicationDraft;
    revision: number;
    /** Rises when answers come from another device. */
    arrivals: number;
    place?: Place;
}

export const keptPart = createStoredState<KeptPart | null>("addedPart", null);

export function hasUnsent(kept: KeptPart | null): boolean {
    return kept !== null && !same(kept.answers, kept.synced);
}

export function changeKept(change: (kept: KeptPart) => Partial<KeptPart>): Promise<boolean> {
    return keptPart.update((kept) => kept && { ...kept, ...change(kept) });
}

function upgradedPart(kept: KeptPart): KeptPart {
    const [answers, synced] = [kept.answers, kept.synced].map((each) =>
        upgradedAnswers(each, kept.version),
    );
    return { ...kept, answers, synced, version: ANSWERS_VERSION };
}

/** Another device's answers go under this one's. */
function withServers(old: KeptPart, { answers: synced, revision }: Shown): KeptPart {
    const kept = upgradedPart(old);
    const answers = mergeAnswers(kept.synced, kept.answers, synced);
    const arrivals = kept.arrivals + Number(!same(answers, kept.answers));
    return { ...kept, answers, synced, revision, arrivals };
}

export type Shown = NonNullable<AddedPart["shown"]>;

/** While edits are unsent, the server's reply to them brings its answers instead. */
export function takeIn(loanId: string, id: string, shown: Shown): Promise<boolean> {
    return keptPart.update((kept) => {
        const blank = { id, loanId, answers: {}, synced: {}, revision: -1, arrivals: 0 };
        const place = shown.revision === 0 ? FIRST : undefined;
        if (kept?.id !== id)
            return withServers({ ...blank, place, version: ANSWERS_VERSION }, shown);
        if (shown.revision > kept.revision && !hasUnsent(kept)) return withServers(kept, shown);
        return upgradedPart(kept);
    });
}

async function sendAnswers(): Promise<void> {
    const scope = currentScope();
    const device = await deviceId();
    const kept = await keptPart.read();
    if (!kept || !hasUnsent(kept)) return;
    const { id: partId, answers, version, revision: baseRevision } = kept;
    const params = { id: kept.loanId };
    const keep = (change: (now: KeptPart) => Partial<KeptPart>): Promise<boolean> =>
        scope === currentScope() ? changeKept(change) : Promise.reject(cancelledError());
    try {
        const body = { answers, version, baseRevision, partId, deviceId: device };
        const saved = await request("PUT /loans/:id/added-part", { params, body });
        // The server's copy takes the SSN's place with its mask, under whatever was typed since.
        await keep((now) => ({
            answers: mergeAnswers(answers, now.answers, saved.answers),
            synced: saved.answers,
            revision: saved.revision,
            version: ANSWERS_VERSION,
        }));
    } catch (error) {
        if (toApiError(error).code !== "step_changed") throw error;
        const { part } = await request("GET /loans/:id/added-part", { params });
        if (!part?.shown || part.shown.revision === baseRevision) throw error;
        await keep((now) => withServers(now, part.shown!));
        return sendAnswers();
    }
}

const partJobs = defineSyncJob("addedPart", {
    typingPauseMs: 1000,
    hasUnsent: () => hasUnsent(keptPart.useStore.getState().value),
    dropUnsent: keptPart.reset,
    send: sendAnswers,
    describe: () => ({
        title: "Your part of the application",
        detail: "Answers saved on this phone",
    }),
});

export function keepAnswers(answers: ApplicationDraft): void {
    void changeKept(() => ({ answers }));
    partJobs.queueSoon();
}

export function usePartSyncState(): SyncState {
    return partJobs.useSyncState(keptPart.useStore(({ value }) => hasUnsent(value)));
}

/** Sends the part as it was reviewed. */
export async function sendPart(): Promise<void> {
    const reviewed = (await keptPart.read())!;
    await partJobs.flush();
    const { loanId: id, revision, arrivals } = (await keptPart.read()) ?? reviewed;
    if (arrivals !== reviewed.arrivals) {
        const message = "Your part changed on another device. Check it again.";
        throw new ApiError(409, { code: "step_changed", message });
    }
    try {
        await request("POST /loans/:id/added-part/send", { params: { id }, body: { revision } });
    } finally {
        void catchUp();
    }
}

onLoanLost((loanId) => void keptPart.update((kept) => (kept?.loanId === loanId ? null : kept)));
