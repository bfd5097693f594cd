import { type Sections, totalOf } from "./costs";
import type { Form } from "./formPages";
import { isTicked } from "./heading";
import { LABELS, type Letter } from "./labels";
import { beside, isMoney, type Line, type Sighting, spotsOf } from "./lines";
import { ROOMY } from "./payment";
import { confirmed, settled, sumOf } from "./witnesses";

function unsigned(seen?: Sighting): Sighting | undefined {
    return seen && { ...seen, value: Math.abs(seen.value) };
}

function minus(value?: number | null): number | null {
    return typeof value === "number" ? -value : null;
}

/** A line's figure in Calculating Cash to Close. A Closing Disclosure prints the estimate's before it. */
function finalOn({ kind }: Form, line?: Line): Sighting | undefined {
    const amounts = line?.figures.filter(isMoney) ?? [];
    return kind === "loan_estimate" ? amounts.at(-1) : amounts.at(1);
}

export function cashFigure(form: Form, label: RegExp): Sighting | undefined {
    return finalOn(
        form,
        tableOf(form).find(({ letters }) => label.test(letters)),
    );
}

/** The lines of Calculating Cash to Close, down to its total. */
function tableOf({ cash, kind }: Form): Line[] {
    const at = (label: RegExp): number[] =>
        spotsOf(cash, label).map(({ line }) => cash.indexOf(line));
    const end = at(LABELS.cash).at(0) ?? cash.length;
    const totals = at(LABELS.closingTotal).filter((index) => index < end);
    if (totals.length < (kind === "loan_estimate" && end === cash.length ? 2 : 1)) return [];
    const start = totals.at(-1)!;
    return cash.slice(at(LABELS.loanAmount).includes(start - 1) ? start - 1 : start, end + 1);
}

/** "$8,054 Includes $5,672 in Loan Costs + $2,382 in Other Costs – $0 in Lender Credits." */
function summaryOf({ terms }: Form): (Sighting | undefined)[] {
    const includes = spotsOf(terms, /(includes|incluye)(?=inloan|porcostos)/).at(0);
    const isTotal = (each: Sighting): boolean =>
        isMoney(each) && each.right <= (includes?.left ?? Infinity);
    const total = beside(terms, LABELS.closingCosts, isTotal, ROOMY).at(0);
    if (!includes) return [total];
    const at = terms.indexOf(includes.line);
    const parts = terms
        .slice(at, at + 2)
        .flatMap(({ figures }) =>
            figures.filter((each) => isMoney(each) && each.left >= includes.left),
        );
    return [total, ...(parts.length === 3 ? parts.map(unsigned) : [])];
}

export interface Totals {
    originationCharges: number | null;
    lenderCredits: number | null;
    closingCosts: number | null;
    /** The first page and the others each add up, to different totals. */
    isAtOdds: boolean;
}

export function totalsOf(form: Form, sections: Sections): Totals {
    const value = (letter: Letter): number | undefined => sections[letter]?.total?.value;
    const [front, loanCosts, otherCosts, frontCredits] = summaryOf(form);
    const backCredits = unsigned(beside(form.costs, LABELS.lenderCredits).at(0));
    const backs = [sections.J?.total, unsigned(cashFigure(form, LABELS.closingTotal))];
    const frontSum = sumOf([loanCosts?.value, otherCosts?.value, minus(frontCredits?.value)]);
    const backSum = sumOf([value("D"), value("I"), minus(backCredits?.value ?? 0)]);
    const closingCosts = settled([front, ...backs], [frontSum, backSum]);
    const [fromFront, fromBack] = [confirmed([front], [frontSum]), confirmed(backs, [backSum])];

    const [D, I] = [sections.D?.total ?? loanCosts, sections.I?.total ?? otherCosts];
    const credits = sumOf([D?.value, I?.value, minus(closingCosts)]);
    const { total, charges } = sections.A ?? {};
    const fromTotals = [D, loanCosts].map((each) =>
        sumOf([each?.value, minus(value("B")), minus(value("C"))]),
    );
    const isNone = !total && charges?.length === 0;
    return {
        closingCosts,
        originationCharges: isNone
            ? 0
            : settled([total], [charges && totalOf(charges), ...fromTotals]),
        lenderCredits:
            settled([frontCredits, backCredits], [credits]) ?? (credits === 0 ? 0 : null),
        isAtOdds: fromFront !== null && fromBack !== null && fromFront !== fromBack,
    };
}

/** With no seller the table runs from the loan down, and a box says which way the cash goes. */
export function cashOf(form: Form): { cashToClose: number | null; isCashBack: boolean | null } {
    const table = tableOf(form);
    const [loan, costs, before, payoffs] = [
        ...[LABELS.loanAmount, LABELS.closingTotal, LABELS.paidBefore, LABELS.payoffs],
    ].map((label) => unsigned(cashFigure(form, label))?.value);
    const boxes = spotsOf([...form.terms, ...form.cash], LABELS.fromOrTo).map(({ line }) => line);
    const left = sumOf([loan, minus(costs), before ?? 0, minus(payoffs)]);
    const added =
        table.length > 2
            ? sumOf(table.slice(0, -1).map((line) => finalOn(form, line)?.value ?? 0))
            : null;

    const front = beside(form.terms, LABELS.cash, isMoney, ROOMY).at(0);
    const summary =
        form.kind === "closing_disclosure" && boxes.find((line) => form.cash.includes(line));
    const seen = [
        front,
        cashFigure(form, LABELS.cash),
        summary ? summary.figures.find(isMoney) : null,
    ];
    const size = settled(
        seen.map((each) => each && unsigned(each)),
        [left, added].map((each) => each && Math.abs(each)),
    );
    if (size === null) return { cashToClose: null, isCashBack: null };

    const [from, to] = ["(From|Del)", "(To|Para) (el )?(Borrower|Deudor)"].map((way) =>
        boxes.some(({ text }) => isTicked(text, way)),
    );
    const isBelowZero = seen.some((each) => each && each.value < 0);
    const hasBoxes = spotsOf(form.terms, LABELS.fromOrTo).length > 0 || loan !== undefined;
    let isCashBack: boolean | null = hasBoxes || isBelowZero ? null : false;
    if (left !== null && Math.abs(left) === size) isCashBack = left > 0;
    else if (from !== to) isCashBack = to;
    else if (!hasBoxes && added !== null && Math.abs(added) === size) isCashBack = added < 0;
    else if (!hasBoxes && isBelowZero) isCashBack = settled(seen) === -size || null;

    if (hasBoxes) return { cashToClose: size, isCashBack };
    return { cashToClose: isCashBack === null ? null : isCashBack ? -size : size, isCashBack };
}
