import { STATES } from "../../loan/application/places/states";
import { folded } from "../../text/folding";
import type { PaperKind } from "../kinds";
import { heightOf } from "../page";
import {
    cellsBelow,
    joined,
    labelsOn,
    matchesIn,
    type Phrase,
    phraseOf,
    type Sheet,
} from "./sheet";

const LABELS: Partial<Record<PaperKind, RegExp>> = {
    pay_stub:
        /^(employee(['’]s)?( full)? name|(employee|team member|associate)(?=:|$)|(\d\. )?name(?=:|$| \()|pay to the order of|paid to)( \(last, first,? mi\))?/gi,
    w2: /employee['’]?s? (first )?name(,? (and )?address(,? and zip code)?| and initial)?/gi,
    "1099": /(recipient['’]?s name|box 1\. name)/gi,
    tax_return:
        /(your first name( and( middle)? initial)?|name\(s\) shown on return|name of proprietor)/gi,
    bank_statement:
        /^(account (holder|owner)s?( name)?|(customer|member) name|prepared for|name(?=:))/gi,
    mortgage_statement: /^(borrowers?|mortgagors?)(\(s\))?( name)?(?=:|$)/gi,
    insurance:
        /^(named insureds?(\(s\))?( and( mailing)? address)?|(insured|policyholder|prepared for)(?=:|$))/gi,
    contract: /^(\d\. )?(buyer|purchaser)(s|\(s\))?(?=:)/gi,
    loan_estimate: /^applicants?\b/gi,
    closing_disclosure: /^borrower\b(?!-)/gi,
};

/** These print their holder over an address. */
const MAILED: PaperKind[] = [
    "pay_stub",
    "w2",
    "1099",
    "bank_statement",
    "mortgage_statement",
    "insurance",
];

/** Words of firms, addresses and forms. Firms that bear a person's name come last. */
const NOT_A_NAME = new RegExp(
    `\\b(${`inc llc llp ltd corp corporation company co na fsb group holdings partners associates association
    bank banking credit union federal national financial trust fund investments securities insurance mutual agency
    mortgage loan servicing services service systems solutions technologies industries enterprises logistics
    health healthcare hospital medical clinic university college school district county city state department
    store market foods restaurant construction center office branch plaza suite apt box street avenue road
    account statement summary number date period page name names address employee employer employees employers payroll
    pay earnings tax taxes wages income total balance amount information code id ssn social security status rate
    policy insured property location mailing customer member checking savings deposit contact your you the for of to
    buyer seller borrower lender form copy license driver drivers class usa initial last first see attn important
    part schedule commercial united states void sample return requested control hours fargo schwab vanguard fidelity`
        .split(/\s+/)
        .join("|")}|edward jones|raymond james|morgan stanley|merrill lynch|john hancock)\\b`,
);
const NAME =
    /^\p{Lu}[\p{L}\p{M}'’.-]{0,30},?( (\p{Lu}[\p{L}\p{M}'’.-]{0,30},?|de|del|la|van|von|der|da|bin)){1,5}$/u;
const PLACES = new Set(Object.values(STATES).map(folded));
const STREET =
    /^(\d{1,6}[a-z]? (\p{L}|\d+(st|nd|rd|th))|p\.? ?o\.? box \d)|\b(street|avenue|road)\b/iu;
const TOWN = /\b[A-Z]{2},? \d{5}/;
const BUYER = /(?:\band|offer from) ((?:\p{Lu}[\p{L}'’.-]{0,30} |and ){2,9})\(["“]?Buyer/gu;
const PASSPORT_NAME =
    /^P[<A-Z][A-Z]{3}([A-Z]{2,30}(?:<[A-Z]{2,30})?)<<([A-Z]{2,30}(?:<[A-Z]{2,30})?)<</;
const CLEARLY_READ = 0.75;
const MOST_NAMES = 4;

/** "Dana and Sam Ortiz" gives both their last name. */
function peopleIn(text: string): string[] {
    const parts = text
        .replace(/^[:\s]+|^(and|or|&) |,? \(?(jtwros|jt ten|ttee)\b.{0,40}$/gi, "")
        .split(/ (?:and|or|&) |; ?/i)
        .map((part) => part.trim().replace(/ (and|or|&)$|,$/i, ""));
    const lastName = parts.at(-1)!.split(" ").at(-1);
    const names = parts.map((part) =>
        parts.length > 1 && /^\S+( \w\.?)?$/.test(part) ? `${part} ${lastName}` : part,
    );
    const isPerson = (name: string): boolean =>
        NAME.test(name) &&
        /\p{L}{3}/u.test(name) &&
        !NOT_A_NAME.test(folded(name)) &&
        !PLACES.has(folded(name));
    return names.every(isPerson) ? names : [];
}

function namedIn(phrase: Phrase | undefined): string[] {
    const name = phraseOf(phrase?.words.filter(({ text }) => /[\p{L}\d&]/u.test(text)) ?? []);
    const sureness = name.words.reduce((sum, { confidence }) => sum + confidence, 0);
    return sureness >= CLEARLY_READ * name.words.length ? peopleIn(name.text) : [];
}

function labelled(sheet: Sheet, label: RegExp): string[] {
    const lastNames = labelsOn(sheet, /\blast name\b/gi);
    return labelsOn(sheet, label).flatMap(({ box, after, below }) => {
        const lastName = lastNames.find((each) => Math.abs(each.box.top - box.top) < heightOf(box));
        const parts = new Set([...below.slice(0, 1), ...(lastName?.below.slice(0, 1) ?? [])]);
        const places = [after[0], parts.size > 0 ? joined([...parts]) : undefined];
        return places.map(namedIn).find((names) => names.length > 0) ?? [];
    });
}

/** The names over an address, but for the sender's, which leads the page or stands out. */
function addressed(sheet: Sheet, tallest = 1.4): string[] {
    return sheet.rows.flatMap((cells, row) =>
        cells.slice(0, 8).flatMap((cell) => {
            const streetAt = cell.words.findIndex(({ text }) => /^\d+$/.test(text));
            const isOneLine = streetAt > 1 && TOWN.test(phraseOf(cell.words.slice(streetAt)).text);
            const names = namedIn(isOneLine ? phraseOf(cell.words.slice(0, streetAt)) : cell);
            if (names.length === 0 || row === 0 || heightOf(cell) > tallest * sheet.size) return [];
            const lines = cellsBelow(sheet, row, cell, 7);
            const [street, ...rest] = lines.slice(namedIn(lines[0]).length > 0 ? 1 : 0);
            const isAddress =
                street &&
                STREET.test(street.text) &&
                [street, ...rest].some(({ text }) => TOWN.test(text));
            return isAddress || isOneLine ? names : [];
        }),
    );
}

function onId(sheet: Sheet): string[] {
    for (const cells of sheet.rows) {
        const coded = PASSPORT_NAME.exec(joined(cells).text.replaceAll(" ", ""));
        if (coded) return [`${coded[2]} ${coded[1]}`.replaceAll("<", " ")];
    }
    const parts = [
        /^(fn|2|given names?(\/.*)?)(?= |$)/gi,
        /^(ln|1|surname(\/.*)?)(?= |$)/gi,
    ].flatMap((label) => {
        const [{ after = [], below = [] } = {}] = labelsOn(sheet, label);
        return [after[0], below[0]].find((part) => /^[A-Z' -]{2,40}$/.test(part?.text)) ?? [];
    });
    return parts.length === 2 ? namedIn(joined(parts)) : addressed(sheet, 2);
}

/** The people whose paper it is, where a label or an address says so. */
export function holdersOn(sheet: Sheet, kind: PaperKind): string[] {
    const label = LABELS[kind];
    let names = kind === "photo_id" ? onId(sheet) : label ? labelled(sheet, label) : [];
    if (names.length === 0 && kind === "contract") {
        names = sheet.rows
            .flatMap((cells) => matchesIn(joined(cells, 40), BUYER))
            .flatMap((match) => (match.confidence >= CLEARLY_READ ? peopleIn(match.parts[1]) : []));
    } else if (names.length === 0 && MAILED.includes(kind)) names = addressed(sheet);
    return [...new Map(names.map((name) => [folded(name), name])).values()].slice(0, MOST_NAMES);
}
