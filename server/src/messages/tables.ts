import type { Db } from "../platform/database/types";

export async function createMessageTables(_db: Db): Promise<void> {}
