import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import type { Db } from "../platform/database/types";
import { readValue, writeValue } from "../platform/storedValues";

export async function loadRateSheet(db: Db): Promise<RateSheet> {
    return (await readValue<RateSheet>(db, "rateSheet")) ?? EXAMPLE_RATE_SHEET;
}

export function saveRateSheet(db: Db, sheet: RateSheet): Promise<void> {
    return writeValue(db, "rateSheet", sheet);
}
