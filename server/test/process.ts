import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Role } from "@mortgage/core/loan/kinds";
import { Caller, type Person, type Transport } from "../src/demo/caller";
import { lastCode } from "./outbox";

export type Env = Record<string, string | undefined>;

const CLI = path.join(import.meta.dirname, "../../dist/cli.js");

export function scratchFolder() {
    return mkdtempSync(path.join(tmpdir(), "mortgage-test-"));
}

let nextPort = randomInt(10_000, 30_000);

/** From below the range that the system hands out, so that nothing takes it before its user does. */
export async function freePort(): Promise<number> {
    const port = nextPort++;
    const probe = createServer().listen(port, "127.0.0.1");
    try {
        await once(probe, "listening");
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "EADDRINUSE") return freePort();
        throw error;
    }
    await once(probe.close(), "close");
    return port;
}

function launch(args: string[], env: Env) {
    const child = spawn(process.execPath, [CLI, ...args], {
        env: { PATH: process.env.PATH, FETCH_PHOTOS: "false", ...env },
    });
    const printed = { out: "", err: "" };
    child.stdout.on("data", (chunk) => (printed.out += chunk));
    child.stderr.on("data", (chunk) => (printed.err += chunk));
    const ended = once(child, "close").then(([code]) => ({
        code: code as number | null,
        ...printed,
    }));
    return { child, printed, ended };
}

/** Runs the built command to its end. */
export function runCommand(args: string[], env: Env) {
    return launch(args, env).ended;
}

export function overHttp(origin: string): Transport {
    return {
        async inject({ method, url, query, payload, headers }) {
            const isJson = payload !== undefined && !(payload instanceof FormData);
            const search = String(new URLSearchParams(query as Record<string, string>));
            const response = await fetch(`${origin}${url}${search && "?"}${search}`, {
                method,
                headers: {
                    ...(isJson && { "content-type": "application/json" }),
                    ...(headers as Record<string, string>),
                },
                body: isJson ? JSON.stringify(payload) : (payload as FormData),
            });
            const rawPayload = Buffer.from(await response.arrayBuffer());
            const body = String(rawPayload);
            const json = () => JSON.parse(body);
            return {
                statusCode: response.status,
                headers: Object.fromEntries(response.headers),
                body,
                rawPayload,
                json,
            };
        },
    };
}

let people = 0;

/** The built server as a process of its own, on a free loopback port. The caller removes its folder. */
export async function spawnServer(given: Env = {}, command: "serve" | "demo" = "serve") {
    const env = {
        PORT: "0",
        RATE_LIMIT: "1000000000",
        ...given,
        DATA_DIR: given.DATA_DIR ?? scratchFolder(),
    };
    const { child, printed, ended } = launch([command], env);
    const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on("data", () => {
            const address = /Listening on (\S+)/.exec(printed.out)?.[1];
            if (address) resolve(address);
        });
        void ended.then(({ err }) => reject(new Error(`The server ended: ${err}`)));
    });
    const transport = overHttp(url);
    const nobody = new Caller(transport);
    /** The same user, signed in with the same token, on this process. */
    const as = ({ token, user }: Pick<Person, "token" | "user">): Person =>
        Object.assign(new Caller(transport, token), { user });

    return {
        url,
        env,
        dataDir: env.DATA_DIR,
        pid: child.pid!,
        printed,
        nobody,
        as,
        /** A new account, made and signed in as a real one is. */
        async person(
            role: Role,
            { name = "Robin Hale", inviteCode = undefined as string | undefined } = {},
        ) {
            const email = `${role}${++people}@example.com`;
            if (role === "officer")
                await runCommand(
                    ["officer", "add", "--email", email, "--name", name, "--nmls", "1234567"],
                    env,
                );
            await nobody.call("POST /auth/code", { body: { email } });
            const body = { email, code: lastCode(env.DATA_DIR, email), name, inviteCode };
            return as(
                await nobody.call("POST /auth/verify", {
                    body: { ...body, role: role === "officer" ? undefined : role },
                }),
            );
        },
        stop(signal: NodeJS.Signals = "SIGTERM") {
            child.kill(signal);
            return ended;
        },
    };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
