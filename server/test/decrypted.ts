import { sql } from "kysely";
import { tableNames } from "../src/backup/snapshot";
import { placeIn } from "../src/platform/sealedRows";
import type { Services } from "../src/platform/services";

/** Every row of every table as text, with what is sealed opened. A value that does not open throws. */
export async function everythingStored({ db, engine, cipher }: Services): Promise<string> {
    const lines: string[] = [];
    for (const table of await tableNames(db, engine)) {
        for (const row of (await sql<any>`select * from ${sql.id(table)}`.execute(db)).rows) {
            const sealed = row.sealed && cipher.open(row.sealed, placeIn(table, row));
            lines.push(`${table} ${JSON.stringify({ ...row, sealed })}`);
        }
    }
    return lines.join("\n");
}

/** Those rows in order, without the keyring and the digests that change with it. */
export async function openedRows(services: Services) {
    return (await everythingStored(services))
        .split("\n")
        .filter((row) => !row.startsWith("facts"))
        .map((row) => row.replace(/"searchAddress":"[^"]+"/, '"searchAddress":"some"'))
        .sort();
}
