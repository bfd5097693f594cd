import { expect, test } from "vitest";
import { loanWithCondition, lockedPdf, pdfOf, unzip } from "../../test/documents";
import { readPdf } from "../../test/pdf";
import { fileOf, markedPhoto } from "../../test/photos";
import { newTeam, serverForFile } from "../../test/server";
import { samplePdf } from "../demo/sampleDocuments";

const server = await serverForFile();

async function setUp() {
    const team = await newTeam(server);
    const review = ({ id }: { id: string }, reason?: string) =>
        team.officer.attempt("POST /documents/:id/review", {
            params: { id },
            body: reason === undefined ? { decision: "accept" } : { decision: "reject", reason },
        });
    return { ...team, ...(await loanWithCondition(team)), review };
}

test("accepting the last waiting file clears the condition", async () => {
    const { upload, review, condition } = await setUp();
    const [first, second] = [await upload(), await upload()];
    await review(first);
    expect(await condition()).toMatchObject({ status: "submitted", waiting: 1 });
    await review(second);
    expect(await condition()).toMatchObject({ status: "cleared", waiting: 0, pages: 2 });
});

test("a rejection needs a reason, frees its pages and stands until a new upload", async () => {
    const { upload, review, condition, borrower, agent, target } = await setUp();
    const [bad, good] = [await upload(await pdfOf(19)), await upload()];
    expect((await review(bad, " ")).json().fields).toEqual({ reason: "Choose or type a reason" });
    await review(bad, "Too dark");
    await review(good);
    expect(await condition()).toMatchObject({
        status: "rejected",
        rejectReason: "Too dark",
        pages: 1,
    });
    expect((await review(bad)).statusCode).toBe(409);
    for (const person of [borrower, agent]) {
        const { items } = await person.call("GET /notifications");
        expect(items.filter(({ refId }) => refId === target.conditionId)).toMatchObject([
            { body: "Survey · Too dark", read: false },
        ]);
    }

    const again = await upload(await pdfOf(19));
    expect(await condition()).toMatchObject({ status: "submitted", rejectReason: null });
    await review(again);
    expect((await condition()).status).toBe("cleared");
});

test("removing the last unreviewed file puts the condition back as it was", async () => {
    const { upload, review, condition, borrower } = await setUp();
    const remove = ({ id }: { id: string }) =>
        borrower.attempt("DELETE /documents/:id", { params: { id } });
    const [first, second] = [await upload(), await upload()];
    const { storageKey } = await server.services.db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", first.id)
        .executeTakeFirstOrThrow();
    await remove(first);
    await expect(server.services.files.read(storageKey)).rejects.toThrow();
    expect((await condition()).status).toBe("submitted");
    await remove(second);
    expect((await condition()).status).toBe("open");

    const rejected = await upload();
    await review(rejected, "Not signed");
    expect((await remove(rejected)).json().code).toBe("already_reviewed");
    await remove(await upload());
    expect(await condition()).toMatchObject({ status: "rejected", rejectReason: "Not signed" });
});

test("an agent opens their own upload only, and only while they have the loan", async () => {
    const { upload, documents, agent, borrower, params } = await setUp();
    const [, own] = [await upload(), await upload(undefined, agent)];
    const open = async (who = agent) =>
        (await who.attempt("GET /documents/:id/file", { params: { id: own.id } })).statusCode;
    expect((await documents(agent)).map(({ name }) => name)).toEqual([null, "Statement.pdf"]);
    expect([await open(), await open(borrower)]).toEqual([200, 200]);
    await borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } });
    expect(await open()).toBe(404);
});

test("only the officer sends a notice, which the borrower acknowledges once", async () => {
    const { loan, officer, borrower, agent, review } = await setUp();
    const form = { loanId: loan.id, notice: "closing_disclosure" as const, file: await pdfOf(5) };
    expect((await borrower.attempt("POST /documents", { form })).statusCode).toBe(403);
    const notice = await officer.call("POST /documents", { form });
    const params = { id: notice.id };
    expect((await review(notice)).statusCode).toBe(409);
    expect((await agent.attempt("GET /documents/:id/file", { params })).statusCode).toBe(403);

    const { acknowledgedAt } = await borrower.call("POST /documents/:id/acknowledge", { params });
    await server.advance(1000);
    expect(await borrower.call("POST /documents/:id/acknowledge", { params })).toMatchObject({
        acknowledgedAt,
    });
    expect((await officer.call("GET /notifications")).items.at(-1)?.title).toContain(
        "Closing Disclosure received",
    );
    expect((await officer.attempt("DELETE /documents/:id", { params })).statusCode).toBe(409);
});

test("a message's file is listed nowhere and is its uploader's alone", async () => {
    const { loan, borrower, officer, agent, documents } = await setUp();
    const { id } = await borrower.call("POST /documents", {
        form: { loanId: loan.id, attachment: "true", file: await pdfOf() },
    });
    const statuses = [borrower, officer, agent].map(
        async (who) =>
            (await who.attempt("GET /documents/:id/file", { params: { id } })).statusCode,
    );
    expect(await Promise.all(statuses)).toEqual([200, 404, 404]);
    expect(await documents(officer)).toEqual([]);
});

test("a condition joins into one PDF and a loan into a zip, in order and without rejected files", async () => {
    const { upload, review, officer, borrower, params, loan } = await setUp();
    const edit = { params, body: { title: "../Survey: lot 4" } };
    await officer.call("PATCH /loans/:id/conditions/:conditionId", edit);
    const survey = await samplePdf({ title: "Plat", pages: 2 });
    await upload(survey);
    await review(await upload(await samplePdf({ title: "Wrong" })), "Wrong lot");
    await upload(fileOf(await markedPhoto().png().toBuffer(), "corner.png"));
    await upload(await lockedPdf());
    await upload(survey);
    await borrower.call("POST /documents", { form: { loanId: loan.id, file: await pdfOf() } });

    const { pages } = await readPdf(
        await officer.call("GET /loans/:id/conditions/:conditionId/pdf", { params }),
    );
    expect(pages.map((text) => /Page \d/.exec(text)?.[0] ?? "picture")).toEqual([
        "Page 1",
        "Page 2",
        "picture",
        "picture",
        "Page 1",
        "Page 2",
    ]);
    const entries = await unzip(await officer.call("GET /loans/:id/documents/zip", { params }));
    expect(entries.map(({ name }) => name)).toEqual([
        "Survey lot 4/001 Plat.pdf",
        "Survey lot 4/002 corner.png",
        "Survey lot 4/003 locked.pdf",
        "Survey lot 4/004 Plat.pdf",
        "Other documents/005 Statement.pdf",
    ]);
    expect(entries[0].bytes).toEqual(Buffer.from(await survey.arrayBuffer()));
});
