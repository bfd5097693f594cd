import { placeWords, plainName } from "@mortgage/core/listings/places";
import { STATES } from "@mortgage/core/loan/application/places/states";
import { folded } from "@mortgage/core/text/folding";
import { sql } from "kysely";
import { addressKey } from "../listings/import/readHome";
import { batchesOf, type OldDb, type OldRow } from "./loanRecord/rows";

/** The words of a list that release 0.1.0 made, less those that these texts account for. */
function wordsBeyond(stored: string, ...texts: string[]): string {
    const known = plainName(texts.join(" ")).split(" ");
    const words = new Set(plainName(stored).split(" "));
    return [...words].filter((word) => !known.includes(word)).join(" ");
}

/** Release 0.1.0 kept a neighborhood only among the words, and a hidden address only in the key. */
function reworded(row: OldRow): { sourceKey: string; town: string; words: string } {
    const { city, state, zip } = row;
    const address = row.address === "Address on request" ? "" : row.address;
    const code = /@(\w*) $/.exec(row.words)?.[1].toUpperCase() ?? "";
    const town = [city, state, code, STATES[code], zip];
    const neighborhood = wordsBeyond(row.words, address, ...town);
    const oldKey = /^address:(.*)/.exec(row.sourceKey)?.[1];
    return {
        sourceKey: oldKey
            ? addressKey(address || wordsBeyond(oldKey, ...town), city, state, zip)
            : row.sourceKey,
        ...placeWords({ address, city, state, zip, neighborhood }),
    };
}

async function rewordListings(db: OldDb): Promise<void> {
    const keys = new Set<string>();
    for await (const rows of batchesOf(db, "listings")) {
        const changed = rows.map((row) => {
            const { sourceKey, ...place } = reworded(row);
            // One home may have been stored under two spellings.
            const isTaken = keys.has(sourceKey);
            keys.add(sourceKey);
            return { ...row, ...place, sourceKey: isTaken ? `twin:${row.id}` : sourceKey };
        });
        await db
            .deleteFrom("listings")
            .where("id", ">=", rows[0].id)
            .where("id", "<=", rows[rows.length - 1].id)
            .execute();
        await db.insertInto("listings").values(changed).execute();
    }
}

export async function refoldNames(db: OldDb): Promise<void> {
    for await (const rows of batchesOf(db, "loanMembers")) {
        for (const { id, searchName: old } of rows) {
            const searchName = folded(old);
            if (searchName !== old)
                await db
                    .updateTable("loanMembers")
                    .set({ searchName })
                    .where("id", "=", id)
                    .execute();
        }
    }
}

const NEW_SHAPE = [
    `alter table listings add column town text not null default ''`,
    `alter table listings add column "listedAt" text`,
    `alter table listings add column "formerPrice" bigint`,
    `alter table listings add column "priceCutAt" text`,
    `create index "listingsByTown" on listings (town)`,
    `create table "listingPhotos" (id text primary key, "listingId" text not null, url text not null,
        "storageKey" text, "retryAt" text not null)`,
    `create index "mailByExpiry" on mail ("expiresAt")`,
];

export async function rewordPlacesAndNames(db: OldDb): Promise<void> {
    for (const statement of NEW_SHAPE) await sql.raw(statement).execute(db);
    await rewordListings(db);
    await refoldNames(db);
}
