import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import type { Theme } from "./tokens";

export function navigationThemeOf({ dark, colors, tones }: Theme): NavigationTheme {
    return {
        dark,
        fonts: DefaultTheme.fonts,
        colors: {
            primary: tones.accent.ink,
            background: colors.page,
            card: colors.card,
            text: colors.text,
            border: colors.border,
            notification: tones.bad.solid,
        },
    };
}
