import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { chooseTheme, useThemeChoice } from "@/data/storage/preferences";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import { hairlineCard, layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

const CHOICES = [
    { choice: "light", label: "Light", icon: Sun },
    { choice: "dark", label: "Dark", icon: Moon },
    { choice: "system", label: "System", icon: Smartphone },
] as const;

export function ThemeTiles(): ReactElement {
    const styles = useStyles();
    const current = useThemeChoice();
    return (
        <Row role="radiogroup" aria-label="Theme" align="stretch">
            {CHOICES.map(({ choice, label, icon }) => {
                const tone = choice === current ? "accent" : undefined;
                return (
                    <Pressable
                        key={choice}
                        role="radio"
                        aria-checked={choice === current}
                        onPress={() => chooseTheme(choice)}
                        {...pressOnSpace(() => chooseTheme(choice))}
                        style={({ pressed }) => [
                            styles.tile,
                            tone && styles.chosen,
                            pressed && layout.pressed,
                        ]}
                    >
                        <Glyph icon={icon} size={22} tone={tone} />
                        <Txt center variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
                            {label}
                        </Txt>
                    </Pressable>
                );
            })}
        </Row>
    );
}

const useStyles = themedStyles((theme) => ({
    tile: {
        ...hairlineCard(theme),
        flex: 1,
        alignItems: "center",
        gap: SPACE.sm,
        paddingVertical: 14,
        borderRadius: RADIUS.card,
    },
    chosen: { borderColor: theme.tones.accent.ink },
}));
