import type { Role } from "@mortgage/core/loan/kinds";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type DocumentTitleOptions, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabBarRoom } from "@/components/bottomRoom";
import { inWizard } from "@/data/storage/preferences";
import { restoreFocus } from "@/device/accessibility/screenFocus";
import { notePageChange } from "@/device/controls/strayTaps";
import { pageTitleOf } from "@/device/system/pageTitle";
import { KeptForOffline } from "@/features/shell/KeptForOffline";
import { LoanGate } from "@/features/shell/LoanGate";
import { navigationThemeOf } from "@/theme/derived";
import { usePalette } from "@/theme/ThemeScope";
import { LazyScreen, prefetch } from "./LazyScreen";
import { linkingFor } from "./linking";
import { MAIN_ACTIONS } from "./MainAction";
import { navigate, navigationRef } from "../navigate";
import { stackFor, tabsFor } from "./registry";
import { TabBar, tabBarRoom } from "./TabBar";
import { ChosenTab, TabScene } from "./TabScene";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE: DocumentTitleOptions = { formatter: (_, route) => pageTitleOf(route) };

function RoleTabs({ role }: { role: Role }): ReactElement {
    const MainAction = MAIN_ACTIONS[role];
    const room = tabBarRoom(useSafeAreaInsets().bottom);
    return (
        <Tabs.Navigator
            backBehavior="history"
            screenOptions={NO_HEADER}
            layout={({ state, children }) => (
                <ChosenTab value={state.routes[state.index].name}>
                    <TabBarRoom value={room}>{children}</TabBarRoom>
                </ChosenTab>
            )}
            tabBar={(props) => <TabBar {...props} action={<MainAction />} />}
        >
            {tabsFor(role).map(([name, entry]) => (
                <Tabs.Screen key={name} name={name}>
                    {({ route }) => (
                        <TabScene name={name}>
                            <LazyScreen source={entry} params={route.params} />
                        </TabScene>
                    )}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}

/** A link that opened the app comes first. */
async function resumeWizard(): Promise<void> {
    const wasOpen = await inWizard.read().catch(() => false);
    const route = navigationRef.getCurrentRoute();
    if (wasOpen && route?.name === "Loan" && !route.path) navigate("Application");
}

function onScreenChange(): void {
    notePageChange();
    restoreFocus();
}

export function SignedInNavigator({ role }: { role: Role }): ReactElement {
    const palette = usePalette();
    const theme = useMemo(() => navigationThemeOf(palette), [palette]);
    const linking = useMemo(() => linkingFor(role), [role]);

    useEffect(
        () => prefetch([...tabsFor(role), ...stackFor(role)].map(([, entry]) => entry)),
        [role],
    );

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            onReady={resumeWizard}
            onStateChange={onScreenChange}
            documentTitle={DOCUMENT_TITLE}
        >
            <Stack.Navigator screenOptions={NO_HEADER}>
                <Stack.Screen name="Tabs">{() => <RoleTabs role={role} />}</Stack.Screen>
                {stackFor(role).map(([name, entry]) => (
                    <Stack.Screen key={name} name={name}>
                        {({ route }) => (
                            <LoanGate params={route.params}>
                                <LazyScreen source={entry} params={route.params} />
                            </LoanGate>
                        )}
                    </Stack.Screen>
                ))}
            </Stack.Navigator>
            <KeptForOffline />
        </NavigationContainer>
    );
}
