/** What typed text means, or why that cannot be told. */
export type Reading<Value> = { value: Value } | { problem: string };

/** No amount, rate or date is this long, and the patterns need not see what is. */
export const LONGEST_TYPED = 64;

/** Text without what pasting adds: wide digits, odd spaces and dashes, direction marks, case. */
export function tidy(text: string): string {
    return text
        .normalize("NFKC")
        .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, "")
        .replace(/[\u2010-\u2015\u2212]/g, "-")
        .replace(/\s+/g, " ")
        .trim()
        .toLowerCase();
}
