import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { applySystemLook } from "@/device/systemLook";
import { paperThemeOf } from "./derived";
import { ThemeScope } from "./ThemeScope";
import { DARK, LIGHT } from "./tokens";

export type ThemeChoice = "light" | "dark" | "system";

interface AppThemeProps {
    choice: ThemeChoice;
    children: ReactNode;
}

export function AppTheme({ choice, children }: AppThemeProps): ReactElement {
    const system = useColorScheme();
    const theme = (choice === "system" ? system : choice) === "dark" ? DARK : LIGHT;
    const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

    useEffect(() => {
        applySystemLook(choice === "system" ? null : choice, theme.colors.page);
    }, [choice, theme]);

    return (
        <ThemeScope value={theme}>
            <ThemeProvider theme={paperTheme}>
                <StatusBar style={theme.dark ? "light" : "dark"} />
                {children}
            </ThemeProvider>
        </ThemeScope>
    );
}
