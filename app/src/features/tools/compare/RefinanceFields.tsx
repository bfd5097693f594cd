import { MAX_PAYOFFS } from "@mortgage/core/finance/calculators/inputs";
import { total } from "@mortgage/core/finance/money/cents";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { figure } from "@mortgage/core/loan/application/income";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement, ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Fold } from "@/components/Fold";
import { MoneyField, PercentField, TextField, type TypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { Divider, Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useFaultsInside } from "../hooks/useFaultsInside";
import type { CompareForm, RefinanceValues } from "./compareForm";

type Props = { form: CompareForm };

const DEBT_FIELDS = ["name", "balance", "payment", "rate"] as const;
const BLANK_DEBT = { name: "", balance: null, payment: null, rate: null };

function useDebtsOwed(form: CompareForm): number {
    return useWatch({
        control: form.control,
        name: "payoffs",
        compute: (debts) => total((debts ?? []).map((debt) => figure(debt?.balance))),
    });
}

function CashOutField({ form }: Props): ReactElement {
    const owed = useWatch({ control: form.control, name: ["currentLoan.balance", "cashOut"] });
    const debts = useDebtsOwed(form);
    const loan = total([...owed.map(figure), debts]);
    const withDebts = debts > 0 ? `, with ${formatWholeDollars(debts)} for debts` : "";
    return (
        <MoneyField
            optional
            form={form}
            name="cashOut"
            label="Cash to take out"
            hint={`Before closing costs${loan > 0 ? `. The new loan is ${formatWholeDollars(loan)}${withDebts}` : ""}`}
        />
    );
}

export function RefinanceFields({ form }: Props): ReactElement {
    return (
        <>
            <MoneyField form={form} name="currentLoan.balance" label="Mortgage balance" />
            <CashOutField form={form} />
        </>
    );
}

function Debt({ form, at, onRemove }: Props & { at: number; onRemove: () => void }): ReactElement {
    const debt = `Debt ${at + 1}`;
    return (
        <Stack role="group" aria-label={debt}>
            <Divider />
            <Row spread>
                <Txt variant="strong">{debt}</Txt>
                <IconButton
                    icon={Trash}
                    tone="neutral"
                    label={`Remove debt ${at + 1}`}
                    onPress={onRemove}
                />
            </Row>
            <TextField
                optional
                form={form}
                name={`payoffs.${at}.name`}
                label="What it is"
                placeholder="Car loan"
            />
            <Columns>
                <MoneyField form={form} name={`payoffs.${at}.balance`} label="Balance" />
                <MoneyField form={form} name={`payoffs.${at}.payment`} label="Payment a month" />
            </Columns>
            <PercentField
                optional
                form={form}
                name={`payoffs.${at}.rate`}
                label="Its interest rate"
            />
        </Stack>
    );
}

/** A key in one of its fields draws this again, but not its children. */
function TodayFold({
    form,
    count,
    children,
}: Props & { count: number; children: ReactNode }): ReactElement {
    const rows = Array.from({ length: count }, (_, at) => at);
    const held = useFaultsInside(form as unknown as TypedForm<RefinanceValues>, [
        "currentLoan.payment",
        "currentLoan.rate",
        ...rows.flatMap((at) => DEBT_FIELDS.map((name) => `payoffs.${at}.${name}` as const)),
    ]);
    const payment = figure(useWatch({ control: form.control, name: "currentLoan.payment" }));
    const owed = useDebtsOwed(form);
    const gist = [
        payment > 0 && `${formatWholeDollars(payment)} a month now`,
        owed > 0 && `${formatWholeDollars(owed)} of debts`,
    ].filter(Boolean);
    return (
        <Fold
            {...held}
            title="Payment now, and debts to pay off"
            detail={gist.join(", ") || "See what changes each month and in all"}
        >
            {children}
        </Fold>
    );
}

/** What a refinance is set against: the mortgage as it stands, and the debts that it would pay off. */
export function PaymentsNow({ form }: Props): ReactElement {
    const {
        fields: debts,
        append,
        remove,
    } = useFieldArray({ control: form.control, name: "payoffs" });
    return (
        <TodayFold form={form} count={debts.length}>
            <Columns>
                <MoneyField
                    form={form}
                    name="currentLoan.payment"
                    label="Mortgage payment"
                    hint="Principal and interest"
                />
                <PercentField form={form} name="currentLoan.rate" label="Mortgage rate" />
            </Columns>
            {debts.map(({ id }, at) => (
                <Debt key={id} form={form} at={at} onRemove={() => remove(at)} />
            ))}
            {debts.length < MAX_PAYOFFS && (
                <Button
                    kind="outline"
                    size="small"
                    icon={Plus}
                    label="Add a debt to pay off"
                    onPress={() => append(BLANK_DEBT as never, { shouldFocus: false })}
                />
            )}
        </TodayFold>
    );
}
