import { type AffordResult, type Purchase } from "@mortgage/core/finance/afford/afford";
import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { FIGURES } from "@mortgage/core/finance/programs/programs";
import { FIRST_TIME_LTV } from "@mortgage/core/loan/qualifying/guidelines";
import { memo, type ReactElement } from "react";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import Banknote from "lucide-react-native/icons/banknote";
import ChartPie from "lucide-react-native/icons/chart-pie";
import Gauge from "lucide-react-native/icons/gauge";
import Landmark from "lucide-react-native/icons/landmark";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { RatioBars } from "./RatioBars";
import { PaymentRing } from "../components/PaymentRing";
import type { AffordForm } from "./affordForm";
import { Levers } from "./Levers";
import { PriceCheck } from "./PriceCheck";
import { ProgramTable } from "./ProgramTable";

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

function LeftOver({ dollars }: { dollars: number }): ReactElement {
    return (
        <ValueRow
            label={dollars < 0 ? "Short each month" : "Left each month"}
            tone={dollars < 0 ? "bad" : "good"}
            value={formatWholeDollars(Math.abs(dollars))}
            note="After the payment, debts and living expenses"
        />
    );
}

function CashToClose({ purchase }: { purchase: Purchase }): ReactElement {
    const { cashToClose, closingCosts, downPayment, price } = purchase;
    const leastDown = 100 - FIRST_TIME_LTV;
    const isLittleDown = downPayment < (price * leastDown) / 100;
    const littleDown = isLittleDown ? `, with under ${leastDown}% down` : "";
    return (
        <Fold
            icon={Banknote}
            tone={isLittleDown ? "warn" : "good"}
            title="Cash to close"
            detail={formatWholeDollars(cashToClose) + littleDown}
        >
            <Stack gap="sm">
                <ValueRow label="Down payment" value={formatWholeDollars(downPayment)} />
                <ValueRow label="Closing costs" value={formatWholeDollars(closingCosts)} />
                {isLittleDown && (
                    <Txt variant="detail" tone="warn">
                        {`That is under ${leastDown}% down, which only VA and USDA loans allow.`}
                    </Txt>
                )}
            </Stack>
        </Fold>
    );
}

interface AffordDetailsProps {
    inputs: AffordInputs;
    result: AffordResult;
    sheet: RateSheet;
    form: AffordForm;
}

export const AffordDetails = memo(function AffordDetails({
    inputs,
    result,
    sheet,
    form,
}: AffordDetailsProps): ReactElement {
    const purchase = result.atMaxPrice;
    return (
        <>
            {purchase && (
                <Section quiet title={`At ${formatDollars(purchase.price)}`}>
                    <MenuGroup>
                        <Fold
                            icon={ChartPie}
                            tone="accent"
                            title="Monthly payment"
                            detail={formatToTheCent(purchase.payment.total)}
                        >
                            <PaymentRing
                                payment={purchase.payment}
                                loanAmount={purchase.loanAmount}
                                rate={inputs.rate}
                            />
                            {purchase.leftPerMonth !== null && (
                                <LeftOver dollars={purchase.leftPerMonth} />
                            )}
                        </Fold>
                        <CashToClose purchase={purchase} />
                        <Fold
                            icon={Gauge}
                            title="What sets the limit"
                            detail={result.binding === "total" ? "Debts" : "Income"}
                        >
                            <RatioBars purchase={purchase} />
                            <Txt variant="detail" tone="secondary">
                                {explainLimit(result, purchase)}
                            </Txt>
                        </Fold>
                    </MenuGroup>
                </Section>
            )}
            <Section quiet title="Go further">
                <MenuGroup>
                    <PriceCheck parent={form} inputs={inputs} maxPrice={result.maxPrice} />
                    <Fold
                        icon={TrendingUp}
                        tone="good"
                        title="What would help"
                        detail="How each change moves the price"
                    >
                        <Levers inputs={inputs} />
                    </Fold>
                    <Fold
                        icon={Landmark}
                        title="The most each program allows"
                        detail="Conventional, FHA, VA and more"
                    >
                        <ProgramTable inputs={inputs} sheet={sheet} />
                    </Fold>
                </MenuGroup>
            </Section>
        </>
    );
});
