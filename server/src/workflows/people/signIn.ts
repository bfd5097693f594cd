import type { Session } from "@mortgage/core/api/accounts";
import { accountMay } from "@mortgage/core/loan/rights";
import { DAY, HOUR, MINUTE } from "@mortgage/core/time/days";
import type { FastifyRequest } from "fastify";
import { checkCode, mailCode, spendCode } from "../../accounts/codes";
import { saveLender } from "../../accounts/lender";
import { addOfficer, HAS_OFFICER, setupToken } from "../../accounts/officers";
import { passwordFits } from "../../accounts/passwords";
import { authenticatorOf } from "../../accounts/secondStep/authenticator";
import {
    endSession,
    endSessions,
    holderOfTicket,
    issueTicket,
    startSession,
    type FirstStep,
} from "../../accounts/sessions";
import type { UserRow } from "../../accounts/tables";
import { createUser, userByEmail } from "../../accounts/users";
import type { Api } from "../../http/call";
import { clientAddress } from "../../http/clientAddress";
import { isExposed } from "../../http/exposure";
import { replayKey } from "../../http/replays";
import { inviteeOf } from "../../loan/invite";
import { findInvite } from "../../partners/invites";
import { countAttempt, refundAttempt, type AttemptLimit } from "../../platform/attempts";
import { Refusal } from "../../platform/errors";
import { newToken } from "../../platform/ids";
import { transact, type Services, type Tx } from "../../platform/services";
import { claimValue } from "../../platform/storedValues";
import { redeemInvite } from "./invites";

const CODES_IN_A_ROW: AttemptLimit = { name: "codes", most: 10, window: 15 * MINUTE };
const CODES_A_DAY: AttemptLimit = { name: "codes a day", most: 30, window: DAY };
const CODES_FROM_ADDRESS: AttemptLimit = { name: "codes from", most: 1000, window: HOUR };
const FAILURES_FROM_ADDRESS: AttemptLimit = {
    name: "failures from",
    most: 300,
    window: 15 * MINUTE,
};

function secondStepRequired(ticket: string): Refusal {
    const message =
        "Staff also need a code from an authenticator app. If you are not asked for one, update this app.";
    return Object.assign(new Refusal(403, "second_step_required", message), { ticket });
}

/** The ticket for a request. A repeat has the same one, and gets it again though its code is spent. */
async function ticketFor(services: Services, request: FastifyRequest): Promise<string> {
    const replay = replayKey(services, request, null);
    if (!replay) return newToken();
    const ticket = services.cipher.digest("ticket", replay);
    if (await holderOfTicket(services, ticket)) throw secondStepRequired(ticket);
    return ticket;
}

/** Signs in whom `admit` gives. With a ticket, that is all that they get until the second step. */
async function finishFirstStep(
    services: Services,
    {
        by,
        ticket,
        commit,
    }: {
        by: FirstStep;
        ticket?: string;
        commit: (work: (tx: Tx) => Promise<Session>) => Promise<Session>;
    },
    admit: (tx: Tx) => Promise<UserRow>,
): Promise<Session> {
    if (!ticket) return commit(async (tx) => startSession(tx, await admit(tx), by));
    await transact(services, async (tx) => issueTicket(tx, ticket, await admit(tx), by));
    throw secondStepRequired(ticket);
}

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
        const ticket = await ticketFor(ctx, request);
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

        const needsStep =
            known &&
            accountMay(known, "lend") &&
            (isExposed(ctx.settings, request) || (await authenticatorOf(ctx.db, known.id)));
        const by = code ? "code" : "password";

        return finishFirstStep(
            ctx,
            { by, ticket: needsStep ? ticket : undefined, commit },
            async (tx) => {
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
                return invite ? redeemInvite(tx, user.id, invite) : user;
            },
        );
    });

    api.on("POST /auth/sign-out", async (tx, { body }) => {
        if (body.everywhere) await endSessions(tx, tx.user.id);
        else await endSession(tx, tx.user.tokenHash);
        return { ok: true };
    });

    api.on("POST /auth/revoke", async (tx, { body }) => {
        await endSession(tx, Buffer.from(body.tokenHash, "hex").toString("base64url"));
        return { ok: true };
    });

    api.staged("POST /setup", async (ctx, { body, request, commit }) => {
        const ticket = isExposed(ctx.settings, request) ? await ticketFor(ctx, request) : undefined;
        return finishFirstStep(ctx, { by: "password", ticket, commit }, async (tx) => {
            const genuine = tx.cipher.digest(body.token) === tx.cipher.digest(setupToken(tx));
            if (!genuine || !(await claimValue(tx.db, HAS_OFFICER, true))) {
                throw new Refusal(
                    403,
                    "setup_closed",
                    "This set-up link is wrong or has been used. Sign in instead.",
                );
            }
            await saveLender(tx.db, body.lender);
            return addOfficer(tx, body.officer);
        });
    });
}
