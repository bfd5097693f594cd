import { formatAddress } from "@mortgage/core/loan/application/applicants";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { folded } from "@mortgage/core/text/folding";
import { sql } from "kysely";
import { addressDigests } from "../loan/address";
import type { Cipher } from "../platform/cipher";
import { rowsOf, type OldDb } from "./loanRecord/rows";

const COLUMNS = {
    loans: [
        ...["sealed", "conditionDue", "fileWaitsSince", "needsSince"],
        ...[
            "unansweredId",
            "unansweredAt",
            "settledMessageId",
            "incompleteNoticeAt",
            "completedAt",
        ],
    ],
    loanMembers: ["needsRank", "closingRank", "rerankOn"],
};

const INDEXES = {
    membersByUser: `("userId", "canFollow", "loanId", "searchName", "searchAddress")`,
    membersByNeed: `("userId", "needsRank", "canFollow", "loanId") where "needsRank" is not null`,
    membersByClosing: `("userId", "closingRank", "canFollow", "loanId") where "closingRank" is not null`,
    membersToRerank: `("userId", "rerankOn", "loanId") where "rerankOn" is not null`,
};

async function addAddressesAndAgents(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    let cipher: Cipher | undefined;
    for await (const { id, submittedAt } of rowsOf(db, "loans")) {
        if (!submittedAt) continue;
        cipher ??= await openCipher();
        const { sealed } = await db
            .selectFrom("applicationSteps")
            .select("sealed")
            .where("loanId", "=", id)
            .where("step", "=", 1)
            .executeTakeFirstOrThrow();
        const property = cipher.open<ApplicationDraft["property"]>(sealed, `application/${id}/1`);
        const address = formatAddress(property?.address);
        const agent = await db
            .selectFrom("loanMembers")
            .innerJoin("users", "users.id", "loanMembers.userId")
            .select("name")
            .where("loanId", "=", id)
            .where("part", "=", "agent")
            .where("leftAt", "is", null)
            .executeTakeFirst();
        await db
            .updateTable("loans")
            .set({ sealed: address ? cipher.seal(address, id) : null })
            .where("id", "=", id)
            .execute();
        await sql`update "loanMembers" set "searchAddress" = ${addressDigests(cipher, address)},
            "searchName" = "searchName" || ${agent ? ` ${folded(agent.name)}` : ""}
            where "loanId" = ${id} and part = 'officer' and "leftAt" is null`.execute(db);
    }
}

export async function addAgenda(db: OldDb, openCipher: () => Promise<Cipher>): Promise<void> {
    for (const [table, names] of Object.entries(COLUMNS))
        for (const name of names)
            await db.schema.alterTable(table).addColumn(name, "text").execute();
    await db.schema
        .alterTable("loanMembers")
        .addColumn("searchAddress", "text", (c) => c.notNull().defaultTo(""))
        .execute();
    // The server ranks each live loan as it starts. Until then, Needs me holds what it held.
    await sql`update "loanMembers" set "rerankOn" = '1970-01-01',
        "needsRank" = case "needsAction" when 1 then '4' || "loanId" end
        where part = 'officer' and "canFollow" = 1
        and status in ('submitted', 'processing', 'approved', 'clear_to_close')`.execute(db);
    for (const name of ["membersByNeed", "membersByUser"])
        await db.schema.dropIndex(name).execute();
    await db.schema.alterTable("loanMembers").dropColumn("needsAction").execute();
    for (const [name, on] of Object.entries(INDEXES))
        await sql.raw(`create index "${name}" on "loanMembers" ${on}`).execute(db);
    await addAddressesAndAgents(db, openCipher);
}
