import { useEffect, useState } from "react";
import type { isDone } from "@/features/application";
import { drafts, stepsOf } from "@/features/application/storage/drafts";

/**
 * Counts as the wizard does, for which a signed step is open again once the answers change. Its
 * rules are too large for start-up, so until they load the signed step is left out.
 */
export function useStepsDone(): number {
    const draft = drafts.useStore(({ value }) => value);
    const [wizard, setWizard] = useState<{ isDone: typeof isDone }>();
    const signed = draft.steps[6]?.complete;
    useEffect(() => {
        if (signed) import("@/features/application").then(setWizard, () => {});
    }, [signed]);
    return stepsOf(draft).filter(
        ({ step, complete }) => complete && (step !== 6 || wizard?.isDone(step, draft)),
    ).length;
}
