import type { Purchase } from "@mortgage/core/finance/afford/afford";
import { FIGURES } from "@mortgage/core/finance/programs/programs";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";

/** The share of income at the end of a bar or the dial, which leaves room past the limits. */
export const RATIO_SCALE = 60;
const NEAR_THE_LIMIT = 0.9;

function RatioBar({
    label,
    ratio,
    limit,
}: {
    label: string;
    ratio: number;
    limit: number;
}): ReactElement {
    const tone = ratio > limit ? "bad" : ratio > limit * NEAR_THE_LIMIT ? "warn" : "good";
    return (
        <Stack gap="xs">
            <Row spread wrap gap="xs" accessible>
                <Txt variant="label">{label}</Txt>
                <Txt variant="detail" tone="secondary" tabular>
                    <Txt variant="label" tone={tone}>
                        {formatPercent(ratio, 1)}
                    </Txt>
                    {` of income, guideline ${limit}%`}
                </Txt>
            </Row>
            <ProgressBar
                label={`${label}: share of income, out of ${RATIO_SCALE}%`}
                fraction={ratio / RATIO_SCALE}
                limit={limit / RATIO_SCALE}
                tone={tone}
            />
        </Stack>
    );
}

export function RatioBars({ purchase }: { purchase: Purchase }): ReactElement {
    const { housing, total } = FIGURES.guideline.ratios;
    return (
        <Stack>
            <RatioBar label="Housing" ratio={purchase.housingRatio} limit={housing} />
            <RatioBar label="With debts" ratio={purchase.totalRatio} limit={total} />
        </Stack>
    );
}
