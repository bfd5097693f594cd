import { parentPort } from "node:worker_threads";
import type { PDFiumDocument, PDFiumLibrary } from "@hyzyla/pdfium";
import { MAX_WHOLE_MEGAPIXELS, type FileProblem } from "@mortgage/core/documents/limits";

/** Four bytes a pixel. */
export interface Pixels {
    data: Uint8Array;
    width: number;
    height: number;
}

export interface PdfPart {
    kind: "pdf" | "jpeg";
    bytes: Uint8Array;
}

export type Answer = { value: unknown; problem?: undefined } | { problem: FileProblem };

/** The library's own types leave out the sizes and `dispose`. */
type HeicImages = (Omit<Pixels, "data"> & { decode(): Promise<Pixels> })[] & { dispose(): void };

const LETTER_HEIGHT = 792;

class Unfit extends Error {
    constructor(readonly problem: FileProblem) {
        super(problem);
    }
}

let pdfium: Promise<PDFiumLibrary> | undefined;

async function withPdf<Result>(
    bytes: Uint8Array,
    use: (pdf: PDFiumDocument) => Promise<Result> | Result,
): Promise<Result> {
    pdfium ??= import("@hyzyla/pdfium").then(({ PDFiumLibrary }) => PDFiumLibrary.init());
    const pdf = await (await pdfium).loadDocument(bytes).catch((error: Error) => {
        throw new Unfit(/password|security/i.test(error.message) ? "file_locked" : "file_damaged");
    });
    try {
        return await use(pdf);
    } finally {
        pdf.destroy();
    }
}

function countPages(bytes: Uint8Array): Promise<number> {
    return withPdf(bytes, (pdf) => pdf.getPageCount());
}

function drawPage(bytes: Uint8Array, index: number, longestSide: number): Promise<Pixels> {
    return withPdf(bytes, async (pdf) => {
        pdf.initializeFormFields();
        const page = pdf.getPage(index);
        const { originalWidth, originalHeight } = page.getOriginalSize();
        const scale = longestSide / Math.max(originalWidth, originalHeight);
        const { data, width, height } = await page.render({
            scale,
            render: "bitmap",
            renderFormFields: true,
        });
        return { data, width, height };
    });
}

/** The decoder turns the photo upright itself, so its EXIF orientation must not be applied. */
async function decodeHeic(bytes: Uint8Array): Promise<Pixels> {
    const { default: heic } = await import("heic-decode");
    const images = (await heic.all({ buffer: bytes })) as unknown as HeicImages;
    try {
        const [photo] = images;
        if (photo.width * photo.height > MAX_WHOLE_MEGAPIXELS * 1e6) {
            throw new Unfit("file_too_many_pixels");
        }
        const { data, width, height } = await photo.decode();
        return { data: new Uint8Array(data.buffer), width, height };
    } finally {
        images.dispose();
    }
}

/** Copied pages would lose a form's answers, and stay scrambled if the PDF is locked against editing. */
async function canCopyPages(bytes: Uint8Array, pages: number): Promise<boolean> {
    const { PDFDocument } = await import("pdf-lib");
    try {
        const pdf = await PDFDocument.load(bytes, { throwOnInvalidObject: true });
        return pdf.getPageCount() === pages && !pdf.catalog.AcroForm();
    } catch {
        return false;
    }
}

async function joinPdf(parts: PdfPart[], title: string): Promise<{ data: Uint8Array }> {
    const { PDFDocument } = await import("pdf-lib");
    const joined = await PDFDocument.create();
    joined.setTitle(title);
    for (const { kind, bytes } of parts) {
        if (kind === "pdf") {
            const pdf = await PDFDocument.load(bytes);
            const pages = await joined.copyPages(pdf, pdf.getPageIndices());
            for (const page of pages) joined.addPage(page);
        } else {
            const image = await joined.embedJpg(new Uint8Array(bytes));
            const size = image.scaleToFit(LETTER_HEIGHT, LETTER_HEIGHT);
            joined.addPage([size.width, size.height]).drawImage(image, size);
        }
    }
    return { data: await joined.save() };
}

const TASKS = { countPages, drawPage, decodeHeic, canCopyPages, joinPdf };
export type Tasks = typeof TASKS;

async function answer([name, ...inputs]: [keyof Tasks, ...never[]]): Promise<void> {
    try {
        const value = await (TASKS[name] as (...inputs: never[]) => Promise<unknown>)(...inputs);
        const large = typeof value === "object" ? [(value as Pixels).data.buffer] : [];
        parentPort?.postMessage({ value } satisfies Answer, large as ArrayBuffer[]);
    } catch (error) {
        const problem = error instanceof Unfit ? error.problem : "file_damaged";
        parentPort?.postMessage({ problem } satisfies Answer);
    }
}

parentPort?.on("message", (task) => void answer(task));
