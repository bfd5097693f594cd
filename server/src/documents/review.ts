import type { Received } from "@mortgage/core/api/routes";
import { statusAfterReview } from "@mortgage/core/conditions/rules";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { announceCleared, announceCondition } from "../conditions/announce";
import { findCondition, talliesOf, updateCondition } from "../conditions/store";
import type { UserTx } from "../http/call";
import { recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { conflict, forbidden } from "../platform/errors";
import { announceDocument } from "./announce";
import { wordsOf } from "./store";
import type { DocumentRow } from "./tables";

type Verdict = Received<"POST /documents/:id/review", "body">;

const ACCEPTED = "A document was accepted";
const REJECTED = "A document was rejected";

async function updateDocument(
    tx: UserTx,
    row: DocumentRow,
    changes: Partial<DocumentRow>,
): Promise<void> {
    await tx.db.updateTable("documents").set(changes).where("id", "=", row.id).execute();
    Object.assign(row, changes);
}

export async function review(
    tx: UserTx,
    loan: LoanRow,
    row: DocumentRow,
    verdict: Verdict,
): Promise<void> {
    const { decision } = verdict;
    if (row.notice || row.attachment) {
        throw conflict(
            "not_reviewed",
            "Only a document that was uploaded for the loan is reviewed.",
        );
    }
    if (row.status === "rejected") {
        throw conflict("already_reviewed", "This document was already rejected.");
    }
    if (row.status === "accepted" && decision === "accept") return;

    const { name } = wordsOf(tx, row);
    const rejection =
        decision === "reject" ? { reason: verdict.reason, note: verdict.note || null } : null;
    await updateDocument(tx, row, {
        status: rejection ? "rejected" : "accepted",
        sealed: tx.cipher.seal({ name, rejection }, row.id),
    });
    const summary = rejection ? `Rejected ${name}: ${rejection.reason}` : `Accepted ${name}`;
    await recordChange(tx, loan.id, summary);
    const title = rejection ? REJECTED : ACCEPTED;
    if (!row.conditionId)
        return announceDocument(tx, loan, row, title, { body: rejection?.reason });

    const condition = await findCondition(tx, loan, row.conditionId);
    const { waiting } = (await talliesOf(tx.db, loan.id))(condition.id);
    const status = statusAfterReview(condition.status, decision, waiting);
    await updateCondition(tx, loan, condition, {
        status,
        rejection: status === "cleared" ? null : (rejection ?? condition.rejection),
    });
    if (status === "cleared") return announceCleared(tx, loan, condition);
    // Under the condition's name, an acceptance would take the place of its unread rejection.
    if (status === "rejected" && !rejection) return announceDocument(tx, loan, row, title);
    announceCondition(tx, loan, condition, title, { detail: rejection?.reason });
}

export async function acknowledge(tx: UserTx, loan: LoanRow, row: DocumentRow): Promise<void> {
    if (!row.notice) throw conflict("not_a_notice", "This document needs no confirmation.");
    if (row.acknowledgedAt) return;
    await updateDocument(tx, row, { status: "accepted", acknowledgedAt: tx.now() });
    const name = NOTICE_NAMES[row.notice];
    await recordChange(tx, loan.id, `Confirmed receipt: ${name}`);
    announceDocument(tx, loan, row, `${name} received`, { toOfficer: true });
}

export async function remove(tx: UserTx, loan: LoanRow, row: DocumentRow): Promise<void> {
    if (row.uploaderId !== tx.user.id)
        throw forbidden("Only whoever uploaded a file can remove it.");
    if (row.attachment) throw conflict("in_a_message", "A message's file stays with the message.");
    if (row.status !== "uploaded") {
        const done = row.notice ? "received" : "reviewed";
        throw conflict("already_reviewed", `This file was already ${done}, so it stays on record.`);
    }
    await tx.db.deleteFrom("documents").where("id", "=", row.id).execute();
    tx.afterCommit.push(() => tx.files.remove(row.storageKey));
    await recordChange(tx, loan.id, `Removed ${wordsOf(tx, row).name}`);
    const title = "A file was removed";
    if (!row.conditionId) return announceDocument(tx, loan, row, title, { toOfficer: true });

    const condition = await findCondition(tx, loan, row.conditionId);
    if (condition.status !== "submitted") return;
    if ((await talliesOf(tx.db, loan.id))(condition.id).waiting > 0) return;
    await updateCondition(tx, loan, condition, {
        status: condition.rejection ? "rejected" : "open",
    });
    announceCondition(tx, loan, condition, title, { toOfficer: true });
}
