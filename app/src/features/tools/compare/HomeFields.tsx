import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Chip, Chips } from "@/components/Chips";
import { asNumber, DownPaymentField, MoneyField } from "@/components/form";
import { Row } from "@/components/Stack";
import { CreditScoreField, UpkeepFields } from "../components/fields";
import type { CompareForm } from "./compareForm";
import { useFaultsInside } from "../hooks/useFaultsInside";

type Props = { form: CompareForm; sheet: RateSheet };

const PURPOSES = [
    { value: "purchase", label: "Buying" },
    { value: "refinance", label: "Refinancing" },
] as const;

const TRAITS = [
    { name: "firstTimeBuyer", label: "First home" },
    { name: "veteran", label: "Veteran" },
    { name: "rural", label: "Rural home" },
] as const;

function Eligibility({
    form,
    isPurchase,
}: {
    form: CompareForm;
    isPurchase: boolean;
}): ReactElement {
    const values = useWatch({ control: form.control, name: TRAITS.map(({ name }) => name) });
    const traits = TRAITS.map((trait, index) => ({
        ...trait,
        chosen: values[index] === true,
    })).filter(({ name }) => isPurchase || name !== "firstTimeBuyer");
    const chosenLabels = traits.filter(({ chosen }) => chosen).map(({ label }) => label);
    return (
        <Fold
            title={isPurchase ? "First home, veteran or rural?" : "Veteran or rural?"}
            detail={chosenLabels.join(", ") || "They open up other loans"}
        >
            <Row wrap gap="sm">
                {traits.map(({ name, label, chosen }) => (
                    <Chip
                        key={name}
                        label={label}
                        chosen={chosen}
                        onPress={() => form.setValue(name, !chosen)}
                    />
                ))}
            </Row>
        </Fold>
    );
}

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
        "creditScore",
    ]);
    const [tax, insurance, closing, taxRate = sheet.taxRate, closingRate = sheet.closingCostRate] =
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
                <MoneyField
                    form={form}
                    name="loanAmount"
                    label="New loan"
                    hint="What is owed now, and any cash taken out"
                />
            )}
            <MenuGroup>
                {hasLoans && (
                    <Fold title="Purpose" detail={isPurchase ? "Buying" : "Refinancing"}>
                        <Purpose form={form} />
                    </Fold>
                )}
                <Eligibility form={form} isPurchase={isPurchase} />
                <Costs form={form} sheet={sheet} />
            </MenuGroup>
        </>
    );
}
