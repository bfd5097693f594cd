import { request } from "@/data/api/client";
import { catchUp } from "@/data/changes/channel";
import { onLoanLost } from "@/data/changes/lostLoans";
import { defineJob } from "@/data/outbox/jobs";
import { createTypingState } from "@/data/storage/storedState";

/** What is typed and not added yet, by its loan. */
export const begunNotes = createTypingState<Record<string, string | undefined>>("notes", {});

export function keepNote(loanId: string, text: string): Promise<boolean> {
    return begunNotes.update((all) => ({ ...all, [loanId]: text.trim() ? text : undefined }));
}

export function useBegunNoteCount(): number {
    return begunNotes.useStore(({ value }) => Object.values(value).filter(Boolean).length);
}

export const noteQueue = defineJob<{ loanId: string; body: string }>("note", {
    async send({ loanId, body }, attempt) {
        const params = { id: loanId };
        await request("POST /loans/:id/notes", { params, body: { body }, ...attempt });
        // It is in the list before its pending copy goes.
        await catchUp();
    },
    describe: ({ body }) => ({ title: "Staff note", detail: body }),
});

onLoanLost((loanId) => {
    if (begunNotes.useStore.getState().value[loanId]) void keepNote(loanId, "");
});
