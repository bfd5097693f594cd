import type { User } from "@mortgage/core/api/accounts";
import type { Db } from "../platform/database/types";
import { newId } from "../platform/ids";
import { locksRows, type Tx } from "../platform/services";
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

export function createUser(tx: Tx, details: NewUser): Promise<UserRow> {
    return tx.db
        .insertInto("users")
        .values({ id: newId(), pushEnabled: 1, emailEnabled: 1, createdAt: tx.now(), ...details })
        .returningAll()
        .executeTakeFirstOrThrow();
}

export function updateUser(tx: Tx, id: string, changes: Partial<UserRow>): Promise<UserRow> {
    return tx.db
        .updateTable("users")
        .set(changes)
        .where("id", "=", id)
        .returningAll()
        .executeTakeFirstOrThrow();
}
