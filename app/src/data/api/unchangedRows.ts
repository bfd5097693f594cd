import type { Page } from "@mortgage/core/api/fields";
import { type InfiniteData, replaceEqualDeep } from "@tanstack/react-query";

type Pages = InfiniteData<Page<{ id?: string }>>;

/**
 * Keeps the very object of each row that a reload left unchanged, so that it is not drawn again.
 * React Query's own way goes by position, and one new row at the top moves them all.
 */
export function keepUnchangedRows(before: unknown, after: unknown): unknown {
    if (!before) return after;
    if (replaceEqualDeep(before, after) === before) return before;
    const rows = (before as Pages).pages.flatMap(({ items }) => items);
    const known = new Map(rows.map((row) => [row.id, row]));
    const { pages, pageParams } = after as Pages;
    return {
        pageParams,
        pages: pages.map((page) => ({
            ...page,
            items: page.items.map((row) => replaceEqualDeep(known.get(row.id), row)),
        })),
    };
}
