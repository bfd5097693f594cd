/**
 * The highest whole number from `low` to `high` that passes, or `low - 1` if none does. Every
 * number below one that passes must pass too.
 */
export function highestPassing(
    low: number,
    high: number,
    passes: (value: number) => boolean,
): number {
    let passing = low - 1;
    let failing = high + 1;
    while (failing - passing > 1) {
        const middle = Math.floor((passing + failing) / 2);
        if (passes(middle)) passing = middle;
        else failing = middle;
    }
    return passing;
}
