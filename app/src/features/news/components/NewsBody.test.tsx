import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { FONT } from "@/theme/typography";
import { NewsBody } from "./NewsBody";

test("headings, lists, emphasis and https links are drawn", () => {
    const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    render(<NewsBody>{"## Rates\n\n- **down** today\n\n[More](https://example.com/a)"}</NewsBody>);
    expect(screen.getByRole("heading", { name: "Rates" })).toBeTruthy();
    expect(screen.getByText("down")).toHaveStyle({ fontFamily: FONT.bold });
    fireEvent.press(screen.getByRole("link", { name: "More" }));
    expect(open).toHaveBeenCalledWith("https://example.com/a");
});

test.each([
    "<b>bold</b> <img src=x>",
    "[plain](http://example.com)",
    "[script](javascript:alert(1))",
    "[call](tel:5550100)",
    "[here](/app/more)",
    "    indented $5 * 2 * 3",
])("%s stays text", (text) => {
    render(<NewsBody>{text}</NewsBody>);
    expect(screen.getByText(text.trim())).toBeTruthy();
    expect(screen.queryByRole("link")).toBeNull();
});

test("an image is never loaded", () => {
    render(<NewsBody>{"![chart](https://example.com/a.png)"}</NewsBody>);
    expect(JSON.stringify(screen.toJSON())).not.toContain("a.png");
});
