import { DEBT_KINDS } from "@mortgage/core/loan/application/choices";
import { debtCounts, debtPayment } from "@mortgage/core/loan/application/income";
import { BORROWED_DEBTS } from "@mortgage/core/loan/application/problems";
import type { Debt } from "@mortgage/core/loan/application/schema";
import type { Draft } from "@mortgage/core/loan/application/steps";
import CreditCard from "lucide-react-native/icons/credit-card";
import { cards, choice, onlyIf, type Page, type Question, typed } from "./question";
import { aMonth, joined } from "./wording";

function debtQuestions({ kind }: Draft<Debt>, path: string): Question[] {
    const hasBalance = BORROWED_DEBTS.includes(kind ?? "");
    const isCard = kind === "revolving";
    return [
        choice(`${path}.kind`, "Kind of debt", DEBT_KINDS),
        typed("text", `${path}.creditor`, "Paid to"),
        ...onlyIf(hasBalance, typed("money", `${path}.balance`, "Balance")),
        typed("money", `${path}.payment`, "Payment a month", {
            optional: isCard,
            hint: isCard ? "The minimum. If blank, 5% of the balance counts." : undefined,
        }),
        ...onlyIf(
            kind === "installment",
            typed("count", `${path}.paymentsLeft`, "Payments left", {
                optional: true,
                hint: "With 10 or fewer, it does not count against you.",
            }),
        ),
        ...onlyIf(hasBalance, {
            kind: "tick",
            path: `${path}.paidOffAtClosing`,
            label: "It will be paid off at closing",
        }),
    ];
}

export function debtPages(): Page[] {
    return [
        {
            id: "debts",
            title: "What do you owe?",
            intro: "Cards, loans, leases and support payments, a co-borrower's too. Leave out rent, mortgages and everyday bills.",
            skipLabel: "No debts",
            questions: [
                cards<Draft<Debt>>({
                    path: "debts.debts",
                    label: "Debts",
                    noun: "debt",
                    addLabel: "Add a debt",
                    icon: CreditCard,
                    blank: {},
                    face: (debt) => ({
                        title: debt.creditor ?? "Debt",
                        detail: joined(
                            debt.kind && DEBT_KINDS[debt.kind],
                            !debtCounts(debt) && "Not counted",
                        ),
                        value: aMonth(debtPayment(debt)),
                    }),
                    questions: debtQuestions,
                }),
            ],
        },
    ];
}
