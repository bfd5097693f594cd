import { documentsToAsk } from "@mortgage/core/conditions/checklist";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import type { Cipher } from "../platform/cipher";
import { rowsOf, type OldDb } from "./loanRecord/rows";

async function addColumns({ schema }: OldDb): Promise<void> {
    await schema
        .alterTable("invites")
        .addColumn("loanId", "text", (c) => c.references("loans.id").onDelete("set null"))
        .execute();
    await schema.alterTable("invites").addColumn("emailHash", "text").execute();
    await schema.alterTable("invites").addColumn("declinedAt", "text").execute();
    await schema.alterTable("loans").addColumn("listedEmailHash", "text").execute();
    await schema.alterTable("loans").addColumn("coBorrowerRemovedAt", "text").execute();
    await schema.alterTable("conditions").addColumn("who", "text").execute();
    for (const [table, column] of [
        ["invites", "loanId"],
        ["invites", "emailHash"],
        ["loans", "listedEmailHash"],
    ])
        await schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
}

/** A submitted loan is offered to the co-borrower whom it lists, and its conditions say whose they are. */
async function readApplication(db: OldDb, cipher: Cipher, loanId: string): Promise<void> {
    const rows = await db
        .selectFrom("applicationSteps")
        .selectAll()
        .where("loanId", "=", loanId)
        .execute();
    const steps = rows.map(({ step, version, sealed }) => ({
        ...{ step, version },
        payload: cipher.open<never>(sealed, `application/${loanId}/${step}`),
    }));
    const application = finishDraft(draftFrom(steps));
    const email = application.people.coBorrower?.email;
    if (email) {
        const listedEmailHash = cipher.digest("co-borrower", email);
        await db.updateTable("loans").set({ listedEmailHash }).where("id", "=", loanId).execute();
    }
    for (const { who, key, formerKey } of documentsToAsk(application)) {
        if (!who) continue;
        const needs = [key, formerKey].map((each) => cipher.digest(loanId, each));
        const asked = db
            .selectFrom("checklist")
            .select("conditionId")
            .where("loanId", "=", loanId)
            .where("need", "in", needs);
        await db.updateTable("conditions").set({ who }).where("id", "in", asked).execute();
    }
}

export async function addCoBorrowers(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    await addColumns(db);
    let cipher: Cipher | undefined;
    for await (const { id, submittedAt } of rowsOf(db, "loans")) {
        if (submittedAt) await readApplication(db, (cipher ??= await openCipher()), id);
    }
}
