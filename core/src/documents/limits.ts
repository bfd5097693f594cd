import { countOf } from "../finance/money/format";

export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 15 * MEGABYTE;
/** PDF pages and photos of one condition, not counting rejected files. */
export const MAX_CONDITION_PAGES = 20;
/** For a document of the loan. */
export const MAX_FILE_PAGES = 200;
export const MAX_DELIVERY_FILES = 200;
export const MAX_LOAN_FILES = 1000;
export const MAX_MEGAPIXELS = 52;
/** For HEIC and progressive pictures, which cannot be decoded a strip at a time. */
export const MAX_WHOLE_MEGAPIXELS = 26;
export const MAX_PHOTO_SIDE = 30_000;

export function formatSize(bytes: number): string {
    return bytes < MEGABYTE
        ? `${Math.max(1, Math.round(bytes / 1024))} KB`
        : `${Number((bytes / MEGABYTE).toFixed(1))} MB`;
}

export function formatPages(pages: number): string {
    return countOf(pages, "page");
}

/** Why a file is turned down, in the same words on the phone and from the server. */
export const FILE_PROBLEMS = {
    file_empty: "This file is empty. Download or scan it again.",
    file_too_large: `This file is over ${formatSize(MAX_FILE_BYTES)}. Scan the pages instead, or split it into smaller files.`,
    file_wrong_kind:
        "This isn't a PDF, JPG or PNG. Save or print it as a PDF, or scan it, and send that.",
    file_damaged: "This file is cut off or damaged. Download or scan it again.",
    file_locked:
        "This PDF needs a password to open. Open it, print it to a new PDF, and send that one.",
    file_too_many_pixels:
        "This photo has too many megapixels. Take it at the camera's normal size, or scan the page.",
    file_too_many_pages: `This PDF has over ${MAX_FILE_PAGES} pages. Send only the pages that are needed.`,
    file_dynamic_form:
        "This form shows only in Adobe Acrobat Reader. Open it there, print it to a new PDF or scan a paper copy, and send that.",
    file_portfolio:
        "This PDF is a portfolio with other files inside. Open it in Adobe Acrobat Reader, save each file, and send those.",
    file_not_signable:
        "Only an ordinary PDF can be sent for signature. Print this file to a new PDF, and send that.",
    file_too_complex: "This file is too complex to open. Print it to a new PDF, or scan it.",
} as const;
export type FileProblem = keyof typeof FILE_PROBLEMS;

/** Why these pages don't fit a condition that already has `used`, or null if they do. */
export function pageLimitProblem(used: number, adding: number): string | null {
    const left = MAX_CONDITION_PAGES - used;
    if (adding <= left) return null;
    if (used === 0)
        return `This has ${formatPages(adding)}, and an item holds ${MAX_CONDITION_PAGES}.`;
    return left > 0
        ? `This has ${formatPages(adding)}, and the item has room for ${left} of its ${MAX_CONDITION_PAGES}.`
        : `This item already has its ${MAX_CONDITION_PAGES} pages. Remove a file that is still in review, or ask the loan officer to add another item.`;
}
