import { sentence } from "../../text/sentences";
import type { ComparedLoan, CompareResult } from "./comparison";
import { countOf, formatMonths, formatWholeDollars } from "../money/format";
import { FIGURES } from "../programs/programs";

type Figure = "total" | "horizonCost" | "cashToClose";

export function titleOf({ name, isNamed }: ComparedLoan): string {
    if (isNamed) return `“${name}”`;
    return `the ${name} loan`.replace(/ ([A-D]) loan$/, " loan $1").replace("ARM loan", "ARM");
}

/** Only these can win. */
export function allowedOf(loans: ComparedLoan[]): ComparedLoan[] {
    return loans.filter(({ problems }) => problems.length === 0);
}

/** Ties go to the loan that does better on the other figures. */
export function lowest(loans: ComparedLoan[], figure: Figure): ComparedLoan {
    return [...loans].sort(
        (a, b) => a[figure] - b[figure] || a.horizonCost - b.horizonCost || a.total - b.total,
    )[0];
}

function gap(a: ComparedLoan, b: ComparedLoan, figure: Figure): string {
    return formatWholeDollars(Math.abs(a[figure] - b[figure]));
}

/** One or two sentences on what each leading loan wins and gives up. Rule breakers are left out. */
export function describeTradeOff(all: ComparedLoan[], horizonYears: number): string[] {
    const loans = allowedOf(all);
    if (loans.length === 0) return ["No loan here meets its program's rules as entered."];
    if (loans.length === 1) {
        return all.length === 1
            ? []
            : [sentence(`only ${titleOf(loans[0])} meets its program's rules as entered`)];
    }

    const span = countOf(horizonYears, "year");
    const lightest = lowest(loans, "total");
    const cheapest = lowest(loans, "horizonCost");
    const leastCash = lowest(loans, "cashToClose");
    const next = lowest(
        loans.filter((loan) => loan !== cheapest),
        "horizonCost",
    );

    let lead = `${titleOf(lightest)} is ${gap(lightest, cheapest, "total")} a month lower than ${titleOf(cheapest)}, but costs ${gap(lightest, cheapest, "horizonCost")} more over ${span}`;
    if (lightest === cheapest) {
        lead =
            next.horizonCost === cheapest.horizonCost
                ? `${titleOf(cheapest)} and ${titleOf(next)} cost the same over ${span}`
                : `${titleOf(cheapest)} has the lowest payment, and over ${span} it costs ${gap(cheapest, next, "horizonCost")} less than ${titleOf(next)}`;
    }

    const arm = [lightest, cheapest].find(({ program }) => program === "arm5_6");
    let rest = "";
    if (arm) {
        rest = `after ${formatMonths(FIGURES.arm.fixedMonths)} the ARM's rate can change, and its payment could rise by ${formatWholeDollars(arm.worstPrincipalAndInterest - arm.principalAndInterest)} a month`;
    } else if (leastCash.cashToClose + 1 <= cheapest.cashToClose) {
        rest = `${titleOf(leastCash)} needs ${gap(leastCash, cheapest, "cashToClose")} less cash at closing than ${titleOf(cheapest)}`;
    }
    return [lead, rest].filter(Boolean).map(sentence);
}

export function describeCrossing({ crossing, options }: CompareResult): string | null {
    if (!crossing) return null;
    const before = titleOf(options[crossing.cheaperBefore]);
    const after = titleOf(options[crossing.cheaperAfter]);
    return sentence(
        `${after} becomes cheaper than ${before} after ${formatMonths(crossing.month)}`,
    );
}
