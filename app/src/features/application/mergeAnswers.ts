import { isTree } from "@mortgage/core/loan/application/cardIds";

type Card = { id: string };

export function same(a: unknown, b: unknown): boolean {
    if (!isTree(a) || !isTree(b)) return a === b;
    return Object.keys({ ...a, ...b }).every((key) => same(a[key], b[key]));
}

function isCardList(value: unknown): value is Card[] {
    return Array.isArray(value) && value.every(isTree);
}

/**
 * Both people's changes to `base`, by card id and field. Where both changed one answer, or one
 * changed what the other removed, the `winner`'s stands.
 */
export function mergeAnswers<Value>(
    base: unknown,
    mine: Value,
    theirs: unknown,
    winner: "mine" | "theirs" = "mine",
): Value {
    if (same(base, mine)) return theirs as Value;
    if (same(base, theirs)) return mine;
    if (isCardList(mine) && isCardList(theirs)) {
        const ids = new Set([...theirs, ...mine].map(({ id }) => id));
        const cardIn = (list: unknown, id: string): Card | undefined =>
            (list as Card[] | undefined)?.find((card) => card.id === id);
        return [...ids].flatMap(
            (id) =>
                mergeAnswers(cardIn(base, id), cardIn(mine, id), cardIn(theirs, id), winner) ?? [],
        ) as Value;
    }
    if (!isTree(mine) || !isTree(theirs) || Array.isArray(mine))
        return winner === "mine" ? mine : (theirs as Value);
    const entries = Object.keys({ ...theirs, ...mine }).map((key) => [
        key,
        mergeAnswers(isTree(base) ? base[key] : undefined, mine[key], theirs[key], winner),
    ]);
    return Object.fromEntries(entries.filter(([, answer]) => answer !== undefined));
}
