import type { Db } from "../platform/database/types";

export function createCountyLimits({ schema }: Db): Promise<void> {
    return schema
        .createTable("countyLimits")
        .addColumn("state", "text", (c) => c.notNull())
        .addColumn("county", "text", (c) => c.notNull())
        .addColumn("kind", "text", (c) => c.notNull())
        .addColumn("year", "integer", (c) => c.notNull())
        .addColumn("name", "text", (c) => c.notNull())
        .addColumn("centsByUnits", "text", (c) => c.notNull())
        .addPrimaryKeyConstraint("countyLimitsKey", ["state", "county", "kind"])
        .execute();
}
