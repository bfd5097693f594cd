import { HOUR } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import type { Person } from "../demo/caller";
import { newTeam, serverForFile } from "../../test/server";

const server = await serverForFile();
const body = { title: "Rates fell", body: "By an **eighth**." };

const titles = async (reader: Person) =>
    (await reader.call("GET /news")).items.map(({ title }) => title);
const told = async (reader: Person) =>
    (await reader.call("GET /notifications")).items.map((item) => `${item.type}: ${item.body}`);

test("a post reaches the officer's borrowers and partners, and nobody else", async () => {
    const { officer, agent, borrower } = await newTeam(server);
    const newClient = await server.person("borrower", { agentId: agent.user.id });
    const others = [...Object.values(await newTeam(server)), await server.person("agent")];
    await officer.call("POST /news", { body });

    for (const reader of [agent, borrower, newClient]) {
        expect(await titles(reader)).toEqual(["Rates fell"]);
        expect(await told(reader)).toEqual(["news: Rates fell"]);
    }
    for (const other of others) expect([await titles(other), await told(other)]).toEqual([[], []]);
});

test("an edit corrects the post and its notification, and deleting removes both", async () => {
    const { officer, borrower } = await newTeam(server);
    const params = { id: (await officer.call("POST /news", { body })).id };
    await officer.call("PATCH /news/:id", { params, body: { title: "Rates rose" } });
    expect(await borrower.call("GET /news/:id", { params })).toMatchObject({
        title: "Rates rose",
        body: body.body,
        officerName: officer.user.name,
        editedAt: expect.any(String),
    });
    expect(await told(borrower)).toEqual(["news: Rates rose"]);

    await officer.call("DELETE /news/:id", { params });
    expect([await titles(borrower), await told(borrower)]).toEqual([[], []]);
    expect((await borrower.call("GET /home")).news).toBeNull();
});

test("a post is one event, which each reader reads or is mailed alone, and a later joiner is spared", async () => {
    const { officer, agent, borrower } = await newTeam(server);
    const join = () => server.person("borrower", { officerId: officer.user.id });
    const readers = [borrower, agent, await join()];
    const { id } = await officer.call("POST /news", { body });
    const late = await join();

    const { db } = server.services;
    const rowsIn = (table: "events" | "notifications") =>
        db.selectFrom(table).select("id").where("refId", "=", id).execute();
    expect([(await rowsIn("events")).length, await rowsIn("notifications")]).toEqual([1, []]);
    expect([await titles(late), await told(late)]).toEqual([["Rates fell"], []]);

    const [notice] = (await borrower.call("GET /notifications")).items;
    await borrower.call("POST /notifications/read", { body: { ids: [notice.id] } });
    await officer.call("PATCH /news/:id", { params: { id }, body: { title: "Rates rose" } });
    for (let round = 0; round < 2; round++) {
        await server.advance(HOUR);
        await server.runJobs();
    }
    const states = [...readers, late].map(async (reader) => [
        (await reader.call("GET /notifications")).unread,
        (await server.mailTo(reader.user.email)).length,
    ]);
    expect(await Promise.all(states)).toEqual([
        [0, 0],
        [1, 1],
        [1, 1],
        [0, 0],
    ]);
});

test("an edit of an older revision is refused, unless the post says that already", async () => {
    const { officer } = await newTeam(server);
    const post = await officer.call("POST /news", { body });
    const edit = (title: string) =>
        officer.attempt("PATCH /news/:id", {
            params: { id: post.id },
            body: { title, baseRevision: post.revision },
        });
    expect((await edit(body.title)).json()).toEqual(post);
    expect((await edit("From the desk")).statusCode).toBe(200);
    expect((await edit("From the phone")).json().code).toBe("changed");
    expect((await edit("From the desk")).statusCode).toBe(200);
    expect(await titles(officer)).toEqual(["From the desk"]);
});

test("posts come newest first, in pages", async () => {
    const { officer, borrower } = await newTeam(server);
    for (let n = 1; n <= 52; n++)
        await officer.call("POST /news", { body: { ...body, title: `${n}` } });
    const { items, nextCursor } = await borrower.call("GET /news");
    const rest = await borrower.call("GET /news", { query: { cursor: nextCursor! } });
    expect([items[0].title, ...rest.items.map(({ title }) => title)]).toEqual(["52", "2", "1"]);
    expect((await borrower.call("GET /home")).news?.title).toBe("52");
});

test("a blank title is refused beside its field", async () => {
    const { officer } = await newTeam(server);
    const reply = await officer.attempt("POST /news", { body: { ...body, title: "  " } });
    expect([reply.statusCode, reply.json().fields]).toEqual([400, { title: "Enter a title" }]);
});
