import { sumDebts } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { accountMay } from "@mortgage/core/loan/rights";
import { formatPercent } from "@mortgage/core/text/amounts";
import FileUser from "lucide-react-native/icons/file-user";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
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
import type { AffordForm } from "./affordForm";
import { useFaultsInside } from "../hooks/useFaultsInside";

type Props = { form: AffordForm };

const PERIODS = [
    { value: "year", label: "A year" },
    { value: "month", label: "A month" },
] as const;

/** A borrower's own application only: an agent's client is never read from one. */
function FillFromApplication({ form }: Props): ReactElement | null {
    const own = useOwnFigures();
    if (!own) return null;
    function fill({ incomePerMonth, debtsPerMonth, downPayment }: NonNullable<typeof own>): void {
        form.setValue("incomePeriod", "month");
        form.setValue("income", incomePerMonth);
        form.setValue("itemised", false);
        form.setValue("debtsPerMonth", debtsPerMonth);
        if (downPayment !== undefined) form.setValue("downPayment", downPayment);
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
                    onChange={(next) => form.setValue("incomePeriod", next)}
                />
            </View>
        </Row>
    );
}

function DebtsAndDownPayment({ form }: Props): ReactElement {
    const itemised = useWatch({ control: form.control, name: "itemised" });

    /** The sum carries over either way, so that switching never changes the result. */
    function toggle(): void {
        const items = Object.entries(form.getValues("debtItems") ?? {});
        const sum = sumDebts(
            Object.fromEntries(items.map(([name, item]) => [name, asNumber(item)])),
        );
        const total = asNumber(form.getValues("debtsPerMonth"));
        if (itemised) form.setValue("debtsPerMonth", sum);
        else if (sum !== (total ?? 0)) form.setValue("debtItems", { other: total });
        form.setValue("itemised", !itemised);
    }

    return (
        <Stack gap="xs">
            <Columns least={160}>
                {itemised && <MoneyField form={form} name="debtItems.car" label="Car, a month" />}
                {itemised && (
                    <MoneyField form={form} name="debtItems.student" label="Student loans" />
                )}
                {itemised && (
                    <MoneyField form={form} name="debtItems.cards" label="Card minimums" />
                )}
                {itemised && <MoneyField form={form} name="debtItems.other" label="Other debts" />}
                {!itemised && (
                    <MoneyField
                        form={form}
                        name="debtsPerMonth"
                        label="Debt payments a month"
                        hint="Loans and cards. Not rent."
                    />
                )}
                <MoneyField form={form} name="downPayment" label="Down payment" />
            </Columns>
            <Button
                kind="text"
                size="small"
                label={itemised ? "Enter one total" : "List debts one by one"}
                onPress={toggle}
                style={styles.link}
            />
        </Stack>
    );
}

function LivingExpenses({ form }: Props): ReactElement {
    const held = useFaultsInside(form, ["expensesPerMonth"]);
    const expenses = asNumber(useWatch({ control: form.control, name: "expensesPerMonth" }));
    return (
        <Fold
            {...held}
            title="Living expenses"
            detail={
                expenses
                    ? `${formatDollars(expenses)} a month`
                    : "Add them to find a comfortable price"
            }
        >
            <MoneyField
                optional
                form={form}
                name="expensesPerMonth"
                label="Living expenses a month"
                hint="Income tax, food, child care, savings: all but housing and debts"
            />
        </Fold>
    );
}

function Assumptions({ form, sheet }: Props & { sheet: RateSheet }): ReactElement {
    const held = useFaultsInside(form, [
        "rate",
        "years",
        "taxRate",
        "closingCostRate",
        "insurancePerYear",
        "hoaPerMonth",
        "mortgageInsuranceRate",
        "creditScore",
    ]);
    const [rate, years, taxRate, insurance] = useWatch({
        control: form.control,
        name: ["rate", "years", "taxRate", "insurancePerYear"],
    }).map((value) => asNumber(value) ?? 0);
    const example =
        !sheet.updatedAt && rate === sheet.rates.conventional30 ? " (an example rate)" : "";
    return (
        <Fold
            {...held}
            title="Rate, tax and insurance"
            detail={`${years} years at ${formatPercent(rate)}${example}, ${formatPercent(taxRate)} tax, ${formatDollars(insurance)} insurance`}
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
        </Fold>
    );
}

export function AffordFields({ form, sheet }: Props & { sheet: RateSheet }): ReactElement {
    const mayApply = accountMay(useUser(), "apply");
    return (
        <>
            <IncomeField form={form} />
            <DebtsAndDownPayment form={form} />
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
            <MenuGroup>
                <LivingExpenses form={form} />
                <Assumptions form={form} sheet={sheet} />
            </MenuGroup>
        </>
    );
}

const styles = StyleSheet.create({
    income: { flexGrow: 1, flexBasis: 150 },
    period: { paddingTop: 24 },
    link: { alignSelf: "flex-start", marginLeft: -SPACE.md, marginVertical: -SPACE.sm },
});
