// Records the demo's data in today's formats: `npx tsx server/test/formats/record.ts NAME`.
// Record a new fixture when a format changes. A released one is never recorded again.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync } from "node:zlib";
import { PRODUCT } from "../../src/product";
import { writeBackup } from "../../src/backup/write";
import { seedDemo } from "../../src/demo/seed";
import { setStage } from "../../src/demo/stage";
import { buildServer } from "../../src/http/server";
import { MIGRATIONS } from "../../src/migrations";
import { closeServices, openServices, openStorage, sqliteFile } from "../../src/platform/open";
import { readSettings } from "../../src/platform/settings";
import { scratchFolder } from "../process";
import { readEverything } from "./readEverything";

const folder = path.join(import.meta.dirname, "fixtures", process.argv[2]);
mkdirSync(folder, { recursive: true });
const settings = readSettings({ DATA_DIR: scratchFolder(), LOG_LEVEL: "error" });
const clock = { shift: 0 };
const services = await openServices(settings, openStorage(settings), MIGRATIONS, clock);
const app = await buildServer(services, PRODUCT);
await seedDemo(await setStage(app, services, clock));

const recorded = { at: services.now(), answers: await readEverything(app) };
writeFileSync(`${folder}/answers.json.br`, brotliCompressSync(JSON.stringify(recorded)));
await writeBackup(services, `${folder}/backup.zip`);
await closeServices(services);
writeFileSync(
    `${folder}/mortgage.sqlite.br`,
    brotliCompressSync(readFileSync(sqliteFile(settings))),
);
rmSync(settings.DATA_DIR, { recursive: true });
