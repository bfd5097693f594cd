import { formatDollars, total } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { formatPercent } from "../../text/amounts";
import { DEBT_KINDS } from "../application/choices";
import { figure } from "../application/income";
import type { Debt } from "../application/schema";
import { applicantKeys, type Draft } from "../application/steps";
import { type Finding, finding } from "./findings";
import { DEBTS, RATIO_TIERS } from "./guidelines";
import { type Line, owned, ownHomeOf, type Reading, whole, willLiveThere } from "./worksheet";

type Count = Pick<Line, "counts" | "why">;

/** The monthly payment as stated, or as assumed for a card that states none. */
export function debtPayment(debt: Draft<Debt>): number {
    const [payment, balance] = [figure(debt.payment), figure(debt.balance)];
    if (debt.kind !== "revolving" || payment > 0 || balance === 0) return payment;
    return Math.max(shareOf(balance, DEBTS.card.percent), DEBTS.card.least);
}

function studentLoan(debt: Draft<Debt>, { family }: Reading): Count {
    const payment = figure(debt.payment);
    const plan = debt.studentPlan;
    if (family === "va" && plan === "deferred")
        return { counts: 0, why: "Deferred for 12 months past closing." };
    const assumed = shareOf(figure(debt.balance), DEBTS.student[family]);
    const isProven = plan === "income_driven" && (family === "conventional" || family === "va");
    const stands = isProven || (family === "va" ? payment >= assumed : payment > 0);
    if (stands) return { counts: payment };
    const share = formatPercent(DEBTS.student[family], 2);
    return { counts: assumed, why: `This program counts ${share} of the balance a month.` };
}

/** A lease or support cannot be paid off. */
export function canBePaidOff({ kind }: Draft<Debt>): boolean {
    return kind !== "lease" && kind !== "alimony" && kind !== "child_support";
}

export function isPaidOff(debt: Draft<Debt>): boolean {
    return Boolean(debt.paidOffAtClosing) && canBePaidOff(debt);
}

function endsSoon(debt: Draft<Debt>): boolean {
    const left = figure(debt.paymentsLeft);
    return !isPaidOff(debt) && left > 0 && left <= DEBTS.fewPaymentsLeft;
}

function shortInstallments({ draft }: Reading): number {
    const debts = draft.debts?.debts ?? [];
    return total(
        debts.filter((each) => each.kind === "installment" && endsSoon(each)).map(debtPayment),
    );
}

function shortDebt(debt: Draft<Debt>, reading: Reading, income: number): Count {
    const { family } = reading;
    const payment = debtPayment(debt);
    const ended = { counts: 0, why: `It ends within ${DEBTS.fewPaymentsLeft} payments.` };
    const kept = (what: string): Count => ({
        counts: payment,
        why: `It ends soon, but this program counts ${what}.`,
    });
    if (family === "conventional") return ended;
    if (debt.kind !== "installment") return kept("support to its end");
    if (family === "va") {
        if (debt.paymentsLeft === DEBTS.fewPaymentsLeft) return kept("10 payments or more");
        return payment < DEBTS.vaSevere
            ? ended
            : kept(`a payment from ${formatDollars(DEBTS.vaSevere)} up`);
    }
    const weight = family === "fha" ? shortInstallments(reading) : payment;
    return weight <= shareOf(income, DEBTS.smallShare)
        ? ended
        : kept(`such payments above ${DEBTS.smallShare}% of income`);
}

/** A conventional loan leaves out what soon ends, unless the months until then would be a strain. */
export function judgeShortDebts(reading: Reading, income: number, outgoings: number): Finding[] {
    const left = reading.family === "conventional" ? shortInstallments(reading) : 0;
    const room = shareOf(income, RATIO_TIERS.conventional.ceiling.total) - outgoings;
    if (left <= shareOf(income, DEBTS.strainShare) || left <= room || room < 0) return [];
    const message = `${formatDollars(left)} a month is left out because it ends soon, but it is large enough that an underwriter may count it.`;
    return [finding("short_debt", "review", message)];
}

/** What one debt counts for, at a monthly income. */
function debtLine(debt: Draft<Debt>, reading: Reading, income: number): Line {
    const { kind = "installment" } = debt;
    const line = whole(debt.creditor || DEBT_KINDS[kind], figure(debt.payment));
    if (isPaidOff(debt)) return { ...line, counts: 0, why: "Paid off at closing." };
    if (kind === "student") return { ...line, ...studentLoan(debt, reading) };
    if (kind === "revolving" && debtPayment(debt) !== line.stated) {
        const why = `With no payment given, ${DEBTS.card.percent}% of the balance counts.`;
        return { ...line, counts: debtPayment(debt), why };
    }
    const canEnd = kind !== "revolving" && kind !== "lease";
    const count = canEnd && endsSoon(debt) ? shortDebt(debt, reading, income) : line;
    return kind === "alimony" && reading.alimonyCutsIncome && count.counts > 0
        ? { ...line, counts: 0, why: "It is taken off the income instead." }
        : { ...line, ...count };
}

/** The alimony that counts, as lines to take off the income. */
export function alimonyPaid(reading: Reading): Line[] {
    const why = "This program can take it off the income instead of counting it as a debt.";
    return (reading.draft.debts?.debts ?? [])
        .filter(({ kind }) => kind === "alimony")
        .map((debt) => debtLine(debt, { ...reading, alimonyCutsIncome: false }, 0).counts)
        .flatMap((paid) =>
            paid > 0 ? { label: "Alimony paid", stated: 0, counts: -paid, why } : [],
        );
}

/** Every monthly debt but the new house payment and other real estate. */
export function debtsOf(reading: Reading, income: number): Line[] {
    const { draft, family } = reading;
    const rents = applicantKeys(draft).flatMap((who) => {
        const home = ownHomeOf(draft, who);
        if (home?.housing !== "rent" || willLiveThere(draft, who)) return [];
        const why = "It goes on, since the new home is not where they will live.";
        return { ...whole(owned(draft, who, "Rent"), figure(home.costPerMonth)), why };
    });
    const childCare = family === "va" ? figure(draft.debts?.childCarePerMonth) : 0;
    return [
        ...(draft.debts?.debts ?? []).map((debt) => debtLine(debt, reading, income)),
        ...rents,
        ...(childCare > 0 ? [whole("Child care", childCare)] : []),
    ];
}
