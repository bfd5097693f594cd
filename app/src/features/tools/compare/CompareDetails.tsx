import {
    compareSections,
    type Section as TableSection,
} from "@mortgage/core/finance/compare/compareRows";
import { PRINTED_LEAVES_OUT, printedSection } from "@mortgage/core/finance/compare/printedRows";
import { TODAY_LEAVES_OUT } from "@mortgage/core/finance/compare/refinancing";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import Share from "lucide-react-native/icons/share";
import { memo, type ReactElement } from "react";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartLine from "lucide-react-native/icons/chart-line";
import FileText from "lucide-react-native/icons/file-text";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { type CompareForm, type ComparisonResult } from "./compareForm";
import { meetRule, suggestLoans } from "./changeLoans";
import { CostChart } from "./CostChart";
import { FigureTable } from "./FigureTable";
import { LoanRows } from "./LoanRows";

const SharePdf = memo(function SharePdf({ form }: { form: CompareForm }): ReactElement {
    const share = useSaveFile("Loan comparison.pdf", "application/pdf", "POST /comparisons/pdf");
    return (
        <Button
            kind="tinted"
            icon={Share}
            label={share.online ? "Share as a PDF" : "Share as a PDF when online"}
            busy={share.pending}
            disabled={!share.online}
            onPress={form.submit(({ inputs }) => share.run({ body: inputs }))}
        />
    );
});

interface DetailsProps {
    form: CompareForm;
    comparison: ComparisonResult;
    onChange: (column: number) => void;
    onAddEstimate: () => void;
}

function Problems({ form, comparison }: Pick<DetailsProps, "form" | "comparison">): ReactElement[] {
    return comparison.result.options.flatMap(({ name, problems }, column) =>
        problems.map((problem) => {
            const { message, fix, downPayment } = problem;
            const onPress = (): void => meetRule(form, column, problem, comparison.downPayment);
            return (
                <Banner
                    key={`${column} ${message}`}
                    tone="warn"
                    title={`${name} isn't allowed as entered`}
                    message={downPayment === null ? `${message} ${fix}.` : message}
                    action={downPayment === null ? undefined : { label: fix, onPress }}
                />
            );
        }),
    );
}

/** A section's main row in a line. */
function leaderOf({ rows: [{ cells }] }: TableSection, names: string[]): string {
    const best = cells.findIndex(({ isBest }) => isBest);
    if (best >= 0) return `Lowest: ${names[best]}, ${cells[best].text}`;
    const figures = [...new Set(cells.map(({ text }) => text))];
    return figures.length === 1 && cells.length > 1
        ? `${figures[0]} for each`
        : figures.join(" · ");
}

export const CompareDetails = memo(function CompareDetails({
    form,
    comparison,
    onChange,
    onAddEstimate,
}: DetailsProps): ReactElement {
    const { inputs, suggested, result } = comparison;
    const loans = result.options;
    const names = loans.map(({ name }) => name);
    const [monthly, closing, overTime, today] = compareSections(inputs, result, formatWholeDollars);
    const head = (section: TableSection): { title: string; detail: string } => ({
        title: section.title,
        detail: leaderOf(section, names),
    });
    const printed = printedSection(inputs, result);
    const isMissing =
        !printed && suggested.some((each) => loans.every(({ program }) => program !== each));
    return (
        <>
            <Problems form={form} comparison={comparison} />
            <Section quiet title="Side by side" detail="Green marks the best in each row.">
                <MenuGroup>
                    {printed && (
                        <Fold
                            title={printed.title}
                            detail="Each estimate's own figures"
                            icon={FileText}
                            tone="neutral"
                            startOpen={Boolean(inputs.estimates)}
                        >
                            <FigureTable rows={printed.rows} names={printed.names} />
                            <Txt variant="caption" tone="secondary">
                                {PRINTED_LEAVES_OUT}
                            </Txt>
                        </Fold>
                    )}
                    {today && (
                        <Fold {...head(today)} icon={ArrowRightLeft} tone="accent">
                            <FigureTable rows={today.rows} names={names} />
                            <Txt variant="caption" tone="secondary">
                                {TODAY_LEAVES_OUT}
                            </Txt>
                        </Fold>
                    )}
                    <Fold {...head(monthly)} icon={CalendarDays} tone="accent">
                        <FigureTable rows={monthly.rows} names={names} />
                    </Fold>
                    <Fold {...head(closing)} icon={Banknote} tone="good">
                        <FigureTable rows={closing.rows} names={names} />
                    </Fold>
                    <Fold {...head(overTime)} icon={ChartLine} tone="warn">
                        <CostChart result={result} />
                        <FigureTable rows={overTime.rows} names={names} />
                    </Fold>
                </MenuGroup>
            </Section>
            <Section quiet title="The loans">
                <LoanRows
                    form={form}
                    loans={loans}
                    inputs={inputs}
                    onAddEstimate={onAddEstimate}
                    onChange={onChange}
                />
                {isMissing && (
                    <Button
                        kind="text"
                        size="small"
                        icon={Sparkles}
                        label="Replace with suggested loans"
                        onPress={suggestLoans(form)}
                    />
                )}
            </Section>
            <SharePdf form={form} />
        </>
    );
});
