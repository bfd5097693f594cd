import type { OldDb } from "./loanRecord/rows";

export async function createAddedParts({ schema }: OldDb): Promise<void> {
    await schema
        .createTable("addedParts")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) =>
            c.notNull().unique().references("loans.id").onDelete("cascade"),
        )
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
    await schema.alterTable("loans").addColumn("addedPart", "text").execute();
}
