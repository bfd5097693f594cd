import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import type { Row } from "@mortgage/core/loan/application/describe";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";
import { summaryRows } from "@mortgage/core/loan/qualifying/summaryRows";
import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { HeroCard } from "@/components/HeroCard";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { useSetting } from "../hooks/useSetting";

function Figures({ rows }: { rows: Row[] }): ReactElement {
    return (
        <Stack gap="sm">
            {rows.map((row) => (
                <ValueRow key={row.label} {...row} strong={row.note !== undefined} />
            ))}
        </Stack>
    );
}

/** The blue card over a whole application. The first row is its figure. */
export function SummaryCard({ title, rows }: { title: string; rows: Row[] }): ReactElement | null {
    const [first, ...rest] = rows;
    if (!first) return null;
    return (
        <View role="group" aria-label={title}>
            <HeroCard eyebrow={title} title={first.value} detail={first.label}>
                {rest.length > 0 && <Figures rows={rest} />}
            </HeroCard>
        </View>
    );
}

/** What the answers add up to at today's rates. A figure appears once there is one. */
export function useSummaryRows(answers: ApplicationDraft, withRatios = false): Row[] {
    const setting = useSetting(answers);
    return useMemo(
        () =>
            summaryRows(
                qualify(applicable(answers), setting),
                setting.sheet,
                withRatios ? {} : { dollars: formatWholeDollars, ratios: false },
            ),
        [answers, setting, withRatios],
    );
}

interface LiveSummaryProps {
    answers: ApplicationDraft;
}

/** Under a form. */
export const LiveSummary = memo(function LiveSummary({
    answers,
}: LiveSummaryProps): ReactElement | null {
    const rows = useSummaryRows(answers);
    if (rows.length === 0) return null;
    return (
        <Card aria-label="So far">
            <Txt variant="eyebrow" tone="secondary">
                So far
            </Txt>
            <Figures rows={rows} />
        </Card>
    );
});
