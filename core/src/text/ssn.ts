import { type Reading, tidy } from "./reading";

/** Nine digits, however they are punctuated. */
export function readSsn(text: string): Reading<string> {
    const digits = tidy(text).replace(/[-. ]/g, "");
    return /^\d{9}$/.test(digits) ? { value: digits } : { problem: "Enter all nine digits" };
}

export function formatSsn(digits: string): string {
    return digits.replace(/^(\d{3})(\d\d)(\d{4})$/, "$1-$2-$3");
}
