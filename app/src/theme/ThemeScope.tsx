import { createContext, useContext } from "react";
import { LIGHT, type Theme } from "./tokens";

const Palette = createContext<Theme>(LIGHT);

/** Gives its children a theme. */
export const ThemeScope = Palette.Provider;

export function usePalette(): Theme {
    return useContext(Palette);
}
