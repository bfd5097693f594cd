import { accountMay } from "@mortgage/core/loan/rights";
import { endSessions } from "../../accounts/sessions";
import type { UserRow } from "../../accounts/tables";
import { lockUser, updateUser } from "../../accounts/users";
import { afterDelivery } from "../../events/deliver";
import { forget, tell } from "../../events/publish";
import type { Api, UserTx } from "../../http/call";
import { contactKey, forgetReplies } from "../../http/replays";
import { openLoanOf } from "../../loan/members";
import { isBeingAdded } from "../../loan/store";
import { conflict } from "../../platform/errors";
import type { Mail } from "../../platform/mail";
import { endAddition } from "../coBorrower/addedPlace";
import { giveUpDraft } from "../application/leaving";
import { releasePartners } from "../people/releasePartners";
import { addedToOthersLoan, outlookFor, submittedLoanCount } from "./outlook";

/** Their own notifications, and the one that told whoever invited them their name. */
async function forgetNotices(tx: UserTx): Promise<void> {
    const { db, user } = tx;
    const notices = db.selectFrom("notifications");
    const told = await notices.select("userId").where("refId", "=", user.id).execute();
    await tell(tx, [user.id, ...told.map(({ userId }) => userId)], "peopleChanged", {});
    const own = notices.select("eventId").where("userId", "=", user.id).where("type", "!=", "news");
    afterDelivery(tx, async () => {
        await db.deleteFrom("events").where("loanId", "is", null).where("id", "in", own).execute();
        await db.deleteFrom("notifications").where("userId", "=", user.id).execute();
        await forget(tx, user.id);
    });
}

/** Anyone's reply about a loan that they were ever on may hold their answers, files or words. */
async function forgetKeptReplies(tx: UserTx, { id, email }: UserRow): Promise<void> {
    const everOn = tx.db.selectFrom("loanMembers").select("loanId").where("userId", "=", id);
    await forgetReplies(tx, "loanId", everOn);
    await forgetReplies(tx, "userId", [id]);
    await forgetReplies(tx, "contactId", [id, contactKey(tx, email)]);
}

/** Mail waits in the queue while the relay is down. */
async function forgetMail({ db, cipher, user }: UserTx): Promise<void> {
    for (const { id, sealed } of await db.selectFrom("mail").selectAll().execute()) {
        if (cipher.open<Mail>(sealed, id).to === user.email)
            await db.deleteFrom("mail").where("id", "=", id).execute();
    }
}

async function deleteAccount(tx: UserTx): Promise<void> {
    const { db } = tx;
    const user = await lockUser(tx, tx.user.id);
    // Locked before it is judged, so that a Submit under way is seen.
    const loan = accountMay(user, "apply") ? await openLoanOf(tx, user.id) : undefined;
    const { obstacle } = await outlookFor(tx, user);
    if (obstacle) throw conflict("loan_open", obstacle);
    const leavesTraces = await addedToOthersLoan(db, user.id);

    if (loan?.status === "draft") await giveUpDraft(tx, loan, user.id);
    if (loan && isBeingAdded(user.id, loan)) await endAddition(tx, loan);
    await releasePartners(tx, user);
    await endSessions(tx, user.id);
    await db.deleteFrom("scenarios").where("ownerId", "=", user.id).execute();
    await db.deleteFrom("savedSearches").where("ownerId", "=", user.id).execute();
    await forgetKeptReplies(tx, user);
    await forgetNotices(tx);
    await forgetMail(tx);

    const onRecord =
        accountMay(user, "refer") || leavesTraces || (await submittedLoanCount(db, user.id)) > 0;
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

export function deletionRoutes(api: Api): void {
    api.on("GET /me/deletion", (ctx) => outlookFor(ctx, ctx.user));

    api.on("DELETE /me", async (tx) => {
        await deleteAccount(tx);
        return { ok: true };
    });
}
