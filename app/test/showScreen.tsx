import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentType, ReactElement } from "react";
import { ConfirmHost } from "@/components/confirm";
import { queryClient } from "@/data/api/cache";
import { AppTheme } from "@/components/AppTheme";
import { navigationRef } from "@/navigation/navigate";

configure({ asyncUtilTimeout: 10_000 });

const Stack = createNativeStackNavigator();

/** Draws one screen, without the rest of the app. */
export function showScreen(content: ReactElement) {
    render(
        <QueryClientProvider client={queryClient}>
            <AppTheme choice="light">
                <NavigationContainer>
                    <Stack.Navigator>
                        <Stack.Screen name="Only">{() => content}</Stack.Screen>
                    </Stack.Navigator>
                </NavigationContainer>
            </AppTheme>
        </QueryClientProvider>,
    );
}

/** Draws the first of these screens in a stack that the app's own `navigate` and `goBack` move. */
export function showStack(screens: Record<string, ComponentType<any>>) {
    render(
        <QueryClientProvider client={queryClient}>
            <AppTheme choice="light">
                <NavigationContainer ref={navigationRef}>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        {Object.entries(screens).map(([name, Content]) => (
                            <Stack.Screen key={name} name={name}>
                                {({ route }) => <Content {...route.params} />}
                            </Stack.Screen>
                        ))}
                    </Stack.Navigator>
                </NavigationContainer>
                <ConfirmHost />
            </AppTheme>
        </QueryClientProvider>,
    );
}

/** Does something, and lets all that follows without a delay happen. */
export async function settle(action: () => unknown) {
    await act(async () => {
        void action();
        await jest.advanceTimersByTimeAsync(0);
    });
}

/** Lets time pass. It goes in steps, since React draws only at the end of an `act`. */
export async function pause(ms = 1000) {
    for (let left = ms; left > 0; left -= 50) await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function press(name: string | RegExp, role = "button") {
    const control = await screen.findByRole(role, { name });
    await settle(() => fireEvent.press(control));
}

export async function type(label: string | RegExp, text: string) {
    const field = await screen.findByLabelText(label);
    await settle(() => fireEvent.changeText(field, text));
}
