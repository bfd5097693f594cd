import type { LoanDocument } from "@mortgage/core/api/documents";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { toast, toastError } from "@/components/toast";
import { request } from "@/data/api/client";
import { type Action, useAction } from "@/data/api/mutations";
import { type PagedQuery, usePagedQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { nextFile } from "../order";

/** With fewer than this left, the queue's next page is fetched. */
const RUNNING_LOW = 3;

export interface ReviewQueue {
    query: PagedQuery<"GET /review-queue">;
    /** What has loaded of the files that wait, without those skipped. */
    waiting: LoanDocument[];
    /** With those skipped. */
    total: number;
    /** Nothing waits that has not been skipped. */
    isDone: boolean;
    /** The file as this sitting's last verdict left it. */
    lastJudged?: LoanDocument;
    /** Takes the file as the verdict left it. */
    decided: (judged: LoanDocument) => void;
    /** With no file, it leaves the open one, which has gone. */
    skip: (document?: LoanDocument) => void;
    backToSkipped: () => void;
    undo: Action<LoanDocument, void>;
}

interface Scope {
    /** Left out for every loan. */
    loanId?: string;
    documentId?: string;
    enabled: boolean;
}

function without(id: string): (files: LoanDocument[]) => LoanDocument[] {
    return (files) => files.filter((file) => file.id !== id);
}

/** The open file is held by its id, in the screen's params, so that no change in the queue can swap it under a thumb. */
export function useReviewQueue({ loanId, documentId, enabled }: Scope): ReviewQueue {
    const navigation = useNavigation<{ setParams: (params: object) => void }>();
    const query = usePagedQuery("GET /review-queue", {
        query: loanId ? { loanId } : {},
        enabled,
        persist: false,
    });
    const [judged, setJudged] = useState<LoanDocument[]>([]);
    /** Judged here or found gone, and perhaps still in the list until that has reloaded. */
    const [settling, setSettling] = useState<LoanDocument[]>([]);
    const [skipped, setSkipped] = useState<LoanDocument[]>([]);
    const listed = query.items.filter(({ id }) => !settling.some((file) => file.id === id));
    const waiting = listed.filter(({ id }) => !skipped.some((file) => file.id === id));
    const first = waiting[0]?.id;

    // A reply can come after the officer has gone on to another file.
    const latest = useRef({ documentId, waiting });
    useLayoutEffect(() => void (latest.current = { documentId, waiting }));
    const open = (id?: string): void => navigation.setParams({ documentId: id });

    useEffect(() => {
        if (!documentId && first) navigation.setParams({ documentId: first });
    }, [navigation, documentId, first]);
    const needsMore = waiting.length < RUNNING_LOW && query.hasNextPage && !query.error;
    useEffect(() => {
        if (needsMore) query.loadMore();
    });

    // It has no idempotency key: a repeat is harmless, and a kept one would swallow the undo of a later verdict.
    const undo = useAction(
        async ({ id, status }: LoanDocument) => {
            const from = status === "rejected" ? "rejected" : "accepted";
            await request("POST /documents/:id/review/undo", { params: { id }, body: { from } });
            await catchUp();
            for (const change of [setJudged, setSettling, setSkipped]) change(without(id));
            open(id);
        },
        {
            onError(error, { id }) {
                if (error.temporary) return toastError(error);
                toast({ title: "That can't be undone", body: error.message, tone: "bad" });
                setJudged(without(id));
            },
        },
    );

    return {
        query,
        waiting,
        total: (query.data?.pages[0].total ?? 0) - (query.items.length - listed.length),
        isDone: query.data !== undefined && !first && !query.hasNextPage,
        lastJudged: judged.at(-1),
        decided(file) {
            setJudged((files) => [...without(file.id)(files), file]);
            setSettling((files) => [...files, file]);
            void catchUp().then(() =>
                setSettling((files) => files.filter((each) => each !== file)),
            );
            if (latest.current.documentId === file.id)
                open(nextFile(latest.current.waiting, file)?.id);
        },
        skip(file) {
            if (file?.status === "uploaded") setSkipped((files) => [...files, file]);
            const gone = file ? undefined : waiting.find(({ id }) => id === documentId);
            if (gone) setSettling((files) => [...files, gone]);
            open(
                nextFile(
                    waiting.filter(({ id }) => id !== documentId),
                    file,
                )?.id,
            );
        },
        backToSkipped: () => setSkipped([]),
        undo,
    };
}
