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
