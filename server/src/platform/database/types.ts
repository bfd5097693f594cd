import type { Kysely } from "kysely";

/** SQLite has no booleans. */
export type Flag = 0 | 1;

export function flag(value: unknown): Flag {
    return value ? 1 : 0;
}

/** Every table by name. Each area adds its own from its `tables.ts`. */
export interface Tables {
    facts: { name: string; value: string };
    attempts: { key: string; count: number; resetAt: string };
    replies: {
        key: string;
        sealed: string;
        userId: string | null;
        loanId: string | null;
        contactId: string | null;
        createdAt: string;
    };
    mail: { id: string; sealed: string; tries: number; dueAt: string; expiresAt: string };
    jobRuns: { name: string; dueAt: string };
}

export type Db = Kysely<Tables>;

export type Engine = "sqlite" | "postgres";
