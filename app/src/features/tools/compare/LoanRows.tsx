import type { ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { formatMonths } from "@mortgage/core/finance/money/format";
import { type CompareInputs, MAX_OPTIONS } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { type Program, PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { formatPercent } from "@mortgage/core/text/amounts";
import { memo, type ReactElement } from "react";
import FileSearch from "lucide-react-native/icons/file-search";
import FileText from "lucide-react-native/icons/file-text";
import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Fold } from "@/components/Fold";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Txt } from "@/components/Txt";
import { startDraftWith } from "@/features/application/storage/drafts";
import { navigate } from "@/navigation/navigate";
import { useCanApply } from "../hooks/useCanApply";
import { prefillOf } from "./application";
import type { CompareForm } from "./compareForm";

const ABOUT: Record<Program, string> = {
    conventional30: "The usual choice: one rate and a lower payment, for 30 years.",
    conventional15: "A higher payment, far less interest, and paid off in half the time.",
    fha: "Backed by the government, for a small down payment or a lower credit score.",
    va: "Nothing down and no mortgage insurance, for a one-time fee.",
    usda: "Nothing down, with a small yearly fee.",
    arm5_6: "The rate is fixed for 5 years, then can change every 6 months.",
};

interface LoanActionsProps {
    form: CompareForm;
    column: number;
    name: string;
    canApply: boolean;
    onChange: (column: number) => void;
}

const LoanActions = memo(function LoanActions({
    form,
    column,
    name,
    canApply,
    onChange,
}: LoanActionsProps): ReactElement {
    const withInputs = (act: (inputs: CompareInputs) => unknown): (() => Promise<void>) =>
        form.submit(({ inputs }) =>
            act({ ...inputs, estimates: undefined, options: [inputs.options[column]] }),
        );

    async function apply(inputs: CompareInputs): Promise<void> {
        await startDraftWith(prefillOf(inputs));
        navigate("Application");
    }

    return (
        <Columns least={120}>
            <Button
                kind="outline"
                size="small"
                label="Change"
                aria-label={`Change ${name}`}
                onPress={() => onChange(column)}
            />
            <Button
                kind="outline"
                size="small"
                label="Schedule"
                aria-label={`Schedule of ${name}`}
                onPress={withInputs((inputs) =>
                    navigate("Schedule", { loan: JSON.stringify(inputs) }),
                )}
            />
            {canApply && (
                <Button
                    size="small"
                    label="Apply with this"
                    aria-label={`Apply with this: ${name}`}
                    onPress={withInputs(apply)}
                />
            )}
        </Columns>
    );
});

interface LoanRowsProps {
    form: CompareForm;
    loans: ComparedLoan[];
    inputs: CompareInputs;
    onAddEstimate: () => void;
    onChange: (column: number) => void;
}

export function LoanRows({
    form,
    loans,
    inputs,
    onChange,
    onAddEstimate,
}: LoanRowsProps): ReactElement {
    const { purpose, options, estimates = [] } = inputs;
    const canApply = useCanApply();
    const rows = loans.map((loan, column) => {
        const {
            name,
            program,
            problems,
            cautions,
            mortgageInsuranceCancelMonth: cancelMonth,
        } = loan;
        const size =
            purpose !== "refinance"
                ? `${formatDollars(loan.downPayment)} down`
                : `${formatDollars(loan.baseLoan)} borrowed`;
        const cancel =
            cancelMonth &&
            `You can ask to cancel mortgage insurance after ${formatMonths(cancelMonth)}.`;
        const hasWarning = problems.length + cautions.length > 0;
        return (
            <Fold
                key={column}
                icon={hasWarning ? TriangleAlert : Landmark}
                tone={hasWarning ? "warn" : "neutral"}
                title={
                    loan.isNamed
                        ? name
                        : name.replace(PROGRAM_SHORT_NAMES[program], PROGRAM_NAMES[program])
                }
                detail={`${loan.isNamed ? `${PROGRAM_NAMES[program]}, ` : ""}${formatPercent(loan.rate)}, ${size}`}
            >
                <Txt variant="detail" tone="secondary">
                    {[ABOUT[program], cancel, ...cautions].filter(Boolean).join(" ")}
                </Txt>
                <LoanActions
                    {...{ form, column, name, onChange }}
                    canApply={canApply && problems.length === 0 && !options[column].printed}
                />
            </Fold>
        );
    });
    return (
        <MenuGroup>
            {rows}
            {estimates.map(({ name, printed }, at) => (
                <MenuRow
                    key={at}
                    icon={FileText}
                    tone="neutral"
                    label={name}
                    detail={`${printed.product ?? "Another kind of loan"}. Not ranked`}
                    onPress={() => onChange(loans.length + at)}
                />
            ))}
            {loans.length + estimates.length < MAX_OPTIONS && (
                <MenuRow
                    icon={Plus}
                    tone="accent"
                    label="Add a loan"
                    onPress={() => onChange(loans.length + estimates.length)}
                />
            )}
            <MenuRow
                icon={FileSearch}
                tone="accent"
                label="Add a lender's estimate"
                onPress={onAddEstimate}
            />
        </MenuGroup>
    );
}
