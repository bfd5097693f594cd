import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import type { Job } from "@/data/outbox/kinds";
import { discardJob } from "@/data/outbox/outbox";
import { createStoredState } from "@/data/storage/storedState";
import { messageQueue, type OutgoingMessage } from "./messageQueue";

export interface Unsent extends Pick<OutgoingMessage, "body" | "hiddenFromAgent" | "file"> {
    /** The readers whom its writer was shown as they began it, once those are known. */
    begunWith?: string[];
}

const BLANK: Unsent = { body: "", hiddenFromAgent: false };

export const composers = createStoredState<Record<string, Unsent>>(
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

/** What was left in a thread's composer. Undefined while it loads. Typing draws nothing again. */
export function useLeftInComposer(loanId: string): Unsent | undefined {
    const loading = composers.useStore(({ status }) => status === "loading");
    return loading ? undefined : (composers.useStore.getState().value[loanId] ?? BLANK);
}

export function keepInComposer(loanId: string, unsent: Unsent): void {
    void composers.update(({ [loanId]: _replaced, ...others }) =>
        unsent.body || unsent.file || unsent.hiddenFromAgent
            ? { ...others, [loanId]: unsent }
            : others,
    );
}

/** Rises when a composer's text is set from outside it, so that it starts afresh from that. */
export const useComposerResets = create<number>(() => 0);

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
    useComposerResets.setState((resets) => resets + 1);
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
