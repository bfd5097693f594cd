import { documentsToAsk, pairWanted, type Wanted } from "@mortgage/core/conditions/checklist";
import type { Application } from "@mortgage/core/loan/application/schema";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import { addCondition, conditionsOf, recordOnCondition, updateCondition } from "./store";

/**
 * Makes the list follow the application, at Submit and after each amendment. A condition goes with
 * its job or account when that is renamed. What is no longer called for goes, unless it is cleared
 * or has files. What the officer removed does not come back, and what they reworded stays so.
 */
export async function requestDocuments(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
    before?: Application,
): Promise<void> {
    const loanId = loan.id;
    const needOf = ({ key }: Wanted): string => tx.cipher.digest(loanId, key);
    const wanted = documentsToAsk(application);
    const pairs = pairWanted(before ? documentsToAsk(before) : [], wanted);
    const rows = await tx.db
        .deleteFrom("checklist")
        .where("loanId", "=", loanId)
        .returningAll()
        .execute();
    const moot = new Map(rows.map(({ need, conditionId }) => [need, conditionId]));
    const conditions = new Map((await conditionsOf(tx, loanId)).map((each) => [each.id, each]));
    const list = new Map<string, string>();
    let agentSeesChange = false;

    for (const item of new Set([...pairs.keys(), ...wanted])) {
        const was = pairs.get(item) ?? item;
        const known = moot.get(needOf(was));
        const conditionId = known ?? (await addCondition(tx, loan, item));
        const condition = conditions.get(conditionId);
        moot.delete(needOf(was));
        list.set(needOf(item), conditionId);
        if (condition?.title === was.title && was.title !== item.title) {
            await updateCondition(tx, condition, { title: item.title });
            agentSeesChange ||= !condition.personal;
        }
        // Submit has its own notification, which stands for the whole first list.
        if (before && !known) await recordOnCondition(tx, loan, conditionId, "conditionAdded", {});
    }
    for (const [need, id] of moot) {
        const condition = conditions.get(id);
        if (condition?.files || condition?.status === "cleared")
            list.set(need, list.get(need) ?? id);
        else if (condition) {
            await tx.db.deleteFrom("conditions").where("id", "=", id).execute();
            agentSeesChange = true;
        }
    }
    await tx.db
        .insertInto("checklist")
        .values([...list].map(([need, conditionId]) => ({ loanId, need, conditionId })))
        .execute();
    if (agentSeesChange) await recordEvent(tx, loan, "checklistChanged", {});
}
