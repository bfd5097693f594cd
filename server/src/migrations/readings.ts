import { sql } from "kysely";
import type { OldDb } from "./loanRecord/rows";

export async function createReadings(db: OldDb): Promise<void> {
    const { schema } = db;
    await schema
        .createTable("readings")
        .addColumn("id", "text", (c) =>
            c.primaryKey().references("documents.id").onDelete("cascade"),
        )
        .addColumn("loanId", "text", (c) => c.notNull())
        .addColumn("version", "integer", (c) => c.notNull().defaultTo(0))
        .addColumn("sealed", "text", (c) => c.notNull().defaultTo(""))
        .addColumn("fingerprint", "text")
        .addColumn("turn", "integer", (c) => c.notNull())
        .addColumn("tries", "integer", (c) => c.notNull().defaultTo(0))
        .addColumn("dueAt", "text", (c) => c.notNull().defaultTo(""))
        .execute();
    await schema.createIndex("readings_loanId").on("readings").column("loanId").execute();
    await schema
        .createIndex("readings_queue")
        .on("readings")
        .columns(["version", "turn", "id"])
        .execute();
    // Behind every new upload, and the files of loans that have ended last of all.
    await sql`
        insert into readings (id, "loanId", turn)
        select documents.id, "loanId",
            case when loans.status in ('closed', 'denied', 'withdrawn') then 1000000001 else 1000000000 end
        from documents join loans on loans.id = "loanId" where attachment = 0`.execute(db);
}
