import { formatDollars, toCents, toDollars } from "../../finance/money/cents";
import { countOf } from "../../finance/money/format";
import { monthlyPercentOf, shareOf } from "../../finance/money/rounding";
import { familyOf } from "../../finance/programs/programs";
import { figuresOf, needsPmi, sumOfLines } from "../../finance/terms/figures";
import {
    type Basis,
    type Fee,
    feeSchema,
    type LoanTerms,
    MAX_FEES,
    termsFields,
} from "../../finance/terms/schema";
import { COST_SECTIONS, type CostSection, SECTION_TITLES } from "../../finance/terms/sections";
import { USUAL_FEES, usualFeeId } from "../../finance/terms/starting";
import { PROGRAM_NAMES } from "../../loan/kinds";
import { formatPercent } from "../../text/amounts";
import { folded } from "../../text/folding";
import { programOf } from "./asCompared";
import type { Estimate, PrintedFee } from "./schema";

/** A loan's terms with a disclosure's figures in them, for the officer to confirm. */
export interface FilledTerms {
    terms: LoanTerms;
    /** Such as "Rate: 6.5% to 6.375%". */
    changes: string[];
    /** What could not be read, and stays as it was. */
    unread: string[];
    /** Where it differs from the application, which the terms cannot change. */
    unlike: string[];
}

type Figure = Exclude<keyof LoanTerms, "fees" | "payoffs" | "armIndex" | "hoaPerMonth">;

const inMonths = (count: number): string => countOf(count, "month");

const FIGURES: Record<Figure, [label: string, format: (value: number) => string]> = {
    rate: ["Rate", formatPercent],
    points: ["Points", formatPercent],
    lenderCredits: ["Lender credits", formatDollars],
    mortgageInsuranceRate: ["PMI a year", formatPercent],
    armMargin: ["Margin", formatPercent],
    taxPerYear: ["Tax a year", formatDollars],
    insurancePerYear: ["Insurance a year", formatDollars],
    prepaidInsuranceMonths: ["Prepaid insurance", inMonths],
    prepaidTaxMonths: ["Prepaid tax", inMonths],
    escrowInsuranceMonths: ["Insurance in escrow", inMonths],
    escrowTaxMonths: ["Tax in escrow", inMonths],
};

/** The present value, or else the roundest, that gives the printed dollars to within an estimate's rounding. */
function giving(
    dollars: number | null,
    exact: number,
    present: number | undefined,
    gives: (value: number) => number,
): number | null {
    if (dollars === null || !Number.isFinite(exact)) return null;
    const slack = Number.isInteger(dollars) ? 0.5 : 0.005;
    const tries = [
        present ?? exact,
        ...[0, 1, 2, 3, 4].map((digits) => Number(exact.toFixed(digits))),
    ];
    return tries.find((value) => Math.abs(gives(value) - dollars) <= slack) ?? tries.at(-1)!;
}

/** Undefined is a figure that this loan does not have, or this form does not print. */
function figuresRead(
    { terms: { rate, loanAmount }, details }: Estimate,
    terms: LoanTerms,
    basis: Basis,
): Record<Figure, number | null | undefined> {
    const loan = loanAmount ?? NaN;
    const { points, mortgageInsurance: insured } = details;
    const yearly = (each: number | null, present: number): number | undefined =>
        giving(each, (each ?? 0) * 12, present, (year) =>
            toDollars(Math.round(toCents(year) / 12)),
        ) ?? undefined;
    return {
        ...details,
        rate,
        points:
            points === 0
                ? 0
                : giving(points, ((points ?? 0) / loan) * 100, terms.points, (share) =>
                      shareOf(loan, share),
                  ),
        mortgageInsuranceRate: needsPmi(basis)
            ? giving(
                  insured,
                  ((insured ?? 0) / loan) * 1200,
                  terms.mortgageInsuranceRate,
                  (share) => toDollars(monthlyPercentOf(toCents(loan), share)),
              )
            : undefined,
        armMargin: basis.program === "arm5_6" ? details.margin : undefined,
        taxPerYear: yearly(details.taxPerMonth, terms.taxPerYear),
        insurancePerYear: yearly(details.insurancePerMonth, terms.insurancePerYear),
    };
}

