import { z } from "zod";
import { sessionSchema } from "./accounts";
import type { RouteTable } from "./routeSpec";
import { done, text, typedCode } from "./fields";
import { qrCodeSchema } from "./qrCode";

export const RECOVERY_CODE_LENGTH = 12;

const SIX_DIGITS = /^\d{6}$/;

export const authenticatorCode = typedCode().regex(
    SIX_DIGITS,
    "Enter the six digits from your authenticator app",
);

export const recoveryCode = typedCode().length(
    RECOVERY_CODE_LENGTH,
    `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits`,
);

const eitherCode = typedCode().refine(
    (code) => SIX_DIGITS.test(code) || code.length === RECOVERY_CODE_LENGTH,
    "Enter the six digits from your authenticator app, or a recovery code",
);

const recoveryCodes = z.array(z.string()).describe("Each works once, in place of the app's code");

const enrolmentSchema = z.object({
    key: z.string().describe("Base32, to type into the app"),
    link: z.string().describe("The same as an `otpauth:` address"),
    qrCode: qrCodeSchema,
    recoveryCodes,
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

const ticket = text(100).describe("From the refusal `second_step_required`. It lasts 30 minutes");

export const secondStepRoutes = {
    "POST /auth/second-step/enrolment": {
        summary: "What a sign-in must add to an authenticator app first, or null if it has one",
        access: "public",
        body: z.object({ ticket }),
        response: z.object({ enrolment: enrolmentSchema.nullable() }),
    },
    "POST /auth/second-step": {
        summary: "Finish a staff sign-in with the authenticator app's code or a recovery code",
        access: "public",
        body: z.object({ ticket, code: eitherCode }),
        response: sessionSchema,
    },
    "GET /me/second-step": {
        summary: "Whether signing in takes an authenticator app, and any set-up that is under way",
        access: ["officer"],
        response: z.object({
            enrolled: z.boolean(),
            recoveryCodesLeft: z.int(),
            needsCode: z.boolean().describe("Whether starting an enrolment takes a code just now"),
            enrolment: enrolmentSchema.nullable(),
        }),
    },
    "POST /me/second-step/enrolment": {
        summary:
            "Start to set up an authenticator app. The present one works until that is finished, " +
            "and its code or a recovery code is needed unless one signed in within 15 minutes.",
        access: ["officer"],
        body: z.object({ code: eitherCode.optional() }),
        response: done,
    },
    "DELETE /me/second-step/enrolment": {
        summary: "Give that set-up up",
        access: ["officer"],
        response: done,
    },
    "PUT /me/second-step": {
        summary: "Finish that set-up with the new app's code, and end every other sign-in",
        access: ["officer"],
        body: z.object({ code: authenticatorCode }),
        response: done,
    },
    "POST /me/recovery-codes": {
        summary: "Replace the recovery codes. The reply is not kept for an Idempotency-Key.",
        access: ["officer"],
        body: z.object({ code: authenticatorCode }),
        response: z.object({ recoveryCodes }),
    },
} as const satisfies RouteTable;
