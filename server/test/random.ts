import fc from "fast-check";

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number) {
    let batch: number[] = [];
    return () => {
        if (batch.length === 0)
            batch = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed: seed++, numRuns: 1000 });
        return batch.pop()! / 2 ** 30;
    };
}
