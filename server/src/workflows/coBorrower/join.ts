import type { InvitationOutlook, Joining } from "@mortgage/core/api/coBorrower";
import { CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { accountMay, membersWith, whoOf } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { DAY } from "@mortgage/core/time/days";
import type { UserRow } from "../../accounts/tables";
import { activeUser, lockUser, personOn } from "../../accounts/users";
import { setSharingTick, sharingTick } from "../../application/steps";
import type { Api, Ctx } from "../../http/call";
import { recordEvent } from "../../loan/events";
import { openPlaceOf, setMember, setSharing } from "../../loan/members";
import { holderOf, loadLoan, updateLoan, type LoanRecord } from "../../loan/store";
import { dropInvite, inviteOf, tellAddress } from "../../loan/invite";
import {
    hashOfAddress,
    invitationsOf,
    inviteFor,
    isBorrowersMailbox,
    replaceInvite,
    stillWorks,
} from "../../partners/coBorrowerInvites";
import { checkInvite, spendInvite } from "../../partners/invites";
import type { InviteRow } from "../../partners/tables";
import { countAttempt, refundAttempt, type AttemptLimit } from "../../platform/attempts";
import { conflict, invalidField, Refusal } from "../../platform/errors";
import type { Services, Tx } from "../../platform/services";
import { giveUpDraft } from "../application/leaving";
import { namedCoBorrower } from "./invite";
import { followOfficer } from "./seat";

const BIRTH_DATE_GUESSES: AttemptLimit = { name: "birth dates", most: 5, window: DAY };

const NOT_A_BORROWER =
    "This address has an agent's or the lender's account, which can't borrow. Ask for an invite to a personal address.";
const BORROWERS_MAILBOX =
    "This address reaches the first borrower. Ask for an invite to one that only you can read.";
const HAS_A_LOAN =
    "You can be on one open loan at a time. Join once yours has closed, or ask your loan officer to withdraw it.";

function noInvitation(): Refusal {
    return new Refusal(404, "invite_cancelled", "That invite no longer stands. Ask for a new one.");
}

export function checkAddress(services: Services, user: UserRow, invite: InviteRow): void {
    if (invite.emailHash === hashOfAddress(services, user.email)) return;
    throw conflict(
        "invite_other_address",
        `That invite is for another e-mail address. Sign in with the one that it was sent to, or ask for an invite to ${user.email}.`,
    );
}

/** The user's own open loan, if it is in the way of joining this one. */
async function inTheWay(
    { db }: Services,
    user: UserRow,
    loan: LoanRecord,
): ReturnType<typeof openPlaceOf> {
    return isFinal(loan.status) ? undefined : openPlaceOf(db, user.id);
}

/** The loan, if it still waits for this user. In a transaction it stays locked. */
async function invitingLoan(
    services: Services,
    user: UserRow,
    loanId: string,
): Promise<{ loan: LoanRecord; fromName: string | null }> {
    const loan = await loadLoan(services, loanId);
    const invitation = (await invitationsOf(services, user)).find((one) => one.loanId === loanId);
    if (!loan || !invitation || !(await namedCoBorrower(services, loan))) throw noInvitation();
    return { loan, fromName: invitation.fromName };
}

/** A draft asks in its last step, unless that has been filled in for them already. */
async function takesConsent(services: Services, loan: LoanRecord): Promise<boolean> {
    return (
        loan.status !== "draft" ||
        (await sharingTick(services, loan.id, "coBorrower")) !== undefined
    );
}

async function outlookOf(ctx: Ctx, loanId: string): Promise<InvitationOutlook> {
    const { loan, fromName } = await invitingLoan(ctx, ctx.user, loanId);
    const mayBorrow = accountMay(ctx.user, "apply");
    const own = mayBorrow ? await inTheWay(ctx, ctx.user, loan) : undefined;
    const hasDraft = own?.status === "draft";
    const agent = await activeUser(ctx.db, holderOf(loan, "agent"));
    return {
        ...{ loanId, fromName, hasDraft, finished: isFinal(loan.status) },
        obstacle: mayBorrow ? (own && !hasDraft ? HAS_A_LOAN : null) : NOT_A_BORROWER,
        agent:
            agent && (await takesConsent(ctx, loan))
                ? { id: agent.id, name: fromName && agent.name }
                : null,
    };
}

async function clearTheWay(
    tx: Tx,
    user: UserRow,
    loan: LoanRecord,
    { discardDraft }: Joining,
): Promise<void> {
    if (!accountMay(user, "apply")) throw conflict("invite_wrong_kind", NOT_A_BORROWER);
    if (await isBorrowersMailbox(tx, loan, user.email))
        throw conflict("invite_other_address", BORROWERS_MAILBOX);
    const place = await inTheWay(tx, user, loan);
    const own = place && (await loadLoan(tx, place.loanId));
    if (!own) return;
    if (own.status !== "draft") throw conflict("invite_loan_open", HAS_A_LOAN);
    if (!discardDraft) {
        throw conflict(
            "invite_draft_open",
            "You have a draft application of your own. Discard it to join this one, or decline.",
        );
    }
    await giveUpDraft(tx, own, user.id);
}

/** Seats a locked user, who has shown their right to it, by this invite or by their birth date. */
async function seat(tx: Tx, user: UserRow, loanId: string, joining: Joining): Promise<void> {
    const { loan } = await invitingLoan(tx, user, loanId);
    await clearTheWay(tx, user, loan, joining);
    const invite = await inviteFor(tx, loanId, user.email);
    await (invite ? spendInvite(tx, user, invite) : dropInvite(tx, loan));
    await stopOffering(tx, loan);
    await tellAddress(tx, user.email);

    const agentId = holderOf(loan, "agent");
    const agentSaw = membersWith(loan, "follow").some(({ userId }) => userId === agentId);
    const shares = Boolean(
        joining.shareWithAgent && agentId && (joining.agentId ?? agentId) === agentId,
    );
    await setMember(tx, loan, "coBorrower", user.id);
    if (loan.status !== "draft") await setSharing(tx, loan, user.id, shares);
    else if (await takesConsent(tx, loan)) await setSharingTick(tx, loan.id, "coBorrower", shares);
    await followOfficer(tx, loan);
    const wording = shares && loan.status !== "draft" ? CONSENT_VERSION : null;
    await recordEvent(tx, loan, "coBorrowerJoined", { wording, agentLost: agentSaw && !shares });
}

/** For good, since whoever has been on the loan has read the birth date. */
async function stopOffering(tx: Tx, loan: LoanRecord): Promise<void> {
    if (!loan.listedEmailHash) return;
    await updateLoan(tx, loan, { listedEmailHash: null });
    await tellAddress(tx, (await namedCoBorrower(tx, loan))!.email!);
}

/** Gives the locked user as they are afterwards. */
export async function joinByInvite(
    tx: Tx,
    user: UserRow,
    { id, loanId }: InviteRow,
    joining: Joining,
): Promise<UserRow> {
    if (loanId) await loadLoan(tx, loanId);
    const invite = await tx.db
        .selectFrom("invites")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirstOrThrow();
    await checkInvite(tx, invite);
    checkAddress(tx, user, invite);
    await seat(tx, user, invite.loanId!, joining);
    return personOn(tx.db, user.id);
}

async function checkBirthDate(ctx: Ctx, loan: LoanRecord, birthDate?: string): Promise<void> {
    if (!birthDate) throw invalidField("birthDate", "Enter your date of birth");
    const guesser = ctx.user.email + loan.id;
    await countAttempt(ctx, BIRTH_DATE_GUESSES, guesser);
    if ((await namedCoBorrower(ctx, loan))?.birthDate !== birthDate) {
        throw invalidField(
            "birthDate",
            "The application has another date. If yours is right, ask the borrower for an invite.",
        );
    }
    await refundAttempt(ctx, BIRTH_DATE_GUESSES, guesser);
}

async function decline(tx: Tx, user: UserRow, loanId: string): Promise<void> {
    const { loan } = await invitingLoan(tx, user, loanId);
    const { email } = user;
    if (loan.listedEmailHash === hashOfAddress(tx, email)) await stopOffering(tx, loan);
    const sent = await inviteOf(tx, loanId);
    const theirs = await inviteFor(tx, loanId, email);
    // The listed address was wrong, and the right one has its invite.
    if (!theirs && sent && (await stillWorks(tx, sent))) return;
    const invite = theirs ?? (await replaceInvite(tx, loan, { name: loan.coBorrowerName!, email }));
    const ended = { declinedAt: tx.now(), cancelledAt: tx.now() };
    await tx.db.updateTable("invites").set(ended).where("id", "=", invite.id).execute();
    await tellAddress(tx, email);
    await recordEvent(tx, loan, "coBorrowerDeclined", {});
}

export function joiningRoutes(api: Api): void {
    api.on("GET /me/invitations/:loanId", (ctx, { params }) => outlookOf(ctx, params.loanId));

    api.staged("POST /me/invitations/:loanId", async (ctx, { params, body, commit }) => {
        const joined = await loadLoan(ctx, params.loanId);
        if (joined && whoOf(ctx.user.id, joined) === "coBorrower") return { ok: true };
        const { loan, fromName } = await invitingLoan(ctx, ctx.user, params.loanId);
        if (!fromName) await checkBirthDate(ctx, loan, body.birthDate);
        return commit(async (tx) => {
            const user = await lockUser(tx, tx.user.id);
            // An invite that was cancelled just now must not fall back on the listed address.
            if (fromName && !(await invitingLoan(tx, user, loan.id)).fromName) throw noInvitation();
            await seat(tx, user, loan.id, body);
            return { ok: true };
        });
    });

    api.on("DELETE /me/invitations/:loanId", async (tx, { params }) => {
        await decline(tx, await lockUser(tx, tx.user.id), params.loanId);
        return { ok: true };
    });
}
