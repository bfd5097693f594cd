import { sql } from "kysely";
import type { Db, Engine } from "../platform/database/types";
import { PRODUCT } from "../product";

/** Reads the database as of one moment, without holding up those who write. */
export function inSnapshot<Result>(
    db: Db,
    engine: Engine,
    read: (db: Db) => Promise<Result>,
): Promise<Result> {
    return db.connection().execute(async (connection) => {
        const begin =
            engine === "sqlite"
                ? "begin deferred"
                : "begin isolation level repeatable read read only";
        await sql.raw(begin).execute(connection);
        return read(connection).finally(() => sql`rollback`.execute(connection));
    });
}

/** The product's tables, in the order in which they were created. */
export async function tableNames(db: Db, engine: Engine): Promise<string[]> {
    const query =
        engine === "sqlite"
            ? sql<{ name: string }>`
                select name from sqlite_schema join pragma_table_list as list using (name)
                where list.type = 'table' order by sqlite_schema.rowid`
            : sql<{ name: string }>`
                select relname as name from pg_class
                where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`;
    const { rows } = await query.execute(db);
    return rows.map(({ name }) => name).filter((name) => !/^(kysely|sqlite)_/.test(name));
}

/** The keys of the stored files that rows name. */
export async function fileKeys(db: Db): Promise<string[]> {
    const keys = new Set<string>();
    for (const [table, column] of PRODUCT.areas.flatMap((area) => area.fileColumns ?? [])) {
        const { rows } = await sql<{
            key: string | null;
        }>`select ${sql.id(column)} as key from ${sql.id(table)}`.execute(db);
        for (const { key } of rows) if (key) keys.add(key);
    }
    return [...keys];
}

/** A table's rows, oldest first, a few at a time. Call it inside a snapshot. */
export async function* rowsOf(db: Db, engine: Engine, table: string): AsyncGenerator<unknown> {
    const all = db
        .selectFrom(sql.table(table).as("each"))
        .selectAll()
        .orderBy(sql`1`);
    if (engine === "sqlite") return yield* all.stream();
    await sql`declare dump no scroll cursor for ${all}`.execute(db);
    for (let more = true; more;) {
        const { rows } = await sql`fetch 1000 from dump`.execute(db);
        yield* rows;
        more = rows.length > 0;
    }
    await sql`close dump`.execute(db);
}
