import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { DARK_ON_TINT, LIGHT, LIGHT_ON_TINT, type Theme } from "./tokens";

const Palette = createContext<Theme>(LIGHT);

/** Gives its children a theme. */
export const ThemeScope = Palette.Provider;

export function usePalette(): Theme {
    return useContext(Palette);
}

/** Keeps its children's text readable on a tinted ground. */
export function OnTint({ children }: { children: ReactNode }): ReactElement {
    const { dark } = usePalette();
    return <ThemeScope value={dark ? DARK_ON_TINT : LIGHT_ON_TINT}>{children}</ThemeScope>;
}
