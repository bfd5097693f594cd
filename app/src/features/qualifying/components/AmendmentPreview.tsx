import { formatDollars } from "@mortgage/core/finance/money/cents";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { VERDICT_NAMES } from "@mortgage/core/loan/qualifying/findings";
import { type Qualification, qualify } from "@mortgage/core/loan/qualifying/qualify";
import { residualRow } from "@mortgage/core/loan/qualifying/summaryRows";
import { verifiedAfter } from "@mortgage/core/loan/qualifying/verified";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { ValueRow } from "@/components/ValueRow";
import { useSetting } from "@/features/application/hooks/useSetting";
import { useLoanFile } from "../hooks/useLoanFile";
import { Findings } from "./Findings";
import { VerdictCard } from "./VerdictCard";
import { Worksheet } from "./Worksheet";

interface AmendmentPreviewProps {
    loanId: string;
    /** The application as it would be. */
    answers: ApplicationDraft;
    /** Without the worksheet. */
    brief?: boolean;
}

function figuresOf(standing: Qualification): Record<string, string> {
    const percent = (ratio: number | null): string =>
        ratio === null ? "Not known" : formatPercent(ratio, 2);
    return {
        "Loan amount": formatDollars(standing.amount),
        "Estimated payment": standing.estimate
            ? formatDollars(standing.estimate.total)
            : "Not known",
        "Income a month": formatDollars(standing.incomePerMonth),
        "Debts a month": formatDollars(standing.debtsPerMonth),
        "Housing ratio": percent(standing.housingRatio),
        "Total debt ratio": percent(standing.debtRatio),
        ...(standing.residual && { "Left each month": residualRow(standing.residual).value }),
        "Loan-to-value": percent(standing.ltv),
        "Funds needed": formatDollars(standing.fundsNeeded),
        "Funds at hand": formatDollars(standing.fundsAvailable),
    };
}

export function AmendmentPreview({
    loanId,
    answers,
    brief,
}: AmendmentPreviewProps): ReactElement | null {
    const { data: file, error } = useLoanFile(loanId);
    const { countyLimits } = useSetting(answers);
    if (!file) return error && <Banner tone="neutral" title="No preview" message={error.message} />;
    const amended = finishDraft(answers);
    const setting = { ...file.setting, countyLimits };
    const { verified, dropped } = verifiedAfter(file.application, amended, setting);
    const before = qualify(file.application, file.setting);
    const after = qualify(amended, { ...setting, verified });
    const was = figuresOf(before);
    const changed = Object.entries(figuresOf(after)).filter(
        ([label, value]) => value !== was[label],
    );
    const same =
        changed.length > 0 ? "The same as before." : "The same as before, and no figure changes.";
    return (
        <Section quiet title="After this amendment">
            <VerdictCard
                standing={after}
                detail={
                    before.verdict === after.verdict
                        ? same
                        : `Before: ${VERDICT_NAMES[before.verdict].toLowerCase()}.`
                }
            />
            {dropped.length > 0 && (
                <Banner
                    tone="warn"
                    title="To be verified again"
                    message={`Saving clears what was verified for: ${dropped.join("; ")}.`}
                />
            )}
            <Findings findings={after.findings} />
            {changed.length > 0 && (
                <Card aria-label="After this amendment">
                    {changed.map(([label, value]) => (
                        <ValueRow
                            key={label}
                            label={label}
                            value={value}
                            strong
                            note={was[label] && `Was ${was[label]}`}
                        />
                    ))}
                </Card>
            )}
            {!brief && <Worksheet standing={after} />}
        </Section>
    );
}
