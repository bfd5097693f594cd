import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { type Row, summaryRows } from "@mortgage/core/loan/application/describe";
import { findGaps, type Gap } from "@mortgage/core/loan/application/gaps";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { summarize } from "@mortgage/core/loan/application/summary";
import { dayOf } from "@mortgage/core/time/days";
import { memo, type ReactElement, useMemo } from "react";
import { Card } from "@/components/Card";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { useRateSheet } from "@/features/tools/hooks/useRateSheet";

interface LiveSummaryProps {
    answers: ApplicationDraft;
    title?: string;
    withRatios?: boolean;
}

export function useGaps(answers: ApplicationDraft): Gap[] {
    const sheet = useRateSheet();
    return useMemo(
        () => findGaps(answers, summarize(answers, sheet), dayOf(new Date())),
        [answers, sheet],
    );
}

export function SummaryCard({ title, rows }: { title: string; rows: Row[] }): ReactElement | null {
    if (rows.length === 0) return null;
    return (
        <Card tone="accent" aria-label={title}>
            <Txt variant="eyebrow" tone="accent">
                {title}
            </Txt>
            {rows.map((row) => (
                <ValueRow key={row.label} {...row} strong={row.note !== undefined} />
            ))}
        </Card>
    );
}

/** What the answers add up to at today's rates. A figure appears once there is one. */
export const LiveSummary = memo(function LiveSummary({
    answers,
    title = "So far",
    withRatios = false,
}: LiveSummaryProps): ReactElement {
    const options = withRatios ? {} : { dollars: formatWholeDollars, ratios: false };
    return <SummaryCard title={title} rows={summaryRows(answers, useRateSheet(), options)} />;
});
