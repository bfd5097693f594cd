import { waiverObstacle, waiverStands } from "@mortgage/core/documents/sent";
import { formatDay, type Day } from "@mortgage/core/time/days";
import { uploadLane, whileWanted } from "../documents/media/lanes";
import { findDocument, insertDocument, updateDocument, wordsOf } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { Api, Ctx, StagedHandler, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { borrowersOf, type LoanRecord } from "../loan/store";
import { conflict, invalidField } from "../platform/errors";
import { idAfter } from "../platform/ids";
import { INK } from "../platform/pdf/page";
import { renderPdf } from "../platform/pdf/render";
import { asBorrower } from "./consent";
import { currentWaiver, signingRecordsOf, type SigningRecords } from "./records";
import { checkConsent, storeSignature } from "./signatures";
import { signedPdf, signerOf } from "./signedPdf";

const TITLE = "Emergency waiver";

async function recordsForNewWaiver(ctx: Ctx, loan: LoanRecord): Promise<SigningRecords> {
    const records = await signingRecordsOf(ctx, loan);
    if (currentWaiver(records)?.state === "counts")
        throw conflict("has_waiver", "A waiver is already on this loan.");
    return records;
}

/** Someone who has not answered the other's waiver has not seen it, and must not write over it. */
async function checkMayWrite(ctx: Ctx, loan: LoanRecord): Promise<Day> {
    const records = await recordsForNewWaiver(ctx, loan);
    const obstacle = waiverObstacle(records.counted, borrowersOf(loan), records.today);
    if (obstacle) throw conflict("not_received", obstacle);
    await checkConsent(ctx, loan);
    const last = currentWaiver(records);
    const answered = records.signatures.some(
        ({ documentId, userId }) => documentId === last?.documentId && userId === ctx.user.id,
    );
    if (last?.state === "waiting" && !answered)
        throw conflict(
            "waiver_waiting",
            "The other borrower has written a waiver. Sign or decline that one first.",
        );
    return records.today;
}

/** It takes the place of any earlier one. An event must follow. */
async function storeWaiver(
    tx: UserTx,
    loan: LoanRecord,
    id: string,
    signedOn: Day | null,
): Promise<void> {
    const earlier = tx.db.selectFrom("waivers").select("id").where("loanId", "=", loan.id);
    await tx.db
        .updateTable("documents")
        .set({ cancelledAt: tx.now() })
        .where("id", "in", earlier)
        .where("cancelledAt", "is", null)
        .execute();
    await tx.db.insertInto("waivers").values({ id, loanId: loan.id, signedOn }).execute();
}

/** 12 CFR 1026.19 forbids a printed form, so the page holds only the date, the names and their words. */
async function statementPdf(
    loan: LoanRecord,
    today: Day,
    statement: string,
): Promise<{ bytes: Buffer; pages: number }> {
    let pages = 0;
    const bytes = await renderPdf({ title: TITLE }, (page) => {
        page.text(formatDay(today, "long"), { color: INK.quiet });
        page.text(
            borrowersOf(loan)
                .map(({ name }) => name)
                .join(" and "),
            { size: 14, bold: true, after: 14 },
        );
        page.text(statement, { size: 12 });
        pages = page.doc.bufferedPageRange().count;
    });
    return { bytes, pages };
}

const write: StagedHandler<"POST /loans/:id/waiver"> = async (
    ctx,
    { params, body, reply, commit },
) => {
    const wanted = whileWanted(reply);
    const seen = await openLoan(ctx, params.id, "own");
    const signer = signerOf(ctx, asBorrower(ctx, seen).name, body.signature);
    const { bytes, pages } = await statementPdf(
        seen,
        await checkMayWrite(ctx, seen),
        body.statement,
    );
    const signed = await uploadLane(seen.id, () =>
        signedPdf(ctx, { title: TITLE, bytes }, [signer], wanted),
    );
    return ctx.files.saveFor([bytes, signed.bytes], ([storageKey, signedKey], keep) =>
        commit(async (tx) => {
            const loan = await openLoanToChange(tx, params.id, "own");
            await checkMayWrite(tx, loan);
            const row = await insertDocument(tx, loan, `${TITLE}.pdf`, {
                ...{ id: idAfter(loan.lastEventId), notice: "other", asks: "signature" },
                ...{ storageKey, pages, mime: "application/pdf", sizeBytes: bytes.length },
            });
            await storeWaiver(tx, loan, row.id, null);
            await storeSignature(tx, loan, row, signer, signedKey);
            keep();
            return { documentId: row.id };
        }),
    );
};

async function claimScan(tx: UserTx, loan: LoanRecord, id: string): Promise<DocumentRow> {
    const { row } = await findDocument(tx, id, openLoanToChange, "manage");
    const inMessage = await tx.db
        .selectFrom("messages")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("attachmentKey", "=", row.id)
        .executeTakeFirst();
    if (row.loanId !== loan.id || !row.attachment || inMessage)
        throw invalidField("documentId", "Choose the scan of the signed waiver.");
    const name = wordsOf(tx, row).name.replace(/^.*(?=\.)/, TITLE);
    const sealed = tx.cipher.seal({ name, rejection: null }, row.id);
    await updateDocument(tx, row, { attachment: 0, notice: "other", sealed });
    return row;
}

export function waiverRoutes(api: Api): void {
    api.staged("POST /loans/:id/waiver", write);

    api.on(
        "POST /loans/:id/waiver/record",
        async (tx, { params, body: { documentId, signedOn } }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const { counted, today } = await recordsForNewWaiver(tx, loan);
            const { id } = await claimScan(tx, loan, documentId);
            if (signedOn > today) throw invalidField("signedOn", "That day has not come yet.");
            const obstacle = waiverObstacle(counted, borrowersOf(loan), signedOn);
            if (obstacle) throw invalidField("signedOn", obstacle);
            if (!waiverStands({ id, on: signedOn }, counted, borrowersOf(loan)))
                throw invalidField(
                    "documentId",
                    "Disclosures were recorded since this scan was uploaded. Upload it again.",
                );
            await storeWaiver(tx, loan, id, signedOn);
            await recordEvent(tx, loan, "waiverRecorded", { signedOn }, { refId: id });
            return { ok: true };
        },
    );
}
