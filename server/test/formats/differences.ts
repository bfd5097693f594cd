const keyOf = (item: any): string | undefined => item?.id ?? item?.loanId;

/**
 * Where today's answer no longer says what an older one did, as `path: then → now`. A new field is
 * no difference. The items of a list go by their ids, where each has its own.
 */
export function differences(then: any, now: any, path = ""): string[] {
    const changed = (from: unknown, to: unknown): string[] =>
        JSON.stringify(from) === JSON.stringify(to)
            ? []
            : [`${path}: ${JSON.stringify(from)} → ${JSON.stringify(to)}`];
    if (!then || !now || typeof then !== "object") return changed(then, now);

    const [old, present] = [then, now].map((list) => (Array.isArray(list) ? list.map(keyOf) : []));
    if (
        Array.isArray(then) &&
        [...old, ...present].every(Boolean) &&
        new Set(old).size === old.length
    ) {
        const both = old.filter((key) => present.includes(key));
        const isInOrder = String(both) === String(present.filter((key) => both.includes(key)));
        return [
            ...old.filter((key) => !both.includes(key)).map((key) => `${path}: lost ${key}`),
            ...present.filter((key) => !both.includes(key)).map((key) => `${path}: gained ${key}`),
            ...(isInOrder ? [] : [`${path}: in another order`]),
            ...both.flatMap((key) =>
                differences(then[old.indexOf(key)], now[present.indexOf(key)], `${path}/${key}`),
            ),
        ];
    }
    if (Array.isArray(then) && then.length !== now.length) return changed(then, now);
    return Object.keys(then).flatMap((name) =>
        differences(then[name], now[name], path ? `${path}/${name}` : name),
    );
}
