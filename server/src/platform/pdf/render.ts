import { buffer } from "node:stream/consumers";
import { Fonts } from "./fonts";
import { INK, Page } from "./page";
import { Typesetter } from "./typesetter";

export interface PdfOptions {
    title: string;
    author?: string;
    landscape?: boolean;
    margin?: number;
    /** One short line at the foot of each page, beside "Page 1 of 3". */
    footer?: string;
}

let typesetter: Promise<Typesetter> | undefined;

/** The libraries are imported on first use, since they would slow every start. */
async function loadTypesetter(): Promise<Typesetter> {
    const [fontkit, bidi, linebreak] = await Promise.all([
        import("fontkit"),
        import("bidi-js"),
        import("linebreak"),
    ]);
    return new Typesetter(new Fonts(fontkit.create), bidi.default(), linebreak.LineBreaker);
}

function numberPages(page: Page, footer: string): void {
    const { count } = page.doc.bufferedPageRange();
    const style = { size: 8, color: INK.quiet };
    for (let index = 0; index < count; index++) {
        page.doc.switchToPage(index);
        page.textAt(footer, page.bottom + 10, { ...style, width: page.width - 70 });
        page.textAt(`Page ${index + 1} of ${count}`, page.bottom + 10, {
            ...style,
            align: "right",
        });
    }
}

/** A US Letter PDF with selectable text. Call it outside a transaction. */
export async function renderPdf(options: PdfOptions, draw: (page: Page) => void): Promise<Buffer> {
    const { title, author = "", landscape, margin = 54, footer } = options;
    const { default: PDFDocument } = await import("pdfkit");
    const doc = new PDFDocument({
        size: "LETTER",
        layout: landscape ? "landscape" : "portrait",
        margin,
        // No default font, whose tables would be read for every document.
        font: "",
        bufferPages: true,
        lang: "en-US",
        displayTitle: true,
        info: { Title: title, Author: author },
    });
    const page = new Page(doc, await (typesetter ??= loadTypesetter()));
    draw(page);
    if (footer !== undefined) numberPages(page, footer);
    doc.end();
    return buffer(doc);
}
