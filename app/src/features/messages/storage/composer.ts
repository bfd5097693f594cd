import { randomUUID } from "expo-crypto";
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

export function sendMessage(message: Omit<OutgoingMessage, "clientId">): Promise<string> {
    const lane = `thread/${message.loanId}`;
    return messageQueue.enqueue({ ...message, clientId: randomUUID() }, { lane });
}
