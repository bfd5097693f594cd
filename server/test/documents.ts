import { arrayBuffer, buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import PdfKit from "pdfkit";
import yauzl from "yauzl";
import { submittedLoan } from "../src/demo/application";
import type { Person } from "../src/demo/caller";
import { samplePdf } from "../src/demo/sampleDocuments";

export const pdfOf = (pages = 1) => samplePdf({ title: "Statement", pages });

/** A submitted loan with one more condition, typed by the officer. */
export async function loanWithCondition({
    borrower,
    officer,
}: Record<"borrower" | "officer", Person>) {
    const loan = await submittedLoan(borrower);
    const condition = await officer.call("POST /loans/:id/conditions", {
        params: { id: loan.id },
        body: { title: "Survey" },
    });
    const target = { loanId: loan.id, conditionId: condition.id };
    const params = { id: loan.id, conditionId: condition.id };
    return {
        loan,
        target,
        params,
        upload: async (file?: File, who = borrower) =>
            who.call("POST /documents", { form: { ...target, file: file ?? (await pdfOf()) } }),
        attempt: (file: File, headers?: Record<string, string>) =>
            borrower.attempt("POST /documents", { form: { ...target, file }, headers }),
        condition: async (who = borrower) =>
            (await who.call("GET /loans/:id/conditions", { params })).items.find(
                ({ id }) => id === condition.id,
            )!,
        documents: async (who = borrower) =>
            (await who.call("GET /loans/:id/documents", { params })).items,
    };
}

/** A PDF that needs `userPassword` to open, or without one is only locked against editing. */
export async function lockedPdf(userPassword?: string) {
    const pdf = new PdfKit({ userPassword, ownerPassword: "owner", pdfVersion: "1.7" });
    pdf.rect(0, 0, 306, 396).fill("red").end();
    return new File([await arrayBuffer(pdf)], "locked.pdf");
}

/** A PDF of exactly the largest size. */
export async function fullPdf(pages = 1) {
    const pdf = Buffer.from(await (await pdfOf(pages)).arrayBuffer());
    const end = pdf.subarray(pdf.lastIndexOf("startxref"));
    return Buffer.concat([pdf, Buffer.alloc(MAX_FILE_BYTES - pdf.length - end.length, " "), end]);
}

export async function unzip(bytes: Buffer) {
    const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(bytes);
    const entries: yauzl.Entry[] = [];
    await new Promise((done) => zip.on("entry", (entry) => entries.push(entry)).on("end", done));
    const open = promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
    return Promise.all(
        entries.map(async (entry) => ({
            name: entry.fileName,
            bytes: await buffer(await open(entry)),
        })),
    );
}
