import type { LimitKind } from "@mortgage/core/finance/programs/loanLimits";

export interface CountyLimitRow {
    state: string;
    county: string;
    kind: LimitKind;
    year: number;
    /** As HUD writes it: in capitals, and cut at 15 letters. */
    name: string;
    /** A JSON list for one to four units, as the file gave them. */
    centsByUnits: string;
}

declare module "../platform/database/types" {
    interface Tables {
        countyLimits: CountyLimitRow;
    }
}
