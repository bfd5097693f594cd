import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { type Theme, WHITE } from "./tokens";

export function paperThemeOf({ dark, colors, tones }: Theme): MD3Theme {
    const base = dark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...base,
        colors: {
            ...base.colors,
            primary: tones.accent.ink,
            onPrimary: WHITE,
            error: tones.bad.ink,
            background: colors.card,
            surface: colors.card,
            onSurface: colors.text,
            onSurfaceVariant: colors.secondary,
            outline: colors.outline,
        },
    };
}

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
