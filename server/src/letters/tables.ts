import type { Db } from "../platform/database/types";

export async function createLetterTables(_db: Db): Promise<void> {}
