import type { Db } from "./database/types";

/** The installation's single values, such as the lender's details, stored as JSON by name. */
export async function readValue<Value>(db: Db, name: string): Promise<Value | undefined> {
    const row = await db
        .selectFrom("facts")
        .select("value")
        .where("name", "=", name)
        .executeTakeFirst();
    return row && JSON.parse(row.value);
}

export async function writeValue(db: Db, name: string, value: unknown): Promise<void> {
    const row = { name, value: JSON.stringify(value) };
    await db
        .insertInto("facts")
        .values(row)
        .onConflict((clash) => clash.column("name").doUpdateSet(row))
        .execute();
}

/** Reads a value that the transaction will go on to write, and makes other writers wait. */
export async function lockValue<Value>(db: Db, name: string, initial: Value): Promise<Value> {
    const { value } = await db
        .insertInto("facts")
        .values({ name, value: JSON.stringify(initial) })
        .onConflict((clash) => clash.column("name").doUpdateSet({ name }))
        .returning("value")
        .executeTakeFirstOrThrow();
    return JSON.parse(value);
}

/** Writes a fact unless it is there. Of several who race, one gets true. */
export async function claimValue(db: Db, name: string, value: unknown): Promise<boolean> {
    const row = await db
        .insertInto("facts")
        .values({ name, value: JSON.stringify(value) })
        .onConflict((clash) => clash.doNothing())
        .returning("name")
        .executeTakeFirst();
    return row !== undefined;
}

export async function namesStartingWith(db: Db, start: string): Promise<string[]> {
    const named = db.selectFrom("facts").select("name").where("name", "like", `${start}%`);
    return (await named.execute()).map(({ name }) => name);
}

export async function forgetValue(db: Db, name: string): Promise<void> {
    await db.deleteFrom("facts").where("name", "=", name).execute();
}
