import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import { expect, test } from "vitest";
import { restoreBackup } from "../../src/backup/read";
import { rotateKey } from "../../src/backup/rotate";
import { tableNames } from "../../src/backup/snapshot";
import { writeBackup } from "../../src/backup/write";
import { PRODUCT } from "../../src/product";
import { seatCoBorrower } from "../../src/demo/couple";
import { askByTemplate } from "../../src/demo/paperless";
import { seedDemo } from "../../src/demo/seed";
import { setStage, type Stage } from "../../src/demo/stage";
import { buildServer } from "../../src/http/server";
import { openStorage } from "../../src/platform/open";
import { readSettings } from "../../src/platform/settings";
import { BESIDE_POSTGRES, ON_POSTGRES } from "../database";
import { openedRows } from "../decrypted";
import { loanWithCondition } from "../documents";
import { runCommand } from "../process";
import { setUpApp, startAppSetup } from "../secondStep";
import { TEST_KEY } from "../server";
import { readWaiting } from "../../src/reading/queue";
import { emptyInstallation, inspect, serve, teamOn, testFolder } from "./installation";

/** On PostgreSQL the move goes into and out of both engines. */
const bestOnPostgres = test.skipIf(BESIDE_POSTGRES);
const onSqlite = test.skipIf(ON_POSTGRES);

async function contents(services, dataDir: string) {
    const tables: Record<string, string[]> = {};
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

/** The kinds of sealed row that the demo has none of. */
async function addOtherRows({ officer, borrower, loans: [{ id }], addPerson }: Stage) {
    const { id: conditionId } = await askByTemplate(officer, id, "explanation");
    await borrower.call("POST /loans/:id/conditions/:conditionId/explanation", {
        params: { id, conditionId },
        body: { text: "I was ill.", signature: borrower.user.name },
    });
    const { items } = await officer.call("GET /loans/:id/application", { params: { id } });
    await officer.call("POST /loans/:id/amendments", {
        params: { id },
        body: { step: 4, payload: { ...draftFrom(items).assets, earnestMoney: 1234 } },
        headers: { "idempotency-key": "one-kept-reply" },
    });
    const added = await addPerson({ role: "borrower", name: "Ivo Lund", email: "ivo@example.com" });
    await seatCoBorrower(officer, id, added);
    await officer.call("GET /me/invite-link");
}

bestOnPostgres(
    "every row and file moves from SQLite to the engine under test and back, and then to a new key",
    async () => {
        const clock = { shift: 0 };
        const source = { DATA_DIR: testFolder(), DATA_KEY: TEST_KEY, LOG_LEVEL: "error" };
        const services = await inspect(source, clock);
        const stage = await setStage(await buildServer(services, PRODUCT), services, clock);
        await seedDemo(stage);
        await addOtherRows(stage);
        await readWaiting(services);
        await setUpApp({ services }, stage.officer);
        await startAppSetup(stage.officer);
        const [there, back] = ["there", "back"].map((name) => path.join(testFolder(), name));
        const wanted = await contents(services, source.DATA_DIR);
        expect(wanted.files.length).toBeGreaterThan(2);
        const untried = (await services.db.introspection.getTables()).filter(
            ({ name, columns }) =>
                columns.some((column) => column.name === "sealed") && !wanted.tables[name].length,
        );
        // Mail leaves its table as soon as it is sent.
        expect(untried.map(({ name }) => name)).toEqual(["mail"]);

        const target = await emptyInstallation();
        await writeBackup(services, there);
        expect(await runCommand(["restore", there], target)).toMatchObject({ code: 0, err: "" });
        const moved = await inspect(target);
        expect(await contents(moved, target.DATA_DIR)).toEqual(wanted);

        const last = { DATA_DIR: testFolder(), DATA_KEY: TEST_KEY };
        const settings = readSettings(last);
        await writeBackup(moved, back);
        await restoreBackup(settings, back);
        const storage = openStorage(settings);
        const DATA_KEY = "the key that the data is moved to";
        const unopened = rotateKey(settings, storage, DATA_KEY).finally(() => storage.db.destroy());
        expect(await unopened).toBe(0);
        const rotated = await inspect({ ...last, DATA_KEY });
        expect(await openedRows(rotated)).toEqual(await openedRows(services));
        expect((await contents(rotated, last.DATA_DIR)).files).toEqual(wanted.files);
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
