import type { Kysely } from "kysely";
import type { Cipher } from "../../platform/cipher";

/* eslint-disable @typescript-eslint/no-explicit-any -- A migration sees tables that no type describes any more. */
export type OldDb = Kysely<any>;
export type OldRow = Record<string, any>;

export type Part = (db: OldDb, cipher: Cipher) => Promise<void>;

/** A table's rows by its key, a few at a time. */
export async function* batchesOf(db: OldDb, table: string, key = "id"): AsyncGenerator<OldRow[]> {
    for (let last = ""; ;) {
        const rows = await db
            .selectFrom(table)
            .selectAll()
            .where(key, ">", last)
            .orderBy(key)
            .limit(500)
            .execute();
        if (rows.length === 0) return;
        yield rows;
        last = rows[rows.length - 1][key];
    }
}

export async function* rowsOf(db: OldDb, table: string, key?: string): AsyncGenerator<OldRow> {
    for await (const rows of batchesOf(db, table, key)) yield* rows;
}
