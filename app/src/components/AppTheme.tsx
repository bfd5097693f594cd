import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { applySystemLook } from "@/device/system/systemLook";
import { paperThemeOf } from "@/theme/derived";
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
    const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

    useEffect(() => {
        applySystemLook(choice === "system" ? null : choice, theme.colors.background);
    }, [choice, theme]);

    return (
        <ThemeScope value={theme}>
            <StatusBar style={theme.dark ? "light" : "dark"} />
            <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
        </ThemeScope>
    );
}
