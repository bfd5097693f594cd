import { z } from "zod";
import { address } from "../loan/application/places/addresses";
import { formatAddress } from "../loan/application/applicants";
import { PROGRAMS, PURPOSES, type Purpose } from "../loan/kinds";
import { LETTER_STANDINGS, LETTER_STATUSES, MAX_LETTER_DAYS, offerWords } from "../loan/letters";
import { isAddressLine, isCity, isStreet, isUnit, oneLine } from "../loan/propertyAddress";
import { folded } from "../text/folding";
import { LOAN_STATUSES } from "../loan/status";
import type { RouteTable } from "./routeSpec";
import { amount, amountOrZero, id, instant, optionalText, pageOf, pageQuery, text } from "./fields";

/** The part of `PATCH /loans/:id` that concerns letters. Giving any of the first four renews the limits. */
export const letterLimitFields = {
    letterMaxPrice: amount.nullable().optional(),
    letterMinDown: amountOrZero.nullable().optional(),
    letterMinDownPercent: z
        .number("Enter a percentage")
        .min(0, "Enter 0 or more")
        .lt(100, "Enter less than 100")
        .multipleOf(0.01, "Use at most two decimals")
        .nullable()
        .optional()
        .describe("Of the price. With `letterMinDown` too, an offer must meet both"),
    letterDays: z
        .int("Enter a number of days")
        .min(1, "Enter 1 day or more")
        .max(MAX_LETTER_DAYS, `Enter ${MAX_LETTER_DAYS} days or fewer`)
        .optional(),
    /** Also revoke the valid letters that the new limits would not allow. */
    revokeAbove: z.boolean().optional(),
    limitsRevision: z
        .int()
        .min(0)
        .optional()
        .describe(
            "Of the limits as shown. If they, the application or the officer have changed since, 409.",
        ),
};
export type LetterLimitChanges = z.infer<z.ZodObject<typeof letterLimitFields>>;

const { street, unit, city } = address.shape;
const withoutCommas = (part: string): string => part.replace(/[,\s]+/g, " ").trim();

/** A letter's property. No part can hold anything but that part of an address. */
export const letterAddress = address.extend({
    street: street
        .overwrite(withoutCommas)
        .refine((typed) => isStreet(typed), "Enter only the number and street, like 12 Oak St"),
    unit: unit
        .unwrap()
        .overwrite(withoutCommas)
        .refine(isUnit, "Enter only the unit, like Apt 4B")
        .optional(),
    city: city.overwrite(withoutCommas).refine(isCity, "Enter only the city's name"),
});

const ONLY_AN_ADDRESS = "Give only an address, like 12 Oak St, Columbus, OH 43215";
const addressLine = optionalText(200)
    .refine((line) => line === "" || isAddressLine(line), ONLY_AN_ADDRESS)
    .describe("Or on one line, where all but the street may be left out");

export function letterOffer(
    purpose?: Purpose,
): z.ZodObject<{ price: z.ZodNumber; downPayment: z.ZodNumber }> {
    const words = offerWords(purpose);
    return z
        .object({
            price: amount,
            downPayment: amountOrZero.describe("In a refinance, the equity that stays"),
        })
        .refine(({ price, downPayment }) => downPayment < price, {
            path: ["downPayment"],
            error: `The ${words.downPayment} must be less than the ${words.price}`,
        });
}

export const letterRequest = letterOffer().safeExtend({
    address: z.union([letterAddress, addressLine], ONLY_AN_ADDRESS).nullish(),
});
export type LetterRequest = z.infer<typeof letterRequest>;

/** A request's property as a letter prints it. */
export function propertyOf({ address }: Pick<LetterRequest, "address">): string | null {
    return oneLine(typeof address === "string" ? address : formatAddress(address)) || null;
}

/** The same figures and the same property, whatever its case and punctuation. */
export function isSameRequest(one: LetterRequest, other: LetterRequest): boolean {
    const spelling = (request: LetterRequest): string =>
        [request.price, request.downPayment, folded(propertyOf(request) ?? "")].join();
    return spelling(one) === spelling(other);
}

