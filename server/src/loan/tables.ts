import type { Cents } from "@mortgage/core/finance/money/cents";
import type { Program, Purpose } from "@mortgage/core/loan/kinds";
import type { Part } from "@mortgage/core/loan/rights";
import type { LoanStatus } from "@mortgage/core/loan/status";
import { sql } from "kysely";
import type { Db, Flag } from "../platform/database/types";

export interface LoanRow {
    id: string;
    /** Rises by one with each event. */
    version: number;
    /** Ids that are made under the loan sort after this one, whatever the clock says. */
    lastEventId: string;
    borrowerName: string;
    purpose: Purpose;
    program: Program;
    amountCents: Cents | null;
    priceCents: Cents | null;
    downPaymentCents: Cents | null;
    status: LoanStatus;
    letterMaxPriceCents: Cents | null;
    letterMinDownCents: Cents | null;
    /** A handover or an amendment has paused those limits. */
    limitsLapsed: Flag;
    createdAt: string;
    submittedAt: string | null;
    finishedAt: string | null;
    /** When the application first named a property, which starts the Loan Estimate's clock. */
    estimateClockAt: string | null;
    /** When the officer recorded that it went out by other means. */
    estimateMarkedAt: string | null;
    withdrawalAskedAt: string | null;
    updatedAt: string;

    /** From here on, copies that only `refreshCopies` writes. */
    estimateSentAt: string | null;
    currentMilestone: string | null;
    openConditions: number;
    submittedConditions: number;
    clearedConditions: number;
    waitingFiles: number;
    requestedLetters: number;
}

/** What a member's lists filter and sort by, so that an index serves them. Only `refreshCopies` writes it. */
export interface ListCopy {
    canTalk: Flag;
    canFollow: Flag;
    status: LoanStatus;
    needsAction: Flag;
    searchName: string;
    /** The last message that they may read, or else the loan's id. Null keeps it out of their threads. */
    threadActivity: string | null;
}

export interface MemberRow extends ListCopy {
    id: string;
    loanId: string;
    userId: string;
    part: Part;
    shares: Flag;
    joinedAt: string;
    leftAt: string | null;
}

declare module "../platform/database/types" {
    interface Tables {
        loans: LoanRow;
        loanMembers: MemberRow;
        /** The notice as it was sent. It is never updated. */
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
