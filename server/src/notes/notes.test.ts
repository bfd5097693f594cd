import { expect, test } from "vitest";
import { loanIn } from "../../test/loans";
import { serverForFile } from "../../test/server";

const server = await serverForFile();

test("a note is sealed, bears its writer's name, and leaves no trace for borrower or agent", async () => {
    const { officer, borrower, agent, params } = await loanIn(server, "processing");
    const traces = async () => [
        await server.services.db.selectFrom("loans").selectAll().execute(),
        await borrower.call("GET /loans/:id/history", { params }),
        await borrower.call("GET /notifications"),
        await agent.call("GET /notifications"),
    ];
    const before = await traces();
    const { nextCursor: since } = await officer.call("GET /notifications");
    const body = { body: "  The appraiser doubts the roof\n" };
    const note = await officer.call("POST /loans/:id/notes", { params, body });

    expect(note).toMatchObject({
        body: "The appraiser doubts the roof",
        authorName: "Casey Morgan",
    });
    expect((await officer.call("GET /loans/:id/notes", { params })).items).toEqual([note]);
    expect((await officer.call("GET /notifications", { query: { since } })).stale).toEqual([
        { topic: "notes", loanId: params.id },
    ]);
    expect(await traces()).toEqual(before);
    const stored = await server.services.db.selectFrom("notes").selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain("appraiser");

    const heir = await server.person("officer", { name: "Robin Vale" });
    await officer.call("POST /loans/:id/handover", { params, body: { officerId: heir.user.id } });
    const removal = { params: { ...params, noteId: note.id } };
    expect((await heir.attempt("DELETE /loans/:id/notes/:noteId", removal)).statusCode).toBe(403);
    expect((await heir.call("GET /loans/:id/notes", { params })).items).toEqual([note]);
});
