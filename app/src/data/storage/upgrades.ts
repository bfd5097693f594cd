export const READ_FAILED = "This phone couldn't open what the app saved on it.";

/** Each step takes a value of the version that it is listed under, and gives one of the next. */
export type Upgrades = Record<number, ((old: never) => unknown) | undefined>;

/** Throws for a version that is newer than the app's, or that no step leads from. */
export function upgrade<Value>(
    value: unknown,
    from: number,
    to: number,
    upgrades: Upgrades = {},
): Value {
    if (from === to) return value as Value;
    const step = from < to && upgrades[from];
    if (!step) throw new Error(READ_FAILED);
    return upgrade(step(value as never), from + 1, to, upgrades);
}
