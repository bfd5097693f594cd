import { formatInviteCode } from "@mortgage/core/loan/invites";
import { tell } from "../../events/publish";
import type { Api, SignedIn } from "../../http/call";
import { conflict, Refusal } from "../../platform/errors";
import { transact, type Services } from "../../platform/services";
import { endSession, holderOfTicket, isRecent, startSession } from "../sessions";
import {
    authenticatorOf,
    checkSecondStep,
    newRecoveryCodes,
    saveRecoveryCodes,
} from "./authenticator";
import { dropEnrolment, enrolmentOf, finishEnrolment, startEnrolment } from "./enrolment";

async function openTicket(services: Services, ticket: string): Promise<SignedIn> {
    const user = await holderOfTicket(services, ticket);
    if (user) return user;
    throw new Refusal(410, "second_step_expired", "That sign-in has ended. Please sign in again.");
}

// A reply that holds a key or recovery codes never goes through `commit`, which would keep it.
export function secondStepRoutes(api: Api): void {
    api.staged("POST /auth/second-step/enrolment", (services, { body }) =>
        transact(services, async (tx) => {
            const user = await openTicket(tx, body.ticket);
            if (await authenticatorOf(tx.db, user.id)) return { enrolment: null };
            await startEnrolment(tx, user);
            return { enrolment: await enrolmentOf(tx, user) };
        }),
    );

    api.staged("POST /auth/second-step", async (services, { body: { ticket, code }, commit }) => {
        const user = await openTicket(services, ticket);
        const authenticator = await authenticatorOf(services.db, user.id);
        const spend = authenticator && (await checkSecondStep(services, authenticator, code));
        return commit(async (tx) => {
            await (spend ? spend(tx) : finishEnrolment(tx, user, code));
            await endSession(tx, (await openTicket(tx, ticket)).tokenHash);
            return startSession(tx, user, user.provedAt ? "code" : "password", tx.now());
        });
    });

    api.on("GET /me/second-step", async (ctx) => {
        const { db, user } = ctx;
        const enrolled = Boolean(await authenticatorOf(db, user.id));
        const left = await db
            .selectFrom("recoveryCodes")
            .select("userId")
            .where("userId", "=", user.id)
            .execute();
        return {
            enrolled,
            recoveryCodesLeft: left.length,
            needsCode: enrolled && !isRecent(ctx, user.secondStepAt),
            enrolment: await enrolmentOf(ctx, user),
        };
    });

    api.staged("POST /me/second-step/enrolment", async (ctx, { body: { code }, commit }) => {
        const authenticator = await authenticatorOf(ctx.db, ctx.user.id);
        if (authenticator && !code && !isRecent(ctx, ctx.user.secondStepAt))
            throw new Refusal(403, "proof_required", "Confirm that it's you first.");
        const spend = authenticator && code && (await checkSecondStep(ctx, authenticator, code));
        return commit(async (tx) => {
            if (spend) await spend(tx);
            await startEnrolment(tx, tx.user);
            await tell(tx, [tx.user.id], "peopleChanged", {});
            return { ok: true };
        });
    });

    api.on("DELETE /me/second-step/enrolment", async (tx) => {
        await dropEnrolment(tx, tx.user.tokenHash);
        await tell(tx, [tx.user.id], "peopleChanged", {});
        return { ok: true };
    });

    api.on("PUT /me/second-step", async (tx, { body }) => {
        await finishEnrolment(tx, tx.user, body.code);
        await tx.db
            .updateTable("sessions")
            .set({ secondStepAt: tx.now() })
            .where("tokenHash", "=", tx.user.tokenHash)
            .execute();
        return { ok: true };
    });

    // It takes the app's code, so whoever loses this reply still has a way in.
    api.staged("POST /me/recovery-codes", async (ctx, { body }) => {
        const { id } = ctx.user;
        const authenticator = await authenticatorOf(ctx.db, id);
        if (!authenticator) throw conflict("not_enrolled", "Set up an authenticator app first.");
        const spend = await checkSecondStep(ctx, authenticator, body.code);
        const codes = newRecoveryCodes();
        await transact(ctx, (tx) => spend(tx).then(() => saveRecoveryCodes(tx, id, codes)), id);
        return { recoveryCodes: codes.map(formatInviteCode) };
    });
}
