import { useEffect, useState } from "react";
import { drafts, stepsOf } from "../storage/drafts";
import { pullDraft } from "../storage/sync";
import { type ApiError, toApiError } from "@/data/api/errors";
import { useConnection, useOnline } from "@/data/api/connection";
import { useIsLoanLost } from "@/data/changes/lostLoans";
import { onStale } from "@/data/changes/staleQueries";
import { currentDraft } from "../draftAnswers";
import { takePrefill } from "../prefill";

const PATIENCE_MS = 2500;

/** Fetches what other devices saved. A phone with nothing yet waits for that, but not for long. */
export function useOpenDraft(): { opened: boolean; refusal: ApiError | null } {
    const online = useOnline();
    const foreground = useConnection((state) => state.foreground);
    const [opened, setOpened] = useState(
        () => stepsOf(currentDraft()).length > 0 && !currentDraft().prefill,
    );
    const [refusal, setRefusal] = useState<ApiError | null>(null);

    const loanId = drafts.useStore(({ value }) => value.loanId);
    useEffect(() => {
        if (!loanId) return undefined;
        function refuse(caught: unknown): void {
            const error = toApiError(caught);
            if (error.code === "loan_open") setRefusal(error);
        }
        return onStale("GET /loans/:id/application", loanId, () => void pullDraft().catch(refuse));
    }, [loanId]);

    useEffect(() => {
        if (!foreground) return undefined;
        let current = true;
        function open(): void {
            if (!current) return;
            void takePrefill();
            setOpened(true);
        }
        function refuse(caught: unknown): void {
            const error = toApiError(caught);
            if (error.temporary) return open();
            if (current) setRefusal(error);
            void drafts.update((draft) => ({ ...draft, prefill: undefined }));
        }
        const timer = setTimeout(open, online ? PATIENCE_MS : 0);
        if (online)
            void pullDraft()
                .then(open, refuse)
                .finally(() => clearTimeout(timer));
        return () => {
            current = false;
            clearTimeout(timer);
        };
    }, [online, foreground]);

    const isLost = useIsLoanLost(loanId ?? undefined);
    useEffect(() => {
        // If this fails, the next save finds out.
        if (isLost) pullDraft().catch(() => {});
    }, [isLost]);

    return { opened, refusal };
}
