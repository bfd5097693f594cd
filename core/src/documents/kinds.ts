/** The server stores only whole files. `uploading` and `failed` are states on the phone. */
export const DOCUMENT_STATUSES = ["uploaded", "accepted", "rejected"] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** What an officer can send to the borrower, who acknowledges its receipt. */
export const NOTICE_NAMES = {
    loan_estimate: "Loan Estimate",
    closing_disclosure: "Closing Disclosure",
    other: "Document from the lender",
} as const;
export type NoticeKind = keyof typeof NOTICE_NAMES;
export const NOTICE_KINDS = Object.keys(NOTICE_NAMES) as [NoticeKind, ...NoticeKind[]];

/** What a sent document wants of each borrower. */
export const ASKS = ["receipt", "signature"] as const;
export type Ask = (typeof ASKS)[number];

export function sentTitle(notice: NoticeKind, fileName: string): string {
    return notice === "other" ? fileName.replace(/\.\w+$/, "") : NOTICE_NAMES[notice];
}

export function signedName(fileName: string): string {
    return fileName.replace(/(\.pdf)?$/i, " (signed).pdf");
}

/** The agent reads a reason, so none of these says what the document holds. */
export const REJECT_REASONS = [
    "Too blurry or dark to read",
    "Part of the page is cut off",
    "Pages are missing",
    "Out of date",
    "Not signed",
    "Not the document asked for",
] as const;

export function scannedPageName(number: number): string {
    return `Scanned page ${number}.jpg`;
}

export function isScannedPageName(name: string): boolean {
    return /^Scanned page \d+\.jpg$/.test(name);
}
