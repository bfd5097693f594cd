import { accountMay } from "@mortgage/core/loan/rights";
import { holdOfficer } from "../accounts/officers";
import type { UserRow } from "../accounts/tables";
import { personOn, updateUser } from "../accounts/users";
import { tell } from "../events/publish";
import { recordEvent } from "../loan/events";
import { openLoanOf, setMember } from "../loan/members";
import { holderOf } from "../loan/store";
import { conflict } from "../platform/errors";
import type { Tx } from "../platform/services";
import { changeAgent } from "./sharing";

async function invitedByOwnOfficer(tx: Tx, borrower: UserRow): Promise<boolean> {
    const invite = await tx.db
        .selectFrom("invites")
        .select("id")
        .where("usedBy", "=", borrower.id)
        .where("fromUserId", "=", borrower.officerId ?? "")
        .where("kind", "=", "client")
        .executeTakeFirst();
    return invite !== undefined;
}

/** Moves the borrower and their draft to an officer. False if a submitted loan holds them elsewhere. */
async function moveToOfficer(tx: Tx, borrower: UserRow, officerId: string): Promise<boolean> {
    const open = await openLoanOf(tx, borrower.id);
    if (open && holderOf(open, "officer") !== officerId) {
        if (open.status !== "draft") return false;
        await setMember(tx, open, "officer", officerId);
        const { name } = await personOn(tx.db, officerId);
        await recordEvent(tx, open, "movedByInvite", { name });
    }
    Object.assign(borrower, await updateUser(tx, borrower.id, { officerId }));
    return true;
}

/** Links a locked borrower to the agent or officer who invited them. */
export async function linkClient(tx: Tx, borrower: UserRow, sender: UserRow): Promise<UserRow> {
    await tell(tx, [sender.id], "clientJoined", { name: borrower.name }, borrower.id);
    if (accountMay(sender, "refer")) {
        const partnerId = !(await invitedByOwnOfficer(tx, borrower)) && sender.officerId;
        if (partnerId && (await holdOfficer(tx, borrower, partnerId))) {
            await moveToOfficer(tx, borrower, partnerId);
        }
        return changeAgent(tx, borrower, sender);
    }
    if (await moveToOfficer(tx, borrower, sender.id)) return borrower;
    throw conflict(
        "invite_other_officer",
        `Your loan is already with another officer. Ask them to hand it to ${sender.name}.`,
    );
}
