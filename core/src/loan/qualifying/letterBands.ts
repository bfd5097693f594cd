import { floorOf, loanLimit } from "../../finance/programs/loanLimits";
import { unitsOf } from "../application/choices";
import { downAtPercent, type LoanBand, type OfferLimits } from "../letters";
import { type Deal, highestLtv } from "./deal";
import { judge } from "./judge";

/** To two decimals, rounded up. */
export function leastPercentDown(deal: Deal, loan = 0): number {
    return Math.ceil((100 - highestLtv(deal.program, deal, loan)) * 100) / 100;
}

/**
 * An agent can find any threshold by asking for letters, so none may rest on a credit score, an
 * appraisal, or the disability that excuses VA's fee. The officer's percentage covers those.
 */
function impersonal(deal: Deal, { minDownPercent = null }: OfferLimits): Deal {
    return {
        ...deal,
        price: 1,
        downPayment: 0,
        creditScore: undefined,
        appraisal: undefined,
        vaUse: minDownPercent === null ? "later" : "exempt",
    };
}

/** The loans that a program takes for an instant letter. */
export function letterBands(own: Deal, limits: OfferLimits): LoanBand[] {
    const deal = impersonal(own, limits);
    if (judge(deal).some(({ code }) => code === "occupancy")) return [];
    const units = unitsOf(deal.type);
    const upTo = loanLimit(deal.program, deal, units)?.sure ?? null;
    const floor = floorOf("conforming", units, deal.state);
    const smaller = { upTo, leastPercent: leastPercentDown(deal) };
    const larger = { upTo, leastPercent: leastPercentDown(deal, Infinity) };
    const isOneBand = smaller.leastPercent === larger.leastPercent || upTo! <= floor;
    return isOneBand ? [smaller] : [{ ...smaller, upTo: floor }, larger];
}

/** The percent down that these borrowers need, where the limits would let an offer with less through. */
export function unmetPercent(own: Deal, limits: OfferLimits): number | undefined {
    const { maxPrice, minDown, minDownPercent } = limits;
    const needed = leastPercentDown(own);
    const asked = Math.max(minDownPercent ?? 0, leastPercentDown(impersonal(own, limits)));
    const isMet =
        maxPrice === null || asked >= needed || (minDown ?? 0) >= downAtPercent(maxPrice, needed);
    return isMet ? undefined : needed;
}
