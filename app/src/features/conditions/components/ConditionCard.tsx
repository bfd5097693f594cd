import type { Condition } from "@mortgage/core/api/conditions";
import { waitsForBorrower } from "@mortgage/core/conditions/rules";
import { formatPages } from "@mortgage/core/documents/limits";
import { countOf } from "@mortgage/core/finance/money/format";
import type { ReactElement } from "react";
import type { Mark } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";
import { useArriving } from "@/features/documents/hooks/useArriving";
import { uploads } from "@/features/documents/storage/uploads";
import { navigate } from "@/navigation/navigate";
import { CONDITION_LOOKS, dueMark } from "../wording";

function useUnsentMark({ id: conditionId, loanId }: Condition): Mark | null {
    const arriving = useArriving(loanId, conditionId);
    const jobs = uploads.useJobs((upload) => upload.conditionId === conditionId);
    const refused = jobs.filter(({ state }) => state === "refused").length;
    if (refused > 0) return { label: `${countOf(refused, "file")} failed`, tone: "bad" };
    const label = jobs.length > 0 ? `${countOf(jobs.length, "file")} to send` : arriving;
    return label ? { label, tone: "warn" } : null;
}

function detailOf({ status, detail, pages }: Condition): string {
    if (status === "submitted") return `Submitted, ${formatPages(pages)}`;
    return waitsForBorrower(status) ? detail : "";
}

interface ConditionCardProps {
    condition: Condition;
    open?: typeof navigate;
}

export function ConditionCard({ condition, open = navigate }: ConditionCardProps): ReactElement {
    const { id, loanId, title, status, rejectReason, waiting } = condition;
    const { icon, tone } = CONDITION_LOOKS[status];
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
            icon={icon}
            tone={tone}
            title={title}
            marks={marks}
            detail={unmarked || status === "submitted" ? detailOf(condition) : undefined}
            excerpt={unmarked}
            onPress={() => open("Upload", { loanId, conditionId: id })}
        />
    );
}
