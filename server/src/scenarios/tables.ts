import type { Db } from "../platform/database/types";

export interface ScenarioRow {
    ownerId: string;
    /** Unique for its owner only, since a phone that is offline makes its own. */
    id: string;
    /** Made by the server, so that it sorts by age. */
    position: string;
    /** The kind, name, inputs and result, which can hold income and debts. */
    sealed: string;
    createdAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        scenarios: ScenarioRow;
    }
}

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
