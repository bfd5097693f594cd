import { LONGEST_TYPED, type Reading, tidy } from "./reading";

const NOT_AN_AMOUNT = { problem: "Enter an amount like 300,000" };
const NOT_A_PERCENT = { problem: "Enter a percentage like 6.5" };
const NOT_A_NUMBER = { problem: "Enter a number like 37.5" };
const NOT_A_COUNT = { problem: "Enter a whole number" };

const POWERS: Record<string, number> = { k: 3, thousand: 3, m: 6, mm: 6, mil: 6, million: 6 };

const AMOUNT =
    /^(-)? ?(?:us ?\$|usd|\$)? ?(-)? ?([\d.,' ]*?) ?(k|thousand|mm?|mil|million)? ?(?:\$|usd|dollars?)?$/;
const PLAIN = /^(?:\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([, '])\d{3}(?:\1\d{3})*(?:\.\d*)?$/;
const GROUPED_ABROAD = /^[1-9]\d{0,2}([. ])\d{3}(?:\1\d{3})*(?:,\d{1,2})?$/;

/** The digits with at most a decimal point. `scaled` says that a k or an m follows. */
function readDigits(digits: string, scaled: boolean): Reading<string> {
    if (!scaled && /^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
        return { problem: `Is that ${digits.replace(".", ",")}? Use a comma for thousands` };
    }
    if (PLAIN.test(digits)) return { value: digits };
    if (GROUPED.test(digits)) return { value: digits.replace(/[, ']/g, "") };
    if (GROUPED_ABROAD.test(digits)) {
        return { value: digits.replace(/[. ]/g, "").replace(",", ".") };
    }
    if (/^\d+,\d{1,2}$/.test(digits)) {
        // "300,00" is as likely to be 300,000 with a zero missing as 300.00.
        return scaled
            ? { value: digits.replace(",", ".") }
            : { problem: "Put three digits after a comma, or use a point for cents" };
    }
    return /\d/.test(digits) ? { problem: "Check the commas and points" } : NOT_AN_AMOUNT;
}

/** Dollars from `$300,000`, `300 000`, `300k`, `1.2m` or a loss's `(500)`. Limits are the schema's business. */
export function readAmount(text: string): Reading<number> {
    if (text.length > LONGEST_TYPED) return NOT_AN_AMOUNT;
    const match = AMOUNT.exec(
        tidy(text)
            .replaceAll("\u2019", "'")
            .replace(/^\$?\((.*)\)$/, "-$1"),
    );
    if (!match || (match[1] && match[2])) return NOT_AN_AMOUNT;
    const [, minusBefore, minusAfter, digits, scale] = match;
    const reading = readDigits(digits, Boolean(scale));
    if ("problem" in reading) return reading;
    // Shifting the point in the text keeps 1.1k exact, where 1.1 * 1000 is not.
    const size = Number(`${reading.value}e${scale ? POWERS[scale] : 0}`);
    return { value: (minusBefore || minusAfter) && size > 0 ? -size : size };
}

/** A small number from `6.5`, `6,5`, `6 1/2` or `6½`. */
export function readDecimal(text: string): Reading<number> {
    if (text.length > LONGEST_TYPED) return NOT_A_NUMBER;
    // Normalising would turn 6½ into 61⁄2.
    const bare = tidy(text.replace(/[\u00bc-\u00be\u215b-\u215e]/g, " $&")).replace("\u2044", "/");
    const [, whole = "0", above, below] = /^(?:(\d+)[ -])?([1-7])\/([248])$/.exec(bare) ?? [];
    if (Number(above) < Number(below)) {
        return { value: Number(whole) + Number(above) / Number(below) };
    }
    const decimal = bare.replace(",", ".");
    return PLAIN.test(decimal.replace(/^-/, "")) ? { value: Number(decimal) || 0 } : NOT_A_NUMBER;
}

export function readPercent(text: string): Reading<number> {
    const reading = readDecimal(text.replace(/(?:[%\uff05]|percent)(?=[^\p{L}\p{N}%]*$)/iu, ""));
    return "value" in reading ? reading : NOT_A_PERCENT;
}

export function readCount(text: string): Reading<number> {
    if (text.length > LONGEST_TYPED) return NOT_A_COUNT;
    const bare = tidy(text).replace(/\.0{0,2}$/, "");
    return /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)$/.test(bare)
        ? { value: Number(bare.replaceAll(",", "")) }
        : NOT_A_COUNT;
}

/** `6.5%`, with no more decimals than it needs. */
export function formatPercent(percent: number, mostDecimals = 3): string {
    return `${Number(percent.toFixed(mostDecimals))}%`;
}
