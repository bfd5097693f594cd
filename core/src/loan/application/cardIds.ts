export const MOST_CARDS = 30;

type Tree = Record<string, unknown>;

function isCard(value: unknown): value is Tree {
    return isTree(value) && !Array.isArray(value);
}

export function isTree(value: unknown): value is Tree {
    return typeof value === "object" && value !== null;
}

/** A card's answers as text, without those that most cards share by being blank. */
function factsOf(value: unknown, path = ""): string[] {
    if (!isTree(value)) return value && path !== ".id" ? [`${path}=${value}`] : [];
    return Object.entries(value).flatMap(([key, inner]) => factsOf(inner, `${path}.${key}`));
}

function likeness(a: Tree, b: Tree): number {
    const [ours, theirs] = [factsOf(a), factsOf(b)];
    const shared = ours.filter((fact) => theirs.includes(fact)).length;
    return (shared + 0.01) / (Math.max(ours.length, theirs.length) + 0.01);
}

function identified(cards: Tree[], known: Tree[], newId: (index: number) => string): Tree[] {
    const ids = cards
        .map(({ id }) => (/^[\w-]{1,64}$/.test(`${id ?? ""}`) ? `${id}` : undefined))
        .map((id, index, all) => (all.indexOf(id) === index ? id : undefined));
    const pairs = cards.flatMap((card, index) =>
        ids[index]
            ? []
            : known.map((old) => ({ index, id: `${old.id}`, score: likeness(card, old) })),
    );
    for (const { index, id, score } of pairs.sort((a, b) => b.score - a.score))
        if (score >= 0.5 && !ids.includes(id)) ids[index] ??= id;
    return cards.map((card, index) => ({ ...card, id: ids[index] ?? newId(index) }));
}

/**
 * Gives every job, account, debt and other card an id. One that comes without takes that of the
 * `known` card that it most resembles, if at least half of their answers agree.
 */
export function withCardIds<Value>(
    value: Value,
    known: unknown,
    newId: (index: number) => string,
): Value {
    if (!isTree(value)) return value;
    if (Array.isArray(value)) {
        const isList = value.length <= MOST_CARDS && value.every(isCard);
        const old = Array.isArray(known) ? known.filter(isCard) : [];
        return isList ? (identified(value, old, newId) as Value) : value;
    }
    const entries = Object.entries(value).map(([key, inner]) => [
        key,
        withCardIds(inner, isTree(known) ? known[key] : undefined, newId),
    ]);
    return Object.fromEntries(entries);
}
