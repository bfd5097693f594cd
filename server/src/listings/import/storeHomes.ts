import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import { broadcast, EVERYONE } from "../../events/publish";
import { batches } from "../../platform/database/paging";
import { newId } from "../../platform/ids";
import { transact, type Services } from "../../platform/services";
import { announceMatches, countMatches, watchSearches, type Change } from "../alerts";
import type { Home, ListingRow } from "../tables";
import type { ListingsFile } from "./readListings";

/** SQLite has one writer. The running server gets its turn between these short transactions. */
const HOMES_PER_WRITE = 500;
const PAUSE_MS = 4;

export interface Stored {
    added: number;
    updated: number;
    unchanged: number;
    removed: number;
    alerts: number;
}

export async function storeHomes(
    services: Services,
    { homes, withdrawn }: Pick<ListingsFile, "homes" | "withdrawn">,
    onProgress?: (done: number) => void,
): Promise<Stored> {
    const stored = { added: 0, updated: 0, unchanged: 0, removed: 0 };
    for (const keys of batches(withdrawn, HOMES_PER_WRITE)) {
        const gone = await services.db
            .deleteFrom("listings")
            .where("sourceKey", "in", keys)
            .executeTakeFirst();
        stored.removed += Number(gone.numDeletedRows);
        await pause(PAUSE_MS);
    }

    const newMatchesIn = await watchSearches(services, homes);
    for (const batch of batches(homes, HOMES_PER_WRITE)) {
        const changes = await changesIn(services, batch);
        if (changes.length > 0) await write(services, changes, newMatchesIn(changes));
        for (const { before } of changes) stored[before ? "updated" : "added"]++;
        stored.unchanged += batch.length - changes.length;
        onProgress?.(stored.added + stored.updated + stored.unchanged);
    }
    if (stored.added + stored.updated + stored.removed > 0)
        await transact(services, (tx) => broadcast(tx, EVERYONE, "listingsChanged", {}));
    return { ...stored, alerts: await announceMatches(services) };
}

async function changesIn({ db }: Services, homes: Home[]): Promise<Change[]> {
    const keys = homes.map((home) => home.sourceKey);
    const rows = await db
        .selectFrom("listings")
        .selectAll()
        .where("sourceKey", "in", keys)
        .execute();
    const earlier = new Map(rows.map((row) => [row.sourceKey, row]));
    const columns = Object.keys(homes[0]) as (keyof Home)[];
    return homes
        .map((after) => ({ before: earlier.get(after.sourceKey), after }))
        .filter(({ before, after }) =>
            columns.some((column) => before?.[column] !== after[column]),
        );
}

function rowOf({ before, after }: Change, id: string, now: string): ListingRow {
    const isCut = before && after.price < before.price;
    const same = before?.price === after.price ? before : undefined;
    return {
        id,
        listedAt: before ? before.listedAt : now,
        formerPrice: isCut ? before.price : (same?.formerPrice ?? null),
        priceCutAt: isCut ? now : (same?.priceCutAt ?? null),
        updatedAt: now,
        ...after,
    };
}

async function write(
    services: Services,
    changes: Change[],
    matches: Map<string, number>,
): Promise<void> {
    const batchId = newId();
    const idAt = (index: number): string => batchId + String(index).padStart(3, "0");
    const updatedAt = services.now();
    const rows = changes.map((change, index) => rowOf(change, idAt(index), updatedAt));
    const replaced = Object.keys(rows[0]).filter((column) => column !== "id");
    const upsert = services.db
        .insertInto("listings")
        .values(rows)
        .onConflict((clash) =>
            clash
                .column("sourceKey")
                .doUpdateSet(
                    Object.fromEntries(
                        replaced.map((column) => [column, sql.ref(`excluded.${column}`)]),
                    ),
                ),
        )
        .compile();
    await transact(services, async (tx) => {
        await tx.db.executeQuery(upsert);
        await countMatches(tx, matches);
    });
    await pause(PAUSE_MS);
}
