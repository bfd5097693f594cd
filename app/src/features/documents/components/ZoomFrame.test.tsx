import { act, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ZoomFrame } from "./ZoomFrame";

test("a page keeps all its pixels, and a pinch zooms from where it was while scrolling waits", () => {
    const onZoom = jest.fn();
    const frame = (zoom: number) => (
        <ZoomFrame
            picture={{ uri: "data:image/jpeg;base64,", width: 1700, height: 2200 }}
            {...{ label: "Page 1", zoom, quarterTurns: 0, onZoom, onShown() {} }}
        />
    );
    const scrolls = () =>
        screen.UNSAFE_getAllByType(ScrollView).map(({ props }) => props.scrollEnabled);
    render(frame(2));
    expect(screen.getByLabelText("Page 1").props.resizeMethod).toBe("none");

    const { handlers } = getByGestureTestId("pinch") as any;
    act(() => handlers.onTouchesDown({ numberOfTouches: 1 }));
    expect(scrolls()).toEqual([true, true]);
    act(() => handlers.onTouchesDown({ numberOfTouches: 2 }));
    expect(scrolls()).toEqual([false, false]);
    for (const scale of [1.5, 2]) {
        act(() => handlers.onUpdate({ scale }));
        screen.rerender(frame(onZoom.mock.lastCall[0]));
    }
    expect(onZoom.mock.calls).toEqual([[3], [4]]);
    act(() => handlers.onFinalize());
    expect(scrolls()).toEqual([true, true]);
});
