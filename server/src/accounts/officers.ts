import { OPEN_STATUSES } from "@mortgage/core/loan/status";
import { accountMay, isLicensed } from "@mortgage/core/loan/rights";
import { MINUTE } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { broadcast, EVERYONE, WITHOUT_OFFICER } from "../events/publish";
import type { Db, Tables } from "../platform/database/types";
import { conflict, Refusal } from "../platform/errors";
import type { Job } from "../platform/jobs";
import { lockValue, readValue, writeValue } from "../platform/storedValues";
import { locksRows, transact, type Services, type Tx } from "../platform/services";
import type { UserRow } from "./tables";
import { activeUser, createUser, lockUser, personOn, updateUser, userByEmail } from "./users";

export const HAS_OFFICER = "hasOfficer";
const LEAST_BUSY = "leastBusyOfficer";
const HOLDER_NAMES = { borrower: "a borrower", agent: "an agent", officer: "one of the staff" };

export function setupToken({ cipher }: Services): string {
    return cipher.digest("set-up link");
}

/** The link that creates the first officer, for as long as there has been none. */
export async function setupLink(services: Services): Promise<string | undefined> {
    if (await readValue(services.db, HAS_OFFICER)) return undefined;
    return `${services.publicUrl()}/app/setup?token=${setupToken(services)}`;
}

/** Changes to the staff happen one at a time, so that two who manage it cannot both go. */
export async function lockStaff({ db }: Tx): Promise<void> {
    await lockValue(db, HAS_OFFICER, true);
}

export function activeStaff(db: Db): SelectQueryBuilder<Tables, "users", UserRow> {
    return db
        .selectFrom("users")
        .selectAll()
        .where("role", "=", "officer")
        .where("removedAt", "is", null);
}

function licensedStaff(db: Db): SelectQueryBuilder<Tables, "users", UserRow> {
    return activeStaff(db).where("nmls", "is not", null);
}

export function removalsUnderWay(
    db: Db,
): SelectQueryBuilder<Tables, "teamChanges", Tables["teamChanges"]> {
    return db.selectFrom("teamChanges").selectAll().where("kind", "=", "removal").orderBy("id");
}

/** If nobody manages the staff, this loan officer now does. */
export async function keepStaffManaged(tx: Tx, officer: UserRow | undefined): Promise<void> {
    const managed = await activeStaff(tx.db).where("managesStaff", "=", 1).executeTakeFirst();
    if (officer && isLicensed(officer) && !managed)
        await updateUser(tx, officer.id, { managesStaff: 1 });
}

/** Adds an officer or, with no NMLS id, a processor. One who was removed comes back. */
export async function addOfficer(
    tx: Tx,
    given: { name: string; email: string; nmls?: string | null; phone?: string | null },
): Promise<UserRow> {
    const { name, email, phone, nmls = null } = given;
    const details = { name, email, phone, nmls };
    await lockStaff(tx);
    if (!nmls && !(await licensedStaff(tx.db).limit(1).executeTakeFirst()))
        throw conflict("no_officer", "Add a loan officer before the first processor.");
    const known = await userByEmail(tx.db, email);
    if (known && !(accountMay(known, "lend") && known.removedAt)) {
        const message = `That address already belongs to ${HOLDER_NAMES[known.role]}.`;
        throw new Refusal(409, "email_taken", message, { email: message });
    }
    if (known && (await removalsUnderWay(tx.db).where("officerId", "=", known.id).execute())[0])
        throw conflict("being_removed", "Their loans are still being handed over. Try again soon.");
    const added = await (known
        ? updateUser(tx, known.id, { ...details, removedAt: null })
        : createUser(tx, { ...details, role: "officer" }));
    await keepStaffManaged(tx, added);
    await broadcast(tx, EVERYONE, "peopleChanged", {});
    return personOn(tx.db, added.id);
}

export function leastBusyOfficer(db: Db): Promise<UserRow | undefined> {
    return licensedStaff(db)
        .orderBy((eb) =>
            eb
                .selectFrom("loanMembers")
                .select(eb.fn.countAll().as("open"))
                .whereRef("userId", "=", "users.id")
                .where("part", "=", "officer")
                .where("leftAt", "is", null)
                .where("status", "in", OPEN_STATUSES),
        )
        .orderBy("id")
        .limit(1)
        .executeTakeFirst();
}

/** Whoever has no officer yet is shown the least busy one, so their screens follow who that is. */
export const suggestedOfficer: Job = {
    name: "announce the least busy officer",
    every: MINUTE,
    async run(services) {
        const officer = await leastBusyOfficer(services.db);
        if (!officer || officer.id === (await readValue(services.db, LEAST_BUSY))) return;
        await transact(services, async (tx) => {
            await writeValue(tx.db, LEAST_BUSY, officer.id);
            await broadcast(tx, WITHOUT_OFFICER, "peopleChanged", {});
        });
    },
};

/** The user's own officer, else their agent's active partner, else the one with the fewest open loans. */
export async function officerFor(db: Db, user: UserRow): Promise<UserRow | undefined> {
    return (
        (await activeUser(db, user.officerId)) ??
        (await activeUser(db, (await activeUser(db, user.agentId))?.officerId ?? null)) ??
        leastBusyOfficer(db)
    );
}

/**
 * Whether a locked borrower can go to this officer, who then cannot be removed until the
 * transaction ends. A removal waits for the officer's own borrowers, so they need no such hold.
 */
export async function holdOfficer(
    tx: Tx,
    borrower: UserRow | undefined,
    officerId: string,
): Promise<boolean> {
    const officer = await tx.db
        .selectFrom("users")
        .select("removedAt")
        .where("id", "=", officerId)
        .$if(locksRows(tx) && borrower?.officerId !== officerId, (query) => query.forShare())
        .executeTakeFirstOrThrow();
    return officer.removedAt === null;
}

/** Locks an officer and their borrowers, so that none of their loans starts or moves meanwhile. */
export async function lockClients(tx: Tx, officerId: string): Promise<{ id: string }[]> {
    await lockUser(tx, officerId);
    return tx.db
        .selectFrom("users")
        .select("id")
        .where("officerId", "=", officerId)
        .where("role", "=", "borrower")
        .orderBy("id")
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .execute();
}
