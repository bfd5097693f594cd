import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Chip, Chips } from "@/components/Chips";
import { asNumber, DownPaymentField, FieldFrame, MoneyField } from "@/components/form";
import { Row } from "@/components/Stack";
import { CreditScoreField, UpkeepFields } from "../components/fields";
import { MoreFields } from "../components/MoreFields";
import type { CompareForm } from "./compareForm";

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

function Traits({ form, isPurchase }: { form: CompareForm; isPurchase: boolean }): ReactElement {
    const chosen = useWatch({ control: form.control, name: TRAITS.map(({ name }) => name) });
    return (
        <FieldFrame label="Any of these? They open up other loans.">
            <Row wrap gap="sm">
                {TRAITS.map(
                    ({ name, label }, index) =>
                        (isPurchase || name !== "firstTimeBuyer") && (
                            <Chip
                                key={name}
                                label={label}
                                chosen={chosen[index] === true}
                                onPress={() =>
                                    form.setValue(name, !chosen[index], { shouldDirty: true })
                                }
                            />
                        ),
                )}
            </Row>
        </FieldFrame>
    );
}

function Assumptions({ form, sheet }: Props): string {
    const [tax, insurance, closing] = useWatch({
        control: form.control,
        name: ["taxPerYear", "insurancePerYear", "closingCosts"],
    }).map(asNumber);
    const either = (dollars: number | undefined, percent: number): string =>
        dollars === undefined ? formatPercent(percent) : formatWholeDollars(dollars);
    return `${either(tax, sheet.taxRate)} tax, ${formatWholeDollars(insurance ?? 0)} insurance, ${either(closing, sheet.closingCostRate)} closing costs`;
}

export function HomeFields({ form, sheet: lenders }: Props): ReactElement {
    const [taxRate = lenders.taxRate, closingCostRate = lenders.closingCostRate] = form.getValues([
        "taxRate",
        "closingCostRate",
    ]);
    const sheet = { ...lenders, taxRate, closingCostRate };
    const purpose = useWatch({ control: form.control, name: "purpose" });
    const isPurchase = purpose === "purchase";
    const ifBlank = (percent: number): string =>
        `${formatPercent(percent)} of the price if left blank`;
    return (
        <>
            <Chips
                label="Purpose"
                options={PURPOSES}
                value={purpose}
                onChange={(next) => form.setValue("purpose", next, { shouldDirty: true })}
            />
            <MoneyField form={form} name="price" label={isPurchase ? "Home price" : "Home value"} />
            {isPurchase ? (
                <DownPaymentField
                    form={form}
                    name="downPayment"
                    priceName="price"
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
            <Traits form={form} isPurchase={isPurchase} />
            <MoreFields
                form={form}
                names={[
                    "taxPerYear",
                    "insurancePerYear",
                    "hoaPerMonth",
                    "closingCosts",
                    "creditScore",
                ]}
                title="Costs and credit score"
                summary={<Assumptions form={form} sheet={sheet} />}
            >
                <MoneyField
                    form={form}
                    name="taxPerYear"
                    label="Property tax a year"
                    hint={ifBlank(sheet.taxRate)}
                />
                <UpkeepFields form={form} />
                <MoneyField
                    form={form}
                    name="closingCosts"
                    label="Closing costs"
                    hint={`Title, appraisal and prepaids. ${ifBlank(sheet.closingCostRate)}`}
                />
                <CreditScoreField form={form} />
            </MoreFields>
        </>
    );
}
