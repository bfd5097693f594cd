import { readFileSync, rmSync } from "node:fs";
import path from "node:path";
import type { Role } from "@mortgage/core/loan/kinds";
import { sql } from "kysely";
import { afterAll } from "vitest";
import type { NewUser } from "../src/accounts/users";
import { PRODUCT } from "../src/product";
import { Caller } from "../src/demo/caller";
import { enrol } from "../src/demo/people";
import { buildServer } from "../src/http/server";
import { MIGRATIONS } from "../src/migrations";
import { openSqlite } from "../src/platform/database/sqlite";
import { Refusal } from "../src/platform/errors";
import { memoryStore } from "../src/platform/files/memoryStore";
import { runDueJobs } from "../src/platform/jobs";
import {
    closeServices,
    memoryStorage,
    openServices,
    openStorage,
    type Storage,
} from "../src/platform/open";
import { readSettings, type Settings } from "../src/platform/settings";
import { readWaiting } from "../src/reading/queue";
import { scratchDatabase } from "./database";
import { mailTo } from "./outbox";
import { scratchFolder } from "./process";

export const TEST_KEY = "a key for tests and for nothing else";

const NAMES = { borrower: "Avery Stone", agent: "Blake Rivera", officer: "Casey Morgan" };

let firstDatabase: Promise<Buffer> | undefined;

/** The migrations take longer than many a test, so they run once and their result is copied. */
async function migratedStorage(settings: Settings): Promise<Storage> {
    firstDatabase ??= openServices(settings, memoryStorage(), MIGRATIONS).then(async (services) => {
        const file = path.join(settings.DATA_DIR, "migrated");
        await sql`vacuum into ${file}`.execute(services.db);
        await closeServices(services);
        return readFileSync(file);
    });
    return { db: openSqlite(await firstDatabase), engine: "sqlite", store: memoryStore() };
}

/** The real server inside the test's process, on an empty database. */
export async function startServer(env: Record<string, string> = {}) {
    const dataDir = scratchFolder();
    const database = await scratchDatabase();
    const settings = readSettings({
        DATA_DIR: dataDir,
        DATA_KEY: TEST_KEY,
        DATABASE_URL: database.url,
        FETCH_PHOTOS: "false",
        LOG_LEVEL: "error",
        RATE_LIMIT: "1000000",
        ...env,
    });
    const clock = { shift: 0 };
    const services = await openServices(
        settings,
        database.url ? openStorage(settings) : await migratedStorage(settings),
        MIGRATIONS,
        clock,
    );
    const app = await buildServer(services, PRODUCT);
    app.addHook("onError", async (_request, _reply, error) => {
        if (!(error instanceof Refusal) && !error.statusCode) console.error(error);
    });
    let people = 0;

    return {
        app,
        services,
        dataDir,
        clock,
        nobody: new Caller(app),
        /** A new signed-in account. */
        person: (role: Role, details: Partial<NewUser> = {}) =>
            enrol(app, services, {
                role,
                name: NAMES[role],
                email: `${role}${++people}@example.com`,
                nmls: role === "officer" ? "1234567" : null,
                ...details,
            }),
        /** Moves the server's clock on. Sign-ins last 30 days, so longer leaps renew them. */
        async advance(ms: number, { keepSignedIn = true } = {}) {
            clock.shift += ms;
            if (keepSignedIn)
                await services.db
                    .updateTable("sessions")
                    .set({ expiresAt: services.now(1e9) })
                    .execute();
        },
        runJobs: () =>
            runDueJobs(
                services,
                PRODUCT.areas.flatMap((area) => area.jobs ?? []),
            ),
        /** Reads the uploads that wait, as a listening server does by itself. */
        readFiles: () => readWaiting(services),
        mailTo: (address: string) => mailTo(dataDir, address),
        async close() {
            await app.close();
            await closeServices(services);
            await database.drop();
            rmSync(dataDir, { recursive: true });
        },
    };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** One server for a whole test file: `const server = await serverForFile()` at its top. */
export async function serverForFile(env?: Record<string, string>) {
    const server = await startServer(env);
    afterAll(() => server.close());
    return server;
}

/** An officer, their partner agent, and a borrower of both with no loan yet. */
export async function newTeam(server: TestServer) {
    const officer = await server.person("officer");
    const agent = await server.person("agent", { officerId: officer.user.id });
    const borrower = await server.person("borrower", {
        officerId: officer.user.id,
        agentId: agent.user.id,
    });
    return { officer, agent, borrower };
}

export type Team = Awaited<ReturnType<typeof newTeam>>;
