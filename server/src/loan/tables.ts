import type { Cents } from "@mortgage/core/finance/money/cents";
import type { Program, Purpose } from "@mortgage/core/loan/kinds";
import type { LoanStatus } from "@mortgage/core/loan/status";
import { sql } from "kysely";
import type { Db, Flag } from "../platform/database/types";

export interface LoanRow {
    id: string;
    borrowerId: string;
    borrowerName: string;
    /** The borrower's name as searches compare it. `updateLoan` keeps it. */
    searchName: string;
    agentId: string | null;
    agentConsent: Flag;
    officerId: string;
    purpose: Purpose;
    program: Program;
    amountCents: Cents | null;
    priceCents: Cents | null;
    downPaymentCents: Cents | null;
    status: LoanStatus;
    letterMaxPriceCents: Cents | null;
    letterMinDownCents: Cents | null;
    /** This and the counts are kept by the areas that they sum up, so that lists need no joins. */
    currentMilestone: string | null;
    openConditions: number;
    submittedConditions: number;
    clearedConditions: number;
    requestedLetters: number;
    /** Whether `needsOf` finds anything. `updateLoan` keeps it, so that an index can serve it. */
    needsOfficer: Flag;
    /** Orders the officer's threads: the last message's id, or the loan's own from Submit on. */
    threadActivity: string | null;
    createdAt: string;
    submittedAt: string | null;
    /** When the application first named a property, which starts the Loan Estimate's clock. */
    estimateClockAt: string | null;
    estimateSentAt: string | null;
    withdrawalAskedAt: string | null;
    updatedAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        loans: LoanRow;
        history: { id: string; loanId: string; actorId: string | null; sealed: string; at: string };
        denials: { loanId: string; sealed: string; at: string };
    }
}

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
