import { createWriteStream, readFileSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { Readable } from "node:stream";
import { finished, pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";
import { MIGRATIONS } from "../migrations";
import type { Db } from "../platform/database/types";
import { generatedKeyFile, KEY_CHECK } from "../platform/dataKey";
import { codeOf, CommandError } from "../platform/errors";
import type { Services } from "../platform/services";
import { readValue } from "../platform/storedValues";
import { ENTRIES, lostFiles, type Manifest } from "./archive";
import { fileKeys, inSnapshot, rowsOf, tableNames } from "./snapshot";

type Add = (
    name: string,
    content: Iterable<string | Buffer> | AsyncIterable<string | Buffer>,
    compress?: boolean,
) => Promise<void>;

export interface BackupSummary {
    files: number;
    /** Keys that rows name and the store does not have. */
    lost: string[];
}

async function* asLines(rows: AsyncIterable<unknown>): AsyncGenerator<string> {
    let lines = "";
    for await (const row of rows) {
        lines += `${JSON.stringify(row)}\n`;
        if (lines.length < 65_536) continue;
        yield lines;
        lines = "";
    }
    yield lines;
}

async function fill(services: Services, add: Add, allowMissing: boolean): Promise<BackupSummary> {
    const { engine, files, settings } = services;
    const copied = new Set<string>();
    const missing = new Set<string>();

    /** False if a file has newly gone missing. */
    async function copyFiles(keys: string[]): Promise<boolean> {
        const known = missing.size;
        for (const key of keys.filter((each) => !copied.has(each) && !missing.has(each))) {
            const sealed = await files.store.get(key).catch((error) => {
                if (codeOf(error) !== "ENOENT") throw error;
            });
            if (sealed) await add(ENTRIES.file(key), sealed, false);
            (sealed ? copied : missing).add(key);
        }
        return missing.size === known;
    }

    async function copyAll(db: Db): Promise<BackupSummary | undefined> {
        const keys = await fileKeys(db);
        // Its row has gone too if it was removed since the snapshot began, so a new one is taken.
        if (!(await copyFiles(keys))) return undefined;
        const lost = keys.filter((key) => missing.has(key));
        if (lost.length > 0 && !allowMissing) {
            throw new CommandError(
                `No backup was written. ${lostFiles("The store", lost)}\nCheck DATA_DIR and S3_URL and put them back, or back up the rest with --allow-missing.`,
            );
        }
        const manifest: Manifest = {
            format: 1,
            createdAt: services.now(),
            keyCheck: (await readValue<string>(db, KEY_CHECK))!,
            migrations: Object.keys(MIGRATIONS),
            tables: await tableNames(db, engine),
            files: keys.filter((key) => copied.has(key)),
        };
        for (const table of manifest.tables)
            await add(ENTRIES.table(table), asLines(rowsOf(db, engine, table)));
        if (!settings.DATA_KEY) await add(ENTRIES.key, [readFileSync(generatedKeyFile(settings))]);
        await add(ENTRIES.manifest, [JSON.stringify(manifest)]);
        return { files: manifest.files.length, lost };
    }

    // Most files are copied first, so that the snapshot is short.
    await copyFiles(await fileKeys(services.db));
    for (;;) {
        const summary = await inSnapshot(services.db, engine, copyAll);
        if (summary) return summary;
    }
}

/** The archive appears under its name only once it is whole. */
export async function writeBackup(
    services: Services,
    file: string,
    { allowMissing = false } = {},
): Promise<BackupSummary> {
    const zip = new ZipFile();
    const unfinished = `${file}.part`;
    const written = pipeline(
        zip.outputStream,
        createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    const add: Add = (name, content, compress = true) => {
        const stream = Readable.from(content, { objectMode: false });
        zip.addReadStream(stream, name, { compress, mode: 0o100600 });
        return finished(stream);
    };
    try {
        const [summary] = await Promise.all([
            fill(services, add, allowMissing).then((result) => (zip.end(), result)),
            written,
        ]);
        await rename(unfinished, file);
        return summary;
    } finally {
        await rm(unfinished, { force: true });
    }
}
