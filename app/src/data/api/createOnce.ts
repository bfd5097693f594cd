import { randomUUID } from "expo-crypto";
import { unlessGone } from "./errors";

interface Steps<Given, Made> {
    create: (given: Given, idempotencyKey: string) => Promise<Made>;
    /** Brings what an earlier try made in line with what is given now, or removes it and gives nothing. */
    correct: (made: Made, given: Given) => Promise<Made | undefined>;
}

/**
 * Makes one thing, whatever replies are lost. An earlier try may have gone through with other
 * values, so a later one finds that thing by the same key and corrects it.
 */
export function createOnce<Given, Made>({
    create,
    correct,
}: Steps<Given, Made>): (given: Given) => Promise<Made> {
    let key: string | undefined;
    return async function run(given): Promise<Made> {
        const isFirst = !key;
        const made = await create(given, (key ??= randomUUID()));
        const corrected = isFirst ? made : await correct(made, given).catch(unlessGone);
        key = undefined;
        return corrected ?? run(given);
    };
}
