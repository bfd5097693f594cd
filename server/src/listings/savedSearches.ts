import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import type { SavedSearch } from "@mortgage/core/api/listings";
import { toDollars } from "@mortgage/core/finance/money/cents";
import { isSameSearch, type Criteria } from "@mortgage/core/listings/search";
import { tell } from "../events/publish";
import type { Ctx, UserTx } from "../http/call";
import { mapPage, newestFirst } from "../platform/database/paging";
import { flag } from "../platform/database/types";
import { conflict, notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import { toFilter } from "./search";
import type { SavedSearchRow } from "./tables";

/** One page, so that the app has them all from one call. */
const MOST_SEARCHES = PAGE_SIZE;

export function presentSearch(row: SavedSearchRow): SavedSearch {
    return {
        ...row,
        minPrice: row.minPrice && toDollars(row.minPrice),
        maxPrice: row.maxPrice && toDollars(row.maxPrice),
        alerts: row.alerts === 1,
    };
}

export async function listSearches({ db, user }: Ctx, cursor?: string): Promise<Page<SavedSearch>> {
    const own = db.selectFrom("savedSearches").selectAll().where("ownerId", "=", user.id);
    return mapPage(await newestFirst(own, "id", cursor), presentSearch);
}

export async function saveSearch(
    tx: UserTx,
    input: Criteria & { alerts: boolean },
): Promise<SavedSearch> {
    const { items } = await listSearches(tx);
    const same = items.find((search) => isSameSearch(search, input));
    if (same) return setAlerts(tx, same.id, input.alerts);
    if (items.length >= MOST_SEARCHES) {
        throw conflict(
            "too_many_searches",
            `You can keep ${MOST_SEARCHES} searches. Delete one first.`,
        );
    }
    const row = {
        ...toFilter(input),
        id: newId(),
        ownerId: tx.user.id,
        alerts: flag(input.alerts),
        newMatches: 0,
    };
    await tx.db.insertInto("savedSearches").values(row).execute();
    await tell(tx, [row.ownerId], "searchesChanged", {});
    return presentSearch(row);
}

export async function setAlerts(tx: UserTx, id: string, alerts: boolean): Promise<SavedSearch> {
    const { db, user } = tx;
    await tell(tx, [user.id], "searchesChanged", {});
    const row = await db
        .updateTable("savedSearches")
        .set({ alerts: flag(alerts) })
        .where("id", "=", id)
        .where("ownerId", "=", user.id)
        .returningAll()
        .executeTakeFirstOrThrow(() => notFound("saved search"));
    return presentSearch(row);
}

export async function deleteSearch(tx: UserTx, id: string): Promise<void> {
    const { db, user } = tx;
    await tell(tx, [user.id], "searchesChanged", {});
    await db
        .deleteFrom("savedSearches")
        .where("id", "=", id)
        .where("ownerId", "=", user.id)
        .returning("id")
        .executeTakeFirstOrThrow(() => notFound("saved search"));
}
