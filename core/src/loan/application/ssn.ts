const MASK = "***-**-";

/** Drops the dashes and spaces that people type or paste. A masked number is left alone. */
export function ssnDigits(typed: string): string {
    return isMaskedSsn(typed) ? typed : typed.replace(/[\s.\u2010-\u2015-]/g, "");
}

export function isMaskedSsn(value: unknown): boolean {
    return typeof value === "string" && /^\*{3}-\*{2}-\d{4}$/.test(value);
}

export function maskSsn(ssn: string): string {
    return MASK + ssnDigits(ssn).slice(-4);
}

export function formatSsn(ssn: string): string {
    return ssn.replace(/^(\d{3})(\d{2})(\d{4})$/, "$1-$2-$3");
}
