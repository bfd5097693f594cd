import type { Db } from "../platform/database/types";

export async function addSecondStepAndLinks({ schema }: Db): Promise<void> {
    await schema.alterTable("sessions").addColumn("secondStepAt", "text").execute();
    await schema
        .createTable("authenticators")
        .addColumn("id", "text", (c) => c.notNull().references("users.id").primaryKey())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("usedStep", "integer", (c) => c.notNull())
        .execute();
    await schema
        .createTable("recoveryCodes")
        .addColumn("codeHash", "text", (c) => c.notNull().primaryKey())
        .addColumn("userId", "text", (c) =>
            c.notNull().references("authenticators.id").onDelete("cascade"),
        )
        .execute();
    await schema
        .createTable("enrolments")
        .addColumn("id", "text", (c) =>
            c.notNull().references("sessions.tokenHash").onDelete("cascade").primaryKey(),
        )
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("expiresAt", "text", (c) => c.notNull())
        .execute();

    await schema.alterTable("invites").addColumn("scannedAt", "text").execute();
    await schema
        .createTable("inviteLinks")
        .addColumn("id", "text", (c) => c.notNull().references("users.id").primaryKey())
        .addColumn("keyHash", "text", (c) => c.notNull().unique())
        .addColumn("sealed", "text", (c) => c.notNull())
        .execute();
}
