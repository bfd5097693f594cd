import type { Copy, Sendings, SentDocument } from "@mortgage/core/documents/sent";
import { dayOf } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import type { Db, Tables } from "../platform/database/types";

export type StoredDisclosure = Omit<Tables["disclosures"], "restartsWait"> & Copy;
export type StoredSending = Omit<Tables["documents"], "restartsWait"> & SentDocument;

export async function disclosuresOf(db: Db, loanId: string): Promise<StoredDisclosure[]> {
    const rows = await db
        .selectFrom("disclosures")
        .selectAll()
        .where("loanId", "=", loanId)
        .where("voidedAt", "is", null)
        .orderBy("id")
        .execute();
    return rows.map((row) => ({ ...row, restartsWait: row.restartsWait === 1 }));
}

/** What went to a loan's borrowers through the app, and the disclosures that count as given. */
export async function sendingsOf(
    db: Db,
    loanId: string,
): Promise<Sendings<StoredSending, StoredDisclosure>> {
    const rows = await db
        .selectFrom("documents")
        .selectAll()
        .where("loanId", "=", loanId)
        .where("notice", "is not", null)
        .orderBy("id")
        .execute();
    const timeZone = rows.length > 0 ? (await loadLender(db)).timeZone : undefined;
    const sent = rows.map((row) => ({
        ...row,
        notice: row.notice!,
        restartsWait: row.restartsWait === 1,
        sentOn: dayOf(row.createdAt, timeZone),
    }));
    return { sent, given: await disclosuresOf(db, loanId) };
}
