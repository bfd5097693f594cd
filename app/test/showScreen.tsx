import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { queryClient } from "@/data/cache";

const Stack = createNativeStackNavigator();

/** Draws one screen, without the rest of the app. */
export function showScreen(content: ReactElement) {
    render(
        <QueryClientProvider client={queryClient}>
            <NavigationContainer>
                <Stack.Navigator>
                    <Stack.Screen name="Only">{() => content}</Stack.Screen>
                </Stack.Navigator>
            </NavigationContainer>
        </QueryClientProvider>,
    );
}
