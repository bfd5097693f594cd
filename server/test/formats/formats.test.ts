import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { PRODUCT } from "../../src/product";
import { restoreBackup } from "../../src/backup/read";
import { buildServer } from "../../src/http/server";
import { sqliteFile } from "../../src/platform/open";
import { readSettings } from "../../src/platform/settings";
import { emptyInstallation, inspect, testFolder } from "../operations/installation";
import { readEverything } from "./readEverything";

const FIXTURES = path.join(import.meta.dirname, "fixtures");

describe.each(readdirSync(FIXTURES))("what was stored in %s opens whole", (name) => {
    const archive = path.join(FIXTURES, name, "backup.zip");
    const unpacked = (file: string) =>
        brotliDecompressSync(readFileSync(path.join(FIXTURES, name, file)));
    const { at, answers } = JSON.parse(String(unpacked("answers.json.br")));

    async function restored(env) {
        await restoreBackup(readSettings(env), archive);
        return env;
    }

    async function expectWhole(env) {
        const services = await inspect(
            { ...env, LOG_LEVEL: "error" },
            { shift: Date.parse(at) - Date.now() },
        );
        expect(await readEverything(await buildServer(services, PRODUCT))).toMatchObject(answers);
    }

    test("from its database file", async () => {
        const env = await restored({ DATA_DIR: testFolder() });
        writeFileSync(sqliteFile(readSettings(env)), unpacked("mortgage.sqlite.br"));
        await expectWhole(env);
    });

    test("from its backup", async () => {
        const { DATA_DIR } = await restored({ DATA_DIR: testFolder() });
        const DATA_KEY = readFileSync(path.join(DATA_DIR, "data.key"), "utf8").trim();
        await expectWhole(await restored(await emptyInstallation({ DATA_KEY })));
    });
});
