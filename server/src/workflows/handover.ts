import { isFinal } from "@mortgage/core/loan/status";
import { openLoanToChange } from "../loan/access";
import { holdOfficer, leastBusyOfficer } from "../accounts/officers";
import { endSessions } from "../accounts/sessions";
import type { UserRow } from "../accounts/tables";
import { activeUser, lockUser, updateUser, userByEmail } from "../accounts/users";
import type { Api } from "../http/call";
import { accessChanged, accessEnded, notifyLoan } from "../notifications/notify";
import { releasePartners } from "./release";
import { CommandError, invalidField, notFound } from "../platform/errors";
import { locksRows, type Tx } from "../platform/services";
import { recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";

async function handOver(tx: Tx, loan: LoanRow, heir: UserRow): Promise<void> {
    await accessEnded(tx, loan.officerId, loan.id);
    await updateLoan(tx, loan, { officerId: heir.id });
    await recordChange(tx, loan.id, `Handed the loan to ${heir.name}`);
    accessChanged(tx, heir.id);
    notifyLoan(
        tx,
        loan,
        { type: "milestone", refId: loan.id },
        {
            borrower: { title: `${heir.name} is now your loan officer` },
            agent: { title: `${heir.name} is now the loan officer`, body: loan.borrowerName },
            officer: { title: "A loan was handed to you", body: loan.borrowerName },
        },
    );
}

async function officerByEmail(tx: Tx, email: string): Promise<UserRow> {
    const user = await userByEmail(tx.db, email);
    if (user?.role !== "officer" || user.removedAt)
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
    await tx.db
        .updateTable("users")
        .set({ officerId: heir?.id ?? null })
        .where("officerId", "=", id)
        .where("role", "=", "borrower")
        .execute();
    const loans = await tx.db
        .selectFrom("loans")
        .selectAll()
        .where("officerId", "=", id)
        .orderBy("id")
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .execute();
    for (const loan of loans) {
        if (!heir) throw new CommandError(`${name} has loans. Add another officer to take them.`);
        if (isFinal(loan.status)) {
            await tx.db
                .updateTable("loans")
                .set({ officerId: heir.id })
                .where("id", "=", loan.id)
                .execute();
            await recordChange(tx, loan.id, `Handed the loan to ${heir.name}`);
        } else await handOver(tx, loan, heir);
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
        // Locks are taken in one order: the borrower, an officer, the loan.
        const { borrowerId } = await tx.db
            .selectFrom("loans")
            .select("borrowerId")
            .where("id", "=", params.id)
            .executeTakeFirstOrThrow(() => notFound("loan"));
        const borrower = await lockUser(tx, borrowerId);
        const heir = await activeUser(tx.db, body.officerId);
        const canTake = heir?.role === "officer" && (await holdOfficer(tx, borrower, heir.id));
        const loan = await openLoanToChange(tx, params.id, "manage");
        if (!canTake || heir.id === loan.officerId)
            throw invalidField("officerId", "Choose another loan officer.");
        await updateUser(tx, borrowerId, { officerId: heir.id });
        await handOver(tx, loan, heir);
        return { ok: true };
    });
}
