import { documentsToAsk, pairWanted, type Wanted } from "@mortgage/core/conditions/checklist";
import type { Application } from "@mortgage/core/loan/application/schema";
import type { Who } from "@mortgage/core/loan/application/steps";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import {
    addCondition,
    conditionsOf,
    recordOnCondition,
    updateCondition,
    type StoredCondition,
} from "./store";

const NUMBER = / \(\d+\)$/;

function isAnswered({ files, status }: StoredCondition): boolean {
    return files > 0 || status === "cleared";
}

/** The title, or the first of "title (2)", "title (3)" and so on that is free. It is then taken. */
function takeTitle(title: string, taken: Set<string>): string {
    let free = title;
    for (let number = 2; taken.has(free); number++) free = `${title} (${number})`;
    taken.add(free);
    return free;
}

/**
 * For someone who leaves the loan. Their conditions go, unless cleared or with files, and those
 * that stay are nobody's, so that none answers for whoever comes next. An event must follow.
 */
export async function releaseConditions(tx: Tx, loan: LoanRecord, who: Who): Promise<void> {
    for (const condition of await conditionsOf(tx, loan.id)) {
        if (condition.who !== who) continue;
        await tx.db
            .deleteFrom("checklist")
            .where("loanId", "=", loan.id)
            .where("conditionId", "=", condition.id)
            .execute();
        if (isAnswered(condition))
            await updateCondition(tx, condition, { who: null, quotes: loan.version });
        else await tx.db.deleteFrom("conditions").where("id", "=", condition.id).execute();
    }
}

/**
 * Makes the list follow the application, at Submit and after each amendment. A condition goes with
 * its job, account or home when that is respelled. What is no longer called for goes, unless it is
 * cleared or has files. What the officer removed does not come back, and what they reworded stays so.
 */
export async function requestDocuments(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
    before?: Application,
): Promise<void> {
    const loanId = loan.id;
    const needOf = (key: string): string => tx.cipher.digest(loanId, key);
    const wanted = documentsToAsk(application);
    const pairs = pairWanted(before ? documentsToAsk(before) : [], wanted);
    const rows = await tx.db
        .deleteFrom("checklist")
        .where("loanId", "=", loanId)
        .returningAll()
        .execute();
    const asked = new Map(rows.map(({ need, conditionId }) => [need, conditionId]));
    function conditionFor(item: Wanted): string | undefined {
        const was = pairs.get(item);
        return asked.get(needOf((was ?? item).key)) ?? (was && asked.get(needOf(was.formerKey)));
    }
    const conditions = new Map((await conditionsOf(tx, loanId)).map((each) => [each.id, each]));
    const continued = new Set(wanted.map(conditionFor));
    const list = new Map<string, string>();
    let agentSeesChange = false;

    for (const [need, id] of asked) {
        const condition = conditions.get(id);
        if (!condition || continued.has(id)) continue;
        if (isAnswered(condition)) list.set(need, id);
        else {
            await tx.db.deleteFrom("conditions").where("id", "=", id).execute();
            conditions.delete(id);
            agentSeesChange = true;
        }
    }
    const titles = new Set([...conditions.values()].map(({ title }) => title));
    for (const [item, was] of pairs) {
        const condition = conditions.get(conditionFor(item) ?? "");
        if (was.title === item.title || !condition) continue;
        if (![condition.title, condition.title.replace(NUMBER, "")].includes(was.title)) continue;
        titles.delete(condition.title);
        await updateCondition(tx, condition, { title: takeTitle(item.title, titles) });
        agentSeesChange ||= !condition.personal;
    }
    for (const item of wanted) {
        let id = conditionFor(item);
        if (!id) {
            const title = takeTitle(item.title, titles);
            const label = title !== item.title && item.subject?.label;
            id = await addCondition(tx, loan, {
                ...item,
                title,
                note: label ? `For ${label}` : null,
            });
            // Submit has its own notification, which stands for the whole first list.
            if (before) await recordOnCondition(tx, loan, id, "conditionAdded", {});
        }
        list.set(needOf(item.key), id);
    }
    await tx.db
        .insertInto("checklist")
        .values([...list].map(([need, conditionId]) => ({ loanId, need, conditionId })))
        .execute();
    if (agentSeesChange) await recordEvent(tx, loan, "checklistChanged", {});
}
