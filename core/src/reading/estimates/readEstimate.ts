import { less } from "../../finance/money/cents";
import type { PageText } from "../page";
import { cashFigure, cashOf, totalsOf } from "./closing";
import {
    type Charge,
    chargesFor,
    type Section,
    type Sections,
    SECTIONS_OF,
    sectionsOf,
    totalOf,
    WORKED_OUT,
} from "./costs";
import { type Form, formOf, PAGE_NUMBERS } from "./formPages";
import { borrowersOn, headingOf } from "./heading";
import { LABELS, type Letter } from "./labels";
import { beside, isMoney, isPercent, type Line, type Sighting, spotsOf } from "./lines";
import { highestPaymentOf, mortgageInsuranceOf, noteOf } from "./payment";
import type { Estimate } from "./schema";
import { alone, confirmed, sumOf } from "./witnesses";

/** With every charge that the law allows, a fixed loan's APR stays this near its rate. */
const MOST_APR_GAP = 3;

const NO_PAGES = { terms: [], costs: [], cash: [], apr: [] };

/** Lenders count different charges in an APR, so it is never checked by working it out again. */
function aprOf({ apr, kind }: Form, rate: number | null, isFixed: boolean): number | null {
    const end = apr.findIndex(({ letters }) => LABELS.totalInterest.test(letters));
    const above = end < 0 ? apr : apr.slice(0, end);
    const start = above.findIndex(({ letters }) => LABELS.apr.test(letters));
    const [seen] = [
        ...beside(apr, LABELS.apr, isPercent, 1.3),
        ...(kind === "closing_disclosure" && start >= 0
            ? above.slice(start, start + 7).flatMap(({ figures }) => figures.filter(isPercent))
            : beside(apr, LABELS.aprEnd, isPercent)),
    ];
    if (!seen || seen.confidence === 1) return seen?.value ?? null;
    const gap = rate === null ? Infinity : seen.value - rate;
    const isNear = gap < MOST_APR_GAP && gap >= (isFixed ? 0 : -MOST_APR_GAP);
    return isNear && /^\d\d?\.\d{3}/.test(seen.text) ? alone(seen) : null;
}

/** The figure stands before its sentence. */
function before(lines: Line[], label: RegExp): number | null {
    return alone(spotsOf(lines, label).at(0)?.line.figures.find(isMoney));
}

/** A charge for so many months, as the form gives both. Months that do not give its amount are misread. */
function monthsOf(
    section: Section | undefined,
    label: RegExp,
): { months: number | null; each: number | null } {
    const [charge, ...more] = chargesFor(section, label);
    if (!charge || more.length > 0)
        return { months: section?.charges && !charge ? 0 : null, each: null };
    const { line, amount } = charge;
    const each = line.figures.find((figure) => isMoney(figure) && figure.isInText)?.value;
    const printed = Number(/(\d+) ?m[oe]/.exec(line.text)?.[1]);
    if (!each)
        return {
            months: printed && line.words.every((word) => word.confidence > 0.85) ? printed : null,
            each: null,
        };
    const months = Math.round(amount.value / each);
    const fits = Math.abs(months * each - amount.value) <= 0.5;
    const isSure = alone(line.figures.find(isMoney)) !== null;
    return { months: fits ? months : null, each: fits && isSure ? each : null };
}

function isWorkedOut(letter: Letter, { line }: Charge): boolean {
    const { points, upfrontFee, interest, tax, insurance } = WORKED_OUT;
    const labels: Partial<Record<Letter, RegExp[]>> = {
        ...{ A: [points], F: [interest, tax, insurance], G: [tax, insurance] },
        B: [upfrontFee],
    };
    return (labels[letter] ?? []).some((label) => label.test(line.letters));
}

function feesOf(sections: Sections): Pick<Estimate, "fees" | "feeSections"> {
    const whole = (Object.keys(SECTIONS_OF) as Letter[]).filter(
        (letter) => sections[letter]?.charges,
    );
    return {
        feeSections: whole.flatMap((letter) => SECTIONS_OF[letter]!),
        fees: whole.flatMap((letter) =>
            sections[letter]!.charges!.filter(
                (charge) => charge.amount.value !== 0 && !isWorkedOut(letter, charge),
            ).map(({ name, amount, paidBefore }) => ({
                section: SECTIONS_OF[letter]!.at(/transfer|stamp|intangible/i.test(name) ? -1 : 0)!,
                ...{ name: name || "Fee", amount: amount.value, paidBefore },
            })),
        ),
    };
}

