import { SECOND } from "@mortgage/core/time/days";
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from "kysely";
import pg from "pg";
import type { Db } from "./types";

// Cents and counts are `bigint`, and far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Without its delay, keep-alive waits the system's two hours before its first probe. */
export const CONNECTION = {
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
};

/** The driver only stops waiting for a late query, and the pool would hand its dead connection out again. */
function endingLateConnections(pool: pg.Pool): PostgresPool {
    return {
        end: () => pool.end(),
        async connect() {
            const client = await pool.connect();
            const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
                client.query(text, values).catch(async (error: Error) => {
                    if (error.message === "Query read timeout") await client.end();
                    throw error;
                });
            return { query, release: () => client.release() } as unknown as PostgresPoolClient;
        },
    };
}

/** With no `queryTimeout`, in milliseconds, a query may take as long as it needs. */
export function openPostgres(connectionString: string, queryTimeout?: number): Db {
    const pool = new pg.Pool({
        ...CONNECTION,
        connectionString,
        max: 10,
        query_timeout: queryTimeout,
    });
    // A lost connection fails its own query. Unheard, the event would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    const dialect = new PostgresDialect({
        pool: queryTimeout ? endingLateConnections(pool) : pool,
    });
    return new Kysely({ dialect });
}
