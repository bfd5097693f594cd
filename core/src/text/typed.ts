import type { z } from "zod";

/** The checked values, or the first message for each field at fault, by its dotted path. */
export type Checked<Output> =
    { data: Output; problems?: undefined } | { data?: undefined; problems: Record<string, string> };

export function valueAt(values: unknown, path: readonly PropertyKey[]): unknown {
    return path.reduce((inner, key) => (inner as Record<PropertyKey, unknown>)?.[key], values);
}

/** A copy with one value set, or removed if undefined. The groups above it are made either way. */
export function withValueAt<Values>(
    values: Values,
    [key, ...rest]: string[],
    value: unknown,
): Values {
    const inner = rest.length > 0 ? withValueAt(valueAt(values, [key]), rest, value) : value;
    if (Array.isArray(values))
        return values.map((item, index) => (String(index) === key ? inner : item)) as Values;
    const changed: Record<string, unknown> = { ...values, [key]: inner };
    if (inner === undefined) delete changed[key];
    return changed as Values;
}

function without(values: unknown, paths: Set<string>, path: string[] = []): unknown {
    if (paths.has(path.join("."))) return undefined;
    if (typeof values !== "object" || values === null) return values;
    const entries = Object.entries(values).map(
        ([key, inner]) => [key, without(inner, paths, [...path, key])] as const,
    );
    return Array.isArray(values)
        ? entries.map(([, inner]) => inner)
        : Object.fromEntries(entries.filter(([, inner]) => inner !== undefined));
}

/**
 * Checks a form's values against the schema that the server uses. A field holds its value, or the
 * text itself while that is unreadable, or null or "" while it is blank. A blank that the schema
 * does not take as it is counts as left out, so `.optional()` and `.default()` work too.
 */
export function checkTyped<Schema extends z.ZodType>(
    schema: Schema,
    values: unknown,
): Checked<z.output<Schema>> {
    const asTyped = schema.safeParse(values);
    if (asTyped.success) return { data: asTyped.data };

    const blanks = new Set<string>();
    const emptyTextProblems = new Map<string, string>();
    for (const { path, message } of asTyped.error.issues) {
        const value = valueAt(values, path);
        const name = path.join(".");
        if (value === "" && !blanks.has(name)) emptyTextProblems.set(name, message);
        if (value === "" || value === null) blanks.add(name);
    }
    const result = blanks.size > 0 ? schema.safeParse(without(values, blanks)) : asTyped;
    if (result.success) return { data: result.data };

    const problems: Record<string, string> = {};
    for (const { path, message } of result.error.issues) {
        const name = path.join(".");
        problems[name] ??= emptyTextProblems.get(name) ?? message;
    }
    return { problems };
}
