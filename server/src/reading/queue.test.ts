import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import { READING_VERSION } from "@mortgage/core/reading/reading";
import { MINUTE } from "@mortgage/core/time/days";
import { PDFDocument } from "pdf-lib";
import { expect, onTestFinished, test, vi } from "vitest";
import { loanWithCondition, pdfOf } from "../../test/documents";
import { fileOf, markedPhoto } from "../../test/photos";
import { newTeam, serverForFile } from "../../test/server";
import { sampleStub } from "../demo/sampleDocuments";
import { uploadLane } from "../documents/media/lanes";
import { ProcessPool } from "../documents/media/processPool";
import { BACKLOG } from "../documents/toRead";
import { MOST_TRIES, startReading } from "./queue";
import { readingsOf } from "./store";

const server = await serverForFile();
const { db, files } = server.services;

async function newLoan() {
    const team = await newTeam(server);
    const { loan, upload, params } = await loanWithCondition(team);
    const stored = async (id: string) => (await readingsOf(server.services, loan.id)).get(id);
    return { ...team, loan, upload, params, stored };
}

const [first, second] = [await newLoan(), await newLoan()];

function setRow(
    id: string,
    changes: { tries?: number; dueAt?: string; turn?: number; version?: number },
) {
    return db.updateTable("readings").set(changes).where("id", "=", id).execute();
}

function watchReads() {
    const spy = vi.spyOn(files, "open");
    onTestFinished(() => spy.mockRestore());
    return spy;
}

test("an upload is read once by two readers, sealed, unnoticed by its agent, and goes with its file", async () => {
    const { borrower, agent, upload, stored, params } = first;
    const { id } = await upload(await sampleStub("Avery Stone", "2026-03-02"));
    expect((await stored(id))?.state).toBe("waiting");
    const agentSees = () =>
        Promise.all([
            agent.call("GET /loans/:id", { params }),
            db.selectFrom("inboxes").selectAll().where("userId", "=", agent.user.id).execute(),
        ]);
    const before = await agentSees();
    const reads = watchReads();
    await Promise.all([server.readFiles(), server.readFiles()]);
    expect(reads).toHaveBeenCalledOnce();
    expect(await stored(id)).toMatchObject({ state: "done", reading: { kind: "pay_stub" } });
    expect(await agentSees()).toEqual(before);
    const row = db.selectFrom("readings").selectAll().where("id", "=", id);
    expect(JSON.stringify(await row.execute())).not.toContain("Avery Stone");
    await borrower.call("DELETE /documents/:id", { params: { id } });
    expect(await row.execute()).toEqual([]);
});

test("a running reader takes a picture as it arrives, and an attachment never", async () => {
    const { borrower, loan, upload, stored } = first;
    onTestFinished(startReading(server.services));
    const form = { loanId: loan.id, attachment: true, file: await pdfOf() };
    const attachment = await borrower.call("POST /documents", { form });
    const { id } = await upload(fileOf(await markedPhoto().jpeg().toBuffer(), "house.jpg"));
    await expect.poll(() => stored(id)).toMatchObject({ reading: { print: "empty" } });
    expect(
        await db.selectFrom("readings").select("id").where("id", "=", attachment.id).execute(),
    ).toEqual([]);
});

test("a killed reader's file is read once its claim ends, unless it has killed too many", async () => {
    const { upload, stored } = first;
    const [innocent, killer] = [await upload(), await upload()];
    const dueAt = server.services.now(MINUTE / 6);
    await setRow(innocent.id, { tries: 1, dueAt });
    await setRow(killer.id, { tries: MOST_TRIES, dueAt });
    await server.advance(MINUTE);
    await server.readFiles();
    expect(await stored(innocent.id)).toMatchObject({ state: "done", reading: { kind: "other" } });
    expect(await stored(killer.id)).toMatchObject({ state: "done", reading: null });
});

test("an outage of the file store uses up no try, and a file that goes meanwhile leaves nothing", async () => {
    const { borrower, upload, stored } = first;
    const { id } = await upload();
    const row = db.selectFrom("readings").select("tries").where("id", "=", id);
    const reads = watchReads().mockRejectedValue(
        Object.assign(new Error(), { code: "ECONNREFUSED" }),
    );
    await server.readFiles();
    expect([await row.execute(), (await stored(id))?.state]).toEqual([[{ tries: 0 }], "waiting"]);
    reads.mockImplementation(async () => {
        await borrower.call("DELETE /documents/:id", { params: { id } });
        return Buffer.from(await (await pdfOf()).arrayBuffer());
    });
    await server.advance(MINUTE);
    await server.readFiles();
    expect(await row.execute()).toEqual([]);
});

test("loans take turns, and old files come last, also those that an earlier version read", async () => {
    const old = await first.upload();
    await setRow(old.id, { turn: BACKLOG, version: READING_VERSION - 1 });
    const many = [await first.upload(), await first.upload(), await first.upload()];
    const single = await second.upload();
    const rows = await db.selectFrom("documents").select(["id", "storageKey"]).execute();
    const reads = watchReads();
    await server.readFiles();
    expect(reads.mock.calls.map(([key]) => rows.find((row) => row.storageKey === key)?.id)).toEqual(
        [many[0], single, many[1], many[2], old].map(({ id }) => id),
    );
});

test("a large file lets its loan's waiting uploads go first", async () => {
    const [large, small] = [await first.upload(), await first.upload()];
    await db
        .updateTable("documents")
        .set({ sizeBytes: MAX_FILE_BYTES })
        .where("id", "=", large.id)
        .execute();
    let resume = (): void => {};
    const held = new Promise<void>((resolve) => (resume = resolve));
    onTestFinished(resume);
    void uploadLane(first.loan.id, () => held);
    const reading = server.readFiles();
    await expect.poll(() => first.stored(small.id)).toMatchObject({ state: "done" });
    expect((await first.stored(large.id))?.state).toBe("waiting");
    resume();
    await reading;
    expect((await first.stored(large.id))?.state).toBe("done");
});

test("a PDF's own text is read while its loan's photos wait for OCR, and a scan is put back", async () => {
    const { upload, stored } = second;
    const photo = await markedPhoto().jpeg().toBuffer();
    const scan = await PDFDocument.create();
    scan.addPage([60, 80]).drawImage(await scan.embedJpg(photo), { width: 60, height: 80 });
    await upload(fileOf(photo, "1.jpg"));
    await upload(fileOf(photo, "2.jpg"));
    const scanned = await upload(fileOf(Buffer.from(await scan.save()), "scan.pdf"));
    const text = await upload();

    let resume = (): void => {};
    const held = new Promise<void>((resolve) => (resume = resolve));
    const { run } = ProcessPool.prototype;
    const slowOcr = vi.spyOn(ProcessPool.prototype, "run");
    onTestFinished(() => slowOcr.mockRestore());
    slowOcr.mockImplementation(async function (this: ProcessPool<never>, ...task) {
        if (task[1] === "readPhoto") await held;
        return run.apply(this, task);
    });
    const reading = server.readFiles();
    await expect.poll(() => stored(text.id)).toMatchObject({ state: "done" });
    expect((await stored(scanned.id))?.state).toBe("waiting");
    resume();
    await reading;
    expect(await stored(scanned.id)).toMatchObject({ reading: { print: "empty" } });
});
