import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Db } from "./types";

// Cents and counts are `bigint`, and far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString: string): Db {
    const pool = new pg.Pool({
        connectionString,
        max: 10,
        connectionTimeoutMillis: 5000,
        keepAlive: true,
    });
    // A lost connection fails its own query. Unheard, the event would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
