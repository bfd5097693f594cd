import { withCardIds } from "./cardIds";

export type StepPayload = Record<string, unknown>;

export interface StepAnswers {
    step: number;
    payload: StepPayload;
    /** Of the payload's shape. With none it is of the first. */
    version?: number;
}

/**
 * The first takes answers from version 1 to 2, and so on. A released one never changes. Each must
 * leave newer answers alone, since a program may send back what it read and name no version.
 */
const UPGRADES: ((payload: StepPayload, step: number) => StepPayload)[] = [
    (payload) => withCardIds(payload, undefined, (index) => `card-${index + 1}`),
];

export const ANSWERS_VERSION = UPGRADES.length + 1;

/** A step in today's shape, wherever it was stored or sent. */
export function upgraded<Saved extends StepAnswers>(saved: Saved): Saved & { version: number } {
    const { step, version = 1 } = saved;
    const payload = UPGRADES.slice(version - 1).reduce((old, up) => up(old, step), saved.payload);
    return { ...saved, payload, version: Math.max(version, ANSWERS_VERSION) };
}
