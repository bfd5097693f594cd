import type { Paper } from "../reading";
import type { WantingCondition } from "./loanFiles";
import { shareOn } from "./people";
import { otherBorrower, type Whose } from "./whose";

const NO_FIT = -Infinity;
/** A file that has a place is sent elsewhere only on the strength of a name or a number. */
const CLEAR_LEAD = 2;

/** How well a paper answers a condition. Zero is the right kind, with nothing for or against. */
function fitOf(paper: Paper, whose: Whose, { wants, who }: WantingCondition): number {
    if (!wants) return NO_FIT;
    const { takes, signs, years, about, lastFour, isBusiness } = wants;
    const hasSigns = signs?.every((sign) => paper.words.includes(sign));
    if (!(paper.kind === "other" ? hasSigns : takes.includes(paper.kind))) return NO_FIT;
    const isForGiver = wants.whose === "giver";
    const hasNumbers = lastFour !== undefined && paper.accounts.length > 0;
    const hasYears = years.length > 0 && paper.year !== null;
    if (
        (wants.whose !== "anyone" && isForGiver !== whose.isGivers) ||
        (wants.whose === "borrower" && otherBorrower(whose, who)) ||
        (hasYears && !years.includes(paper.year!))
    )
        return NO_FIT;
    const isOwn = whose.named.some((person) => person.who === who);
    return (
        (isOwn ? 0.5 : 0) +
        (hasYears ? 3 : 0) +
        (hasNumbers ? (paper.accounts.includes(lastFour) ? 4 : -2) : 0) +
        (isBusiness === undefined || isBusiness === (paper.look === "business_return") ? 0 : -4) +
        (about.length > 0 ? 4 * shareOn(paper, about) - 1 : 0)
    );
}

/** The one condition that a paper fits best, if that is not where it is. A tie gives none. */
export function betterPlace(
    paper: Paper,
    whose: Whose,
    conditions: WantingCondition[],
    present: WantingCondition | undefined,
): WantingCondition | undefined {
    const [best, second] = conditions
        .filter((condition) => condition.status !== "cleared" && condition !== present)
        .map((condition) => ({ condition, fit: fitOf(paper, whose, condition) }))
        .sort((a, b) => b.fit - a.fit || 0);
    if (!best || best.fit === NO_FIT || best.fit === second?.fit) return undefined;
    return !present || best.fit >= fitOf(paper, whose, present) + CLEAR_LEAD
        ? best.condition
        : undefined;
}
