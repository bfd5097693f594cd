import { locationTerms } from "@mortgage/core/listings/places";
import { describeSearch } from "@mortgage/core/listings/search";
import { tell } from "../events/publish";
import { batches } from "../platform/database/paging";
import { locksRows, transact, type Services, type Tx } from "../platform/services";
import { presentSearch } from "./savedSearches";
import { matcherFor } from "./search";
import type { Home } from "./tables";

export interface Change {
    before?: Home;
    after: Home;
}

const SEARCHES_PER_WRITE = 200;

/**
 * Gives a function that counts, by saved search, the homes that match now and did not before: new
 * ones, and those whose price fell into range. A home that already matched is not news.
 */
export async function watchSearches({
    db,
}: Services): Promise<(changes: Change[]) => Map<string, number>> {
    const rows = await db.selectFrom("savedSearches").selectAll().where("alerts", "=", 1).execute();
    const searches = rows.map((row) => ({
        id: row.id,
        matches: matcherFor(row),
        place: locationTerms(row.location)[0] ?? "",
    }));
    return (changes) => {
        // Many searches name the same town, so each town is looked for once.
        const byPlace = new Map<string, Change[]>();
        const counts = new Map<string, number>();
        for (const { id, matches, place } of searches) {
            const there =
                byPlace.get(place) ?? changes.filter(({ after }) => after.words.includes(place));
            byPlace.set(place, there);
            const fresh = there.filter(
                ({ before, after }) => matches(after) && !(before && matches(before)),
            );
            if (fresh.length > 0) counts.set(id, fresh.length);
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
            for (const row of rows.filter(({ alerts, newMatches }) => alerts && newMatches > 0)) {
                const matches = {
                    count: row.newMatches,
                    search: describeSearch(presentSearch(row)),
                };
                await tell(tx, [row.ownerId], "homesMatched", matches, row.id);
                sent++;
            }
        });
    }
    return sent;
}
