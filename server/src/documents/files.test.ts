import { readFileSync } from "node:fs";
import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import { PDFDocument, PDFName } from "pdf-lib";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { fullPdf, loanWithCondition, lockedPdf, pdfOf, unzip } from "../../test/documents";
import { fileOf, markedPhoto, noisyPhoto, redCorner } from "../../test/photos";
import { newTeam, serverForFile } from "../../test/server";
import { removeDiscardedFiles } from "../platform/files/discard";
import { bytesOf } from "../platform/files/store";
import { decode } from "./media/decoder";

const server = await serverForFile();
const team = await newTeam(server);
const { borrower, officer } = team;
const { loan, target, upload, attempt } = await loanWithCondition(team);

/** Stored on its side, with both the container's rotation and EXIF orientation 6, as an iPhone does. */
const HEIC = readFileSync(new URL("../../test/files/turned.heic", import.meta.url));
const contentOf = async (file: File) => Buffer.from(await file.arrayBuffer());
const PDF = await contentOf(await pdfOf(2));
const JPEG = await noisyPhoto(200, 200);
const PNG = await sharp(JPEG).png().toBuffer();

const stored = ({ id }: { id: string }) =>
    borrower.call("GET /documents/:id/file", { params: { id } });
const loose = (file: File, corners?: string) =>
    borrower.call("POST /documents", { form: { loanId: loan.id, corners, file } });

const { store } = server.services.files;
const puts = vi.spyOn(store, "put");

async function storedKeys() {
    const keys = puts.mock.calls.map(([key]) => key);
    const reads = await Promise.allSettled(
        keys.map(async (key) => (await store.get(key)).destroy()),
    );
    return keys.filter((_, index) => reads[index].status === "fulfilled");
}

test("a photo is turned upright once, and loses its location, and is stored once", async () => {
    const given = await markedPhoto()
        .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "39/1 57/1 0/1" } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    const [before, gets] = [puts.mock.calls.length, vi.spyOn(store, "get")];
    const document = await loose(fileOf(given, "a.jpg"));
    expect([puts.mock.calls.length - before, gets.mock.calls.length]).toEqual([1, 0]);
    const kept = await stored(document);
    const { width, height, exif, orientation } = await sharp(kept).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 300, height: 400 });
    expect(await redCorner(kept)).toBe("top right");
    expect(await redCorner(await stored(await loose(fileOf(kept, "a.jpg"))))).toBe("top right");
});

test("HEIC named a.jpg becomes a JPEG, rotated once though its EXIF still asks for a turn", async () => {
    const document = await loose(fileOf(HEIC, "a.jpg", "image/jpeg"));
    const kept = await stored(document);
    expect(document).toMatchObject({ mime: "image/jpeg", name: "a.jpg", pages: 1 });
    expect(await sharp(kept).metadata()).toMatchObject({ format: "jpeg", width: 64, height: 96 });
    expect(await redCorner(kept)).toBe("top right");
    expect([HEIC, kept].map((bytes) => bytes.includes("SamplePhone"))).toEqual([true, false]);
});

test("a scan is cut to its corners", async () => {
    const photo = fileOf(await markedPhoto().jpeg().toBuffer(), "page.jpg");
    const kept = await stored(await loose(photo, "[[0,0],[0.4,0],[0.4,0.4],[0,0.4]]"));
    expect(await redCorner(kept)).toBe("top left,top right,bottom left,bottom right");
});

test.each([
    ["scan.PDF", "", PDF, { mime: "application/pdf", name: "scan.pdf", pages: 2 }],
    ["statement", "image/png", PDF, { mime: "application/pdf", name: "statement.pdf", pages: 2 }],
    [
        "wrapped.pdf",
        "",
        Buffer.concat([Buffer.alloc(5000, " "), PDF, Buffer.alloc(5000)]),
        { pages: 2 },
    ],
    ["Nómina 工资.pdf", "", PNG, { mime: "image/png", name: "Nómina 工资.png", pages: 1 }],
    ["W-2%20form.jpg", "", JPEG, { name: "W-2 form.jpg" }],
    [
        "100%.jpg",
        "",
        Buffer.concat([JPEG, Buffer.from("a motion photo's video")]),
        { name: "100%.jpg" },
    ],
])("%s declared as %j is read from its bytes", async (name, type, bytes, expected) => {
    expect(await loose(fileOf(bytes, name, type))).toMatchObject(expected);
});

