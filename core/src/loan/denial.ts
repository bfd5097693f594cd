import { formatDollars } from "../finance/money/cents";
import { formatPhone } from "../text/phone";
import { formatDay, type Day } from "../time/days";
import { PROGRAM_NAMES, type Program } from "./kinds";

export const NOTICE_TITLE = "Notice of action taken";
export const MAX_DENIAL_REASONS = 4;
/** The number of inquiries is listed besides. */
export const MAX_SCORE_FACTORS = 4;
export const USUAL_SCORE_RANGE = { lowest: 300, highest: 850 };

export interface CreditBureau {
    name: string;
    address: string;
    phone: string;
}

export const NATIONAL_BUREAUS: CreditBureau[] = [
    { name: "Equifax", address: "P.O. Box 740241, Atlanta, GA 30374", phone: "8006851111" },
    { name: "Experian", address: "P.O. Box 2002, Allen, TX 75013", phone: "8883973742" },
    { name: "TransUnion", address: "P.O. Box 1000, Chester, PA 19016", phone: "8008884213" },
];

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

/** These three follow sample form C-1, for 15 U.S.C. 1681m. */
const REPORT_RIGHTS = [
    "Our credit decision was based in whole or in part on information obtained in a report from " +
        "each consumer reporting agency listed below. The agency played no part in our decision " +
        "and is unable to supply specific reasons why we have denied credit to you.",
    "You have a right under the Fair Credit Reporting Act to know the information contained in " +
        "your credit file at the agency. You also have a right to a free copy of your report from " +
        "it, if you request it no later than 60 days after you receive this notice. If you find " +
        "that any information in the report is inaccurate or incomplete, you have the right to " +
        "dispute the matter with the agency.",
];
const ABOUT_SCORES =
    "We also obtained your credit score and used it in making our credit decision. Your credit " +
    "score is a number that reflects the information in your consumer report. It can change, " +
    "depending on how that information changes.";
const OTHER_SOURCE =
    "Our credit decision was based in whole or in part on information obtained from an affiliate " +
    "or from an outside source other than a consumer reporting agency. Under the Fair Credit " +
    "Reporting Act, you have the right to make a written request, no later than 60 days after " +
    "you receive this notice, for disclosure of the nature of this information.";

export interface ScoreUsed {
    score: number;
    date: Day;
    provider: string;
    lowest: number;
    highest: number;
    factors: string[];
    inquiries: boolean;
}

export interface DenialFacts {
    day: Day;
    applicants: string[];
    program: Program;
    amount: number;
    reasons: string[];
    /** Left out if no credit report played a part. */
    bureaus?: CreditBureau[];
    otherSource?: boolean;
    /** Of the borrower whose copy this is. */
    score?: ScoreUsed & { name: string };
    lender: { name: string; address: string; nmls: string; regulator: string };
    officer: { name: string; email: string };
}

export interface NoticePart {
    heading: string;
    paragraphs: string[];
}

function numbered(lines: string[]): string[] {
    return lines.map((line, index) => `${index + 1}. ${line}`);
}

function scoreParagraphs(used: NonNullable<DenialFacts["score"]>): string[] {
    const factors = used.inquiries
        ? [...used.factors, "Number of recent inquiries on your consumer report"]
        : used.factors;
    return [
        `For ${used.name} alone. ${ABOUT_SCORES}`,
        `Your credit score: ${used.score}, on ${formatDay(used.date, "long")}, provided by ${used.provider}.`,
        `Scores range from a low of ${used.lowest} to a high of ${used.highest}.`,
        ...(factors.length > 0 ? ["Key factors that adversely affected your credit score:"] : []),
        ...numbered(factors),
    ];
}

/** One borrower's written notice, for the screen and the PDF alike. Blank details of the lender are left out. */
export function denialNotice(facts: DenialFacts): NoticePart[] {
    const { lender, officer, reasons, score } = facts;
    const bureaus = (facts.bureaus ?? []).map(
        ({ name, address, phone }) => `${name}, ${address}, ${formatPhone(phone)}`,
    );
    const parts = {
        "Our decision": [
            `To ${facts.applicants.join(" and ")}, ${formatDay(facts.day, "long")}`,
            `Thank you for applying to ${lender.name} for a home loan of ` +
                `${formatDollars(facts.amount)} (${PROGRAM_NAMES[facts.program]}). ` +
                "We are sorry that we cannot approve it.",
        ],
        [reasons.length === 1 ? "The principal reason" : "The principal reasons"]:
            numbered(reasons),
        "Your credit report": bureaus.length > 0 ? [...REPORT_RIGHTS, ...bureaus] : [],
        "Your credit score": score ? scoreParagraphs(score) : [],
        "Other information": facts.otherSource ? [OTHER_SOURCE] : [],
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
    return Object.entries(parts)
        .map(([heading, paragraphs]) => ({ heading, paragraphs: paragraphs.filter(Boolean) }))
        .filter(({ paragraphs }) => paragraphs.length > 0);
}
