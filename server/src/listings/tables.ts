import type { Db } from "../platform/database/types";

export async function createListingTables(_db: Db): Promise<void> {}
