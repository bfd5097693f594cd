import type { Purpose } from "../../loan/kinds";
import { readDay } from "../../text/dates";
import { heightOf, type Word } from "../page";
import type { Form } from "./formPages";
import { LABELS } from "./labels";
import { lettersOf, type Line, spotsOf, textOf, upToGap, wordsAfter } from "./lines";
import type { Estimate, LoanFeature } from "./schema";
import { isClear } from "./witnesses";

const FEATURES: Record<Exclude<LoanFeature, "notMonthly">, RegExp> = {
    adjustable: /adjustable|ajustable|arm$/,
    stepRate: /steprate|tasaescalonada/,
    interestOnly: /interestonly|interesessolamente/,
    balloon: /balloon|cuotaextraordinaria/,
    negativeAmortization: /negativeamort|amortizaci.nnegativa/,
    stepPayment: /steppayment|pagoescalonado/,
    seasonalPayment: /seasonal|estacional/,
};

const TICK = String.raw`(?:^|\s)(?:[[(|]?[xX][\])|I]?|[☒☑✓✔✗✘⊠■®])\s?`;
const LOAN_TYPES = { conventional: "Conven[tc]ional", fha: "FHA", va: "VA", usda: "(?:USDA|RHS)" };

const LETTERHEAD = /\b(bank|mortgage|lending|loans|credit union|financial|funding)\b/i;
const NO_NAME = /^(mortgage broker|corredor|\d)|estima/i;

export function isTicked(text: string, choice: string): boolean {
    return new RegExp(`${TICK}${choice}\\b`).test(text);
}

/** The lines above the loan's terms. */
function topOf(terms: Line[]): Line[] {
    const end = terms.findIndex(({ letters }) => LABELS.loanAmount.test(letters));
    return end > 0 ? terms.slice(0, end) : terms;
}

/** A value with the line under it, if it runs on there. */
function wrapped(top: Line[], label: RegExp, runsOn: (next: string) => boolean): Word[] {
    const words = wordsAfter(top, label);
    const [first] = words;
    if (!first) return [];
    const isUnder = (word: Word): boolean =>
        word.top > first.top + heightOf(first) / 2 && word.top < first.bottom + heightOf(first);
    const below = top.flatMap((line) => line.words).filter(isUnder);
    const start = below.findIndex(({ left }) => Math.abs(left - first.left) < heightOf(first));
    const next = start < 0 ? [] : upToGap(below.slice(start));
    return runsOn(textOf(next)) ? [...words, ...next] : words;
}

function ifLegible(words: Word[]): string | null {
    return words.length > 0 && words.every(({ confidence }) => confidence >= 0.8)
        ? textOf(words).slice(0, 200)
        : null;
}

function answerTo(terms: Line[], label: RegExp): boolean | null {
    const answer = lettersOf(wordsAfter(terms, label, Infinity).at(0)?.text ?? "");
    return answer === "no" ? false : /^(yes|si)$/.test(answer) ? true : null;
}

function featuresOf(terms: Line[], product: string): LoanFeature[] | null {
    const letters = lettersOf(product);
    const names = Object.keys(FEATURES) as (keyof typeof FEATURES)[];
    const features = new Set<LoanFeature>(names.filter((name) => FEATURES[name].test(letters)));
    if (features.size === 0 && !/fixed|tasafija/.test(letters)) return null;
    // The product names only the first of a loan's payment features.
    if (answerTo(terms, LABELS.balloon)) features.add("balloon");
    if (spotsOf(terms, /onlyinterest/).length > 0) features.add("interestOnly");
    if (spotsOf(terms, LABELS.notMonthly).length > 0) features.add("notMonthly");
    return [...features];
}

function loanTypeOf(top: Line[]): Estimate["loanType"] {
    const spot = spotsOf(top, LABELS.loanType).at(0);
    if (!spot) return null;
    const at = top.indexOf(spot.line);
    const words = top.slice(at, at + 3).flatMap((line) => line.words);
    const text = textOf(words.filter(({ left }) => left > spot.right));
    const types = Object.keys(LOAN_TYPES) as (keyof typeof LOAN_TYPES)[];
    const named = types.filter((type) => new RegExp(`\\b${LOAN_TYPES[type]}\\b`).test(text));
    const ticked = named.filter((type) => isTicked(text, LOAN_TYPES[type]));
    const isOnlyOne = named.length === 1 && words.every(({ confidence }) => confidence === 1);
    return ticked.length === 1 ? ticked[0] : isOnlyOne ? named[0] : null;
}

function purposeOf(top: Line[]): Purpose | null {
    const letters = lettersOf(textOf(wordsAfter(top, LABELS.purpose)));
    if (/^refinanc/.test(letters)) return "refinance";
    return /^purchase|compra/.test(letters) ? "purchase" : null;
}

function issuedOn(top: Line[]): string | null {
    const word = wordsAfter(top, LABELS.issued).at(0);
    if (!word || !isClear(word) || !/^\d\d?\/\d\d?\/20\d\d$/.test(word.text)) return null;
    const reading = readDay(word.text);
    return "value" in reading ? reading.value : null;
}

/** An estimate names its lender on the third page, and in its letterhead. */
function lenderOf({ kind, apr }: Form, top: Line[]): string | null {
    const letterhead = top.length > 1 && LETTERHEAD.test(top[0].text) ? upToGap(top[0].words) : [];
    const places =
        kind === "loan_estimate"
            ? [wordsAfter(apr, /^(lender|prestamista)(?!credit)/), letterhead]
            : [wordsAfter(top, LABELS.lender)];
    return places.map(ifLegible).find((name) => name && !NO_NAME.test(name)) ?? null;
}

/** "30 years", "27 yr. 4 mo." or "18 mo.", in months. */
export function termOf(terms: Line[]): { months: number; confidence: number } | undefined {
    const words = wordsAfter(topOf(terms), LABELS.term);
    const [, years, months] =
        /^(?:(\d\d?) ?(?:y|a[ñnf])\S* ?)?(?:(\d{1,3}) ?m)?/i.exec(textOf(words)) ?? [];
    const count = Number(years ?? 0) * 12 + Number(months ?? 0);
    return count ? { months: count, confidence: words[0].confidence } : undefined;
}

type Heading = Pick<
    Estimate,
    | "purpose"
    | "loanType"
    | "product"
    | "features"
    | "hasPrepaymentPenalty"
    | "lender"
    | "borrowers"
    | "issuedOn"
>;

export function borrowersOn({ kind, terms }: Pick<Form, "kind" | "terms">): string | null {
    const label = kind === "loan_estimate" ? LABELS.applicants : LABELS.borrower;
    const names = wrapped(topOf(terms), label, (next) => !/\d|\bbox\b/i.test(next));
    return names.length > 1 ? ifLegible(names) : null;
}

/** What the first page says in words. */
export function headingOf(form: Form): Heading {
    const top = topOf(form.terms);
    const product = wrapped(top, LABELS.product, (next) => /rate|tasa|payment|ARM/i.test(next));
    return {
        purpose: purposeOf(top),
        loanType: loanTypeOf(top),
        product: ifLegible(product),
        features: featuresOf(form.terms, textOf(product)),
        hasPrepaymentPenalty: answerTo(form.terms, LABELS.penalty),
        lender: lenderOf(form, top),
        borrowers: borrowersOn(form),
        issuedOn: issuedOn(top),
    };
}
