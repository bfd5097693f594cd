import type { Disclosed, TermsReply } from "../../api/terms";
import { PROGRAM_NAMES } from "../../loan/kinds";
import { formatPercent } from "../../text/amounts";
import { folded } from "../../text/folding";
import { less } from "../money/cents";
import { shareOf, tidyRate } from "../money/rounding";
import { cashBackLines, sumOfLines } from "./figures";
import type { Cost, Figures, Line } from "./schema";
import { COST_SECTIONS } from "./sections";

const APR_TOLERANCE = 0.125;
export const REFUND_DAYS = 60;

/** A line is the same one by its id or, if it was removed and typed again, by its name. */
function counterpart<Item extends Line>(line: Item, own: Item[], others: Item[]): Item | undefined {
    const isLeftOver = (other: Item): boolean => !own.some(({ id }) => id === other.id);
    const namesakes = (some: Item[]): Item[] =>
        some.filter(({ label }) => folded(label) === folded(line.label));
    const unmatched = own.filter(({ id }) => !others.some((other) => other.id === id));
    return (
        others.find(({ id }) => id === line.id) ??
        namesakes(others.filter(isLeftOver))[namesakes(unmatched).indexOf(line)]
    );
}

/** Null is a line that one of the two does not have. */
export interface LineChange {
    id: string;
    label: string;
    before: number | null;
    after: number | null;
    change: number;
}

function pairUp(before: Line[], after: Line[]): LineChange[] {
    const pair = ({ id, label }: Line, was?: Line, now?: Line): LineChange => ({
        ...{ id, label, before: was?.amount ?? null, after: now?.amount ?? null },
        change: less(now?.amount ?? 0, was?.amount ?? 0),
    });
    return [
        ...after.map((line) => pair(line, counterpart(line, after, before), line)),
        ...before
            .filter((line) => !counterpart(line, before, after))
            .map((line) => pair(line, line)),
    ];
}

export function creditLines({ lenderCredits }: Figures): Line[] {
    return lenderCredits
        ? [{ id: "credits", label: "Lender credits", amount: -lenderCredits }]
        : [];
}

export interface PartChange extends LineChange {
    lines: LineChange[];
}

/** The payment, the costs and the cash, each with its lines, whose changes add up to its own. */
export function changesBetween(before: Figures, after: Figures): PartChange[] {
    const parts: [id: string, label: string, linesOf: (figures: Figures) => Line[]][] = [
        ["payment", "Monthly payment", ({ paymentLines }) => paymentLines],
        ["costs", "Closing costs", (figures) => [...figures.costs, ...creditLines(figures)]],
        before.cashToClose < 0 && after.cashToClose < 0
            ? ["cash", "Cash back", cashBackLines]
            : ["cash", "Cash to close", ({ cashLines }) => cashLines],
    ];
    return parts.map(([id, label, linesOf]) => {
        const [was, now] = [before, after].map(linesOf);
        const [total] = pairUp(
            [{ id, label, amount: sumOfLines(was) }],
            [{ id, label, amount: sumOfLines(now) }],
        );
        return { ...total, lines: pairUp(was, now) };
    });
}

export function areDifferent(before: Figures, after: Figures): boolean {
    return changesBetween(before, after).some(({ lines }) =>
        lines.some(({ change }) => change !== 0),
    );
}

export interface Excess {
    label: string;
    /** The most that may be charged, or for a credit the least that must be given. */
    allowed: number;
    charged: number;
    excess: number;
}

function held(costs: Cost[], to: "zero" | "tenPercent"): Cost[] {
    return costs.filter(
        ({ section, ownProvider }) =>
            COST_SECTIONS[section].tolerance === to && !(ownProvider && section === "shoppable"),
    );
}

/** A revised estimate resets the group only once it is up by more than a tenth. */
function groupBaseline(estimates: Figures[]): Cost[] {
    return estimates
        .map(({ costs }) => held(costs, "tenPercent"))
        .reduce((base, next) => (sumOfLines(next) > shareOf(sumOfLines(base), 110) ? next : base));
}

/**
 * The charges beyond their tolerance, 12 CFR 1026.19(e)(3), against one estimate or more. Each revised
 * estimate is taken to have had a valid reason.
 */
