import type { AffordResult, Purchase } from "@mortgage/core/finance/afford/afford";
import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { FIGURES } from "@mortgage/core/finance/programs/programs";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { Divider } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { PartsBar, PaymentBreakdown } from "../components/PaymentBreakdown";
import { RatioBars } from "./RatioBars";

const { housing, total } = FIGURES.guideline.ratios;

const BINDING = {
    housing: `Income sets the limit: lenders like the house payment to stay within ${housing}% of it.`,
    total: `Debts set the limit: with the house payment they should stay within ${total}% of income.`,
};

function explainLimit({ binding, maxPayment }: AffordResult, { payment }: Purchase): string {
    const stopsShort = maxPayment - payment.total >= 1;
    const step =
        " The price stops a little short of it, since a dollar more would add mortgage insurance.";
    return BINDING[binding] + (stopsShort ? step : "");
}

function Comfort({ price }: { price: number }): ReactElement {
    return price > 0 ? (
        <Banner
            tone="warn"
            title={`A comfortable price is ${formatDollars(price)}`}
            message="Above that, the payment would eat into the living expenses."
        />
    ) : (
        <Banner
            tone="bad"
            title="No price is comfortable"
            message="Debts and living expenses leave nothing for a house payment."
        />
    );
}

export function MaxPriceDetails({ result }: { result: AffordResult }): ReactElement {
    const { atMaxPrice: purchase, comfortablePrice, maxPayment } = result;
    if (!purchase) {
        const message =
            maxPayment > 0
                ? `Insurance and HOA dues alone take the ${formatDollars(maxPayment)} a month that this income allows.`
                : `Debts already take ${total}% of income or more, which leaves nothing for a house payment.`;
        return <Banner tone="warn" title="Why not" message={message} />;
    }

    const { payment, leftPerMonth, price, downPayment } = purchase;
    const leastDown = FIGURES.conventional.firstTimeMinimumDown;
    return (
        <Section title={`At ${formatDollars(price)}`}>
            {comfortablePrice !== null && <Comfort price={comfortablePrice} />}
            <Card>
                <ValueRow strong label="Monthly payment" value={formatToTheCent(payment.total)} />
                <PartsBar payment={payment} />
                <PaymentBreakdown payment={payment} />
                {leftPerMonth !== null && (
                    <>
                        <Divider />
                        <ValueRow
                            label={leftPerMonth < 0 ? "Short each month" : "Left each month"}
                            tone={leftPerMonth < 0 ? "bad" : "good"}
                            value={formatWholeDollars(Math.abs(leftPerMonth))}
                            note="After the payment, debts and living expenses"
                        />
                    </>
                )}
            </Card>
            <Card>
                <RatioBars purchase={purchase} />
                <Txt variant="detail" tone="secondary">
                    {explainLimit(result, purchase)}
                </Txt>
            </Card>
            <Card>
                <ValueRow
                    strong
                    label="Cash to close"
                    value={formatWholeDollars(purchase.cashToClose)}
                />
                <ValueRow label="Down payment" value={formatWholeDollars(downPayment)} />
                <ValueRow label="Closing costs" value={formatWholeDollars(purchase.closingCosts)} />
                {downPayment < (price * leastDown) / 100 && (
                    <Txt variant="detail" tone="warn">
                        {`That is under ${leastDown}% down, which only VA and USDA loans allow.`}
                    </Txt>
                )}
            </Card>
        </Section>
    );
}
