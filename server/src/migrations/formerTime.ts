import { sql } from "kysely";
import type { OldDb } from "./loanRecord/rows";

/** Only the order matters, so a removal so far becomes version 1, and so does what came after it. */
export async function orderFormerTime(db: OldDb): Promise<void> {
    const addVersion = (table: string, name: string): Promise<void> =>
        db.schema
            .alterTable(table)
            .addColumn(name, "integer", (column) => column.notNull().defaultTo(0))
            .execute();
    await addVersion("loans", "formerTimeEnd");
    await sql`update loans set "formerTimeEnd" = 1 where "coBorrowerRemovedAt" is not null`.execute(
        db,
    );
    for (const [table, at] of [
        ["messages", "sentAt"],
        ["documents", "createdAt"],
    ]) {
        await addVersion(table, "loanVersion");
        await sql`
            update ${sql.table(table)} set "loanVersion" = 1 where ${sql.ref(at)} > (
                select "coBorrowerRemovedAt" from loans where id = ${sql.ref(`${table}.loanId`)}
            )`.execute(db);
    }
    await db.schema.alterTable("loans").dropColumn("coBorrowerRemovedAt").execute();
}
