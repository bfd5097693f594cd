import { expect, test } from "vitest";
import { inboxOf, loanIn } from "../loans";
import { say, uploadAttachment } from "../messages";
import { serverForFile } from "../server";

const server = await serverForFile();

test("a message whose writer was not shown the agent stays private, with its file", async () => {
    const { borrower, agent, officer, id, params } = await loanIn(server, "processing", {
        shareWithAgent: false,
    });
    const readersNow = async () =>
        (await officer.call("GET /loans/:id/thread", { params })).readers.map((each) => each.id);
    const readers = await readersNow();
    const attachmentKey = await uploadAttachment(officer, id);
    const { nextCursor: since } = await officer.call("GET /notifications");

    await borrower.call("PUT /loans/:id/consent", { params, body: { consent: true } });
    expect((await officer.call("GET /notifications", { query: { since } })).stale).toContainEqual({
        topic: "loan",
        loanId: id,
    });
    const sent = await say(officer, id, "About your gift", { readers, attachmentKey });
    const shown = await say(officer, id, "For all three", { readers: await readersNow() });

    expect([sent.sharedWithAgent, shown.sharedWithAgent]).toEqual([false, true]);
    expect((await agent.call("GET /loans/:id/messages", { params })).items).toEqual([shown]);
    for (const reply of [
        await agent.attempt("GET /loans/:id/messages/:messageId/attachment", {
            params: { id, messageId: sent.id },
        }),
        await agent.attempt("GET /documents/:id/file", { params: { id: attachmentKey } }),
    ])
        expect(reply.statusCode).toBe(404);
    expect((await borrower.call("GET /loans/:id/messages", { params })).items).toHaveLength(2);
});

test.each([
    ["marked personal", { personal: true }, "Supporting document"],
    ["renamed", { title: "Court papers" }, "Court papers"],
    ["deleted", undefined, "Supporting document"],
])("a condition that is %s loses its title in the agent's inbox", async (_, body, label) => {
    const { agent, officer, id, params } = await loanIn(server, "processing");
    const made = await officer.call("POST /loans/:id/conditions", {
        params,
        body: { title: "Divorce decree" },
    });
    const told = async () =>
        (await inboxOf(agent)).filter(({ refId }) => refId === made.id).map((each) => each.body);
    expect(await told()).toEqual(["Divorce decree"]);
    await server.advance(120_000);

    const target = { params: { id, conditionId: made.id } };
    await (body
        ? officer.call("PATCH /loans/:id/conditions/:conditionId", { ...target, body })
        : officer.call("DELETE /loans/:id/conditions/:conditionId", target));
    expect(await told()).toEqual([label, label]);
    expect(JSON.stringify(await agent.call("GET /notifications"))).not.toContain("Divorce");
});

test("one's own action never replaces unread news, or the mail of it", async () => {
    const { borrower, officer, id, params } = await loanIn(server, "submitted");
    await borrower.call("POST /notifications/read", { body: {} });
    await say(officer, id, "Call me");
    await officer.call("PATCH /loans/:id", { params, body: { status: "processing" } });
    const unread = async () => (await inboxOf(borrower)).filter(({ read }) => !read);
    const before = await unread();
    expect(before.map(({ title }) => title)).toEqual([
        "The loan is in processing",
        "Message from Casey Morgan",
    ]);

    await say(borrower, id, "In a moment");
    await borrower.call("POST /loans/:id/withdrawal", { params });
    expect(await unread()).toEqual(before);
    await server.advance(16 * 60_000);
    await server.runJobs();
    expect(server.mailTo(borrower.user.email).at(-1)).toContain("You have a new message");
});

test("a held poll wakes for a change that notifies nobody, but not the agent's", async () => {
    const { borrower, agent, officer, params } = await loanIn(server, "processing");
    const [own, agents] = [
        await officer.call("GET /notifications"),
        await agent.call("GET /notifications"),
    ];
    const held = officer.call("GET /notifications", {
        query: { since: own.nextCursor, changes: "true", wait: 30 },
    });
    await borrower.call("PATCH /me", { body: { emailEnabled: false } });
    await officer.call("POST /loans/:id/application/ssn", { params, body: {} });
    expect(await held).toMatchObject({ items: [], stale: [{ topic: "history" }] });
    const query = { since: agents.nextCursor, changes: "true", wait: 0.05 };
    expect(await agent.call("GET /notifications", { query })).toEqual({ ...agents, items: [] });
});

test("news reaches the open screen of a borrower who has no officer yet", async () => {
    const [officer, borrower] = [await server.person("officer"), await server.person("borrower")];
    const { nextCursor: since } = await borrower.call("GET /notifications");
    await officer.call("POST /news", { body: { title: "Rates fell", body: "By an eighth." } });
    expect(await borrower.call("GET /notifications", { query: { since } })).toMatchObject({
        items: [],
        stale: [{ topic: "news" }],
    });
});

test("an edit or an amendment that the agent cannot see tells them nothing", async () => {
    const { borrower, agent, officer, id, params } = await loanIn(server, "processing");
    const body = { title: "Divorce decree", personal: true };
    const made = await officer.call("POST /loans/:id/conditions", { params, body });
    const { nextCursor: since } = await agent.call("GET /notifications");
    await officer.call("PATCH /loans/:id/conditions/:conditionId", {
        params: { id, conditionId: made.id },
        body: { title: "Court papers", note: "The final one" },
    });
    const payload: any = (await officer.call("GET /loans/:id/application", { params })).items[2]
        .payload;
    payload.borrower.jobs[0].employer += " Inc";
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 3, payload } });
    expect((await agent.call("GET /notifications", { query: { since } })).nextCursor).toBe(since);
    expect((await inboxOf(borrower))[1].title).toBe("A request was updated");
});
