import { mkdirSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import pino from "pino";
import { Cipher } from "./cipher";
import { migrate, type Migrations } from "./database/migrate";
import { openPostgres } from "./database/postgres";
import { openSqlite } from "./database/sqlite";
import type { Db, Engine } from "./database/types";
import { unlock } from "./dataKey";
import { publicDownload } from "./download";
import { codeOf, CommandError } from "./errors";
import { folderStore } from "./files/folderStore";
import { memoryStore } from "./files/memoryStore";
import { s3Store } from "./files/s3Store";
import type { Store } from "./files/store";
import { Vault } from "./files/vault";
import { mailSender } from "./mail";
import type { Services } from "./services";
import type { Settings } from "./settings";
import { Signals } from "./signals";

export interface Storage {
    db: Db;
    engine: Engine;
    store: Store;
}

export function sqliteFile(settings: Settings): string {
    return path.join(settings.DATA_DIR, "mortgage.sqlite");
}

export function openStorage(settings: Settings, queryTimeout?: number): Storage {
    const { DATA_DIR, DATABASE_URL, S3_URL } = settings;
    if (!DATABASE_URL || !S3_URL) mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    const store = S3_URL ? s3Store(S3_URL, settings) : folderStore(path.join(DATA_DIR, "files"));
    return DATABASE_URL
        ? { db: openPostgres(DATABASE_URL, queryTimeout), engine: "postgres", store }
        : { db: openSqlite(sqliteFile(settings)), engine: "sqlite", store };
}

export function memoryStorage(): Storage {
    return { db: openSqlite(":memory:"), engine: "sqlite", store: memoryStore() };
}

/** Tests and the demo's seeding move time with `shift`, in milliseconds. */
export interface Clock {
    shift: number;
}

export async function openServices(
    settings: Settings,
    { db, engine, store }: Storage,
    migrations: Migrations,
    clock: Clock = { shift: 0 },
): Promise<Services> {
    await sql`select 1`.execute(db).catch((error) => {
        throw new CommandError(
            `Cannot use the database at DATABASE_URL: ${error.message || codeOf(error)}.`,
        );
    });
    await migrate(db, engine, migrations, async (trx) => new Cipher(await unlock(trx, settings)));
    const keyring = await db.transaction().execute((trx) => unlock(trx, settings));
    // Logs that cannot be written, on a full disk, are dropped rather than held or thrown.
    const logStream = pino
        .destination({ dest: 2, sync: false, maxLength: 1 << 20 })
        .on("error", () => {});
    const services: Services = {
        db,
        engine,
        cipher: new Cipher(keyring),
        files: new Vault(store, keyring),
        signals: new Signals(engine),
        sendMail: mailSender(() => services),
        download: publicDownload(),
        settings,
        log: pino({ level: settings.LOG_LEVEL, base: { pid: process.pid } }, logStream),
        publicUrl: () =>
            settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).origin : listeningUrl(settings),
        now: (offset = 0) => new Date(Date.now() + clock.shift + offset).toISOString(),
    };
    return services;
}

export function listeningUrl({ TLS_CERT, HOST, PORT }: Settings): string {
    return `${TLS_CERT ? "https" : "http"}://${HOST.includes(":") ? `[${HOST}]` : HOST}:${PORT}`;
}

export async function closeServices(services: Services): Promise<void> {
    await services.signals.close();
    await services.sendMail();
    await services.db.destroy();
}
