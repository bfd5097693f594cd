import { documentsToAsk } from "@mortgage/core/conditions/checklist";
import { MAX_CONDITION_PAGES } from "@mortgage/core/documents/limits";
import type { Application } from "@mortgage/core/loan/application/schema";
import { hasRight } from "@mortgage/core/loan/rights";
import { conditionsOf, updateCondition } from "../conditions/store";
import type { UserTx } from "../http/call";
import { nextVersion } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { flag } from "../platform/database/types";
import { invalidField } from "../platform/errors";
import type { Tx } from "../platform/services";

/** What the checklist keeps these kinds of condition under. */
function needsFor(tx: Tx, loan: LoanRecord, application: Application, kinds: string[]): string[] {
    return documentsToAsk(application)
        .filter(({ kind }) => kinds.includes(kind.split("/")[0]))
        .map(({ key }) => tx.cipher.digest(loan.id, key));
}

/** Each must be a document of this loan that the caller may open. */
export async function checkFiles(tx: UserTx, loan: LoanRecord, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const opensAll = hasRight(tx.user.id, loan, "finances");
    const found = await tx.db
        .selectFrom("documents")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("id", "in", ids)
        .where("notice", "is", null)
        .where("attachment", "=", 0)
        .$if(!opensAll, (query) => query.where("uploaderId", "=", tx.user.id))
        .execute();
    if (found.length < ids.length)
        throw invalidField("documentIds", "A file is no longer on the loan. Add it again.");
}

/** Puts a contract's files under its condition, unless the officer removed that. An event must follow. */
export async function fileContract(
    tx: Tx,
    loan: LoanRecord,
    application: Application,
    ids: string[],
): Promise<void> {
    const [need] = needsFor(tx, loan, application, ["contract"]);
    if (!need || ids.length === 0) return;
    const listed = await tx.db
        .selectFrom("checklist")
        .select("conditionId")
        .where("loanId", "=", loan.id)
        .where("need", "=", need)
        .executeTakeFirst();
    const conditions = await conditionsOf(tx, loan.id);
    const condition = conditions.find(({ id }) => id === listed?.conditionId);
    if (!condition) return;
    const files = await tx.db
        .selectFrom("documents")
        .select(["id", "pages", "status"])
        .where("id", "in", ids)
        .where("conditionId", "is", null)
        .where("attachment", "=", 0)
        .where("status", "!=", "rejected")
        .orderBy("id")
        .execute();
    let room = MAX_CONDITION_PAGES - condition.pages;
    for (const { id, pages } of files) {
        const longFile = flag(pages > room);
        if (!longFile) room -= pages;
        await tx.db
            .updateTable("documents")
            .set({ conditionId: condition.id, longFile, begunAt: loan.version })
            .where("id", "=", id)
            .execute();
    }
    const isReviewed = files.length > 0 && files.every(({ status }) => status === "accepted");
    if (isReviewed && condition.waiting === 0)
        await updateCondition(tx, condition, { clearedAt: nextVersion(loan) });
}

/** What stays of an ended contract's papers does not answer a later one, even for the same home. */
export async function unlistContractPapers(
    tx: Tx,
    loan: LoanRecord,
    was: Application,
): Promise<void> {
    const needs = needsFor(tx, loan, was, ["contract", "earnestMoney"]);
    if (needs.length === 0) return;
    await tx.db
        .deleteFrom("checklist")
        .where("loanId", "=", loan.id)
        .where("need", "in", needs)
        .execute();
}
