import { amount } from "@mortgage/core/api/fields";
import {
    checkPrice,
    type Gap,
    type PriceCheck as Check,
} from "@mortgage/core/finance/afford/affordAdvice";
import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars, MAX_AMOUNT } from "@mortgage/core/finance/money/cents";
import { type ReactElement, useEffect } from "react";
import { z } from "zod";
import House from "lucide-react-native/icons/house";
import { Fold } from "@/components/Fold";
import { Banner } from "@/components/Banner";
import { MoneyField, useCheckedValues, useTypedForm } from "@/components/form";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { RangeSlider } from "@/device/controls/RangeSlider";
import { usePalette } from "@/theme/ThemeScope";
import type { AffordForm } from "./affordForm";
import { RatioBars } from "./RatioBars";

const priceForm = z.object({ price: amount.optional() });

const STEP = 5000;
const LEAST_RANGE = 400_000;

function Verdict({ check }: { check: Check }): ReactElement {
    const payment = `${formatToTheCent(check.payment.total)} a month`;
    if (check.gap) {
        const over = formatToTheCent(check.gap.overPerMonth);
        return (
            <Banner tone="warn" title="Not yet" message={`${payment} is ${over} over the limit.`} />
        );
    }
    if (check.verdict === "tight") {
        const short = formatWholeDollars(-(check.leftPerMonth ?? 0));
        const message = `A lender may allow ${payment}, but it leaves living expenses ${short} short.`;
        return <Banner tone="warn" title="Yes, but it's tight" message={message} />;
    }
    const message = `${payment}, with ${formatWholeDollars(check.cashToClose)} in cash at closing.`;
    return <Banner tone="good" title="Yes, it fits" message={message} />;
}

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

interface PriceCheckProps {
    parent: AffordForm;
    inputs: AffordInputs;
    maxPrice: number;
}

export function PriceCheck({ parent, inputs, maxPrice }: PriceCheckProps): ReactElement {
    const form = useTypedForm(priceForm, { price: parent.getValues("checkedPrice") });
    const price = useCheckedValues(form)?.price;
    useEffect(() => {
        if (price !== parent.getValues("checkedPrice")) parent.setValue("checkedPrice", price);
    }, [parent, price]);
    const check = price === undefined ? undefined : checkPrice(inputs, price);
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
            {check && (
                <Stack gap="lg" testID="price-check">
                    <Verdict check={check} />
                    <RatioBars purchase={check} />
                    {check.gap && <Remedies gap={check.gap} />}
                </Stack>
            )}
        </Fold>
    );
}