/** "Title – Lender's Title Insurance" is the "Lender's title policy". */
function gistOf(name: string): string {
    return folded(name.replace(/^title\s*[-–—]/i, ""))
        .replace(/\band other taxes|\b(fees?|charges?|premium|policy|insurance)\b|(es|s)\b/g, "")
        .replace(/\s/g, "");
}

/** A line keeps the id of the one that it replaces, since disclosures are compared by it. */
function feesRead(printed: PrintedFee[], present: Fee[], kept: Fee[]): Fee[] {
    const fees: Fee[] = [];
    const isFree = (id: string): boolean => ![...kept, ...fees].some((fee) => fee.id === id);
    for (const { section, name: own, amount, paidBefore } of printed) {
        const isSame = (name: string): boolean => gistOf(name) === gistOf(own);
        const was = present.find(({ id, name }) => isSame(name) && isFree(id));
        const name = was?.name ?? USUAL_FEES[section].find(isSame) ?? own;
        let id = was?.id ?? usualFeeId(section, name);
        for (let count = 2; !was && (!isFree(id) || present.some((fee) => fee.id === id)); count++)
            id = `${usualFeeId(section, name)}-${count}`;
        const fee = { ...was, id, section, name, amount, ...(paidBefore && { paidBefore }) };
        if (feeSchema.safeParse(fee).success) fees.push(fee);
    }
    return fees;
}

function unlikeOf(estimate: Estimate, terms: LoanTerms, basis: Basis): string[] {
    const program = programOf(estimate);
    const amounts = [
        ["loan amount", estimate.terms.loanAmount, figuresOf(terms, basis).loanAmount],
        [basis.purpose === "purchase" ? "price" : "value", estimate.details.price, basis.price],
    ] as const;
    const kind =
        program === "other"
            ? "of a kind that the terms can't work out"
            : program && PROGRAM_NAMES[program];
    return [
        ...amounts.flatMap(([name, printed, own]) =>
            printed !== null && Math.abs(printed - own) >= 1
                ? `Its ${name} is ${formatDollars(printed)}, and the application's ${formatDollars(own)}.`
                : [],
        ),
        ...(kind && program !== basis.program
            ? [`Its loan is ${kind}, and the application's ${PROGRAM_NAMES[basis.program]}.`]
            : []),
    ];
}

export function termsFrom(estimate: Estimate, present: LoanTerms, basis: Basis): FilledTerms {
    const terms = { ...present };
    const [changes, unread]: string[][] = [[], []];
    const read = figuresRead(estimate, present, basis);
    for (const name of Object.keys(FIGURES) as Figure[]) {
        const [[label, format], value, was] = [FIGURES[name], read[name], present[name]];
        if (value === undefined || value === was) continue;
        if (value === null || !termsFields.shape[name].safeParse(value).success) unread.push(label);
        else {
            terms[name] = value;
            changes.push(
                `${label}: ${was === undefined ? "" : `${format(was)} to `}${format(value)}`,
            );
        }
    }

    const {
        feeSections,
        details: { upfrontFee },
    } = estimate;
    const kept = present.fees.filter(({ section }) => !feeSections.includes(section));
    // No program's fee is worked out for a conventional loan, so this is a single premium.
    const premium: PrintedFee[] =
        upfrontFee && familyOf(basis.program) === "conventional"
            ? [
                  {
                      section: "required",
                      name: "Mortgage insurance premium",
                      amount: upfrontFee,
                      paidBefore: false,
                  },
              ]
            : [];
    terms.fees = [...kept, ...feesRead([...estimate.fees, ...premium], present.fees, kept)].slice(
        0,
        MAX_FEES,
    );
    for (const section of Object.keys(COST_SECTIONS) as CostSection[]) {
        const [was, now] = [present, terms].map(({ fees }) =>
            fees.filter((fee) => fee.section === section),
        );
        const [before, after] = [was, now].map((fees) => formatDollars(sumOfLines(fees)));
        const isSame =
            was.length === now.length &&
            was.every((one) =>
                now.some(({ id, amount }) => id === one.id && amount === one.amount),
            );
        if (!feeSections.includes(section)) unread.push(SECTION_TITLES[section]);
        else if (!isSame)
            changes.push(
                `${SECTION_TITLES[section]}: ${before === after ? "other lines" : `${before} to ${after}`}`,
            );
    }
    return { terms, changes, unread, unlike: unlikeOf(estimate, terms, basis) };
}
