import type { Db } from "../platform/database/types";

export function addPostRevisions({ schema }: Db): Promise<void> {
    return schema
        .alterTable("newsPosts")
        .addColumn("revision", "integer", (c) => c.notNull().defaultTo(0))
        .execute();
}
