import { daysBetween, latest, type Day } from "../../time/days";
import type { PaperKind } from "../kinds";
import { heightOf } from "../page";
import type { Paper } from "../reading";
import { isProse, joined, matchesIn, type Sheet } from "./sheet";
import {
    amountsIn,
    datesIn,
    dayFrom,
    dollarsIn,
    firstsBy,
    periodsIn,
    TRUSTED,
    valuesBy,
    type Period,
} from "./values";

export type Fields = Pick<Paper, "date" | "period" | "year" | "figure">;

/** The one value that all agree on. */
function agreed<Type>(values: Type[]): Type | null {
    return new Set(values).size === 1 ? values[0] : null;
}

function periodBetween(sheet: Sheet, start: RegExp, end: RegExp): Period | null {
    const [[from], [until]] = [start, end].map((label) => firstsBy(sheet, label, datesIn));
    return from && until && from < until ? { from, until } : null;
}

const PAY_DATE =
    /\b(pay|check|cheque|advice|payment|deposit) ?(date|day)\b|\bdate paid\b|\bpaid on\b/gi;
const PAY_PERIOD = /\b(pay |earnings )?period( covered| dates?)?\b/gi;
const PERIOD_START = /\b(period|pay) (begin(ning)?|start(ing)?)( date)?\b/gi;
const PERIOD_END = /\b(period|pay|week) end(ing|ed)?( date)?\b/gi;
const GROSS =
    /(?<!(ytd|to date|taxable) )\b(gross( pay| earnings| wages| income)?|total (earnings|pay)|tot ent)\b(?! ytd)/gi;
const NET =
    /(?<!(ytd|to date) )\b(net (pay|amt|amount|check|earnings)|take home( pay)?)\b(?! ytd)/gi;
/** Pay comes within this many days of its period's end. */
const PAY_LAG_DAYS = 21;

/** No period has more hours. */
const MOST_HOURS = 250;

/** Hours stand before it in its line, and the year's total after it. */
function grossOn(sheet: Sheet): number | undefined {
    const [net] = firstsBy(sheet, NET, amountsIn);
    const lines = valuesBy(sheet, GROSS, amountsIn);
    if (net) return lines.flat().find((amount) => amount >= net && amount <= 3 * net);
    const [gross, toDate] = lines[0]?.slice(-2) ?? [];
    return gross > MOST_HOURS && gross <= toDate ? gross : undefined;
}

function onStub(sheet: Sheet): Partial<Fields> {
    const period =
        firstsBy(sheet, PAY_PERIOD, periodsIn)[0] ?? periodBetween(sheet, PERIOD_START, PERIOD_END);
    const ended = period?.until ?? latest(firstsBy(sheet, PERIOD_END, datesIn));
    const paid = latest(firstsBy(sheet, PAY_DATE, datesIn));
    // One of the two was misread, or is another date, such as a soldier's first day of pay.
    const isAtOdds = paid && ended && Math.abs(daysBetween(ended, paid)) > PAY_LAG_DAYS;

    return {
        date: isAtOdds ? latest([paid, ended]) : (paid ?? ended),
        period,
        figure: grossOn(sheet),
    };
}

