import { ESTIMATE_DISCLAIMER } from "@mortgage/core/finance/calculators/disclaimer";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { estimateLoan } from "@mortgage/core/finance/programs/estimate";
import { PAYMENT_PARTS } from "@mortgage/core/finance/programs/housing";
import { rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import Scale from "lucide-react-native/icons/scale";
import { type ReactElement, useState } from "react";
import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { ListCard } from "@/components/ListCard";
import { Story } from "@/components/Story";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { useRateSheet } from "@/features/tools/hooks/useRateSheet";
import { navigate } from "@/navigation/navigate";

const DOWN_PAYMENTS = [5, 10, 20].map((value) => ({ value, label: `${value}% down` }));

export function ListingPayment({ price }: { price: number }): ReactElement {
    const sheet = useRateSheet();
    const [percent, setPercent] = useState(20);
    const downPayment = Math.ceil((price * percent) / 100);
    const loan = estimateLoan({ program: "conventional30", price, downPayment }, sheet);
    return (
        <>
            <Story
                label="You would pay about"
                figure={formatToTheCent(loan.total)}
                unit="a month"
                detail={`${formatDollars(downPayment)} down, ${loan.years} years at ${formatPercent(loan.rate)}`}
            />
            <Chips
                label="Down payment"
                options={DOWN_PAYMENTS}
                value={percent}
                onChange={setPercent}
            />
            <Card>
                {PAYMENT_PARTS.filter(({ part }) => loan[part] > 0).map(({ part, label }) => (
                    <ValueRow key={part} label={label} value={formatToTheCent(loan[part])} />
                ))}
                <Txt variant="caption" tone="secondary">
                    {`${rateSource(sheet)}. Tax and insurance are typical figures, and HOA dues are left out.`}
                </Txt>
            </Card>
            <ListCard
                icon={Scale}
                title="Compare loans at this price"
                onPress={() => navigate("Compare", { price })}
            />
            <Txt center variant="detail" tone="secondary">
                {ESTIMATE_DISCLAIMER}
            </Txt>
        </>
    );
}
