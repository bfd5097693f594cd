import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { FlatList, Platform, StyleSheet } from "react-native";
import { isMotionReduced } from "@/device/accessibility/reduceMotion";
import { AppTheme } from "./AppTheme";
import { TabBarRoom } from "./bottomRoom";
import { Dial } from "./charts/Dial";
import { Ring } from "./charts/Ring";
import { Fold } from "./Fold";
import { GroupCell } from "./GroupCell";
import { Money } from "./Money";
import { PagedList } from "./PagedList";
import { Screen } from "./Screen";
import { toast, toastError } from "./toast";
import { Txt } from "./Txt";

jest.mock("@/device/accessibility/reduceMotion", () => ({ isMotionReduced: jest.fn(() => true) }));
jest.mock("react-native-toast-message", () => ({ show: () => {} }));
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    notificationAsync: jest.fn(async () => {}),
    performAndroidHapticsAsync: jest.fn(async () => {}),
}));

function show(content: React.ReactElement) {
    render(content, { wrapper: ({ children }) => <AppTheme choice="light">{children}</AppTheme> });
}

test("money shrinks its cents, and leaves any other text whole", () => {
    show(<Money variant="display">$1,204.50</Money>);
    expect(screen.getByText("$1,204.50")).toHaveStyle({ fontSize: 40 });
    expect(screen.getByText(".50")).toHaveStyle({ fontSize: 22 });
    screen.rerender(<Money>6.25</Money>);
    expect(screen.queryByText(".25")).toBeNull();
});

test("a list's headings split it into groups, and its end is clear of the tab bar", async () => {
    const items = ["Open", "a", "b", "Cleared", "c"].map((id) => ({ id }));
    show(
        <TabBarRoom value={76}>
            <Screen scroll={false}>
                <PagedList
                    query={{ data: items, items, error: null, refetch() {} }}
                    isHeading={({ id }) => id.length > 1}
                    renderItem={({ id }) => <Txt>{id}</Txt>}
                    empty={null}
                />
            </Screen>
        </TabBarRoom>,
    );
    await act(async () => {});
    const ends = screen
        .UNSAFE_getAllByType(GroupCell)
        .map(({ props }) => [props.first, props.last]);
    expect(ends).toEqual([
        [true, false],
        [false, true],
        [true, true],
    ]);
    const { contentContainerStyle } = screen.UNSAFE_getByType(FlatList).props;
    expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(76);
});

test("a fold opens on a tap or when forced, and stays open once the error is mended", () => {
    const fold = (forceOpen: boolean) => (
        <Fold title="Taxes" forceOpen={forceOpen}>
            <Txt>Inside</Txt>
        </Fold>
    );
    show(fold(false));
    expect(screen.queryByText("Inside")).toBeNull();
    screen.rerender(fold(true));
    screen.rerender(fold(false));
    expect(screen.getByText("Inside")).toBeVisible();
    fireEvent.press(screen.getByRole("button", { name: "Taxes", expanded: true }));
    expect(screen.queryByText("Inside")).toBeNull();
});

test("a dial and a ring give their figures as text", () => {
    const parts = [{ label: "Tax", value: 300, text: "$300.00", color: "#0E7C52" }];
    show(
        <>
            <Dial fraction={1.4} limit={0.75} figure="52%" label="Debts" detail="Limit 45%" />
            <Ring parts={parts} total="$300" label="a month" />
        </>,
    );
    for (const text of ["52%", "Limit 45%", "$300", "$300.00"]) {
        expect(screen.getByText(text)).toBeVisible();
    }
});

test("success and failure are felt, unless motion is reduced", () => {
    const android = Platform.OS === "android";
    const played = android ? Haptics.performAndroidHapticsAsync : Haptics.notificationAsync;
    toast("Saved");
    jest.mocked(isMotionReduced).mockReturnValue(false);
    toast("Saved");
    toast({ title: "A new message", tone: "accent" });
    toastError({ message: "Refused" });
    expect(jest.mocked(played).mock.calls.flat()).toEqual(
        android ? ["confirm", "reject"] : ["success", "error"],
    );
});
