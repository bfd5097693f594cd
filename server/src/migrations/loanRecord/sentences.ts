import { sql } from "kysely";
import { batchesOf, type OldRow, type Part } from "./rows";

/** A line of history keeps its id, its words and its place. Its sealed data is already an event's. */
export const moveHistory: Part = async (db) => {
    await sql`
        insert into events (id, type, sealed, "refId", "loanId", position, "actorId", at)
        select id, 'storedHistory', sealed, "loanId", "loanId",
            row_number() over (partition by "loanId" order by at, id), "actorId", at
        from history`.execute(db);
};

/** A notification keeps its id, its words and whether it was read. Those of one post share an event. */
export const moveNotifications: Part = async (db, cipher) => {
    for await (const rows of batchesOf(db, "wordedNotifications")) {
        const eventIdOf = (row: OldRow): string => (row.type === "news" ? row.refId : row.id);
        const events = rows.map((row) => {
            const { refId, loanId, createdAt: at } = row;
            const id = eventIdOf(row);
            const { title, body } = cipher.open<OldRow>(row.sealed, `notification/${refId}`);
            const [type, data] =
                row.type === "news"
                    ? [
                          "newsPublished",
                          { officerName: title.replace("News from ", ""), title: body },
                      ]
                    : ["storedNotice", { title, body, namesCondition: row.type === "condition" }];
            return { id, type, sealed: cipher.seal(data, id), refId, loanId, position: 0, at };
        });
        await db
            .insertInto("events")
            .values(events)
            .onConflict((clash) => clash.doNothing())
            .execute();
        await db
            .insertInto("notifications")
            .values(rows.map(({ sealed: _, ...row }) => ({ ...row, eventId: eventIdOf(row) })))
            .execute();
    }
};