export const letterDecline = z.object({ message: text(500, "Say why, or what would work") });

const letterSchema = z.object({
    id,
    loanId: id,
    price: z.number(),
    downPayment: z.number(),
    purpose: z.enum(PURPOSES).default("purchase"),
    program: z.enum(PROGRAMS),
    address: z.string().nullable(),
    status: z.enum(LETTER_STATUSES),
    standing: z.enum(LETTER_STANDINGS),
    /** Why it waits for the officer, or was declined. */
    message: z.string().nullable(),
    requestedByName: z.string(),
    requestedById: id.nullable().default(null),
    createdAt: instant,
    pdfKey: z.string().nullable().describe("Null until it is issued"),
    issuedAt: instant.nullable(),
    expiresOn: z.string().nullable(),
    voidedAt: instant.nullable(),
    endedWith: z.enum(LOAN_STATUSES).optional().describe("The loan's end, if that made it void"),
    /** The officer who issued it, or who set the limits behind an instant letter. */
    approvedByName: z.string().nullable(),
    /** When those limits were set. Null unless the letter was instant. */
    limitsSetAt: instant.nullable(),
    /** The page that its QR code opens. */
    verifyUrl: z.string().nullable(),
    renewedAs: id.nullable(),
});
export type Letter = z.infer<typeof letterSchema>;

const letterLimitsSchema = z.object({
    maxPrice: z.number().nullable(),
    minDown: z.number().nullable(),
    minDownPercent: z.number().nullable(),
    bands: z
        .array(z.object({ upTo: z.number().nullable(), leastPercent: z.number() }))
        .describe("The loans that the program takes for an instant letter, while limits are set"),
    days: z.number(),
    expiresOn: z.string().nullable(),
    revision: z.number().default(0).describe("For the officer; 0 for anyone else"),
    lapsed: z.boolean().describe("A handover or an amendment paused them until they are set again"),
    setByName: z.string().nullable(),
    setAt: instant.nullable(),
    /** The lender's, by whose calendar letters and limits expire. */
    timeZone: z.string(),
    /** The highest price and the lowest down payment among the valid letters. */
    widest: z.object({ price: z.number(), downPayment: z.number() }).nullable(),
    /** The valid letter with the least percent down. */
    leanest: z.object({ price: z.number(), downPayment: z.number() }).nullable(),
});
export type LoanLetterLimits = z.infer<typeof letterLimitsSchema>;

export const letterRoutes = {
    "GET /loans/:id/letters": {
        summary: "A loan's letters and requests, newest first",
        query: pageQuery,
        response: pageOf(letterSchema),
    },
    "POST /loans/:id/letters": {
        summary:
            "Ask for a letter. It is issued at once within the limits or for the officer, and " +
            "otherwise waits as `requested`. The same as a waiting request gives that one.",
        body: letterRequest,
        response: letterSchema,
    },
    "GET /loans/:id/letter-limits": {
        summary: "The limits for instant letters, and when they lapse",
        response: letterLimitsSchema,
    },
    "GET /letters/:id": { summary: "One letter", response: letterSchema },
    "GET /letters/:id/pdf": {
        summary: "An issued letter, exactly as it was issued",
        produces: "application/pdf",
    },
    "POST /letters/:id/issue": { summary: "Officer: issue a request", response: letterSchema },
    "POST /letters/:id/decline": {
        summary: "Officer: decline a request, with a message that the agent also reads",
        body: letterDecline,
        response: letterSchema,
    },
    "POST /letters/:id/withdraw": {
        summary:
            "Its asker or the borrower: take back a waiting request. Its status is then `declined`.",
        response: letterSchema,
    },
    "POST /letters/:id/revoke": { summary: "Officer: void a letter", response: letterSchema },
    "POST /letters/:id/renew": {
        summary: "Ask again for an expired letter, under today's limits. Gives the new one.",
        response: letterSchema,
    },
    "GET /verify/:token": {
        summary: "The page that tells a seller whether a letter is valid, expired or void",
        access: "public",
        produces: "text/html; charset=utf-8",
    },
} as const satisfies RouteTable;
