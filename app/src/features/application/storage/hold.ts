import type { SavedApplication } from "@mortgage/core/api/application";
import { request } from "@/data/api/client";
import { ApiError, cancelledError } from "@/data/api/errors";
import { catchUp } from "@/data/changes/channel";
import { drafts, type StoredDraft } from "./drafts";
import { withServerCopy } from "./seating";

let drafting = new AbortController();

/** The draft as one user holds it now. It throws once they have left or the draft is forgotten. */
export interface Hold {
    signal: AbortSignal;
    read: () => StoredDraft;
    update: (change: (draft: StoredDraft) => StoredDraft) => Promise<void>;
}

export async function holdDraft(): Promise<Hold> {
    const { signal } = drafting;
    await drafts.read();
    const read = (): StoredDraft => {
        if (signal.aborted) throw cancelledError();
        return drafts.useStore.getState().value;
    };
    return {
        signal,
        read,
        async update(change) {
            const changed = change(read());
            if (changed !== read()) await drafts.update(() => changed);
            read();
        },
    };
}

/** Ends every hold that is out. */
export function releaseHolds(): void {
    drafting.abort();
    drafting = new AbortController();
}

export function isError(error: unknown, status: number, code?: string): boolean {
    return error instanceof ApiError && error.status === status && (!code || error.code === code);
}

export async function ensureLoan({ read, update, signal }: Hold): Promise<string> {
    const known = read().loanId;
    if (known) return known;
    const { id } = await request("POST /loans", { body: {}, signal });
    await update((draft) => ({ ...draft, loanId: id }));
    void catchUp();
    return id;
}

const fetches = { begun: 0, takenIn: 0 };

/** Fetches the server's copy and takes it in, unless a later one has come first. */
export async function takeIn({ update, signal }: Hold, id: string): Promise<SavedApplication> {
    const number = ++fetches.begun;
    const saved = await request("GET /loans/:id/application", { params: { id }, signal });
    await update((draft) => {
        const isThisDraft = draft.loanId ? draft.loanId === id : !saved.submittedAt;
        if (number < fetches.takenIn || !isThisDraft) return draft;
        fetches.takenIn = number;
        return withServerCopy(draft.loanId ? draft : { ...draft, loanId: id }, saved);
    });
    return saved;
}
