import { accountMay } from "@mortgage/core/loan/rights";
import type { ReactElement } from "react";
import type { Gone } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { filesAfter } from "@/features/review/order";
import { FetchAhead } from "@/features/review/components/FetchAhead";
import { QueueEnd } from "@/features/review/components/QueueEnd";
import { type ReviewQueue, useReviewQueue } from "@/features/review/hooks/useReviewQueue";
import { QueryScreen } from "@/features/shell/StackScreen";
import { replaceScreen } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { DocumentView } from "../components/DocumentView";

const FILES_AHEAD = 2;

function goneWords(queue: ReviewQueue, loanId?: string): Gone {
    const next = { label: "Review the next file", onPress: () => queue.skip() };
    if (!loanId) {
        return {
            title: "This file is no longer here",
            message: "It was taken back, or you are no longer on its loan.",
            action: queue.waiting.length > 0 ? next : { ...next, label: "Go on" },
        };
    }
    return {
        title: "This file was removed",
        message: "It was taken back, and is no longer on the loan.",
        action:
            queue.waiting.length > 0
                ? next
                : {
                      label: "See the documents",
                      onPress: () => replaceScreen("Documents", { loanId }),
                  },
    };
}

/** One file. For staff it leads on through what waits on its loan or, with no `loanId`, on all of theirs. */
export default function ReviewScreen({
    loanId,
    documentId,
}: Partial<ScreenProps<"Review">>): ReactElement {
    const isStaff = accountMay(useUser(), "lend");
    const queue = useReviewQueue({ loanId, documentId, enabled: isStaff });
    const opened = useApiQuery("GET /documents/:id", {
        params: { id: documentId ?? "" },
        loanId,
        enabled: Boolean(documentId),
        persist: false,
    });
    if (!documentId && (queue.isDone || !isStaff))
        return <QueueEnd queue={queue} loanId={loanId} />;

    const listed =
        opened.error?.status === 404
            ? undefined
            : queue.waiting.find(({ id }) => id === documentId);
    const shown = opened.data ?? listed;
    const held = listed ? [listed] : [];
    if (shown) held.push(...filesAfter(queue.waiting, shown, FILES_AHEAD));
    return (
        <>
            <QueryScreen
                title="Document"
                query={
                    documentId ? { ...opened, data: shown } : { ...queue.query, data: undefined }
                }
                gone={goneWords(queue, loanId)}
            >
                {(document) => (
                    <DocumentView
                        key={document.id}
                        document={document}
                        reviewer={opened.data?.reviewer}
                        queue={isStaff && !document.notice ? queue : undefined}
                    />
                )}
            </QueryScreen>
            {held.map((file) => (
                <FetchAhead key={file.id} document={file} />
            ))}
        </>
    );
}
