import type { Program } from "../../loan/kinds";
import type { ComparedLoan, CompareResult, Crossing } from "./comparison";
import type { CompareInputs } from "../calculators/inputs";
import { type Cents, toDollars } from "../money/cents";
import { PROGRAM_SHORT_NAMES } from "../programs/programs";
import {
    costsByMonth,
    DEFAULT_HORIZON_YEARS,
    type Home,
    project,
    quoteOf,
} from "../programs/quote";
import { checkChoice } from "../programs/rules";
import { isAsPrinted, printedCautions } from "./printed";
import { refinancingOf } from "./refinancing";
import { describeTradeOff } from "./tradeOff";

const CHART_YEARS = 30;
const YEAR_ENDS = Array.from({ length: CHART_YEARS + 1 }, (_, year) => year * 12);

export function loanNames(loans: readonly { program: Program; name?: string }[]): string[] {
    const names = loans.map(({ program, name }) => name || PROGRAM_SHORT_NAMES[program]);
    return names.map((name, index) => {
        if (names.indexOf(name) === names.lastIndexOf(name)) return name;
        const earlier = names.slice(0, index).filter((other) => other === name).length;
        return `${name} ${"ABCD"[earlier]}`;
    });
}

function lastCrossing(costs: Cents[][], first: number, second: number): Crossing | null {
    const [one, other] = [costs[first], costs[second]];
    let month = 0;
    let lead = 0;
    // From the end: the earliest month in which the last leader leads, once the other is found leading.
    for (let at = one.length - 1; at >= 0; at--) {
        const gap = other[at] - one[at];
        if (gap * lead < 0) {
            const [cheaperAfter, cheaperBefore] = lead > 0 ? [first, second] : [second, first];
            return { month, cost: toDollars(one[month]), cheaperBefore, cheaperAfter };
        }
        if (gap !== 0) {
            lead = gap;
            month = at;
        }
    }
    return null;
}

/** The crossing that matters most: that of the two cheapest loans that cross at all. */
function findCrossing(loans: ComparedLoan[], costs: Cents[][]): Crossing | null {
    const byCost = [...loans.keys()]
        .filter((index) => loans[index].problems.length === 0)
        .sort((a, b) => loans[a].horizonCost - loans[b].horizonCost);
    for (const [rank, dearer] of byCost.entries()) {
        for (const cheaper of byCost.slice(0, rank)) {
            const crossing = lastCrossing(costs, cheaper, dearer);
            if (crossing) return crossing;
        }
    }
    return null;
}

export function compareLoans(inputs: CompareInputs): CompareResult {
    const { horizonYears = DEFAULT_HORIZON_YEARS } = inputs;
    const names = loanNames(inputs.options);
    const costs: Cents[][] = [];
    const options = inputs.options.map((option, index): ComparedLoan => {
        const loan = project(inputs, option);
        costs[index] = costsByMonth(loan, option, CHART_YEARS * 12);
        const quote = quoteOf(inputs, option, loan);
        const refinancing = refinancingOf(inputs, quote);
        const recorded = option.recorded || isAsPrinted(option, quote);
        const { problems, cautions } = checkChoice(inputs, { ...option, recorded });
        return {
            name: names[index],
            isNamed: Boolean(option.name),
            ...quote,
            ...(refinancing && { refinancing }),
            problems,
            cautions: [...printedCautions(option, quote), ...cautions],
            costByYear: YEAR_ENDS.map((month) => toDollars(costs[index][month])),
        };
    });
    return {
        horizonYears,
        options,
        crossing: findCrossing(options, costs),
        tradeOff: describeTradeOff(options, horizonYears),
    };
}

export interface Eligibility {
    veteran?: boolean;
    rural?: boolean;
}

/**
 * Up to four programs worth comparing: those open to this buyer at this down payment. If fewer than
 * two are, those that a larger down payment would open are added, to say what they would take.
 */
export function suggestPrograms(home: Home, downPayment: number, buyer: Eligibility): Program[] {
    const offered: Program[] = [
        "conventional30",
        ...(buyer.veteran ? (["va"] as const) : []),
        ...(buyer.rural ? (["usda"] as const) : []),
        "fha",
        "conventional15",
        "arm5_6",
    ];
    const problems = offered.map((program) => checkChoice(home, { program, downPayment }).problems);
    const open = offered.filter((_, at) => problems[at].length === 0);
    if (open.length >= 2) return open.slice(0, 4);
    const near = offered.filter((_, at) => problems[at].every((each) => each.downPayment !== null));
    return [...new Set([...open, ...near, ...offered])].slice(0, 2);
}
