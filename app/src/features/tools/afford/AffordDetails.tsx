import { type AffordResult, type Purchase } from "@mortgage/core/finance/afford/afford";
import { type Outlook, outlookAt } from "@mortgage/core/finance/afford/affordFit";
import { furthest } from "@mortgage/core/finance/afford/affordPrograms";
import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { FIGURES } from "@mortgage/core/finance/programs/programs";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { memo, type ReactElement, useState } from "react";
import Banknote from "lucide-react-native/icons/banknote";
import ChartPie from "lucide-react-native/icons/chart-pie";
import FileUser from "lucide-react-native/icons/file-user";
import Gauge from "lucide-react-native/icons/gauge";
import Landmark from "lucide-react-native/icons/landmark";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { Button } from "@/components/Button";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { RatioBars } from "./RatioBars";
import { PaymentRing } from "../components/PaymentRing";
import { useCanApply } from "../hooks/useCanApply";
import type { AffordForm, Figures } from "./affordForm";
import { Levers } from "./Levers";
import { PriceCheck } from "./PriceCheck";
import { type Choose, type Chosen, ProgramSheet } from "./ProgramSheet";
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

function CashToClose({
    purchase,
    outlook,
}: {
    purchase: Purchase;
    outlook: Outlook;
}): ReactElement {
    const { cashToClose, closingCosts, downPayment } = purchase;
    const needed = outlook.obstacle?.kind === "cash" && outlook.obstacle.downPayment;
    return (
        <Fold
            icon={Banknote}
            tone={needed ? "warn" : "good"}
            title="Cash to close"
            detail={formatWholeDollars(cashToClose) + (needed ? ", with too little down" : "")}
        >
            <Stack gap="sm">
                <ValueRow label="Down payment" value={formatWholeDollars(downPayment)} />
                <ValueRow label="Closing costs" value={formatWholeDollars(closingCosts)} />
                {needed && (
                    <Txt variant="detail" tone="warn">
                        {`A loan at this price needs ${formatDollars(Math.ceil(needed))} down.`}
                    </Txt>
                )}
            </Stack>
        </Fold>
    );
}

/** The headline's price where a program takes it, or else the most that is comfortable in any. */
function loanToApplyFor({ inputs, result, sheet }: Figures): Chosen | undefined {
    const { fits } = outlookAt(result.comfortablePrice ?? result.maxPrice, inputs, sheet);
    const fit = fits.find(({ verdict }) => verdict === "fits");
    return fit ? { fit } : furthest("comfortable", inputs, sheet);
}

function ApplyButton({
    onChoose,
    ...figures
}: Figures & { onChoose: Choose }): ReactElement | null {
    const loan = loanToApplyFor(figures);
    if (!loan) return null;
    return (
        <Button
            kind="tinted"
            icon={FileUser}
            label="Apply with these figures"
            onPress={() => onChoose(loan)}
        />
    );
}

export const AffordDetails = memo(function AffordDetails({
    inputs,
    result,
    sheet,
    form,
}: Figures & { form: AffordForm }): ReactElement {
    const [chosen, setChosen] = useState<Chosen>();
    const canApply = useCanApply();
    const purchase = result.atMaxPrice;
    const outlook = outlookAt(result.maxPrice, inputs, sheet);
    const most = furthest("most", inputs, sheet)?.fit;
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
                        <CashToClose purchase={purchase} outlook={outlook} />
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
                    <Fold
                        icon={Landmark}
                        title="The most each program allows"
                        detail={
                            most
                                ? `${most.verdict === "fits" ? "Up to" : "Perhaps"} ${formatDollars(most.deal.price)}, with ${PROGRAM_NAMES[most.deal.program]}`
                                : "None yet. See what each needs"
                        }
                    >
                        <ProgramTable inputs={inputs} sheet={sheet} onChoose={setChosen} />
                    </Fold>
                    <PriceCheck parent={form} {...{ inputs, result, sheet }} onChoose={setChosen} />
                    <Fold
                        icon={TrendingUp}
                        tone="good"
                        title="What would help"
                        detail="How each change moves the price"
                    >
                        <Levers inputs={inputs} isHeld={outlook.verdict === "does_not_fit"} />
                    </Fold>
                </MenuGroup>
            </Section>
            {canApply && <ApplyButton {...{ inputs, result, sheet }} onChoose={setChosen} />}
            <ProgramSheet
                {...{ chosen, inputs, sheet, canApply }}
                onClose={() => setChosen(undefined)}
            />
        </>
    );
});
