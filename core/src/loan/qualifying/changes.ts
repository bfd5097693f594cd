import { formatDollars, less, MAX_AMOUNT } from "../../finance/money/cents";
import { highestPassing } from "../../finance/money/search";
import { loanFigures } from "../application/figures";
import { figure } from "../application/income";
import type { ApplicationDraft, Step } from "../application/steps";
import { type FindingCode, pointOf } from "./findings";
import { type Qualification, qualify, type Setting } from "./qualify";

/** Advice is given in round figures. */
const STEP = 100;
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

function shortfall({ fundsNeeded, fundsAvailable }: Qualification): number {
    return Math.max(less(fundsNeeded, fundsAvailable), 0);
}

function withProperty(
    draft: ApplicationDraft,
    change: ApplicationDraft["property"],
): ApplicationDraft {
    return { ...draft, property: { ...draft.property, ...change } };
}

/** The same application for another price and down payment. A refinance keeps its home's value. */
export function atOffer(
    draft: ApplicationDraft,
    price: number,
    downPayment: number,
): ApplicationDraft {
    if (draft.property?.purpose !== "refinance") return withProperty(draft, { price, downPayment });
    const loan = less(price, downPayment);
    const balance = Math.min(figure(draft.property.currentLoan?.balance), loan);
    return withProperty(draft, { price, currentLoan: { balance }, cashOut: less(loan, balance) });
}

/** The highest purchase price, in round dollars, with the stated down payment or as much as the funds allow. */
export function highestPrice(
    draft: ApplicationDraft,
    setting: Setting,
): { price: number; downPayment: number } | null {
    const stated = figure(draft.property?.downPayment);
    function downAt(price: number): number {
        const wished = Math.min(stated, price - STEP);
        const short = shortfall(qualify(atOffer(draft, price, wished), setting));
        return Math.max(less(wished, Math.ceil(short / STEP) * STEP), 0);
    }
    const passes = (price: number): boolean => {
        const result = qualify(atOffer(draft, price, downAt(price)), setting);
        return result.debtRatio !== null && troubles(result).length === 0;
    };
    const steps = highestPassing(2, MAX_AMOUNT / STEP, (count) => passes(count * STEP));
    return steps < 2 ? null : { price: steps * STEP, downPayment: downAt(steps * STEP) };
}

type Maker = (draft: ApplicationDraft, setting: Setting, now: Qualification) => Change[];

function settles(draft: ApplicationDraft, setting: Setting): boolean {
    return troubles(qualify(draft, setting)).length === 0;
}

/** Borrowing less: more down, or in a refinance less cash out. */
const borrowLess: Maker = (draft, setting, { price, downPayment, amount }) => {
    const isRefinance = draft.property?.purpose === "refinance";
    const room = isRefinance ? figure(draft.property?.cashOut) : amount - STEP;
    const lessBy = (steps: number): number => Math.min(steps * STEP, room);
    const after = (steps: number): ApplicationDraft =>
        atOffer(draft, price, less(price, amount) + lessBy(steps));
    const most = Math.ceil(room / STEP);
    const tooFew = highestPassing(0, most, (steps) =>
        troubles(qualify(after(steps), setting)).some((code) => !FUNDS.includes(code)),
    );
    if (tooFew < 0 || tooFew >= most || !settles(after(tooFew + 1), setting)) return [];
    const dollars = lessBy(tooFew + 1);
    const message = isRefinance
        ? `Take out ${formatDollars(dollars)} less.`
        : `Put down ${formatDollars(dollars)} more, ${formatDollars(downPayment + dollars)} in all.`;
    return [{ dollars, message, step: 1 }];
};

const putDownLess: Maker = (draft, setting, now) => {
    const dollars = Math.ceil(shortfall(now) / STEP) * STEP;
    const down = less(now.downPayment, dollars);
    if (draft.property?.purpose === "refinance" || dollars === 0 || down < 0) return [];
    if (!settles(atOffer(draft, now.price, down), setting)) return [];
    const message = `Put down ${formatDollars(dollars)} less, ${formatDollars(down)} in all.`;
    return [{ dollars, message, step: 1 }];
};

const addFunds: Maker = (_draft, _setting, now) => {
    if (troubles(now).some((code) => code !== "funds_short")) return [];
    const dollars = Math.ceil(shortfall(now) / STEP) * STEP;
    return [{ dollars, message: `List ${formatDollars(dollars)} more in funds.`, step: 4 }];
};

const lowerPrice: Maker = (draft, setting, now) => {
    const best = draft.property?.purpose === "refinance" ? null : highestPrice(draft, setting);
    if (!best || best.price >= now.price) return [];
    const down =
        best.downPayment < now.downPayment && ` with ${formatDollars(best.downPayment)} down`;
    const message = `Look at homes up to ${formatDollars(best.price)}${down || ""}.`;
    return [{ dollars: less(now.price, best.price), message, step: 1 }];
};

const payOffDebt: Maker = (draft, setting) => {
    const debts = draft.debts?.debts ?? [];
    return debts.flatMap((debt) => {
        const dollars = figure(debt.balance);
        const paid = debts.map((each) =>
            each === debt ? { ...each, paidOffAtClosing: true } : each,
        );
        if (!dollars || !settles({ ...draft, debts: { ...draft.debts, debts: paid } }, setting))
            return [];
        const message = `Pay off ${debt.creditor} (${formatDollars(dollars)}) at closing.`;
        return { dollars, message, step: 5 as const };
    });
};

/** Smallest first. There are none where no amount is at fault, or where something else rules the program out. */
export function smallestChanges(draft: ApplicationDraft, setting: Setting): Change[] {
    const now = qualify(draft, setting);
    const isBarred = now.findings.some(
        ({ code, verdict }) => verdict === "does_not_fit" && !pointOf(code).amounts,
    );
    if (isBarred || troubles(now).length === 0 || loanFigures(draft).amount === 0) return [];
    return [borrowLess, putDownLess, payOffDebt, addFunds, lowerPrice]
        .flatMap((make) => make(draft, setting, now))
        .sort((a, b) => a.dollars - b.dollars)
        .slice(0, 3);
}
