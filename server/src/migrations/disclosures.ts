import type { Lender } from "@mortgage/core/api/accounts";
import { shortName } from "@mortgage/core/loan/application/applicants";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { folded } from "@mortgage/core/text/folding";
import { dayOf, DEFAULT_TIME_ZONE } from "@mortgage/core/time/days";
import type { Cipher } from "../platform/cipher";
import { readValue } from "../platform/storedValues";
import { rowsOf, type OldDb } from "./loanRecord/rows";

async function createTables({ schema }: OldDb): Promise<void> {
    for (const name of ["coBorrowerName", "closingDate", "financingDate"])
        await schema.alterTable("loans").addColumn(name, "text").execute();
    await schema
        .alterTable("loans")
        .addColumn("estimateGiven", "integer", (c) => c.notNull().defaultTo(0))
        .execute();
    let table = schema
        .createTable("disclosures")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("documentId", "text", (c) => c.references("documents.id").onDelete("cascade"))
        .addColumn("receiptOn", "text")
        .addColumn("termsOn", "text")
        .addColumn("restartsWait", "integer", (c) => c.notNull());
    for (const name of ["sendingId", "kind", "who", "by", "sentOn", "createdAt"])
        table = table.addColumn(name, "text", (c) => c.notNull());
    await table.execute();
    for (const column of ["loanId", "documentId"])
        await schema
            .createIndex(`disclosures_${column}`)
            .on("disclosures")
            .column(column)
            .execute();
}

/** A disclosure that went through the app reached the first borrower, the only one who could sign in. */
async function recordSentOnes(db: OldDb): Promise<void> {
    const timeZone = (await readValue<Lender>(db, "lender"))?.timeZone ?? DEFAULT_TIME_ZONE;
    for await (const { id, loanId, notice, createdAt, acknowledgedAt } of rowsOf(db, "documents")) {
        if (!notice || notice === "other") continue;
        await db
            .insertInto("disclosures")
            .values({
                ...{ id, loanId, documentId: id, sendingId: id, kind: notice, createdAt },
                ...{ who: "borrower", by: "app", restartsWait: 0 },
                sentOn: dayOf(createdAt, timeZone),
                receiptOn: acknowledgedAt && dayOf(acknowledgedAt, timeZone),
            })
            .execute();
    }
    await db
        .updateTable("loans")
        .set({ estimateGiven: 1 })
        .where("estimateSentAt", "is not", null)
        .execute();
}

async function nameCoBorrowers(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    let cipher: Cipher | undefined;
    for await (const { id, submittedAt, borrowerName } of rowsOf(db, "loans")) {
        if (!submittedAt) continue;
        cipher ??= await openCipher();
        const { sealed } = await db
            .selectFrom("applicationSteps")
            .select("sealed")
            .where("loanId", "=", id)
            .where("step", "=", 2)
            .executeTakeFirstOrThrow();
        const people = cipher.open<ApplicationDraft["people"]>(sealed, `application/${id}/2`);
        if (!people?.coBorrower) continue;
        const coBorrowerName = shortName(people.coBorrower);
        await db.updateTable("loans").set({ coBorrowerName }).where("id", "=", id).execute();
        const searchName = folded(`${borrowerName} ${coBorrowerName}`);
        await db.updateTable("loanMembers").set({ searchName }).where("loanId", "=", id).execute();
    }
}

export async function addDisclosures(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    await createTables(db);
    await recordSentOnes(db);
    await nameCoBorrowers(db, openCipher);
}