const YEAR =
    /(?<![\d/$#,.-]|(rev\.?|revised|©|created|box|suite) ?(\w{3,9} )?)20[1-4]\d(?![\d/-]|[.,]\d)/gi;
const OF_THE_YEAR = /\b(w-?2|1099|1040|1065|1120|form|tax|year|statement|return|benefits)\b/i;

/** A tax form prints its year large, or beside its own name. */
function yearOn(sheet: Sheet): number | null {
    const votes = new Map<number, number>();
    for (const cell of sheet.rows.flat()) {
        for (const match of isProse(cell) ? [] : matchesIn(cell, YEAR)) {
            const isLarge = heightOf(match) > 1.3 * sheet.size && cell.words.length < 3;
            if (match.confidence < 0.8 || !(isLarge || OF_THE_YEAR.test(cell.text))) continue;
            const year = Number(match.parts[0]);
            votes.set(year, (votes.get(year) ?? 0) + (isLarge ? 3 : 1));
        }
    }
    const [first, second] = [...votes].sort((a, b) => b[1] - a[1]);
    return first && first[1] >= 2 * (second?.[1] ?? 0) ? first[0] : null;
}

function onTaxForm(label: RegExp, find = amountsIn): (sheet: Sheet) => Partial<Fields> {
    return (sheet) => ({ year: yearOn(sheet), figure: agreed(firstsBy(sheet, label, find)) });
}

const STATEMENT_DATE =
    /(?<!(last|previous|prior|next) )\b(statement (closing |end(ing)? )?date|(statement|period) end(ing|ed)( date)?|closing date|this statement(?=:))/gi;
const BALANCE =
    /(?<!daily )\b((ending|closing|new) (account |market |portfolio )?(balance|value)|balance this statement|(total account|portfolio) value)\b/gi;
/** The share of a page's height within which a statement gives its period. */
const HEAD = 0.4;

function onStatement(sheet: Sheet): Partial<Fields> {
    const head = sheet.rows
        .flat()
        .filter((cell) => cell.top < sheet.height * HEAD && !isProse(cell));
    const period =
        firstsBy(sheet, /\b(statement (period|dates)|for the period)\b/gi, periodsIn).at(0) ??
        head.flatMap(periodsIn).find(({ confidence }) => confidence >= TRUSTED)?.value;
    const dated = [period?.until, ...firstsBy(sheet, STATEMENT_DATE, datesIn)];
    const header = sheet.rows.find((cells) => /\bpage ?\d/i.test(joined(cells).text)) ?? [];
    const implied = [
        ...[BALANCE, /^(for|as of|date)\b/gi].flatMap((label) => firstsBy(sheet, label, datesIn)),
        ...header
            .flatMap(datesIn)
            .flatMap(({ value, confidence, top }) =>
                confidence >= TRUSTED && top < sheet.height * HEAD ? value : [],
            ),
    ];
    return {
        date: latest(dated) ?? latest(implied),
        period,
        figure: firstsBy(sheet, BALANCE, amountsIn)[0],
    };
}

const PRINCIPAL = /\b(outstanding|unpaid|current) principal( balance)?|\bprincipal balance/gi;

function onMortgageStatement(sheet: Sheet): Partial<Fields> {
    return {
        date: latest(firstsBy(sheet, STATEMENT_DATE, datesIn)),
        figure: firstsBy(sheet, PRINCIPAL, amountsIn)[0],
    };
}

const EXPIRES =
    /(\b|4b ?)(exp|expires( on)?|expir(ation|y)( date)?|date of expir(ation|y)(.{0,60}caducidad)?)\b/gi;
const ISSUED = /(\b|4a ?)(iss|issued?( date)?|date of issue|dob|date of birth)\b/gi;
/** In a passport's or green card's coded line: birth, its check digit, sex, expiry and its check digit. */
const CODED_EXPIRY = /\d{7}[MFX<](\d\d)(\d\d)(\d\d)(\d)/;

function codedExpiry({ rows }: Sheet): Day | null {
    for (const cells of rows) {
        const [, year, month, day, check] =
            CODED_EXPIRY.exec(joined(cells).text.replaceAll(" ", "")) ?? [];
        const sum = [...`${year}${month}${day}`].reduce(
            (total, digit, at) => total + Number(digit) * [7, 3, 1][at % 3],
            0,
        );
        if (sum % 10 === Number(check)) return dayFrom(`${month}/${day}/${year}`);
    }
    return null;
}

/** No date on an id is later than its end, so any that is shows a slip. */
function onId(sheet: Sheet): Partial<Fields> {
    const last = latest(
        sheet.rows
            .flat()
            .flatMap(datesIn)
            .map(({ value }) => value),
    );
    const isLabelled = (label: RegExp): boolean => firstsBy(sheet, label, datesIn).includes(last!);
    return {
        date: codedExpiry(sheet) ?? (isLabelled(EXPIRES) && !isLabelled(ISSUED) ? last : null),
    };
}

const PREMIUM = /\b(total (annual |policy |12.month ){0,2}|annual |policy )premium\b/gi;

function onPolicy(sheet: Sheet): Partial<Fields> {
    const ends = [
        ...firstsBy(sheet, /\bpolicy (period|term)\b/gi, periodsIn).map(({ until }) => until),
        ...firstsBy(sheet, /(?<!quote )\bexpiration date\b/gi, datesIn),
    ];
    return { date: latest(ends), figure: firstsBy(sheet, PREMIUM, dollarsIn)[0] };
}

const PRICE =
    /(?<!(of|toward|to)( the)? )\b(purchase|sales?) price( (offered )?(is|shall be|will be))?/gi;
const LEAST_PRICE = 10_000;

function onContract(sheet: Sheet): Partial<Fields> {
    const prices = firstsBy(sheet, PRICE, dollarsIn);
    return { figure: agreed(prices.filter((price) => price >= LEAST_PRICE)) };
}

const READERS: Partial<Record<PaperKind, (sheet: Sheet) => Partial<Fields>>> = {
    pay_stub: onStub,
    w2: onTaxForm(/(?<=(^|[1T] ))wages,? tips,? other comp(ensation)?\b/gi),
    "1099": onTaxForm(
        /(?<=1a? )(nonemployee compensation|gross distribution|interest income|total ordinary dividends)|net benefits for \d{4}/gi,
    ),
    tax_return: onTaxForm(/\bis your adjusted gross income\b/gi, dollarsIn),
    bank_statement: onStatement,
    mortgage_statement: onMortgageStatement,
    photo_id: onId,
    insurance: onPolicy,
    contract: onContract,
};

export function fieldsOn(sheet: Sheet, kind: PaperKind): Fields {
    const { date = null, period = null, year = null, figure = null } = READERS[kind]?.(sheet) ?? {};
    return { date, period, year, figure };
}

const ACCOUNT =
    /\b(?:account|acct|checking|savings|member|ending in)(?: number| no\.?)?[:# ]{1,4}[\dx*•. -]{0,20}(\d) ?-?(\d) ?-?(\d) ?-?(\d)(?![\d/,-]|\.\d| \d{3,})/gi;

/** The last four digits of the accounts that some rows name. */
export function accountsIn(rows: Sheet["rows"]): string[] {
    const lines = rows.flatMap((cells) =>
        cells.flatMap((cell, at) => [cell, joined(cells.slice(at, at + 2))]),
    );
    const found = lines.flatMap((line) => matchesIn(line, ACCOUNT));
    return [...new Set(found.map(({ parts }) => parts.slice(1).join("")))].slice(0, 8);
}
