import type { Db } from "../../platform/database/types";

export async function createListingTables({ schema }: Db): Promise<void> {
    await schema
        .createTable("listings")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("sourceKey", "text", (c) => c.notNull().unique())
        .addColumn("address", "text", (c) => c.notNull())
        .addColumn("city", "text", (c) => c.notNull())
        .addColumn("state", "text", (c) => c.notNull())
        .addColumn("zip", "text", (c) => c.notNull())
        .addColumn("words", "text", (c) => c.notNull())
        .addColumn("price", "bigint", (c) => c.notNull())
        .addColumn("beds", "integer", (c) => c.notNull())
        .addColumn("baths", "double precision", (c) => c.notNull())
        .addColumn("sqft", "integer")
        .addColumn("type", "text", (c) => c.notNull())
        .addColumn("photoUrl", "text", (c) => c.notNull())
        .addColumn("status", "text", (c) => c.notNull())
        .addColumn("updatedAt", "text", (c) => c.notNull())
        .execute();
    // It holds everything that a search tests, so a search that finds little never reads the table.
    await schema
        .createIndex("listingsToSearch")
        .on("listings")
        .columns(["id", "price", "beds", "type", "words"])
        .execute();
    await schema
        .createTable("savedSearches")
        .addColumn("id", "text", (c) => c.primaryKey())
        .addColumn("ownerId", "text", (c) => c.notNull().references("users.id").onDelete("cascade"))
        .addColumn("location", "text", (c) => c.notNull())
        .addColumn("minPrice", "bigint")
        .addColumn("maxPrice", "bigint")
        .addColumn("minBeds", "integer")
        .addColumn("type", "text", (c) => c.notNull())
        .addColumn("alerts", "integer", (c) => c.notNull())
        .addColumn("newMatches", "integer", (c) => c.notNull())
        .execute();
    await schema
        .createIndex("savedSearchesByOwner")
        .on("savedSearches")
        .columns(["ownerId", "id"])
        .execute();
}
