import { ADDED_PART_EVENTS } from "./addedPart";
import { CLOSING_EVENTS } from "./closing";
import { CO_BORROWER_EVENTS } from "./coBorrower";
import { CONTRACT_EVENTS } from "./contracts";
import { STAFF_EVENTS } from "./staff";
import { GENERAL_EVENTS } from "./general";
import { JOINT_DRAFT_EVENTS } from "./jointDraft";
import { LETTER_EVENTS } from "./letters";
import { PAPERLESS_EVENTS } from "./paperless";
import { PAPERWORK_EVENTS } from "./paperwork";
import { PEOPLE_EVENTS } from "./people";
import { PROGRESS_EVENTS } from "./progress";
import { FINDING_EVENTS } from "./findings";
import type { EventRule } from "./rule";
import { SIGNING_EVENTS } from "./signing";
import { TEAM_EVENTS } from "./team";
import { TERMS_EVENTS } from "./terms";

/**
 * Every kind of change: who learns of it, who is notified and in what words, and what goes stale.
 * A type and the shape of its data are stored, so neither changes once it is released.
 */
const EVENTS = {
    ...PROGRESS_EVENTS,
    ...JOINT_DRAFT_EVENTS,
    ...PAPERWORK_EVENTS,
    ...SIGNING_EVENTS,
    ...PAPERLESS_EVENTS,
    ...FINDING_EVENTS,
    ...STAFF_EVENTS,
    ...LETTER_EVENTS,
    ...CONTRACT_EVENTS,
    ...CLOSING_EVENTS,
    ...PEOPLE_EVENTS,
    ...TEAM_EVENTS,
    ...CO_BORROWER_EVENTS,
    ...ADDED_PART_EVENTS,
    ...TERMS_EVENTS,
    ...GENERAL_EVENTS,
};

export type EventType = keyof typeof EVENTS;
export type EventData<Type extends EventType> =
    (typeof EVENTS)[Type] extends EventRule<infer Data> ? Data & object : never;

export function ruleOf(type: EventType): EventRule<object> {
    return EVENTS[type] as EventRule<object>;
}

export const HISTORY_TYPES = (Object.keys(EVENTS) as EventType[]).filter(
    (type) => ruleOf(type).history,
);
