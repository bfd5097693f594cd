import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { findGaps, type Gap } from "@mortgage/core/loan/application/gaps";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { summarize } from "@mortgage/core/loan/application/summary";
import { formatPercent } from "@mortgage/core/text/amounts";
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

function whole(dollars: number | undefined): string | undefined {
    return dollars ? formatWholeDollars(dollars) : undefined;
}

function share(percent: number | null): string | undefined {
    return percent === null ? undefined : formatPercent(percent, 2);
}

export function useGaps(answers: ApplicationDraft): Gap[] {
    const sheet = useRateSheet();
    return useMemo(
        () => findGaps(answers, summarize(answers, sheet), dayOf(new Date())),
        [answers, sheet],
    );
}

/** What the answers add up to. A figure appears once there is one. */
export const LiveSummary = memo(function LiveSummary({
    answers,
    title = "So far",
    withRatios,
}: LiveSummaryProps): ReactElement | null {
    const sheet = useRateSheet();
    const { estimate, ...summary } = summarize(answers, sheet);
    const rows = Object.entries({
        "Loan amount": whole(summary.amount),
        "Income a month": whole(summary.incomePerMonth),
        Assets: whole(summary.assets),
        "Debts a month": whole(summary.debtsPerMonth),
        ...(withRatios && {
            "Loan-to-value": share(summary.ltv),
            "Housing ratio": share(summary.housingRatio),
            "Total debt ratio": share(summary.debtRatio),
        }),
    }).flatMap(([label, value]) => (value ? { label, value } : []));
    if (rows.length === 0) return null;
    return (
        <Card tone="accent" aria-label={title}>
            <Txt variant="eyebrow" tone="accent">
                {title}
            </Txt>
            {rows.map((row) => (
                <ValueRow key={row.label} {...row} />
            ))}
            {estimate && (
                <ValueRow
                    strong
                    label="Estimated payment"
                    value={`${whole(estimate.total)}/mo`}
                    note={`With tax and insurance, at ${sheet.updatedAt ? "the lender's" : "an example"} rate of ${formatPercent(estimate.rate)}. An estimate only, not an offer.`}
                />
            )}
        </Card>
    );
});
