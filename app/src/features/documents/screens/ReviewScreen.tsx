import type { LoanDocument } from "@mortgage/core/api/documents";
import { countOf } from "@mortgage/core/finance/money/format";
import CheckCheck from "lucide-react-native/icons/check-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

import { type ReactElement, useEffect, useState } from "react";
import { EmptyState } from "@/components/States";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { useApiQuery } from "@/data/api/queries";

import { replaceScreen, returnTo, setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { ClearToClosePrompt } from "@/features/conditions/components/ClearToClosePrompt";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { DocumentView } from "../components/DocumentView";
import { useArriving } from "../hooks/useArriving";

function NothingWaiting({ loanId }: { loanId: string }): ReactElement {
    const loan = useLoanConditions(loanId).data?.loan;
    const open = loan?.openConditions ?? 0;
    const arriving = useArriving(loanId);
    return (
        <StackScreen title="Review" subtitle={loan?.borrowerName}>
            {loan && <ClearToClosePrompt loan={loan} />}
            <EmptyState
                icon={arriving ? CloudUpload : CheckCheck}
                tone={arriving ? "accent" : "good"}
                title={arriving ?? "Nothing left to review"}
                message={
                    arriving
                        ? "The next one opens here when it arrives."
                        : open > 0
                          ? `The borrower still has ${countOf(open, "open condition")}.`
                          : undefined
                }
                action={{
                    label: "See the conditions",
                    kind: "tinted",
                    onPress: () => returnTo("Conditions", { loanId }),
                }}
            />
        </StackScreen>
    );
}

export default function ReviewScreen({ loanId, documentId }: ScreenProps<"Review">): ReactElement {
    const loan = useApiQuery("GET /loans/:id", { params: { id: loanId } });
    const judges = loan.data?.rights.includes("manage") ?? false;
    const [decided, setDecided] = useState<string[]>([]);
    const queue = useApiQuery("GET /loans/:id/documents", {
        params: { id: loanId },
        query: { only: "waiting" },
        enabled: judges || !documentId,
        persist: false,
    });
    const opened = useApiQuery("GET /documents/:id", {
        params: { id: documentId ?? "" },
        loanId,
        enabled: Boolean(documentId),
        persist: false,
    });
    // The list is reloaded after a verdict, but the next file need not wait for that.
    const waiting = queue.data?.items.filter(({ id }) => !decided.includes(id));
    const first = waiting?.[0]?.id;

    // The file is held by its id, so that a change in the queue cannot swap it under a thumb.
    useEffect(() => {
        if (!documentId && first) setScreenParams({ documentId: first });
    }, [documentId, first]);

    function moveOn({ id, conditionId }: LoanDocument): void {
        const rest = waiting?.filter((other) => other.id !== id) ?? [];
        const next = rest.find((other) => other.conditionId === conditionId) ?? rest[0];
        setDecided([...decided, id]);
        setScreenParams({ documentId: next?.id });
    }

    if (!documentId && waiting?.length === 0) return <NothingWaiting loanId={loanId} />;

    const next = judges && waiting?.find(({ id }) => id !== documentId);
    // With the loan itself lost, the general words say so.
    const removed = loan.data && {
        title: "This file was removed",
        message: "It was taken back, and is no longer on the loan.",
        action: next
            ? {
                  label: "Review the next file",
                  onPress: () => setScreenParams({ documentId: next.id }),
              }
            : { label: "See the documents", onPress: () => replaceScreen("Documents", { loanId }) },
    };
    const listed =
        opened.error?.status === 404 ? undefined : waiting?.find(({ id }) => id === documentId);
    const query = documentId
        ? { ...opened, data: opened.data ?? listed }
        : { ...queue, data: undefined };
    return (
        <QueryScreen title="Document" query={query} gone={removed}>
            {(document: LoanDocument) => (
                <DocumentView
                    key={document.id}
                    document={document}
                    onDecided={() => moveOn(document)}
                />
            )}
        </QueryScreen>
    );
}
