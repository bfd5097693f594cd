import { undoObstacle, type SinceVerdict } from "@mortgage/core/conditions/undo";
import { describeCondition, findCondition, updateCondition } from "../conditions/store";
import {
    findDocument,
    namedIn,
    presentDocument,
    updateDocument,
    wordsOf,
} from "../documents/store";
import type { DocumentRow, Replaced } from "../documents/tables";
import { lastVerdictOn } from "../documents/verdicts";
import { retract } from "../events/retract";
import type { Api, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";

async function conditionSince(
    tx: UserTx,
    loan: LoanRecord,
    conditionId: string,
): Promise<SinceVerdict["condition"]> {
    const { lastVerdict, lastDelivery } = await tx.db
        .selectFrom("documents")
        .leftJoin("verdicts", "verdicts.documentId", "documents.id")
        .select(({ fn }) => [
            fn.max("verdicts.version").as("lastVerdict"),
            fn.max("documents.begunAt").as("lastDelivery"),
        ])
        .where("documents.conditionId", "=", conditionId)
        .executeTakeFirstOrThrow();
    const condition = await findCondition(tx, loan, conditionId);
    return { ...condition, lastVerdict: lastVerdict ?? 0, lastDelivery };
}

async function correct(
    tx: UserTx,
    loan: LoanRecord,
    { id, conditionId }: DocumentRow,
    wasRejected: boolean,
    userIds: string[],
): Promise<void> {
    const to = { refId: conditionId ?? id, only: (userId: string) => userIds.includes(userId) };
    if (!conditionId) return recordEvent(tx, loan, "documentVerdictUndone", { wasRejected }, to);
    const condition = describeCondition(loan, await findCondition(tx, loan, conditionId));
    await recordEvent(tx, loan, "answerVerdictUndone", { ...condition, wasRejected }, to);
}

async function undo(tx: UserTx, loan: LoanRecord, row: DocumentRow, from?: string): Promise<void> {
    const { db } = tx;
    const { conditionId } = row;
    const refuse = (why: string): Error => conflict("cannot_undo", why);
    // A repeat finds the file waiting already.
    if (row.status === "uploaded") return;
    const verdict = await lastVerdictOn(db, row.id);
    if (!verdict)
        throw refuse(
            "It was not accepted or rejected by itself, so there is no verdict to take back.",
        );
    if (verdict.userId !== tx.user.id)
        throw refuse(`${verdict.userName} ${row.status} this file, and only they can undo that.`);
    if (from && from !== row.status) throw refuse(`This file is now ${row.status}.`);
    const replaced: Replaced = JSON.parse(verdict.replaced);
    const obstacle = undoObstacle({
        ...{ version: verdict.version, statusThen: replaced.loanStatus, status: loan.status },
        file: row,
        condition: conditionId ? await conditionSince(tx, loan, conditionId) : undefined,
    });
    if (obstacle) throw refuse(obstacle);

    const wasRejected = row.status === "rejected";
    const words = wordsOf(tx, row);
    const sealed = tx.cipher.seal({ ...words, rejection: null }, row.id);
    await updateDocument(tx, row, { status: replaced.status, rejectedAt: null, sealed });
    await db.deleteFrom("verdicts").where("id", "=", verdict.id).execute();
    if (conditionId) {
        const condition = await findCondition(tx, loan, conditionId);
        await updateCondition(tx, condition, { clearedAt: replaced.clearedAt });
        // A giver's link ended as the condition cleared. The next event ends it again if it must.
        await db
            .updateTable("giftLinks")
            .set({ endedAs: null, endedAt: null, unneededSince: null })
            .where("loanId", "=", loan.id)
            .where("conditionId", "=", conditionId)
            .where("unneededSince", ">=", verdict.version)
            .execute();
    }
    const reached = await retract(tx, verdict.id, replaced.notices);
    await recordEvent(tx, loan, "verdictUndone", { ...namedIn(tx, loan, row), wasRejected });
    if (reached.length > 0) await correct(tx, loan, row, wasRejected, reached);
}

export function undoVerdictRoute(api: Api): void {
    api.on("POST /documents/:id/review/undo", async (tx, { params, body }) => {
        const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "manage");
        await undo(tx, loan, row, body.from);
        return presentDocument(tx, loan, row);
    });
}
