import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { restoreBackup } from "../../src/backup/read";
import { rotateKey } from "../../src/backup/rotate";
import { buildServer } from "../../src/http/server";
import { addressDigests, addressOf } from "../../src/loan/address";
import { MIGRATIONS } from "../../src/migrations";
import { Cipher } from "../../src/platform/cipher";
import { unlock } from "../../src/platform/dataKey";
import { Vault } from "../../src/platform/files/vault";
import { closeServices, openServices, openStorage } from "../../src/platform/open";
import type { Services } from "../../src/platform/services";
import { readSettings } from "../../src/platform/settings";
import { PRODUCT } from "../../src/product";
import { ON_POSTGRES } from "../database";
import { everythingStored, openedRows } from "../decrypted";
import { loanWithCondition } from "../documents";
import { FIXTURES, recordedIn } from "../formats/fixtures";
import { readAgain } from "../formats/answers";
import { runCommand, type Env } from "../process";
import { emptyInstallation, inspect, serve, teamOn, testFolder } from "./installation";

const NEW_DATA_KEY = "the key that the data is moved to";

const onSqlite = test.skipIf(ON_POSTGRES);

const rotate = (env: Env) => runCommand(["key", "rotate"], { NEW_DATA_KEY, ...env });

async function look<Result>(env: Env, use: (services: Services) => Promise<Result>) {
    const settings = readSettings(env);
    const storage = openStorage(settings);
    const services = await openServices(settings, storage, MIGRATIONS).catch(async (error) => {
        await storage.db.destroy();
        throw error;
    });
    return use(services).finally(() => closeServices(services));
}

function filesIn({ DATA_DIR }: Env) {
    return readdirSync(path.join(DATA_DIR!, "files"), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), "base64"));
}

/** What release 0.1.0 stored, in the engine under test. */
async function oldInstallation() {
    const [archive, DATA_DIR] = [path.join(FIXTURES, "0.1.0/backup.zip"), testFolder()];
    await restoreBackup(readSettings({ DATA_DIR }), archive);
    const env = await emptyInstallation({
        DATA_KEY: readFileSync(`${DATA_DIR}/data.key`, "utf8").trim(),
    });
    await restoreBackup(readSettings(env), archive);
    return env;
}

/** A phone makes a scenario's id, so it is unique for its owner only. */
async function saveScenariosOfOneId({ db, cipher, now }: Services) {
    const owners = await db.selectFrom("users").select("id").limit(2).execute();
    for (const { id: ownerId } of owners) {
        const sealed = cipher.seal({ name: ownerId }, `scenario/${ownerId}/first`);
        const row = { ownerId, id: "first", position: ownerId, sealed, createdAt: now() };
        await db.insertInto("scenarios").values(row).execute();
    }
}

test("two rotations move every row, rewrite no file, and leave the old keys opening nothing new", async () => {
    const old = await oldInstallation();

    const before = await look(old, async (services) => ({
        rows: await openedRows(services),
        fileKey: await services.files.save(Buffer.from("before")),
        keyring: await unlock(services.db, services.settings),
    }));
    const files = filesIn(old);

    const between = "a key that is used for a short while";
    expect(await rotate({ ...old, NEW_DATA_KEY: between })).toMatchObject({ code: 0, err: "" });
    expect(await rotate({ ...old, DATA_KEY: between })).toMatchObject({ code: 0, err: "" });
    expect(filesIn(old)).toEqual(files);
    await expect(look(old, openedRows)).rejects.toThrow("DATA_KEY is not the key");

    const { at, answers } = recordedIn("0.1.0");
    const env = { ...old, DATA_KEY: NEW_DATA_KEY, LOG_LEVEL: "error", RATE_LIMIT: "1000000" };
    const services = await inspect(env, { shift: Date.parse(at) - Date.now() });
    expect(await openedRows(services)).toEqual(before.rows);
    expect(String(await services.files.read(before.fileKey))).toBe("before");

    const oldCipher = new Cipher(before.keyring);
    const open = (sealed: string, place: string) => {
        expect(() => oldCipher.open(sealed, place)).toThrow();
    };
    await everythingStored({ ...services, cipher: { open } as never });
    const searched = await services.db
        .selectFrom("loanMembers")
        .innerJoin("loans", "loans.id", "loanId")
        .select(["loans.id", "sealed", "searchAddress"])
        .where("part", "=", "officer")
        .where("sealed", "is not", null)
        .executeTakeFirstOrThrow();
    const address = addressOf(services.cipher, searched);
    expect(searched.searchAddress).toBe(addressDigests(services.cipher, address));
    expect(searched.searchAddress).not.toBe(addressDigests(oldCipher, address));
    const fileKey = await services.files.save(Buffer.from("after"));
    await expect(new Vault(services.files.store, before.keyring).read(fileKey)).rejects.toThrow();
    expect(await readAgain(await buildServer(services, PRODUCT), { answers })).toMatchObject(
        answers,
    );
});

