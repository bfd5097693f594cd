import type { Db } from "../platform/database/types";

export async function createPartnerTables(_db: Db): Promise<void> {}
