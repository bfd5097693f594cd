import { format, parseISO } from "date-fns";
import type { Wants } from "../../conditions/wants";
import { daysBetween, formatDay, type Day } from "../../time/days";
import { PAPER_NAMES, type PaperKind } from "../kinds";
import type { Paper } from "../reading";

/** A day more than is asked for, since someone paid monthly may have no newer one. */
const STUB_DAYS = 31;
/** A month, and the time that the next statement takes to come. */
const MONTHLY_DAYS = 60;
const QUARTERLY_DAYS = 125;

function daysAllowed({ kind, period, words }: Paper): number | undefined {
    if (kind === "pay_stub") return STUB_DAYS;
    if (kind === "mortgage_statement") return MONTHLY_DAYS;
    if (kind !== "bank_statement") return undefined;
    const isMonthly = period
        ? daysBetween(period.from, period.until) < 45
        : words.includes("checking");
    return isMonthly ? MONTHLY_DAYS : QUARTERLY_DAYS;
}

export function isOld(paper: Paper, today: Day): boolean {
    return paper.date !== null && daysBetween(paper.date, today) > (daysAllowed(paper) ?? Infinity);
}

export function describeOld({ kind, date }: Paper, today: Day): string {
    const days = daysBetween(date!, today);
    const when =
        days < 62 ? formatDay(date!) : format(parseISO(date!), days < 300 ? "MMMM" : "MMMM yyyy");
    return kind === "pay_stub"
        ? `This stub is from ${when}; send one from the last 30 days.`
        : `This statement is from ${when}; send the latest one.`;
}

export function hasExpired({ kind, date }: Paper, today: Day): boolean {
    return (kind === "photo_id" || kind === "insurance") && date !== null && date < today;
}

export function describeExpired({ kind, date }: Paper): string {
    return kind === "photo_id"
        ? `This ID expired on ${formatDay(date!)}; send one that is still valid.`
        : `This policy ended on ${formatDay(date!)}; send the current one.`;
}

/** The day from which last year's form can be expected: W-2s go out in January, and a return can wait until October. */
const DUE: Partial<Record<PaperKind, string>> = {
    w2: "02-15",
    "1099": "02-15",
    tax_return: "10-15",
};

/** The two latest years whose forms are out. */
function yearsDue(kind: PaperKind, today: Day): number[] {
    const last = Number(today.slice(0, 4)) - (today.slice(5) > DUE[kind]! ? 1 : 2);
    return [last - 1, last];
}

export function isWrongYear(
    { kind, year }: Paper,
    { years, isCurrent }: Wants,
    today: Day,
): boolean {
    if (year === null || !DUE[kind]) return false;
    return years.length > 0 ? !years.includes(year) : isCurrent && year < yearsDue(kind, today)[0];
}

export function describeWrongYear({ kind, year }: Paper, { years }: Wants): string {
    const needed =
        years.length === 0
            ? "the last two years are"
            : `${years.join(" and ")} ${years.length > 1 ? "are" : "is"}`;
    return `This is ${PAPER_NAMES[kind].one} for ${year}, and ${needed} needed.`;
}
