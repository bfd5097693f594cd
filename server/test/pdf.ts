import { PDFiumLibrary } from "@hyzyla/pdfium";
import jsQR from "jsqr";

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
