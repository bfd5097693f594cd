import { NOTICE_NAMES, sentTitle } from "@mortgage/core/documents/kinds";
import { isFor } from "@mortgage/core/documents/sent";
import type { EventData, EventType } from "@mortgage/core/loan/events/table";
import { whoOf } from "@mortgage/core/loan/rights";
import { lenderToday } from "../accounts/lender";
import { hasConsented } from "../disclosures/consents";
import { checkNotTooLate, giveDisclosure, markReceived } from "../disclosures/store";
import type { UserTx } from "../http/call";
import { recordEvent } from "../loan/events";
import { isKeptFromCoBorrower, type NeutralWords } from "../loan/formerCoBorrower";
import { borrowersOf, holderOf, type Borrower, type LoanRecord } from "../loan/store";
import { conflict, forbidden, invalidField } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import { updateDocument, wordsOf } from "./store";
import type { DocumentRow } from "./tables";

type Sent = Pick<DocumentRow, "id" | "sealed" | "notice" | "sentTo">;

export function titleOf(services: Services, row: Sent): string {
    return sentTitle(row.notice!, wordsOf(services, row).name);
}

/** For an event that gives its title. */
export function titledIn(
    services: Services,
    loan: LoanRecord,
    row: DocumentRow,
): { title: string } & NeutralWords {
    const neutral = isKeptFromCoBorrower(loan, row) && { neutralTitle: NOTICE_NAMES[row.notice!] };
    return { title: titleOf(services, row), ...neutral };
}

export function recipientsOf(loan: LoanRecord, row: Sent): Borrower[] {
    return borrowersOf(loan).filter(({ who }) => isFor(row, who));
}

/** The caller as one of those whom a document was sent to. */
export function asRecipient(userId: string, loan: LoanRecord, row: Sent): Borrower {
    const recipient = recipientsOf(loan, row).find((each) => each.userId === userId);
    if (!recipient) throw forbidden("This document is for the other borrower to answer.");
    return recipient;
}

/** An event of which a borrower who is not among `told` gets no notification, though their screens follow. */
export async function recordFor<Type extends EventType>(
    tx: UserTx,
    loan: LoanRecord,
    told: Borrower[],
    refId: string,
    type: Type,
    data: EventData<Type>,
): Promise<void> {
    const only = (id: string): boolean =>
        !whoOf(id, loan) || told.some(({ userId }) => userId === id);
    await recordEvent(tx, loan, type, data, { refId, only });
    if (!loan.members.every(({ userId }) => only(userId)))
        await recordEvent(tx, loan, "signingChanged", {});
}

/** A disclosure counts at once for those who consent. It gives the others, who need paper. */
async function giveToConsenting(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
): Promise<Borrower[]> {
    const { id, notice: kind } = row;
    if (!kind || kind === "other") return [];
    const sentOn = await lenderToday(tx);
    const onPaper: Borrower[] = [];
    for (const recipient of recipientsOf(loan, row)) {
        const { who, userId } = recipient;
        if (await hasConsented(tx.db, loan.id, userId)) {
            const restartsWait = row.restartsWait === 1;
            await giveDisclosure(tx, loan, [who], {
                sendingId: id,
                documentId: id,
                kind,
                by: "app",
                sentOn,
                restartsWait,
            });
        } else {
            await checkNotTooLate(tx, loan, [who], { kind, sentOn });
            onPaper.push(recipient);
        }
    }
    return onPaper;
}

/** For a document that the officer has just stored. */
export async function sendToBorrowers(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
): Promise<void> {
    const to = recipientsOf(loan, row);
    if (to.length === 0) throw invalidField("sentTo", "This loan has no co-borrower.");
    const notice = row.notice!;
    const names = (await giveToConsenting(tx, loan, row)).map(({ name }) => name);
    if (row.asks === "signature")
        await recordFor(tx, loan, to, row.id, "signatureAsked", { title: titleOf(tx, row) });
    else await recordFor(tx, loan, to, row.id, "noticeSent", { notice });
    if (names.length > 0 && notice !== "other")
        await recordEvent(tx, loan, "paperNeeded", { kind: notice, names });
}

export async function receiversOf({ db }: Services, documentId: string): Promise<string[]> {
    const rows = await db
        .selectFrom("receipts")
        .select("userId")
        .where("documentId", "=", documentId)
        .execute();
    return rows.map(({ userId }) => userId);
}

/** A receipt is one person's. False if they had given it already. An event must follow. */
export async function storeReceipt(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
): Promise<boolean> {
    const own = asRecipient(tx.user.id, loan, row);
    const receivers = await receiversOf(tx, row.id);
    if (receivers.includes(tx.user.id)) return false;
    const at = tx.now();
    await tx.db
        .insertInto("receipts")
        .values({ documentId: row.id, userId: tx.user.id, at })
        .execute();
    await markReceived(tx, loan, row.id, own);
    const owing = recipientsOf(loan, row).filter(
        ({ userId }) => userId && !receivers.includes(userId),
    );
    if (owing.length === 1)
        await updateDocument(tx, row, { status: "accepted", acknowledgedAt: at });
    return true;
}

export async function acknowledge(tx: UserTx, loan: LoanRecord, row: DocumentRow): Promise<void> {
    if (!row.notice || !row.asks)
        throw conflict("not_a_notice", "This document needs no confirmation.");
    if (!(await storeReceipt(tx, loan, row))) return;
    if (row.asks === "signature") return recordEvent(tx, loan, "signingChanged", {});
    const own = asRecipient(tx.user.id, loan, row);
    const by = loan.coBorrowerName === null ? undefined : own.name;
    await recordFor(tx, loan, [own], row.id, "noticeReceived", { notice: row.notice, by });
}

/** For a sent document that has just been deleted. */
export function recordTakenBack(tx: UserTx, loan: LoanRecord, row: DocumentRow): Promise<void> {
    const to = recipientsOf(loan, row);
    return row.asks === "receipt"
        ? recordFor(tx, loan, to, row.id, "noticeRemoved", { notice: row.notice! })
        : recordFor(tx, loan, to, row.id, "signatureCancelled", titledIn(tx, loan, row));
}

/**
 * For when a loan no longer has a co-borrower. The next one is not asked what was asked of them
 * alone, nor to sign beside their signature.
 */
export async function cancelCoBorrowerRequests({ db, now }: Tx, loan: LoanRecord): Promise<void> {
    const documents = db.updateTable("documents").where("loanId", "=", loan.id);
    const theirs = documents.where("sentTo", "=", "coBorrower");
    await theirs.set({ cancelledAt: now() }).where("cancelledAt", "is", null).execute();
    await theirs.set({ sentTo: "former" }).execute();
    const signed = db
        .selectFrom("signatures")
        .select("documentId")
        .where("loanId", "=", loan.id)
        .where("userId", "!=", holderOf(loan, "borrower"))
        .where("storageKey", "is not", null);
    await documents
        .set({ sentTo: "borrower" })
        .where("sentTo", "is", null)
        .where("id", "in", signed)
        .execute();
}