test("a PDF of exactly 15 MB is kept byte for byte, encrypted", async () => {
    const full = await fullPdf();
    const document = await loose(fileOf(full, "Divorce decree.pdf"));
    expect((await stored(document)).equals(full)).toBe(true);

    const { db } = server.services;
    const row = await db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", document.id)
        .executeTakeFirstOrThrow();
    expect((await bytesOf(await store.get(row.storageKey))).includes("%PDF-1")).toBe(false);
    expect(JSON.stringify(row)).not.toContain("Divorce");
});

function declaringSize(width: number, height: number) {
    const jpeg = Buffer.from(JPEG);
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]));
    jpeg.writeUInt16BE(height, frame + 5);
    jpeg.writeUInt16BE(width, frame + 7);
    return jpeg;
}

test.each([
    ["an empty file", Buffer.alloc(0), 400, "file_empty"],
    ["one byte too many", Buffer.alloc(MAX_FILE_BYTES + 1), 413, "file_too_large"],
    ["text", Buffer.from("<svg onload=alert(1)>"), 415, "file_wrong_kind"],
    ["half a PDF", PDF.subarray(0, PDF.length / 2), 400, "file_damaged"],
    ["a PDF's two ends only", Buffer.from("%PDF-1.7\n%%EOF"), 400, "file_damaged"],
    ["half a JPEG", JPEG.subarray(0, JPEG.length / 2), 400, "file_damaged"],
    ["half a PNG", PNG.subarray(0, PNG.length / 2), 400, "file_damaged"],
    ["most of a HEIC", HEIC.subarray(0, HEIC.length * 0.6), 400, "file_damaged"],
    ["900 megapixels", declaringSize(30_000, 30_000), 400, "file_too_many_pixels"],
    ["21 pages", await contentOf(await pdfOf(21)), 409, "too_many_pages"],
    ["201 pages", await contentOf(await pdfOf(201)), 400, "file_too_many_pages"],
])("%s is refused, and nothing of it is kept", async (_, bytes, status, code) => {
    const before = await storedKeys();
    const reply = await attempt(fileOf(bytes, "a.pdf", "application/pdf"));
    expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
    expect(await storedKeys()).toEqual(before);
});

test("a PDF with a password gets one refusal however it is sent; one locked against editing is taken", async () => {
    const file = await lockedPdf("secret");
    const ways = [
        target,
        { loanId: loan.id, attachment: "true" },
        { loanId: loan.id, notice: "other" as const },
    ];
    for (const way of ways) {
        const reply = await officer.attempt("POST /documents", { form: { ...way, file } });
        expect(reply.json()).toEqual({
            code: "file_locked",
            message: expect.stringContaining("print it to a new PDF"),
        });
    }
    const { id } = await upload(await lockedPdf());
    const picture = await officer.call("GET /documents/:id/pages/:page", {
        params: { id, page: "1" },
    });
    expect(await redCorner(picture)).toBe("top left");
    for (const page of ["0", "2", "x"]) {
        expect(
            (await officer.attempt("GET /documents/:id/pages/:page", { params: { id, page } }))
                .statusCode,
        ).toBe(404);
    }
});

test("a preview shows what was typed into a PDF form", async () => {
    async function inkOf(answer: string) {
        const pdf = await PDFDocument.create();
        const field = pdf.getForm().createTextField("amount");
        field.setText(answer);
        field.addToPage(pdf.addPage([200, 100]), {
            x: 0,
            y: 0,
            width: 200,
            height: 100,
            borderWidth: 0,
        });
        const { id } = await loose(fileOf(await pdf.save(), "form.pdf"));
        const picture = await officer.call("GET /documents/:id/pages/:page", {
            params: { id, page: "1" },
        });
        return 255 - (await sharp(picture).stats()).channels[0].mean;
    }
    expect(await inkOf("$9,000")).toBeGreaterThan((await inkOf("")) + 5);
});

test("a page that would take gigabytes to draw is given up on, and the next file is not harmed", async () => {
    const pdf = await PDFDocument.create();
    const strokes = pdf.context.register(
        pdf.context.flateStream(Buffer.alloc(14e6, "0 0 m 9 9 l S\n")),
    );
    pdf.addPage().node.set(PDFName.of("Contents"), pdf.context.obj(Array(100).fill(strokes)));
    const { id } = await loose(fileOf(await pdf.save(), "plan.pdf"));
    const reply = await officer.attempt("GET /documents/:id/pages/:page", {
        params: { id, page: "1" },
    });
    expect(reply.json().code).toBe("file_too_complex");
    expect((await loose(fileOf(PDF, "next.pdf"))).pages).toBe(2);
});

