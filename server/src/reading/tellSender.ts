import type { EventType } from "@mortgage/core/loan/events/table";
import { hasRight, membersWith } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { DAY } from "@mortgage/core/time/days";
import { publish } from "../events/publish";
import { isWithdrawn, withdrawFindings } from "../events/retract";
import type { LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import { checkDocuments } from "./findings";

/**
 * Tells a borrower once of each new file with a finding, and takes that back if a later file put it
 * right. An agent's upload is the borrowers' to fix. An old file that is read again tells nobody.
 */
export async function tellSenders(tx: Tx, loan: LoanRecord): Promise<void> {
    if (isFinal(loan.status)) return;
    const senders = new Map<string, string>();
    const checked = await checkDocuments(tx, loan, (row) => {
        const { id, status, attachment, uploaderId, createdAt } = row;
        const isNew = status === "uploaded" && !attachment && createdAt > tx.now(-DAY);
        if (isNew && !row.notice && !hasRight(uploaderId, loan, "manage"))
            senders.set(id, uploaderId);
        return senders.has(id);
    });
    if (checked.length === 0) return;
    const told = await tx.db
        .selectFrom("events")
        .select(["id", "refId"])
        .where("refId", "in", [...senders.keys()])
        .where("type", "=", "documentFlagged")
        .execute();
    const borrowers = membersWith(loan, "own");
    for (const { documentId, state, findings } of checked) {
        const code = findings.find(({ sentAnyway }) => !sentAnyway)?.code;
        const isTold = told.some(({ id, refId }) => refId === documentId && !isWithdrawn(tx, id));
        if (isTold && !code && state === "done") await withdrawFindings(tx, [documentId]);
        if (isTold || !code) continue;
        const sender = borrowers.filter(({ userId }) => userId === senders.get(documentId));
        await publish(
            tx,
            { type: "documentFlagged", data: { code }, refId: documentId, loanId: loan.id },
            sender.length > 0 ? sender : borrowers,
        );
    }
}

/** These change what a file is held against, and no reading follows them. */
const CHANGE_FINDINGS: EventType[] = [
    "answerMovedIn",
    "documentMovedIn",
    "answerRemoved",
    "documentRemoved",
    "answerCutShort",
    "amended",
];

export async function followFindings(tx: Tx, loan: LoanRecord, type: EventType): Promise<void> {
    if (CHANGE_FINDINGS.includes(type)) await tellSenders(tx, loan);
}
