import { draftFrom } from "@mortgage/core/loan/application/steps";
import { type ReactElement, useMemo } from "react";
import { useApiQuery } from "@/data/api/queries";
import { VerdictCard } from "@/features/qualifying/components/VerdictCard";
import { navigate } from "@/navigation/navigate";
import { goTo, REVIEW } from "../draftAnswers";
import { completeSteps, useDraftStanding } from "../hooks/useDraftStanding";
import { stepsOf, type StoredDraft } from "../storage/drafts";

export function openReview(): void {
    goTo(REVIEW);
    navigate("Application");
}

interface DraftVerdictProps {
    loanId: string | null;
    draft: StoredDraft;
}

/** For Loan home. It reads the server's copy of a draft that this phone has not opened. */
export function DraftVerdict({ loanId, draft }: DraftVerdictProps): ReactElement | null {
    const own = useMemo(() => stepsOf(draft), [draft]);
    const saved = useApiQuery("GET /loans/:id/application", {
        params: { id: loanId ?? "" },
        enabled: loanId !== null && own.length === 0,
    }).data;
    const steps = own.length === 0 && saved && !saved.submittedAt ? saved.items : own;
    const answers = useMemo(() => draftFrom(steps), [steps]);
    const standing = useDraftStanding(
        answers,
        completeSteps(steps, steps === own ? draft : saved!),
    );
    return (
        standing && (
            <VerdictCard standing={standing} detail="See where you stand" onPress={openReview} />
        )
    );
}
