import { Migrator, sql } from "kysely";
import type { Cipher } from "../cipher";
import { CommandError } from "../errors";
import type { Db, Engine } from "./types";

/** Steps by name, run in the order of their names. */
export type Migrations = Record<string, (db: Db, cipher: () => Promise<Cipher>) => Promise<void>>;

/** Runs the missing steps, all or none, once however many processes start together. */
export async function migrate(
    db: Db,
    engine: Engine,
    steps: Migrations,
    cipherIn: (trx: Db) => Promise<Cipher>,
): Promise<void> {
    const migrations = Object.fromEntries(
        Object.entries(steps).map(([name, step]) => [
            name,
            { up: (trx: Db) => step(trx, () => cipherIn(trx)) },
        ]),
    );
    // Kysely locks and wraps the steps on PostgreSQL only. SQLite has one connection to do it on.
    if (engine === "sqlite") await sql`begin`.execute(db);
    const { error } = await new Migrator({
        db,
        provider: { getMigrations: async () => migrations },
    }).migrateToLatest();
    if (engine === "sqlite") await sql.raw(error ? "rollback" : "commit").execute(db);
    if (error instanceof Error && error.message.startsWith("corrupted migrations")) {
        throw new CommandError(
            "This data was written by a newer release. Upgrade before you open it.",
        );
    }
    if (error) throw error;
}
