import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";
import { sql } from "kysely";
import yauzl from "yauzl";
import { MIGRATIONS } from "../migrations";
import { Cipher, derivedKeyring } from "../platform/cipher";
import { migrate } from "../platform/database/migrate";
import { batches } from "../platform/database/paging";
import type { Db } from "../platform/database/types";
import { generatedKey, generatedKeyFile, KEY_CHECK, keyCheckOf, unlock } from "../platform/dataKey";
import { codeOf, CommandError } from "../platform/errors";
import { readValue } from "../platform/storedValues";
import { openStorage, type Storage } from "../platform/open";
import type { Settings } from "../platform/settings";
import { ENTRIES, manifestSchema, type Manifest } from "./archive";
import { fileKeys, tableNames } from "./snapshot";

const ROWS_AT_ONCE = 200;

interface Archive {
    has(name: string): boolean;
    /** Fails at the end if the bytes are not those that were written. */
    read(name: string): AsyncGenerator<Buffer>;
    close(): void;
}

function damaged(file: string): CommandError {
    return new CommandError(`${file} is damaged, or is not a backup of this product.`);
}

async function openArchive(file: string): Promise<Archive> {
    const entries = new Map<string, yauzl.Entry>();
    let zip: yauzl.ZipFile;
    try {
        zip = await promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)(file, {
            autoClose: false,
        });
        await once(
            zip.on("entry", (entry) => entries.set(entry.fileName, entry)),
            "end",
        );
    } catch (error) {
        throw codeOf(error) ? error : damaged(file);
    }
    const open = promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
    return {
        has: (name) => entries.has(name),
        async *read(name) {
            const entry = entries.get(name);
            if (!entry) throw damaged(file);
            let sum = 0;
            try {
                for await (const chunk of await open(entry)) {
                    sum = crc32(chunk, sum);
                    yield chunk as Buffer;
                }
            } catch {
                throw damaged(file);
            }
            if (sum !== entry.crc32) throw damaged(file);
        },
        close: () => zip.close(),
    };
}

async function keyOf(
    archive: Archive,
    manifest: Manifest,
    given: string | undefined,
): Promise<string> {
    const inside = archive.has(ENTRIES.key)
        ? String(await buffer(archive.read(ENTRIES.key))).trim()
        : undefined;
    const key = given ?? inside;
    if (!key)
        throw new CommandError(
            "This backup does not hold its key. Set DATA_KEY to the one that it was made with.",
        );
    if (keyCheckOf(key) === manifest.keyCheck) return key;
    const hint = inside
        ? ` That key is in the archive, as ${ENTRIES.key}: set DATA_KEY to it.`
        : " A backup from before `key rotate` needs the key of its own time.";
    throw new CommandError(`DATA_KEY is not the key that this backup was made with.${hint}`);
}

async function loadTable(db: Db, table: string, content: AsyncIterable<Buffer>): Promise<void> {
    const decoder = new TextDecoder();
    let rest = "";
    for await (const chunk of content) {
        const lines = (rest + decoder.decode(chunk, { stream: true })).split("\n");
        rest = lines.pop() ?? "";
        for (const batch of batches(lines, ROWS_AT_ONCE)) {
            const rows = batch.map((line) => JSON.parse(line));
            await db
                .insertInto(table as "facts")
                .values(rows)
                .execute();
        }
    }
}

/** Returns the keys of files that its rows name and it does not hold. */
async function load(
    archive: Archive,
    manifest: Manifest,
    { db, engine, store }: Storage,
    settings: Settings,
    dataKey: string,
): Promise<string[]> {
    if ((await tableNames(db, engine)).includes("facts") && (await readValue(db, KEY_CHECK))) {
        throw new CommandError(
            "There is already an installation here. Restore into an empty DATA_DIR or database.",
        );
    }
    const stepsThen = Object.entries(MIGRATIONS).filter(([name]) =>
        manifest.migrations.includes(name),
    );
    // These steps meet empty tables, and must not leave a keyring where the backup's own will go.
    await migrate(
        db,
        engine,
        Object.fromEntries(stepsThen),
        async () => new Cipher(derivedKeyring(dataKey)),
    );
    for (const key of manifest.files) await store.put(key, archive.read(ENTRIES.file(key)));
    await db.transaction().execute(async (trx) => {
        for (const table of manifest.tables)
            await loadTable(trx, table, archive.read(ENTRIES.table(table)));
        if (!settings.DATA_KEY)
            writeFileSync(generatedKeyFile(settings), `${dataKey}\n`, { mode: 0o600, flush: true });
    });
    await migrate(db, engine, MIGRATIONS, async (trx) => new Cipher(await unlock(trx, settings)));
    await sql`analyze`.execute(db);
    const restored = new Set(manifest.files);
    return (await fileKeys(db)).filter((key) => !restored.has(key));
}

/** Loads a backup from either engine into either. A failure leaves the target empty of rows. */
export async function restoreBackup(
    settings: Settings,
    file: string,
): Promise<Manifest & { lost: string[] }> {
    const archive = await openArchive(file);
    try {
        const parsed = manifestSchema.safeParse(
            JSON.parse(String(await buffer(archive.read(ENTRIES.manifest)))),
        );
        if (!parsed.success || parsed.data.migrations.some((name) => !(name in MIGRATIONS))) {
            throw new CommandError(
                "This backup was made by a newer release, or by another program.",
            );
        }
        const manifest = parsed.data;
        const key = await keyOf(archive, manifest, settings.DATA_KEY);
        // Reading every table through first finds damage before anything is written.
        for (const table of manifest.tables)
            await finished(Readable.from(archive.read(ENTRIES.table(table))).resume());
        if (!settings.DATA_KEY && (generatedKey(settings) ?? key) !== key) {
            throw new CommandError(
                `There is already an installation here, with its key in ${generatedKeyFile(settings)}. Restore into an empty DATA_DIR.`,
            );
        }
        const storage = openStorage(settings);
        const lost = await load(archive, manifest, storage, settings, key).finally(() =>
            storage.db.destroy(),
        );
        return { ...manifest, lost };
    } finally {
        archive.close();
    }
}
