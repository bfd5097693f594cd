import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { PAYMENT_PARTS, type PaymentParts } from "@mortgage/core/finance/programs/housing";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row, Stack } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";
import { layout } from "@/styles/layout";
import { usePartColors } from "@/theme/charts";
import { RADIUS } from "@/theme/tokens";

export function Swatch({ color }: { color: string }): ReactElement {
    return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

/** The shares of a payment, as one bar. */
export function PartsBar({ payment }: { payment?: PaymentParts }): ReactElement {
    const partColors = usePartColors();
    return (
        <View aria-hidden style={[styles.bar, !payment && styles.empty]}>
            {PAYMENT_PARTS.map(({ part }) =>
                payment?.[part] ? (
                    <View
                        key={part}
                        style={{ flexGrow: payment[part], backgroundColor: partColors[part] }}
                    />
                ) : null,
            )}
        </View>
    );
}

export function PaymentBreakdown({ payment }: { payment: PaymentParts }): ReactElement {
    const partColors = usePartColors();
    return (
        <Stack gap="sm">
            {PAYMENT_PARTS.filter(({ part }) => payment[part] > 0).map(({ part, label }) => (
                <Row key={part} gap="sm">
                    <Swatch color={partColors[part]} />
                    <View style={layout.grow}>
                        <ValueRow label={label} value={formatToTheCent(payment[part])} />
                    </View>
                </Row>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
    bar: {
        flexDirection: "row",
        height: 12,
        gap: 2,
        borderRadius: RADIUS.pill,
        overflow: "hidden",
    },
    empty: { backgroundColor: "rgba(138, 133, 122, 0.25)" },
});
