import { countOf } from "@mortgage/core/finance/money/format";
import CheckCheck from "lucide-react-native/icons/check-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { EmptyState } from "@/components/States";
import { ClearToClosePrompt } from "@/features/conditions/components/ClearToClosePrompt";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { useArriving } from "@/features/documents/hooks/useArriving";
import { StackScreen } from "@/features/shell/StackScreen";
import { returnTo } from "@/navigation/navigate";
import { UndoButton } from "./UndoButton";
import type { ReviewQueue } from "../hooks/useReviewQueue";

const NEXT_OPENS = "The next one opens here when it arrives.";

interface EndProps extends Partial<ComponentProps<typeof EmptyState>> {
    queue: ReviewQueue;
    subtitle?: string;
    prompt?: ReactNode;
}

function End({ queue, subtitle, prompt, ...state }: EndProps): ReactElement {
    return (
        <StackScreen
            title="Review"
            subtitle={subtitle}
            footer={queue.lastJudged && <UndoButton queue={queue} />}
        >
            {prompt}
            {queue.total > 0 ? (
                <EmptyState
                    icon={SkipForward}
                    title={`You skipped ${countOf(queue.total, "file")}`}
                    message="Nothing else waits for you."
                    action={{ label: "Review what you skipped", onPress: queue.backToSkipped }}
                />
            ) : (
                <EmptyState
                    icon={CheckCheck}
                    tone="good"
                    title="Nothing left to review"
                    {...state}
                />
            )}
        </StackScreen>
    );
}

function EndOfLoan({ queue, loanId }: { queue: ReviewQueue; loanId: string }): ReactElement {
    const loan = useLoanConditions(loanId).data?.loan;
    const open = loan?.openConditions ?? 0;
    const arriving = useArriving(loanId);
    return (
        <End
            queue={queue}
            subtitle={loan?.borrowerName}
            prompt={loan && <ClearToClosePrompt loan={loan} />}
            message={
                open > 0 ? `The borrower still has ${countOf(open, "open condition")}.` : undefined
            }
            {...(arriving && {
                icon: CloudUpload,
                tone: "accent",
                title: arriving,
                message: NEXT_OPENS,
            })}
            action={{
                label: "See the conditions",
                kind: "tinted",
                onPress: () => returnTo("Conditions", { loanId }),
            }}
        />
    );
}

export function QueueEnd({ queue, loanId }: { queue: ReviewQueue; loanId?: string }): ReactElement {
    if (loanId) return <EndOfLoan queue={queue} loanId={loanId} />;
    return (
        <End
            queue={queue}
            message={NEXT_OPENS}
            action={{
                label: "See your pipeline",
                kind: "tinted",
                onPress: () => returnTo("Pipeline"),
            }}
        />
    );
}
