import {
    describeApplication,
    type Row,
    type Section,
} from "@mortgage/core/loan/application/describe";
import type { Application } from "@mortgage/core/loan/application/schema";
import { qualify, type Setting } from "@mortgage/core/loan/qualifying/qualify";
import { summaryRows } from "@mortgage/core/loan/qualifying/summaryRows";

/** An application written out, with whole SSNs. A reply's schema leaves those out. */
export interface WrittenCopy {
    summary: Row[];
    sections: Section[];
}

export function writeOut(
    application: Application,
    setting: Setting,
    knowsRate = true,
): WrittenCopy {
    return {
        summary: summaryRows(qualify(application, setting), knowsRate ? setting.sheet : null),
        sections: describeApplication(application, true),
    };
}
