import { FIGURES } from "../programs/programs";
import { tidyRate } from "../money/rounding";
import type { Reset } from "./schedule";

const { fixedMonths, resetEvery, caps, qualifyingExtra } = FIGURES.arm;

/** Every reset of a loan whose rate moves toward `target` as fast as the caps let it. */
function resetsToward(target: number, start: number, months: number): Reset[] {
    const goal = Math.min(target, start + caps.lifetime);
    const resets: Reset[] = [];
    let rate = start;
    for (let payment = fixedMonths + 1; payment <= months; payment += resetEvery) {
        const cap = resets.length === 0 ? caps.first : caps.later;
        rate = tidyRate(Math.min(Math.max(goal, rate - cap), rate + cap));
        resets.push({ payment, rate });
    }
    return resets;
}

/** The resets if the index stays where it is today. */
export function expectedResets(
    start: number,
    index: number,
    margin: number,
    months: number,
): Reset[] {
    const nearestEighth = Math.round(tidyRate(index + margin) * 8) / 8;
    return resetsToward(Math.max(nearestEighth, margin), start, months);
}

/** The resets if each one rises by its cap, up to the one that reaches the lifetime cap. */
export function worstResets(start: number, months: number): Reset[] {
    const steps = 1 + (caps.lifetime - caps.first) / caps.later;
    return resetsToward(Infinity, start, months).slice(0, steps);
}

export function armQualifyingRate(start: number, index: number, margin: number): number {
    return tidyRate(Math.max(start + qualifyingExtra, index + margin));
}
