import { amount } from "@mortgage/core/api/fields";
import { checkPrice, type Gap } from "@mortgage/core/finance/afford/affordAdvice";
import { outlookAt } from "@mortgage/core/finance/afford/affordFit";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { formatDollars, MAX_AMOUNT } from "@mortgage/core/finance/money/cents";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { VERDICT_NAMES } from "@mortgage/core/loan/qualifying/findings";
import { memo, type ReactElement, useEffect } from "react";
import { z } from "zod";
import House from "lucide-react-native/icons/house";
import { Fold } from "@/components/Fold";
import { Banner } from "@/components/Banner";
import { MoneyField, useCheckedValues, useTypedForm } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { RangeSlider } from "@/device/controls/RangeSlider";
import { usePalette } from "@/theme/ThemeScope";
import { VERDICT_TONES } from "@/features/qualifying/wording";
import { useTrailing } from "../hooks/useTrailing";
import type { AffordForm, Figures } from "./affordForm";
import type { Choose } from "./ProgramSheet";
import { RatioBars } from "./RatioBars";
import { verdictOn } from "./wording";

const priceForm = z.object({ price: amount.optional() });

const STEP = 5000;
const LEAST_RANGE = 400_000;

interface CheckedProps extends Omit<Figures, "result"> {
    price: number;
    onChoose: Choose;
}

const Programs = memo(function Programs({
    price,
    inputs,
    sheet,
    onChoose,
}: CheckedProps): ReactElement | null {
    const { fits } = outlookAt(price, inputs, sheet);
    if (fits.length === 0) return null;
    return (
        <Stack gap="sm">
            <Txt variant="label" level={3}>
                Which programs would take it
            </Txt>
            <MenuGroup>
                {fits.map((fit) => (
                    <ListCard
                        key={fit.deal.program}
                        title={PROGRAM_NAMES[fit.deal.program]}
                        marks={[
                            { label: VERDICT_NAMES[fit.verdict], tone: VERDICT_TONES[fit.verdict] },
                        ]}
                        detail={
                            fit.verdict === "fits"
                                ? `${formatWholeDollars(fit.estimate.total)} a month`
                                : fit.findings[0].message
                        }
                        onPress={() => onChoose({ fit })}
                    />
                ))}
            </MenuGroup>
        </Stack>
    );
});

function Remedies({ gap }: { gap: Gap }): ReactElement {
    const remedies = [
        ["More down payment", gap.moreDown],
        ["Less debt a month", gap.lessDebtPerMonth],
        ["More income a month", gap.moreIncomePerMonth],
    ] as const;
    return (
        <Stack gap="sm">
            <Txt variant="label" level={3}>
                Any one of these would close the gap
            </Txt>
            {remedies.map(
                ([label, dollars]) =>
                    dollars !== null && (
                        <ValueRow key={label} label={label} value={formatDollars(dollars)} />
                    ),
            )}
        </Stack>
    );
}

function Checked(props: CheckedProps): ReactElement {
    const { price, inputs, sheet } = props;
    const check = checkPrice(inputs, price);
    const settledPrice = useTrailing(price);
    return (
        <Stack gap="lg" testID="price-check">
            <Banner {...verdictOn(check, outlookAt(price, inputs, sheet))} />
            <RatioBars purchase={check} />
            {check.gap && <Remedies gap={check.gap} />}
            <Programs {...props} price={settledPrice} />
        </Stack>
    );
}

interface PriceCheckProps extends Figures {
    parent: AffordForm;
    onChoose: Choose;
}

export function PriceCheck({
    parent,
    inputs,
    result,
    sheet,
    onChoose,
}: PriceCheckProps): ReactElement {
    const { maxPrice } = result;
    const form = useTypedForm(priceForm, { price: parent.getValues("checkedPrice") });
    const price = useCheckedValues(form)?.price;
    useEffect(() => {
        if (price !== parent.getValues("checkedPrice")) parent.setValue("checkedPrice", price);
    }, [parent, price]);
    const range = Math.min(Math.max(maxPrice * 2, LEAST_RANGE), MAX_AMOUNT);

    function slideTo(next: number): void {
        form.setValue("price", next);
        form.recheck("price", "change");
    }

    return (
        <Fold
            icon={House}
            tone="accent"
            title="Can I afford this one?"
            detail={price ? formatDollars(price) : "Check a home's price"}
            startOpen={price !== undefined}
        >
            <MoneyField form={form} name="price" label="Home price" />
            <RangeSlider
                label="Price slider"
                value={price ?? maxPrice}
                valueText={formatDollars(price ?? maxPrice)}
                min={STEP}
                max={Math.floor(range / STEP) * STEP}
                step={STEP}
                color={usePalette().tones.accent.bar}
                onChange={slideTo}
            />
            {price !== undefined && <Checked {...{ price, inputs, sheet, onChoose }} />}
        </Fold>
    );
}
