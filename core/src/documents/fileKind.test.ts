import { expect, test } from "vitest";
import { checkFile, fileNameFor } from "./fileKind";
import { MAX_FILE_BYTES } from "./limits";

const bytes = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const PDF = "%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n";

test.each([
    [PDF, { kind: "application/pdf" }],
    [`\xef\xbb\xbf\r\n${PDF}\0\0<html></html>`, { kind: "application/pdf" }],
    ["\xff\xd8\xff\xe1", { kind: "image/jpeg" }],
    ["\x89PNG\r\n\x1a\n", { kind: "image/png" }],
    ["\0\0\0\x18ftypheic", { kind: "image/heic" }],
    ["", { problem: "file_empty" }],
    ["\0\0\0\x18ftypqt  ", { problem: "file_wrong_kind" }],
    [`PK\x03\x04${PDF}`, { problem: "file_wrong_kind" }],
    [PDF.slice(0, 20), { problem: "file_damaged" }],
    [`${PDF}2 0 obj\n<<`, { problem: "file_damaged" }],
])("%j is %j", (text, check) => {
    expect(checkFile(bytes(text))).toEqual(check);
});

test("the limit is 15 × 1,048,576 bytes", () => {
    const photo = new Uint8Array(MAX_FILE_BYTES + 1).fill(0xff).fill(0xd8, 1, 2);
    expect(checkFile(photo)).toEqual({ problem: "file_too_large" });
    expect(checkFile(photo.subarray(0, 15_728_640))).toEqual({ kind: "image/jpeg" });
});

test.each([
    ["scan.PDF", "scan.pdf"],
    ["statement", "statement.pdf"],
    ["Jan. 2027", "Jan. 2027.pdf"],
    ["../../a\r\nb.jpg", "a b.pdf"],
    ["re\u0301sume\u0301 工资.pdf", "résumé 工资.pdf"],
    ["a\u202efdp.exe", "a fdp.exe.pdf"],
    [".pdf", "Document.pdf"],
    ["😀".repeat(200), `${"😀".repeat(100)}.pdf`],
])("a PDF named %j is kept as %j", (given, kept) => {
    expect(fileNameFor(given, "application/pdf")).toBe(kept);
});
