import { type Cents, toCents, toDollars } from "@mortgage/core/finance/money/cents";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { monthlyPercentOf } from "@mortgage/core/finance/money/rounding";
import { PAYMENT_PARTS, type PaymentParts } from "@mortgage/core/finance/programs/housing";
import type { ReactElement } from "react";
import { Ring } from "@/components/charts/Ring";
import { usePartColors } from "@/theme/charts";

interface PaymentRingProps {
    payment: PaymentParts;
    loanAmount: number;
    rate: number;
}

/** Where the first payment goes. */
export function PaymentRing({ payment, loanAmount, rate }: PaymentRingProps): ReactElement {
    const colors = usePartColors();
    const interest: Cents = monthlyPercentOf(toCents(loanAmount), rate);
    const principal = toCents(payment.principalAndInterest) - interest;
    const parts = [
        { label: "Principal", value: toDollars(principal), color: colors.principal },
        { label: "Interest", value: toDollars(interest), color: colors.principalAndInterest },
        ...PAYMENT_PARTS.filter(({ part }) => part !== "principalAndInterest").map(
            ({ part, label }) => ({ label, value: payment[part], color: colors[part] }),
        ),
    ];
    return (
        <Ring
            total={formatToTheCent(payment.total)}
            label="first payment"
            parts={parts
                .filter(({ value }) => value > 0)
                .map((part) => ({ ...part, text: formatToTheCent(part.value) }))}
        />
    );
}
