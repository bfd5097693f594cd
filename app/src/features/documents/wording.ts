import type { LoanDocument } from "@mortgage/core/api/documents";
import { NOTICE_NAMES, type DocumentStatus } from "@mortgage/core/documents/kinds";
import type { Role } from "@mortgage/core/loan/kinds";
import type { Mark } from "@/components/Badge";

const MARKS: Record<DocumentStatus, Mark> = {
    uploaded: { label: "In review", tone: "warn" },
    accepted: { label: "Accepted", tone: "good" },
    rejected: { label: "Rejected", tone: "bad" },
};

export const UPLOADERS: Record<Role, string> = {
    borrower: "the borrower",
    agent: "the agent",
    officer: "the loan officer",
};

export function markOf({ status, notice, acknowledgedAt }: LoanDocument): Mark {
    if (!notice) return MARKS[status];
    return acknowledgedAt
        ? { label: "Received", tone: "good" }
        : { label: "To confirm", tone: "warn" };
}

export function titleOf({ name, notice, uploaderRole }: LoanDocument): string {
    if (notice && (notice !== "other" || !name)) return NOTICE_NAMES[notice];
    return name ?? `File from ${UPLOADERS[uploaderRole]}`;
}
