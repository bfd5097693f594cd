import type { StandingReply } from "@mortgage/core/api/qualifying";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { type FindingCode, worstOf } from "@mortgage/core/loan/qualifying/findings";
import { ratioTiers } from "@mortgage/core/loan/qualifying/judge";
import { isStrong } from "@mortgage/core/loan/qualifying/residual";
import { residualRow } from "@mortgage/core/loan/qualifying/summaryRows";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";
import type { Tone } from "@/theme/tokens";
import { VERDICT_TONES } from "../wording";

interface MeasuresProps {
    standing: Omit<StandingReply, "programs" | "changes">;
}

interface RatioProps {
    label: string;
    percent: number | null;
    /** What the program passes as a rule, where it has such a figure. */
    guide?: number | null;
    tone: Tone;
}

function Ratio({ label, percent, guide, tone }: RatioProps): ReactElement {
    if (percent === null) return <ValueRow label={label} value="Not known yet" />;
    return (
        <Stack gap="xs">
            <ValueRow
                label={guide ? `${label} (guide ${guide}%)` : label}
                value={formatPercent(percent, 2)}
            />
            <ProgressBar
                label={label}
                fraction={percent / 100}
                limit={guide ? guide / 100 : undefined}
                tone={tone}
            />
        </Stack>
    );
}

/** The ratios, and the funds needed against those at hand. A bar takes the colour of its findings. */
export function Measures({ standing }: MeasuresProps): ReactElement {
    const { findings, fundsNeeded, fundsAvailable, estimate, residual } = standing;
    const guides = ratioTiers(standing)[residual && isStrong(residual) ? "automated" : "fits"];
    const toneOf = (...codes: FindingCode[]): Tone =>
        VERDICT_TONES[worstOf(findings.filter(({ code }) => codes.includes(code)))];
    const scale = Math.max(fundsNeeded, fundsAvailable, 1);
    return (
        <Card>
            {estimate && (
                <ValueRow
                    label="Estimated payment"
                    value={`${formatDollars(estimate.total)}/mo`}
                    note={`With tax and insurance, at ${formatPercent(estimate.rate)}. Not an offer.`}
                />
            )}
            {estimate && estimate.qualifyingPayment > estimate.total && (
                <ValueRow
                    label="Payment in the ratios"
                    value={`${formatDollars(estimate.qualifyingPayment)}/mo`}
                    note="The rate can rise, so a higher one is tested."
                />
            )}
            <Ratio
                label="Housing ratio"
                percent={standing.housingRatio}
                guide={guides.housing}
                tone={toneOf("housing_ratio")}
            />
            <Ratio
                label="Total debt ratio"
                percent={standing.debtRatio}
                guide={guides.total}
                tone={toneOf("debt_ratio")}
            />
            {residual && <ValueRow {...residualRow(residual)} />}
            <Ratio
                label="Loan-to-value"
                percent={standing.ltv}
                tone={toneOf("loan_to_value", "combined_loan_to_value")}
            />
            <Stack gap="xs">
                <ValueRow label="Funds needed" value={formatDollars(fundsNeeded)} />
                <ValueRow label="Funds at hand" value={formatDollars(fundsAvailable)} />
                <ProgressBar
                    label="Funds at hand against funds needed"
                    fraction={fundsAvailable / scale}
                    limit={fundsNeeded / scale}
                    tone={toneOf("funds_short", "own_funds")}
                />
            </Stack>
        </Card>
    );
}
