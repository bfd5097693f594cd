import type { Db } from "../platform/database/types";

export async function createDocumentTables(_db: Db): Promise<void> {}
