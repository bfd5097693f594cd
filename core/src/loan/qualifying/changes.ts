import { formatDollars, less, MAX_AMOUNT, total } from "../../finance/money/cents";
import { highestPassing } from "../../finance/money/search";
import { figure } from "../application/income";
import type { ApplicationDraft, Step } from "../application/steps";
import { minimumDown } from "./deal";
import { canBePaidOff } from "./debts";
import { type FindingCode, pointOf } from "./findings";
import { LEAST_LOAN } from "./guidelines";
import { asAnswered, dealOf, type Qualification, qualify, type Setting } from "./qualify";

/** Advice is given in round figures. */
export const STEP = 100;
const FUNDS: FindingCode[] = ["funds_short", "own_funds"];

/** One thing that, done alone, would settle every point that is a matter of amounts. */
export interface Change {
    /** How large it is. */
    dollars: number;
    message: string;
    step: Step;
}

function troubles({ findings }: Qualification): FindingCode[] {
    return findings.flatMap(({ code, verdict }) =>
        verdict !== "fits" && pointOf(code).amounts ? code : [],
    );
}

function roundUp(dollars: number): number {
    return Math.ceil(dollars / STEP) * STEP;
}

function shortfall({ fundsNeeded, fundsAvailable }: Qualification): number {
    return roundUp(Math.max(less(fundsNeeded, fundsAvailable), 0));
}

/** Something other than an amount rules the program out. */
function isBarred({ findings }: Qualification): boolean {
    return findings.some(
        ({ code, verdict }) => verdict === "does_not_fit" && !pointOf(code).amounts,
    );
}

function withProperty(
    draft: ApplicationDraft,
    change: ApplicationDraft["property"],
): ApplicationDraft {
    return { ...draft, property: { ...draft.property, ...change } };
}

/** The same application for another price and down payment. A purchase's stated tax follows its price. */
export function atOffer(
    draft: ApplicationDraft,
    price: number,
    downPayment: number,
): ApplicationDraft {
    if (draft.property?.purpose !== "refinance") {
        const [was, tax] = [figure(draft.property?.price), figure(draft.property?.taxPerYear)];
        const scaled = was > 0 && tax > 0 && { taxPerYear: total([(tax * price) / was]) };
        return withProperty(draft, { price, downPayment, ...scaled });
    }
    const loan = less(price, downPayment);
    const balance = Math.min(figure(draft.property.currentLoan?.balance), loan);
    return withProperty(draft, { price, currentLoan: { balance }, cashOut: less(loan, balance) });
}

/** With as much of a down payment as the funds allow. Putting down less raises the reserves, hence the rounds. */
function withinFunds(
    draft: ApplicationDraft,
    setting: Setting,
    price: number,
    wished: number,
): Qualification {
    let result = asAnswered(atOffer(draft, price, wished), setting);
    for (let round = 0; round < 5 && shortfall(result) > 0 && result.downPayment > 0; round++) {
        const down = Math.max(less(result.downPayment, shortfall(result)), 0);
        result = asAnswered(atOffer(draft, price, down), setting);
    }
    return result;
}

function bestOffer(
    draft: ApplicationDraft,
    setting: Setting,
    upTo: number,
): { price: number; downPayment: number } | null {
    const deal = dealOf(draft, setting);
    const at = (steps: number): Qualification => {
        const price = steps * STEP;
        const least = roundUp(minimumDown(deal.program, price, deal));
        const wished = Math.min(Math.max(figure(draft.property?.downPayment), least), price - STEP);
        return withinFunds(draft, setting, price, wished);
    };
    const steps = highestPassing(2, Math.floor(upTo / STEP), (count) => {
        const result = at(count);
        return result.debtRatio !== null && troubles(result).length === 0;
    });
    if (steps < 2) return null;
    const { price, downPayment, amount } = at(steps);
    return amount < LEAST_LOAN ? null : { price, downPayment };
}

/**
 * The highest purchase price, in round dollars. The down payment is the stated one, raised to the
 * program's least or lowered to what the funds allow. Null for a refinance, or if no price would fit.
 */
export function highestPrice(
    draft: ApplicationDraft,
    setting: Setting,
): { price: number; downPayment: number } | null {
    const hasNone = draft.property?.purpose === "refinance" || isBarred(qualify(draft, setting));
    return hasNone ? null : bestOffer(draft, setting, MAX_AMOUNT);
}

