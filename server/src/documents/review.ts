import type { Received } from "@mortgage/core/api/routes";
import { hasRight } from "@mortgage/core/loan/rights";
import {
    findCondition,
    recordOnCondition,
    updateCondition,
    type StoredCondition,
} from "../conditions/store";
import { withdrawFindings } from "../events/retract";
import type { UserTx } from "../http/call";
import { nextVersion, recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { conflict, forbidden } from "../platform/errors";
import { discardFile } from "../platform/files/discard";
import { arrivingDeliveries } from "./deliveries";
import { receiversOf, recordTakenBack } from "./sending";
import { namedIn, updateDocument, wordsOf } from "./store";
import type { DocumentRow } from "./tables";
import { keepVerdict, lastVerdictOn } from "./verdicts";

type Verdict = Received<"POST /documents/:id/review", "body">;

/** Accepting the last waiting file of a submitted condition clears it, once its delivery is whole. */
async function accept(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
    condition?: StoredCondition,
): Promise<void> {
    const named = namedIn(tx, loan, row);
    await updateDocument(tx, row, { status: "accepted" });
    if (!condition) return recordEvent(tx, loan, "documentAccepted", named, { refId: row.id });
    if (
        condition.status === "submitted" &&
        condition.waiting === 1 &&
        !(await arrivingDeliveries(tx, loan)).some(
            ({ conditionId }) => conditionId === condition.id,
        )
    )
        await updateCondition(tx, condition, { clearedAt: nextVersion(loan) });
    await recordOnCondition(tx, loan, condition.id, "answerAccepted", named);
}

async function reject(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
    reason: string,
    note: string | null,
): Promise<void> {
    const told = { ...namedIn(tx, loan, row), reason };
    const sealed = tx.cipher.seal({ ...wordsOf(tx, row), rejection: { reason, note } }, row.id);
    await updateDocument(tx, row, { status: "rejected", rejectedAt: nextVersion(loan), sealed });
    if (row.conditionId) await recordOnCondition(tx, loan, row.conditionId, "answerRejected", told);
    else await recordEvent(tx, loan, "documentRejected", told, { refId: row.id });
}

async function whatBecameOf({ db, user }: UserTx, { id, status }: DocumentRow): Promise<string> {
    if (status === "uploaded") return "This document waits for review again. Look at it again.";
    const last = await lastVerdictOn(db, id);
    if (!last) return `This document was already ${status}.`;
    return `${last.userId === user.id ? "You" : last.userName} already ${status} this document.`;
}

export async function review(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
    verdict: Verdict,
): Promise<void> {
    if (row.notice || row.attachment)
        throw conflict(
            "not_reviewed",
            "Only a document that was uploaded for the loan is reviewed.",
        );
    if (row.status === "rejected" || (verdict.seenAs ?? row.status) !== row.status)
        throw conflict("already_reviewed", await whatBecameOf(tx, row));
    if (verdict.decision === "accept" && row.status === "accepted") return;
    const condition = row.conditionId ? await findCondition(tx, loan, row.conditionId) : undefined;
    await withdrawFindings(tx, [row.id]);
    await keepVerdict(tx, loan, row, condition, () =>
        verdict.decision === "accept"
            ? accept(tx, loan, row, condition)
            : reject(tx, loan, row, verdict.reason, verdict.note || null),
    );
}

export async function remove(tx: UserTx, loan: LoanRecord, row: DocumentRow): Promise<void> {
    // What the lender sent passes to the next officer with the loan.
    if (row.uploaderId !== tx.user.id && !(row.notice && hasRight(tx.user.id, loan, "manage")))
        throw forbidden("Only whoever uploaded a file can remove it.");
    if (row.attachment) throw conflict("in_a_message", "A message's file stays with the message.");
    if (row.status !== "uploaded" || (await receiversOf(tx, row.id)).length > 0) {
        const done = row.notice ? "received or signed" : "reviewed";
        throw conflict("already_reviewed", `This file was already ${done}, so it stays on record.`);
    }
    await deleteDocument(tx, loan, row);
}

export async function deleteDocument(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
): Promise<void> {
    await tx.db.deleteFrom("documents").where("id", "=", row.id).execute();
    await discardFile(tx, row.storageKey);
    await withdrawFindings(tx, [row.id]);
    const named = namedIn(tx, loan, row);
    if (row.conditionId) await recordOnCondition(tx, loan, row.conditionId, "answerRemoved", named);
    else if (row.notice) await recordTakenBack(tx, loan, row);
    else await recordEvent(tx, loan, "documentRemoved", named, { refId: row.id });
}
