import { rmSync } from "node:fs";
import { onTestFinished } from "vitest";
import { scratchDatabase } from "../database";
import { scratchFolder, spawnServer, type Env } from "../process";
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
