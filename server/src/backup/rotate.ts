import { sql } from "kysely";
import { redigestAddresses } from "../loan/address";
import { MIGRATIONS } from "../migrations";
import { Cipher, randomKey } from "../platform/cipher";
import { migrate } from "../platform/database/migrate";
import type { Db, Engine } from "../platform/database/types";
import { KEY_CHECK, keyCheckOf, storeKeyring, unlock } from "../platform/dataKey";
import { codeOf, CommandError } from "../platform/errors";
import type { Storage } from "../platform/open";
import { keyColumnsOf, placeIn } from "../platform/sealedRows";
import type { Settings } from "../platform/settings";
import { readValue } from "../platform/storedValues";
import { tableNames } from "./snapshot";

type Row = Record<string, string>;

const ROWS_AT_ONCE = 500;

async function hasSealedColumn(db: Db, engine: Engine, table: string): Promise<boolean> {
    const query =
        engine === "sqlite"
            ? sql`select 1 from pragma_table_info(${table}) where name = 'sealed'`
            : sql`select 1 from pg_attribute where attrelid = quote_ident(${table})::regclass and attname = 'sealed'`;
    return (await query.execute(db)).rows.length > 0;
}

/** Returns how many rows did not open. Those stay as they are, and so does the key that sealed them. */
async function resealTable(trx: Db, cipher: Cipher, table: string): Promise<number> {
    const by = keyColumnsOf(table);
    const columns = sql.join(by.map((name) => sql.id(name)));
    const keyOf = (row: Row): unknown => sql.join(by.map((name) => row[name]));
    let damaged = 0;
    for (let rest = sql``; ;) {
        const { rows } = await sql<Row>`
            select * from ${sql.id(table)} where sealed <> '' ${rest}
            order by ${columns} limit ${ROWS_AT_ONCE}`.execute(trx);
        for (const row of rows) {
            const place = placeIn(table, row);
            let sealed: string;
            try {
                sealed = cipher.seal(cipher.open(row.sealed, place), place);
            } catch {
                damaged++;
                continue;
            }
            await sql`update ${sql.id(table)} set sealed = ${sealed} where (${columns}) = (${keyOf(row)})`.execute(
                trx,
            );
        }
        if (rows.length < ROWS_AT_ONCE) return damaged;
        rest = sql`and (${columns}) > (${keyOf(rows[ROWS_AT_ONCE - 1])})`;
    }
}

function inUse(): CommandError {
    return new CommandError(
        "Nothing was changed: something else has the database open. Stop every server process, and run this again.",
    );
}

/** A running server has only the old keys. One that starts meanwhile waits, and then finds its key refused. */
async function alone<Result>(
    { db, engine }: Storage,
    work: (trx: Db) => Promise<Result>,
): Promise<Result> {
    if (engine === "sqlite") {
        // The last of these leaves nothing under the old key in the file's free pages.
        for (const pragma of [
            "busy_timeout = 1000",
            "locking_mode = exclusive",
            "secure_delete = on",
        ])
            await sql.raw(`pragma ${pragma}`).execute(db);
    }
    return db
        .transaction()
        .execute(async (trx) => {
            if (engine === "postgres") {
                await sql`select 1 from facts where name = ${KEY_CHECK} for update`.execute(trx);
                const { rows } = await sql`
                    select 1 from pg_stat_activity
                    where datname = current_database() and usename = current_user
                    and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(trx);
                if (rows.length > 0) throw inUse();
            }
            return work(trx);
        })
        .catch((error) => Promise.reject(codeOf(error) === "SQLITE_BUSY" ? inUse() : error));
}

/**
 * Adds new keys to the keyring, seals every row again, and seals the keyring with the new data key,
 * all or nothing. Returns how many rows did not open, or undefined if this was done before.
 */
export async function rotateKey(
    settings: Settings,
    storage: Storage,
    newKey: string,
): Promise<number | undefined> {
    const { db, engine } = storage;
    const check =
        (await tableNames(db, engine)).includes("facts") && (await readValue(db, KEY_CHECK));
    if (!check) throw new CommandError("There is no data here. Check DATA_DIR and DATABASE_URL.");
    if (check === keyCheckOf(newKey)) return undefined;
    // A server of an earlier release may be running, and must not have its tables changed.
    await alone(storage, (trx) => unlock(trx, settings));
    await migrate(db, engine, MIGRATIONS, async (trx) => new Cipher(await unlock(trx, settings)));
    return alone(storage, async (trx) => {
        const { digest, values, files } = await unlock(trx, settings);
        const keyring = {
            digest,
            values: [...values, randomKey()],
            files: [...files, randomKey()],
        };
        const cipher = new Cipher(keyring);
        let damaged = 0;
        for (const table of await tableNames(trx, engine)) {
            if (await hasSealedColumn(trx, engine, table))
                damaged += await resealTable(trx, cipher, table);
        }
        await redigestAddresses(trx, cipher);
        await storeKeyring(trx, keyring, newKey);
        return damaged;
    });
}
