import { DAY, MINUTE } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { loanWithCondition, pdfOf } from "../../test/documents";
import { inboxOf, loanIn } from "../../test/loans";
import { newTeam, serverForFile } from "../../test/server";
import { advanceLoan } from "../demo/loans";
import { shareGiftLink } from "../demo/paperless";

const server = await serverForFile();

async function setUp() {
    const team = await newTeam(server);
    const { officer, borrower } = team;
    const made = await loanWithCondition(team);
    await borrower.call("POST /notifications/read", { body: {} });
    return {
        ...team,
        ...made,
        review: ({ id }: { id: string }, reason?: string) =>
            officer.attempt("POST /documents/:id/review", {
                params: { id },
                body: reason ? { decision: "reject", reason } : { decision: "accept" },
            }),
        undo: async ({ id }: { id: string }, from?: "accepted" | "rejected") => {
            const input = { params: { id }, body: { from } };
            const reply = (await officer.attempt("POST /documents/:id/review/undo", input)).json();
            return reply.message ?? reply.status;
        },
    };
}

test("undoing in turn puts back the condition, the notices and the mail, and drops the reason", async () => {
    const { upload, review, undo, condition, documents, borrower, agent, params } = await setUp();
    const [first, second] = [await upload(), await upload()];
    const shown = async () => [
        [await condition(), await documents()],
        [await inboxOf(borrower), await inboxOf(agent)],
    ];
    const before = await shown();
    await review(first);
    await review(second);
    expect((await condition()).status).toBe("cleared");
    await review(second, "Meant for Morgan Ellis");

    expect(await undo(first)).toBe("Another file for its condition has since been reviewed.");
    expect(await undo(second, "rejected")).toBe("accepted");
    expect(await undo(second, "rejected")).toBe("This file is now accepted.");
    expect((await condition()).status).toBe("cleared");
    expect([await undo(second), await undo(first)]).toEqual(["uploaded", "uploaded"]);
    expect(await undo(first)).toBe("uploaded");
    expect(await shown()).toEqual(before);

    const history = (await borrower.call("GET /loans/:id/history", { params })).items;
    expect(history[2].summary).toMatch(/^Took back the rejection of/);
    expect(JSON.stringify(history)).not.toMatch(/Ellis|Accepted/);
    await server.advance(20 * MINUTE);
    await server.runJobs();
    expect(server.mailTo(borrower.user.email)).toEqual([]);
});

test("only someone who has read of a verdict is told that it was taken back", async () => {
    const { upload, review, undo, borrower, agent } = await setUp();
    const file = await upload();
    await server.advance(2 * MINUTE);
    const agents = await inboxOf(agent);
    await review(file, "Out of date");
    await borrower.call("POST /notifications/read", { body: {} });
    await server.advance(2 * MINUTE);
    await undo(file);
    expect((await inboxOf(borrower)).slice(0, 2)).toMatchObject([
        { title: "A rejection was taken back", body: "Survey", read: false },
        { title: "Sent for review" },
    ]);
    expect(await inboxOf(agent)).toEqual(agents);
});

test("a verdict stays once something rests on it, and the refusal says what", async () => {
    const { upload, review, undo, officer, params, loan } = await setUp();
    const rejected = await upload();
    await review(rejected, "Too dark");
    const copy = await upload();
    expect(await undo(rejected)).toBe("A new copy has since been sent.");

    await review(copy);
    const edit = (status: "open" | "cleared") =>
        officer.call("PATCH /loans/:id/conditions/:conditionId", { params, body: { status } });
    await edit("open");
    expect(await undo(copy)).toBe("Its condition has since been reopened.");

    const last = await upload();
    await review(last);
    await advanceLoan(officer, loan.id, "clear_to_close");
    expect(await undo(last)).toBe("The loan has since been marked clear to close.");
});

test("a teammate shares the queue, and is told whose verdict came first", async () => {
    const { upload, review, undo, officer, loan } = await setUp();
    const mate = await server.person("officer", { name: "Robin Vale", nmls: null });
    const place = { id: loan.id, userId: mate.user.id };
    await officer.call("PUT /loans/:id/teammates/:userId", { params: place, body: {} });
    const params = { id: (await upload()).id };
    expect((await mate.call("GET /review-queue")).items).toMatchObject([params]);

    await review(params);
    const body = { decision: "reject", reason: "Too dark", seenAs: "uploaded" } as const;
    const late = await mate.attempt("POST /documents/:id/review", { params, body });
    expect(late.json().message).toBe("Casey Morgan already accepted this document.");
    expect((await mate.call("GET /documents/:id", { params })).reviewer?.name).toBe("Casey Morgan");
    const undone = await mate.attempt("POST /documents/:id/review/undo", { params, body: {} });
    expect(undone.json().message).toMatch(/only they can undo/);

    await undo(params);
    await officer.call("DELETE /loans/:id/teammates/:userId", { params: place });
    expect(await mate.call("GET /review-queue")).toMatchObject({ total: 0, items: [] });
});

test("a giver's link that ended as its condition cleared works again", async () => {
    const { officer, borrower, id } = await loanIn(server, "processing", {
        sample: "selfEmployedCouple",
    });
    const { token } = await shareGiftLink(borrower, id);
    const { items } = await borrower.call("GET /loans/:id/conditions", { params: { id } });
    const conditionId = items.find(({ template }) => template === "giftLetter")!.id;
    const form = { loanId: id, conditionId, file: await pdfOf() };
    const params = { id: (await borrower.call("POST /documents", { form })).id };
    const visit = async () =>
        (await server.nobody.attempt("GET /gift/:token", { params: { token } })).statusCode;
    await officer.call("POST /documents/:id/review", { params, body: { decision: "accept" } });
    expect(await visit()).toBe(410);
    await officer.call("POST /documents/:id/review/undo", { params, body: {} });
    expect(await visit()).toBe(200);

    // One that ended before the verdict stays dead, though the clock then ran ahead.
    await server.advance(DAY);
    await officer.call("POST /documents/:id/review", { params, body: { decision: "accept" } });
    await server.advance(-DAY);
    await officer.call("PATCH /loans/:id/conditions/:conditionId", {
        params: { id, conditionId },
        body: { status: "open" },
    });
    const second = { id: (await borrower.call("POST /documents", { form })).id };
    await officer.call("POST /documents/:id/review", {
        params: second,
        body: { decision: "accept" },
    });
    await officer.call("POST /documents/:id/review/undo", { params: second, body: {} });
    expect(await visit()).toBe(410);
});

test("the queue pages across loans, and leaves out a loan that has ended", async () => {
    const { officer, upload, loan } = await setUp();
    const borrower = await server.person("borrower", { officerId: officer.user.id });
    const other = await loanWithCondition({ officer, borrower });
    const [later, sooner] = [await other.upload(), await upload(await pdfOf())];
    const queue = (query = {}) => officer.call("GET /review-queue", { query });
    expect(await queue()).toMatchObject({ total: 2, items: [{ id: sooner.id }, { id: later.id }] });
    expect((await queue({ cursor: `${loan.id}.${sooner.id}` })).items).toEqual([later]);
    expect(await queue({ loanId: loan.id })).toMatchObject({ total: 1, items: [sooner] });
    const body = { status: "withdrawn" } as const;
    await officer.call("PATCH /loans/:id", { params: { id: loan.id }, body });
    expect(await queue()).toMatchObject({ total: 1, items: [later] });
});
