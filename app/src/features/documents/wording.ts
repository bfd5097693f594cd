import type { LoanDocument } from "@mortgage/core/api/documents";
import type { Signing } from "@mortgage/core/api/signing";
import { NOTICE_NAMES, type DocumentStatus } from "@mortgage/core/documents/kinds";
import type { Role } from "@mortgage/core/loan/kinds";
import FileImage from "lucide-react-native/icons/file-image";
import FileText from "lucide-react-native/icons/file-text";
import type { Mark } from "@/components/Badge";
import type { Icon } from "@/components/Glyph";
import { sendingMark } from "@/features/signing/wording";

const MARKS: Record<DocumentStatus, Mark> = {
    uploaded: { label: "In review", tone: "warn" },
    accepted: { label: "Accepted", tone: "good" },
    rejected: { label: "Rejected", tone: "bad" },
};

export const UPLOADERS: Record<Role, string> = {
    borrower: "the borrower",
    agent: "the agent",
    officer: "the lender",
};

/** With `signing`, what the lender sent is marked for each person. */
export function markOf(
    { id, status, notice, asks, acknowledgedAt }: LoanDocument,
    signing?: Signing,
): Mark {
    if (!notice) return MARKS[status];
    const sending = signing?.sendings.find(({ documentId }) => documentId === id);
    const mark = signing && sending && sendingMark(sending, signing.you);
    if (mark) return mark;
    if (asks !== "receipt") return { label: "On file", tone: "neutral" };
    return acknowledgedAt
        ? { label: "Received", tone: "good" }
        : { label: "To confirm", tone: "warn" };
}

export function iconOf({ mime }: { mime: string }): Icon {
    return mime === "application/pdf" ? FileText : FileImage;
}

export function titleOf({ name, notice, uploaderRole }: LoanDocument): string {
    if (notice && (notice !== "other" || !name)) return NOTICE_NAMES[notice];
    return name ?? `File from ${UPLOADERS[uploaderRole]}`;
}

/** A scan, or a form that was signed here, is named after what it is for. */
export function repeatsTitle(fileName: string, title: string): boolean {
    const letters = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
    const stem = letters(fileName.replace(/\.\w+$/, ""));
    return stem !== "" && letters(title).startsWith(stem);
}
