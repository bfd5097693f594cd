import { sql } from "kysely";
import { tableNames } from "../src/backup/snapshot";
import type { Services } from "../src/platform/services";

/** Where each table's sealed value belongs, if not at its row's id. */
const PLACES: Record<string, (row: any) => string> = {
    replies: ({ key }) => key,
    denials: ({ loanId }) => `denial/${loanId}`,
    scenarios: ({ ownerId, id }) => `scenario/${ownerId}/${id}`,
    applicationSteps: ({ loanId, step }) => `application/${loanId}/${step}`,
    submissions: ({ loanId }) => `application/${loanId}/signed`,
};

/** Every row of every table as text, with what is sealed opened. A value that does not open throws. */
export async function everythingStored({ db, engine, cipher }: Services): Promise<string> {
    const lines: string[] = [];
    for (const table of await tableNames(db, engine)) {
        for (const row of (await sql<any>`select * from ${sql.id(table)}`.execute(db)).rows) {
            const sealed = row.sealed && cipher.open(row.sealed, PLACES[table]?.(row) ?? row.id);
            lines.push(`${table} ${JSON.stringify({ ...row, sealed })}`);
        }
    }
    return lines.join("\n");
}
