import { shareOf } from "../../finance/money/rounding";
import { formatPercent } from "../../text/amounts";
import { DEBT_KINDS } from "../application/choices";
import { figure, total } from "../application/income";
import type { Debt } from "../application/schema";
import { applicantKeys, type Draft } from "../application/steps";
import { DEBTS } from "./guidelines";
import { type Line, owned, ownHomeOf, type Reading, whole, willLiveThere } from "./worksheet";

type Count = Pick<Line, "counts" | "why">;

/** The monthly payment as stated, or as assumed for a card that states none. */
export function debtPayment(debt: Draft<Debt>): number {
    const [payment, balance] = [figure(debt.payment), figure(debt.balance)];
    if (debt.kind !== "revolving" || payment > 0 || balance === 0) return payment;
    return Math.max(shareOf(balance, DEBTS.card.percent), DEBTS.card.least);
}

function studentLoan(debt: Draft<Debt>, { family, hopeful }: Reading): Count {
    const payment = figure(debt.payment);
    const kindest = family === "va" && payment === 0 ? "deferred" : "income_driven";
    const plan = debt.studentPlan ?? (hopeful ? kindest : "standard");
    if (family === "va" && plan === "deferred")
        return { counts: 0, why: "Deferred for 12 months past closing." };
    const assumed = shareOf(figure(debt.balance), DEBTS.student[family]);
    const isProven = plan === "income_driven" && (family === "conventional" || family === "va");
    const stands = isProven || (family === "va" ? payment >= assumed : payment > 0);
    if (stands) return { counts: payment };
    const share = formatPercent(DEBTS.student[family], 2);
    return { counts: assumed, why: `This program counts ${share} of the balance a month.` };
}

function endsSoon({ paymentsLeft, paidOffAtClosing }: Draft<Debt>): boolean {
    const left = figure(paymentsLeft);
    return !paidOffAtClosing && left > 0 && left <= DEBTS.fewPaymentsLeft;
}

function shortDebt(debt: Draft<Debt>, { draft, family }: Reading, income: number): Count {
    const ended = { counts: 0, why: `It ends within ${DEBTS.fewPaymentsLeft} payments.` };
    if (family === "conventional") return ended;
    if (debt.kind !== "installment") return { counts: debtPayment(debt) };
    if (family === "va") return ended;
    const alike = (family === "fha" ? draft.debts!.debts! : [debt]).filter(
        (each) => each.kind === "installment" && endsSoon(each),
    );
    if (total(alike.map(debtPayment)) <= shareOf(income, DEBTS.smallShare)) return ended;
    const why = `It ends soon, but this program counts such payments above ${DEBTS.smallShare}% of income.`;
    return { counts: debtPayment(debt), why };
}

/** What one debt counts for, at a monthly income. */
export function debtLine(debt: Draft<Debt>, reading: Reading, income: number): Line {
    const { kind = "installment" } = debt;
    const line = whole(debt.creditor ?? DEBT_KINDS[kind], figure(debt.payment));
    if (debt.paidOffAtClosing) return { ...line, counts: 0, why: "Paid off at closing." };
    if (kind === "student") return { ...line, ...studentLoan(debt, reading) };
    if (kind === "revolving" && debtPayment(debt) !== line.stated) {
        const why = `With no payment given, ${DEBTS.card.percent}% of the balance counts.`;
        return { ...line, counts: debtPayment(debt), why };
    }
    const canEnd = kind !== "revolving" && kind !== "lease";
    return canEnd && endsSoon(debt) ? { ...line, ...shortDebt(debt, reading, income) } : line;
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
