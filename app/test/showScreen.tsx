import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { queryClient } from "@/data/api/cache";
import { AppTheme } from "@/components/AppTheme";

configure({ asyncUtilTimeout: 60_000 });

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

export async function press(name: string | RegExp, role = "button") {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string) {
    const field = await screen.findByLabelText(label);
    await act(async () => void fireEvent.changeText(field, text));
}
