import type { Cents } from "@mortgage/core/finance/money/cents";
import type { Program } from "@mortgage/core/loan/kinds";
import type { LetterStatus } from "@mortgage/core/loan/letters";
import type { Day } from "@mortgage/core/time/days";
import type { Db } from "../platform/database/types";

export interface LetterRow {
    id: string;
    loanId: string;
    priceCents: Cents;
    downPaymentCents: Cents;
    program: Program;
    status: LetterStatus;
    /** Its `LetterDetails`. */
    sealed: string;
    createdAt: string;
    issuedAt: string | null;
    expiresOn: Day | null;
    voidedAt: string | null;
    approvedById: string | null;
    limitsSetAt: string | null;
    pdfKey: string | null;
    tokenHash: string | null;
    renewedAs: string | null;
}

/** The two amounts are on the loan's own row. */
export interface LimitsRow {
    loanId: string;
    days: number;
    expiresOn: Day;
    setById: string;
    setAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        letters: LetterRow;
        letterLimits: LimitsRow;
    }
}

export async function createLetterTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("letters")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("priceCents", "bigint", (c) => c.notNull())
        .addColumn("downPaymentCents", "bigint", (c) => c.notNull())
        .addColumn("program", "text", (c) => c.notNull())
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("createdAt", "text", (c) => c.notNull())
        .addColumn("issuedAt", "text")
        .addColumn("expiresOn", "text")
        .addColumn("voidedAt", "text")
        .addColumn("approvedById", "text")
        .addColumn("limitsSetAt", "text")
        .addColumn("pdfKey", "text")
        .addColumn("tokenHash", "text", (c) => c.unique())
        .addColumn("renewedAs", "text")
        .execute();
    await schema.createIndex("lettersByLoan").on("letters").columns(["loanId", "id"]).execute();
    await schema
        .createTable("letterLimits")
        .addColumn("loanId", "text", (c) =>
            c.primaryKey().references("loans.id").onDelete("cascade"),
        )
        .addColumn("days", "integer", (c) => c.notNull())
        .addColumn("expiresOn", "text", (c) => c.notNull())
        .addColumn("setById", "text", (c) => c.notNull())
        .addColumn("setAt", "text", (c) => c.notNull())
        .execute();
}
