import { FIGURES } from "../../finance/programs/programs";
import type { Application } from "../application/schema";
import { downAtPercent, leastDownAt, type OfferLimits } from "../letters";
import { atOffer, highestPrice, STEP } from "./changes";
import { letterBands, unmetPercent } from "./letterBands";
import { dealOf, type Qualification, qualify, type Setting, type Verified } from "./qualify";

/** No rule or price is better above it, and an unknown score passes every rule. */
const [BEST_SCORE] = FIGURES.pmi.scores;

/** A letter is for any home, and an appraisal and a loan's terms are of one. */
function forAnyHome({ property }: Application, setting: Setting): Setting {
    if (property.purpose === "refinance") return setting;
    return { ...setting, own: undefined, verified: { ...setting.verified, appraisal: undefined } };
}

/** Where the borrowers would stand at the highest price, with the least down that the limits take. */
export function qualifyAtLimits(
    application: Application,
    own: Setting,
    limits: OfferLimits & { maxPrice: number },
): Qualification {
    const setting = forAnyHome(application, own);
    const [band] = letterBands(dealOf(application, setting), limits);
    const { maxPrice } = limits;
    const down = Math.max(
        leastDownAt(maxPrice, limits),
        downAtPercent(maxPrice, band?.leastPercent ?? 0),
    );
    return qualify(atOffer(application, maxPrice, down), setting);
}

/** The highest price that qualifies, and its down payment. A refinance has its home already. */
export function proposedLimits(
    application: Application,
    setting: Setting,
): ReturnType<typeof highestPrice> {
    if (application.property.purpose === "refinance") return null;
    const best = highestPrice(application, forAnyHome(application, setting));
    if (!best) return null;
    const limits = { maxPrice: best.price, minDown: best.downPayment };
    const { downPayment } = qualifyAtLimits(application, setting, limits);
    // A letter takes the whole percentage down, where the program's rounding forgives a few dollars.
    const share = downPayment > best.downPayment ? best.downPayment / downPayment : 1;
    const price = Math.floor((best.price * share) / STEP) * STEP;
    // A wait after a foreclosure, for one, rules out every price.
    const { verdict } = qualifyAtLimits(application, setting, { ...limits, maxPrice: price });
    return verdict === "does_not_fit" ? null : { ...best, price };
}

/** Whether newly verified figures are worse in some way, and leave the loan or its limits short of a fit. */
export function verifyingUndoesApproval(
    application: Application,
    setting: Setting,
    before: Verified,
    limits: OfferLimits,
): boolean {
    const { maxPrice } = limits;
    if (maxPrice === null) return false;
    const earlier = { ...setting, verified: before };
    const [was, now] = [earlier, setting].map((each) => ({
        ...qualify(application, each),
        score: Math.min(dealOf(application, each).creditScore ?? BEST_SCORE, BEST_SCORE),
    }));
    const isWorse =
        now.incomePerMonth < was.incomePerMonth ||
        now.debtsPerMonth > was.debtsPerMonth ||
        now.fundsAvailable < was.fundsAvailable ||
        now.ltv! > was.ltv! ||
        now.score < was.score;
    const atLimits = qualifyAtLimits(application, setting, { ...limits, maxPrice });
    return (
        unmetPercent(dealOf(application, setting), limits) !== undefined ||
        (isWorse && [now, atLimits].some(({ verdict }) => verdict !== "fits"))
    );
}
