import type { ReactElement, ReactNode } from "react";
import { Pressable, type StyleProp, View, type ViewStyle } from "react-native";
import { layout, raised } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { OnTint, usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";

export interface CardProps {
    /** Tints the ground: the live summary under a form, a tile. */
    tone?: Tone;
    /** Makes the whole card a button, so it must then hold no other control. */
    onPress?: () => unknown;
    "aria-label"?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children: ReactNode;
}

export function Card({ tone, onPress, style, children, ...rest }: CardProps): ReactElement {
    const styles = useStyles();
    const { tones } = usePalette();
    const look = [styles.card, tone ? { backgroundColor: tones[tone].tint } : styles.raised, style];
    const content = tone ? <OnTint>{children}</OnTint> : children;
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
            style={({ pressed }) => [look, pressed && layout.pressed]}
        >
            {content}
        </Pressable>
    );
}

const useStyles = themedStyles((theme) => ({
    card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
    raised: raised(theme),
}));
