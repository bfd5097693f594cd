import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
// Paper's Babel plugin cannot place MD3LightTheme or MD3DarkTheme, and would bundle the whole library.
import { DefaultTheme as PaperTheme } from "react-native-paper";
import { inverseOf, RADIUS, type Theme, WHITE } from "./tokens";
import { FONT, TYPE_SCALE } from "./typography";

type MD3Theme = typeof PaperTheme;

export function navigationThemeOf({ dark, colors, tones }: Theme): NavigationTheme {
    return {
        dark,
        fonts: DefaultTheme.fonts,
        colors: {
            primary: tones.accent.ink,
            background: colors.background,
            card: colors.surface,
            text: colors.onSurface,
            border: colors.outlineVariant,
            notification: tones.bad.solid,
        },
    };
}

/** Paper's types want a `fontWeight`, which must not be set beside our families. */
const PAPER_FONTS = {
    ...Object.fromEntries(
        Object.entries(PaperTheme.fonts).map(([name, { fontWeight, ...font }]) => [
            name,
            { ...font, fontFamily: fontWeight === "400" ? FONT.regular : FONT.semibold },
        ]),
    ),
    labelLarge: TYPE_SCALE.label,
    bodyLarge: TYPE_SCALE.body,
} as MD3Theme["fonts"];

export function paperThemeOf(theme: Theme): MD3Theme {
    const { dark, colors, tones } = theme;
    const onInk = dark ? colors.background : WHITE;
    const { accent, good, bad, neutral } = tones;
    const raised = colors.surfaceContainerLow;
    return {
        ...PaperTheme,
        dark,
        roundness: RADIUS.field,
        // Paper's input would animate its unused label on every keystroke.
        animation: { scale: 0 },
        fonts: PAPER_FONTS,
        colors: {
            ...PaperTheme.colors,
            ...colors,
            primary: accent.ink,
            onPrimary: onInk,
            onSecondary: onInk,
            onTertiary: onInk,
            onError: onInk,
            inversePrimary: inverseOf(theme).tones.accent.ink,
            primaryContainer: accent.tint,
            onPrimaryContainer: accent.ink,
            secondary: neutral.ink,
            secondaryContainer: neutral.tint,
            onSecondaryContainer: colors.onSurface,
            tertiary: good.ink,
            tertiaryContainer: good.tint,
            onTertiaryContainer: good.ink,
            error: bad.ink,
            errorContainer: bad.tint,
            onErrorContainer: bad.ink,
            onBackground: colors.onSurface,
            surfaceDisabled: colors.surfaceVariant,
            onSurfaceDisabled: colors.outline,
            backdrop: colors.scrim,
            elevation: {
                level0: "transparent",
                level1: raised,
                level2: raised,
                level3: raised,
                level4: raised,
                level5: raised,
            },
        },
    };
}
