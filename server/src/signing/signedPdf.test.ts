import { hash } from "node:crypto";
import { signatureSchema } from "@mortgage/core/documents/signature";
import { degrees, PDFDocument } from "pdf-lib";
import { expect, test } from "vitest";
import { handmadePdf, setInCatalog } from "../../test/awkwardPdfs";
import { lockedPdf } from "../../test/documents";
import { firstPageOf, readPdf } from "../../test/pdf";
import { serverForFile } from "../../test/server";
import { signedPdf, type Signer } from "./signedPdf";

const server = await serverForFile();

const at = "2027-03-02T15:04:05.000Z";
const SIGNERS: Signer[] = [
    { name: "王秀英", email: "a@example.com", at, signedInBy: "code", signature: "Nguyễn Thị Ánh" },
    // prettier-ignore
    { name: "Sam Lee", email: "b@example.com", at, signedInBy: "password", signature: [[[10, 10], [200, 90]], [[5, 5]]] },
];

function sign(bytes: Uint8Array) {
    const wanted = new AbortController().signal;
    return signedPdf(server.services, { title: "Rider", bytes }, SIGNERS, wanted);
}

const TEXT = "BT /F 30 Tf 50 300 Td (Terms) Tj ET";
const ORIGINALS = {
    "locked against editing": () => lockedPdf(),
    turned: () =>
        handmadePdf(TEXT, {
            size: [400, 900],
            more: (pdf) => pdf.getPage(0).setRotation(degrees(90)),
        }),
    "with a hidden layer": () =>
        handmadePdf(`/OC /L BDC 0 0 300 200 re f EMC ${TEXT}`, {
            more(pdf) {
                const L = pdf.context.register(pdf.context.obj({ Type: "OCG" }));
                setInCatalog(pdf, { OCProperties: { OCGs: [L], D: { OFF: [L] } } });
                return { Properties: { L } };
            },
        }),
};

test.each(Object.entries(ORIGINALS))(
    "a PDF %s keeps its look and gains the record",
    async (_, make) => {
        const original = new Uint8Array(await (await make()).arrayBuffer());
        const { bytes, pages } = await sign(original);
        expect(pages).toBe(2);
        expect((await firstPageOf(bytes)).equals(await firstPageOf(original))).toBe(true);
        const record = (await readPdf(bytes)).pages[1];
        for (const words of [
            hash("sha256", original),
            "王秀英",
            "Nguyễn Thị Ánh",
            "one-time code",
            "its password",
            "March 2, 2027",
            "Drawn",
        ])
            expect(record).toContain(words);
    },
);

test("a form keeps its answers, which can no longer be changed", async () => {
    const pdf = await PDFDocument.create();
    const field = pdf.getForm().createTextField("rate");
    field.setText("6.5%");
    field.addToPage(pdf.addPage());
    const signed = await PDFDocument.load((await sign(await pdf.save())).bytes);
    const kept = signed.getForm().getTextField("rate");
    expect([signed.getPageCount(), kept.getText(), kept.isReadOnly()]).toEqual([2, "6.5%", true]);
});

// prettier-ignore
test.each([
    [" . ", "Type your name"], [undefined, "Type your name"], [[], "Draw your whole"], [[[[5, 5], [9, 9]]], "Draw your whole"],
    [[Array(4001).fill([1, 1])], "too much"], [[[[0, 0], [601, 5]]], ""], [[[[0, 0], [100.5, 5]]], ""],
])("what is no signature is refused (%#)", (given, message) => {
    expect(signatureSchema.safeParse(given).error?.issues[0].message).toContain(message);
});
