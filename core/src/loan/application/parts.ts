import { z } from "zod";
import { optionalText, text } from "../../api/fields";
import { isMonth, NOT_A_MONTH } from "./months";
import { ssnDigits } from "./ssn";
import { stateCode, STATES } from "./states";

export const MOST_CARDS = 30;
const CHOOSE = "Choose one";

export const yesOrNo = z.boolean("Choose yes or no");

export function oneOf<Key extends string>(
    names: Record<Key, string>,
): z.ZodEnum<{ [K in Key]: K }> {
    return z.enum(Object.keys(names) as Key[], CHOOSE) as z.ZodEnum<{ [K in Key]: K }>;
}

export function someOf<Key extends string>(
    names: Record<Key, string>,
): z.ZodArray<z.ZodEnum<{ [K in Key]: K }>> {
    const message = "Choose at least one";
    return z.array(oneOf(names), message).min(1, message).max(Object.keys(names).length);
}

export function cards<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
    return z.array(item).max(MOST_CARDS, `List at most ${MOST_CARDS}`).default([]);
}

/** A group of answers, or null where the borrower said that it does not apply. */
export function orNone<Shape extends z.ZodRawShape>(
    shape: Shape,
): z.ZodNullable<z.ZodObject<Shape>> {
    return z.object(shape, CHOOSE).nullable();
}

export function between(least: number, most: number): z.ZodNumber {
    const message = `Enter a number from ${least} to ${most}`;
    return z.number(message).min(least, message).max(most, message);
}

export const month = z.string(NOT_A_MONTH).refine(isMonth, NOT_A_MONTH).describe("YYYY-MM");

export const ssn = z
    .string("Enter all nine digits")
    .overwrite(ssnDigits)
    .regex(/^(\d{9}|\*{3}-\*{2}-\d{4})$/, { error: "Enter all nine digits", abort: true })
    .refine((digits) => !/^(000|666|\d{3}00|\d{5}0000)/.test(digits), "Check this number")
    .describe("SSN or ITIN. Replies mask it; sending the mask back keeps the stored number.");

export const addressFields = {
    street: text(100, "Enter the street address"),
    unit: optionalText(20).optional(),
    city: text(60, "Enter the city"),
    state: z
        .string("Enter a state, like TX")
        .overwrite(stateCode)
        .refine((code) => Object.hasOwn(STATES, code), "Enter a state, like TX")
        .describe("Two-letter postal code"),
    zip: z
        .string("Enter a 5-digit ZIP code")
        .overwrite((typed) => typed.trim().replace(/^(\d{5})[ -]?(\d{4})$/, "$1-$2"))
        .regex(/^\d{5}(-\d{4})?$/, "Enter a 5-digit ZIP code"),
};
export const address = z.object(addressFields, "Enter the address");
export type Address = z.infer<typeof address>;
