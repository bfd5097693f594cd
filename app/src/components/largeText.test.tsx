import { render, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";
import { AppTheme } from "./AppTheme";
import { OfflineBanner } from "./Banner";
import { Dial } from "./charts/Dial";
import { Ring } from "./charts/Ring";
import { StackHeader, TabHeader } from "./Headers";
import { SearchField } from "./SearchField";

test("at 200% a phone may double the text of headers, banners, fields and charts, up to 44 points", () => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });
    render(
        <AppTheme choice="light">
            <TabHeader title="Your loan" eyebrow="Hello" unread={3} bell={{ onPress() {} }} />
            <StackHeader title="Conditions" subtitle="Priya Raman" onBack={() => {}} />
            <OfflineBanner />
            <SearchField label="Borrower, address or agent" value="" onChange={() => {}} />
            <Ring parts={[]} total="$2,345.67" label="a month" />
            <Dial fraction={0.4} figure="40%" label="of income" />
        </AppTheme>,
    );
    const texts = [Text, TextInput].flatMap((kind) => screen.UNSAFE_getAllByType(kind as never));
    const stunted = texts.filter(({ props }) => {
        const { fontSize } = StyleSheet.flatten(props.style);
        const most = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? 2);
        return most < 2 && Math.round(fontSize * most) < 44;
    });
    expect(screen.getByPlaceholderText("Search")).toBeTruthy();
    expect(texts.length).toBeGreaterThan(10);
    expect(stunted.map(({ props }) => props.children)).toEqual([]);
});
