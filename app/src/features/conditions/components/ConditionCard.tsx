import type { Condition } from "@mortgage/core/api/conditions";
import { NEUTRAL_TITLE, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { countOf } from "@mortgage/core/finance/money/format";
import Lock from "lucide-react-native/icons/lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import type { Mark } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";
import { useArriving } from "@/features/documents/hooks/useArriving";
import { uploads } from "@/features/documents/storage/uploads";
import { useFlagged } from "@/features/reading/hooks/useReadings";
import { navigate } from "@/navigation/navigate";
import { firstName } from "@/utils/names";
import { CONDITION_LOOKS, dueMark } from "../wording";

function useUnsentMark({ id: conditionId, loanId }: Condition): Mark | null {
    const arriving = useArriving(loanId, conditionId);
    const jobs = uploads.useJobs((upload) => upload.conditionId === conditionId);
    const refused = jobs.filter(({ state }) => state === "refused").length;
    if (refused > 0) return { label: `${countOf(refused, "file")} failed`, tone: "bad" };
    const label = jobs.length > 0 ? `${countOf(jobs.length, "file")} to send` : arriving;
    return label ? { label, tone: "warn" } : null;
}

function detailOf({ status, detail, waiting }: Condition): string {
    if (status === "submitted") return `Submitted, ${countOf(waiting, "file")}`;
    return waitsForBorrower(status) ? detail : "";
}

/** A generated title says whose it is already. */
function ownerMarks({ title, whoName }: Condition): Mark[] {
    const name = whoName && firstName(whoName);
    return name && !title.includes(`: ${name}`) ? [{ label: `For ${name}`, tone: "accent" }] : [];
}

interface ConditionCardProps {
    condition: Condition;
    /** In place of opening it. */
    onPress?: () => void;
}

export function ConditionCard({ condition, onPress }: ConditionCardProps): ReactElement {
    const { id, loanId, title, status, rejectReason, waiting } = condition;
    const { icon, tone } = CONDITION_LOOKS[status];
    const isFlagged = useFlagged(loanId).some(({ conditionId }) => conditionId === id);
    const inReview: Mark | null =
        status === "rejected" && waiting > 0
            ? { label: `${countOf(waiting, "file")} in review`, tone: "neutral" }
            : null;
    const rejected: Mark | null =
        rejectReason === null ? null : { label: `Rejected: ${rejectReason}`, tone: "bad" };
    const marks = [rejected, dueMark(condition), inReview, useUnsentMark(condition)].filter(
        (mark) => mark !== null,
    );
    const unmarked = marks.length === 0;
    return (
        <ListCard
            icon={isFlagged && status === "submitted" ? TriangleAlert : icon}
            tone={tone}
            title={title}
            marks={[...ownerMarks(condition), ...marks]}
            detail={unmarked || status === "submitted" ? detailOf(condition) : undefined}
            excerpt={unmarked}
            onPress={onPress ?? (() => navigate("Upload", { loanId, conditionId: id }))}
        />
    );
}

/** One line for the open conditions whose words an agent may not read. The most urgent comes first. */
export function WithheldConditions({ conditions }: { conditions: Condition[] }): ReactElement {
    const due = dueMark(conditions[0]);
    return (
        <ListCard
            icon={Lock}
            tone="neutral"
            title={countOf(conditions.length, NEUTRAL_TITLE.toLowerCase())}
            marks={due ? [due] : []}
            detail="Between your client and the lender"
        />
    );
}
