import { latin1 } from "../text/bytes";
import { MAX_FILE_BYTES, type FileProblem } from "./limits";

const EXTENSIONS = {
    "application/pdf": "pdf",
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/heic": "heic",
} as const;
export type FileKind = keyof typeof EXTENSIONS;

/** Some banks' downloads have headers or a scrap of HTML before or after the PDF. */
const PDF_WRAPPING = 64 * 1024;
const HEIC_BRAND = /^ftyp(heic|heix|hevc|hevx|mif1|msf1)/;
const LONGEST_NAME = 100;

/** Where the PDF begins, or -1. */
export function pdfStart(bytes: Uint8Array): number {
    return latin1(bytes.subarray(0, PDF_WRAPPING)).search(/%PDF-\d/);
}

/** Readers open half a PDF and show what there is, so the end mark is the only sign of a cut. */
function pdfIsWhole(bytes: Uint8Array): boolean {
    const tail = latin1(bytes.subarray(-PDF_WRAPPING));
    const end = tail.lastIndexOf("%%EOF");
    return end >= 0 && !/\d obj\b/.test(tail.slice(end));
}

function kindOf(bytes: Uint8Array): FileKind | null {
    const head = latin1(bytes.subarray(0, 12));
    if (head.startsWith("\xff\xd8\xff")) return "image/jpeg";
    if (head.startsWith("\x89PNG\r\n\x1a\n")) return "image/png";
    if (HEIC_BRAND.test(head.slice(4))) return "image/heic";
    return !head.startsWith("PK") && pdfStart(bytes) >= 0 ? "application/pdf" : null;
}

export type FileCheck = { kind: FileKind; problem?: undefined } | { problem: FileProblem };

/** What can be told of a file without decoding it. Its name and declared type play no part. */
export function checkFile(bytes: Uint8Array): FileCheck {
    if (bytes.length === 0) return { problem: "file_empty" };
    if (bytes.length > MAX_FILE_BYTES) return { problem: "file_too_large" };
    const kind = kindOf(bytes);
    if (!kind) return { problem: "file_wrong_kind" };
    return kind === "application/pdf" && !pdfIsWhole(bytes)
        ? { problem: "file_damaged" }
        : { kind };
}

/** Text as one name that any system can save: no folders, hidden characters or reserved signs. */
export function safeName(text: string, fallback: string): string {
    const plain = text
        .normalize("NFC")
        .replace(/[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069<>:"/\\|?*\s]+/g, " ");
    const name = [...plain]
        .slice(0, LONGEST_NAME)
        .join("")
        .replace(/^[. ]+|[. ]+$/g, "");
    return name || fallback;
}

/** The name that a file came with, ending as its real kind does. */
export function fileNameFor(given: string, kind: FileKind): string {
    const stem = given.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, "");
    return `${safeName(stem, "Document")}.${EXTENSIONS[kind]}`;
}
