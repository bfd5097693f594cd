import type { PDFObject } from "pdf-lib";

export interface PdfPart {
    kind: "pdf" | "jpeg";
    size: number;
}

/** A picture is as wide as a letter page, and as long as it needs. */
const PAGE_WIDTH = 612;
/** The longest page that PDF readers take, in points. */
const LONGEST_SIDE = 14_400;

/**
 * Copied pages would lose a form's answers, show hidden layers and stay scrambled if the PDF is
 * locked against editing. Letters beyond Western Europe's, in a font that is left out, would be
 * blank in a reader that has no such font.
 */
export async function canCopyPages(bytes: Uint8Array, pages: number): Promise<boolean> {
    const { PDFArray, PDFDict, PDFDocument, PDFName, PDFStream } = await import("pdf-lib");
    const entry = (dict: PDFObject | undefined, name: string): PDFObject | undefined =>
        dict instanceof PDFDict ? dict.lookup(PDFName.of(name)) : undefined;

    function needsReadersFont(font: PDFObject): boolean {
        const kind = String(entry(font, "Subtype"));
        const hasOwnLetters =
            kind.startsWith("/CIDFontType") || entry(entry(font, "Encoding"), "Differences");
        const descriptor = entry(font, "FontDescriptor");
        const isEmbedded =
            kind === "/Type3" ||
            ["FontFile", "FontFile2", "FontFile3"].some((name) => entry(descriptor, name));
        return Boolean(hasOwnLetters) && !isEmbedded;
    }

    function holdsSuchFont(object: PDFObject): boolean {
        if (object instanceof PDFStream) return holdsSuchFont(object.dict);
        if (object instanceof PDFArray) return object.asArray().some(holdsSuchFont);
        return (
            object instanceof PDFDict &&
            (needsReadersFont(object) || object.values().some(holdsSuchFont))
        );
    }

    try {
        const pdf = await PDFDocument.load(bytes, { throwOnInvalidObject: true });
        return (
            pdf.getPageCount() === pages &&
            !["AcroForm", "OCProperties"].some((name) => entry(pdf.catalog, name)) &&
            !pdf.context.enumerateIndirectObjects().some(([, object]) => holdsSuchFont(object))
        );
    } catch {
        return false;
    }
}

/** `all` is the parts, one after another. */
export async function joinPdf(
    all: Uint8Array,
    parts: PdfPart[],
    title: string,
): Promise<Uint8Array> {
    const { PDFDocument } = await import("pdf-lib");
    const joined = await PDFDocument.create();
    joined.setTitle(title);
    let end = 0;
    for (const { kind, size } of parts) {
        const bytes = all.subarray(end, (end += size));
        if (kind === "pdf") {
            const pdf = await PDFDocument.load(bytes);
            const pages = await joined.copyPages(pdf, pdf.getPageIndices());
            for (const page of pages) joined.addPage(page);
        } else {
            const image = await joined.embedJpg(new Uint8Array(bytes));
            const fitted = image.scaleToFit(PAGE_WIDTH, LONGEST_SIDE);
            joined.addPage([fitted.width, fitted.height]).drawImage(image, fitted);
        }
    }
    return joined.save();
}
