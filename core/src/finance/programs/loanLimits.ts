import type { Program } from "../../loan/kinds";
import type { Day } from "../../time/days";
import { withCommas } from "../money/cents";
import { familyOf } from "./programs";

export const LIMIT_KINDS = ["conforming", "fha"] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];

export const LIMIT_NAMES: Record<LimitKind, string> = { conforming: "conforming", fha: "FHA" };

/** Dollars, for one to four units. */
export const LOAN_LIMITS = {
    year: 2027,
    floor: {
        conforming: [855_400, 1_095_250, 1_323_900, 1_645_350],
        fha: [556_010, 711_900, 860_525, 1_069_475],
    },
    ceiling: [1_283_100, 1_642_875, 1_985_850, 2_468_025],
    /** Conforming loans start at the ceiling here, and both kinds can reach this multiple of it. */
    remote: { states: ["AK", "HI", "GU", "VI"], multiple: 1.5 },
};

/** From HUD's two files: the limits for one to four units, and the year that they are for. */
export interface CountyLimits {
    fha: number[] | null;
    conforming: number[] | null;
    fhaYear: number | null;
    conformingYear: number | null;
}

/** What is known of where a home is. */
export interface Place {
    state?: string;
    countyLimits?: CountyLimits | null;
    /** The rate sheet's, for one unit. A county's own come first. */
    conformingLimit?: number | null;
    fhaLimit?: number | null;
}

export interface LoanLimit {
    /** Dollars that are allowed for certain. */
    sure: number;
    /** Dollars allowed in the costliest counties; equal to `sure` once this year's local limit is known. */
    most: number;
}

function isRemote(state = ""): boolean {
    return LOAN_LIMITS.remote.states.includes(state);
}

/** The limit that holds in every county of a state. */
export function floorOf(kind: LimitKind, units: number, state?: string): number {
    const { floor, ceiling } = LOAN_LIMITS;
    return (kind === "conforming" && isRemote(state) ? ceiling : floor[kind])[units - 1];
}

/** Null for VA and USDA, which set no limit. */
export function loanLimit(program: Program, place: Place, units = 1): LoanLimit | null {
    const family = familyOf(program);
    if (family === "va" || family === "usda") return null;
    const kind = family === "fha" ? "fha" : "conforming";
    const { year, ceiling, remote } = LOAN_LIMITS;
    const county = place.countyLimits?.[kind]?.[units - 1];
    const known = county ?? (units === 1 ? place[`${kind}Limit`] : null);
    const sure = Math.max(known ?? 0, floorOf(kind, units, place.state));
    const isCurrent = county ? place.countyLimits![`${kind}Year`]! >= year : Boolean(known);
    const highest = Math.floor(ceiling[units - 1] * (isRemote(place.state) ? remote.multiple : 1));
    return { sure, most: isCurrent ? sure : Math.max(sure, highest) };
}

/** What to tell the lender once the built-in limits are a past year's. */
export function outdatedLimitsNotice(today: Day): string | null {
    const year = Number(today.slice(0, 4));
    if (year <= LOAN_LIMITS.year) return null;
    return `The built-in loan limits are for ${LOAN_LIMITS.year}, which has passed. They still apply wherever no county with ${year}'s limits is chosen, until a newer release is installed.`;
}

/** "3,234 counties for 2027" */
export function describeLimitFile({ year, counties }: { year: number; counties: number }): string {
    return `${withCommas(counties)} ${counties === 1 ? "county" : "counties"} for ${year}`;
}
