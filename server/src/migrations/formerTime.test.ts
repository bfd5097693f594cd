import { sql } from "kysely";
import { expect, test } from "vitest";
import { loanIn } from "../../test/loans";
import { say } from "../../test/messages";
import { serverForFile } from "../../test/server";
import { orderFormerTime } from "./formerTime";

const server = await serverForFile();

test("what came before a co-borrower's removal stays before it", async () => {
    const { db } = server.services;
    const { officer, id } = await loanIn(server, "submitted");
    const before = await say(officer, id, "Before");
    await server.advance(1000);
    await say(officer, id, "After");
    await db.schema.alterTable("loans").dropColumn("formerTimeEnd").execute();
    for (const table of ["messages", "documents"])
        await db.schema.alterTable(table).dropColumn("loanVersion").execute();
    await db.schema.alterTable("loans").addColumn("coBorrowerRemovedAt", "text").execute();
    await sql`update loans set "coBorrowerRemovedAt" = ${before.sentAt}`.execute(db);

    await orderFormerTime(db);
    const fenced = await db
        .selectFrom("messages")
        .innerJoin("loans", "loans.id", "messages.loanId")
        .select("messages.id")
        .whereRef("loanVersion", "<", "formerTimeEnd")
        .execute();
    expect(fenced).toEqual([{ id: before.id }]);
});
