import { MAX_OPTIONS } from "@mortgage/core/finance/calculators/inputs";
import { less } from "@mortgage/core/finance/money/cents";
import { PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { PROGRAMS } from "@mortgage/core/loan/kinds";
import { formatPercent } from "@mortgage/core/text/amounts";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import {
    ChipsField,
    DownPaymentField,
    FormError,
    MoneyField,
    PercentField,
    TextField,
    useCheckedValues,
    useTypedForm,
} from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useChanged } from "../hooks/useChanged";
import { useFilledIn } from "../hooks/useFilledIn";
import { changeChoices } from "./changeLoans";
import { type Choice, choiceOf, type CompareForm, type Comparison, optionOf } from "./compareForm";
import { LoanSummary, PointsAndFees } from "./LoanFields";
import { loanSchema, PROGRAM_OPTIONS } from "./loanForm";

const FROM_SHEET = ["rate", "armIndex", "armMargin"] as const;

interface LoanSheetProps {
    form: CompareForm;
    comparison: Comparison;
    /** Any past the last column adds a loan. */
    column: number;
    onClose: () => void;
}

export function LoanSheet({
    form: parent,
    comparison,
    column,
    onClose,
}: LoanSheetProps): ReactElement {
    const { inputs: home, downPayment, suggested, sheet } = useCheckedValues(parent) ?? comparison;
    const room = MAX_OPTIONS - (home.estimates?.length ?? 0);
    const isFull = home.options.length >= room;
    const isNew = column >= home.options.length;
    const [before] = useState(() => parent.getValues("choices")[column] as Choice | undefined);
    const [initial] = useState(() => {
        const unused = [...suggested, ...PROGRAMS].find((each) =>
            home.options.every(({ program }) => program !== each),
        );
        const option =
            home.options[column] ?? optionOf({ program: unused! }, home, downPayment, sheet);
        const loanAmount = less(home.price, option.downPayment ?? 0);
        const { armIndex, armMargin } = sheet;
        return { vaUse: "first", armIndex, armMargin, ...option, price: home.price, loanAmount };
    });
    const form = useTypedForm(
        useMemo(() => loanSchema(home, sheet), [home, sheet]),
        initial,
    );
    const program = useWatch({ control: form.control, name: "program" });
    const { downPayment: ownDown, loanAmount: ownLoan, meets } = before ?? {};
    const size = { downPayment: ownDown, loanAmount: ownLoan, meets };
    const down = optionOf({ ...size, program }, home, downPayment, sheet).downPayment ?? 0;
    const typed = useFilledIn(
        form,
        {
            rate: sheet.rates[program],
            armIndex: sheet.armIndex,
            armMargin: sheet.armMargin,
            downPayment: down,
            loanAmount: less(home.price, down),
        },
        FROM_SHEET.filter((name) => before?.[name] !== undefined),
    );

    const { isChanged } = useChanged(form, true);

    /** Puts the loan at a column, in place of so many others. */
    function place(at: number, replaced: number): () => Promise<void> {
        return form.submit((option) => {
            const isResized = typed.has("downPayment") || typed.has("loanAmount");
            const choice = {
                ...choiceOf(option, home, downPayment, sheet),
                ...(!isResized && size),
            };
            for (const name of FROM_SHEET)
                choice[name] = typed.has(name) ? option[name] : undefined;
            changeChoices(parent, (all) =>
                [...all.slice(0, at), choice, ...all.slice(at + replaced)].slice(0, room),
            );
            onClose();
        });
    }

    function remove(): void {
        changeChoices(parent, (all) => all.filter((_, index) => index !== column));
        onClose();
    }

    return (
        <Sheet
            open
            title={isNew ? "Add a loan" : "Change this loan"}
            dirty={isChanged}
            onClose={onClose}
        >
            <ChipsField
                form={form}
                name="program"
                label="Program"
                options={PROGRAM_OPTIONS}
                onChange={() => typed.delete("rate")}
            />
            <LoanSummary form={form} home={home} />
            <PercentField
                form={form}
                name="rate"
                label="Interest rate"
                hint={`${rateSource(sheet)}: ${formatPercent(sheet.rates[program])}`}
            />
            {home.purpose === "refinance" ? (
                <MoneyField form={form} name="loanAmount" label="Amount borrowed" />
            ) : (
                <DownPaymentField
                    form={form}
                    name="downPayment"
                    priceName="price"
                    label="Down payment for this loan"
                />
            )}
            <TextField
                optional
                form={form}
                name="name"
                label="Name"
                placeholder={PROGRAM_SHORT_NAMES[program]}
                hint="Such as the lender who quoted it"
            />
            <PointsAndFees form={form} home={home} />
            <FormError form={form} />
            <Button
                size="large"
                label={isNew ? "Add loan" : "Update loan"}
                onPress={place(column, 1)}
            />
            {!isNew && (
                <Columns>
                    <Button
                        kind="outline"
                        size="small"
                        icon={Copy}
                        label="Duplicate"
                        disabled={isFull}
                        onPress={place(column + 1, 0)}
                    />
                    <Button
                        danger
                        kind="outline"
                        size="small"
                        icon={Trash}
                        label="Remove"
                        onPress={remove}
                    />
                </Columns>
            )}
            {!isNew && isFull && (
                <Txt center variant="caption" tone="secondary">
                    {`${MAX_OPTIONS} loans is the most. Remove one to duplicate another.`}
                </Txt>
            )}
        </Sheet>
    );
}
