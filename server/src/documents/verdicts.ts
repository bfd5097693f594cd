import type { StoredCondition } from "../conditions/store";
import { replaceableNotices } from "../events/retract";
import type { UserTx } from "../http/call";
import { nextVersion } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import type { Db } from "../platform/database/types";
import type { DocumentRow, Replaced, VerdictRow } from "./tables";

/** Runs `judge`, whose first event is the verdict, and keeps what it takes to undo that. */
export async function keepVerdict(
    tx: UserTx,
    loan: LoanRecord,
    { id: documentId, status }: DocumentRow,
    condition: StoredCondition | undefined,
    judge: () => Promise<void>,
): Promise<void> {
    const version = nextVersion(loan);
    const at = tx.now();
    const replaced: Replaced = {
        status,
        loanStatus: loan.status,
        clearedAt: condition?.clearedAt ?? null,
        notices: await replaceableNotices(tx, condition?.id ?? documentId),
    };
    await judge();
    const { id } = await tx.db
        .selectFrom("events")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("position", "=", version)
        .executeTakeFirstOrThrow();
    await tx.db
        .insertInto("verdicts")
        .values({
            ...{ id, loanId: loan.id, documentId, userId: tx.user.id },
            ...{ version, replaced: JSON.stringify(replaced), at },
        })
        .execute();
}

/** None for a file that waits, or that was accepted by clearing its condition. */
export function lastVerdictOn(
    db: Db,
    documentId: string,
): Promise<(VerdictRow & { userName: string }) | undefined> {
    return db
        .selectFrom("verdicts")
        .innerJoin("users", "users.id", "verdicts.userId")
        .selectAll("verdicts")
        .select("users.name as userName")
        .where("documentId", "=", documentId)
        .orderBy("version", "desc")
        .limit(1)
        .executeTakeFirst();
}
