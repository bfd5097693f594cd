import { PDFDocument, PDFName, PDFString } from "pdf-lib";
import { fileOf } from "./photos";

const HELVETICA = { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica" };

interface Page {
    size?: [number, number];
    font?: object;
    /** Changes the document, and may give more resources for the page. */
    more?(pdf: PDFDocument): object | void | Promise<void>;
}

/** One page of these drawing operators, with its font named `/F`. */
export async function handmadePdf(
    content: string | Buffer,
    { size, font = HELVETICA, more }: Page = {},
) {
    const pdf = await PDFDocument.create();
    const { context } = pdf;
    const { node } = pdf.addPage(size ?? [612, 792]);
    node.set(PDFName.of("Contents"), context.register(context.flateStream(content)));
    node.set(
        PDFName.of("Resources"),
        context.obj({ Font: { F: font }, ...(await more?.(pdf)) } as never),
    );
    return fileOf(await pdf.save(), "page.pdf");
}

export function latinFont(BaseFont: string) {
    return { ...HELVETICA, BaseFont, Encoding: { Differences: [65, "gbreve", "rcaron"] } };
}

export function asianFont(BaseFont: string, Ordering: string, Encoding: string) {
    const CIDSystemInfo = {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of(Ordering),
        Supplement: 1,
    };
    const FontDescriptor = { Type: "FontDescriptor", FontName: BaseFont, Flags: 6 };
    const font = { Type: "Font", Subtype: "CIDFontType0", BaseFont, CIDSystemInfo, FontDescriptor };
    return { Type: "Font", Subtype: "Type0", BaseFont, Encoding, DescendantFonts: [font] };
}

export function setInCatalog({ catalog, context }: PDFDocument, entries: object) {
    for (const [name, value] of Object.entries(entries))
        catalog.set(PDFName.of(name), context.obj(value));
}

/** Thick curves across the whole page: little memory, and much time. */
export function slowDrawing(lines: number) {
    const curve = (index: number) =>
        `${index % 612} 0 m 900 300 -300 500 ${(index * 7) % 612} 792 c S\n`;
    return handmadePdf(
        `40 w\n${Array.from({ length: lines }, (_, index) => curve(index)).join("")}`,
    );
}
