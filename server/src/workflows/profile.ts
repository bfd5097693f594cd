import { MINUTE } from "@mortgage/core/time/days";
import type { Api } from "../http/call";
import { renameDraft } from "../loan/store";
import { flag } from "../platform/database/types";
import { invalidField, Refusal } from "../platform/errors";
import { checkCode, spendCode } from "../accounts/codes";
import { saveLender, storedLender } from "../accounts/lender";
import { officerFor } from "../accounts/officers";
import { hashPassword, passwordFits } from "../accounts/passwords";
import { endSessions } from "../accounts/sessions";
import { activeUser, lockUser, presentUser, updateUser } from "../accounts/users";

const PROOF_LASTS = 15 * MINUTE;

export function profileRoutes(api: Api): void {
    api.on("GET /me", async ({ user }) => presentUser(user));

    api.on("PATCH /me", async (tx, { body }) => {
        const user = await lockUser(tx, tx.user.id);
        const pushEnabled = flag(body.pushEnabled ?? user.pushEnabled);
        const emailEnabled = flag(body.emailEnabled ?? user.emailEnabled);
        const updated = await updateUser(tx, user.id, { ...body, pushEnabled, emailEnabled });
        if (body.name) await renameDraft(tx, updated);
        return presentUser(updated);
    });

    api.staged(
        "PUT /me/password",
        async (ctx, { body: { password, currentPassword, code }, commit }) => {
            const { user } = ctx;
            if (code) await checkCode(ctx, user.email, code);
            else if (currentPassword) {
                if (!(await passwordFits(ctx, user.email, user.passwordHash, currentPassword))) {
                    throw invalidField("currentPassword", "That isn't your current password.");
                }
            } else if (!user.provedAt || user.provedAt < ctx.now(-PROOF_LASTS)) {
                throw new Refusal(
                    403,
                    "proof_required",
                    "Confirm that it's you with a code sent to your e-mail.",
                );
            }
            const passwordHash = await hashPassword(password);
            return commit(async (tx) => {
                if (code) await spendCode(tx, user.email, code);
                await endSessions(tx, user.id, user.tokenHash);
                return presentUser(await updateUser(tx, user.id, { passwordHash }));
            });
        },
    );

    api.on("GET /me/team", async ({ db, user }) => ({
        officer: (user.role !== "officer" && (await officerFor(db, user))) || null,
        agent: (await activeUser(db, user.agentId)) ?? null,
    }));

    api.on("GET /lender", async ({ db }) => ({ lender: (await storedLender(db)) ?? null }));

    api.on("PUT /lender", async ({ db }, { body }) => {
        await saveLender(db, body);
        return body;
    });
}
