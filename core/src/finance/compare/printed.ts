import type { Program } from "../../loan/kinds";
import type { CompareOption, Printed } from "../calculators/inputs";
import { type Cents, formatDollars, less, toCents } from "../money/cents";
import { monthlyPercentOf, shareOf } from "../money/rounding";
import { highestPassing } from "../money/search";
import { familyOf, programYears } from "../programs/programs";
import type { Home, Quote } from "../programs/quote";
import { finance } from "../programs/terms";
import { levelPayment } from "../schedules/schedule";

/** How many cents a first payment is from the one that its rate gives. No months is interest only. */
export function centsOff(amount: number, rate: number, payment: number, months: number): Cents {
    const loan = toCents(amount);
    const due = months ? levelPayment(loan, rate, months) : monthlyPercentOf(loan, rate);
    const off = Math.abs(due - toCents(payment));
    // A form may drop the cents.
    return Number.isInteger(payment) && off < 100 ? Math.min(off, 1) : off;
}

/** A lender may round the last cent the other way. */
export function paymentFollows(printed: Printed, program: Program): boolean {
    const { loanAmount, rate, principalAndInterest: payment } = printed;
    if (loanAmount === undefined || rate === undefined || payment === undefined) return true;
    return centsOff(loanAmount, rate, payment, programYears(program) * 12) <= 1;
}

type Choice = Pick<CompareOption, "program" | "vaUse">;

/** The printed amount includes a program's financed fee. This is the loan before it. */
export function baseOfPrinted(
    loanAmount: number,
    choice: Choice,
    { price, purpose }: Pick<Home, "price" | "purpose">,
): number {
    if (familyOf(choice.program) === "conventional") return loanAmount;
    const fits = (dollars: number): boolean => {
        const down = toCents(less(price, dollars));
        const { note } = finance({ ...choice, rate: 0, price: toCents(price), down, purpose });
        return note.principal < toCents(loanAmount) + 100;
    };
    return highestPassing(1, Math.floor(Math.min(loanAmount, price)), fits);
}

/** The column for an estimate, apart from its size. Points and mortgage insurance become shares, so that they follow that. */
export function optionOfPrinted(
    printed: Printed & Required<Pick<Printed, "loanAmount" | "rate">>,
    choice: Choice,
): Omit<CompareOption, "downPayment"> {
    const { loanAmount, rate, originationCharges = 0, mortgageInsurance } = printed;
    const share = (dollars: number): number => Math.floor((dollars / loanAmount) * 1e9) / 1e7;
    const points = share(printed.points ?? 0);
    const hasPmi = familyOf(choice.program) === "conventional" && mortgageInsurance !== undefined;
    return {
        ...{ ...choice, printed, rate, points, lenderCredits: printed.lenderCredits },
        lenderFees: Math.max(less(originationCharges, shareOf(loanAmount, points)), 0),
        ...(hasPmi && { mortgageInsuranceRate: share(mortgageInsurance * 12) }),
    };
}

/** Whether it is worked out for the amount that its lender quoted, to within a fee's rounding. */
export function isAsPrinted({ printed }: CompareOption, { loanAmount }: Quote): boolean {
    return Math.abs((printed?.loanAmount ?? Infinity) - loanAmount) < 2;
}

/** Where the column and its estimate part ways. */
export function printedCautions(option: CompareOption, quote: Quote): string[] {
    const { printed, program } = option;
    if (!printed) return [];
    const isInsuranceOff =
        printed.mortgageInsurance !== undefined &&
        Math.abs(printed.mortgageInsurance - quote.mortgageInsurance) > 1;
    const cautions = [
        !isAsPrinted(option, quote) &&
            `It is worked out for a loan of ${formatDollars(quote.loanAmount)}. The estimate is for ${formatDollars(printed.loanAmount ?? 0)}, and the lender may price another amount differently.`,
        isAsPrinted(option, quote) &&
            isInsuranceOff &&
            `Its estimate has ${formatDollars(printed.mortgageInsurance!)} a month of mortgage insurance, where the program's rules give ${formatDollars(quote.mortgageInsurance)} for this home.`,
        printed.mortgageInsurance === undefined &&
            quote.mortgageInsurance > 0 &&
            "Its mortgage insurance is the usual one, not the lender's.",
        program === "arm5_6" && "After year 5 it is worked out with the usual caps.",
        printed.hasPrepaymentPenalty && "It has a prepayment penalty, which its cost leaves out.",
    ];
    return cautions.filter((caution) => typeof caution === "string");
}
