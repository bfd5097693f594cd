import { amount, amountOrZero, day } from "@mortgage/core/api/fields";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { z } from "zod";
import {
    DateField,
    DownPaymentField,
    FormError,
    MoneyField,
    PercentField,
    type TypedForm,
    useTypedForm,
} from ".";

const schema = z
    .object({
        price: amount,
        down: amountOrZero.default(0),
        rate: z.number(),
        closing: day.optional(),
    })
    .refine(({ price, down }) => down < price, { path: ["down"], message: "Less than the price" });

// A form shows its checks and figures on timers.

let form: TypedForm<any>;
const drawn = jest.fn();

function Form({ initial, onForm }: { initial?: object; onForm: (made: typeof form) => void }) {
    const made = useTypedForm(schema, initial);
    onForm(made);
    return (
        <>
            <Profiler id="others" onRender={drawn}>
                <MoneyField form={made} name="price" label="Price" />
                <DownPaymentField form={made} name="down" priceName="price" label="Down" />
                <DateField form={made} name="closing" label="Closing" calendar />
            </Profiler>
            <PercentField form={made} name="rate" label="Rate" />
            <FormError form={made} />
        </>
    );
}

const show = async (initial?: object) => {
    render(<Form initial={initial} onForm={(made) => (form = made)} />);
    await act(async () => {});
};
const input = (label: string) => screen.getByLabelText(label);
const type = (label: string, text: string) =>
    act(async () => fireEvent.changeText(input(label), text));
const leave = (label: string) => act(async () => fireEvent(input(label), "blur"));

test("text is never rewritten while it is typed, and is tidied when the field is left", async () => {
    await show();
    await type("Price", "22.");
    expect(input("Price")).toHaveDisplayValue("22.");
    await type("Price", "22.2");
    expect(form.getValues("price")).toBe(22.2);
    await type("Price", "300k");
    await leave("Price");
    expect(input("Price")).toHaveDisplayValue("300,000");
});

test("a keystroke draws no other field again", async () => {
    await show();
    drawn.mockClear();
    await type("Rate", "6,5");
    expect(form.getValues("rate")).toBe(6.5);
    expect(drawn).not.toHaveBeenCalled();
});

test("unreadable text survives a draft, and its message comes on leaving and goes on typing", async () => {
    await show();
    await type("Price", "300.000");
    await type("Closing", "1/2");
    expect(screen.queryByRole("alert")).toBeNull();

    await show(JSON.parse(JSON.stringify(form.getValues())));
    expect(input("Closing")).toHaveDisplayValue("1/2");
    await leave("Price");
    expect(screen.getByText(/Is that 300,000/)).toBeOnTheScreen();
    await type("Price", "300,000");
    expect(screen.queryByText(/Is that/)).toBeNull();
});

test("a cleared field is blank, not its starting value", async () => {
    await show({ price: 5000, down: 1000, rate: 6, closing: "2027-01-23" });
    await type("Down", "");
    await type("Closing", "");
    await leave("Down");
    expect(input("Down")).toHaveDisplayValue("");
    expect(form.check().data).toEqual({ price: 5000, down: 0, rate: 6 });
});

test("a down payment in percent follows the price, and one in dollars is checked against it", async () => {
    await show({ price: 400_000, rate: 6 });
    fireEvent.press(input("Use percent"));
    await type("Down", "3.5");
    await type("Price", "300000");
    expect(form.getValues("down")).toBe(10_500);

    fireEvent.press(input("Use dollars"));
    expect(input("Down")).toHaveDisplayValue("10,500");
    await type("Price", "10500");
    await leave("Price");
    expect(screen.getByText("Less than the price")).toBeOnTheScreen();
});

test("a server's messages go beside their fields, or below the form", async () => {
    await show({ price: 5000, rate: 6 });
    act(() => form.showError({ message: "No.", fields: { price: "Above your limit" } }));
    await leave("Rate");
    expect(screen.getByText("Above your limit")).toBeOnTheScreen();
    await type("Price", "4000");
    expect(screen.queryByText("Above your limit")).toBeNull();

    act(() => form.showError({ message: "This loan is closed." }));
    expect(screen.getByText("This loan is closed.")).toBeOnTheScreen();
});

test("the phone's calendar opens on the typed day, and gives back the day that was tapped", async () => {
    await show({ closing: "2027-01-23" });
    fireEvent.press(input("Open the calendar"));
    const picker = screen.UNSAFE_getByType("DateTimePicker" as never);
    expect(picker.props.value).toEqual(new Date(2027, 0, 23));
    await act(async () => picker.props.onValueChange({}, new Date(2027, 1, 1, 23, 30)));
    expect(input("Closing")).toHaveDisplayValue("02/01/2027");
});
