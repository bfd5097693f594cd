import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import {
    describeApplication,
    summaryRows,
    type Row,
    type Section,
} from "@mortgage/core/loan/application/describe";
import type { Application } from "@mortgage/core/loan/application/schema";

/** An application written out, with whole SSNs. A reply's schema leaves those out. */
export interface WrittenCopy {
    summary: Row[];
    sections: Section[];
}

export function writeOut(application: Application, sheet: RateSheet | null): WrittenCopy {
    return {
        summary: summaryRows(application, sheet),
        sections: describeApplication(application, true),
    };
}
