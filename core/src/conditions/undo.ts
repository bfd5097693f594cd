import { pageLimitProblem } from "../documents/limits";
import type { LoanStatus } from "../loan/status";
import type { Answer, Decisions } from "./standing";

/** What has become of a file and its condition since a verdict on it. */
export interface SinceVerdict {
    /** The loan's version and status at the verdict. */
    version: number;
    statusThen: LoanStatus;
    status: LoanStatus;
    file: Answer;
    condition?: Decisions & {
        pages: number;
        /** The loan's versions at its latest verdict, and when its latest delivery began. */
        lastVerdict: number;
        lastDelivery: number;
    };
}

/** Why a verdict can no longer be taken back: something that came later rests on it. */
export function undoObstacle({
    version,
    statusThen,
    status,
    file,
    condition,
}: SinceVerdict): string | undefined {
    if (status === "clear_to_close" && statusThen !== status)
        return "The loan has since been marked clear to close.";
    if (!condition) return undefined;
    if (condition.openedAt > version) return "Its condition has since been reopened.";
    if (condition.lastVerdict > version)
        return "Another file for its condition has since been reviewed.";
    if ((condition.clearedAt ?? 0) > version) return "Its condition has since been cleared.";
    if (file.status !== "rejected") return undefined;
    if (condition.lastDelivery >= version) return "A new copy has since been sent.";
    const counts = !file.longFile && file.begunAt >= condition.openedAt;
    return counts && pageLimitProblem(condition.pages, file.pages)
        ? "Its condition no longer has room for its pages."
        : undefined;
}
