import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { stopApp } from "../../../../test/fakeServer";
import { press, type } from "../../../../test/showScreen";
import { answers, openAt } from "../../../../test/wizard";

afterEach(() => act(async () => stopApp()));

test("an address sheet has this platform's keyboards and autofill hints, and saves each keystroke", async () => {
    await openAt(2, "borrower-homes");
    await press("Add current address");
    expect(screen.getByLabelText("Street address").props).toMatchObject(
        Platform.OS === "ios"
            ? { textContentType: "streetAddressLine1" }
            : { autoComplete: "street-address" },
    );
    expect(screen.getByLabelText("ZIP code").props.inputMode).toBe("numeric");
    await type("State", "texas");
    await type("Moved in", "6/202");
    expect(answers().people?.borrower?.residences).toEqual([
        { id: expect.any(String), address: { state: "TX" }, since: "6/202" },
    ]);
});

test("Android's back key goes to the page before, and iOS listens for none", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await openAt(2, "borrower-name");
    expect(screen.getByLabelText("First name").props.value).toBe("Maya");
    const listeners = listen.mock.calls.map(([, listener]) => listener).reverse();
    await act(async () => void listeners.some((listener) => listener({} as never)));
    expect(screen.getByText(`Step ${Platform.OS === "android" ? 1 : 2} of 6`)).toBeOnTheScreen();
});
