import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import { rowsOf, type OldRow, type Part } from "./rows";

/** Versions of a loan that put what release 0.1.0 knew of a condition in order. */
const EARLIER = 1;
const STANDING_REJECTION = 2;
const SINCE = 3;
export const CLEARED = 4;

/** Gives each condition the facts from which its stored status follows. */
export const moveConditions: Part = async (db, cipher) => {
    await db
        .updateTable("documents")
        .set({ rejectedAt: EARLIER })
        .where("status", "=", "rejected")
        .execute();
    for await (const { id, status, sealed } of rowsOf(db, "conditions")) {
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
            if (named) await change(named, { rejectedAt: STANDING_REJECTION });
            // Only the newest file is known to have come after the rejection.
            if (status === "submitted" && waiting.length > 0)
                await change(waiting.at(-1)!, { begunAt: SINCE });
        } else if (rejected.length > 0 || (status === "open" && files.length > 0)) {
            await condition.set({ openedAt: SINCE }).execute();
            for (const file of waiting) await change(file, { begunAt: SINCE });
            // A reopened condition whose files wait is with the officer.
            if (status === "open" && waiting.length > 0) {
                await sql`
                    update loans set "openConditions" = "openConditions" - 1, "submittedConditions" = "submittedConditions" + 1
                    where id = ${waiting[0].loanId}`.execute(db);
            }
        }
    }
    await sql`
        insert into receipts ("documentId", "userId", at)
        select documents.id, "borrowerId", "acknowledgedAt"
        from documents join loans on loans.id = "loanId" where "acknowledgedAt" is not null`.execute(
        db,
    );
};

/** An estimate that was recorded as sent in the moment of its upload was sent by that upload. */
export const moveEstimates: Part = async (db) => {
    await sql`update loans set "estimateMarkedAt" = "estimateSentAt"`.execute(db);
    const uploads = await db
        .selectFrom("documents")
        .innerJoin("loans", "loans.id", "loanId")
        .select(["loanId", "documents.createdAt", "estimateSentAt"])
        .where("notice", "=", "loan_estimate")
        .execute();
    for (const { loanId, createdAt, estimateSentAt } of uploads) {
        if (Math.abs(Date.parse(createdAt) - Date.parse(estimateSentAt)) > 1000) continue;
        await db
            .updateTable("loans")
            .set({ estimateMarkedAt: null })
            .where("id", "=", loanId)
            .execute();
    }
};

/** Added milestones were stored as done by closing. Only the oldest such one is the closing itself. */
export const moveMilestones: Part = async (db) => {
    await sql`
        update milestones set "doneBy" = 'officer'
        where "doneBy" = 'closed' and id > (
            select min(id) from milestones as same
            where same."loanId" = milestones."loanId" and same."doneBy" = 'closed')`.execute(db);
};
