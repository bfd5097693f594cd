import { type ReactElement, type ReactNode, useContext } from "react";
import { Pressable, type StyleProp, View, type ViewStyle } from "react-native";
import { touchDown } from "@/device/controls/touchDown";
import { hairlineCard, layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
import { CELL_PADDING, InGroup } from "./GroupCell";

export interface CardProps {
    /** Tints the ground: the live summary under a form, a banner. */
    tone?: Tone;
    /** Makes the whole card a button, so it must then hold no other control. */
    onPress?: () => unknown;
    onPressIn?: () => void;
    "aria-label"?: string;
    "aria-expanded"?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children: ReactNode;
}

/** A group would cut off a focus ring outside the row. Inline, to win over the page's rule. */
const RING_INSIDE = { outlineOffset: -2 };

/** A flat card. Inside a MenuGroup or a PagedList it is one row of their card. */
export function Card({
    tone,
    onPress,
    onPressIn,
    style,
    children,
    ...rest
}: CardProps): ReactElement {
    const styles = useStyles();
    const { tones } = usePalette();
    const isRow = useContext(InGroup);
    const ground = tone ? { backgroundColor: tones[tone].tint } : !isRow && styles.hairline;
    const look = [isRow ? [styles.row, RING_INSIDE] : styles.card, ground, style];
    const content = isRow ? <InGroup value={false}>{children}</InGroup> : children;
    if (!onPress) {
        return (
            <View role={rest["aria-label"] ? "group" : undefined} {...rest} style={look}>
                {content}
            </View>
        );
    }
    return (
        <Pressable
            role="button"
            {...rest}
            onPress={() => onPress()}
            {...touchDown(onPressIn)}
            style={({ pressed }) => [look, pressed && layout.pressed]}
        >
            {content}
        </Pressable>
    );
}

const useStyles = themedStyles((theme) => ({
    card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
    hairline: hairlineCard(theme),
    row: {
        marginHorizontal: -CELL_PADDING.horizontal,
        marginVertical: -CELL_PADDING.vertical,
        paddingHorizontal: CELL_PADDING.horizontal,
        paddingVertical: 11,
        gap: SPACE.sm,
    },
}));
