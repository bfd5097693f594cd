import type { Db } from "./database/types";

/** Facts are the installation's single values, such as the lender's details, stored as JSON by name. */
export async function readFact<Value>(db: Db, name: string): Promise<Value | undefined> {
    const row = await db
        .selectFrom("facts")
        .select("value")
        .where("name", "=", name)
        .executeTakeFirst();
    return row && JSON.parse(row.value);
}

export async function writeFact(db: Db, name: string, value: unknown): Promise<void> {
    const row = { name, value: JSON.stringify(value) };
    await db
        .insertInto("facts")
        .values(row)
        .onConflict((clash) => clash.column("name").doUpdateSet(row))
        .execute();
}

/** Writes a fact unless it is there. Of several who race, one gets true. */
export async function claimFact(db: Db, name: string, value: unknown): Promise<boolean> {
    const row = await db
        .insertInto("facts")
        .values({ name, value: JSON.stringify(value) })
        .onConflict((clash) => clash.doNothing())
        .returning("name")
        .executeTakeFirst();
    return row !== undefined;
}
