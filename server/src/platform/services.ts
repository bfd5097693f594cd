import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import type { Logger } from "pino";
import type { Cipher } from "./cipher";
import type { Db, Engine } from "./database/types";
import type { Download } from "./download";
import { loggable } from "./errors";
import type { Vault } from "./files/vault";
import { idAfter } from "./ids";
import type { Settings } from "./settings";
import type { Signals } from "./signals";

export interface Services {
    db: Db;
    engine: Engine;
    cipher: Cipher;
    files: Vault;
    signals: Signals;
    /** Starts to send the queued mail. */
    sendMail(): Promise<void>;
    /** The only way to a host that the settings do not name. */
    download: Download;
    settings: Settings;
    log: Logger;
    /** The origin that links carry, with no slash at its end. */
    publicUrl(): string;
    /** The time as ISO text, or that many milliseconds on. Nothing else reads the clock. */
    now(offset?: number): string;
}

/** The services inside a transaction, which `db` now is. */
export interface Tx extends Services {
    /** The user whose request this is. Null for a job or a command. */
    actorId: string | null;
    /** Last steps inside the transaction, by name, so that each is added once. */
    beforeCommit: Map<string, () => Promise<unknown>>;
    /** Steps for once it has committed. Their failure is logged and fails nothing. */
    afterCommit: (() => Promise<void> | void)[];
}

/** SQLite has one connection: inside `work`, a query on `services.db` would wait for ever. */
export async function transact<Result>(
    services: Services,
    work: (tx: Tx) => Promise<Result>,
    actorId: string | null = null,
): Promise<Result> {
    const afterCommit: Tx["afterCommit"] = [];
    const result = await services.db.transaction().execute(async (db) => {
        // New ids sort after those that are stored, though some process made them on a clock that ran ahead.
        idAfter(
            (await sql<{ id: string | null }>`select max(id) as id from events`.execute(db)).rows[0]
                .id ?? "",
        );
        const tx: Tx = { ...services, db, actorId, beforeCommit: new Map(), afterCommit };
        const value = await work(tx);
        for (const step of tx.beforeCommit.values()) await step();
        return value;
    });
    for (const step of afterCommit) {
        try {
            await step();
        } catch (error) {
            services.log.error({ fault: loggable(error) }, "a step after commit failed");
        }
    }
    // SQLite answers without a turn of the event loop, so a job's run of these would keep every request out.
    if (actorId === null) await setImmediate();
    return result;
}

/** For `$if` on a select: whether it can and should lock its rows. SQLite's one writer needs no lock. */
export function locksRows(services: Services): boolean {
    return services.engine === "postgres" && services.db.isTransaction;
}
