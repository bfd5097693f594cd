import { formatDollars, total } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { figure, isCurrentJob, monthly } from "../application/income";
import { applicantKeys, type ApplicationDraft } from "../application/steps";
import { type Finding, finding } from "./findings";
import { FEDERAL_TAX, RATIO_TIERS, RESIDUAL } from "./guidelines";
import type { Income } from "./income";
import type { Reading } from "./worksheet";

/** What VA wants a household to have left each month, and what it has. Dollars. */
export interface Residual {
    needed: number;
    left: number;
    household: number;
}

export function residualNeeded(state = "", household: number, loan: number): number {
    const size = loan < RESIDUAL.smallLoanUnder ? "small" : "large";
    const region = RESIDUAL.regions.find(({ states }) => states.split(" ").includes(state));
    const table = (region ?? RESIDUAL.elsewhere)[size];
    const people = Math.min(household, RESIDUAL.mostPeople);
    const further = Math.max(people - table.length, 0);
    return table[people - further - 1] + further * RESIDUAL.furtherPerson[size];
}

function federalTaxPerMonth(taxedPerMonth: number, adults: number, children: number): number {
    const { deduction, bands, childCredit } = FEDERAL_TAX;
    const each = (taxedPerMonth * 12) / adults - deduction;
    const tax = bands.reduce(
        (sum, { above, percent }, at) =>
            sum +
            (Math.max(Math.min(each, bands[at + 1]?.above ?? each) - above, 0) * percent) / 100,
        0,
    );
    return monthly(Math.max(tax * adults - children * childCredit, 0));
}

export function residualOf(
    { draft }: Pick<Reading, "draft">,
    income: Pick<Income, "cash" | "untaxed" | "fromWork">,
    { outgoings, loan, state }: { outgoings: number; loan: number; state?: string },
): Residual {
    const people = applicantKeys(draft).map((who) => draft.people?.[who]);
    const adults = people.length > 1 || people[0]?.maritalStatus === "married" ? 2 : 1;
    const children = total(people.map((person) => figure(person?.dependents)));
    const { householdSize, squareFeet } = draft.property ?? {};
    const household = Math.round(figure(householdSize) || adults + children) || 1;
    const area = figure(squareFeet) || RESIDUAL.typicalSquareFeet;
    const needed = residualNeeded(state, household, loan);
    const isServing = people.some((person) => person?.military === "active_duty");
    return {
        household,
        needed: isServing ? shareOf(needed, RESIDUAL.activeDutyPercent) : needed,
        left: total([
            income.cash,
            -federalTaxPerMonth(income.cash - income.untaxed, adults, children),
            -shareOf(Math.max(income.fromWork, 0), FEDERAL_TAX.payrollPercent),
            -outgoings,
            -area * RESIDUAL.upkeepPerSquareFoot,
        ]),
    };
}

/** About the most that a state's income tax and self-employment tax, which `left` omits, take a month. */
export function otherTaxes(
    draft: ApplicationDraft,
    { cash, untaxed, fromWork }: Pick<Income, "cash" | "untaxed" | "fromWork">,
    state = "",
): number {
    const jobs = applicantKeys(draft).flatMap((who) => draft.income?.[who]?.jobs ?? []);
    const ownsBusiness = jobs.some((job) => job.kind === "self_employed" && isCurrentJob(job));
    const { percent, none } = RESIDUAL.stateTax;
    return total([
        none.includes(state) ? 0 : shareOf(Math.max(cash - untaxed, 0), percent),
        ownsBusiness ? shareOf(Math.max(fromWork, 0), FEDERAL_TAX.payrollPercent) : 0,
    ]);
}

export function isStrong({ left, needed }: Residual): boolean {
    return left >= shareOf(needed, RESIDUAL.strongPercent);
}

/** Of VA's two tests, the ratio and this one, a borrower may be excused one. */
export function judgeResidual(
    { left, needed, household }: Residual,
    debtRatio = Infinity,
    taxesLeftOut = 0,
): Finding[] {
    if (left - taxesLeftOut >= needed) return [];
    const has = left > 0 ? `about ${formatDollars(Math.floor(left))}` : "nothing";
    const message = `VA wants ${formatDollars(needed)} of residual income a month for a household of ${household}. After taxes, debts and the home, ${has} is left.`;
    if (left >= needed) {
        const doubt = "State or self-employment tax could take it below that.";
        return [finding("residual_income", "review", `${message} ${doubt}`)];
    }
    const isExcusable = left > 0 && Math.round(debtRatio) <= RATIO_TIERS.va.usual.total;
    return [finding("residual_income", isExcusable ? "review" : "does_not_fit", message)];
}
