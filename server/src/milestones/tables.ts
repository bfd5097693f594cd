import type { Db } from "../platform/database/types";

export async function createMilestoneTables(_db: Db): Promise<void> {}
