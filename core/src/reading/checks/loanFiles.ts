import type { ConditionStatus } from "../../conditions/rules";
import type { Asked, Wants } from "../../conditions/wants";
import type { DocumentStatus, NoticeKind } from "../../documents/kinds";
import type { Application } from "../../loan/application/schema";
import type { Day } from "../../time/days";
import type { DocumentReading } from "../reading";

export interface LoanFile {
    id: string;
    conditionId: string | null;
    /** Its sender has yet to say which condition it answers. */
    unplaced: 0 | 1;
    notice: NoticeKind | null;
    status: DocumentStatus;
    /** Its age is judged on this day, so that a slow review does not make it old. */
    sentOn: Day;
    state: "waiting" | "done";
    fingerprint: string | null;
    reading: DocumentReading | null;
}

export interface ListedCondition extends Asked {
    id: string;
    status: ConditionStatus;
}

export interface WantingCondition extends ListedCondition {
    wants: Wants | null;
}

/** All that a file is held against. */
export interface LoanFiles {
    /** Null for a draft. */
    application: Application | null;
    /** Someone is being added, whom the application does not name yet. */
    isJoining: boolean;
    conditions: ListedCondition[];
    /** Oldest first. */
    files: LoanFile[];
    /** The conditions, or null for none, that have more files on the way. */
    arriving: (string | null)[];
}
