import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost } from "@/components/confirm";
import { CrashGuard } from "@/components/CrashGuard";
import { ToastHost } from "@/components/toast";
import { startData } from "@/data/session/signIn";
import { queryClient } from "@/data/api/cache";
import { loadThemeChoice, useThemeChoice } from "@/data/storage/preferences";
import { TapGuard } from "@/device/controls/TapGuard";
import { DeviceRoot } from "@/device/system/DeviceRoot";
import { loanArea } from "@/navigation/routes/loan";
import { preload } from "@/navigation/navigators/LazyScreen";
import { Root } from "@/navigation/navigators/Root";
import "@/features/backgroundWork";
// Most who open the app are borrowers, so their first screen comes with its start.
import "@/features/loan/screens/LoanScreen";
import { LockGate } from "@/features/lock/components/LockGate";
import { AppTheme } from "@/components/AppTheme";

export default function App(): ReactElement | null {
    const themeChoice = useThemeChoice();

    useEffect(() => {
        void loadThemeChoice();
        void startData();
        // Its code is here already. This spares it a first frame as a spinner.
        void preload(loanArea.Loan!);
    }, []);

    if (!themeChoice) return null;
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <QueryClientProvider client={queryClient}>
                <AppTheme choice={themeChoice}>
                    <TapGuard>
                        <LockGate>
                            <DeviceRoot>
                                <CrashGuard>
                                    <Root />
                                </CrashGuard>
                            </DeviceRoot>
                            <ToastHost />
                        </LockGate>
                        <ConfirmHost />
                    </TapGuard>
                </AppTheme>
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}
