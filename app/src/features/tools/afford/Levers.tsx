import { type Lever, leversOf } from "@mortgage/core/finance/afford/affordAdvice";
import type { AffordInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { ValueRow } from "@/components/ValueRow";

const LABELS: Record<Lever["kind"], (value: number) => string> = {
    lessDebt: (dollars) => `${formatDollars(dollars)} less debt a month`,
    moreDown: (dollars) => `${formatDollars(dollars)} more down`,
    lowerRate: (rate) => `Rate falls to ${formatPercent(rate)}`,
    higherRate: (rate) => `Rate rises to ${formatPercent(rate)}`,
};

export function Levers({ inputs }: { inputs: AffordInputs }): ReactElement | null {
    const levers = leversOf(inputs);
    if (levers.length === 0) return null;
    return (
        <Section title="What would help" detail="How each change moves the maximum price.">
            <Card testID="levers">
                {levers.map(({ kind, value, priceChange: change }) => (
                    <ValueRow
                        key={kind}
                        label={LABELS[kind](value)}
                        tone={change === 0 ? "neutral" : change > 0 ? "good" : "bad"}
                        value={
                            change === 0
                                ? "No change"
                                : `${change > 0 ? "+" : "−"}${formatDollars(Math.abs(change))}`
                        }
                    />
                ))}
            </Card>
        </Section>
    );
}
