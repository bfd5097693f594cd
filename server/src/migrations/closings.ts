import type { Db } from "../platform/database/types";

export async function createClosings({ schema }: Db): Promise<void> {
    await schema.alterTable("loans").addColumn("closingAlert", "text").execute();
    await schema
        .createTable("closings")
        .addColumn("loanId", "text", (c) =>
            c.notNull().references("loans.id").onDelete("cascade").primaryKey(),
        )
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
}
