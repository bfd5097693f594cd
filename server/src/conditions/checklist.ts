import { documentsToAsk } from "@mortgage/core/conditions/checklist";
import type { Application } from "@mortgage/core/loan/application/schema";
import type { LoanRow } from "../loan/tables";
import type { Tx } from "../platform/services";
import { announceRequest } from "./announce";
import { addCondition, recount, talliesOf } from "./store";

/**
 * Makes the list follow the application, at Submit and after each amendment. What is no longer
 * called for goes, unless it has files. What the officer removed does not come back.
 */
export async function requestDocuments(
    tx: Tx,
    loan: LoanRow,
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
    const tallyOf = await talliesOf(tx.db, loan.id);
    for (const { need, conditionId } of asked) {
        if (wanted.delete(need) || tallyOf(conditionId).files > 0) continue;
        await tx.db.deleteFrom("conditions").where("id", "=", conditionId).execute();
        await tx.db
            .deleteFrom("checklist")
            .where("loanId", "=", loan.id)
            .where("need", "=", need)
            .execute();
    }
    for (const [need, item] of wanted) {
        const condition = await addCondition(tx, loan, item);
        await tx.db
            .insertInto("checklist")
            .values({ loanId: loan.id, need, conditionId: condition.id })
            .execute();
        // Submit has its own notification, which stands for the whole first list.
        if (asked.length > 0) announceRequest(tx, loan, condition);
    }
    await recount(tx, loan);
}
