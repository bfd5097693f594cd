import type { UploadForm } from "@mortgage/core/api/documents";
import { documentsToAsk, type Wanted } from "@mortgage/core/conditions/checklist";
import { signedName } from "@mortgage/core/documents/kinds";
import { pageLimitProblem } from "@mortgage/core/documents/limits";
import type { Application } from "@mortgage/core/loan/application/schema";
import { checkUncleared, type StoredCondition } from "../conditions/store";
import { joinDelivery } from "../documents/deliveries";
import { placeFile } from "../documents/placement";
import type { KeptFile } from "../documents/receive";
import { insertDocument } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { UserTx } from "../http/call";
import type { LoanRecord } from "../loan/store";
import type { Services } from "../platform/services";
import type { SignedPdf } from "../signing/signedPdf";

type How = Pick<UploadForm, "seenVerdict" | "longFile">;

/** What the application calls for under a condition. Undefined for one that the officer added. */
export async function wantedUnder(
    { db, cipher }: Services,
    { id, loanId }: StoredCondition,
    application: Application,
): Promise<Wanted[] | undefined> {
    const rows = await db
        .selectFrom("checklist")
        .select("need")
        .where("loanId", "=", loanId)
        .where("conditionId", "=", id)
        .execute();
    if (rows.length === 0) return undefined;
    const isListed = (key: string): boolean =>
        rows.some(({ need }) => need === cipher.digest(loanId, key));
    return documentsToAsk(application).filter(
        ({ key, formerKey }) => isListed(key) || isListed(formerKey),
    );
}

/** The document, if it still waits for the officer. */
export async function inReview(
    { db }: Services,
    documentId: string | null | undefined,
): Promise<DocumentRow | undefined> {
    if (!documentId) return undefined;
    return db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", documentId)
        .where("status", "=", "uploaded")
        .executeTakeFirst();
}

/** Adds a stored file to a condition, as a delivery of one. An event must follow. */
export async function addAnswer(
    tx: UserTx,
    loan: LoanRecord,
    condition: StoredCondition,
    file: KeptFile & { name: string; loanVersion?: number },
    how: How,
): Promise<DocumentRow> {
    checkUncleared(condition);
    const form = { ...how, loanId: loan.id, conditionId: condition.id };
    const delivery = await joinDelivery(tx, loan, form, condition, tx.now());
    const { name, ...placed } = {
        ...file,
        ...(await placeFile(tx, form, condition, delivery, file)),
    };
    const { conditionId, begunAt } = delivery;
    return insertDocument(tx, loan, name, { ...placed, conditionId, begunAt });
}

/** A signature is never turned away for want of pages. */
export function addSignedLetter(
    tx: UserTx,
    loan: LoanRecord,
    condition: StoredCondition,
    { title, storageKey, bytes, pages }: SignedPdf & { title: string; storageKey: string },
    seenVerdict?: string,
): Promise<DocumentRow> {
    const file = { storageKey, pages, sizeBytes: bytes.length, name: signedName(title) };
    const longFile = pageLimitProblem(condition.pages, pages) !== null;
    const how = { seenVerdict, longFile };
    return addAnswer(tx, loan, condition, { ...file, mime: "application/pdf" }, how);
}
