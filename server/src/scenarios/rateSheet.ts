import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { Db } from "../platform/database/types";
import { readFact, writeFact } from "../platform/facts";

export async function loadRateSheet(db: Db): Promise<RateSheet> {
    return (await readFact<RateSheet>(db, "rateSheet")) ?? EXAMPLE_RATE_SHEET;
}

export function saveRateSheet(db: Db, sheet: RateSheet): Promise<void> {
    return writeFact(db, "rateSheet", sheet);
}
