import { toCents } from "../../finance/money/cents";
import type { Day } from "../../time/days";
import { heightOf } from "../page";
import type { Deposit } from "../reading";
import { isProse, joined, type Phrase, type Sheet } from "./sheet";
import { amountsIn, dayBefore, dayFrom, SHORT_DATE, TRUSTED, type Value } from "./values";

const DATED = new RegExp(
    `^(\\d{4}-\\d\\d-\\d\\d|(?:${SHORT_DATE})(?:[/-]\\d{2,4}|, \\d{4})?)(?: |$)`,
    "i",
);
const IN = /\b(deposits?|credits?|additions|money in|paid in)\b/i;
const OUT =
    /\b(withdrawals?|debits?|subtractions|deductions|checks|payments|purchases|fees|money out|paid out)\b/i;
const BALANCE = /\bbalances?\b/i;
const NO_MOVEMENT =
    /\b(total|(beginning|opening|starting|previous|ending|closing|new) balance|balance forward)\b/i;
const SAYS_IN = /\b(deposit|dep|incoming|wire in|received|(transfer|zelle|wire|payment) from)\b/i;
const SAYS_OUT = /\b(withdrawal|debit|purchase|returned|reversal|to)\b/i;
/** No loan's rule reaches below this. */
const LEAST_KEPT = 200;
const MOST_KEPT = 200;
const WORDS_IN_A_LINE = 40;

type Side = "in" | "out" | "balance";

/** What the headings and lines so far say of the lines to come. */
interface Ledger {
    section?: Side;
    columns: { side: Side; left: number; right: number }[];
    balance?: number;
}

export function isTransaction(cells: Phrase[]): boolean {
    return DATED.test(joined(cells, 4).text);
}

function sideOf(text: string): Side | undefined {
    if (BALANCE.test(text)) return "balance";
    return IN.test(text) === OUT.test(text) ? undefined : IN.test(text) ? "in" : "out";
}

function readHeading(ledger: Ledger, cells: Phrase[], line: Phrase): void {
    const columns = line.words.flatMap(({ text, left, right }) => {
        const side = sideOf(text.split("/")[0]);
        return side ? { side, left, right } : [];
    });
    const has = (side: Side): boolean => columns.some((column) => column.side === side);
    if (has("in") && has("out") && cells.length > 2) ledger.columns = columns;
    else if (/\bdate\b/i.test(line.text) && cells.length > 2) {
        if (/\bamount\b/i.test(line.text)) ledger.columns = [];
    } else if (cells.length <= 2 && line.words.length <= 7 && !NO_MOVEMENT.test(line.text)) {
        const isMixed = /^(account |transaction )?(activity|history|details?|transactions)\b/i;
        const side = /daily/i.test(line.text) ? "balance" : sideOf(line.text);
        if (side || isMixed.test(line.text)) ledger.section = side;
        if (side === "balance") ledger.columns = [];
    }
}

function isNegative({ text }: Phrase, { parts }: Value<number>): boolean {
    const end = parts.index + parts[0].length;
    return (
        /(-\$?|- \$|\(\$?)$/.test(text.slice(0, parts.index)) || /^(-| ?DR\b)/.test(text.slice(end))
    );
}

/** By the best evidence that the line has: its sign, the running balance, its column, its section, its words. */
function isPaidIn(ledger: Ledger, line: Phrase, [amount, balance]: Value<number>[]): boolean {
    if (isNegative(line, amount)) return false;
    if (balance && ledger.balance !== undefined) {
        const change = toCents(balance.value) - toCents(ledger.balance);
        if (Math.abs(change) === toCents(amount.value)) return change > 0;
    }
    const away = ({ left, right }: Ledger["columns"][number]): number =>
        Math.abs(left + right - amount.left - amount.right);
    const side = [...ledger.columns].sort((a, b) => away(a) - away(b))[0]?.side ?? ledger.section;
    if (side) return side === "in";
    return /\+ ?\$?\d/.test(line.text) || (SAYS_IN.test(line.text) && !SAYS_OUT.test(line.text));
}

/** The money paid in on a statement's pages, of which the first is `firstPage` of its file. */
export function depositsOn(sheets: Sheet[], firstPage: number, until: Day | null): Deposit[] {
    const ledger: Ledger = { columns: [] };
    const deposits: Deposit[] = [];
    for (const [index, { rows }] of sheets.entries()) {
        let last: { line: Phrase; deposit?: Deposit } | undefined;
        for (const cells of rows) {
            const line = joined(cells, WORDS_IN_A_LINE);
            const amounts = amountsIn(line);
            const [dated, day] = DATED.exec(line.text) ?? [];
            const height = heightOf(line);
            if (amounts.length === 0) {
                const goesOn =
                    last &&
                    line.left > last.line.left + height &&
                    line.top < last.line.bottom + height;
                if (goesOn && last?.deposit) last.deposit.description += ` ${line.text}`;
                if (!goesOn && !dated && !cells.some(isProse)) readHeading(ledger, cells, line);
                last = undefined;
            } else if (NO_MOVEMENT.test(line.text)) {
                ledger.balance = BALANCE.test(line.text) ? amounts.at(-1)!.value : undefined;
            } else if (dated) {
                const figures = amounts.slice(-2);
                const [amount, balance] = figures;
                // Some banks print the amount first.
                const before = line.text.slice(dated.length, amount.parts.index).replace(DATED, "");
                const after = line.text.slice(amount.parts.index + amount.parts[0].length);
                const description = /[a-z]/i.test(before) ? before : after;
                const isKept = amount.value >= LEAST_KEPT && amount.confidence >= TRUSTED;
                last = { line };
                if (isKept && /[a-z]{2}/i.test(description) && isPaidIn(ledger, line, figures)) {
                    const date =
                        (until && dayBefore(day, until)) ??
                        (/\d.\d+.\d{2}|,/.test(day) ? dayFrom(day) : null);
                    last.deposit = {
                        date,
                        amount: amount.value,
                        description,
                        page: firstPage + index,
                    };
                    deposits.push(last.deposit);
                }
                ledger.balance = balance?.value;
            }
        }
    }
    const kept = new Set([...deposits].sort((a, b) => b.amount - a.amount).slice(0, MOST_KEPT));
    return deposits
        .filter((deposit) => kept.has(deposit))
        .map((deposit) => ({ ...deposit, description: tidied(deposit.description) }));
}

/** An account's number keeps its last four digits. */
function tidied(description: string): string {
    return description
        .slice(0, 120)
        .replace(/\d{2,}(\d{4})/g, "…$1")
        .replace(/ ?[+$]{1,2}(?= |$)/g, "")
        .replace(/\s+/g, " ")
        .trim();
}
