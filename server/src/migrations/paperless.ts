import { isTemplateDetail, TEMPLATE_NAMES, TEMPLATES } from "@mortgage/core/conditions/templates";
import type { Cipher } from "../platform/cipher";
import { rowsOf, type OldDb, type OldRow } from "./loanRecord/rows";

/** Release 0.1.0 kept no kind. A generated condition is known by its key, and any by a template's words. */
async function nameTemplates(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    let opened: Cipher | undefined;
    for await (const { id, loanId, sealed } of rowsOf(db, "conditions")) {
        const cipher = (opened ??= await openCipher());
        const words = cipher.open<OldRow>(sealed, id);
        const listed = await db
            .selectFrom("checklist")
            .select("need")
            .where("loanId", "=", loanId)
            .where("conditionId", "=", id)
            .executeTakeFirst();
        const heading = words.title.replace(/(: .*| \(\d+\))$/, "").toLowerCase();
        const template =
            TEMPLATE_NAMES.find((name) => isTemplateDetail(name, words.detail)) ??
            TEMPLATE_NAMES.find((name) =>
                ["", "borrower", "coBorrower"].some(
                    (who) => listed && listed.need === cipher.digest(loanId, `${name}/${who}`),
                ),
            ) ??
            TEMPLATE_NAMES.find((name) => TEMPLATES[name].title.toLowerCase() === heading) ??
            null;
        await db
            .updateTable("conditions")
            .set({ sealed: cipher.seal({ ...words, template }, id) })
            .where("id", "=", id)
            .execute();
    }
}

export async function addPaperless(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    const { schema } = db;
    const tables = {
        explanations: [["userId"], []],
        giftLinks: [
            ["giftId", "tokenHash", "lastDay"],
            ["endedAs", "endedAt", "storageKey"],
        ],
    };
    for (const [name, [required, optional]] of Object.entries(tables)) {
        let table = schema
            .createTable(name)
            .addColumn("id", "text", (c) => c.primaryKey())
            .addColumn("loanId", "text", (c) =>
                c.notNull().references("loans.id").onDelete("cascade"),
            );
        for (const column of ["conditionId", "sealed", ...required])
            table = table.addColumn(column, "text", (c) => c.notNull());
        for (const column of ["documentId", ...optional]) table = table.addColumn(column, "text");
        await table.execute();
        await schema.createIndex(`${name}_loanId`).on(name).column("loanId").execute();
    }
    await schema
        .createIndex("giftLinks_tokenHash")
        .on("giftLinks")
        .column("tokenHash")
        .unique()
        .execute();
    await schema
        .createTable("filings")
        .addColumn("documentId", "text", (c) =>
            c.primaryKey().references("documents.id").onDelete("cascade"),
        )
        .addColumn("messageId", "text", (c) => c.notNull())
        .execute();
    await nameTemplates(db, openCipher);
}
