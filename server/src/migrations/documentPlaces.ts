import type { Db } from "../platform/database/types";

export async function addDocumentPlaces({ schema }: Db): Promise<void> {
    const documents = schema.alterTable("documents");
    await documents.addColumn("longFile", "integer", (c) => c.notNull().defaultTo(0)).execute();
    await documents.addColumn("replacesId", "text").execute();
}
