import type { LoanDocument } from "@mortgage/core/api/documents";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { hasRight, type Right } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { Ctx, UserTx } from "../http/call";
import type { LoanRecord } from "../loan/store";
import { forbidden, notFound } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import type { DocumentRow, DocumentWords } from "./tables";

export function wordsOf({ cipher }: Services, row: DocumentRow): DocumentWords {
    return cipher.open<DocumentWords>(row.sealed, row.id);
}

function mayOpen({ user }: Ctx, loan: LoanRecord, row: DocumentRow): boolean {
    return row.uploaderId === user.id || hasRight(user.id, loan, "finances");
}

export function presentDocument(ctx: Ctx, loan: LoanRecord, row: DocumentRow): LoanDocument {
    const { name, rejection } = wordsOf(ctx, row);
    return {
        ...row,
        name: mayOpen(ctx, loan, row) ? name : null,
        rejectReason: rejection?.reason ?? null,
        rejectNote: (hasRight(ctx.user.id, loan, "finances") && rejection?.note) || null,
    };
}

/** A document that the caller may know of, with its loan as `open` grants it. */
export async function findDocument<Context extends Ctx>(
    ctx: Context,
    id: string,
    open: (ctx: Context, loanId: string, right: Right, what: string) => Promise<LoanRecord>,
    right: Right,
): Promise<{ loan: LoanRecord; row: DocumentRow }> {
    const document = ctx.db.selectFrom("documents").selectAll().where("id", "=", id);
    const found = await document.executeTakeFirstOrThrow(() => notFound("document"));
    const loan = await open(ctx, found.loanId, right, "document");
    // Read again, now that the loan is locked.
    const row = ctx.db.isTransaction ? await document.executeTakeFirst() : found;
    const known = row?.attachment
        ? row.uploaderId === ctx.user.id
        : hasRight(ctx.user.id, loan, "follow");
    if (!row || !known) throw notFound("document");
    return { loan, row };
}

export function checkMayOpen(ctx: Ctx, loan: LoanRecord, row: DocumentRow): void {
    if (!mayOpen(ctx, loan, row)) throw forbidden("You can open only the files that you uploaded.");
}

/** For a message: the sender's own upload to that loan, which answers no condition. */
export async function claimAttachment(
    tx: UserTx,
    loan: LoanRecord,
    id: string,
): Promise<DocumentRow | undefined> {
    return (
        tx.db
            .updateTable("documents")
            .set({ attachment: 1 })
            .where("id", "=", id)
            .where("loanId", "=", loan.id)
            .where("uploaderId", "=", tx.user.id)
            .where("conditionId", "is", null)
            .where("notice", "is", null)
            .where("status", "=", "uploaded")
            // It would leave the loan's documents, which a finished loan keeps.
            .$if(isFinal(loan.status), (query) => query.where("attachment", "=", 1))
            .returningAll()
            .executeTakeFirst()
    );
}

/** Deletes every document of a loan. The files go once that has committed. */
export async function removeLoanFiles(tx: Tx, loanId: string): Promise<void> {
    const rows = await tx.db
        .deleteFrom("documents")
        .where("loanId", "=", loanId)
        .returning("storageKey")
        .execute();
    for (const { storageKey } of rows) tx.afterCommit.push(() => tx.files.remove(storageKey));
}

/** The oldest document from the officer that the borrower has yet to confirm. An agent gets none. */
export async function noticeToConfirm(
    ctx: Ctx,
    loan: LoanRecord,
): Promise<{ id: string; name: string } | null> {
    if (!hasRight(ctx.user.id, loan, "finances")) return null;
    const row = await ctx.db
        .selectFrom("documents")
        .select(["id", "notice"])
        .where("loanId", "=", loan.id)
        .where("notice", "is not", null)
        .where("acknowledgedAt", "is", null)
        .orderBy("id")
        .limit(1)
        .executeTakeFirst();
    return row?.notice ? { id: row.id, name: NOTICE_NAMES[row.notice] } : null;
}
