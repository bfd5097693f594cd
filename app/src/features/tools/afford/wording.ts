import type { PriceCheck } from "@mortgage/core/finance/afford/affordAdvice";
import { type Obstacle, type Outlook, outlookAt } from "@mortgage/core/finance/afford/affordFit";
import { furthest } from "@mortgage/core/finance/afford/affordPrograms";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { FIGURES } from "@mortgage/core/finance/programs/programs";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { Tone } from "@/theme/tokens";
import type { Figures } from "./affordForm";

const { housing, total } = FIGURES.guideline.ratios;
const NOT_AFFORDABLE = "Not affordable at these inputs";

/** What the formula's price is called, by how the programs take it. */
export const FIGURE_NAMES: Record<Outlook["verdict"], string> = {
    fits: "Maximum price",
    no_loan: "With cash alone",
    review: "On income alone",
    does_not_fit: "On income alone",
};

/** Follows "But". The headline has one line for it. */
function inWords(obstacle: Obstacle): string {
    switch (obstacle.kind) {
        case "cash":
            return `a loan needs at least ${formatPercent(obstacle.percent)} down`;
        case "limit":
            return "the loan is over the programs' limits";
        case "county":
            return "it depends on the county's loan limit";
        case "score":
            return "a loan is hard to get with that score";
        case "area":
            return "it depends on USDA covering the home";
        case "ratio":
            return "it is a stretch at the lender's rates";
    }
}

function whereLoansStop({ inputs, sheet }: Figures): string | undefined {
    const most = furthest("most", inputs, sheet);
    if (!most) return undefined;
    const price = formatDollars(most.fit.deal.price);
    if (most.bound?.kind === "cash")
        return `with ${formatWholeDollars(inputs.downPayment ?? 0)} down, loans stop at ${price}`;
    return most.bound?.kind === "limit"
        ? `loan limits stop the price at ${price}`
        : `the programs stop at ${price}`;
}

function remarkOn({ result }: Figures, price?: number): string {
    const { binding, comfortablePrice, maxPrice } = result;
    if (price && price > maxPrice) return `The ${formatDollars(price)} home is over it.`;
    if (comfortablePrice === 0) return "But living expenses leave no room for it.";
    if (comfortablePrice) return `A comfortable price is ${formatDollars(comfortablePrice)}.`;
    if (price) return `The ${formatDollars(price)} home fits.`;
    return binding === "total"
        ? `That keeps home and debts within ${total}% of income.`
        : `That keeps the payment within ${housing}% of income.`;
}

export interface Headline {
    label: string;
    detail: string;
    tone?: Tone;
}

/** The words around the formula's price. They say "can afford" only where a program takes it. */
export function headlineOf(figures: Figures, buyer: string, checkedPrice?: number): Headline {
    const { inputs, result, sheet } = figures;
    if (!result.affordable) {
        const detail =
            result.maxPayment > 0
                ? "Insurance and HOA dues take the whole payment."
                : `Debts already take ${total}% of income or more.`;
        return { label: NOT_AFFORDABLE, detail, tone: "bad" };
    }
    const { verdict, obstacle } = outlookAt(result.maxPrice, inputs, sheet);
    if (verdict === "no_loan") {
        const costs = result.binding === "total" ? "Debts" : "Tax and insurance";
        const detail = `${costs} leave no room for a loan.`;
        return { label: FIGURE_NAMES.no_loan, detail, tone: "warn" };
    }
    if (!obstacle) return { label: `${buyer} can afford`, detail: remarkOn(figures, checkedPrice) };
    const why = (verdict === "does_not_fit" && whereLoansStop(figures)) || inWords(obstacle);
    return { label: FIGURE_NAMES[verdict], detail: `But ${why}.`, tone: "warn" };
}

/** A saved scenario's answer, for a list. */
export function gistOf({ inputs, result, sheet }: Figures): string {
    if (!result.affordable) return NOT_AFFORDABLE;
    const { verdict } = outlookAt(result.maxPrice, inputs, sheet);
    const price = formatDollars(result.maxPrice);
    return verdict === "fits"
        ? `Up to ${price}`
        : `${price} ${FIGURE_NAMES[verdict].toLowerCase()}`;
}

interface Answer {
    tone: Tone;
    title: string;
    message: string;
}

/** Green only where the price is within the budget and can be paid for. */
export function verdictOn(check: PriceCheck, { verdict, obstacle }: Outlook): Answer {
    const payment = `${formatToTheCent(check.payment.total)} a month`;
    const warn = (title: string, message: string): Answer => ({ tone: "warn", title, message });
    if (check.gap) {
        const over = `${payment} is ${formatToTheCent(check.gap.overPerMonth)} over the budget`;
        return verdict === "fits"
            ? warn("A stretch", `${over}, though a lender may allow it.`)
            : warn("Not yet", `${over}.`);
    }
    if (obstacle) {
        const down =
            "downPayment" in obstacle
                ? ` At this price it takes ${formatDollars(Math.ceil(obstacle.downPayment))} down.`
                : "";
        const message = `${payment} is within the budget, but ${inWords(obstacle)}.${down}`;
        return warn(verdict === "review" ? "Needs a closer look" : "Not yet", message);
    }
    if (check.verdict === "tight") {
        const short = formatWholeDollars(-(check.leftPerMonth ?? 0));
        const message = `A lender may allow ${payment}, but it leaves living expenses ${short} short.`;
        return warn("Yes, but it's tight", message);
    }
    return {
        tone: "good",
        title: verdict === "no_loan" ? "Yes, with no loan" : "Yes, it fits",
        message: `${payment}, with ${formatWholeDollars(check.cashToClose)} in cash at closing.`,
    };
}
