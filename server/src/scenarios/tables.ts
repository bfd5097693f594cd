import type { Db } from "../platform/database/types";

export async function createScenarioTables(_db: Db): Promise<void> {}
