import type { LoanOverview } from "@mortgage/core/api/pipeline";
import { ratioTiers } from "@mortgage/core/loan/qualifying/judge";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";

interface RatioProps {
    label: string;
    percent: number | null;
    /** The program's guideline, where it has one. */
    guide?: number | null;
}

function Ratio({ label, percent, guide }: RatioProps): ReactElement {
    if (percent === null) return <ValueRow label={label} value="No income stated" />;
    const over = guide ? percent > guide : undefined;
    return (
        <Stack gap="xs">
            <ValueRow
                label={guide ? `${label} (${over ? "over" : "guide"} ${guide}%)` : label}
                value={formatPercent(percent, 2)}
                tone={over ? "bad" : undefined}
            />
            <ProgressBar
                label={label}
                fraction={percent / 100}
                limit={guide ? guide / 100 : undefined}
                tone={over ? "bad" : guide ? "good" : "accent"}
            />
        </Stack>
    );
}

export function Ratios({ loan, ratios }: LoanOverview): ReactElement {
    const guides = ratioTiers(loan).fits;
    return (
        <Section quiet title="Ratios" detail="From the borrower's figures and an estimated payment">
            <Card>
                <Ratio label="Loan-to-value" percent={ratios.ltv} />
                <Ratio label="Housing" percent={ratios.housingRatio} guide={guides.housing} />
                <Ratio label="Total debt" percent={ratios.debtRatio} guide={guides.total} />
            </Card>
        </Section>
    );
}
