import type { Day } from "../time/days";
import type { Estimate } from "./estimates/schema";
import type { PaperKind } from "./kinds";
import type { Look } from "./papers/looks";
import type { Period } from "./papers/values";

/** A stored reading of an older version is read again. */
export const READING_VERSION = 5;

export interface Deposit {
    date: Day | null;
    /** Dollars. */
    amount: number;
    description: string;
    /** Of the file, from 1. */
    page: number;
}

/** One stub, statement or form, or the part of it that a file holds. What is not certain is null. */
export interface Paper {
    kind: PaperKind;
    look: Look | null;
    /** Whether the kind is certain enough to tell someone that it is the wrong one. */
    isSure: boolean;
    isScan: boolean;
    /** The employee, account holders or buyers, as printed. */
    names: string[];
    /** The words of its first pages, folded and without its transactions. They show whom it may concern. */
    words: string[];
    /** The last four digits of each account. */
    accounts: string[];
    /** The pay date, the statement's closing day, or the day on which an id or a policy ends. */
    date: Day | null;
    period: Period | null;
    /** The tax year. */
    year: number | null;
    /** In dollars: gross pay, wages, balance, premium or price. */
    figure: number | null;
    /** As its pages number themselves. */
    numbered: { pages: number[]; of: number } | null;
    /** How many pages show no number. */
    unnumbered: number;
    deposits: Deposit[];
}

/** What a file says by itself. Findings are worked out from it when they are asked for. */
export interface DocumentReading {
    version: number;
    kind: PaperKind;
    /** Of all its pages. A bank's statement may go on with a credit card's. */
    kinds: PaperKind[];
    /** Whether every page was read. */
    isWhole: boolean;
    /** In the order of the file, which may hold several. */
    papers: Paper[];
    /** `blurred` has print that can't be made out. `empty` is a blank page, a picture, or all blur. */
    print: "clear" | "blurred" | "empty";
    /** Of a Loan Estimate or Closing Disclosure. */
    estimate?: Estimate;
}
