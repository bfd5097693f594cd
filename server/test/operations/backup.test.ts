import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { tableNames } from "../../src/backup/snapshot";
import { writeBackup } from "../../src/backup/write";
import { PRODUCT } from "../../src/product";
import { seedDemo } from "../../src/demo/seed";
import { setStage } from "../../src/demo/stage";
import { buildServer } from "../../src/http/server";
import { BESIDE_POSTGRES, ON_POSTGRES } from "../database";
import { loanWithCondition } from "../documents";
import { runCommand } from "../process";
import { TEST_KEY } from "../server";
import { emptyInstallation, inspect, serve, teamOn, testFolder } from "./installation";

/** On PostgreSQL the move goes into and out of both engines. */
const bestOnPostgres = test.skipIf(BESIDE_POSTGRES);
const onSqlite = test.skipIf(ON_POSTGRES);

async function contents(services, dataDir: string) {
    const tables = {};
    for (const name of await tableNames(services.db, services.engine)) {
        tables[name] = (await services.db.selectFrom(name).selectAll().execute())
            .map((row) => JSON.stringify(row))
            .sort();
    }
    return {
        tables,
        files: readdirSync(path.join(dataDir, "files"), { recursive: true })
            .filter((name) => name.length > 2)
            .sort(),
    };
}

bestOnPostgres(
    "every row and file moves from SQLite to the engine under test, and back",
    async () => {
        const clock = { shift: 0 };
        const source = { DATA_DIR: testFolder(), DATA_KEY: TEST_KEY, LOG_LEVEL: "error" };
        const services = await inspect(source, clock);
        await seedDemo(await setStage(await buildServer(services, PRODUCT), services, clock));
        const wanted = await contents(services, source.DATA_DIR);
        expect(wanted.files.length).toBeGreaterThan(2);
        expect(wanted.tables).toHaveProperty("signatures.0");

        let from = services;
        for (const target of [
            await emptyInstallation(),
            { DATA_DIR: testFolder(), DATA_KEY: TEST_KEY },
        ]) {
            const archive = path.join(testFolder(), "backup.zip");
            await writeBackup(from, archive);
            expect(await runCommand(["restore", archive], target)).toMatchObject({
                code: 0,
                err: "",
            });
            from = await inspect(target);
            expect(await contents(from, target.DATA_DIR)).toEqual(wanted);
        }
    },
);

test("a backup under uploads and removals is whole; a given key is never in it", async () => {
    const env = await emptyInstallation();
    const team = await teamOn(await serve(env));
    const { upload, loan } = await loanWithCondition(team);
    const kept = await upload();
    let running = true;
    const churn = (async () => {
        while (running)
            await team.borrower.call("DELETE /documents/:id", {
                params: { id: (await upload()).id },
            });
    })();
    const archive = path.join(testFolder(), "backup.zip");
    const made = await runCommand(["backup", archive], env);
    running = false;
    await churn;
    expect(made).toMatchObject({ code: 0, out: expect.stringContaining("key is NOT in it") });
    expect((await runCommand(["restore", archive], { DATA_DIR: testFolder() })).err).toContain(
        "does not hold its key",
    );
    expect((await runCommand(["restore", archive], env)).err).toContain("already an installation");

    const target = await emptyInstallation();
    await runCommand(["restore", archive], target);
    const borrower = (await serve(target)).as(team.borrower);
    const { items } = await borrower.call("GET /loans/:id/documents", { params: { id: loan.id } });
    expect(items[0]).toEqual(kept);
    for (const { id, sizeBytes } of items)
        expect(await borrower.call("GET /documents/:id/file", { params: { id } })).toHaveLength(
            sizeBytes,
        );
});

onSqlite(
    "a generated key travels in the backup, and a damaged backup restores nothing",
    async () => {
        const env = { DATA_DIR: testFolder() };
        const person = await (await serve(env)).person("agent");
        const archive = path.join(testFolder(), "backup.zip");
        expect((await runCommand(["backup", archive], env)).out).toContain("key is in it");

        const target = { DATA_DIR: testFolder() };
        const bytes = readFileSync(archive);
        bytes[bytes.indexOf("tables/users.jsonl") + 60] ^= 0xff;
        writeFileSync(`${archive}.bad`, bytes);
        expect((await runCommand(["restore", `${archive}.bad`], target)).err).toContain(
            "is damaged",
        );
        expect(readdirSync(target.DATA_DIR)).toEqual([]);

        await runCommand(["restore", archive], target);
        expect(await (await serve(target)).as(person).call("GET /me")).toEqual(person.user);
    },
);

onSqlite(
    "a backup that lacks files is not left behind, unless asked for, and then its restore warns",
    async () => {
        const env = await emptyInstallation();
        const { upload } = await loanWithCondition(await teamOn(await serve(env)));
        await upload();
        rmSync(path.join(env.DATA_DIR, "files"), { recursive: true });
        await upload();
        const folder = testFolder();
        const archive = path.join(folder, "backup.zip");
        const lacking = expect.stringMatching(/lacks 1 file that the database names: \w{30}\./);
        expect(await runCommand(["backup", archive], env)).toMatchObject({
            code: 1,
            out: "",
            err: lacking,
        });
        expect(readdirSync(folder)).toEqual([]);

        const warned = { code: 0, out: expect.stringContaining("1 stored file"), err: lacking };
        expect(await runCommand(["backup", archive, "--allow-missing"], env)).toMatchObject(warned);
        expect(await runCommand(["restore", archive], await emptyInstallation())).toMatchObject(
            warned,
        );
    },
);
