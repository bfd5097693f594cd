import { createHash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import type { PageText } from "@mortgage/core/reading/page";
import { rowsOf } from "@mortgage/core/reading/rows";
import {
    degrees,
    PDFDocument,
    PDFName,
    setTextRenderingMode,
    TextRenderingMode,
    type PDFPage,
} from "pdf-lib";
import PdfKit from "pdfkit";
import sharp from "sharp";
import { expect, test } from "vitest";
import { markedPhoto } from "../../../test/photos";
import { pictureOf } from "../../documents/media/picture";
import { findInk } from "./ink";
import { layoutOf } from "./layout";
import { recognizePhoto } from "./pages";
import { readPdfText } from "./pdfText";
import { rasterOf } from "./raster";

const ROWS = [
    ["Earnings statement for", "Avery Stone"],
    ["Gross pay this period", "$4,824.40"],
    ["Federal income tax", "$611.25"],
    ["Total net pay", "$4,213.15"],
];
const EXPECTED = ROWS.map((row) => row.join(" "));

function rowsIn(page: PageText) {
    return rowsOf(page).map(({ text }) => text);
}

function writeRows(page: PDFPage) {
    // The figures first, as many programs write them.
    for (const column of [1, 0])
        ROWS.forEach((row, at) =>
            page.drawText(row[column], { x: 20 + 180 * column, y: 110 - 24 * at, size: 13 }),
        );
}

async function pdfOf(...pages: ((page: PDFPage, pdf: PDFDocument) => unknown)[]) {
    const pdf = await PDFDocument.create();
    for (const draw of pages) await draw(pdf.addPage([300, 150]), pdf);
    return pdf.save({ updateFieldAppearances: false });
}

const photo = await sharp(await pictureOf(await pdfOf(writeRows), "application/pdf", 1))
    .resize(750)
    .png()
    .toBuffer();

async function drawScan(page: PDFPage, pdf: PDFDocument) {
    page.drawImage(await pdf.embedPng(photo), page.getSize());
}

test.each<[string, (page: PDFPage) => void]>([
    ["upright", () => {}],
    ["turned by its reader", (page) => page.setRotation(degrees(90))],
    ["stamped across", (page) => page.drawText("VOID COPY", { x: 90, y: 20, rotate: degrees(35) })],
    [
        "cropped",
        (page) => (
            page.drawText("Cut off", { x: 20, y: 140, size: 8 }),
            page.setCropBox(10, 10, 280, 120)
        ),
    ],
])("a PDF's page gives its rows when %s", async (_, change) => {
    const [page] = readPdfText(await pdfOf((each) => (writeRows(each), change(each))));
    expect([page.source, rowsIn(page)]).toEqual(["text", EXPECTED]);
});

test.each([90, 180, 270])("text that is set at %i degrees is read upright", async (angle) => {
    const [page] = readPdfText(
        await pdfOf(async (sheet, pdf) => {
            const [inner] = await pdf.embedPdf(await pdfOf(writeRows));
            sheet.setSize(600, 600);
            sheet.drawPage(inner, { x: 300, y: 300, rotate: degrees(angle) });
        }),
    );
    expect(rowsIn(page)).toEqual(EXPECTED);
});

test.each([true, false])(
    "a form's answers stand beside their labels, drawn by its maker: %s",
    async (isDrawn) => {
        const [page] = readPdfText(
            await pdfOf((sheet, pdf) => {
                sheet.drawText("Wages", { x: 20, y: 105, size: 12 });
                const field = pdf.getForm().createTextField("wages");
                field.setText("75,320.70");
                field.addToPage(sheet, { x: 150, y: 100, width: 100, height: 18 });
                if (!isDrawn) field.acroField.getWidgets()[0].dict.delete(PDFName.of("AP"));
            }),
        );
        expect(rowsIn(page)).toEqual(["Wages 75,320.70"]);
    },
);

test("a ligature does not cut its word", async () => {
    const on = { continued: true };
    const pdf = new PdfKit().text("Dana Whit", on).markContent("Span", { actual: "fi" });
    pdf.text("fi", on).endMarkedContent().text("eld").end();
    expect(readPdfText(await buffer(pdf)).map(rowsIn)).toEqual([["Dana Whitfield"]]);
});

const write = (page: PDFPage, text: string, size = 6) =>
    page.drawText(text, { x: 5, y: 140, size, lineHeight: 7, maxWidth: 290 });
const prose =
    "This statement shows the balance of your account and each deposit that was made. ".repeat(10);

test.each([
    ["Your Loan Estimate", 14, "text"],
    ["Scanned with a phone", 6, "skipped"],
])("a first page that says %j on a picture, at %i points, is %s", async (text, size, source) => {
    const bytes = await pdfOf(
        async (page, pdf) => (await drawScan(page, pdf), write(page, text, size)),
        (page) => write(page, prose),
    );
    expect(readPdfText(bytes)[0].source).toBe(source);
});

test("only pages whose own text can't be trusted are left to OCR", async () => {
    const pages = readPdfText(
        await pdfOf(
            (page) => write(page, prose),
            () => {},
            (page) => write(page, "Food Purchase Corner Market ".repeat(12)),
            (page) => write(page, "12/04 1,041.20 ".repeat(24)),
            async (page, pdf) => (await drawScan(page, pdf), write(page, prose)),
            drawScan,
            async (page, pdf) => (write(page, prose), await drawScan(page, pdf)),
            async (page, pdf) => (await drawScan(page, pdf), write(page, "Scanned with a phone")),
            async (page, pdf) => {
                await drawScan(page, pdf);
                page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
                write(page, prose);
            },
            (page) =>
                write(
                    page,
                    prose.replace(/\w/g, (letter) =>
                        String.fromCharCode(letter.charCodeAt(0) - 29),
                    ),
                ),
        ),
    );
    expect(pages.map(({ source }) => source)).toEqual([
        ...Array(5).fill("text"),
        ...Array(5).fill("skipped"),
    ]);
});

const SHADOW = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="375"><filter id="soft"><feGaussianBlur stdDeviation="14"/></filter><circle cx="700" cy="300" r="450" opacity="0.55" filter="url(#soft)"/></svg>`,
);

test.each([
    ["sideways", () => sharp(photo).rotate(90)],
    ["upside down and askew", () => sharp(photo).rotate(187, { background: "#543" })],
    ["half in shadow", () => sharp(photo).composite([{ input: SHADOW }])],
    ["light on dark", () => sharp(photo).negate()],
])("a photo is read when %s", async (_, take) => {
    const page = await recognizePhoto(await take().jpeg().toBuffer());
    expect([page.source, rowsIn(page)]).toEqual(["ocr", EXPECTED]);
});

test("a picture with no text never comes to OCR", async () => {
    const noise = createHash("shake128", { outputLength: 400 * 300 * 3 }).digest();
    for (const picture of [
        markedPhoto(),
        sharp(noise, { raw: { width: 400, height: 300, channels: 3 } }),
    ])
        expect(layoutOf(findInk(await rasterOf(picture)).blobs)).toBeUndefined();
});
