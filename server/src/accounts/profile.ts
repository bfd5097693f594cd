import { broadcast, EVERYONE } from "../events/publish";
import type { Api } from "../http/call";
import { conflict, invalidField, Refusal } from "../platform/errors";
import { checkCode, spendCode } from "./codes";
import { lockValue, readValue, writeValue } from "../platform/storedValues";
import { saveLender, storedLender } from "./lender";
import { hashPassword, passwordFits } from "./passwords";
import { endSessions, isRecent } from "./sessions";
import { presentUser, updateUser } from "./users";

const LENDER_REVISION = "lenderRevision";

export function profileRoutes(api: Api): void {
    api.on("GET /me", async ({ user }) => presentUser(user));

    api.on("GET /me/password", async (ctx) => {
        const proof = ctx.user.passwordHash ? "currentPassword" : "code";
        return { needs: isRecent(ctx, ctx.user.provedAt) ? "nothing" : proof } as const;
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
            } else if (!isRecent(ctx, ctx.user.provedAt)) {
                throw new Refusal(403, "proof_required", "Confirm that it's you first.");
            }
            const passwordHash = await hashPassword(password);
            return commit(async (tx) => {
                if (code) await spendCode(tx, user.email, code);
                await endSessions(tx, user.id, user.tokenHash);
                return presentUser(await updateUser(tx, user.id, { passwordHash }));
            });
        },
    );

    api.on("GET /lender", async ({ db }) => ({
        // Read first, so that details are never older than their revision says.
        revision: (await readValue<number>(db, LENDER_REVISION)) ?? 0,
        lender: (await storedLender(db)) ?? null,
    }));

    api.on("PUT /lender", async (tx, { body: { baseRevision, ...body } }) => {
        const revision = await lockValue(tx.db, LENDER_REVISION, 0);
        if (baseRevision !== undefined && baseRevision !== revision)
            throw conflict("changed", "The lender's details have changed since you opened them.");
        await writeValue(tx.db, LENDER_REVISION, revision + 1);
        const lender = {
            ...body,
            openDays: body.openDays ?? (await storedLender(tx.db))?.openDays,
        };
        await saveLender(tx.db, lender);
        await broadcast(tx, EVERYONE, "lenderChanged", {});
        return lender;
    });
}
