import { type DocumentTitleOptions, NavigationContainer } from "@react-navigation/native";
import { createElement, type ReactElement, useMemo, useRef, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { TabBarRoom } from "@/components/bottomRoom";
import { dropScreenQuestion } from "@/components/confirm";
import { inWizard } from "@/data/storage/preferences";
import { restoreFocus } from "@/device/accessibility/screenFocus";
import { Stack, Tabs } from "@/device/controls/navigators";
import { notePageChange } from "@/device/controls/strayTaps";
import { leaveLinkedScreen } from "@/device/sharing/links";
import { pageTitleOf } from "@/device/system/pageTitle";
import { KeptForOffline } from "@/features/shell/KeptForOffline";
import { LoanGate } from "@/features/shell/LoanGate";
import { navigationThemeOf } from "@/theme/derived";
import { usePalette } from "@/theme/ThemeScope";
import { BesideList } from "./BesideList";
import { LazyScreen } from "./LazyScreen";
import { linkingFor } from "./linking";
import { MAIN_ACTIONS } from "./MainAction";
import { navigate, navigationRef } from "../navigate";
import { stackFor, tabsFor } from "./registry";
import { TabBar, tabBarRoom } from "./TabBar";
import { useTabsAhead } from "./useTabsAhead";
import type { Persona } from "../tabs";

const NO_HEADER = { headerShown: false };
/** From iOS 26 a swipe anywhere goes back, which would take the drags of sliders and charts. */
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false };
const DOCUMENT_TITLE: DocumentTitleOptions = { formatter: (_, route) => pageTitleOf(route) };

function RoleTabs({ role }: { role: Persona }): ReactElement {
    const action = useMemo(() => createElement(MAIN_ACTIONS[role]), [role]);
    const room = tabBarRoom(useSafeAreaInsets().bottom);
    const ahead = useTabsAhead(role);
    // A phone freezes a tab once it has been left. Until then it draws its data as that arrives.
    const [visited] = useState(() => new Set<string>());
    return (
        <Tabs.Navigator
            backBehavior="history"
            screenOptions={({ route }) => ({ ...NO_HEADER, freezeOnBlur: visited.has(route.name) })}
            screenListeners={({ route }) => ({ focus: () => visited.add(route.name) })}
            layout={({ children }) => <TabBarRoom value={room}>{children}</TabBarRoom>}
            tabBar={(props) => <TabBar {...props} action={action} />}
        >
            {tabsFor(role).map(([name, entry], index) => (
                <Tabs.Screen key={name} name={name} options={{ lazy: index >= ahead }}>
                    {({ route }) => <LazyScreen source={entry} params={route.params} />}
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

export function SignedInNavigator({ role }: { role: Persona }): ReactElement {
    const palette = usePalette();
    const theme = useMemo(() => navigationThemeOf(palette), [palette]);
    const linking = useMemo(() => linkingFor(role), [role]);
    const screenKey = useRef<string>(undefined);

    function onReady(): void {
        screenKey.current = navigationRef.getCurrentRoute()?.key;
        void resumeWizard();
    }

    function onStateChange(): void {
        const route = navigationRef.getCurrentRoute();
        notePageChange();
        restoreFocus();
        if (route?.key === screenKey.current) return;
        screenKey.current = route?.key;
        dropScreenQuestion();
        if (!route?.path) leaveLinkedScreen();
    }

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            onReady={onReady}
            onStateChange={onStateChange}
            documentTitle={DOCUMENT_TITLE}
        >
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
                <Stack.Screen name="Tabs">{() => <RoleTabs role={role} />}</Stack.Screen>
                {stackFor(role).map(([name, entry]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        options={{ gestureEnabled: entry.swipeBack ?? true }}
                    >
                        {({ route }) => (
                            <BesideList list={entry.beside} params={route.params}>
                                <LoanGate params={route.params}>
                                    <LazyScreen source={entry} params={route.params} />
                                </LoanGate>
                            </BesideList>
                        )}
                    </Stack.Screen>
                ))}
            </Stack.Navigator>
            <AfterFirstPaint>
                <KeptForOffline />
            </AfterFirstPaint>
        </NavigationContainer>
    );
}
