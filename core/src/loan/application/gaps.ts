import type { Day } from "../../time/days";

import { livesInRefinancedHome } from "./applicants";
import { lacksIncome } from "./figures";
import { isMonth, monthNumber } from "./months";
import { isFor } from "./joint/ownParts";
import { applicantKeys, type ApplicationDraft, type Step, type Who } from "./steps";

const HISTORY_MONTHS = 24;

/** Something that the answers leave out or say twice. Unlike a problem, it does not stop Submit. */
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

function historyGaps(draft: ApplicationDraft, today: Day, reader: Who): Gap[] {
    return applicantKeys(draft).flatMap((who) => {
        const person = draft.people?.[who];
        const whose = who === reader ? "Your" : `${person?.firstName ?? "Your co-borrower"}'s`;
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

function incomeGaps(draft: ApplicationDraft, part: Who | null): Gap[] {
    if (!lacksIncome(draft)) return [];
    const message =
        "No income is listed yet. If yours is rent, go on: it is listed with its property, under Assets.";
    return [
        { step: 3, path: `income.${part ?? applicantKeys(draft).at(-1)}.otherIncome`, message },
    ];
}

function realEstateGaps(draft: ApplicationDraft): Gap[] {
    const home = draft.assets?.properties?.find(({ occupancy }) => occupancy === "primary");
    if (!home || !livesInRefinancedHome(draft)) return [];
    const message = `${home.address?.street ?? "A property"} is listed as a main home. If it is the one being refinanced, remove it, or its mortgage counts twice.`;
    return [{ step: 4, path: "assets.properties", message }];
}

/** Those that the person with that part can close. */
export function findGaps(draft: ApplicationDraft, today: Day, part: Who | null = null): Gap[] {
    const history = historyGaps(draft, today, part ?? "borrower");
    return [...history, ...incomeGaps(draft, part), ...realEstateGaps(draft)].filter(({ path }) =>
        isFor(part, path),
    );
}
