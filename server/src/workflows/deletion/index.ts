import { openLoan } from "../../loan/access";
import { endSessions } from "../../accounts/sessions";
import { lockUser, updateUser } from "../../accounts/users";
import type { Area, UserTx } from "../../http/call";
import { discardDraft } from "../leaving";
import { openLoanOf } from "../../loan/store";
import { releasePartners } from "../release";
import { conflict } from "../../platform/errors";
import { outlookFor, submittedLoanCount } from "./outlook";

async function deleteAccount(tx: UserTx): Promise<void> {
    const { db } = tx;
    const user = await lockUser(tx, tx.user.id);
    const open = await openLoanOf(db, user.id);
    // Locked before it is judged, so that a Submit under way is seen.
    const loan = open && (await openLoan(tx, open.id, "own"));
    const { obstacle } = await outlookFor(db, user);
    if (obstacle) throw conflict("loan_open", obstacle);

    if (loan?.status === "draft") await discardDraft(tx, loan);
    await releasePartners(tx, user);
    await endSessions(tx, user.id);
    await db.deleteFrom("scenarios").where("ownerId", "=", user.id).execute();
    await db.deleteFrom("savedSearches").where("ownerId", "=", user.id).execute();
    await db.deleteFrom("notifications").where("userId", "=", user.id).execute();
    // Whoever invited them was told their name.
    await db.deleteFrom("notifications").where("refId", "=", user.id).execute();

    const onRecord = user.role === "agent" || (await submittedLoanCount(db, user.id)) > 0;
    await updateUser(tx, user.id, {
        name: onRecord ? user.name : "Deleted account",
        // Frees the address for a new account. No sign-in takes an address with no dot after the @.
        email: `${user.id}@deleted`,
        phone: null,
        passwordHash: null,
        officerId: null,
        pushEnabled: 0,
        emailEnabled: 0,
        removedAt: tx.now(),
    });
}

export const deletionArea: Area = {
    routes(api) {
        api.on("GET /me/deletion", ({ db, user }) => outlookFor(db, user));

        api.on("DELETE /me", async (tx) => {
            await deleteAccount(tx);
            return { ok: true };
        });
    },
};
