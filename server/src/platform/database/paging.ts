import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import type { SelectQueryBuilder, StringReference } from "kysely";

/** A page from rows that were asked for with a limit of `PAGE_SIZE + 1`. */
export function toPage<Row>(rows: Row[], cursorOf: (last: Row) => string): Page<Row> {
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextCursor: rows.length > PAGE_SIZE ? cursorOf(items[PAGE_SIZE - 1]) : null };
}

/** One page of a query, newest first by its id column. */
export async function newestFirst<DB, Table extends keyof DB, Row extends { id: string }>(
    query: SelectQueryBuilder<DB, Table, Row>,
    idColumn: StringReference<DB, Table>,
    cursor: string | undefined,
): Promise<Page<Row>> {
    const rest = cursor ? query.where(idColumn, "<", cursor as never) : query;
    const rows = await rest
        .orderBy(idColumn, "desc")
        .limit(PAGE_SIZE + 1)
        .execute();
    return toPage(rows, (last) => last.id);
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
    return { items: page.items.map(present), nextCursor: page.nextCursor };
}

/** Splits a list so that one statement stays under the engines' limits on parameters. */
export function* batches<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
    for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
