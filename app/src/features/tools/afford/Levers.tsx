import { type Lever, leversOf } from "@mortgage/core/finance/afford/affordAdvice";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";

const LABELS: Record<Lever["kind"], (value: number) => string> = {
    lessDebt: (dollars) => `${formatDollars(dollars)} less debt a month`,
    moreDown: (dollars) => `${formatDollars(dollars)} more down`,
    lowerRate: (rate) => `Rate falls to ${formatPercent(rate)}`,
    higherRate: (rate) => `Rate rises to ${formatPercent(rate)}`,
};

interface LeversProps {
    inputs: AffordInputs;
    /** No program takes the maximum price as it is. */
    isHeld: boolean;
}

export function Levers({ inputs, isHeld }: LeversProps): ReactElement {
    const levers = leversOf(inputs);
    return (
        <Stack gap="sm" testID="levers">
            {isHeld && levers.length > 0 && (
                <Txt variant="detail" tone="secondary">
                    These move what the income supports. Each program still has its own limits.
                </Txt>
            )}
            {levers.length === 0 && (
                <Txt variant="detail" tone="secondary">
                    No small change would move it.
                </Txt>
            )}
            {levers.map(({ kind, value, priceChange: change }) => (
                <ValueRow
                    key={kind}
                    label={LABELS[kind](value)}
                    tone={change > 0 ? "good" : undefined}
                    value={
                        change === 0
                            ? "No change"
                            : `${change > 0 ? "+" : "−"}${formatDollars(Math.abs(change))}`
                    }
                />
            ))}
        </Stack>
    );
}
