import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Platform, ScrollView, Text, TextInput } from "react-native";
import { Sheet } from "@/components/Sheet";
import { SLIDE_MS } from "../../../test/nativeSheet";
import { useBackKey } from "../system/backKey";
import { DeviceRoot } from "../system/DeviceRoot";

function Page({ open = true, onClose = () => {}, onBack = () => {}, children = <TextInput /> }) {
    useBackKey("screen", onBack);
    return (
        <DeviceRoot>
            {open && (
                <Sheet open title="Add job" onClose={onClose}>
                    {children}
                </Sheet>
            )}
        </DeviceRoot>
    );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("a sheet that its owner took away does not ask to be closed once it has slid out", () => {
    const onClose = jest.fn();
    render(<Page onClose={onClose} />);
    expect(screen.getByText("Add job")).toBeOnTheScreen();
    screen.rerender(<Page onClose={onClose} open={false} />);
    act(() => jest.advanceTimersByTime(SLIDE_MS));
    expect(onClose).not.toHaveBeenCalled();
});

test("Back closes the sheet before it leaves the screen under it", () => {
    jest.replaceProperty(Platform, "OS", "android");
    const listeners: (() => unknown)[] = [];
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener: any) => {
        listeners.push(listener);
        return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
    });
    const handlers = { onClose: jest.fn(), onBack: jest.fn() };
    render(<Page {...handlers} />);
    listeners.at(-1)!();
    expect([handlers.onClose, handlers.onBack].map(({ mock }) => mock.calls.length)).toEqual([
        1, 0,
    ]);
    screen.rerender(<Page {...handlers} open={false} />);
    listeners.at(-1)!();
    expect(handlers.onBack).toHaveBeenCalledTimes(1);
});

test("when the keyboard shrinks a tall sheet, the field being typed in stays in view", () => {
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (_: unknown, give: any) => give(20, 600, 350, 50),
    } as never);
    render(<Page />);
    const scroller = screen.UNSAFE_getByType(ScrollView);
    for (const height of [760, 420])
        fireEvent(scroller, "layout", { nativeEvent: { layout: { height } } });
    expect(scroller.instance.scrollTo.mock.calls).toEqual([[{ y: 278, animated: false }]]);
});

test("a fault in a sheet leaves the app standing", () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    function Faulty(): never {
        throw new Error("Broken");
    }
    render(
        <>
            <Text>The screen</Text>
            <Page>
                <Faulty />
            </Page>
        </>,
    );
    expect(screen.getByText("The screen")).toBeOnTheScreen();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test("a screen reader reaches only the top sheet", () => {
    const inner = (open: boolean) => (
        <Sheet open={open} title="State" onClose={() => {}}>
            <TextInput />
        </Sheet>
    );
    const reached = () => screen.queryAllByRole("heading").map(({ props }) => props.children);
    render(<Page>{inner(false)}</Page>);
    screen.rerender(<Page>{inner(true)}</Page>);
    expect(reached()).toEqual(["State"]);
    screen.rerender(<Page>{inner(false)}</Page>);
    expect(reached()).toEqual(["Add job"]);

    const Container = screen.UNSAFE_getByType(BottomSheetModal).props.containerComponent;
    expect(render(<Container />).root).toHaveProp("accessibilityViewIsModal", true);
});

test("a sheet that was typed in steps aside while its screen is covered, and comes back", () => {
    const listeners: Record<string, () => void> = {};
    const navigation: any = {
        isFocused: () => true,
        addListener: (event: string, listener: () => void) => void (listeners[event] = listener),
    };
    const onClose = jest.fn();
    render(
        <NavigationContext value={navigation}>
            <Sheet open dirty title="Add job" onClose={onClose}>
                <TextInput />
            </Sheet>
        </NavigationContext>,
    );
    act(listeners.blur);
    act(() => jest.advanceTimersByTime(SLIDE_MS));
    expect(screen.queryByText("Add job")).toBeNull();
    act(listeners.focus);
    expect(screen.getByText("Add job")).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
});
