import type { Db } from "../platform/database/types";

export async function addVerifiedFigures({ schema }: Db): Promise<void> {
    await schema
        .createTable("verifiedFigures")
        .addColumn("loanId", "text", (c) =>
            c.notNull().references("loans.id").onDelete("cascade").primaryKey(),
        )
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
    await schema.alterTable("letterLimits").addColumn("minDownBasisPoints", "integer").execute();
}
