import type { PageText } from "../src/reading/page";
import { readDocument } from "../src/reading/readDocument";

/** A page as typed: each letter has the same width, and three spaces part two cells. */
export function pageOf(text: string, confidence = 1): PageText {
    const words = text.split("\n").flatMap((line, row) =>
        [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
            ...{ text: word, confidence, left: index * 6, right: (index + word.length) * 6 },
            ...{ top: 40 + row * 16, bottom: 53 + row * 16 },
        })),
    );
    return { source: confidence < 1 ? "ocr" : "text", height: 1294, words };
}

export const read = (...pages: string[]) => readDocument(pages.map((page) => pageOf(page)));
export const scan = (...pages: string[]) => readDocument(pages.map((page) => pageOf(page, 0.9)));

const addressed = (name: string) => `${name}\n92 Lamar Boulevard\nAustin, TX 78704`;

export const stub = ({
    name = "Dana Whitfield",
    paid = "12/31/2026",
    at = "Brightline Health",
} = {}) => `
${at}      Earnings Statement
Pay Date: ${paid}
${addressed(name)}
Earnings      Hours     This period     Year to date
Gross Pay     80.00     4,555.27        118,437.02
Medicare                66.05           1,717.30
Net Pay                 3,310.02`;

export const w2 = ({ name = "DANA M WHITFIELD", year = 2025 } = {}) => `
1 Wages, tips, other compensation     2 Federal income tax withheld
111763.60                             16642.60
3 Social security wages               5 Medicare wages and tips
e Employee's name, address, and ZIP code
${addressed(name)}
Form W-2 Wage and Tax Statement ${year}`;

export function statement({
    name = "DANA WHITFIELD",
    bank = "Lone Star Credit Union",
    account = "4821",
    period = "12/01/2026 to 12/31/2026",
    number = "Page 1 of 1",
    lines = "",
} = {}) {
    return `
${bank}      Account Statement      ${number}
Statement period: ${period}      Checking account number: XXXXXX${account}
${addressed(name)}
Beginning balance     $41,100.00
Ending balance        $58,400.12
${lines}`;
}

export const laterPage = (page: number, of: number, period = "12/01/2026 to 12/31/2026") =>
    `${period}      Page ${page} of ${of}`;

export const license = (dates = "4b EXP 04/17/2029     4a ISS 03/02/2021") => `
Texas DRIVER LICENSE
1 WHITFIELD
2 DANA MARIE
3 DOB 04/17/1991     16 HGT 5-06     18 EYES BRO
${dates}`;

export const policy = (until = "02/01/2028") => `
Homeowners Policy Declarations
Named Insured: Dana Whitfield
Policy Period: 02/01/${Number(until.slice(-4)) - 1} to ${until}
Dwelling     $380,000
Loss of Use     $76,000
Total Annual Premium     $1,842`;

export const CONTRACT = `
RESIDENTIAL PURCHASE AGREEMENT
The parties are Paul Greer (Seller) and Dana Whitfield (Buyer). Seller agrees to sell the Property.
Purchase Price:     $375,000.00
Buyer shall deposit the earnest money with the escrow agent within three days of this contract.`;

export const TAX_RETURN = `
Form 1040     U.S. Individual Income Tax Return 2025     OMB No. 1545-0074
Your first name and middle initial     Last name
Dana M                                 Whitfield
11 This is your adjusted gross income     111,764`;

export const CARD_STATEMENT = `
Harbor Bank     Account Statement     Account Summary
Previous Balance     $410.00     New Balance     $512.10
Minimum Payment Due     $35.00     Credit Limit     $8,000
Available Credit     $7,487     Cash Advances     $0.00
Late Payment Warning     Minimum Payment Warning`;
