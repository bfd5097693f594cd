import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { holdOfficer, leastBusyOfficer } from "../accounts/officers";
import { endSessions } from "../accounts/sessions";
import type { UserRow } from "../accounts/tables";
import { activeUser, lockUser, updateUser, userByEmail } from "../accounts/users";
import type { Api } from "../http/call";
import { lapseLimits } from "../letters/limits";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { loansOf, lockBorrowers, setMember } from "../loan/members";
import { holderOf, type LoanRecord } from "../loan/store";
import { CommandError, invalidField, notFound } from "../platform/errors";
import type { Tx } from "../platform/services";
import { followOfficer } from "./coBorrower/seat";
import { releasePartners } from "./release";

async function handOver(tx: Tx, loan: LoanRecord, heir: UserRow): Promise<void> {
    const finished = isFinal(loan.status);
    await setMember(tx, loan, "officer", heir.id);
    await followOfficer(tx, loan);
    await recordEvent(tx, loan, "handedOver", { name: heir.name, finished });
    if (!finished) await lapseLimits(tx, loan);
}

async function officerByEmail(tx: Tx, email: string): Promise<UserRow> {
    const user = await userByEmail(tx.db, email);
    if (!user || !accountMay(user, "lend") || user.removedAt)
        throw new CommandError(`No loan officer has the address ${email}.`);
    return lockUser(tx, user.id);
}

export interface Removal {
    name: string;
    heirName?: string;
    loans: number;
}

/** Finished loans go to the heir too, so that somebody can still read them. */
export async function removeOfficer(tx: Tx, email: string, heirEmail?: string): Promise<Removal> {
    if (email === heirEmail) throw new CommandError("Name another officer with --to.");
    const officer = await officerByEmail(tx, email);
    const { id, name } = officer;
    await releasePartners(tx, officer);
    await updateUser(tx, id, { removedAt: tx.now(), passwordHash: null });
    await endSessions(tx, id);
    const heir = await (heirEmail ? officerByEmail(tx, heirEmail) : leastBusyOfficer(tx.db));
    const borrowers = await tx.db
        .selectFrom("users")
        .select("id")
        .where("officerId", "=", id)
        .where("role", "=", "borrower")
        .orderBy("id")
        .execute();
    for (const borrower of borrowers)
        await updateUser(tx, borrower.id, { officerId: heir?.id ?? null });
    const loans = await loansOf(tx, id);
    for (const loan of loans) {
        if (!heir) throw new CommandError(`${name} has loans. Add another officer to take them.`);
        await handOver(tx, loan, heir);
    }
    return { name, heirName: heir?.name, loans: loans.length };
}

export function handoverRoutes(api: Api): void {
    api.on("GET /officers", async ({ db, user }) => ({
        items: await db
            .selectFrom("users")
            .selectAll()
            .where("role", "=", "officer")
            .where("removedAt", "is", null)
            .where("id", "!=", user.id)
            .orderBy("name")
            .execute(),
        nextCursor: null,
    }));

    api.on("POST /loans/:id/handover", async (tx, { params, body }) => {
        // Locks are taken in one order: the borrowers, an officer, the loan.
        const borrower = await lockBorrowers(tx, params.id);
        if (!borrower) throw notFound("loan");
        const heir = await activeUser(tx.db, body.officerId);
        const canTake =
            heir && accountMay(heir, "lend") && (await holdOfficer(tx, borrower, heir.id));
        const loan = await openLoanToChange(tx, params.id, "manage");
        if (!canTake || heir.id === holderOf(loan, "officer"))
            throw invalidField("officerId", "Choose another loan officer.");
        await updateUser(tx, borrower.id, { officerId: heir.id });
        await handOver(tx, loan, heir);
        return { ok: true };
    });
}
