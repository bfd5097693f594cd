import type { Received } from "@mortgage/core/api/routes";
import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { loanLimitsChanged } from "../loanLimits/changed";
import { broadcast, EVERYONE } from "../events/publish";
import type { Db } from "../platform/database/types";
import { conflict } from "../platform/errors";
import type { Tx } from "../platform/services";
import { lockValue, readValue, writeValue } from "../platform/storedValues";

export async function loadRateSheet(db: Db): Promise<RateSheet> {
    return (await readValue<RateSheet>(db, "rateSheet")) ?? EXAMPLE_RATE_SHEET;
}

export async function publishRateSheet(
    tx: Tx,
    { baseRevision, ...figures }: Received<"PUT /rate-sheet", "body">,
): Promise<RateSheet> {
    const { revision = 0 } = await lockValue<{ revision?: number }>(tx.db, "rateSheet", {});
    if ((baseRevision ?? revision) !== revision)
        throw conflict("changed", "The rate sheet has been changed since you opened it.");
    const sheet = { ...figures, updatedAt: tx.now(), revision: revision + 1 };
    await writeValue(tx.db, "rateSheet", sheet);
    await loanLimitsChanged(tx);
    await broadcast(tx, EVERYONE, "ratesPublished", {});
    return sheet;
}
