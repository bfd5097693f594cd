import { expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { say, uploadAttachment } from "../../test/messages";
import { newTeam, serverForFile } from "../../test/server";
import { submittedLoan } from "../demo/application";
import type { Person } from "../demo/caller";
import { seatCoBorrower } from "../demo/couple";
import { invite } from "../demo/partners";

const server = await serverForFile();
const { db } = server.services;

async function newThread() {
    const team = await newTeam(server);
    return { ...team, id: (await submittedLoan(team.borrower)).id };
}

async function bodies(reader: Person, id: string) {
    const { items } = await reader.call("GET /loans/:id/messages", { params: { id } });
    return items.map(({ body }) => body).reverse();
}

const threads = async (reader: Person) => (await reader.call("GET /threads")).items;
const notices = async (reader: Person) =>
    (await reader.call("GET /notifications")).items.filter(({ type }) => type === "message");
const share = (borrower: Person, id: string, consent: boolean) =>
    borrower.call("PUT /loans/:id/consent", { params: { id }, body: { consent } });

test("all three read one thread, and the others are told without its words", async () => {
    const { borrower, agent, officer, id } = await newThread();
    await say(borrower, id, "  My SSN is 123-45-6789 <b>\n'; 😀 ");
    for (const reader of [borrower, agent, officer]) {
        expect(await bodies(reader, id)).toEqual(["My SSN is 123-45-6789 <b>\n'; 😀"]);
        expect(await notices(reader)).toMatchObject(
            reader === borrower ? [] : [{ refId: id, read: false }],
        );
    }
    const stored = [db.selectFrom("messages"), db.selectFrom("events")];
    const rows = await Promise.all(stored.map((table: any) => table.selectAll().execute()));
    expect(JSON.stringify(rows)).not.toContain("123-45");
});

test("a repeat with the same key makes one message", async () => {
    const { borrower, id } = await newThread();
    const input = { params: { id }, body: { body: "1" }, headers: { "idempotency-key": "k" } };
    await Promise.all([1, 2].map(() => borrower.call("POST /loans/:id/messages", input)));
    expect(await bodies(borrower, id)).toEqual(["1"]);
});

test("a hidden message leaves no trace for the agent", async () => {
    const { borrower, agent, officer, id } = await newThread();
    const attachmentKey = await uploadAttachment(borrower, id);
    const sent = await say(borrower, id, "About my pay", { hiddenFromAgent: true, attachmentKey });
    const params = { id, messageId: sent.id };
    const fileAs = (reader: Person) =>
        reader.attempt("GET /loans/:id/messages/:messageId/attachment", { params });

    expect([await bodies(agent, id), await notices(agent)]).toEqual([[], []]);
    expect(await threads(agent)).toMatchObject([{ unread: 0, latest: null }]);
    expect((await fileAs(agent)).statusCode).toBe(404);
    expect(await bodies(officer, id)).toEqual(["About my pay"]);
    expect((await fileAs(officer)).headers["content-disposition"]).toContain("Gift%20letter.png");
    await expect(say(agent, id, "x", { hiddenFromAgent: true })).rejects.toThrow("403");
});

test("a sent message can be hidden later, unless the agent wrote it", async () => {
    const { borrower, agent, officer, id } = await newThread();
    const hide = ({ id: messageId }: { id: string }) =>
        officer.call("POST /loans/:id/messages/:messageId/hide", { params: { id, messageId } });
    const theirs = await say(agent, id, "Hello");
    const before = (await agent.call("GET /notifications")).accessVersion;
    await hide(await say(borrower, id, "I earn 90k"));

    await expect(hide(theirs)).rejects.toThrow("403");
    expect(await bodies(agent, id)).toEqual(["Hello"]);
    expect(await threads(agent)).toMatchObject([{ unread: 0, latest: { preview: "Hello" } }]);
    expect((await agent.call("GET /notifications")).accessVersion).toBeGreaterThan(before);
});

test("hiding a message takes back the agent's news of it, unless another is unread", async () => {
    const { borrower, agent, id } = await newThread();
    const sent = [await say(borrower, id, "I earn 90k"), await say(borrower, id, "And a bonus")];
    for (const [at, { id: messageId }] of sent.entries()) {
        await borrower.call("POST /loans/:id/messages/:messageId/hide", {
            params: { id, messageId },
        });
        expect(await notices(agent)).toHaveLength(1 - at);
    }
});

test("a hidden message moves the officer's list of threads and not the agent's", async () => {
    const { borrower, agent, officer, id } = await newThread();
    const other = await server.person("borrower", {
        officerId: officer.user.id,
        agentId: agent.user.id,
    });
    const later = await submittedLoan(other);
    const before = await agent.call("GET /loans/:id", { params: { id } });
    await say(borrower, id, "I earn 90k", { hiddenFromAgent: true });
    expect(await threads(officer)).toMatchObject([{ loanId: id }, { loanId: later.id }]);
    expect(await threads(agent)).toMatchObject([{ loanId: later.id }, { loanId: id }]);
    expect(await agent.call("GET /loans/:id", { params: { id } })).toEqual(before);
});

test("a finished loan's document cannot be taken from it as an attachment", async () => {
    const { borrower, officer, id } = await newThread();
    const kept = await borrower.call("POST /documents", {
        form: { loanId: id, file: await pdfOf() },
    });
    await officer.call("PATCH /loans/:id", { params: { id }, body: { status: "withdrawn" } });
    await expect(say(borrower, id, "", { attachmentKey: kept.id })).rejects.toThrow("400");
    await say(borrower, id, "", { attachmentKey: await uploadAttachment(borrower, id) });
    const { items } = await officer.call("GET /loans/:id/documents", { params: { id } });
    expect(items).toMatchObject([{ id: kept.id }]);
});

test("an agent sees only what was sent while they had access", async () => {
    const { borrower, agent, id } = await newThread();
    await say(borrower, id, "shared");
    await share(borrower, id, false);
    await say(borrower, id, "in between");
    await expect(bodies(agent, id)).rejects.toThrow("404");
    expect(await threads(agent)).toEqual([]);
    await share(borrower, id, true);
    await say(borrower, id, "shared again");
    expect(await bodies(agent, id)).toEqual(["shared", "shared again"]);

    const next = await server.person("agent");
    await invite(next, "client", borrower);
    await share(borrower, id, true);
    await say(borrower, id, "for the new agent");
    expect(await bodies(next, id)).toEqual(["for the new agent"]);
});

test("a draft has its thread, which the officer finds once the borrower writes", async () => {
    const { borrower, agent, officer } = await newTeam(server);
    const { id } = await borrower.call("POST /loans");
    const [own] = await threads(borrower);
    expect(own.readers.map(({ role }) => role)).toEqual(["borrower", "officer"]);
    expect(await threads(officer)).toEqual([]);

    await say(borrower, id, "", { attachmentKey: await uploadAttachment(borrower, id) });
    expect(await threads(officer)).toMatchObject([{ latest: { preview: "Gift letter.png" } }]);
    await say(officer, id, "Thanks");
    await expect(officer.call("GET /loans/:id", { params: { id } })).rejects.toThrow("404");

    await submittedLoan(borrower);
    expect(await bodies(agent, id)).toEqual([]);
});

test("nobody can attach someone else's file, or one from another loan", async () => {
    const [one, other] = [await newThread(), await newThread()];
    await invite(one.agent, "client", other.borrower);
    await share(other.borrower, other.id, true);
    for (const attachmentKey of [
        await uploadAttachment(one.borrower, one.id),
        await uploadAttachment(one.agent, other.id),
    ]) {
        await expect(say(one.agent, one.id, "", { attachmentKey })).rejects.toThrow("you uploaded");
    }
});

test("reading clears the unread mark and the notification, and never moves back", async () => {
    const { borrower, officer, id } = await newThread();
    const [first, second] = [await say(officer, id, "1"), await say(officer, id, "2")];
    async function read({ id: messageId }: { id: string }) {
        await borrower.call("POST /loans/:id/messages/read", {
            params: { id },
            body: { messageId },
        });
        return [(await threads(borrower))[0].unread, (await notices(borrower))[0].read];
    }
    expect([(await threads(borrower))[0].unread, (await threads(officer))[0].unread]).toEqual([
        2, 0,
    ]);
    expect(await read(first)).toEqual([1, false]);
    expect(await read(second)).toEqual([0, true]);
    expect(await read(first)).toEqual([0, true]);
});

test("history pages back without a gap while new messages arrive", async () => {
    const { borrower, id } = await newThread();
    for (let n = 1; n <= 53; n++) await say(borrower, id, String(n));
    const params = { id };
    const newest = await borrower.call("GET /loans/:id/messages", { params });
    await say(borrower, id, "54");
    const query = { cursor: newest.nextCursor! };
    const older = await borrower.call("GET /loans/:id/messages", { params, query });
    expect([newest.items.at(-1)!, ...older.items].map(({ body }) => body)).toEqual([
        "4",
        "3",
        "2",
        "1",
    ]);
    expect(older.nextCursor).toBeNull();
});

test("threads come most recently active first, in pages", async () => {
    const officer = await server.person("officer");
    const ids: string[] = [];
    for (let n = 0; n < 52; n++) {
        const borrower = await server.person("borrower", { officerId: officer.user.id });
        ids.unshift((await borrower.call("POST /loans")).id);
        await say(borrower, ids[0], "Hello");
    }
    await say(officer, ids[51], "Sorry to keep you waiting");
    const first = await officer.call("GET /threads");
    const second = await officer.call("GET /threads", { query: { cursor: first.nextCursor! } });
    const listed = [...first.items, ...second.items].map(({ loanId }) => loanId);
    expect(listed).toEqual([ids[51], ...ids.slice(0, 51)]);
});

test.each([
    ["   ", "Write a message or attach a file"],
    ["x".repeat(4001), "Use 4000 characters or fewer"],
])("an empty or overlong message is refused", async (text, message) => {
    const { borrower, id } = await newThread();
    await expect(say(borrower, id, text)).rejects.toThrow(message);
});

test("a co-borrower reads the thread from before they joined, unless another had their place", async () => {
    const { borrower } = await newTeam(server);
    const { id } = await borrower.call("POST /loans");
    const params = { id };
    const [first, next] = [await server.person("borrower"), await server.person("borrower")];
    const write = (body: string) =>
        borrower.call("POST /loans/:id/messages", { params, body: { body } });
    const early = await write("About the first one");
    await seatCoBorrower(borrower, id, first);
    expect((await first.call("GET /loans/:id/messages", { params })).items).toHaveLength(1);
    await borrower.call("DELETE /loans/:id/co-borrower", { params });
    await seatCoBorrower(borrower, id, next);

    const thread = await next.call("GET /loans/:id/thread", { params });
    expect(thread).toMatchObject({ unread: 0, latest: null });
    const opened = await next.attempt("GET /loans/:id/messages/:messageId", {
        params: { id, messageId: early.id },
    });
    expect(opened.statusCode).toBe(404);
    await write("Welcome");
    const { items } = await next.call("GET /loans/:id/messages", { params });
    expect(items.map(({ body }) => body)).toEqual(["Welcome"]);
    expect((await borrower.call("GET /loans/:id/messages", { params })).items).toHaveLength(2);
});
