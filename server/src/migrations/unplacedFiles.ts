import type { Db } from "../platform/database/types";

export async function addUnplacedFiles({ schema }: Db): Promise<void> {
    await schema
        .alterTable("documents")
        .addColumn("unplaced", "integer", (c) => c.notNull().defaultTo(0))
        .execute();
}
