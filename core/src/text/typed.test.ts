import { expect, test } from "vitest";
import { z } from "zod";
import { amount, amountOrZero, phone, text } from "../api/fields";
import { formatSsn, readSsn } from "./ssn";
import { checkTyped } from "./typed";

const schema = z.object({
    name: text(20, "Enter a name"),
    price: amount,
    costs: amountOrZero.default(0),
    phone: phone.nullable(),
    debts: z.array(z.object({ balance: amount.optional(), zip: z.string().length(5).optional() })),
});

test("a blank is whatever the schema takes for one", () => {
    const typed = {
        name: "Al",
        price: 5,
        costs: null,
        phone: null,
        debts: [{ balance: null, zip: "" }],
    };
    expect(checkTyped(schema, typed)).toEqual({
        data: { name: "Al", price: 5, costs: 0, phone: null, debts: [{}] },
    });
    expect(typed.debts[0].balance).toBeNull();
});

test("each field at fault gets its own message", () => {
    const typed = { name: "", price: null, costs: null, phone: null, debts: [{ balance: "3,0" }] };
    expect(checkTyped(schema, typed).problems).toEqual({
        name: "Enter a name",
        price: "Enter an amount",
        "debts.0.balance": "Enter an amount",
    });
});

test("an SSN is read however it is punctuated", () => {
    for (const typed of [
        "123-45-6789",
        " 123 45 6789",
        "123\u201345\u20136789",
        formatSsn("123456789"),
    ]) {
        expect(readSsn(typed)).toEqual({ value: "123456789" });
    }
    expect(readSsn("123-45-678")).toHaveProperty("problem");
});
