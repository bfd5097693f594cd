import { act, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { AppTheme } from "@/components/AppTheme";
import { answerQuestion, confirm, ConfirmHost } from "@/components/confirm";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { DeviceRoot } from "../system/DeviceRoot";
import { TapGuard } from "./TapGuard";

function App({ page = 1, sheet = false }) {
    return (
        <AppTheme choice="light">
            <TapGuard>
                <DeviceRoot>
                    <Screen key={page}>
                        <Sheet open={sheet} title="Add job" onClose={() => {}}>
                            <View />
                        </Sheet>
                    </Screen>
                </DeviceRoot>
                <ConfirmHost />
            </TapGuard>
        </AppTheme>
    );
}

let clock = 0;

/** Whether a touch so many milliseconds after the last, and so far down, reaches its control. */
function lands(after: number, pageY = 800): boolean {
    const [guard] = screen.UNSAFE_getByType(TapGuard).findAllByType(View);
    const nativeEvent = { pageX: 200, pageY, timestamp: (clock += after) };
    return !guard.props.onStartShouldSetResponderCapture({ nativeEvent });
}

test("the second tap of a double tap reaches no new page, sheet or dialog, nor what one covered", async () => {
    render(<App />);
    const changes = [
        () => screen.rerender(<App page={2} />),
        () => screen.rerender(<App page={2} sheet />),
        () => screen.rerender(<App page={2} />),
        () => act(async () => void confirm({ title: "Remove?", action: "Remove" })),
        () => act(async () => answerQuestion(true)),
    ];
    for (const change of changes) {
        expect(lands(1000)).toBe(true);
        await change();
        expect([lands(150, 810), lands(150)]).toEqual([false, false]);
    }
});

test("a quick tap lands on a page that stayed, elsewhere on a new one, or there a moment later", () => {
    render(<App />);
    expect([lands(1000), lands(100), lands(100)]).toEqual([true, true, true]);
    screen.rerender(<App page={2} />);
    expect(lands(100, 700)).toBe(true);
    screen.rerender(<App page={3} />);
    expect(lands(500, 700)).toBe(true);
});
