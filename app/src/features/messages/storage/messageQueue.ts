import type { Page } from "@mortgage/core/api/fields";
import type { Message } from "@mortgage/core/api/messages";
import type { InfiniteData } from "@tanstack/react-query";
import { pagedKeyOf, queryClient } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { ApiError } from "@/data/api/errors";
import { dropKeptFile, type KeptFile, sendKeptFile } from "@/features/documents/storage/keptFiles";
import { defineJob } from "@/data/outbox/jobs";
import type { Attempt } from "@/data/outbox/kinds";

export interface OutgoingMessage {
    clientId: string;
    loanId: string;
    body: string;
    hiddenFromAgent: boolean;
    /** Whom its writer was shown as its readers. An agent who is not among them never gets it. */
    readers: string[];
    file?: KeptFile;
    /** A refused file that it goes without, which is deleted with the job. */
    leftOut?: KeptFile;
}

export type History = InfiniteData<Page<Message>>;

export function changeHistory(loanId: string, change: (history: History) => History): void {
    const key = pagedKeyOf("GET /loans/:id/messages", { params: { id: loanId } });
    queryClient.setQueryData<History>(key, (history) => history && change(history));
}

/** Puts it in the thread before its pending copy goes, so that it never blinks out. */
function showSent(message: Message): void {
    changeHistory(message.loanId, ({ pages: [newest, ...older], pageParams }) => {
        const known = newest.items.some(({ id }) => id >= message.id);
        const items = known ? newest.items : [message, ...newest.items];
        return { pages: [{ ...newest, items }, ...older], pageParams };
    });
}

async function deliver(
    { loanId, file, leftOut: _, ...message }: OutgoingMessage,
    attempt: Attempt,
): Promise<void> {
    const document = file && (await sendKeptFile(file, { loanId, attachment: true }, attempt));
    const body = { ...message, attachmentKey: document?.id };
    showSent(
        await request("POST /loans/:id/messages", { params: { id: loanId }, body, ...attempt }),
    );
    void catchUp();
}

function explain(error: ApiError): never {
    const message = "You are no longer in that conversation.";
    throw error.status === 404 ? new ApiError(404, { code: error.code, message }) : error;
}

export const messageQueue = defineJob<OutgoingMessage>("message", {
    send: (message, attempt) => deliver(message, attempt).catch(explain),
    describe: ({ body, file }) => ({
        title: file ? `Message with ${file.name}` : "Message",
        detail: body,
    }),
    otherWay: ({ file, ...message }, code) =>
        file && message.body && /^(file_|too_many|phone_full)/.test(code)
            ? { label: "Send without the file", payload: { ...message, leftOut: file } }
            : undefined,
    // Nothing says whom its writer was shown, so it goes to no agent.
    upgrades: { 1: (old: object) => ({ ...old, readers: [] }) },
    release: ({ leftOut, file = leftOut }) => file && dropKeptFile(file),
});
