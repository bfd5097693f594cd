import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { restoreBackup } from "../../src/backup/read";
import { buildServer } from "../../src/http/server";
import { sqliteFile } from "../../src/platform/open";
import { readSettings } from "../../src/platform/settings";
import { PRODUCT } from "../../src/product";
import { ON_POSTGRES } from "../database";
import { emptyInstallation, inspect, testFolder } from "../operations/installation";
import type { Env } from "../process";

export const FIXTURES = path.join(import.meta.dirname, "fixtures");

type Source = "database file" | "backup";
/** The database file is SQLite's. */
export const SOURCES: Source[] = ON_POSTGRES ? ["backup"] : ["database file", "backup"];

function unpacked(name: string, file: string): Buffer {
    return brotliDecompressSync(readFileSync(path.join(FIXTURES, name, file)));
}

export function recordedIn(name: string) {
    return JSON.parse(String(unpacked(name, "answers.json.br")));
}

/** Today's server on a fixture, at the time of its recording. A backup goes into the engine under test. */
export async function openFixture(name: string, source: Source) {
    const restore = (env: Env) =>
        restoreBackup(readSettings(env), path.join(FIXTURES, name, "backup.zip"));
    const DATA_DIR = testFolder();
    let env: Env = { DATA_DIR };
    await restore(env);
    if (source === "database file")
        writeFileSync(sqliteFile(readSettings(env)), unpacked(name, "mortgage.sqlite.br"));
    else if (ON_POSTGRES) {
        const DATA_KEY = readFileSync(path.join(DATA_DIR, "data.key"), "utf8").trim();
        await restore((env = await emptyInstallation({ DATA_KEY })));
    }
    const services = await inspect(
        { ...env, LOG_LEVEL: "error", RATE_LIMIT: "1000000" },
        { shift: Date.parse(recordedIn(name).at) - Date.now() },
    );
    return { services, app: await buildServer(services, PRODUCT) };
}
