import { randomUUID } from "expo-crypto";
import { onLoanLost } from "@/data/changes/lostLoans";
import type { Job } from "@/data/outbox/kinds";
import { discardJob } from "@/data/outbox/outbox";
import { createTypingState } from "@/data/storage/storedState";
import { dropKeptFile } from "@/features/documents/storage/keptFiles";
import { messageQueue, type OutgoingMessage } from "./messageQueue";

export interface Unsent extends Pick<OutgoingMessage, "body" | "hiddenFromAgent" | "file"> {
    /** The readers whom its writer was shown as they began it, once those are known. */
    begunWith?: string[];
}

const BLANK: Unsent = { body: "", hiddenFromAgent: false };

export const composers = createTypingState<Record<string, Unsent>>(
    "composer",
    {},
    {
        1: (old: Record<string, Unsent>) =>
            Object.fromEntries(
                Object.entries(old).map(([loanId, unsent]) => [
                    loanId,
                    { ...unsent, begunWith: [] },
                ]),
            ),
    },
);

export function useComposer(loanId: string): Unsent {
    return composers.useStore(({ value }) => value[loanId] ?? BLANK);
}

export function keepInComposer(loanId: string, changes: Partial<Unsent>): void {
    void composers.update(({ [loanId]: old = BLANK, ...others }) => {
        const unsent = { ...old, ...changes };
        return unsent.body || unsent.file || unsent.hiddenFromAgent
            ? { ...others, [loanId]: unsent }
            : others;
    });
}

/** Puts a refused message's text back before whatever was typed since, for no more readers than either had. */
export async function returnToComposer({ id, payload }: Job<OutgoingMessage>): Promise<void> {
    const { loanId, body, hiddenFromAgent, readers } = payload;
    if (!messageQueue.list().some((job) => job.id === id)) return;
    const saved = composers.update(({ [loanId]: typed = BLANK, ...others }) => ({
        ...others,
        [loanId]: {
            ...typed,
            body: [body, typed.body].filter(Boolean).join("\n"),
            hiddenFromAgent: hiddenFromAgent || typed.hiddenFromAgent,
            begunWith: readers.filter((reader) => typed.begunWith?.includes(reader) ?? true),
        },
    }));
    await Promise.all([saved, discardJob(id)]);
}

/** How many threads have something typed or attached, and not sent. */
export function useTypedMessageCount(): number {
    return composers.useStore(
        ({ value }) => Object.values(value).filter(({ body, file }) => body.trim() || file).length,
    );
}

export function sendMessage(message: Omit<OutgoingMessage, "clientId">): Promise<string> {
    const lane = `thread/${message.loanId}`;
    return messageQueue.enqueue({ ...message, clientId: randomUUID() }, { lane });
}

onLoanLost((loanId) => {
    const left = composers.useStore.getState().value[loanId];
    if (!left) return;
    keepInComposer(loanId, { ...BLANK, file: undefined });
    // Signing out deletes it if this fails.
    if (left.file) dropKeptFile(left.file).catch(() => {});
});
