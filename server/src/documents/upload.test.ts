import { readdirSync, rmSync } from "node:fs";
import { request } from "node:http";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { scratchDatabase } from "../../test/database";
import { loanWithCondition, pdfOf } from "../../test/documents";
import { fileOf, markedPhoto } from "../../test/photos";
import { spawnServer } from "../../test/process";
import { TEST_KEY } from "../../test/server";

const database = await scratchDatabase();
const first = await spawnServer({ DATABASE_URL: database.url, DATA_KEY: TEST_KEY });
const second = await spawnServer(first.env);
const officer = await first.person("officer");
afterAll(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await database.drop();
    rmSync(first.dataDir, { recursive: true });
});

function filesOnDisk() {
    const entries = readdirSync(first.dataDir, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile() && entry.path.includes(`${path.sep}files`))
        .length;
}

async function newLoan() {
    const borrower = await first.person("borrower");
    const given = await loanWithCondition({ borrower, officer });
    const send = (turn: number, file: File, headers?: Record<string, string>) =>
        [first, second][turn % 2]
            .as(borrower)
            .attempt("POST /documents", { form: { ...given.target, file }, headers });
    return { ...given, borrower, send };
}

/** A form that the test sends piece by piece. */
function openForm(token: string | undefined, fields: Record<string, string>, headers = {}) {
    const form = request(`${first.url}/documents`, {
        method: "POST",
        headers: {
            authorization: `Bearer ${token}`,
            "content-type": "multipart/form-data; boundary=B",
            ...headers,
        },
    });
    const status = new Promise((resolve) =>
        form.on("response", (reply) => resolve(reply.statusCode)).on("error", resolve),
    );
    for (const [name, value] of Object.entries(fields)) {
        form.write(`--B\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`);
    }
    form.write(
        `--B\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7 `,
    );
    return { form, status };
}

test("uploads racing through two processes stop at 20 pages", async () => {
    const { send, condition } = await newLoan();
    const [file, before] = [await pdfOf(3), filesOnDisk()];
    const replies = await Promise.all(Array.from({ length: 12 }, (_, turn) => send(turn, file)));
    expect(
        replies
            .map(({ statusCode }) => statusCode)
            .sort()
            .join(),
    ).toBe("200,200,200,200,200,200,409,409,409,409,409,409");
    expect((await send(0, await pdfOf(2))).statusCode).toBe(200);
    expect(await condition()).toMatchObject({ pages: 20, waiting: 7 });
    expect(filesOnDisk()).toBe(before + 7);
});

test("a retry gives the first document, even while that is under way or once the condition is full", async () => {
    const { send, documents, upload } = await newLoan();
    await upload(await pdfOf(19));
    const [file, before] = [fileOf(await markedPhoto().jpeg().toBuffer(), "a.jpg"), filesOnDisk()];
    const retry = (turn: number) => send(turn, file, { "idempotency-key": "page-20" });
    const replies = [...(await Promise.all([0, 1, 2, 3].map(retry))), await retry(0)];
    const [, kept, ...others] = await documents();
    expect(replies.map((reply) => reply.json().id)).toEqual(Array(5).fill(kept.id));
    expect(others).toEqual([]);
    expect(filesOnDisk()).toBe(before + 1);
});

test("the file may come before its fields, and a stranger's is then not kept", async () => {
    const { borrower, target, condition } = await newLoan();
    const [form, before] = [{ file: await pdfOf(), ...target }, filesOnDisk()];
    const stranger = await first.person("borrower");
    expect((await stranger.attempt("POST /documents", { form })).statusCode).toBe(404);
    expect(filesOnDisk()).toBe(before);
    await borrower.call("POST /documents", { form });
    expect((await condition()).status).toBe("submitted");

    const { form: unfinished, status } = openForm(stranger.token, target);
    expect(await status).toBe(404);
    unfinished.destroy();
});

test("too large a file is refused before it has all arrived", async () => {
    const { borrower, target } = await newLoan();
    const before = filesOnDisk();
    const declared = openForm(borrower.token, target, { "content-length": 1e9 });
    const undeclared = openForm(borrower.token, target);
    undeclared.form.write(Buffer.alloc(16 * 1024 * 1024));
    expect([await declared.status, await undeclared.status]).toEqual([413, 413]);
    for (const { form } of [declared, undeclared]) form.destroy();
    expect(filesOnDisk()).toBe(before);
});

test("an upload that is dropped or ends early leaves nothing", async () => {
    const { borrower, target, documents } = await newLoan();
    const before = filesOnDisk();
    const dropped = openForm(borrower.token, target);
    // More than the sockets hold, so the server is reading the file by the time it is written.
    await new Promise((written) => dropped.form.write(Buffer.alloc(14e6), written));
    dropped.form.destroy();
    const short = openForm(borrower.token, target);
    short.form.end();
    expect(await short.status).toBe(400);
    expect(filesOnDisk()).toBe(before);
    expect(await documents()).toEqual([]);
    expect(first.printed.err).not.toContain("request failed");
});

test("a form without exactly one file, or without a loan, is told so", async () => {
    const { borrower, target } = await newLoan();
    const [file, before] = [await pdfOf(), filesOnDisk()];
    const problemWith = async (form: object) =>
        Object.keys(
            (await borrower.attempt("POST /documents", { form: form as never })).json().fields,
        );
    expect(await problemWith(target)).toEqual(["file"]);
    expect(await problemWith({ ...target, file, another: file })).toEqual(["file"]);
    expect(await problemWith({ file })).toEqual(["loanId"]);
    expect(await problemWith({ ...target, file, corners: "[]" })).toEqual(["corners"]);
    expect((await borrower.attempt("POST /documents", { body: target as never })).statusCode).toBe(
        415,
    );
    expect(filesOnDisk()).toBe(before);
});
