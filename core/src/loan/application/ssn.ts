import { readSsn } from "../../text/ssn";

/** Nine digits if the text holds them, and otherwise the text. */
export function ssnDigits(typed: string): string {
    const reading = readSsn(typed);
    return "value" in reading ? reading.value : typed;
}

export function isMaskedSsn(value: unknown): boolean {
    return typeof value === "string" && /^\*{3}-\*{2}-\d{4}$/.test(value);
}

export function maskSsn(ssn: string): string {
    return `***-**-${ssnDigits(ssn).slice(-4)}`;
}

/** Undefined where a mask hides what would tell. */
export function isSameSsn(one = "", other = ""): boolean | undefined {
    if (!one || !other || maskSsn(one) !== maskSsn(other)) return false;
    return isMaskedSsn(one) || isMaskedSsn(other) ? undefined : ssnDigits(one) === ssnDigits(other);
}
