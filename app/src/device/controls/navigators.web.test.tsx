import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { StyleSheet, Text } from "react-native";

const First = () => <Text>First</Text>;
const Second = () => <Text>Second</Text>;

test("a browser without content-visibility still hides the screen that is covered", async () => {
    Object.assign(globalThis, { CSS: { supports: () => false } });
    const { Stack } = require("./navigators.web");
    const navigation = createNavigationContainerRef<{ Second: undefined }>();
    render(
        <NavigationContainer ref={navigation}>
            <Stack.Navigator>
                <Stack.Screen name="First" component={First} />
                <Stack.Screen name="Second" component={Second} />
            </Stack.Navigator>
        </NavigationContainer>,
    );
    await act(async () => navigation.navigate("Second"));
    const scenes = screen.UNSAFE_root.findAll(
        ({ type, props }) => typeof type === "string" && "aria-hidden" in props,
    );
    expect(scenes.map(({ props }) => StyleSheet.flatten(props.style).visibility)).toEqual([
        "hidden",
        undefined,
    ]);
});
