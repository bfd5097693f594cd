import { sql } from "kysely";
import type { Db } from "../../platform/database/types";

/** The pipeline's three also hold what a search compares, so that it reads no row that it skips. */
const INDEXES = {
    loansByBorrower: ["borrowerId", "id"],
    loansByAgent: ["agentId", "id"],
    loansByThread: ["officerId", "threadActivity"],
    loansByOfficer: ["officerId", "id", "status", "searchName"],
    loansByStatus: ["officerId", "status", "id", "searchName"],
    loansByNeed: ["officerId", "needsOfficer", "id", "status", "searchName"],
};

export async function createLoanTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("loans")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("borrowerId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("borrowerName", "text", (c) => c.notNull())
        .addColumn("searchName", "text", (c) => c.notNull())
        .addColumn("agentId", "text", (c) => c.references("users.id"))
        .addColumn("agentConsent", "integer", (c) => c.notNull())
        .addColumn("officerId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("purpose", "text", (c) => c.notNull())
        .addColumn("program", "text", (c) => c.notNull())
        .addColumn("amountCents", "bigint")
        .addColumn("priceCents", "bigint")
        .addColumn("downPaymentCents", "bigint")
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("letterMaxPriceCents", "bigint")
        .addColumn("letterMinDownCents", "bigint")
        .addColumn("currentMilestone", "text")
        .addColumn("openConditions", "integer", (c) => c.notNull())
        .addColumn("submittedConditions", "integer", (c) => c.notNull())
        .addColumn("clearedConditions", "integer", (c) => c.notNull())
        .addColumn("requestedLetters", "integer", (c) => c.notNull())
        .addColumn("needsOfficer", "integer", (c) => c.notNull())
        .addColumn("threadActivity", "text")
        .addColumn("createdAt", "text", (c) => c.notNull())
        .addColumn("submittedAt", "text")
        .addColumn("estimateClockAt", "text")
        .addColumn("estimateSentAt", "text")
        .addColumn("withdrawalAskedAt", "text")
        .addColumn("updatedAt", "text", (c) => c.notNull())
        .execute();
    for (const [name, columns] of Object.entries(INDEXES)) {
        await schema.createIndex(name).on("loans").columns(columns).execute();
    }
    await schema
        .createIndex("oneOpenLoan")
        .unique()
        .on("loans")
        .column("borrowerId")
        .where(sql<boolean>`status not in ('closed', 'withdrawn', 'denied')`)
        .execute();
    await schema
        .createTable("history")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("actorId", "text", (c) => c.references("users.id"))
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("at", "text", (c) => c.notNull())
        .execute();
    await schema
        .createIndex("historyByLoan")
        .on("history")
        .columns(["loanId", "at", "id"])
        .execute();
    await schema
        .createTable("denials")
        .addColumn("loanId", "text", (c) =>
            c.primaryKey().references("loans.id").onDelete("cascade"),
        )
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("at", "text", (c) => c.notNull())
        .execute();
}
