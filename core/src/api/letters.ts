import { z } from "zod";
import { PROGRAMS } from "../loan/kinds";
import { LETTER_STANDINGS, LETTER_STATUSES, MAX_LETTER_DAYS } from "../loan/letters";
import type { RouteTable } from "./contract";
import { amount, amountOrZero, id, instant, optionalText, text } from "./fields";

/** The part of `PATCH /loans/:id` that concerns letters. Giving any of the first three renews the limits. */
export const letterLimitFields = {
    letterMaxPrice: amount.nullable().optional(),
    letterMinDown: amountOrZero.nullable().optional(),
    letterDays: z
        .int("Enter a number of days")
        .min(1, "Enter 1 day or more")
        .max(MAX_LETTER_DAYS, `Enter ${MAX_LETTER_DAYS} days or fewer`)
        .optional(),
    /** Also revoke the valid letters that the new limits would not allow. */
    revokeAbove: z.boolean().optional(),
};
export type LetterLimitChanges = z.infer<z.ZodObject<typeof letterLimitFields>>;

export const DOWN_BELOW_PRICE = "The down payment must be less than the price";

export const letterRequest = z
    .object({ price: amount, downPayment: amountOrZero, address: optionalText(200).nullish() })
    .refine(({ price, downPayment }) => downPayment < price, {
        path: ["downPayment"],
        error: DOWN_BELOW_PRICE,
    });
export type LetterRequest = z.infer<typeof letterRequest>;

export const letterDecline = z.object({ message: text(500, "Say why, or what would work") });

export const letterSchema = z.object({
    id,
    loanId: id,
    price: z.number(),
    downPayment: z.number(),
    program: z.enum(PROGRAMS),
    address: z.string().nullable(),
    status: z.enum(LETTER_STATUSES),
    standing: z.enum(LETTER_STANDINGS),
    /** Why it waits for the officer, or was declined. */
    message: z.string().nullable(),
    requestedByName: z.string(),
    createdAt: instant,
    issuedAt: instant.nullable(),
    expiresOn: z.string().nullable(),
    voidedAt: instant.nullable(),
    /** The officer who issued it, or who set the limits behind an instant letter. */
    approvedByName: z.string().nullable(),
    /** When those limits were set. Null unless the letter was instant. */
    limitsSetAt: instant.nullable(),
    /** The page that its QR code opens. */
    verifyUrl: z.string().nullable(),
    renewedAs: id.nullable(),
});
export type Letter = z.infer<typeof letterSchema>;

export const letterRoutes = {} as const satisfies RouteTable;
