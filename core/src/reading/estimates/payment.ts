import { centsOff } from "../../finance/compare/printed";
import { MAX_RATE } from "../../finance/programs/programs";
import type { Form } from "./formPages";
import { termOf } from "./heading";
import { LABELS } from "./labels";
import { beside, isMoney, isPercent, type Sighting } from "./lines";
import type { LoanFeature } from "./schema";
import { alone, confirmed, isClear, settled, sumOf } from "./witnesses";

const USUAL_TERMS = [10, 15, 20, 25, 30, 40].map((years) => years * 12);
/** With one of these, the first payment need not follow from the rate. */
const UNEVEN: LoanFeature[] = [
    "negativeAmortization",
    "stepPayment",
    "seasonalPayment",
    "notMonthly",
];

export interface Note {
    loanAmount: number | null;
    rate: number | null;
    principalAndInterest: number | null;
    years: number | null;
}

/** A large figure is not always level with its label, and the first page leaves room around each. */
export const ROOMY = 1.3;

/**
 * The amount, rate and payment vouch for each other. Where they should and do not, one is misread:
 * the rate and payment are then blank, and the amount needs another witness.
 */
export function noteOf(
    { terms, costs, cash, kind }: Form,
    features: LoanFeature[] | null,
    priceLessDown: number | null,
): Note {
    const again = beside(cash, LABELS.loanAmount);
    const amounts = [
        beside(terms, LABELS.loanAmount, isMoney, ROOMY).at(0),
        kind === "closing_disclosure" && again.length === 2 && !again[0].isInText
            ? again[1]
            : again.at(0),
    ].filter((each) => each && each.value > 0);
    const isRate = (each: Sighting): boolean =>
        isPercent(each) && each.value >= 0 && each.value <= MAX_RATE;
    const rates = [
        beside(terms, LABELS.rate, isRate, ROOMY).at(0),
        beside(costs, LABELS.prepaidInterest, isRate).at(0),
    ];
    const payments = [
        beside(terms, LABELS.payment, isMoney, ROOMY).at(0),
        beside(terms, LABELS.projected, isMoney, ROOMY).at(0),
    ];
    const term = termOf(terms);
    const isLevel = features?.every((each) => each === "adjustable" || each === "stepRate");
    const isExact = term?.confidence === 1 && isLevel;
    const spans = [
        ...(term ? [term.months] : []),
        ...(isExact ? [] : USUAL_TERMS),
        ...(isLevel ? [] : [0]),
    ];
    // What the first page of a PDF says is not mended from elsewhere.
    const [seenAmounts, seenRates, seenPayments] = [amounts, rates, payments].map((some) =>
        some.filter((each) => !!each).slice(0, some[0]?.confidence === 1 ? 1 : undefined),
    );
    const [fit] = seenAmounts
        .flatMap((amount) => seenRates.map((rate) => ({ amount, rate })))
        .flatMap((some) => seenPayments.map((payment) => ({ ...some, payment })))
        .flatMap((some) =>
            spans.map((months) => ({
                ...{ ...some, months },
                off: centsOff(some.amount.value, some.rate.value, some.payment.value, months),
            })),
        )
        .filter(({ off }) => off <= 1)
        .sort((one, other) => one.off - other.off);

    const printedYears = term && isClear(term) ? term.months / 12 : null;
    if (fit) {
        const { amount, rate, payment, months, off } = fit;
        // The last dollar of an amount moves the payment by less than a cent.
        const isRound = amount.value % 10 === 0 || isClear(amount);
        return {
            loanAmount: isRound ? amount.value : confirmed(amounts, [priceLessDown]),
            rate: rate.value,
            principalAndInterest:
                off === 0 || payment.confidence === 1 ? payment.value : confirmed(payments),
            years: isLevel || months === term?.months ? months / 12 : printedYears,
        };
    }
    const mustFit = !features?.some((each) => UNEVEN.includes(each));
    const isAllSeen = [seenAmounts, seenRates, seenPayments].every((some) => some.length > 0);
    if (mustFit && isAllSeen) {
        const loanAmount = confirmed(amounts, [priceLessDown]);
        return { loanAmount, rate: null, principalAndInterest: null, years: printedYears };
    }
    return {
        loanAmount: settled(amounts, [priceLessDown]),
        rate: settled(rates),
        principalAndInterest:
            payments[0]?.confidence === 1 ? payments[0].value : confirmed(payments),
        years: printedYears,
    };
}

function isAmount({ unit }: Sighting): boolean {
    return unit !== "%";
}

/** The first column of Projected Payments adds up, to within an estimate's rounding. */
export function mortgageInsuranceOf({ terms, kind }: Form, payment: number | null): number | null {
    const [insurance, escrow] = [LABELS.mortgageInsurance, LABELS.escrow].map((label) =>
        beside(terms, label, isAmount).at(0),
    );
    const first = beside(terms, LABELS.projected, isMoney, ROOMY).at(0);
    const projected = terms.slice(terms.findIndex(({ letters }) => LABELS.escrow.test(letters)));
    const total = beside(projected, LABELS.totalPayment, isMoney, ROOMY).at(0);
    const isInFirst = (each?: Sighting): boolean =>
        Boolean(each && first && each.left < first.right + (first.right - first.left));
    const [own, held] = [insurance, escrow].map((each) => (isInFirst(each) ? each!.value : 0));
    const gap = sumOf([payment, own, held, total && -total.value]);
    const isExact = first?.confidence === 1;
    if (isExact && isInFirst(insurance)) return own;
    const slack = kind === "loan_estimate" ? 1.5 : 0;
    if (gap === null || Math.abs(gap) > slack) return null;
    return own === 0 || gap === 0 ? own : alone(insurance);
}

/** The most that principal and interest can come to, or the balloon. */
export function highestPaymentOf(
    { terms, costs }: Form,
    features: LoanFeature[] | null,
): number | null {
    if (features?.includes("balloon")) return alone(beside(terms, LABELS.balloon).at(0));
    if (!features?.length) return null;
    const start = terms.findIndex(({ letters }) => LABELS.rate.test(letters));
    const end = terms.findIndex(({ letters }) => LABELS.penalty.test(letters));
    const stated = beside(terms.slice(start, end), /ashighas|puede(llegar|aumentar|subir)/).at(0);
    const tabled = beside(costs, /^(maximumpayment|pagomaximo)/).at(0);
    return settled([stated, tabled]) ?? (tabled ? null : alone(stated));
}
