import { total } from "../../finance/money/cents";
import type { Family } from "../../finance/programs/programs";
import type { Day } from "../../time/days";
import { latestFirst } from "../application/applicants";
import { isMonth, monthNumber } from "../application/months";
import type { Residence } from "../application/schema";
import type { ApplicationDraft, Draft, Who } from "../application/steps";
import { type Finding, finding } from "./findings";

/** One income, debt or sum of money, in dollars. */
export interface Line {
    label: string;
    stated: number;
    counts: number;
    /** Why the two differ. */
    why?: string;
}

export interface Lines {
    lines: Line[];
    findings: Finding[];
}

/** An application, as one program's rules read it. */
export interface Reading {
    draft: ApplicationDraft;
    family: Family;
    today: Day;
    /** Alimony paid is taken off the income, and is no debt. */
    alimonyCutsIncome?: boolean;
}

export function whole(label: string, amount: number, why?: string): Line {
    const dollars = total([amount]);
    return { label, stated: dollars, counts: dollars, why };
}

/** Spelled out, since adding fields after a spread is many times slower on Node 20. */
export function adjusted(
    { label, stated }: Pick<Line, "label" | "stated">,
    counts: number,
    why?: string,
): Line {
    return { label, stated, counts, why };
}

export function noteUncounted({ label, why }: Line): Finding {
    return finding("income_not_counted", "fits", `${label} is not counted. ${why}`);
}

export function counted(lines: readonly Line[]): number {
    return total(lines.map(({ counts }) => counts));
}

/** Undated, it is long enough. */
export function monthsSince(month: string | undefined, today: Day): number {
    return isMonth(month) ? monthNumber(today) - monthNumber(month) : Infinity;
}

/** A label that says whose it is, where there are two borrowers. */
export function owned({ people }: ApplicationDraft, who: Who, label: string): string {
    const name = people?.coBorrower && people[who]?.firstName;
    return name ? `${label} (${name})` : label;
}

/** Where someone lives now. A co-borrower who lives with the borrower has no home of their own. */
export function ownHomeOf({ people }: ApplicationDraft, who: Who): Draft<Residence> | undefined {
    if (who === "coBorrower" && people?.coBorrower?.livesWithBorrower) return undefined;
    return latestFirst(people?.[who]?.residences)[0];
}

export function willLiveThere({ property, statements }: ApplicationDraft, who: Who): boolean {
    const isMainHome = (property?.occupancy ?? "primary") === "primary";
    return isMainHome && statements?.[who]?.declarations?.willLiveThere !== false;
}
