import type { FileKind } from "@mortgage/core/documents/fileKind";
import { MAX_CONDITION_PAGES, MEGABYTE } from "@mortgage/core/documents/limits";
import type { PageText } from "@mortgage/core/reading/page";
import { MINUTE, SECOND } from "@mortgage/core/time/days";
import { decode } from "../documents/media/decoder";
import { lane, uploadLane } from "../documents/media/lanes";
import { ProcessPool } from "../documents/media/processPool";
import { Refusal } from "../platform/errors";
import type { Spool } from "../platform/files/spool";
import type { Content } from "../platform/files/store";
import type { Meanings } from "./extract/meanings";
import type { OcrTasks } from "./extract/ocrThread";
import type { ReaderTasks } from "./extract/readerThread";

/** Of one file's scanned pages, only so many are read. */
const MOST_SCANNED_PAGES = MAX_CONDITION_PAGES;

const NICENESS = 5;

// One process each, so that a PDF's own text never waits for OCR. Loans take turns page by page.
const textReaders = new ProcessPool<ReaderTasks>({
    thread: "readerThread",
    niceness: NICENESS,
    mostTime: 20 * SECOND,
    mostMemory: 500 * MEGABYTE,
    // It stays when idle, since starting one takes longer than reading a file.
    mostKeptMemory: 160 * MEGABYTE,
});
const ocrReaders = new ProcessPool<OcrTasks>({
    thread: "ocrThread",
    niceness: NICENESS,
    mostTime: 45 * SECOND,
    mostMemory: 900 * MEGABYTE,
    mostKeptMemory: 650 * MEGABYTE,
    mostIdle: MINUTE,
});
const [textLane, ocrLane] = [lane(1), lane(1)];

/** Starts the process that a file will probably need, while the file is still being checked. */
export function warmUpFor(name: string): void {
    (/\.(jpe?g|png|hei[cf])$/i.test(name) ? ocrReaders : textReaders).warmUp();
}

/** For a file that is past a limit or cannot be opened. Any other failure may pass, and is thrown. */
function unread(error: unknown): null {
    if (error instanceof Refusal && error.code.startsWith("file_")) return null;
    throw error;
}

/** Reads a file as it is kept. Null if it cannot be read. The work of each `owner` takes turns with the others'. */
export async function readFile<As extends keyof Meanings = "document">(
    owner: string,
    bytes: Content,
    mime: FileKind,
    signal: AbortSignal,
    { as = "document" as As, beforeOcr = (): void => {} } = {},
): Promise<Meanings[As] | null> {
    function withOcr<Result>(work: () => Promise<Result>): Promise<Result | null> {
        beforeOcr();
        signal.throwIfAborted();
        return ocrLane(owner, work).catch(unread);
    }
    if (mime !== "application/pdf")
        return withOcr(
            () => ocrReaders.run(signal, "readPhoto", bytes, as) as Promise<Meanings[As]>,
        );
    const readPdf = (
        scans?: Map<number, PageText>,
    ): Promise<ReturnType<ReaderTasks["readPdf"]> | null> =>
        textLane(owner, () => textReaders.run(signal, "readPdf", bytes, as, scans)).catch(unread);
    const first = await readPdf();
    if (!first || first.reading) return (first?.reading as Meanings[As]) ?? null;
    const scans = new Map<number, PageText>();
    for (const index of first.scanned.slice(0, MOST_SCANNED_PAGES)) {
        const page = await withOcr(() => ocrReaders.run(signal, "recognizePage", bytes, index));
        if (!page) break;
        scans.set(index, page);
    }
    return ((await readPdf(scans))?.reading as Meanings[As]) ?? null;
}

/** Reads any file that could be uploaded, refuses any other as an upload would, and stores nothing. */
export async function readBytes<As extends keyof Meanings = "document">(
    owner: string,
    given: Spool,
    signal: AbortSignal,
    as = "document" as As,
): Promise<Meanings[As] | null> {
    const { content, mime } = await uploadLane(owner, () => decode(signal, "prepare", given));
    return readFile(
        owner,
        typeof content === "number" ? given.from(content) : content,
        mime,
        signal,
        { as },
    );
}
