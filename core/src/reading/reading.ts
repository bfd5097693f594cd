import type { Day } from "../time/days";
import type { PaperKind } from "./kinds";

/** A stored reading of an older version is read again. */
export const READING_VERSION = 1;

export interface Deposit {
    date: Day | null;
    /** Dollars. */
    amount: number;
    description: string;
    /** Of the file, from 1. */
    page: number;
}

/** One stub, statement or form. What could not be read with certainty is null. */
export interface Paper {
    kind: PaperKind;
    /** Whether the kind is certain enough to tell someone that it is the wrong one. */
    isSure: boolean;
    /** The employee, account holders or buyers, as printed. */
    names: string[];
    /** The pay date, the statement's closing day, or the day on which an id or a policy ends. */
    date: Day | null;
    /** The tax year. */
    year: number | null;
    /** In dollars: gross pay, wages, balance, premium or price. */
    figure: number | null;
    deposits: Deposit[];
}

/** What a file says by itself. Findings are worked out from it when they are asked for. */
export interface DocumentReading {
    version: number;
    kind: PaperKind;
    /** In the order of the file, which may hold several. */
    papers: Paper[];
}
