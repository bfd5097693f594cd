import { expect, test } from "vitest";
import { loanWithCondition, pdfOf } from "../../test/documents";
import { inboxOf } from "../../test/loans";
import { newTeam, serverForFile } from "../../test/server";

const MOVE = "POST /documents/:id/move";
const REVIEW = "POST /documents/:id/review";
const server = await serverForFile();

async function setUp() {
    const team = await newTeam(server);
    const made = await loanWithCondition(team);
    const { borrower, officer } = team;
    const { params, loan } = made;
    const other = await officer.call("POST /loans/:id/conditions", {
        params,
        body: { title: "Appraisal" },
    });
    const otherNow = async () =>
        (await borrower.call("GET /loans/:id/conditions", { params })).items.find(
            ({ id }) => id === other.id,
        )!;
    const send = async (form: object, pages = 1) =>
        borrower.call("POST /documents", {
            form: { loanId: loan.id, file: await pdfOf(pages), ...form },
        });
    const reject = ({ id }: { id: string }) =>
        officer.call(REVIEW, { params: { id }, body: { decision: "reject", reason: "Old" } });
    const move = async ({ id }: { id: string }, body: object = {}) => {
        const reply = await borrower.attempt(MOVE, {
            params: { id },
            body: { conditionId: other.id, ...body },
        });
        return reply.statusCode === 200 ? "moved it" : reply.json().code;
    };
    return { ...team, ...made, other, otherNow, send, reject, move };
}

test("a move takes its pages along, tells the officer once, and refuses what was decided elsewhere", async () => {
    const { upload, move, condition, otherNow, officer, target, params, other } = await setUp();
    const file = await upload(await pdfOf(3));
    const from = target.conditionId;
    expect([await move(file, { from }), await move(file, { from })]).toEqual([
        "moved it",
        "moved it",
    ]);
    expect(await condition()).toMatchObject({ status: "open", pages: 0, waiting: 0 });
    expect(await otherNow()).toMatchObject({ status: "submitted", pages: 3, waiting: 1 });
    const { items } = await officer.call("GET /loans/:id/history", { params });
    expect(items.filter(({ summary }) => summary.startsWith("Moved"))).toHaveLength(1);
    expect((await inboxOf(officer)).filter(({ refId }) => refId === other.id)).toMatchObject([
        { read: false },
    ]);

    expect(await move(file, { from, conditionId: null })).toBe("moved");
    const accept = (conditionId: string) =>
        officer.attempt(REVIEW, {
            params: { id: file.id },
            body: { decision: "accept", conditionId },
        });
    expect((await accept(from)).json().code).toBe("moved");
    expect((await otherNow()).status).toBe("submitted");

    await accept(other.id);
    expect(await move(file)).toBe("moved it");
    expect(await move(file, { conditionId: from })).toBe("already_reviewed");
    expect(await move(await upload())).toBe("condition_cleared");
});

test("a move answers the rejection that its mover saw, and brings back the one that it leaves", async () => {
    const { upload, send, move, reject, condition, otherNow, other } = await setUp();
    const rejected = await upload();
    await reject(rejected);
    const [early, late] = [await upload(), await upload()];
    await reject(await send({ conditionId: other.id }));
    expect(await move(rejected)).toBe("already_reviewed");

    await move(early, { seenVerdict: other.verdict });
    expect((await otherNow()).status).toBe("rejected");
    await move(late, { seenVerdict: (await otherNow()).verdict });
    expect((await otherNow()).status).toBe("submitted");
    expect(await condition()).toMatchObject({ status: "rejected", rejectReason: "Old" });
});

test("files dropped in stay listed until each is placed, within the pages of its condition", async () => {
    const { send, move, otherNow, borrower, params, target } = await setUp();
    const [long, spare] = [await send({ unplaced: true }, 21), await send({ unplaced: true })];
    await send({});
    const unplaced = async () =>
        (
            await borrower.call("GET /loans/:id/documents", { params, query: { only: "unplaced" } })
        ).items.map(({ id }) => id);
    expect(await move(long)).toBe("too_many_pages");
    expect(await unplaced()).toEqual([long.id, spare.id]);

    await move(long, { longFile: true });
    await move(spare, { conditionId: null });
    expect(await unplaced()).toEqual([]);
    expect(await otherNow()).toMatchObject({ status: "submitted", pages: 0 });
    expect(await move(long, { conditionId: target.conditionId })).toBe("too_many_pages");
});

test("a file is replaced only as its successor arrives, which takes its place and its pages", async () => {
    const { borrower, agent, send, reject, target, params, condition } = await setUp();
    const listed = async () =>
        (await borrower.call("GET /loans/:id/documents", { params })).items.map(({ id }) => id);
    const [first, long, last] = [await send(target), await send(target, 17), await send(target)];
    const before = await listed();
    const instead = { ...target, replaces: long.id };
    await expect(send(instead, 19)).rejects.toThrow(/too_many_pages/);
    expect(await listed()).toEqual(before);

    const { id } = await send(instead, 16);
    expect(await listed()).toEqual(before.map((each) => (each === long.id ? id : each)));
    expect(await condition()).toMatchObject({ status: "submitted", pages: 18, waiting: 3 });

    const form = { ...target, replaces: last.id, file: await pdfOf() };
    await agent.call("POST /documents", { form });
    await reject(first);
    await send({ ...target, replaces: first.id });
    expect(await listed()).toEqual(expect.arrayContaining([first.id, last.id]));
});
