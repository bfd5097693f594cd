import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { safeName } from "@mortgage/core/documents/fileKind";
import { signedName } from "@mortgage/core/documents/kinds";
import { MEGABYTE } from "@mortgage/core/documents/limits";
import { MINUTE } from "@mortgage/core/time/days";
import type { FastifyReply } from "fastify";
import { ZipFile } from "yazl";
import { conditionsOf, inTheirTime, type StoredCondition } from "../conditions/store";
import type { Ctx, FileReply } from "../http/call";
import { isBeforeTheirTime } from "../loan/formerCoBorrower";
import type { LoanRecord } from "../loan/store";
import { codeOf, conflict, loggable, notFound, type Refusal } from "../platform/errors";
import { Spool } from "../platform/files/spool";
import { bytesOf, chunksIn, type Content } from "../platform/files/store";
import type { Services } from "../platform/services";
import { decode, expectWork } from "./media/decoder";
import type { PdfPart } from "./media/join";
import { drawingLane, whileWanted } from "./media/lanes";
import { signaturesOn, signedCopyFor, wordsOf } from "./store";
import type { DocumentRow } from "./tables";

/** A heavier PDF page is joined as a picture, so that a condition's 20 pages always fit. */
const MOST_COPIED_PAGE_BYTES = 2 * MEGABYTE;
/** A join holds about five times its parts, which must stay within a decoder's memory. */
const MOST_JOINED_BYTES = 70 * MEGABYTE;
/** From the last page that a signer turns to. Starting a decoder takes longer than signing does. */
const TIME_TO_SIGN = 10 * MINUTE;

/** Undefined if the document was removed since its row was read. A file that is lost is an error. */
async function openIfKept(
    { db, files, log }: Services,
    row: DocumentRow,
): Promise<Readable | undefined> {
    const complain = (error: unknown): void =>
        log.error(
            { documentId: row.id, fault: loggable(error) },
            "a stored file could not be read",
        );
    try {
        // Once a reply has begun, a failure can only cut it off, and nothing else would log it.
        return (await files.open(row.storageKey)).on("error", complain);
    } catch (error) {
        const stillThere = db.selectFrom("documents").select("id").where("id", "=", row.id);
        if (codeOf(error) === "ENOENT" && !(await stillThere.executeTakeFirst())) return undefined;
        complain(error);
        throw error;
    }
}

async function openDocument(services: Services, row: DocumentRow): Promise<Readable> {
    return (await openIfKept(services, row)) ?? Promise.reject(notFound("document"));
}

export async function readDocument(services: Services, row: DocumentRow): Promise<Buffer> {
    return bytesOf(await openDocument(services, row));
}

/** The file itself. The caller has checked who may have it. */
export async function fileReply(services: Services, row: DocumentRow): Promise<FileReply> {
    const { name } = wordsOf(services, row);
    return {
        content: await openDocument(services, row),
        size: row.sizeBytes,
        type: row.mime,
        name,
    };
}

export async function signedReply(
    ctx: Ctx,
    loan: LoanRecord,
    row: DocumentRow,
): Promise<FileReply> {
    const key = signedCopyFor(ctx, loan, await signaturesOn(ctx.db, loan.id), row.id);
    if (!key) throw notFound("signed copy");
    const content = await openDocument(ctx, { ...row, storageKey: key });
    return { content, name: signedName(wordsOf(ctx, row).name) };
}

/** A picture of the page with this number, as an address gives it. */
export async function pageReply(
    ctx: Ctx,
    row: DocumentRow,
    number: string,
    reply: FastifyReply,
): Promise<FileReply> {
    const page = Number(number);
    if (!Number.isInteger(page) || page < 1 || page > row.pages) throw notFound("page");
    if (row.asks === "signature" && !row.acknowledgedAt) expectWork(TIME_TO_SIGN);
    const wanted = whileWanted(reply);
    async function* file(): AsyncGenerator<Uint8Array> {
        yield* await openDocument(ctx, row);
    }
    return drawingLane(`${ctx.user.id} views ${row.loanId}`, async () => ({
        content: await decode(wanted, "pictureOf", file(), row.mime, page),
    }));
}

function noFiles(): Refusal {
    return conflict("no_files", "There are no files to download yet.");
}

