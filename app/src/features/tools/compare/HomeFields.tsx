import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Chips } from "@/components/Chips";
import { asNumber, DownPaymentField, MoneyField, SignedMoneyField } from "@/components/form";
import { CreditScoreField, UpkeepFields } from "../components/fields";
import { AboutHome } from "./AboutHome";
import { type CompareForm, usualTaxRate } from "./compareForm";
import { PaymentsNow, RefinanceFields } from "./RefinanceFields";
import { useFaultsInside } from "../hooks/useFaultsInside";

type Props = { form: CompareForm; sheet: RateSheet };

export const PURPOSES = [
    { value: "purchase", label: "Buying" },
    { value: "refinance", label: "Refinancing" },
] as const;

function Purpose({ form }: { form: CompareForm }): ReactElement {
    return (
        <Chips
            label="Purpose"
            options={PURPOSES}
            value={useWatch({ control: form.control, name: "purpose" })}
            onChange={(next) => form.setValue("purpose", next)}
        />
    );
}

function Costs({ form, sheet }: Props): ReactElement {
    const held = useFaultsInside(form, [
        "taxPerYear",
        "insurancePerYear",
        "hoaPerMonth",
        "closingCosts",
        "credits",
        "creditScore",
    ]);
    const usualTax = usualTaxRate(useWatch({ control: form.control, name: "state" }), sheet);
    const [tax, insurance, closing, taxRate = usualTax, closingRate = sheet.closingCostRate] =
        useWatch({
            control: form.control,
            name: ["taxPerYear", "insurancePerYear", "closingCosts", "taxRate", "closingCostRate"],
        }).map(asNumber);
    const either = (dollars: number | undefined, percent: number): string =>
        dollars === undefined ? formatPercent(percent) : formatWholeDollars(dollars);
    const ifBlank = (percent: number): string =>
        `${formatPercent(percent)} of the price if left blank`;
    return (
        <Fold
            {...held}
            title="Costs and credit score"
            detail={`${either(tax, taxRate)} tax, ${formatWholeDollars(insurance ?? 0)} insurance, ${either(closing, closingRate)} closing costs`}
        >
            <MoneyField
                form={form}
                name="taxPerYear"
                label="Property tax a year"
                hint={ifBlank(taxRate)}
            />
            <UpkeepFields form={form} />
            <MoneyField
                form={form}
                name="closingCosts"
                label="Closing costs"
                hint={`Title, appraisal and prepaids. ${ifBlank(closingRate)}`}
            />
            <SignedMoneyField
                optional
                form={form}
                name="credits"
                label="Already paid or credited"
                hint="Such as earnest money or a seller's credit. Below zero for more that is owed"
            />
            <CreditScoreField form={form} />
        </Fold>
    );
}

export function HomeFields({ form, sheet, hasLoans }: Props & { hasLoans: boolean }): ReactElement {
    const isPurchase = useWatch({ control: form.control, name: "purpose" }) === "purchase";
    return (
        <>
            {!hasLoans && <Purpose form={form} />}
            <MoneyField form={form} name="price" label={isPurchase ? "Home price" : "Home value"} />
            {isPurchase ? (
                <DownPaymentField
                    form={form}
                    name="downPayment"
                    priceName="price"
                    percentName="downPercent"
                    label="Down payment"
                />
            ) : (
                <RefinanceFields form={form} />
            )}
            <MenuGroup>
                {hasLoans && (
                    <Fold title="Purpose" detail={isPurchase ? "Buying" : "Refinancing"}>
                        <Purpose form={form} />
                    </Fold>
                )}
                {!isPurchase && <PaymentsNow form={form} />}
                <AboutHome form={form} isPurchase={isPurchase} />
                <Costs form={form} sheet={sheet} />
            </MenuGroup>
        </>
    );
}
