import {
    type Bound,
    type ProgramReach,
    reachByProgram,
    type Tier,
    type TierReach,
    TIERS,
} from "@mortgage/core/finance/afford/affordPrograms";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { ELIGIBILITY } from "@mortgage/core/finance/programs/rules";
import { type Program, PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { formatPercent } from "@mortgage/core/text/amounts";
import { Fragment, memo, type ReactElement } from "react";
import { Pressable } from "react-native";
import { Divider, Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import type { Figures } from "./affordForm";
import type { Choose } from "./ProgramSheet";

const TIER_NAMES: Record<Tier, string> = {
    comfortable: "Comfortable",
    usual: "Usual",
    most: "Most",
};

const BOUND_NAMES: Record<Bound["kind"], string> = {
    ratio: "Set by ratio",
    cash: "Set by cash",
    limit: "Set by limit",
    score: "Set by score",
    residual: "Set by residual",
    expenses: "Set by expenses",
};

interface TileProps extends TierReach {
    program: Program;
    tier: Tier;
    onChoose: Choose;
}

function Tile({ program, tier, fit, bound, onChoose }: TileProps): ReactElement {
    const styles = useStyles();
    const flexBasis = 88 * useTextScale();
    const price = fit ? formatDollars(fit.deal.price) : "None";
    const payment = fit && `${formatWholeDollars(fit.estimate.total)} a month`;
    const reason = bound && BOUND_NAMES[bound.kind];
    return (
        <Pressable
            role="button"
            aria-label={[PROGRAM_NAMES[program], TIER_NAMES[tier], price, payment, reason]
                .filter(Boolean)
                .join(", ")}
            disabled={!fit}
            onPress={() => fit && onChoose({ fit, bound })}
            style={({ pressed }) => [styles.tile, { flexBasis }, pressed && layout.pressed]}
        >
            <Txt variant="caption" tone="secondary">
                {TIER_NAMES[tier]}
            </Txt>
            <Txt variant="label" tabular>
                {price}
            </Txt>
            <Txt variant="caption" tone="secondary">
                {reason}
            </Txt>
        </Pressable>
    );
}

/** What sets the most, and whatever would need a closer look there. */
function notesOn({ program, isOpen, most: { fit, bound } }: ProgramReach): string {
    const doubts = (fit?.findings ?? [])
        .filter(({ verdict }) => verdict === "review")
        .map(({ code, message }) =>
            code.endsWith("_ratio") ? "That high, it needs a closer look." : message,
        );
    return [...new Set([!isOpen && ELIGIBILITY[program], bound?.message, ...doubts])]
        .filter(Boolean)
        .join(" ");
}

interface ProgramTableProps extends Omit<Figures, "result"> {
    onChoose: Choose;
}

export const ProgramTable = memo(function ProgramTable({
    inputs,
    sheet,
    onChoose,
}: ProgramTableProps): ReactElement {
    return (
        <Stack testID="programs">
            <Txt variant="detail" tone="secondary">
                {`Usual is what an underwriter allows by hand, and Most is the ceiling of automated underwriting, not a target. Tap a price for its loan. ${rateSource(sheet)}.`}
            </Txt>
            {reachByProgram(inputs, sheet).map((reach) => {
                const { program, isOpen, most } = reach;
                const rate = formatPercent(sheet.rates[program]);
                return (
                    <Fragment key={program}>
                        <Divider />
                        <Stack gap="sm">
                            <Row spread wrap gap="xs">
                                <Txt variant="label" level={3}>
                                    {PROGRAM_NAMES[program]}
                                </Txt>
                                <Txt variant="detail" tone={isOpen ? "secondary" : "warn"}>
                                    {isOpen ? rate : `If eligible, ${rate}`}
                                </Txt>
                            </Row>
                            {most.fit && (
                                <Row wrap gap="xs" align="stretch">
                                    {TIERS.map((tier) => (
                                        <Tile
                                            key={tier}
                                            {...reach[tier]}
                                            {...{ program, tier, onChoose }}
                                        />
                                    ))}
                                </Row>
                            )}
                            <Txt variant="caption" tone="secondary">
                                {(most.fit ? "" : "No loan. ") + notesOn(reach)}
                            </Txt>
                        </Stack>
                    </Fragment>
                );
            })}
        </Stack>
    );
});

const useStyles = themedStyles(({ colors }) => ({
    tile: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        padding: SPACE.sm,
        borderRadius: RADIUS.field,
        backgroundColor: colors.surfaceVariant,
    },
}));
