import { documentsToAsk } from "@mortgage/core/conditions/checklist";
import type { Application } from "@mortgage/core/loan/application/schema";
import { recordEvent } from "../loan/events";
import { paperworkOf } from "../loan/standing";
import type { LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import { addCondition, recordOnCondition } from "./store";

/**
 * Makes the list follow the application, at Submit and after each amendment. What is no longer
 * called for goes, unless it has files. What the officer removed does not come back.
 */
export async function requestDocuments(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
): Promise<void> {
    const wanted = new Map(
        documentsToAsk(application).map((item) => [tx.cipher.digest(loan.id, item.key), item]),
    );
    const asked = await tx.db
        .selectFrom("checklist")
        .selectAll()
        .where("loanId", "=", loan.id)
        .execute();
    const { conditions } = await paperworkOf(tx.db, loan.id);
    for (const { need, conditionId } of asked) {
        if (
            wanted.delete(need) ||
            conditions.some(({ id, files }) => id === conditionId && files > 0)
        )
            continue;
        await tx.db.deleteFrom("conditions").where("id", "=", conditionId).execute();
        await tx.db
            .deleteFrom("checklist")
            .where("loanId", "=", loan.id)
            .where("need", "=", need)
            .execute();
        await recordEvent(tx, loan, "checklistChanged", {});
    }
    for (const [need, item] of wanted) {
        const conditionId = await addCondition(tx, loan, item);
        await tx.db
            .insertInto("checklist")
            .values({ loanId: loan.id, need, conditionId })
            .execute();
        // Submit has its own notification, which stands for the whole first list.
        if (asked.length > 0) await recordOnCondition(tx, loan, conditionId, "conditionAdded", {});
    }
}
