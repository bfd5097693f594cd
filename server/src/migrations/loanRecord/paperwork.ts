import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import { historyOf } from "./history";
import { rowsOf, type OldDb, type OldRow, type Part } from "./rows";

/** Versions of a loan that put what release 0.1.0 knew of a condition in order. */
const EARLIER = 1;
const STANDING_REJECTION = 2;
const SINCE = 3;
export const CLEARED = 4;

async function countAsOpen(db: OldDb, loanId: string, more: 1 | -1): Promise<void> {
    await sql`
        update loans set "openConditions" = "openConditions" + ${more}, "submittedConditions" = "submittedConditions" - ${more}
        where id = ${loanId}`.execute(db);
}

/** Gives each condition the facts from which its stored status follows. */
export const moveConditions: Part = async (db, cipher) => {
    await db
        .updateTable("documents")
        .set({ rejectedAt: EARLIER })
        .where("status", "=", "rejected")
        .execute();
    for await (const { id, loanId, status, sealed } of rowsOf(db, "conditions")) {
        const files = await db
            .selectFrom("documents")
            .selectAll()
            .where("conditionId", "=", id)
            .orderBy("id")
            .execute();
        const change = (file: OldRow, changes: object): Promise<unknown> =>
            db.updateTable("documents").set(changes).where("id", "=", file.id).execute();
        const { rejection } = cipher.open<OldRow>(sealed, id);
        const waiting = files.filter((file) => file.status === "uploaded");
        const rejected = files.filter((file) => file.status === "rejected");
        const condition = db.updateTable("conditions").where("id", "=", id);

        if (status === "cleared") await condition.set({ clearedAt: CLEARED }).execute();
        else if (rejection) {
            const named = rejected.findLast((file) =>
                isDeepStrictEqual(cipher.open<OldRow>(file.sealed, file.id).rejection, rejection),
            );
            if (!named) continue;
            await change(named, { rejectedAt: STANDING_REJECTION });
            if (status !== "submitted") continue;
            const said = `Rejected ${cipher.open<OldRow>(named.sealed, named.id).name}: ${rejection.reason}`;
            const line = (await historyOf(db, cipher, loanId)).find(
                (each) => each.id > named.id && each.summary === said,
            );
            const since = files.filter(
                (file) => file.id > (line ?? named).id && file.status !== "rejected",
            );
            for (const file of since) await change(file, { begunAt: SINCE });
            // Its replacement was removed, so it is with the borrower again.
            if (since.length === 0) await countAsOpen(db, loanId, 1);
        } else if (rejected.length > 0 || (status === "open" && files.length > 0)) {
            await condition.set({ openedAt: SINCE }).execute();
            for (const file of waiting) await change(file, { begunAt: SINCE });
            // A reopened condition whose files wait is with the officer.
            if (status === "open" && waiting.length > 0) await countAsOpen(db, loanId, -1);
        }
    }
    await sql`
        insert into receipts ("documentId", "userId", at)
        select documents.id, "borrowerId", "acknowledgedAt"
        from documents join loans on loans.id = "loanId" where "acknowledgedAt" is not null`.execute(
        db,
    );
};
