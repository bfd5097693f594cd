import type { Application } from "@mortgage/core/loan/application/schema";
import { isFinal } from "@mortgage/core/loan/status";
import { updateUser } from "../../accounts/users";
import { withPartState } from "../../application/parts";
import { readSteps, writeStep } from "../../application/store";
import { releaseConditions } from "../../conditions/checklist";
import { cancelCoBorrowerRequests } from "../../documents/sending";
import { tell } from "../../events/publish";
import { nextVersion, recordEvent } from "../../loan/events";
import { setMember, setSharing } from "../../loan/members";
import { holderOf, updateLoan, type LoanRecord } from "../../loan/store";
import { dropInvite, tellAddress } from "../../loan/invite";
import {
    hashOfAddress,
    inviteFor,
    isBorrowersMailbox,
    mailListed,
} from "../../partners/coBorrowerInvites";
import type { Tx } from "../../platform/services";

/** An open loan's officer is its co-borrower's too, for their card and their news. */
export async function followOfficer(tx: Tx, loan: LoanRecord): Promise<void> {
    const userId = holderOf(loan, "coBorrower");
    if (userId && !isFinal(loan.status))
        await updateUser(tx, userId, { officerId: holderOf(loan, "officer") });
}

async function hasSentAnything({ db }: Tx, loan: LoanRecord, userId: string): Promise<boolean> {
    const files = db
        .selectFrom("documents")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("notice", "is", null)
        .where("uploaderId", "=", userId);
    const messages = db
        .selectFrom("messages")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("senderId", "=", userId);
    return Boolean(await files.unionAll(messages).limit(1).executeTakeFirst());
}

/**
 * Ends the invite, and takes off the account that joined by it. The thread and files so far close to
 * whoever comes next, unless the wrong account had joined and sent nothing. An event must follow.
 */
export async function unseat(
    tx: Tx,
    loan: LoanRecord,
    { discarded = false, byMistake = false } = {},
): Promise<void> {
    await dropInvite(tx, loan);
    const leaver = loan.members.find(({ part }) => part === "coBorrower");
    if (!leaver) return;
    // Their "no" outlives them, or their going would start the sharing with nobody asked.
    if (!leaver.shares) await setSharing(tx, loan, holderOf(loan, "borrower"), false);
    await setMember(tx, loan, "coBorrower", null);
    if (!byMistake || (await hasSentAnything(tx, loan, leaver.userId)))
        await updateLoan(tx, loan, { formerTimeEnd: nextVersion(loan) });
    if (leaver.userId === tx.actorId) return;
    await tell(tx, [leaver.userId], "takenOffLoan", { discarded }, leaver.userId);
}

/** Takes the co-borrower off a draft, with their own part of its answers. */
export async function removeFromDraft(tx: Tx, draft: LoanRecord): Promise<void> {
    const leaves = holderOf(draft, "coBorrower") === tx.actorId;
    await unseat(tx, draft);
    for (const saved of await readSteps(tx, draft.id)) {
        if (!saved.payload.coBorrower) continue;
        const payload = { ...saved.payload, coBorrower: null };
        const blank = {
            complete: false,
            revision: saved.revision + 1,
            signedAt: undefined,
            signer: undefined,
            told: [],
        };
        await writeStep(tx, {
            ...withPartState(saved, "coBorrower", { ...blank, edit: undefined }),
            payload,
        });
    }
    await recordEvent(tx, draft, leaves ? "coBorrowerLeft" : "coBorrowerRemoved", {});
}

/** The co-borrower's disclosures and intent to proceed count for nobody else. */
export async function forgetDisclosures(
    tx: Tx,
    loan: LoanRecord,
    which: "all" | "inApp",
): Promise<void> {
    for (const table of ["disclosures", "intents"] as const)
        await tx.db
            .deleteFrom(table)
            .where("loanId", "=", loan.id)
            .where("who", "=", "coBorrower")
            .$if(which === "inApp", (query) => query.where("by", "=", "app"))
            .execute();
}

/** What the borrower has confirmed now waits for nobody. */
async function settleReceipts({ db }: Tx, loan: LoanRecord): Promise<void> {
    const receipts = db.selectFrom("receipts").where("userId", "=", holderOf(loan, "borrower"));
    await db
        .updateTable("documents")
        .set((eb) => ({
            status: "accepted",
            acknowledgedAt: receipts.select("at").where("documentId", "=", eb.ref("documents.id")),
        }))
        .where("loanId", "=", loan.id)
        .where("acknowledgedAt", "is", null)
        .where("id", "in", receipts.select("documentId"))
        .execute();
}

/**
 * Makes the co-borrower's place follow the application, at Submit and with each amendment, before
 * the conditions do. One who has no invite is told at the listed address. An event must follow.
 */
export async function followCoBorrower(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
    before?: Application,
): Promise<void> {
    const [named, was] = [application.people.coBorrower, before?.people.coBorrower];
    if (before && named?.email === was?.email) return;
    if (was) await tellAddress(tx, was.email);
    if (!named) {
        await unseat(tx, loan);
        await updateLoan(tx, loan, { listedEmailHash: null });
        if (!was) return;
        await updateLoan(tx, loan, { formerTimeEnd: nextVersion(loan) });
        await forgetDisclosures(tx, loan, "all");
        await cancelCoBorrowerRequests(tx, loan);
        await settleReceipts(tx, loan);
        await releaseConditions(tx, loan, "coBorrower");
    } else if (!holderOf(loan, "coBorrower")) {
        const { email } = named;
        await updateLoan(tx, loan, { listedEmailHash: hashOfAddress(tx, email) });
        // Two who share an address need another for the second sign-in, which the borrower gives.
        const isOwn = await isBorrowersMailbox(tx, loan, email);
        if (await inviteFor(tx, loan.id, email)) return;
        if (!isOwn || (was && (await inviteFor(tx, loan.id, was.email))))
            await dropInvite(tx, loan);
        if (!isOwn) await mailListed(tx, email);
    }
}
