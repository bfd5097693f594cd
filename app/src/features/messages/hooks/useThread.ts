import type { Page } from "@mortgage/core/api/fields";
import type { Message, Thread } from "@mortgage/core/api/messages";
import type { InfiniteData, UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { pagedKeyOf, queryClient } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { useConnection, useOnline } from "@/data/api/connection";
import type { Job } from "@/data/outbox/kinds";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/data/api/queries";
import { changeHistory, messageQueue, type OutgoingMessage } from "../storage/messageQueue";

export type Entry =
    | { key: string; message: Message; job?: undefined }
    | { key: string; message?: undefined; job: Job<OutgoingMessage> };

/** Who is in a thread. Until that loads, and offline, the list of threads has the same to say. */
export function useThread(
    loanId: string,
): Pick<UseQueryResult<Thread>, "data" | "error" | "refetch"> {
    const { data, error, refetch } = useApiQuery("GET /loans/:id/thread", {
        params: { id: loanId },
    });
    const listed = queryClient
        .getQueryData<InfiniteData<Page<Thread>>>(pagedKeyOf("GET /threads"))
        ?.pages.flatMap(({ items }) => items)
        .find((thread) => thread.loanId === loanId);
    return { data: data ?? listed, error, refetch };
}

/** A thread, newest first: what waits on the phone, then what the server has. */
export function useThreadEntries(loanId: string): {
    history: PagedQuery<"GET /loans/:id/messages">;
    entries: Entry[];
} {
    const history = usePagedQuery("GET /loans/:id/messages", { params: { id: loanId } });
    const jobs = messageQueue.useJobs((outgoing) => outgoing.loanId === loanId);
    const { items } = history;

    // A reload fetches every page that is held, so a closed thread keeps only its newest.
    useEffect(
        () => () =>
            changeHistory(loanId, ({ pages, pageParams }) => ({
                pages: pages.slice(0, 1),
                pageParams: pageParams.slice(0, 1),
            })),
        [loanId],
    );

    const entries = useMemo((): Entry[] => {
        const arrived = new Set(items.map(({ clientId }) => clientId));
        const waiting = jobs.filter(({ payload }) => !arrived.has(payload.clientId)).reverse();
        return [
            ...waiting.map((job) => ({ key: job.id, job })),
            ...items.map((message) => ({ key: message.id, message })),
        ];
    }, [jobs, items]);
    return { history, entries };
}

/** Marks the thread as read up to `messageId`, while it is in front of the user. */
export function useMarkRead(loanId: string, messageId: string | undefined, focused: boolean): void {
    const online = useOnline();
    const foreground = useConnection((connection) => connection.foreground);
    useEffect(() => {
        if (!messageId || !focused || !online || !foreground) return;
        request("POST /loans/:id/messages/read", { params: { id: loanId }, body: { messageId } })
            .then(catchUp)
            // It stays unread, and is marked when the thread is next seen.
            .catch(() => {});
    }, [loanId, messageId, focused, online, foreground]);
}
