import type { ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { formatMonths } from "@mortgage/core/finance/money/format";
import type { CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { type Program, PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { formatPercent } from "@mortgage/core/text/amounts";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { startDraftWith } from "@/features/application/storage/drafts";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { useLoanMarks } from "@/theme/charts";
import { SPACE } from "@/theme/tokens";
import type { CompareForm } from "./compareForm";

const ABOUT: Record<Program, string> = {
    conventional30: "The usual choice: one rate and a lower payment, for 30 years.",
    conventional15: "A higher payment, far less interest, and paid off in half the time.",
    fha: "Backed by the government, for a small down payment or a lower credit score.",
    va: "Nothing down and no mortgage insurance, for a one-time fee.",
    usda: "Nothing down, with a small yearly fee.",
    arm5_6: "The rate is fixed for 5 years, then can change every 6 months.",
};

/** A borrower has one open loan at a time, and can change only a draft. */
function useCanApply(): boolean {
    const mayApply = accountMay(useUser(), "apply");
    const latest = useApiQuery("GET /loans", { enabled: mayApply }).data?.items[0];
    return mayApply && (!latest || latest.status === "draft" || isFinal(latest.status));
}

interface LoanActionsProps {
    form: CompareForm;
    column: number;
    name: string;
    canApply: boolean;
}

const LoanActions = memo(function LoanActions({
    form,
    column,
    name,
    canApply,
}: LoanActionsProps): ReactElement {
    const withInputs = (act: (inputs: CompareInputs) => unknown): (() => Promise<void>) =>
        form.submit(({ inputs }) => act({ ...inputs, options: [inputs.options[column]] }));

    async function apply({ purpose = "purchase", price, options }: CompareInputs): Promise<void> {
        const [{ program, downPayment = 0 }] = options;
        await startDraftWith({ purpose, program, price, downPayment });
        navigate("Application");
    }

    return (
        <Columns least={110}>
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

interface LoanTitleProps {
    column: number;
    name: string;
    program: Program;
    terms: string;
    onChange: (column: number) => void;
}

const LoanTitle = memo(function LoanTitle({
    column,
    name,
    program,
    terms,
    onChange,
}: LoanTitleProps): ReactElement {
    const loanMarks = useLoanMarks();
    return (
        <Row>
            <View style={[styles.mark, { backgroundColor: loanMarks[column].color }]} />
            <View style={layout.grow}>
                <Txt variant="strong" level={3}>
                    {name.replace(PROGRAM_SHORT_NAMES[program], PROGRAM_NAMES[program])}
                </Txt>
                <Txt variant="detail" tabular>
                    {terms}
                </Txt>
            </View>
            <IconButton
                icon={Pencil}
                tone="accent"
                label={`Change ${name}`}
                onPress={() => onChange(column)}
            />
        </Row>
    );
});

interface LoanCardsProps {
    form: CompareForm;
    loans: ComparedLoan[];
    isPurchase: boolean;
    onChange: (column: number) => void;
}

export function LoanCards({ form, loans, isPurchase, onChange }: LoanCardsProps): ReactElement[] {
    const canApply = useCanApply();
    return loans.map((loan, column) => {
        const { name, program, mortgageInsuranceCancelMonth: cancelMonth } = loan;
        const size = isPurchase
            ? `${formatDollars(loan.downPayment)} down`
            : `${formatDollars(loan.baseLoan)} borrowed`;
        const cancel =
            cancelMonth &&
            `You can ask to cancel mortgage insurance after ${formatMonths(cancelMonth)}.`;
        return (
            <Card key={column} style={styles.card}>
                <LoanTitle
                    {...{ column, name, program, onChange }}
                    terms={`${formatPercent(loan.rate)}, ${size}`}
                />
                <Txt variant="detail" tone="secondary">
                    {[ABOUT[program], cancel, ...loan.cautions].filter(Boolean).join(" ")}
                </Txt>
                <LoanActions
                    {...{ form, column, name }}
                    canApply={canApply && loan.problems.length === 0}
                />
            </Card>
        );
    });
}

const styles = StyleSheet.create({
    card: { gap: SPACE.sm },
    mark: { width: 4, height: 36, borderRadius: 2 },
});
