import { PDFiumLibrary } from "@hyzyla/pdfium";
import jsQR from "jsqr";
import sharp from "sharp";

let library: Promise<PDFiumLibrary> | undefined;

/** A PDF as another program reads it: each page's text, and the QR code drawn on the first. */
export async function readPdf(bytes: Uint8Array, { qr = false } = {}) {
    const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(bytes);
    try {
        const pages = [...document.pages()].map((page) => page.getText().replace(/\s+/g, " "));
        const image = qr && (await document.getPage(0).render({ scale: 1.5, render: "bitmap" }));
        const code = image && jsQR(new Uint8ClampedArray(image.data), image.width, image.height);
        return { pages, text: pages.join(" "), qr: code ? code.data : undefined };
    } finally {
        document.destroy();
    }
}

/** Its first page as a PNG, drawn by a reader that has no fonts but Western European ones. */
export async function firstPageOf(bytes: Uint8Array) {
    const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(bytes);
    const { data, width, height } = await document
        .getPage(0)
        .render({ scale: 1, render: "bitmap" });
    document.destroy();
    return sharp(data, { raw: { width, height, channels: 4 } })
        .png()
        .toBuffer();
}
