import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { changesBetween, type LineChange } from "@mortgage/core/finance/terms/disclosed";
import type { Figures } from "@mortgage/core/finance/terms/schema";
import { PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { formatPercent } from "@mortgage/core/text/amounts";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { MenuGroup } from "@/components/MenuGroup";
import { Txt } from "@/components/Txt";
import { useLargeText } from "@/device/accessibility/largeText";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";

export interface Side {
    name: string;
    figures: Figures;
}

interface PairProps {
    label: string;
    names: [string, string];
    values: [string, string];
    note?: string;
    strong?: boolean;
}

/** With no room for three columns, the two figures go under the label, each with its name. */
function useIsStacked(): boolean {
    const isNarrow = useWindowDimensions().width < 360;
    return useLargeText() || isNarrow;
}

function Pair({ label, names, values, note, strong }: PairProps): ReactElement {
    const isStacked = useIsStacked();
    const named = values.map((value, side) => `${names[side]}: ${value}`);
    const isChanged = values[0] !== values[1];
    return (
        <View
            accessible
            role="group"
            aria-label={[label, ...named, note].filter(Boolean).join(". ")}
        >
            <View style={!isStacked && styles.columns}>
                <Txt variant={strong ? "label" : "detail"} style={!isStacked && layout.grow}>
                    {label}
                </Txt>
                {values.map((value, side) => (
                    <Txt
                        tabular
                        key={side}
                        variant={side === 1 && isChanged ? "label" : "detail"}
                        tone={side === 1 && isChanged ? undefined : "secondary"}
                        style={!isStacked && styles.column}
                    >
                        {isStacked ? named[side] : value}
                    </Txt>
                ))}
            </View>
            {note ? (
                <Txt variant="caption" tone="accent" style={!isStacked && styles.note}>
                    {note}
                </Txt>
            ) : null}
        </View>
    );
}

export function describeChange(change: number): string {
    return `${formatToTheCent(Math.abs(change))} ${change > 0 ? "more" : "less"}`;
}

function pairOf({ label, before, after, change }: LineChange): Omit<PairProps, "names"> {
    const shown = (amount: number | null): string =>
        amount === null ? "None" : formatToTheCent(amount);
    // A credit that grows is "more", though it takes the total down.
    const note = describeChange(Math.max(before ?? 0, after ?? 0) <= 0 ? -change : change);
    return { label, values: [shown(before), shown(after)], note: change ? note : undefined };
}

const OF_THE_LOAN: Record<string, (figures: Figures) => string> = {
    Program: ({ program }) => PROGRAM_SHORT_NAMES[program],
    "Loan amount": ({ loanAmount }) => formatToTheCent(loanAmount),
    Rate: ({ rate }) => formatPercent(rate),
    APR: ({ apr }) => (apr === null ? "None" : formatPercent(apr)),
};

const VIEWS = [
    { value: "changed", label: "What changed" },
    { value: "all", label: "Every line" },
];

function Heads({ names }: Pick<PairProps, "names">): ReactElement | null {
    if (useIsStacked()) return null;
    return (
        <View aria-hidden style={styles.columns}>
            {names.map((name) => (
                <Txt key={name} variant="eyebrow" tone="secondary" style={styles.column}>
                    {name}
                </Txt>
            ))}
        </View>
    );
}

export function SideBySide({ before, after }: { before: Side; after: Side }): ReactElement {
    const [view, setView] = useState("changed");
    const names: PairProps["names"] = [before.name, after.name];
    const loan = Object.entries(OF_THE_LOAN).map(([label, show]) => ({
        label,
        values: [show(before.figures), show(after.figures)] as PairProps["values"],
    }));
    const isShown = ({ values }: Pick<PairProps, "values">): boolean =>
        view === "all" || values[0] !== values[1];
    const cards = [
        loan.filter((pair) => pair.label === "Rate" || isShown(pair)),
        ...changesBetween(before.figures, after.figures).map((part) => [
            ...part.lines.map(pairOf).filter(isShown),
            { ...pairOf(part), strong: true },
        ]),
    ];
    return (
        <>
            <Chips label="Lines to show" options={VIEWS} value={view} onChange={setView} />
            <MenuGroup>
                {cards.map((pairs, card) => (
                    <Card key={card}>
                        {(card === 0 || view === "all") && <Heads names={names} />}
                        {pairs.map((pair, index) => (
                            <Pair key={index} names={names} {...pair} />
                        ))}
                    </Card>
                ))}
            </MenuGroup>
        </>
    );
}

const styles = StyleSheet.create({
    columns: {
        flexDirection: "row",
        justifyContent: "flex-end",
        alignItems: "baseline",
        gap: SPACE.sm,
    },
    column: { minWidth: 88, textAlign: "right" },
    note: { textAlign: "right" },
});
