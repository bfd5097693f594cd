import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type Tone } from "@/theme/tokens";
import { Txt } from "./Txt";

interface ValueRowProps {
    label: string;
    value: string;
    /** Small print under the row. */
    note?: string;
    /** For a total. */
    strong?: boolean;
    tone?: Tone;
    testID?: string;
}

export const ValueRow = memo(function ValueRow({
    label,
    value,
    note,
    strong,
    tone,
    testID,
}: ValueRowProps): ReactElement {
    return (
        <View accessible testID={testID} style={styles.row}>
            <Txt
                variant={strong ? "strong" : "body"}
                tone={strong ? undefined : "secondary"}
                style={styles.label}
            >
                {label}
            </Txt>
            <Txt tabular variant={strong ? "section" : "strong"} tone={tone} style={styles.value}>
                {value}
            </Txt>
            {note ? (
                <Txt variant="caption" tone="secondary" style={styles.note}>
                    {note}
                </Txt>
            ) : null}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.md },
    label: { fontSize: 14, flexGrow: 1, flexShrink: 1, flexBasis: 110 },
    value: { flexShrink: 1, maxWidth: "100%" },
    note: { width: "100%" },
});
