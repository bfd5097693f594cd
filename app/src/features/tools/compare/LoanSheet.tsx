import { amount } from "@mortgage/core/api/fields";
import { compareLoans } from "@mortgage/core/finance/compare/compare";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import {
    type CompareOption,
    compareOption,
    MAX_OPTIONS,
    refuse,
} from "@mortgage/core/finance/calculators/inputs";
import { compareInputs } from "@mortgage/core/finance/compare/compareInputs";
import { typicalPmiRate } from "@mortgage/core/finance/programs/insurance";
import {
    familyOf,
    PROGRAM_SHORT_NAMES,
    VA_USE_NAMES,
    VA_USES,
} from "@mortgage/core/finance/programs/programs";
import { type Home, optionTerms } from "@mortgage/core/finance/programs/quote";
import { type RateSheet, rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { less } from "@mortgage/core/finance/money/cents";
import { type Program, PROGRAMS } from "@mortgage/core/loan/kinds";
import { formatPercent } from "@mortgage/core/text/amounts";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import {
    CheckField,
    ChipsField,
    DownPaymentField,
    FormError,
    MoneyField,
    PercentField,
    TextField,
    type TypedForm,
    useCheckedValues,
    useTypedForm,
} from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { NO_FIGURE } from "../calculators";
import { PmiField } from "../components/fields";
import { useChanged } from "../hooks/useChanged";
import { useFilledIn } from "../hooks/useFilledIn";
import {
    type Choice,
    choiceOf,
    type CompareForm,
    type Comparison,
    LOAN_TOO_LARGE,
    optionOf,
} from "./compareForm";
import { changeChoices } from "./changeLoans";
import { useFaultsInside } from "../hooks/useFaultsInside";

const loanFields = compareOption
    .omit({ recorded: true, printed: true })
    .extend({ price: amount, loanAmount: amount.optional() });
type LoanValues = z.input<typeof loanFields>;
type LoanForm = TypedForm<LoanValues, CompareOption>;

export const PROGRAM_OPTIONS = PROGRAMS.map((value) => ({
    value,
    label: PROGRAM_SHORT_NAMES[value],
}));
export const VA_OPTIONS = VA_USES.map((value) => ({ value, label: VA_USE_NAMES[value] }));
const FROM_SHEET = ["rate", "armIndex", "armMargin"] as const;

/** The fields that only some loans have. What is left in one that is not shown counts for nothing. */
function ownFields(
    program: Program,
    { purpose }: Home,
): Partial<Record<keyof LoanValues, boolean>> {
    const isRefinance = purpose === "refinance";
    return {
        downPayment: !isRefinance,
        loanAmount: isRefinance,
        mortgageInsuranceRate: familyOf(program) === "conventional",
        vaUse: program === "va",
        vaStreamline: program === "va" && isRefinance,
        armIndex: program === "arm5_6",
        armMargin: program === "arm5_6",
    };
}

function loanSchema(home: Home, sheet: RateSheet): z.ZodType<CompareOption, LoanValues> {
    function shown(values: LoanValues): object {
        const own: Record<string, boolean> = ownFields(values.program, home);
        return Object.fromEntries(Object.entries(values).filter(([name]) => own[name] ?? true));
    }
    const isRefinance = home.purpose === "refinance";
    const fields = isRefinance ? loanFields.extend({ loanAmount: amount }) : loanFields;
    return z.preprocess(shown, fields).transform((values, context) => {
        const option = compareOption.safeParse(optionOf(values, home, 0, sheet)).data;
        if (!option) refuse(context, ["loanAmount"], LOAN_TOO_LARGE);
        const issue =
            option && compareInputs.safeParse({ ...home, options: [option] }).error?.issues[0];
        if (issue) refuse(context, issue.path.slice(2), issue.message);
        return option ?? z.NEVER;
    });
}

function Summary({ form, home }: { form: LoanForm; home: Home }): ReactElement {
    const option = useCheckedValues(form);
    const loan = option && compareLoans({ ...home, options: [option] }).options[0];
    return (
        <Card tone={loan?.problems.length ? "warn" : "accent"} testID="loan-summary">
            <ValueRow
                strong
                label="Monthly payment"
                value={loan ? formatToTheCent(loan.total) : NO_FIGURE}
                note={
                    loan
                        ? `${formatToTheCent(loan.loanAmount)} loan, ${loan.apr.toFixed(3)}% APR`
                        : "Check the figures below"
                }
            />
            {loan?.problems.map(({ message, fix }) => (
                <Txt key={message} variant="detail" tone="warn">{`${message} ${fix}.`}</Txt>
            ))}
        </Card>
    );
}

function ProgramFields({ form, home }: { form: LoanForm; home: Home }): ReactElement {
    const own = ownFields(useWatch({ control: form.control, name: "program" }), home);
    const option = useCheckedValues(form);
    return (
        <>
            {own.mortgageInsuranceRate && (
                <PmiField form={form} usual={option && typicalPmiRate(optionTerms(home, option))} />
            )}
            {own.vaUse && (
                <ChipsField form={form} name="vaUse" label="VA funding fee" options={VA_OPTIONS} />
            )}
            {own.vaStreamline && (
                <CheckField
                    form={form}
                    name="vaStreamline"
                    label="Streamline"
                    hint="Replaces a VA loan, with no cash out"
                />
            )}
            {own.armIndex && (
                <Columns>
                    <PercentField form={form} name="armIndex" label="Index" hint="30-day SOFR" />
                    <PercentField form={form} name="armMargin" label="Margin" />
                </Columns>
            )}
        </>
    );
}

function PointsAndFees({ form, home }: { form: LoanForm; home: Home }): ReactElement {
    const held = useFaultsInside(form, [
        "points",
        "lenderFees",
        "lenderCredits",
        "mortgageInsuranceRate",
        "armIndex",
        "armMargin",
    ]);
    return (
        <MenuGroup>
            <Fold {...held} title="Points and fees" detail="And this program's own settings">
                <Columns>
                    <PercentField form={form} name="points" label="Points" hint="Of the loan" />
                    <MoneyField form={form} name="lenderFees" label="Lender fees" />
                    <MoneyField form={form} name="lenderCredits" label="Lender credits" />
                </Columns>
                <ProgramFields form={form} home={home} />
            </Fold>
        </MenuGroup>
    );
}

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
            <Summary form={form} home={home} />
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