test("scenarios of two owners that share an id both outlast a rotation", async () => {
    const env = await oldInstallation();
    await look(env, saveScenariosOfOneId);
    const before = await look(env, openedRows);
    const settings = readSettings(env);
    const storage = openStorage(settings);
    await rotateKey(settings, storage, NEW_DATA_KEY).finally(() => storage.db.destroy());
    expect(await look({ ...env, DATA_KEY: NEW_DATA_KEY }, openedRows)).toEqual(before);
});

test("a rotation that stops at its last write changes nothing, and a damaged row does not stop one", async () => {
    const env = await oldInstallation();

    const before = await look(env, everythingStored);
    const settings = readSettings(env);
    const storage = openStorage(settings);
    const { seal } = Cipher.prototype;
    const stop = vi.spyOn(Cipher.prototype, "seal").mockImplementation(function (
        this: Cipher,
        value,
        place,
    ) {
        if (place === "keyring") throw new Error("Stopped");
        return seal.call(this, value, place);
    });
    const stopped = rotateKey(settings, storage, NEW_DATA_KEY).finally(() => stop.mockRestore());
    await expect(stopped).rejects.toThrow("Stopped");
    await storage.db.destroy();
    expect((await look(env, everythingStored)).split("\n").sort()).toEqual(
        before.split("\n").sort(),
    );

    await look(env, ({ db }) =>
        sql`update documents set sealed = 'AAAA' where id = (select min(id) from documents)`.execute(
            db,
        ),
    );
    expect(await rotate(env)).toMatchObject({
        code: 0,
        err: expect.stringContaining("1 row did not open"),
    });
});

onSqlite("a rotation is refused with a wrong key or no new one", async () => {
    const env = await emptyInstallation();
    await look(env, async () => {});
    expect((await rotate({ ...env, NEW_DATA_KEY: "" })).err).toContain("Set NEW_DATA_KEY");
    expect((await rotate({ ...env, NEW_DATA_KEY: env.DATA_KEY })).err).toContain(
        "Set NEW_DATA_KEY",
    );
    expect((await rotate({ ...env, NEW_DATA_KEY: "short" })).err).toContain("at least 32");
    expect((await rotate({ ...env, DATA_KEY: "x".repeat(32) })).err).toContain(
        "DATA_KEY is not the key",
    );
});

test("a rotation is refused with no data or beside a server, and can be repeated", async () => {
    const env = await emptyInstallation();
    expect((await rotate(env)).err).toContain("There is no data");
    const server = await serve(env);
    const team = await teamOn(server);
    const { upload } = await loanWithCondition(team);
    expect(await rotate(env)).toMatchObject({
        code: 1,
        err: expect.stringContaining("Stop every server"),
    });
    const { id, sizeBytes } = await upload();
    await server.stop();

    expect(await rotate(env)).toMatchObject({
        code: 0,
        out: expect.stringContaining("is now under"),
    });
    expect(await rotate(env)).toMatchObject({ code: 0, out: expect.stringContaining("already") });

    const borrower = (await serve({ ...env, DATA_KEY: NEW_DATA_KEY })).as(team.borrower);
    expect(await borrower.call("GET /documents/:id/file", { params: { id } })).toHaveLength(
        sizeBytes,
    );
});

onSqlite("a generated key is removed, and each backup opens with the key of its time", async () => {
    const env = { DATA_DIR: testFolder() };
    const fileKey = await look(env, ({ files }) => files.save(Buffer.from("kept")));
    const [earlier, later] = ["earlier.zip", "later.zip"].map((name) =>
        path.join(testFolder(), name),
    );
    await runCommand(["backup", earlier], env);
    expect((await rotate(env)).out).toContain("data.key is removed");
    expect(existsSync(path.join(env.DATA_DIR, "data.key"))).toBe(false);
    await expect(look(env, openedRows)).rejects.toThrow("its key is missing");

    const moved = { ...env, DATA_KEY: NEW_DATA_KEY };
    expect((await runCommand(["backup", later], moved)).out).toContain("key is NOT in it");
    const restore = (file: string, into: Env) => restoreBackup(readSettings(into), file);
    const target = { DATA_DIR: testFolder(), DATA_KEY: NEW_DATA_KEY };
    await expect(restore(earlier, target)).rejects.toThrow("That key is in the archive");
    await restore(earlier, { DATA_DIR: testFolder() });
    await restore(later, target);
    const { store } = (await inspect(moved)).files;
    const { files } = await inspect(target);
    await files.store.put(fileKey, await store.get(fileKey));
    expect(String(await files.read(fileKey))).toBe("kept");
});
