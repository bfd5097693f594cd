import { Readable } from "node:stream";
import { safeName } from "@mortgage/core/documents/fileKind";
import { ZipFile } from "yazl";
import pLimit from "p-limit";
import { conditionsOf, type StoredCondition } from "../conditions/store";
import type { FileReply } from "../http/call";
import type { LoanRecord } from "../loan/store";
import { conflict, notFound } from "../platform/errors";
import type { Services } from "../platform/services";
import { decode } from "./media/decoder";
import type { PdfPart } from "./media/decoderThread";
import { pictureOf } from "./media/prepare";
import { wordsOf } from "./store";
import type { DocumentRow } from "./tables";

/** A heavier PDF page is joined as a picture, which bounds the memory that a join takes. */
const MOST_COPIED_PAGE_BYTES = 2 * 1024 * 1024;

/** Apart from the uploads' line, so that a review does not wait behind them. */
const drawing = pLimit(1);
const joining = pLimit(1);

/** The file itself. The caller has checked who may have it. */
export async function fileReply(services: Services, row: DocumentRow): Promise<FileReply> {
    const content = await services.files.read(row.storageKey);
    return { content, type: row.mime, name: wordsOf(services, row).name };
}

/** A picture of the page with this number, as an address gives it. */
export async function pageReply(
    { files }: Services,
    row: DocumentRow,
    number: string,
): Promise<FileReply> {
    const page = Number(number);
    if (!Number.isInteger(page) || page < 1 || page > row.pages) throw notFound("page");
    return drawing(async () => ({
        content: await pictureOf(await files.read(row.storageKey), row.mime, page),
    }));
}

async function keptDocuments(
    services: Services,
    loanId: string,
    conditionId?: string,
): Promise<DocumentRow[]> {
    const rows = await services.db
        .selectFrom("documents")
        .selectAll()
        .where("loanId", "=", loanId)
        .$if(conditionId !== undefined, (query) => query.where("conditionId", "=", conditionId!))
        .where("attachment", "=", 0)
        .where("status", "!=", "rejected")
        .orderBy("id")
        .execute();
    if (rows.length === 0) throw conflict("no_files", "There are no files to download yet.");
    return rows;
}

async function partsOf({ files }: Services, row: DocumentRow): Promise<PdfPart[]> {
    const bytes = await files.read(row.storageKey);
    const light =
        row.mime === "application/pdf" && bytes.length <= row.pages * MOST_COPIED_PAGE_BYTES;
    if (light && (await decode("canCopyPages", bytes, row.pages))) return [{ kind: "pdf", bytes }];
    const parts: PdfPart[] = [];
    for (let page = 1; page <= row.pages; page++) {
        parts.push({ kind: "jpeg", bytes: await pictureOf(bytes, row.mime, page) });
    }
    return parts;
}

export async function conditionPdf(
    services: Services,
    condition: StoredCondition,
): Promise<FileReply> {
    const rows = await keptDocuments(services, condition.loanId, condition.id);
    return joining(async () => {
        const parts: PdfPart[] = [];
        for (const row of rows) parts.push(...(await partsOf(services, row)));
        const { data } = await decode("joinPdf", parts, condition.title);
        return {
            content: Buffer.from(data.buffer, data.byteOffset, data.length),
            name: `${safeName(condition.title, "Condition")}.pdf`,
        };
    });
}

/** Streams one file at a time. Entries are numbered, so that no two share a name. */
export async function loanZip(services: Services, loan: LoanRecord): Promise<FileReply> {
    const rows = await keptDocuments(services, loan.id);
    const titles = new Map(
        (await conditionsOf(services, loan.id)).map(({ id, title }) => [id, title]),
    );
    const zip = new ZipFile();
    const content = zip.outputStream as Readable;
    zip.on("error", (error) => content.destroy(error));
    rows.forEach((row, index) => {
        const other = row.notice ? "From the lender" : "Other documents";
        const folder = safeName(titles.get(row.conditionId ?? "") ?? other, other);
        const number = String(index + 1).padStart(3, "0");
        zip.addReadStreamLazy(
            `${folder}/${number} ${wordsOf(services, row).name}`,
            { compress: false, mtime: new Date(row.createdAt) },
            (give) =>
                void services.files.read(row.storageKey).then(
                    (bytes) => give(null, Readable.from(bytes)),
                    (error) => content.destroy(error),
                ),
        );
    });
    zip.end();
    return { content, name: `${safeName(loan.borrowerName, "Loan")} documents.zip` };
}
