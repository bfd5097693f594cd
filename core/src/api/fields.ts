import { z } from "zod";
import { formatDollars, isWholeCents, MAX_AMOUNT, MIN_AMOUNT } from "../finance/money/cents";
import { tidyPhone } from "../text/phone";

export const PAGE_SIZE = 50;

const TOO_LARGE = `Enter ${formatDollars(MAX_AMOUNT)} or less`;
export const DOWN_TOO_LARGE = "The down payment must be less than the price";

function dollarsFrom(least: number): z.ZodNumber {
    return z
        .number("Enter an amount")
        .min(least, `Enter ${formatDollars(least)} or more`)
        .max(MAX_AMOUNT, TOO_LARGE)
        .refine(isWholeCents, "Use at most two decimals");
}

/** Dollars, within the limits that hold for every amount. */
export const amount = dollarsFrom(MIN_AMOUNT);
/** Dollars where zero makes sense: a down payment, a debt, a cost. */
export const amountOrZero = dollarsFrom(0);
/** Dollars gained or, below zero, lost. */
export const amountOrLoss = dollarsFrom(-MAX_AMOUNT);

/** Free text. NUL and half a surrogate pair are refused: PostgreSQL and UTF-8 cannot hold them. */
export function optionalText(most: number, whenMissing = "Enter some text"): z.ZodString {
    return z
        .string(whenMissing)
        .trim()
        .max(most, `Use ${most} characters or fewer`)
        .refine((value) => !/[\0\p{Surrogate}]/u.test(value), "Remove the unreadable characters");
}

export function text(most: number, whenEmpty = "Fill this in"): z.ZodString {
    return optionalText(most, whenEmpty).min(1, whenEmpty);
}

export const id = z.string("Give an id").regex(/^[\w-]{1,64}$/, "That is not an id");
export const revision = z.int().min(0);

/** A code as people type or paste it: with spaces, dashes, wide digits or unseen marks. */
export function typedCode(whenMissing = "Enter the code"): z.ZodString {
    return z.string(whenMissing).overwrite((typed) =>
        typed
            .normalize("NFKC")
            .replace(/[\s\p{Cf}\p{Pd}]/gu, "")
            .toUpperCase(),
    );
}

export const instant = z.string().meta({ format: "date-time" });
export const day = z.iso
    .date("Enter a real date")
    .refine((value) => value >= "1900" && value < "2200", "Check the year");
export const personName = text(120, "Enter a name");
export const email = z
    .string("Enter an e-mail address")
    .trim()
    .toLowerCase()
    .max(254, "That address is too long")
    .regex(z.regexes.html5Email, "Enter an e-mail address like name@example.com")
    .regex(/@.+\./, "Enter an e-mail address like name@example.com");
export const nmlsId = z
    .string("Enter an NMLS id")
    .trim()
    .regex(/^\d{1,12}$/, "An NMLS id is up to 12 digits");

/** A US number however it is punctuated. It comes out as `5125550188` or `5125550188x204`. */
export const phone = z
    .string("Enter a phone number")
    .overwrite(tidyPhone)
    .regex(/^\d{10}(x\d{1,8})?$/, "Enter a 10-digit phone number, and any extension after a #");

export const done = z.object({ ok: z.boolean() });

export const errorBody = z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    ticket: z
        .string()
        .optional()
        .describe("With `second_step_required`: for POST /auth/second-step"),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const pageQuery = z.object({ cursor: optionalText(400).optional() });

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
export const deviceId = id
    .optional()
    .describe(
        "Random, and kept by a device. It shows the officer that two borrowers signed on one",
    );