test("a file that fails on its way to a decoder fails as itself, and leaves nothing for the next", async () => {
    const wanted = new AbortController().signal;
    async function* halves(fault?: Error) {
        yield PDF.subarray(0, 100);
        if (fault) throw fault;
        yield PDF.subarray(100);
    }
    const fault = new Error("The store went away");
    await expect(decode(wanted, "prepare", halves(fault))).rejects.toBe(fault);
    expect(await decode(wanted, "prepare", halves())).toMatchObject({ mime: "application/pdf" });
});

test("the server's own memory does not count against a file", async () => {
    const rss = vi.spyOn(process.memoryUsage, "rss");
    onTestFinished(() => rss.mockRestore());
    rss.mockImplementation(() => rss.mock.calls.length * 1e9);
    expect(await loose(fileOf(HEIC, "a.heic"))).toMatchObject({ mime: "image/jpeg" });
});

test("a file that is removed while a zip or a joined PDF is under way is left out of it", async () => {
    const sender = await server.person("borrower", { officerId: officer.user.id });
    const { upload, params } = await loanWithCondition({ borrower: sender, officer });
    const { files } = server.services;
    const open = files.open.bind(files);
    const opens = vi.spyOn(files, "open");
    onTestFinished(() => opens.mockRestore());
    /** Removes them once the first file has been opened. */
    const removeMeanwhile = (...documents: { id: string }[]) =>
        opens.mockImplementationOnce(async (key) => {
            const file = await open(key);
            for (const { id } of documents)
                await sender.call("DELETE /documents/:id", { params: { id } });
            return file;
        });
    const named = (name: string) => upload(fileOf(PDF, name));

    const [first, second, third] = [
        await named("first"),
        await named("second"),
        await named("third"),
    ];
    removeMeanwhile(first, second);
    const entries = await unzip(await officer.call("GET /loans/:id/documents/zip", { params }));
    expect(entries).toEqual([
        { name: "Survey/001 first.pdf", bytes: PDF },
        { name: "Survey/002 third.pdf", bytes: PDF },
    ]);

    removeMeanwhile(await named("fourth"));
    const joined = await officer.call("GET /loans/:id/conditions/:conditionId/pdf", { params });
    expect((await PDFDocument.load(joined)).getPageCount()).toBe(2);

    // A file that the store has lost must not be left out in silence.
    const { storageKey } = await server.services.db
        .selectFrom("documents")
        .select("storageKey")
        .where("id", "=", third.id)
        .executeTakeFirstOrThrow();
    await store.remove(storageKey);
    const silenced = vi.spyOn(console, "error").mockImplementation(() => {});
    onTestFinished(() => silenced.mockRestore());
    const logged = vi.spyOn(server.services.log, "error").mockImplementation(() => {});
    onTestFinished(() => logged.mockRestore());
    expect((await officer.attempt("GET /loans/:id/documents/zip", { params })).statusCode).toBe(
        500,
    );
    expect(logged.mock.calls[0][0]).toMatchObject({ documentId: third.id });
});

test("a file that is deleted while the store is away goes once it is back", async () => {
    const sender = await server.person("borrower", { officerId: officer.user.id });
    const { upload } = await loanWithCondition({ borrower: sender, officer });
    const [deleted, kept] = [await upload(), await upload()];
    const removes = vi.spyOn(store, "remove").mockRejectedValueOnce(new Error("Away"));
    const silenced = vi.spyOn(server.services.log, "error").mockImplementation(() => {});
    onTestFinished(() => [removes, silenced].forEach((spy) => spy.mockRestore()));
    await sender.call("DELETE /documents/:id", { params: deleted });
    const [[key]] = removes.mock.calls;

    await removeDiscardedFiles.run(server.services);
    await expect(store.get(key)).rejects.toMatchObject({ code: "ENOENT" });
    await sender.call("GET /documents/:id/file", { params: kept });
    removes.mockClear();
    await removeDiscardedFiles.run(server.services);
    expect(removes).not.toHaveBeenCalled();
});

test("long files that are too much for one PDF are refused with the way to get them", async () => {
    const fresh = await newTeam(server);
    const { target, params } = await loanWithCondition(fresh);
    const form = { ...target, longFile: "true", file: fileOf(await fullPdf(24), "return.pdf") };
    for (let sent = 0; sent < 5; sent++) await fresh.borrower.call("POST /documents", { form });
    const reply = await fresh.officer.attempt("GET /loans/:id/conditions/:conditionId/pdf", {
        params,
    });
    expect(reply.json()).toMatchObject({
        code: "too_large_to_join",
        message: expect.stringMatching(/zip/),
    });
});
