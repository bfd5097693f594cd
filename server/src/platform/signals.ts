import { sql } from "kysely";
import pg from "pg";
import { batches } from "./database/paging";
import { CONNECTION } from "./database/postgres";
import type { Db, Engine } from "./database/types";

const CHANNEL = "inbox";
const RECONNECT_MS = 1000;
const PING_MS = 10_000;
const SQLITE_WATCH_MS = 500;

/** Wakes the held polls of an audience that has news (a user, or many), whichever process holds them. */
export class Signals {
    private readonly waiting = new Map<string, Set<() => void>>();
    private stopWatching = (): unknown => undefined;
    closed = false;

    constructor(private readonly engine: Engine) {}

    /** Calls `wake` whenever the audience may have news, until the returned function is called. */
    listen(audience: string, wake: () => void): () => void {
        const listeners = this.waiting.get(audience) ?? new Set();
        this.waiting.set(audience, listeners.add(wake));
        return () => {
            if (listeners.delete(wake) && listeners.size === 0) this.waiting.delete(audience);
        };
    }

    /** Call inside the transaction, and call what it returns after the commit. */
    async announce(trx: Db, audiences: string[]): Promise<() => void> {
        if (this.engine === "postgres") {
            for (const batch of batches(audiences, 200)) {
                await sql`select pg_notify(${CHANNEL}, ${batch.join()})`.execute(trx);
            }
        }
        return () => this.wake(audiences);
    }

    watchPostgres(connectionString: string): void {
        const client = new pg.Client({ ...CONNECTION, connectionString, query_timeout: PING_MS });
        // A connection that only listens would never learn that the other end has gone.
        const pings = setInterval(
            () => client.query("select 1").catch(() => client.end()),
            PING_MS,
        ).unref();
        this.stopWatching = () => client.end();
        client.on("notification", ({ payload = "" }) => this.wake(payload.split(",")));
        client.on("error", () => void client.end());
        client.once("end", () => {
            clearInterval(pings);
            setTimeout(
                () => this.closed || this.watchPostgres(connectionString),
                RECONNECT_MS,
            ).unref();
        });
        client
            .connect()
            .then(() => client.query(`listen ${CHANNEL}`))
            // News may have come while nobody listened.
            .then(
                () => this.wakeAll(),
                () => client.end(),
            );
    }

    /** Notices a command, such as an import, writing to the same file. */
    watchSqlite(db: Db): void {
        let seen: number | undefined;
        const check = async (): Promise<void> => {
            const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(db);
            if (rows[0].data_version !== seen) this.wakeAll();
            seen = rows[0].data_version;
        };
        const timer = setInterval(() => check().catch(() => {}), SQLITE_WATCH_MS).unref();
        this.stopWatching = () => clearInterval(timer);
    }

    async close(): Promise<void> {
        this.closed = true;
        this.wakeAll();
        await this.stopWatching();
    }

    private wakeAll(): void {
        this.wake([...this.waiting.keys()]);
    }

    private wake(audiences: string[]): void {
        for (const audience of audiences) this.waiting.get(audience)?.forEach((wake) => wake());
    }
}
