import { isAt, plainName, readLocation } from "@mortgage/core/listings/places";
import { describeSearch } from "@mortgage/core/listings/search";
import { aboutToBeReplaced, tell } from "../events/publish";
import { batches } from "../platform/database/paging";
import { locksRows, transact, type Services, type Tx } from "../platform/services";
import { presentSearch } from "./savedSearches";
import { fitsFilter } from "./search";
import type { Home, ListingRow, SavedSearchRow } from "./tables";

export interface Change {
    before?: ListingRow;
    after: Home;
}

const SEARCHES_PER_WRITE = 200;

/**
 * Gives a function that counts, by saved search, the homes that match now and did not before: new
 * ones, and those whose price fell into range. A home that already matched is not news.
 */
export async function watchSearches(
    { db }: Services,
    incoming: Home[],
): Promise<(changes: Change[]) => Map<string, number>> {
    const rows = await db.selectFrom("savedSearches").selectAll().where("alerts", "=", 1).execute();
    const stored = await db.selectFrom("listings").select("town").distinct().execute();
    const towns = new Set([...stored, ...incoming].map(({ town }) => town));
    // Many searches name the same place, so each place is looked for once.
    const places = new Map<string, { readings: string[][]; searches: SavedSearchRow[] }>();
    for (const row of rows) {
        const readings = readLocation(row.location, towns.has(plainName(row.location)));
        const key = JSON.stringify(readings);
        if (!places.has(key)) places.set(key, { readings, searches: [] });
        places.get(key)!.searches.push(row);
    }
    return (changes) => {
        const counts = new Map<string, number>();
        for (const { readings, searches } of places.values()) {
            const there = changes.filter(({ after }) => isAt(after.words, readings));
            for (const search of searches) {
                const fresh = there.filter(
                    ({ before, after }) =>
                        fitsFilter(after, search) &&
                        !(before && fitsFilter(before, search) && isAt(before.words, readings)),
                );
                if (fresh.length > 0) counts.set(search.id, fresh.length);
            }
        }
        return counts;
    };
}

export async function countMatches({ db }: Tx, counts: Map<string, number>): Promise<void> {
    for (const count of new Set(counts.values())) {
        for (const ids of batches([...counts.keys()].filter((id) => counts.get(id) === count))) {
            await db
                .updateTable("savedSearches")
                .set((eb) => ({ newMatches: eb("newMatches", "+", count) }))
                .where("id", "in", ids)
                .execute();
        }
    }
}

/** Sends one notification for each search with new matches, and returns how many it sent. */
export async function announceMatches(services: Services): Promise<number> {
    const waiting = await services.db
        .selectFrom("savedSearches")
        .select("id")
        .where("newMatches", ">", 0)
        .orderBy("id")
        .execute();
    let sent = 0;
    for (const ids of batches(
        waiting.map(({ id }) => id),
        SEARCHES_PER_WRITE,
    )) {
        await transact(services, async (tx) => {
            const rows = await tx.db
                .selectFrom("savedSearches")
                .selectAll()
                .where("id", "in", ids)
                .$if(locksRows(tx), (query) => query.forUpdate())
                .execute();
            await tx.db
                .updateTable("savedSearches")
                .set({ newMatches: 0 })
                .where("id", "in", ids)
                .execute();
            const unread = await aboutToBeReplaced(tx, "homesMatched", ids);
            for (const row of rows.filter(({ alerts, newMatches }) => alerts && newMatches > 0)) {
                const matches = {
                    count: row.newMatches + (unread.get(row.id)?.count ?? 0),
                    search: describeSearch(presentSearch(row)),
                };
                await tell(tx, [row.ownerId], "homesMatched", matches, row.id);
                sent++;
            }
        });
    }
    return sent;
}
