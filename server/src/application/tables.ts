import type { Db } from "../platform/database/types";

export async function createApplicationTables(_db: Db): Promise<void> {}
