import { StyleSheet } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import type { Theme } from "@/theme/tokens";

/** Makes a hook that gives the factory's styles, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    factory: (theme: Theme) => Styles,
): () => Styles {
    const built = new Map<Theme, Styles>();
    function stylesFor(theme: Theme): Styles {
        const styles = built.get(theme) ?? (StyleSheet.create(factory(theme) as never) as Styles);
        built.set(theme, styles);
        return styles;
    }
    return function useStyles(): Styles {
        return stylesFor(usePalette());
    };
}
