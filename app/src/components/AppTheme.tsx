import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { applySystemLook } from "@/device/system/systemLook";
import { ThemeScope } from "@/theme/ThemeScope";
import { DARK, LIGHT } from "@/theme/tokens";

export type ThemeChoice = "light" | "dark" | "system";

interface AppThemeProps {
    choice: ThemeChoice;
    children: ReactNode;
}

export function AppTheme({ choice, children }: AppThemeProps): ReactElement {
    const system = useColorScheme();
    const theme = (choice === "system" ? system : choice) === "dark" ? DARK : LIGHT;

    useEffect(() => {
        applySystemLook(choice === "system" ? null : choice, theme.colors.background);
    }, [choice, theme]);

    return (
        <ThemeScope value={theme}>
            <StatusBar style={theme.dark ? "light" : "dark"} />
            {children}
        </ThemeScope>
    );
}
