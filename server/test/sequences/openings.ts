import { isShared, type Loan } from "./model";

/** An action's name, and what it is repeated for. With none it is taken once. */
export type Opening = [name: string, until?: (loan: Loan) => unknown][];

const COUPLE_AND_TEAM: Opening = [
    ["start a draft"],
    ["fill in a draft for two"],
    ["submit"],
    ["invite a co-borrower", (loan) => loan.coBorrower],
    ["a co-borrower shares or stops", isShared],
    ["put a colleague on a loan", (loan) => loan.team?.length],
];

const SIGNING: Opening = [
    ...COUPLE_AND_TEAM,
    ["move a loan on"],
    ["set the letter limits"],
    ["report an offer or a change"],
    ["record the terms"],
    ["give or withdraw electronic consent"],
    ["ask for a signature"],
    ["ask for a signature"],
    ["sign, decline or cancel"],
];

const CLOSING: Opening = [
    ...SIGNING,
    ["record a disclosure on paper", (loan) => loan.paper.length === 2],
    ["move a loan on"],
    ["clear every condition"],
    ["move a loan on"],
    ["arrange the closing"],
];

/** Steps by chance alone seldom take one loan this far, so most sequences begin with one that is. */
export const OPENINGS = [[], COUPLE_AND_TEAM, SIGNING, CLOSING];
