import { rmSync } from "node:fs";
import { onTestFinished } from "vitest";
import { enrol } from "../../src/demo/people";
import { MIGRATIONS } from "../../src/migrations";
import { closeServices, openServices, openStorage, type Clock } from "../../src/platform/open";
import { readSettings } from "../../src/platform/settings";
import { scratchDatabase } from "../database";
import { overHttp, scratchFolder, spawnServer, type Env, type ServerProcess } from "../process";
import { TEST_KEY } from "../server";

export function testFolder() {
    const folder = scratchFolder();
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** The settings of a new, empty installation on the engine under test. */
export async function emptyInstallation(more: Env = {}) {
    const database = await scratchDatabase();
    onTestFinished(() => database.drop());
    return { DATA_DIR: testFolder(), DATABASE_URL: database.url, DATA_KEY: TEST_KEY, ...more };
}

/** A server process that ends with the test. */
export async function serve(env: Env) {
    const server = await spawnServer(env);
    onTestFinished(async () => void (await server.stop("SIGKILL")));
    return server;
}

/** The installation's database and files, to look at from outside its server. */
export async function inspect(env: Env, clock?: Clock) {
    const settings = readSettings(env);
    const services = await openServices(settings, openStorage(settings), MIGRATIONS, clock);
    onTestFinished(() => closeServices(services));
    return services;
}

let officers = 0;

/** The officer is written straight to the database, which saves starting the command. */
export async function teamOn(server: ServerProcess) {
    const settings = readSettings(server.env);
    const services = await openServices(settings, openStorage(settings), MIGRATIONS);
    const officer = await enrol(overHttp(server.url), services, {
        role: "officer",
        name: "Robin Hale",
        email: `team.officer${++officers}@example.com`,
        nmls: "1234567",
    }).finally(() => closeServices(services));
    return { officer, borrower: await server.person("borrower") };
}
