import type { Db } from "../../platform/database/types";

export async function createScenarioTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("scenarios")
        .addColumn("ownerId", "text", (c) => c.notNull().references("users.id").onDelete("cascade"))
        .addColumn("id", "text", (c) => c.notNull())
        .addColumn("position", "text", (c) => c.notNull())
        .addColumn("sealed", "text", (c) => c.notNull())
        .addColumn("createdAt", "text", (c) => c.notNull())
        .addPrimaryKeyConstraint("scenariosKey", ["ownerId", "id"])
        .execute();
    await schema
        .createIndex("scenariosInOrder")
        .on("scenarios")
        .columns(["ownerId", "position"])
        .execute();
}
