import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const ROOT = path.join(import.meta.dirname, "../..");
const CLI = path.join(ROOT, "dist/cli.js");

export interface TestServer {
    url: string;
    dataDir: string;
    /** All that it has printed. */
    log(): string;
    /** The text of each e-mail to this address, oldest first. */
    mailTo(email: string): string[];
    /** Runs another command on the same data, and gives what it printed. */
    cli(...args: string[]): Promise<string>;
    /** Kills it, keeping the data. `start` brings it back on the same port. */
    kill(): Promise<void>;
    start(): Promise<void>;
    dispose(): Promise<void>;
}

function undoQuotedPrintable(mail: string): string {
    return mail.replace(/=\r?\n/g, "").replace(/=3D/g, "=");
}

/** Starts the built server on a free loopback port, with a fresh data folder. */
export async function startServer(
    command: "serve" | "demo" = "serve",
    settings: Record<string, string> = {},
): Promise<TestServer> {
    const dataDir = mkdtempSync(path.join(tmpdir(), "mortgage-e2e-"));
    const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: "0", ...settings };
    let child: ChildProcess;
    let printed = "";

    const server: TestServer = {
        url: "",
        dataDir,
        log: () => printed,
        mailTo(email) {
            const outbox = path.join(dataDir, "outbox");
            return (existsSync(outbox) ? readdirSync(outbox).sort() : [])
                .filter((name) => name.endsWith(".eml"))
                .map((name) => undoQuotedPrintable(readFileSync(path.join(outbox, name), "utf8")))
                .filter((mail) =>
                    /^To: (.*)$/m
                        .exec(mail)?.[1]
                        .split(/[\s<>]/)
                        .includes(email),
                );
        },
        async cli(...args) {
            return (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout;
        },
        async start() {
            const from = printed.length;
            child = spawn(process.execPath, [CLI, command], { env });
            server.url = await new Promise((resolve, reject) => {
                let listening = false;
                const read = (chunk: Buffer) => {
                    printed += chunk;
                    const found = !listening && /Listening on (\S+)\s/.exec(printed.slice(from));
                    if (!found) return;
                    listening = true;
                    resolve(found[1]);
                };
                child.stdout!.on("data", read);
                child.stderr!.on("data", read);
                child.once("close", () => reject(new Error(`The server stopped:\n${printed}`)));
            });
            env.PORT = new URL(server.url).port;
        },
        async kill() {
            if (child.kill("SIGKILL")) await once(child, "exit");
        },
        async dispose() {
            await server.kill();
            rmSync(dataDir, { recursive: true, force: true });
        },
    };
    await server.start();
    return server;
}
