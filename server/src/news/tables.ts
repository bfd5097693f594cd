import type { Db } from "../platform/database/types";

export async function createNewsTables(_db: Db): Promise<void> {}