/** A box that is drawn and not typed leaves no tick in the text, but the program's fee tells. */
function loanTypeByFee(
    required: Section | undefined,
    insurance: number | null,
): Estimate["loanType"] {
    const letters = required?.charges?.map(({ line }) => line.letters).join(" ");
    if (letters === undefined) return null;
    if (/fundingfee/.test(letters)) return "va";
    if (/guarantee/.test(letters)) return "usda";
    if (/fha|ufmip/.test(letters)) return "fha";
    // FHA and USDA always charge a fee at closing, and VA has no monthly insurance.
    return insurance && !/mortgagein|premium|mip|upfront|usda|rural/.test(letters)
        ? "conventional"
        : null;
}

function read(form: Form): Omit<Estimate, "kind" | "missingPages"> {
    const found = sectionsOf(form.costs, form.kind === "loan_estimate");
    // An empty section charges nothing, unless the whole page is blank.
    const sections = Object.values(found).some(({ total }) => total) ? found : {};
    const { isAtOdds, lenderCredits, originationCharges, closingCosts } = totalsOf(form, sections);
    if (isAtOdds) return read({ ...form, ...NO_PAGES, terms: form.terms, isMixed: true });

    const heading = headingOf(form);
    const { features } = heading;
    const price: Sighting | undefined = beside(form.terms, LABELS.price, isMoney, 1).at(0);
    const down = cashFigure(form, LABELS.downPayment)?.value;
    const { years, ...note } = noteOf(
        form,
        features,
        price && down !== undefined ? less(price.value, down) : null,
    );
    const { cashToClose, isCashBack } = cashOf(form);
    const mortgageInsurance = mortgageInsuranceOf(form, note.principalAndInterest);
    const upfront = chargesFor(sections.B, WORKED_OUT.upfrontFee);
    const [tax, insurance] = [WORKED_OUT.tax, WORKED_OUT.insurance].map((label) => ({
        prepaid: monthsOf(sections.F, label).months,
        ...monthsOf(sections.G, label),
    }));
    return {
        terms: {
            ...note,
            originationCharges,
            closingCosts,
            cashToClose,
            apr: aprOf(form, note.rate, features?.length === 0),
        },
        details: {
            price: confirmed([price], [sumOf([note.loanAmount, down])]) ?? alone(price),
            years,
            points: sections.A?.charges ? totalOf(chargesFor(sections.A, WORKED_OUT.points)) : null,
            lenderCredits,
            upfrontFee: sections.B?.charges ? totalOf(upfront) : null,
            mortgageInsurance,
            highestPayment: highestPaymentOf(form, features),
            paidInFiveYears: before(form.apr, LABELS.paidInFiveYears),
            principalInFiveYears: before(form.apr, LABELS.principalInFiveYears),
            margin: alone(beside(form.costs, LABELS.margin, isPercent).at(-1)),
            ...{ taxPerMonth: tax.each, insurancePerMonth: insurance.each },
            ...{ prepaidTaxMonths: tax.prepaid, prepaidInsuranceMonths: insurance.prepaid },
            ...{ escrowTaxMonths: tax.months, escrowInsuranceMonths: insurance.months },
        },
        isCashBack,
        ...heading,
        otherBorrowers: [
            ...new Set(form.fronts.flatMap((front) => borrowersOn(front) ?? [])),
        ].filter((names) => names !== heading.borrowers),
        loanType: heading.loanType ?? loanTypeByFee(sections.B, mortgageInsurance),
        ...feesOf(sections),
        isMixed: form.isMixed,
    };
}

/** The terms of a Loan Estimate or Closing Disclosure. What may be misread is null. */
export function readEstimate(pages: PageText[]): Estimate {
    const form = formOf(pages);
    if (!form) {
        const nothing = read({ ...NO_PAGES, kind: "loan_estimate", isMixed: false, fronts: [] });
        return { kind: null, ...nothing, missingPages: [] };
    }
    const missingPages = Object.entries(PAGE_NUMBERS[form.kind]).flatMap(([part, page]) =>
        form[part as keyof typeof NO_PAGES].length === 0 ? page : [],
    );
    return { kind: form.kind, ...read(form), missingPages };
}
