import { hashKey } from "@tanstack/react-query";
import { differingFrom, type FilledIn } from "./hooks/useFilledIn";
import type { CalculatorDraft } from "./storage/calculatorDrafts";

/** Each calculator's first field. */
const BEGUN_WITH = ["amount", "balance", "income", "price"];

/** What the user put in, without what the calculator filled in. */
export function draftOf(values: object, filledIn: FilledIn, typed: Set<string>): CalculatorDraft {
    const own = Object.entries(values).filter(([name]) => typed.has(name) || !(name in filledIn));
    return JSON.parse(JSON.stringify({ ...Object.fromEntries(own), typed: [...typed] }));
}

/** The reverse of `draftOf`. */
export function fillIn({ typed = [], ...values }: CalculatorDraft, filledIn: FilledIn): object {
    const following = Object.entries(filledIn).filter(([name]) => !typed.includes(name));
    return { ...values, ...Object.fromEntries(following) };
}

/** A begun draft that doesn't name what was typed takes any figure for typed that no known sheet gave. */
export function typedIn(draft: CalculatorDraft, filledIn: FilledIn, examples: FilledIn): string[] {
    if (draft.typed) return draft.typed;
    if (!BEGUN_WITH.some((name) => (draft as FilledIn)[name])) return [];
    const notExamples = differingFrom(draft, examples);
    return differingFrom(draft, filledIn).filter(
        (name) => name in draft && notExamples.includes(name),
    );
}

/** The same text for the same figures, in any order, however a blank is held. */
export function fingerprint(values: unknown): string {
    const blanks: unknown[] = [null, "", false];
    const filled = JSON.stringify([values], (_, value) =>
        blanks.includes(value) ? undefined : value,
    );
    return hashKey(JSON.parse(filled));
}
