import { pmiRateAt } from "@mortgage/core/finance/afford/afford";
import type { OwnFigures } from "@mortgage/core/finance/afford/affordAnswers";
import { sumDebts } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { typicalTaxRate } from "@mortgage/core/finance/programs/propertyTax";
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
import { asNumber, CheckField, IntegerField, MoneyField, TextField } from "@/components/form";
import { Row, Stack } from "@/components/Stack";
import { useOwnFigures } from "@/features/application/hooks/useOwnFigures";
import { PlaceFields } from "@/features/places/components/PlaceFields";
import { useUser } from "@/data/session/session";
import { SPACE } from "@/theme/tokens";
import {
    CreditScoreField,
    PmiField,
    PriceShareFields,
    RateAndTermFields,
    UpkeepFields,
} from "../components/fields";
import { type AffordForm, useAffordability } from "./affordForm";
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
    function fill({ incomePerMonth, ...rest }: OwnFigures): void {
        const county = rest.state && { county: rest.county ?? null };
        const values = {
            ...rest,
            ...county,
            income: incomePerMonth,
            incomePeriod: "month",
            itemised: false,
        };
        for (const [name, value] of Object.entries(values))
            if (value !== undefined) form.setValue(name as "income", value as never);
        form.recheck("income", "change");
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

function Buyer({ form }: Props): ReactElement {
    const held = useFaultsInside(form, ["expensesPerMonth", "creditScore", "householdSize"]);
    const [expenses, score, firstHome, veteran, rural] = useWatch({
        control: form.control,
        name: ["expensesPerMonth", "creditScore", "firstTimeBuyer", "veteran", "rural"],
    });
    const said = [
        asNumber(expenses) && `${formatDollars(asNumber(expenses)!)} a month`,
        asNumber(score) && `Score ${score}`,
        firstHome && "First home",
        veteran && "Veteran",
        rural && "Rural",
    ];
    return (
        <Fold
            {...held}
            title="Living expenses and credit"
            detail={said.filter(Boolean).join(" · ") || "Also first home, veteran or rural"}
        >
            <MoneyField
                optional
                form={form}
                name="expensesPerMonth"
                label="Living expenses a month"
                hint="Income tax, food, child care, savings: all but housing and debts"
            />
            <CreditScoreField form={form} />
            <Stack gap="xs">
                <CheckField
                    form={form}
                    name="firstTimeBuyer"
                    label="First home"
                    hint="No home owned in the last three years"
                />
                <CheckField form={form} name="rural" label="Rural home" hint="Counts USDA loans" />
                <CheckField
                    form={form}
                    name="veteran"
                    label="Veteran, serving or a surviving spouse"
                    hint="Counts VA loans"
                />
            </Stack>
            {(veteran || form.check().problems?.householdSize) && (
                <IntegerField
                    optional
                    form={form}
                    name="householdSize"
                    label="People in the household"
                    hint="VA wants more left each month for more people. One if left blank."
                />
            )}
        </Fold>
    );
}

/** Its hint gives the rate that the score brings at the maximum price. */
function ScoredPmiField({ form }: Props): ReactElement {
    const { inputs, result } = useAffordability() ?? {};
    const usual =
        inputs && pmiRateAt({ ...inputs, mortgageInsuranceRate: undefined }, result!.maxPrice);
    return <PmiField form={form} usual={usual} />;
}

function Place({ form, state }: Props & { state?: string }): ReactElement {
    const typical = typicalTaxRate(state ?? "");
    return (
        <PlaceFields
            optional
            form={form}
            stateName="state"
            countyName="county"
            hint={
                typical === undefined
                    ? "Fills in its typical property tax"
                    : `Property tax there is typically ${formatPercent(typical)}`
            }
        />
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
    ]);
    const state = useWatch({ control: form.control, name: "state" }) || undefined;
    const [rate, years, taxRate] = useWatch({
        control: form.control,
        name: ["rate", "years", "taxRate"],
    }).map((value) => asNumber(value) ?? 0);
    const example =
        !sheet.updatedAt && rate === sheet.rates.conventional30 ? " (an example rate)" : "";
    return (
        <Fold
            {...held}
            title="Rate, tax and insurance"
            detail={`${years} years at ${formatPercent(rate)}${example}, ${formatPercent(taxRate)} tax${state ? ` in ${state}` : ". Choose a state"}`}
        >
            <RateAndTermFields form={form} sheet={sheet} />
            <Place form={form} state={state} />
            <PriceShareFields form={form} />
            <UpkeepFields form={form} />
            <ScoredPmiField form={form} />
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
                <Buyer form={form} />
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
