import { OPEN_STATUSES } from "@mortgage/core/loan/status";
import { accountMay } from "@mortgage/core/loan/rights";
import { MINUTE } from "@mortgage/core/time/days";
import { broadcast, EVERYONE, WITHOUT_OFFICER } from "../events/publish";
import type { Db } from "../platform/database/types";
import { conflict } from "../platform/errors";
import type { Job } from "../platform/jobs";
import { claimValue, readValue, writeValue } from "../platform/storedValues";
import { locksRows, transact, type Services, type Tx } from "../platform/services";
import type { UserRow } from "./tables";
import { activeUser, createUser, updateUser, userByEmail } from "./users";

export const HAS_OFFICER = "hasOfficer";
const LEAST_BUSY = "leastBusyOfficer";

export function setupToken({ cipher }: Services): string {
    return cipher.digest("set-up link");
}

/** The link that creates the first officer, for as long as there has been none. */
export async function setupLink(services: Services): Promise<string | undefined> {
    if (await readValue(services.db, HAS_OFFICER)) return undefined;
    return `${services.publicUrl()}/app/setup?token=${setupToken(services)}`;
}

/** Adds an officer, or brings back one who was removed. */
export async function addOfficer(
    tx: Tx,
    details: { name: string; email: string; nmls: string; phone?: string | null },
): Promise<UserRow> {
    await claimValue(tx.db, HAS_OFFICER, true);
    const known = await userByEmail(tx.db, details.email);
    if (!known) {
        const officer = await createUser(tx, { ...details, role: "officer" });
        await broadcast(tx, EVERYONE, "peopleChanged", {});
        return officer;
    }
    if (accountMay(known, "lend") && known.removedAt)
        return updateUser(tx, known.id, { ...details, removedAt: null });
    throw conflict(
        "email_taken",
        `That address already belongs to ${/^[aeiou]/.test(known.role) ? "an" : "a"} ${known.role}.`,
    );
}

export function leastBusyOfficer(db: Db): Promise<UserRow | undefined> {
    return db
        .selectFrom("users")
        .selectAll()
        .where("role", "=", "officer")
        .where("removedAt", "is", null)
        .orderBy((eb) =>
            eb
                .selectFrom("loanMembers")
                .select(eb.fn.countAll().as("open"))
                .whereRef("userId", "=", "users.id")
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
export async function holdOfficer(tx: Tx, borrower: UserRow, officerId: string): Promise<boolean> {
    const officer = await tx.db
        .selectFrom("users")
        .select("removedAt")
        .where("id", "=", officerId)
        .$if(locksRows(tx) && borrower.officerId !== officerId, (query) => query.forShare())
        .executeTakeFirstOrThrow();
    return officer.removedAt === null;
}
