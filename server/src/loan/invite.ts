import { userByEmail } from "../accounts/users";
import { tell } from "../events/publish";
import type { Tables } from "../platform/database/types";
import type { Services, Tx } from "../platform/services";
import type { LoanRecord } from "./store";

type InviteRow = Tables["invites"];

export interface Invitee {
    name: string;
    email: string;
}

/** A loan has one invite at most, for its co-borrower. */
export function inviteOf({ db }: Services, loanId: string): Promise<InviteRow | undefined> {
    return db.selectFrom("invites").selectAll().where("loanId", "=", loanId).executeTakeFirst();
}

export function inviteeOf({ cipher }: Services, { id, sealed }: InviteRow): Invitee {
    const { name, email } = cipher.open<Invitee>(sealed, id);
    return { name, email };
}

/** Whoever has an account with this address finds their invitations changed. */
export async function tellAddress(tx: Tx, email: string): Promise<void> {
    await tell(tx, [(await userByEmail(tx.db, email))?.id ?? null], "invitesChanged", {});
}

/** Ends a locked loan's invite. Its row stays, without the person, so that the code can say why. */
export async function dropInvite(tx: Tx, loan: LoanRecord): Promise<boolean> {
    const invite = await inviteOf(tx, loan.id);
    if (!invite) return false;
    await tellAddress(tx, inviteeOf(tx, invite).email);
    await tx.db
        .updateTable("invites")
        .set({ cancelledAt: tx.now(), sealed: "", loanId: null, emailHash: null })
        .where("id", "=", invite.id)
        .execute();
    return true;
}
