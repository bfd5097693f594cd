import type { Contact, Lender } from "@mortgage/core/api/accounts";
import { formatPercent } from "@mortgage/core/text/amounts";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { familyOf, programYears } from "@mortgage/core/finance/programs/programs";
import { PROGRAM_NAMES, type Program, type Purpose } from "@mortgage/core/loan/kinds";
import { loanAmountOf, type Offer } from "@mortgage/core/loan/letters";
import { formatPhone } from "@mortgage/core/text/phone";
import type { Day } from "@mortgage/core/time/days";

/** All that a letter says, fixed when it is issued. The PDF and the seller's page have no other source. */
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

export function termsOf({ program, address }: LetterContent): Fact[] {
    const rate = program === "arm5_6" ? "adjustable rate after five years" : "fixed rate";
    const fee =
        familyOf(program) === "conventional" ? "" : " (its upfront fee may be added to the loan)";
    return [
        { label: "Program", value: PROGRAM_NAMES[program] + fee },
        { label: "Term", value: `${programYears(program)} years, ${rate}` },
        { label: "Property", value: address ?? "To be determined" },
    ];
}

export function officerLines({ officer }: LetterContent): string[] {
    return [
        ["Loan officer", officer.nmls && `NMLS ID ${officer.nmls}`],
        [officer.phone && formatPhone(officer.phone), officer.email],
    ].map((parts) => parts.filter(Boolean).join("  ·  "));
}
