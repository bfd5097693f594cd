import type { Invitation } from "@mortgage/core/api/coBorrower";
import { formatInviteCode } from "@mortgage/core/loan/invites";
import { isSameMailbox } from "@mortgage/core/text/mailbox";
import { DAY, formatDay } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import type { UserRow } from "../accounts/tables";
import { personOn } from "../accounts/users";
import { dropInvite, inviteOf, tellAddress, type Invitee } from "../loan/invite";
import { placesOf } from "../loan/members";
import { holderOf, type LoanRecord } from "../loan/store";
import { countAttempt, type AttemptLimit } from "../platform/attempts";
import { queueMail } from "../platform/mail";
import type { Services, Tx } from "../platform/services";
import { insertInvite, presentInvite } from "./invites";
import type { InviteRow } from "./tables";

const MAILS: AttemptLimit = { name: "co-borrower invites", most: 20, window: DAY };

export function hashOfAddress({ cipher }: Services, email: string): string {
    return cipher.digest("co-borrower", email);
}

export async function stillWorks(services: Services, invite: InviteRow): Promise<boolean> {
    return !invite.usedBy && !invite.cancelledAt && invite.lastDay >= (await lenderToday(services));
}

/** It is from the borrower whoever sends it, so that it outlasts a change of officer. */
export async function replaceInvite(
    tx: Tx,
    loan: LoanRecord,
    invitee: Invitee,
): Promise<InviteRow> {
    await dropInvite(tx, loan);
    await tellAddress(tx, invitee.email);
    const about = { ...invitee, fromName: loan.borrowerName };
    return insertInvite(tx, about, {
        kind: "coBorrower",
        fromUserId: holderOf(loan, "borrower"),
        loanId: loan.id,
        emailHash: hashOfAddress(tx, invitee.email),
    });
}

/** The invite that works for this address now, if any. */
export async function inviteFor(
    services: Services,
    loanId: string,
    email: string,
): Promise<InviteRow | undefined> {
    const invite = await inviteOf(services, loanId);
    const isTheirs = invite?.emailHash === hashOfAddress(services, email);
    return invite && isTheirs && (await stillWorks(services, invite)) ? invite : undefined;
}

export function countInvite(tx: Tx, loan: LoanRecord): Promise<void> {
    return countAttempt(tx, MAILS, holderOf(loan, "borrower"));
}

/** Mails the code that works for this address, or a new one. An event must follow. */
export async function mailInvite(tx: Tx, loan: LoanRecord, invitee: Invitee): Promise<void> {
    const invite =
        (await inviteFor(tx, loan.id, invitee.email)) ?? (await replaceInvite(tx, loan, invitee));
    const { code, link } = presentInvite(tx, invite);
    const lender = await loadLender(tx.db);
    const text =
        `${loan.borrowerName} has named you as co-borrower on a home loan with ${lender.name}.\n\n` +
        `To join it, open this link and sign in with this e-mail address:\n${link}\n\n` +
        `Or enter the code ${formatInviteCode(code)} in the app. It works through ${formatDay(invite.lastDay)}.\n` +
        "If this is not meant for you, you can ignore it.\n";
    const subject = `Join your home loan with ${lender.name}`;
    await queueMail(tx, { to: invitee.email, subject, text });
}

/** Nobody chose to let this address in, and it may be mistyped: so no code, and no name. */
export async function mailListed(tx: Tx, email: string): Promise<void> {
    await tellAddress(tx, email);
    const lender = await loadLender(tx.db);
    const text =
        `A home loan application with ${lender.name} gives this address for its co-borrower.\n\n` +
        `To follow the loan, sign in as a borrower with this e-mail address, and confirm your date of birth:\n${tx.publicUrl()}/app/\n\n` +
        "If this is not meant for you, you can ignore it.\n";
    await queueMail(tx, { to: email, subject: `Follow your home loan with ${lender.name}`, text });
}

/** The loans that invite this user's address, then those that only list it. */
export async function invitationsOf(services: Services, user: UserRow): Promise<Invitation[]> {
    const { db, cipher } = services;
    const hash = hashOfAddress(services, user.email);
    const invites = await db
        .selectFrom("invites")
        .selectAll()
        .where("emailHash", "=", hash)
        .orderBy("id", "desc")
        .execute();
    const found: Invitation[] = [];
    for (const invite of invites) {
        if (!(await stillWorks(services, invite))) continue;
        const { fromName } = cipher.open<{ fromName: string }>(invite.sealed, invite.id);
        found.push({ loanId: invite.loanId!, fromName });
    }
    const listed = await db
        .selectFrom("loans")
        .select("id")
        .where("listedEmailHash", "=", hash)
        .where("id", "not in", placesOf(db, user.id).select("loanId"))
        .orderBy("id", "desc")
        .execute();
    const uninvited = listed.filter(({ id }) => !found.some(({ loanId }) => loanId === id));
    return [...found, ...uninvited.map(({ id }) => ({ loanId: id, fromName: null }))];
}

/** Whether mail to this address reaches the first borrower, who could then sign in as the second. */
export async function isBorrowersMailbox(
    { db }: Services,
    loan: LoanRecord,
    email: string,
): Promise<boolean> {
    return isSameMailbox(email, (await personOn(db, holderOf(loan, "borrower"))).email);
}
