import { stepsOf } from "@/features/application/storage/drafts";
import { useVisibleDraft } from "./useVisibleDraft";
import { useWizard } from "./useWizard";

/**
 * Counts as the wizard does, for which a signed step is open again once the answers change. Until
 * its rules load, the signed step is left out.
 */
export function useStepsDone(): number {
    const draft = useVisibleDraft();
    const wizard = useWizard(Boolean(draft.steps[6]?.complete));
    return stepsOf(draft).filter(
        ({ step, complete }) => complete && (step !== 6 || wizard?.isDone(step, draft)),
    ).length;
}
