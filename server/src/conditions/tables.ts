import type { Db } from "../platform/database/types";

export async function createConditionTables(_db: Db): Promise<void> {}
