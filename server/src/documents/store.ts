import type { LoanDocument } from "@mortgage/core/api/documents";
import { MAX_LOAN_FILES } from "@mortgage/core/documents/limits";
import { hasRight, type Right } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { Ctx, UserTx } from "../http/call";
import { openLoan } from "../loan/access";
import {
    EARLIER_FILE,
    isBeforeTheirTime,
    isKeptFromCoBorrower,
    mayKnowContent,
    type NeutralWords,
} from "../loan/formerCoBorrower";
import type { LoanRecord } from "../loan/store";
import type { Db } from "../platform/database/types";
import { conflict, forbidden, notFound } from "../platform/errors";
import { discardFile } from "../platform/files/discard";
import type { Services, Tx } from "../platform/services";
import type { DocumentRow, DocumentWords, SignatureRow } from "./tables";

export function wordsOf(
    { cipher }: Services,
    row: Pick<DocumentRow, "id" | "sealed">,
): DocumentWords {
    return cipher.open<DocumentWords>(row.sealed, row.id);
}

/** For an event that names the file. */
export function namedIn(
    services: Services,
    loan: LoanRecord,
    row: DocumentRow,
): { name: string } & NeutralWords {
    const { name } = wordsOf(services, row);
    return { name, ...(isKeptFromCoBorrower(loan, row) && { neutralName: EARLIER_FILE }) };
}

type NewDocument = Pick<DocumentRow, "id" | "storageKey" | "mime" | "sizeBytes" | "pages"> &
    Partial<DocumentRow>;

/** Adds the caller's file to a locked loan. An event must follow. */
export async function insertDocument(
    tx: UserTx,
    loan: LoanRecord,
    name: string,
    given: NewDocument,
): Promise<DocumentRow> {
    const { count } = await tx.db
        .selectFrom("documents")
        .select((eb) => eb.fn.countAll().as("count"))
        .where("loanId", "=", loan.id)
        .executeTakeFirstOrThrow();
    if (Number(count) >= MAX_LOAN_FILES)
        throw conflict("too_many", `A loan holds at most ${MAX_LOAN_FILES} files.`);
    const row: DocumentRow = {
        ...{ loanId: loan.id, uploaderId: tx.user.id, uploaderRole: tx.user.role },
        ...{ status: "uploaded", begunAt: loan.version, createdAt: tx.now(), rejectedAt: null },
        ...{ conditionId: null, longFile: 0, replacesId: null, attachment: 0, notice: null },
        ...{ asks: null, sentTo: null, restartsWait: 0, acknowledgedAt: null },
        ...{ cancelledAt: null, voidedAt: null, unplaced: 0 },
        sealed: tx.cipher.seal({ name, rejection: null } satisfies DocumentWords, given.id),
        loanVersion: loan.version,
        ...given,
    };
    await tx.db.insertInto("documents").values(row).execute();
    return row;
}

export async function updateDocument(
    tx: Tx,
    row: DocumentRow,
    changes: Partial<DocumentRow>,
): Promise<void> {
    await tx.db.updateTable("documents").set(changes).where("id", "=", row.id).execute();
    Object.assign(row, changes);
}

export function checkInTheirTime(ctx: Ctx, loan: LoanRecord, row: DocumentRow): void {
    if (isBeforeTheirTime(ctx, loan, row))
        throw forbidden("This file is from before you joined, so it is private.");
}

function mayOpen(ctx: Ctx, loan: LoanRecord, row: DocumentRow): boolean {
    return row.uploaderId === ctx.user.id || mayKnowContent(ctx, loan, row);
}

export function presentDocument(ctx: Ctx, loan: LoanRecord, row: DocumentRow): LoanDocument {
    const { name, rejection } = wordsOf(ctx, row);
    return {
        ...row,
        name: mayOpen(ctx, loan, row) ? name : null,
        rejectReason: rejection?.reason ?? null,
        rejectNote: (mayKnowContent(ctx, loan, row) && rejection?.note) || null,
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
    // Whoever may not know of it gets 404 before any other refusal.
    if (found.notice && found.asks !== "receipt") {
        const loan = await openLoan(ctx, found.loanId, "talk", "document");
        if (!hasRight(ctx.user.id, loan, "finances")) throw notFound("document");
    }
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
    checkInTheirTime(ctx, loan, row);
    if (!mayOpen(ctx, loan, row)) throw forbidden("You can open only the files that you uploaded.");
}

/** For a write that names the condition under which its writer saw the file. */
export function checkStillUnder(row: DocumentRow, seen: string | null | undefined): void {
    if (seen !== undefined && seen !== row.conditionId)
        throw conflict("moved", "This file has just been moved to another item. Look at it again.");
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
    for (const { storageKey } of rows) await discardFile(tx, storageKey);
}

export function signaturesOn(db: Db, loanId: string): Promise<SignatureRow[]> {
    return db
        .selectFrom("signatures")
        .selectAll()
        .where("loanId", "=", loanId)
        .orderBy("id")
        .execute();
}

/** The key of a document's latest signed copy. A signature is for the officer, and for those who signed beside it. */
export function signedCopyFor(
    { user }: Ctx,
    loan: LoanRecord,
    signatures: SignatureRow[],
    documentId: string,
): string | undefined {
    const signed = signatures.filter((each) => each.documentId === documentId && each.storageKey);
    const may =
        hasRight(user.id, loan, "manage") || signed.some(({ userId }) => userId === user.id);
    return (may && signed.at(-1)?.storageKey) || undefined;
}
