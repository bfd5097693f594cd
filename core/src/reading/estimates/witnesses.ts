import { total } from "../../finance/money/cents";
import type { Sighting } from "./lines";

/** Below this, OCR now and then gives a wrong digit. */
const CLEAR = 0.92;
/** Two sightings below this may be the same misreading twice. */
const LEGIBLE = 0.7;

type Maybe<Value> = Value | null | undefined;

export function isClear({ confidence }: Pick<Sighting, "confidence">): boolean {
    return confidence >= CLEAR;
}

/** Null unless every part is known. */
export function sumOf(parts: Maybe<number>[]): number | null {
    return parts.every((part) => typeof part === "number") ? total(parts) : null;
}

/** The value that was seen twice, or seen once and also worked out from other figures. */
export function confirmed(seen: Maybe<Sighting>[], worked: Maybe<number>[] = []): number | null {
    const all = seen.filter((each) => !!each);
    const values = [...new Set(all.map(({ value }) => value))].filter((value) => {
        const same = all.filter((each) => each.value === value);
        return (
            worked.includes(value) ||
            (same.length > 1 && same.some(({ confidence }) => confidence >= LEGIBLE))
        );
    });
    return values.length === 1 ? values[0] : null;
}

/** A PDF's own text needs no second witness, unless the form contradicts it. OCR's always does. */
export function settled(seen: Maybe<Sighting>[], worked: Maybe<number>[] = []): number | null {
    const all = seen.filter((each) => !!each);
    const [first] = all;
    const isPlain = first?.confidence === 1 && all.every(({ value }) => value === first.value);
    return isPlain ? first.value : confirmed(all, worked);
}

/** For a figure that is printed once and follows from no other. */
export function alone(seen: Maybe<Sighting>): number | null {
    return seen && isClear(seen) ? seen.value : null;
}
