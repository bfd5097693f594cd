import type { Contact, Lender } from "@mortgage/core/api/accounts";
import { formatPercent } from "@mortgage/core/text/amounts";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { familyOf, programYears } from "@mortgage/core/finance/programs/programs";
import { PROGRAM_NAMES, type Program, type Purpose } from "@mortgage/core/loan/kinds";
import { loanAmountOf, type Offer } from "@mortgage/core/loan/letters";
import { isAddressLine } from "@mortgage/core/loan/propertyAddress";
import type { Day } from "@mortgage/core/time/days";

/** All that a letter says, fixed when it is issued. The PDF and the seller's page both read it. */
export interface LetterContent extends Offer {
    lender: Pick<Lender, "name" | "address" | "nmls">;
    officer: Pick<Contact, "name" | "email" | "phone" | "nmls">;
    borrowers: string[];
    purpose: Purpose;
    program: Program;
    address: string | null;
    issuedOn: Day;
    expiresOn: Day;
    verifyUrl: string;
}

export interface Fact {
    label: string;
    value: string;
}

export const NOT_A_COMMITMENT =
    "This letter is not a commitment to lend and does not lock an interest rate.";

export function remainingSteps({ purpose }: LetterContent): string[] {
    return [
        purpose === "purchase" ? "A signed purchase contract" : "A payoff statement",
        "A satisfactory appraisal",
        "Clear title",
        "Homeowner's insurance",
        "No material change in finances",
        "Final underwriting approval",
    ];
}

export function figuresOf(letter: LetterContent): Fact[] {
    const { price, downPayment, purpose } = letter;
    const [whole, part] =
        purpose === "purchase" ? ["Purchase price", "Down payment"] : ["Home value", "Equity"];
    const share = formatPercent((downPayment / price) * 100, 2);
    return [
        { label: whole, value: formatDollars(price) },
        { label: `${part} (${share})`, value: formatDollars(downPayment) },
        { label: "Loan amount", value: formatDollars(loanAmountOf(letter)) },
    ];
}

/** Release 0.1.0 printed any text there, and its letters are still out. */
function describeProperty(address: string | null): string {
    if (address === null) return "To be determined";
    return isAddressLine(address)
        ? `${address} (as named in the request)`
        : "None on record. The letter's Property line is not the lender's word: disregard it.";
}

export function termsOf({ program, address }: LetterContent): Fact[] {
    const rate = program === "arm5_6" ? "adjustable rate after five years" : "fixed rate";
    const fee =
        familyOf(program) === "conventional" ? "" : " (its upfront fee may be added to the loan)";
    return [
        { label: "Program", value: PROGRAM_NAMES[program] + fee },
        { label: "Term", value: `${programYears(program)} years, ${rate}` },
        { label: "Property", value: describeProperty(address) },
    ];
}

export function officerTitle({ nmls }: LetterContent["officer"]): string {
    return nmls ? `Loan officer  ·  NMLS ID ${nmls}` : "Loan officer";
}