type Maker = (draft: ApplicationDraft, setting: Setting, now: Qualification) => Change[];

function settles(draft: ApplicationDraft, setting: Setting): boolean {
    return troubles(asAnswered(draft, setting)).length === 0;
}

/** Borrowing less: more down, or in a refinance less cash out. */
const borrowLess: Maker = (draft, setting, { price, downPayment, amount }) => {
    const isRefinance = draft.property?.purpose === "refinance";
    const room = isRefinance ? figure(draft.property?.cashOut) : Math.max(amount - LEAST_LOAN, 0);
    const lessBy = (steps: number): number => Math.min(steps * STEP, room);
    const after = (steps: number): ApplicationDraft =>
        atOffer(draft, price, less(price, amount) + lessBy(steps));
    const most = Math.ceil(room / STEP);
    const tooFew = highestPassing(0, most, (steps) =>
        troubles(asAnswered(after(steps), setting)).some((code) => !FUNDS.includes(code)),
    );
    if (tooFew < 0 || tooFew >= most || !settles(after(tooFew + 1), setting)) return [];
    const dollars = lessBy(tooFew + 1);
    const message = isRefinance
        ? `Take out ${formatDollars(dollars)} less.`
        : `Put down ${formatDollars(dollars)} more, ${formatDollars(downPayment + dollars)} in all.`;
    return [{ dollars, message, step: 1 }];
};

const putDownLess: Maker = (draft, setting, now) => {
    if (draft.property?.purpose === "refinance" || shortfall(now) === 0) return [];
    const after = withinFunds(draft, setting, now.price, now.downPayment);
    if (troubles(after).length > 0) return [];
    const dollars = less(now.downPayment, after.downPayment);
    const message = `Put down ${formatDollars(dollars)} less, ${formatDollars(after.downPayment)} in all.`;
    return [{ dollars, message, step: 1 }];
};

const addFunds: Maker = (draft, _setting, now) => {
    const dollars = shortfall(now);
    if (dollars === 0 || troubles(now).some((code) => code !== "funds_short")) return [];
    const takesGift =
        draft.property?.purpose !== "refinance" && draft.property?.occupancy !== "investment";
    const message = `Add ${formatDollars(dollars)} from ${takesGift ? "a gift or " : ""}savings not yet listed.`;
    return [{ dollars, message, step: 4 }];
};

const lowerPrice: Maker = (draft, setting, now) => {
    const isRefinance = draft.property?.purpose === "refinance";
    const best = isRefinance ? null : bestOffer(draft, setting, now.price);
    if (!best || best.price + STEP > now.price) return [];
    const down =
        best.downPayment !== now.downPayment && ` with ${formatDollars(best.downPayment)} down`;
    const message = `Look at homes up to ${formatDollars(best.price)}${down || ""}.`;
    return [{ dollars: less(now.price, best.price), message, step: 1 }];
};

/** Paying a debt off at closing, or keeping one that was to be paid off. */
const changePayoff: Maker = (draft, setting) => {
    const debts = draft.debts?.debts ?? [];
    return debts.filter(canBePaidOff).flatMap((debt) => {
        const dollars = figure(debt.balance);
        const paidOffAtClosing = !debt.paidOffAtClosing;
        const changed = debts.map((each) => (each === debt ? { ...each, paidOffAtClosing } : each));
        if (!dollars || !settles({ ...draft, debts: { ...draft.debts, debts: changed } }, setting))
            return [];
        const what = `${debt.creditor || "a debt"} (${formatDollars(dollars)})`;
        const message = paidOffAtClosing
            ? `Pay off ${what} at closing.`
            : `Keep paying ${what} monthly instead of paying it off.`;
        return { dollars, message, step: 5 as const };
    });
};

/** Smallest first. There are none where no amount is at fault, where something else rules the program out, or before the figures are in. */
export function smallestChanges(draft: ApplicationDraft, setting: Setting): Change[] {
    const now = qualify(draft, setting);
    const isEarly = now.findings.some(({ code }) => code === "unanswered");
    if (isEarly || isBarred(now) || troubles(now).length === 0) return [];
    return [borrowLess, putDownLess, changePayoff, addFunds, lowerPrice]
        .flatMap((make) => make(draft, setting, now))
        .sort((a, b) => a.dollars - b.dollars)
        .slice(0, 3);
}
