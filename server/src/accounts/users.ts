import type { User } from "@mortgage/core/api/accounts";
import { accountMay } from "@mortgage/core/loan/rights";
import { sql } from "kysely";
import { broadcast, EVERYONE, tell } from "../events/publish";
import type { Db } from "../platform/database/types";
import { newId } from "../platform/ids";
import { locksRows, type Tx } from "../platform/services";
import { addLead, followLeadsOf } from "./leads";
import type { UserRow } from "./tables";

export function presentUser(row: UserRow): User {
    const { id, role, name, email, phone, nmls, officerId, agentId, createdAt } = row;
    return {
        ...{ id, role, name, email, phone, nmls, officerId, agentId, createdAt },
        pushEnabled: row.pushEnabled === 1,
        emailEnabled: row.emailEnabled === 1,
        hasPassword: row.passwordHash !== null,
    };
}

/** A user whose account still stands. */
export async function activeUser(db: Db, id: string | null): Promise<UserRow | undefined> {
    if (id === null) return undefined;
    return db
        .selectFrom("users")
        .selectAll()
        .where("id", "=", id)
        .where("removedAt", "is", null)
        .executeTakeFirst();
}

export function userByEmail(db: Db, email: string): Promise<UserRow | undefined> {
    return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

/** The user as stored now, held until the transaction ends. Lock a user before their loan. */
export function lockUser(tx: Tx, id: string): Promise<UserRow> {
    return tx.db
        .selectFrom("users")
        .selectAll()
        .where("id", "=", id)
        .$if(locksRows(tx), (query) => query.forNoKeyUpdate())
        .executeTakeFirstOrThrow();
}

export type NewUser = Pick<UserRow, "role" | "name" | "email"> & Partial<UserRow>;

export async function createUser(tx: Tx, details: NewUser): Promise<UserRow> {
    const id = newId();
    const news = { newsSince: 0, newsRead: 0, newsMailed: 0 };
    await tx.db
        .insertInto("users")
        .values({
            id,
            pushEnabled: 1,
            emailEnabled: 1,
            managesStaff: 0,
            createdAt: tx.now(),
            ...news,
            ...details,
        })
        .execute();
    await addLead(tx, { id, role: details.role });
    return updateUser(tx, id, { officerId: details.officerId ?? null });
}

/** Points a user and their clients at the officer whose posts they get from now on. */
async function followOfficer({ db }: Tx, id: string): Promise<{ id: string }[]> {
    const officer = sql<
        string | null
    >`coalesce(users."officerId", (select agent."officerId" from users as agent where agent.id = users."agentId"))`;
    return db
        .updateTable("users")
        .set({
            newsFrom: officer,
            newsSince: sql`coalesce((select position from "sharedPosition"), 0)`,
        })
        .where((eb) => eb.or([eb("id", "=", id), eb("agentId", "=", id)]))
        .where(sql<boolean>`coalesce("newsFrom", '') != coalesce(${officer}, '')`)
        .returning("id")
        .execute();
}

/** Those whose screens show a user: their agent, clients and partners, and the people on their loans. */
async function peopleAround({ db }: Tx, user: UserRow): Promise<string[]> {
    const loans = db.selectFrom("loanMembers").select("loanId").where("userId", "=", user.id);
    const rows = await db
        .selectFrom("users")
        .select("id")
        .where("agentId", "=", user.id)
        .union(
            db.selectFrom("partnerships").select("officerId as id").where("agentId", "=", user.id),
        )
        .union(
            db
                .selectFrom("loanMembers")
                .select("userId as id")
                .where("loanId", "in", loans)
                .where("canTalk", "=", 1),
        )
        .execute();
    return rows.map(({ id }) => id);
}

const SHOWN_TO_OTHERS = ["name", "email", "phone", "nmls", "removedAt"] as const;

/** The one way to change a user. Every screen that shows them follows. */
export async function updateUser(tx: Tx, id: string, changes: Partial<UserRow>): Promise<UserRow> {
    const before = await lockUser(tx, id);
    await tx.db.updateTable("users").set(changes).where("id", "=", id).execute();
    const moved = "officerId" in changes || "agentId" in changes ? await followOfficer(tx, id) : [];
    const user = await personOn(tx.db, id);
    const shown = SHOWN_TO_OTHERS.some((name) => user[name] !== before[name]);
    const agents = shown || user.agentId !== before.agentId ? [before.agentId, user.agentId] : [];
    const isOfficer = accountMay(user, "lend");
    const others = shown && !isOfficer ? await peopleAround(tx, user) : [];
    await tell(tx, [id, ...agents, ...others, ...moved.map((row) => row.id)], "peopleChanged", {});
    if (shown || "officerId" in changes || "agentId" in changes) await followLeadsOf(tx, user);
    if (shown && isOfficer) await broadcast(tx, EVERYONE, "peopleChanged", {});
    return user;
}

/** Someone whom a record names, also after their account has gone. */
export function personOn(db: Db, id: string): Promise<UserRow> {
    return db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}
