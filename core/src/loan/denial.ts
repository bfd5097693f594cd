import { formatDollars } from "../finance/money/cents";
import { formatDay, type Day } from "../time/days";
import { PROGRAM_NAMES, type Program } from "./kinds";

export const NOTICE_TITLE = "Notice of action taken";
export const MAX_DENIAL_REASONS = 4;

/** The common ones of Regulation B's sample form C-1. An officer may word others. */
export const COMMON_DENIAL_REASONS = [
    "Income insufficient for the amount of credit requested",
    "Excessive obligations in relation to income",
    "Unable to verify income",
    "Length of employment",
    "Delinquent past or present credit obligations",
    "Limited credit experience",
    "Bankruptcy, foreclosure or repossession",
    "Value or type of collateral not sufficient",
    "Insufficient funds to close the loan",
    "Credit application incomplete",
] as const;

/** The wording of 12 CFR 1002.9(b)(1). */
const ECOA_NOTICE =
    "The Federal Equal Credit Opportunity Act prohibits creditors from discriminating against " +
    "credit applicants on the basis of race, color, religion, national origin, sex, marital " +
    "status, age (provided the applicant has the capacity to enter into a binding contract); " +
    "because all or part of the applicant's income derives from any public assistance program; " +
    "or because the applicant has in good faith exercised any right under the Consumer Credit " +
    "Protection Act.";

export interface DenialFacts {
    day: Day;
    applicants: string[];
    program: Program;
    amount: number;
    reasons: string[];
    lender: { name: string; address: string; nmls: string; regulator: string };
    officer: { name: string; email: string };
}

export interface NoticePart {
    heading: string;
    paragraphs: string[];
}

/** The written notice, for the screen and the PDF alike. Blank details of the lender are left out. */
export function denialNotice(facts: DenialFacts): NoticePart[] {
    const { lender, officer, reasons } = facts;
    const parts = {
        "Our decision": [
            `To ${facts.applicants.join(" and ")}, ${formatDay(facts.day, "long")}`,
            `Thank you for applying to ${lender.name} for a home loan of ` +
                `${formatDollars(facts.amount)} (${PROGRAM_NAMES[facts.program]}). ` +
                "We are sorry that we cannot approve it.",
        ],
        [reasons.length === 1 ? "The principal reason" : "The principal reasons"]: reasons.map(
            (reason, index) => `${index + 1}. ${reason}`,
        ),
        "Your rights": [
            ECOA_NOTICE,
            lender.regulator &&
                "The Federal agency that administers compliance with this law concerning this " +
                    `creditor is: ${lender.regulator}`,
        ],
        "If you have questions": [
            `Write to your loan officer, ${officer.name}, at ${officer.email}.`,
            [lender.name, lender.address, lender.nmls && `NMLS ${lender.nmls}`]
                .filter(Boolean)
                .join(", "),
        ],
    };
    return Object.entries(parts).map(([heading, paragraphs]) => ({
        heading,
        paragraphs: paragraphs.filter(Boolean),
    }));
}
