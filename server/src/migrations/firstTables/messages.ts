import type { Db } from "../../platform/database/types";

export async function createMessageTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("messages")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("senderId", "text", (c) => c.notNull().references("users.id"))
        .addColumn("agentId", "text")
        .addColumn("hiddenFromAgent", "integer", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("attachmentKey", "text")
        .addColumn("clientId", "text")
        .addColumn("sentAt", "text", (c) => c.notNull())
        .execute();
    await schema.createIndex("messagesByLoan").on("messages").columns(["loanId", "id"]).execute();
    await schema
        .createIndex("messagesForAgent")
        .on("messages")
        .columns(["loanId", "agentId", "id"])
        .execute();
    await schema
        .createTable("threadReads")
        .addColumn("loanId", "text", (c) => c.notNull().references("loans.id").onDelete("cascade"))
        .addColumn("userId", "text", (c) => c.notNull().references("users.id").onDelete("cascade"))
        .addColumn("messageId", "text", (c) => c.notNull())
        .addPrimaryKeyConstraint("threadReadsKey", ["loanId", "userId"])
        .execute();
}
