import { PDFDocument } from "pdf-lib";
import sharp from "sharp";
import { expect, test } from "vitest";
import { asianFont, handmadePdf, latinFont, setInCatalog } from "../../../test/awkwardPdfs";
import { loanWithCondition } from "../../../test/documents";
import { firstPageOf, readPdf } from "../../../test/pdf";
import { fileOf, markedPhoto, redCorner } from "../../../test/photos";
import { newTeam, serverForFile } from "../../../test/server";

const server = await serverForFile();
const team = await newTeam(server);
const { borrower, officer } = team;
const { loan, attempt } = await loanWithCondition(team);

/** The file's first page in review, and the joined PDF of a condition that has only this file. */
async function reviewed(file: File) {
    const { id: conditionId } = await officer.call("POST /loans/:id/conditions", {
        params: { id: loan.id },
        body: { title: "Statement" },
    });
    const form = { loanId: loan.id, conditionId, file };
    const { id } = await borrower.call("POST /documents", { form });
    return {
        page: await officer.call("GET /documents/:id/pages/:page", { params: { id, page: "1" } }),
        joined: await officer.call("GET /loans/:id/conditions/:conditionId/pdf", {
            params: { id: loan.id, conditionId },
        }),
    };
}

/** The share of a picture that is dark, in percent. */
async function inkOf(picture: Buffer) {
    return (1 - (await sharp(picture).stats()).channels[1].mean / 255) * 100;
}

test("a long screenshot is as legible saved as a PDF as it is as a picture", async () => {
    const asPdf = await handmadePdf("BT /F 12 Tf 40 7970 Td (Deposit) Tj ET", {
        size: [390, 8000],
    });
    const asPicture = fileOf(await markedPhoto(780, 16_000).png().toBuffer(), "long.png");
    for (const file of [asPdf, asPicture]) {
        const { page, joined } = await reviewed(file);
        expect(await sharp(page).metadata()).toMatchObject({ width: 780, height: 16_000 });
        expect((await PDFDocument.load(joined)).getPage(0).getWidth()).toBeGreaterThanOrEqual(390);
    }
});

test.each([
    ["Helvetica", "(AB)", latinFont("Helvetica")],
    ["Times", "(AB)", latinFont("Times-BoldItalic")],
    ["Courier", "(AB)", latinFont("Courier")],
    ["an unknown font", "(AB)", latinFont("Verdana")],
    ["simplified Chinese", "<4f59989d>", asianFont("STSong-Light", "GB1", "UniGB-UCS2-H")],
    ["traditional Chinese", "<9918984d>", asianFont("MSung-Light", "CNS1", "UniCNS-UCS2-H")],
    ["Japanese", "<3042308b>", asianFont("HeiseiMin-W3", "Japan1", "UniJIS-UCS2-H")],
    ["Korean", "<c794c561>", asianFont("HYSMyeongJo-Medium", "Korea1", "UniKS-UCS2-H")],
])(
    "letters in %s, which the PDF leaves out, are drawn in review and when joined",
    async (_, text, font) => {
        const file = await handmadePdf(`BT /F 40 Tf 10 20 Td ${text} Tj ET`, {
            size: [100, 70],
            font,
        });
        const { page, joined } = await reviewed(file);
        expect(await inkOf(page)).toBeGreaterThan(3);
        expect(await inkOf(await firstPageOf(joined))).toBeCloseTo(await inkOf(page), 0);
    },
);

test("a hidden layer stays hidden, in review and when joined", async () => {
    const file = await handmadePdf("/OC /L BDC 0 0 612 792 re f BT /F 9 Tf (VOID) Tj ET EMC", {
        more(pdf) {
            const layer = pdf.context.register(pdf.context.obj({ Type: "OCG" }));
            setInCatalog(pdf, { OCProperties: { OCGs: [layer], D: { OFF: [layer] } } });
            return { Properties: { L: layer } };
        },
    });
    const { page, joined } = await reviewed(file);
    expect([await inkOf(page), await inkOf(await firstPageOf(joined))]).toEqual([0, 0]);
    expect((await readPdf(joined)).text).not.toContain("VOID");
});

const xfaForm = (NeedsRendering: boolean) => (pdf: PDFDocument) => {
    const XFA = pdf.context.register(pdf.context.stream("<xdp:xdp/>"));
    setInCatalog(pdf, { NeedsRendering, AcroForm: { Fields: [], XFA } });
};
const withFile = (catalog: object) => async (pdf: PDFDocument) => {
    await pdf.attach(Buffer.from("%PDF-1.7"), "statement.pdf");
    setInCatalog(pdf, catalog);
};

test.each([
    ["a form that only Acrobat lays out", xfaForm(true), "file_dynamic_form"],
    ["a form that also has its pages", xfaForm(false), undefined],
    ["a portfolio", withFile({ Collection: {} }), "file_portfolio"],
    ["a PDF with a file attached", withFile({}), undefined],
])("%s is refused only if its content is not on its pages", async (_, more, code) => {
    const reply = await attempt(await handmadePdf("", { more }));
    expect([reply.statusCode, reply.json().code]).toEqual([code ? 400 : 200, code]);
});

test.each([undefined, "[[0,0],[1,0],[1,1],[0,1]]"])(
    "a JPEG whose scan header ends in 0 and not 63 is taken, with corners %s",
    async (corners) => {
        const jpeg = await markedPhoto().jpeg().toBuffer();
        const header = jpeg.indexOf(Buffer.of(0xff, 0xda));
        jpeg[header + jpeg.readUInt16BE(header + 2)] = 0;
        await expect(sharp(jpeg).raw().toBuffer()).rejects.toThrow("Invalid SOS parameters");
        const form = { loanId: loan.id, corners, file: fileOf(jpeg, "scan.jpg") };
        const params = await borrower.call("POST /documents", { form });
        expect(await redCorner(await borrower.call("GET /documents/:id/file", { params }))).toBe(
            "top left",
        );
    },
);
