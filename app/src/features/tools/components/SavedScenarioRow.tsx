import { loanNames } from "@mortgage/core/finance/compare/compare";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { PaymentResult } from "@mortgage/core/finance/calculators/payment";
import type { RefinanceResult } from "@mortgage/core/finance/calculators/refinance";
import { calculate } from "@mortgage/core/finance/calculators/scenario";
import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Row } from "@/components/Stack";
import { IconCircle } from "@/components/Glyph";
import { IconButton } from "@/components/IconButton";
import { Txt } from "@/components/Txt";
import type { SavedScenario } from "../storage/scenarios";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { gistOf } from "../afford/wording";
import { CALCULATORS } from "../calculators";

/** A saved result stands. One that is waiting to sync has none yet. */
function outcomeOf(scenario: SavedScenario): string {
    const { kind, inputs } = scenario;
    const result = <Result,>(): Result => (scenario.result ?? calculate(scenario)) as Result;
    switch (kind) {
        case "payment":
            return `${formatToTheCent(result<PaymentResult>().total)} a month`;
        case "refi": {
            const savings = result<RefinanceResult>().monthlySavings;
            return `${savings > 0 ? "Saves" : "Costs"} ${formatDollars(Math.abs(savings))} a month`;
        }
        case "afford":
            return gistOf({
                inputs,
                result: result(),
                sheet: scenario.sheet ?? EXAMPLE_RATE_SHEET,
            });
        case "compare":
            return `${formatDollars(inputs.price)}: ${loanNames(inputs.options).join(", ")}`;
    }
}

interface SavedScenarioRowProps {
    scenario: SavedScenario;
    onMore: (scenario: SavedScenario) => void;
}

export const SavedScenarioRow = memo(function SavedScenarioRow({
    scenario,
    onMore,
}: SavedScenarioRowProps): ReactElement {
    const { id, name, kind, unsent, createdAt } = scenario;
    const { screen, icon, tone } = CALCULATORS[kind];
    const state = unsent === "refused" ? "Could not be synced" : "Waiting to sync";
    return (
        <Row gap="xs" style={styles.row}>
            <Pressable
                role="button"
                onPress={() => navigate(screen, { scenarioId: id })}
                style={({ pressed }) => [styles.open, pressed && layout.pressed]}
            >
                <IconCircle icon={icon} tone={tone} />
                <View style={layout.grow}>
                    <Txt variant="label">{name}</Txt>
                    <Txt
                        variant="caption"
                        tone={unsent ? "warn" : "secondary"}
                    >{`${outcomeOf(scenario)} · ${unsent ? state : formatDay(dayOf(createdAt))}`}</Txt>
                </View>
            </Pressable>
            <IconButton
                icon={Ellipsis}
                tone="neutral"
                label={`Rename or delete ${name}`}
                onPress={() => onMore(scenario)}
            />
        </Row>
    );
});

const styles = StyleSheet.create({
    row: { marginRight: -SPACE.sm },
    open: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        minHeight: TOUCH_TARGET,
    },
});
