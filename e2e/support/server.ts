import { randomBytes } from "node:crypto";
import { rmSync } from "node:fs";
import { setTimeout } from "node:timers/promises";
import { addOfficer } from "../../server/src/accounts/officers";
import { MIGRATIONS } from "../../server/src/migrations";
import { closeServices, openServices, openStorage } from "../../server/src/platform/open";
import { transact } from "../../server/src/platform/services";
import { readSettings } from "../../server/src/platform/settings";
import { scratchDatabase } from "../../server/test/database";
import { mailTo } from "../../server/test/outbox";
import { type Env, runCommand, scratchFolder, spawnServer } from "../../server/test/process";
import { KEYS, SEAWEEDFS, startStore } from "../../server/test/s3Store";

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The built server on a free loopback port, with a fresh data folder. */
export async function startServer(command: "serve" | "demo" = "serve", settings: Env = {}) {
    let running = await spawnServer(settings, command);
    const { url, dataDir } = running;
    const env = { ...running.env, PORT: new URL(url).port };
    return {
        url,
        dataDir,
        /** All that it has printed since it last started. */
        log: () => running.printed.out + running.printed.err,
        /** It is printed a moment after the server starts to listen. */
        async setupLink() {
            for (;;) {
                const link = /http\S+setup\?token=\S+(?=\n)/.exec(running.printed.out)?.[0];
                if (link) return new URL(link);
                await setTimeout(15);
            }
        },
        /** The text of each e-mail to this address, oldest first. */
        mailTo: (email: string) => mailTo(dataDir, email).map((mail) => mail.replace(/=3D/g, "=")),
        /** Runs another command on the same data, and gives what it printed. */
        async cli(...args: string[]) {
            const { code, out, err } = await runCommand(args, env);
            if (code !== 0) throw new Error(`${args.join(" ")} failed: ${err}`);
            return out;
        },
        /** What `officer add` does, without the second that a process takes to start. */
        async addOfficer(details: Parameters<typeof addOfficer>[1]) {
            const read = readSettings(env);
            const services = await openServices(read, openStorage(read), MIGRATIONS);
            await transact(services, (tx) => addOfficer(tx, details)).finally(() =>
                closeServices(services),
            );
        },
        /** Kills it, keeping the data. `start` brings it back on the same port. */
        kill: () => running.stop("SIGKILL"),
        async start() {
            running = await spawnServer(env, command);
        },
        async dispose() {
            await running.stop("SIGKILL");
            rmSync(dataDir, { recursive: true, force: true });
        },
    };
}

/** A server as a large lender runs it: on PostgreSQL and an S3 store, where the tests have those. */
export async function withOwnServices(use: (server: TestServer) => Promise<void>, settings: Env) {
    const database = await scratchDatabase();
    const folder = scratchFolder();
    const store = SEAWEEDFS ? await startStore(folder) : undefined;
    try {
        const server = await startServer("serve", {
            ...settings,
            DATA_KEY: randomBytes(32).toString("base64"),
            DATABASE_URL: database.url,
            ...(store && { S3_URL: store.bucket, ...KEYS }),
        });
        await use(server).finally(server.dispose);
    } finally {
        await Promise.all([store?.stop(), database.drop()]);
        rmSync(folder, { recursive: true, force: true });
    }
}
