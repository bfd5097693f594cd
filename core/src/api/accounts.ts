import { z } from "zod";
import { ROLES } from "../loan/kinds";
import type { RouteTable } from "./routeSpec";
import {
    day,
    done,
    email,
    id,
    instant,
    nmlsId,
    optionalText,
    personName,
    phone,
    text,
    typedCode,
} from "./fields";

export const MIN_PASSWORD_LENGTH = 10;

export const signInCode = typedCode().regex(/^\d{6}$/, "Enter the six digits from the e-mail");

export const newPassword = z
    .string("Enter a password")
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(200, "Use 200 characters or fewer");

/** How to reach someone. Shown to the people whom they work with. */
export const contactSchema = z.object({
    id,
    role: z.enum(ROLES),
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    nmls: z.string().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

/** A colleague who works on a loan beside its officer. */
export const teammateSchema = contactSchema.extend({
    endsOn: day.nullable().describe("Their last day, if it is set"),
});
export type Teammate = z.infer<typeof teammateSchema>;

export const userSchema = contactSchema.extend({
    officerId: id.nullable(),
    agentId: id.nullable(),
    pushEnabled: z.boolean(),
    emailEnabled: z.boolean(),
    hasPassword: z.boolean(),
    createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

function isTimeZone(name: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat("en-US", { timeZone: name }));
    } catch {
        return false;
    }
}

export const lenderSchema = z.object({
    name: text(120, "Enter the lender's name"),
    address: text(240, "Enter the lender's address"),
    nmls: nmlsId,
    timeZone: text(64, "Choose a time zone").refine(
        isTimeZone,
        "Use a time zone like America/Chicago",
    ),
    /** The name and address that a denial notice must give. */
    regulator: text(400, "Enter the regulator's name and address"),
    openDays: z
        .object({
            weekdays: z
                .array(z.int().min(0).max(6))
                .min(1, "Choose at least one day")
                .max(7)
                .describe("Sunday is 0"),
            onHolidays: z.boolean(),
        })
        .optional()
        .describe(
            "At first Monday to Friday, shut on federal holidays. Left out, it stays as it is",
        ),
});
export type Lender = z.infer<typeof lenderSchema>;

export const accountRoutes = {
    "POST /auth/code": {
        summary: "Mail a one-time sign-in code",
        access: "public",
        body: z.object({ email }),
        response: done.extend({
            sendsMail: z.boolean().describe("False with no relay: the code is then in the outbox"),
        }),
    },
    "POST /auth/verify": {
        summary:
            "Sign in with a code or a password. A right code for a new address with no role gets " +
            "`profile_required` and stays usable. Staff may get 403 `second_step_required`, with a `ticket`.",
        access: "public",
        body: z
            .object({
                email,
                code: signInCode.optional(),
                password: z
                    .string("Enter your password")
                    .min(1, "Enter your password")
                    .max(200)
                    .optional(),
                role: z.enum(["borrower", "agent"], "Choose borrower or agent").optional(),
                name: personName.optional(),
                inviteCode: optionalText(40).optional(),
            })
            .refine((body) => body.code ?? body.password, "Enter a code or a password"),
        response: sessionSchema,
    },
    "POST /auth/sign-out": {
        summary: "End this sign-in, or every sign-in of the account",
        body: z.object({ everywhere: z.boolean().optional() }),
        response: done,
    },
    "POST /auth/revoke": {
        summary: "End a sign-in by its token's SHA-256, for a phone that signed out while offline",
        access: "public",
        body: z.object({ tokenHash: z.string().regex(/^[0-9a-f]{64}$/) }),
        response: done,
    },
    "POST /setup": {
        summary: "Create the first officer and the lender, with the token of the set-up link",
        access: "public",
        body: z.object({
            token: text(100),
            officer: z.object({ name: personName, email, nmls: nmlsId, phone: phone.nullish() }),
            lender: lenderSchema,
        }),
        response: sessionSchema,
    },
    "GET /me": { summary: "The signed-in user", response: userSchema },
    "PATCH /me": {
        summary: "Change the profile or the notification settings",
        body: z
            .object({
                name: personName,
                phone: phone.nullable(),
                pushEnabled: z.boolean(),
                emailEnabled: z.boolean(),
            })
            .partial(),
        response: userSchema,
    },
    "GET /me/password": {
        summary: "The proof that setting a password takes just now. A code always does too.",
        response: z.object({ needs: z.enum(["nothing", "currentPassword", "code"]) }),
    },
    "PUT /me/password": {
        summary:
            "Set a password and end every other sign-in. It needs the current password, or a " +
            "sign-in by code in the last 15 minutes, or a fresh code.",
        body: z.object({
            password: newPassword,
            currentPassword: z.string().max(200).optional(),
            code: signInCode.optional(),
        }),
        response: userSchema,
    },
    "GET /me/team": {
        summary: "The user's loan officer and agent, with or without a loan",
        response: z.object({
            officer: contactSchema.nullable(),
            agent: contactSchema.nullable(),
            teammates: z.array(teammateSchema),
        }),
    },
    "GET /lender": {
        summary: "The lender's details, null until they are set",
        access: "public",
        response: z.object({ lender: lenderSchema.nullable(), revision: z.int().optional() }),
    },
    "GET /privacy": {
        summary: "The privacy notice, or a redirect to the lender's own",
        access: "public",
        produces: "text/html; charset=utf-8",
    },
    "GET /delete-account": {
        summary: "The page that says how to delete an account without the phone app",
        access: "public",
        produces: "text/html; charset=utf-8",
    },
    "PUT /lender": {
        summary:
            "Change the lender's details. With `baseRevision`: 409 if they have changed since.",
        access: ["officer"],
        licensed: true,
        body: lenderSchema.extend({ baseRevision: z.int().optional() }),
        response: lenderSchema,
    },
} as const satisfies RouteTable;
