import { DAY, HOUR, MINUTE } from "@mortgage/core/time/days";
import { checkCode, mailCode, spendCode } from "../accounts/codes";
import { saveLender } from "../accounts/lender";
import { addOfficer, HAS_OFFICER, setupToken } from "../accounts/officers";
import { passwordFits } from "../accounts/passwords";
import { endSessions, startSession } from "../accounts/sessions";
import { createUser, userByEmail } from "../accounts/users";
import type { Api } from "../http/call";
import { clientAddress } from "../http/clientAddress";
import { inviteeOf } from "../loan/invite";
import { findInvite } from "../partners/invites";
import { countAttempt, refundAttempt, type AttemptLimit } from "../platform/attempts";
import { Refusal } from "../platform/errors";
import { claimValue } from "../platform/storedValues";
import { redeemInvite } from "./invites";

const CODES_IN_A_ROW: AttemptLimit = { name: "codes", most: 10, window: 15 * MINUTE };
const CODES_A_DAY: AttemptLimit = { name: "codes a day", most: 30, window: DAY };
const CODES_FROM_ADDRESS: AttemptLimit = { name: "codes from", most: 1000, window: HOUR };
const FAILURES_FROM_ADDRESS: AttemptLimit = {
    name: "failures from",
    most: 300,
    window: 15 * MINUTE,
};

export function signInRoutes(api: Api): void {
    api.staged("POST /auth/code", async (ctx, { body, request, commit }) => {
        await countAttempt(ctx, CODES_FROM_ADDRESS, clientAddress(request));
        await countAttempt(ctx, CODES_IN_A_ROW, body.email);
        await countAttempt(ctx, CODES_A_DAY, body.email);
        return commit(async (tx) => {
            await mailCode(tx, body.email);
            return { ok: true, sendsMail: Boolean(tx.settings.SMTP_URL) };
        });
    });

    api.staged("POST /auth/verify", async (ctx, { body, request, commit }) => {
        const { email, code, password = "", inviteCode } = body;
        await countAttempt(ctx, FAILURES_FROM_ADDRESS, clientAddress(request));
        const known = await userByEmail(ctx.db, email);
        if (code) await checkCode(ctx, email, code);
        else if (!(await passwordFits(ctx, email, known?.passwordHash, password))) {
            const message =
                "That e-mail address and password don't match. You can sign in with a code instead.";
            throw new Refusal(401, "wrong_password", message, { password: message });
        }
        await refundAttempt(ctx, FAILURES_FROM_ADDRESS, clientAddress(request));
        if (known?.removedAt)
            throw new Refusal(403, "account_removed", "This account has been removed.");
        const invite = inviteCode && (await findInvite(ctx, inviteCode, email));
        const isCoBorrower = invite && invite.kind === "coBorrower";
        const { role = isCoBorrower ? "borrower" : undefined } = body;
        const name =
            body.name ?? (isCoBorrower && invite.sealed ? inviteeOf(ctx, invite).name : undefined);

        return commit(async (tx) => {
            if (code) await spendCode(tx, email, code);
            const user =
                known ??
                (role &&
                    (await createUser(tx, { role, email, name: name ?? email.split("@")[0] })));
            if (!user)
                throw new Refusal(
                    400,
                    "profile_required",
                    "Tell us whether you are a borrower or an agent.",
                );
            const linked = invite ? await redeemInvite(tx, user.id, invite) : user;
            return startSession(tx, linked, code ? "code" : "password");
        });
    });

    api.on("POST /auth/sign-out", async (tx, { body }) => {
        if (body.everywhere) await endSessions(tx, tx.user.id);
        else
            await tx.db.deleteFrom("sessions").where("tokenHash", "=", tx.user.tokenHash).execute();
        return { ok: true };
    });

    api.on("POST /auth/revoke", async (tx, { body }) => {
        const tokenHash = Buffer.from(body.tokenHash, "hex").toString("base64url");
        await tx.db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
        return { ok: true };
    });

    api.on("POST /setup", async (tx, { body }) => {
        const genuine = tx.cipher.digest(body.token) === tx.cipher.digest(setupToken(tx));
        if (!genuine || !(await claimValue(tx.db, HAS_OFFICER, true))) {
            throw new Refusal(
                403,
                "setup_closed",
                "This set-up link is wrong or has been used. Sign in instead.",
            );
        }
        await saveLender(tx.db, body.lender);
        return startSession(tx, await addOfficer(tx, body.officer), "password");
    });
}