export function excessesOf(estimates: Figures[], final: Figures): Excess[] {
    const last = estimates.at(-1)!;
    // A fee that was estimated as one that cannot rise stays so, wherever it is listed now.
    const fixed = final.costs.filter((cost) => {
        const was = counterpart(cost, final.costs, last.costs);
        return held(was ? [cost, was] : [cost], "zero").length > 0;
    });
    const baseline = groupBaseline(estimates);
    const grouped = final.costs.filter((cost) => {
        const was = counterpart(cost, final.costs, baseline);
        const section = was?.section ?? cost.section;
        return !fixed.includes(cost) && held([{ ...cost, section }], "tenPercent").length > 0;
    });
    // A service that was never performed, or was shopped for, leaves the baseline.
    const estimated = grouped.flatMap((cost) => counterpart(cost, final.costs, baseline) ?? []);
    const rises = [
        ...fixed.map((cost) => ({
            label: cost.label,
            allowed: counterpart(cost, final.costs, last.costs)?.amount ?? 0,
            charged: cost.amount,
        })),
        {
            label: "Recording and listed services, together",
            allowed: shareOf(sumOfLines(estimated), 110),
            charged: sumOfLines(grouped),
        },
    ];
    const credit = { allowed: last.lenderCredits, charged: final.lenderCredits };
    return [
        ...rises.map((rise) => ({ ...rise, excess: less(rise.charged, rise.allowed) })),
        { label: "Lender credits", ...credit, excess: less(credit.allowed, credit.charged) },
    ].filter(({ excess }) => excess > 0);
}

/** Why a corrected Closing Disclosure must start the three days again. Empty if it need not. */
export function restartReasons(disclosed: Figures, now: Figures): string[] {
    const [was, is] = [disclosed.apr ?? 0, now.apr ?? 0];
    const reasons = [
        disclosed.program !== now.program &&
            `The product changed from ${PROGRAM_NAMES[disclosed.program]} to ${PROGRAM_NAMES[now.program]}.`,
        Math.abs(tidyRate(is - was)) > APR_TOLERANCE &&
            `The APR moved from ${formatPercent(was)} to ${formatPercent(is)}, more than 1/8 of a point.`,
    ];
    return reasons.filter((reason) => reason !== false);
}

type Disclosures = Pick<TermsReply, "disclosed" | "recorded">;

/** The disclosures that went out before one, or so far. An estimate of the same day counts as before. */
function sentBefore({ disclosed }: Disclosures, later?: Disclosed): Disclosed[] {
    if (!later) return disclosed;
    return disclosed.filter(
        (each, index) =>
            index < disclosed.indexOf(later) ||
            (each.sentOn === later.sentOn && each.kind === "loan_estimate" && !isEstimate(later)),
    );
}

function isEstimate({ kind }: Disclosed): boolean {
    return kind === "loan_estimate";
}

/** A disclosure stands beside the last estimate. With no id, today's figures stand beside the last disclosure. */
export function pairFor(
    reply: Disclosures,
    sendingId?: string,
): { earlier?: Disclosed; later?: Disclosed; figures?: Figures | null } {
    const later = reply.disclosed.find((each) => each.sendingId === sendingId);
    if (later)
        return {
            later,
            figures: later.figures,
            earlier: sentBefore(reply, later).findLast(isEstimate),
        };
    const earlier = reply.disclosed.findLast((each) => !isEstimate(each)) ?? reply.disclosed.at(-1);
    return { earlier, figures: reply.recorded?.figures };
}

/** What an officer checks of a Closing Disclosure, or of today's figures. Null is what cannot be told. */
export function checksOf(
    reply: Disclosures,
    sendingId?: string,
): { excesses: Excess[] | null; restarts: string[] | null } {
    const { later, figures } = pairFor(reply, sendingId);
    const before = sentBefore(reply, later);
    const estimates = before.filter(isEstimate).flatMap((each) => each.figures ?? []);
    const corrected = before.findLast((each) => !isEstimate(each))?.figures;
    return {
        excesses: figures && estimates.length > 0 ? excessesOf(estimates, figures) : null,
        restarts: figures && corrected ? restartReasons(corrected, figures) : null,
    };
}
