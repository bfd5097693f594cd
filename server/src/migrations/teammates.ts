import { sql } from "kysely";
import type { Db } from "../platform/database/types";

export async function addTeammates(db: Db): Promise<void> {
    const { schema } = db;
    await schema
        .createTable("teammates")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("userId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("loanId", "text", (c) => c.references("loans.id").onDelete("cascade"))
        .addColumn("officerId", "text", (c) => c.references("users.id"))
        .addColumn("startsOn", "text")
        .addColumn("endsOn", "text")
        .addColumn("dueOn", "text")
        .execute();
    for (const column of ["loanId", "officerId", "userId", "dueOn"])
        await schema.createIndex(`teammatesBy_${column}`).on("teammates").column(column).execute();
    await schema
        .createTable("teamChanges")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("kind", "text", (c) => c.notNull())
        .addColumn("officerId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("userId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("actorId", "text", (c) => c.references("users.id"))
        .addColumn("loanIds", "text", (c) => c.notNull())
        .addColumn("loanCount", "integer", (c) => c.notNull())
        .execute();
    await schema
        .alterTable("users")
        .addColumn("managesStaff", "integer", (c) => c.notNull().defaultTo(0))
        .execute();
    // The first officer set the lender up. If they have left, the longest-serving one stands in.
    await sql`
        update users set "managesStaff" = 1 where id = (
            select id from users where role = 'officer' and "removedAt" is null
            order by "createdAt", id limit 1)`.execute(db);
}
