import { accountMay } from "@mortgage/core/loan/rights";
import { holdOfficer } from "../../accounts/officers";
import type { UserRow } from "../../accounts/tables";
import { activeUser, updateUser } from "../../accounts/users";
import { tell } from "../../events/publish";
import { recordEvent } from "../../loan/events";
import { lockBorrowers, openLoanOf, openPlaceOf } from "../../loan/members";
import { setOfficer } from "../../loan/teammates";
import { conflict } from "../../platform/errors";
import type { Services, Tx } from "../../platform/services";
import { followOfficer } from "../coBorrower/seat";
import { changeAgent } from "./sharing";

interface OfficerOffer {
    /** The borrower's present officer, whom they leave only by agreeing to. */
    from?: UserRow;
    to: UserRow;
}

/** The officer whom an invite brings: its sender, or an agent's partner. A submitted loan stays put. */
export async function officerOffer(
    { db }: Services,
    borrower: UserRow,
    sender: UserRow,
): Promise<OfficerOffer | undefined> {
    const to = await activeUser(db, accountMay(sender, "lend") ? sender.id : sender.officerId);
    if (!to || to.id === borrower.officerId) return undefined;
    const open = await openPlaceOf(db, borrower.id);
    if (open && (open.status !== "draft" || open.part !== "borrower")) return undefined;
    return { from: await activeUser(db, borrower.officerId), to };
}

/** Moves a locked borrower, with their draft and its thread. */
async function moveToOfficer(tx: Tx, borrower: UserRow, officer: UserRow): Promise<UserRow> {
    if (!(await holdOfficer(tx, borrower, officer.id))) return borrower;
    const place = await openPlaceOf(tx.db, borrower.id);
    if (place) await lockBorrowers(tx, place.loanId);
    const open = await openLoanOf(tx, borrower.id);
    if (open) {
        if (open.status !== "draft") return borrower;
        await setOfficer(tx, open, officer.id);
        await followOfficer(tx, open);
        await recordEvent(tx, open, "movedByInvite", { name: officer.name });
    }
    await tell(tx, [borrower.officerId], "clientMovedAway", { name: borrower.name }, borrower.id);
    return updateUser(tx, borrower.id, { officerId: officer.id });
}

/** The first borrower chooses a loan's agent and officer, so nobody else's invite is for its co-borrower. */
async function checkIsTheirChoice(tx: Tx, borrower: UserRow, sender: UserRow): Promise<void> {
    const place = await openPlaceOf(tx.db, borrower.id);
    const loan = place?.part === "coBorrower" && (await openLoanOf(tx, borrower.id));
    if (!loan || loan.members.some(({ userId }) => userId === sender.id)) return;
    throw conflict(
        "invite_not_yours",
        `${loan.borrowerName} chooses the agent and officer for your loan. Pass this code on to them.`,
    );
}

/** Links a locked borrower to whoever invited them. `moveTo` is the officer whom they agreed to move to. */
export async function linkClient(
    tx: Tx,
    borrower: UserRow,
    sender: UserRow,
    moveTo?: string,
): Promise<UserRow> {
    const { id, name } = borrower;
    await checkIsTheirChoice(tx, borrower, sender);
    await tell(tx, [sender.id], "clientJoined", { name }, id);
    const offer = await officerOffer(tx, borrower, sender);
    const isAgreed = offer && (!offer.from || offer.to.id === moveTo);
    const linked = isAgreed ? await moveToOfficer(tx, borrower, offer.to) : borrower;
    if (accountMay(sender, "refer")) {
        if (borrower.officerId && linked.officerId !== borrower.officerId)
            await tell(tx, [linked.officerId], "clientMovedIn", { name }, id);
        return changeAgent(tx, linked, sender);
    }
    if (linked.officerId === sender.id) return linked;
    if (offer?.from && !isAgreed) {
        throw conflict(
            "invite_changes_officer",
            `Your loan officer is ${offer.from.name}. Open the invite while signed in to move to ${sender.name}.`,
        );
    }
    throw conflict(
        "invite_other_officer",
        `Your loan is already with another officer. Ask them to hand it to ${sender.name}.`,
    );
}
