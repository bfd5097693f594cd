import { minimumDown } from "../../finance/programs/estimate";
import { formatDollars } from "../../finance/money/cents";
import { familyOf, programRatios } from "../../finance/programs/programs";
import type { Day } from "../../time/days";
import { PROGRAM_NAMES } from "../kinds";
import { livesInRefinancedHome } from "./applicants";
import { isMonth, monthNumber } from "./months";
import { applicantKeys, type ApplicationDraft, type Step } from "./steps";
import { listsIncome, type Summary } from "./summary";

const HISTORY_MONTHS = 24;

/** Something that a lender will ask about. Unlike a problem, it does not stop Submit. */
export interface Gap {
    step: Step;
    /** The dotted path of the answer that would close it. */
    path: string;
    message: string;
}

/** How many of the last 24 months the periods leave out. Null if none is dated yet. */
export function monthsMissing(
    periods: readonly { since?: string; until?: string | null }[],
    today: Day,
): number | null {
    const now = monthNumber(today);
    const spans = periods.flatMap(({ since, until }) =>
        isMonth(since) ? [[monthNumber(since), isMonth(until) ? monthNumber(until) : now]] : [],
    );
    if (spans.length === 0) return null;
    return Array.from({ length: HISTORY_MONTHS }, (_, back) => now - 1 - back).filter(
        (month) => !spans.some(([from, to]) => from <= month && month <= to),
    ).length;
}

function historyGaps(draft: ApplicationDraft, today: Day): Gap[] {
    return applicantKeys(draft).flatMap((who) => {
        const person = draft.people?.[who];
        const whose = who === "borrower" ? "Your" : `${person?.firstName ?? "Your co-borrower"}'s`;
        const sharesHome = who === "coBorrower" && draft.people?.coBorrower?.livesWithBorrower;
        const histories = [
            [2, `people.${who}.residences`, sharesHome ? [] : person?.residences, "address"],
            [3, `income.${who}.jobs`, draft.income?.[who]?.jobs, "job"],
        ] as const;
        return histories.flatMap(([step, path, periods, noun]) => {
            const missing = monthsMissing(periods ?? [], today);
            if (!missing) return [];
            const message = `${whose} ${noun} history covers ${HISTORY_MONTHS - missing} of the last ${HISTORY_MONTHS} months. Add an earlier ${noun} if there was one.`;
            return { step, path, message };
        });
    });
}

function programGaps(draft: ApplicationDraft, summary: Summary): Gap[] {
    const { program, purpose, occupancy } = draft.property ?? {};
    if (!program) return [];
    const gaps: Gap[] = [];
    const name = PROGRAM_NAMES[program];
    const firstTimeBuyer = !draft.statements?.borrower?.declarations?.ownedHome;
    const least = minimumDown(program, summary.price, { purpose, firstTimeBuyer });
    if (purpose === "purchase" && summary.downPayment < least) {
        const message = `A ${name} loan needs at least ${formatDollars(least)} down at this price.`;
        gaps.push({ step: 1, path: "property.downPayment", message });
    }
    if (familyOf(program) !== "conventional" && occupancy && occupancy !== "primary") {
        const message = `A ${name} loan is usually for a main home only.`;
        gaps.push({ step: 1, path: "property.program", message });
    }
    const services = applicantKeys(draft).map((who) => draft.people?.[who]?.military);
    if (program === "va" && services.every((service) => service === "none")) {
        const message = "A VA loan needs military service, or a surviving spouse.";
        gaps.push({ step: 2, path: "people.borrower.military", message });
    }
    const most = programRatios(program).total;
    if (summary.debtRatio !== null && summary.debtRatio > most) {
        const message = `The payment and your debts take ${Math.round(summary.debtRatio)}% of your income. This program usually allows ${most}%.`;
        gaps.push({ step: 5, path: "debts.debts", message });
    }
    return gaps;
}

function fundsGaps(draft: ApplicationDraft, { assets, downPayment }: Summary): Gap[] {
    if (draft.property?.purpose !== "purchase" || !draft.assets || assets >= downPayment) return [];
    const message = `Your listed assets are ${formatDollars(downPayment - assets)} short of the down payment.`;
    return [{ step: 4, path: "assets.accounts", message }];
}

function incomeGaps(draft: ApplicationDraft, { incomePerMonth }: Summary): Gap[] {
    if (!draft.income || incomePerMonth > 0) return [];
    const message = listsIncome(draft)
        ? "After losses and costs, no income is left to count. Your loan officer will ask about that."
        : "No income is listed yet. If yours is rent, go on: it is listed with its property, under Assets.";
    return [{ step: 3, path: `income.${applicantKeys(draft).at(-1)}.otherIncome`, message }];
}

function realEstateGaps(draft: ApplicationDraft): Gap[] {
    const home = draft.assets?.properties?.find(({ occupancy }) => occupancy === "primary");
    if (!home || !livesInRefinancedHome(draft)) return [];
    const message = `${home.address?.street ?? "A property"} is listed as a main home. If it is the one being refinanced, remove it, or its mortgage counts twice.`;
    return [{ step: 4, path: "assets.properties", message }];
}

export function findGaps(draft: ApplicationDraft, summary: Summary, today: Day): Gap[] {
    return [
        ...programGaps(draft, summary),
        ...historyGaps(draft, today),
        ...incomeGaps(draft, summary),
        ...fundsGaps(draft, summary),
        ...realEstateGaps(draft),
    ].sort((a, b) => a.step - b.step);
}
