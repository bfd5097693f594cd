import type { LoanDocument } from "@mortgage/core/api/documents";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useShortcuts } from "@/device/controls/shortcuts";
import type { ReviewQueue } from "../hooks/useReviewQueue";

interface UndoButtonProps {
    queue: ReviewQueue;
    /** The sitting's last verdict unless given. */
    judged?: LoanDocument;
}

export function UndoButton({
    queue,
    judged = queue.lastJudged,
}: UndoButtonProps): ReactElement | null {
    const { run, pending, online } = queue.undo;
    useShortcuts({ u: judged && online && (() => run(judged)) });
    if (!judged) return null;
    const label = judged.status === "rejected" ? "Undo reject" : "Undo accept";
    return (
        <Button
            kind="text"
            size="small"
            icon={Undo2}
            label={label}
            aria-label={`${label}: ${judged.name}`}
            busy={pending}
            disabled={!online}
            // Never where Accept was, so that one tap too many takes nothing back.
            style={{ alignSelf: "flex-start" }}
            onPress={() => run(judged)}
        />
    );
}
