import type { Application } from "./schema";
import { type StepAnswers, upgraded } from "./upgrades";

export const STEPS = [1, 2, 3, 4, 5, 6] as const;
export type Step = (typeof STEPS)[number];

/** The part of the application that each step's payload is. */
export const STEP_KEYS = {
    1: "property",
    2: "people",
    3: "income",
    4: "assets",
    5: "debts",
    6: "statements",
} as const satisfies Record<Step, keyof Application>;

export const STEP_NAMES: Record<Step, string> = {
    1: "Property and purpose",
    2: "Borrower details",
    3: "Income",
    4: "Assets",
    5: "Debts",
    6: "Declarations and consent",
};

export const WHO = ["borrower", "coBorrower"] as const;
export type Who = (typeof WHO)[number];

type KeysOfAny<Union> = Union extends unknown ? keyof Union : never;
type ValueInAny<Union, Key> = Union extends unknown
    ? Key extends keyof Union
        ? Union[Key]
        : never
    : never;

/** Answers on the way: any may be missing, and a number may still be the text being typed. */
export type Draft<Value> = [NonNullable<Value>] extends [(infer Item)[]]
    ? Draft<Item>[]
    : [NonNullable<Value>] extends [object]
      ? | { [Key in KeysOfAny<NonNullable<Value>>]?: Draft<ValueInAny<Value, Key>> }
        | Extract<Value, null>
      : Value extends number
        ? number | string
        : Value;

export type ApplicationDraft = Draft<Application>;
export type { StepPayload } from "./upgrades";

/** Stored steps, of whatever version, as today's answers. */
export function draftFrom(steps: readonly (StepAnswers & { step: Step })[]): ApplicationDraft {
    return Object.fromEntries(steps.map((each) => [STEP_KEYS[each.step], upgraded(each).payload]));
}

export function upgradedAnswers(answers: ApplicationDraft, version: number): ApplicationDraft {
    return draftFrom(
        STEPS.flatMap((step) => {
            const payload = answers[STEP_KEYS[step]];
            return payload ? { step, version, payload } : [];
        }),
    );
}

export function applicantKeys(draft: ApplicationDraft): readonly Who[] {
    return draft.people?.coBorrower ? WHO : ["borrower"];
}