async function keptDocuments(
    ctx: Ctx,
    loan: LoanRecord,
    conditionId?: string,
): Promise<DocumentRow[]> {
    const all = await ctx.db
        .selectFrom("documents")
        .selectAll()
        .where("loanId", "=", loan.id)
        .$if(conditionId !== undefined, (query) => query.where("conditionId", "=", conditionId!))
        .where("attachment", "=", 0)
        .where("status", "!=", "rejected")
        .orderBy("id")
        .execute();
    const rows = all.filter((row) => !isBeforeTheirTime(ctx, loan, row));
    if (rows.length === 0) throw noFiles();
    return rows;
}

async function* partsOf(
    services: Services,
    rows: DocumentRow[],
    wanted: AbortSignal,
): AsyncGenerator<[PdfPart["kind"], Content & { length: number }]> {
    for (const row of rows) {
        const stored = await openIfKept(services, row);
        if (!stored) continue;
        const file = await Spool.of(stored);
        try {
            const light =
                row.mime === "application/pdf" && file.length <= row.pages * MOST_COPIED_PAGE_BYTES;
            if (light && (await decode(wanted, "canCopyPages", file, row.pages))) {
                yield ["pdf", file];
                continue;
            }
            for (let page = 1; page <= row.pages; page++)
                yield ["jpeg", await decode(wanted, "pictureOf", file, row.mime, page)];
        } finally {
            await file.close();
        }
    }
}

function tooLargeToJoin(): Refusal {
    return conflict(
        "too_large_to_join",
        "This is too much for one PDF. Open each file to save a copy, or download the zip under Documents.",
    );
}

export async function conditionPdf(
    ctx: Ctx,
    loan: LoanRecord,
    condition: StoredCondition,
    reply: FastifyReply,
): Promise<FileReply> {
    const wanted = whileWanted(reply);
    const rows = await keptDocuments(ctx, loan, condition.id);
    const parts: PdfPart[] = [];
    async function* chunksOfParts(): AsyncGenerator<Uint8Array> {
        let size = 0;
        for await (const [kind, content] of partsOf(ctx, rows, wanted)) {
            size += content.length;
            if (size > MOST_JOINED_BYTES) throw tooLargeToJoin();
            parts.push({ kind, size: content.length });
            yield* chunksIn(content);
        }
        if (parts.length === 0) throw noFiles();
    }
    return drawingLane(`joins of ${condition.loanId}`, async () => {
        const all = await Spool.of(chunksOfParts());
        const joined = decode(wanted, "joinPdf", all, parts, condition.title);
        return {
            content: await joined.finally(() => all.close()),
            name: `${safeName(condition.title, "Condition")}.pdf`,
        };
    });
}

/**
 * Streams one file at a time, and leaves out one that is removed before its turn. Entries are
 * numbered, so that no two share a name.
 */
export async function loanZip(ctx: Ctx, loan: LoanRecord): Promise<FileReply> {
    const rows = await keptDocuments(ctx, loan);
    const signatures = await signaturesOn(ctx.db, loan.id);
    const conditions = await conditionsOf(ctx, loan.id);
    const titles = new Map(conditions.map((each) => [each.id, inTheirTime(ctx, loan, each).title]));
    const zip = new ZipFile();
    const content = zip.outputStream as Readable;
    const closed = new AbortController();
    content.on("close", () => closed.abort());

    let count = 0;

    async function append(row: DocumentRow, name: string): Promise<void> {
        const other = row.notice ? "From the lender" : "Other documents";
        const folder = safeName(titles.get(row.conditionId ?? "") ?? other, other);
        const file = await openIfKept(ctx, row);
        if (!file) return;
        zip.addReadStream(file, `${folder}/${String(++count).padStart(3, "0")} ${name}`, {
            compress: false,
            mtime: new Date(row.createdAt),
        });
        await finished(file, { signal: closed.signal }).finally(() => file.destroy());
    }

    async function fill(): Promise<void> {
        for (const row of rows) {
            const { name } = wordsOf(ctx, row);
            await append(row, name);
            const storageKey = signedCopyFor(ctx, loan, signatures, row.id);
            if (storageKey) await append({ ...row, storageKey }, signedName(name));
        }
        zip.end();
    }
    zip.on("error", (error) => content.destroy(error));
    fill().catch((error) => content.destroy(error));
    return { content, name: `${safeName(loan.borrowerName, "Loan")} documents.zip` };
}
