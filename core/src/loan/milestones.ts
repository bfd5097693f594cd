import { isFinal, type LoanStatus } from "./status";

export const MAX_MILESTONES = 20;

export const MILESTONE_STATUSES = ["pending", "current", "done"] as const;
export type MilestoneStatus = (typeof MILESTONE_STATUSES)[number];

/** The status that completes a milestone. One that the officer adds is theirs to complete. */
export type DoneBy = LoanStatus | "officer";

/** Each is done once the loan reaches its `doneBy` status. */
export const DEFAULT_MILESTONES: readonly { name: string; doneBy: LoanStatus }[] = [
    { name: "Application", doneBy: "submitted" },
    { name: "First review", doneBy: "processing" },
    { name: "Processing", doneBy: "approved" },
    { name: "Underwriting", doneBy: "approved" },
    { name: "Final conditions", doneBy: "clear_to_close" },
    { name: "Closing", doneBy: "closed" },
];

/** Numbers an ordered list. The first that is not done is current, while the loan is open. */
export function withProgress<Step extends { doneAt: string | null; doneBy: DoneBy }>(
    steps: readonly Step[],
    loanStatus: LoanStatus,
): (Step & { order: number; status: MilestoneStatus; isClosing: boolean })[] {
    const current = isFinal(loanStatus) ? undefined : steps.find((step) => !step.doneAt);
    return steps.map((step, index) => ({
        ...step,
        order: index + 1,
        isClosing: step.doneBy === "closed",
        status: step.doneAt ? "done" : step === current ? "current" : "pending",
    }));
}
