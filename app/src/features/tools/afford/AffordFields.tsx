import { sumDebts } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { accountMay } from "@mortgage/core/loan/rights";
import { formatPercent } from "@mortgage/core/text/amounts";
import FileUser from "lucide-react-native/icons/file-user";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { Columns } from "@/components/Columns";
import { asNumber, CheckField, MoneyField, TextField } from "@/components/form";
import { Row, Stack } from "@/components/Stack";
import { useOwnFigures } from "@/features/application/hooks/useOwnFigures";
import { useUser } from "@/data/session/session";
import { SPACE } from "@/theme/tokens";
import {
    CreditScoreField,
    PmiField,
    PriceShareFields,
    RateAndTermFields,
    UpkeepFields,
} from "../components/fields";
import { MoreFields } from "../components/MoreFields";
import type { AffordForm } from "./affordForm";

type Props = { form: AffordForm };

const EDITED = { shouldDirty: true };

const PERIODS = [
    { value: "year", label: "A year" },
    { value: "month", label: "A month" },
] as const;

/** A borrower's own application only: an agent's client is never read from one. */
function FillFromApplication({ form }: Props): ReactElement | null {
    const own = useOwnFigures();
    if (!own) return null;
    function fill({ incomePerMonth, debtsPerMonth, downPayment }: NonNullable<typeof own>): void {
        form.setValue("incomePeriod", "month", EDITED);
        form.setValue("income", incomePerMonth, EDITED);
        form.setValue("itemised", false, EDITED);
        form.setValue("debtsPerMonth", debtsPerMonth, EDITED);
        if (downPayment !== undefined) form.setValue("downPayment", downPayment, EDITED);
    }
    return (
        <Button
            kind="tinted"
            size="small"
            icon={FileUser}
            label="Fill in from my application"
            onPress={() => fill(own)}
        />
    );
}

function IncomeField({ form }: Props): ReactElement {
    const period = useWatch({ control: form.control, name: "incomePeriod" });
    return (
        <Row wrap align="flex-start" gap="sm">
            <View style={styles.income}>
                <MoneyField form={form} name="income" label="Income before tax" />
            </View>
            <View style={styles.period}>
                <Chips
                    label="The income is for"
                    options={PERIODS}
                    value={period}
                    onChange={(next) => form.setValue("incomePeriod", next, EDITED)}
                />
            </View>
        </Row>
    );
}

function DebtFields({ form }: Props): ReactElement {
    const itemised = useWatch({ control: form.control, name: "itemised" });

    /** The sum carries over either way, so that switching never changes the result. */
    function toggle(): void {
        const items = Object.entries(form.getValues("debtItems") ?? {});
        const sum = sumDebts(
            Object.fromEntries(items.map(([name, item]) => [name, asNumber(item)])),
        );
        const total = asNumber(form.getValues("debtsPerMonth"));
        if (itemised) form.setValue("debtsPerMonth", sum, EDITED);
        else if (sum !== (total ?? 0)) form.setValue("debtItems", { other: total }, EDITED);
        form.setValue("itemised", !itemised, EDITED);
    }

    return (
        <Stack gap="xs">
            {itemised && (
                <Columns>
                    <MoneyField form={form} name="debtItems.car" label="Car, a month" />
                    <MoneyField form={form} name="debtItems.student" label="Student loans" />
                    <MoneyField form={form} name="debtItems.cards" label="Card minimums" />
                    <MoneyField form={form} name="debtItems.other" label="Other debts" />
                </Columns>
            )}
            {!itemised && (
                <MoneyField
                    form={form}
                    name="debtsPerMonth"
                    label="Debt payments a month"
                    hint="Car, student loans, card minimums. Not rent."
                />
            )}
            <Button
                kind="text"
                size="small"
                label={itemised ? "Enter one total" : "List them one by one"}
                onPress={toggle}
                style={styles.link}
            />
        </Stack>
    );
}

function Assumptions({ form, sheet }: Props & { sheet: RateSheet }): string {
    const [rate, years, taxRate, insurance] = useWatch({
        control: form.control,
        name: ["rate", "years", "taxRate", "insurancePerYear"],
    }).map((value) => asNumber(value) ?? 0);
    const example =
        !sheet.updatedAt && rate === sheet.rates.conventional30 ? " (an example rate)" : "";
    return `${years} years at ${formatPercent(rate)}${example}, ${formatPercent(taxRate)} tax, ${formatDollars(insurance)} insurance`;
}

export function AffordFields({ form, sheet }: Props & { sheet: RateSheet }): ReactElement {
    const mayApply = accountMay(useUser(), "apply");
    return (
        <>
            {mayApply ? (
                <FillFromApplication form={form} />
            ) : (
                <TextField
                    optional
                    form={form}
                    name="clientName"
                    label="Client's name"
                    autoCapitalize="words"
                />
            )}
            <IncomeField form={form} />
            <DebtFields form={form} />
            <MoneyField form={form} name="downPayment" label="Down payment" />
            <MoneyField
                optional
                form={form}
                name="expensesPerMonth"
                label="Living expenses a month"
                hint="Income tax, food, child care, savings: all but housing and debts"
            />
            <MoreFields
                form={form}
                names={[
                    "rate",
                    "years",
                    "taxRate",
                    "closingCostRate",
                    "insurancePerYear",
                    "hoaPerMonth",
                    "mortgageInsuranceRate",
                    "creditScore",
                ]}
                title="Rate, tax and insurance"
                summary={<Assumptions form={form} sheet={sheet} />}
            >
                <RateAndTermFields form={form} sheet={sheet} />
                <PriceShareFields form={form} />
                <UpkeepFields form={form} />
                <PmiField form={form} />
                <CreditScoreField form={form} />
                <CheckField
                    form={form}
                    name="firstTimeBuyer"
                    label="First home"
                    hint="No home owned in the last three years"
                />
            </MoreFields>
        </>
    );
}

const styles = StyleSheet.create({
    income: { flexGrow: 1, flexBasis: 150 },
    period: { paddingTop: 29 },
    link: { alignSelf: "flex-start", paddingHorizontal: 0, marginVertical: -SPACE.sm },
});
