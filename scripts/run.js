import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";

import path from "node:path";

export const ROOT = path.join(import.meta.dirname, "..");

/**
 * Runs a command line with the project's tools on the path, and ends this process if it fails.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 * @returns {void}
 */
export function run(command, { cwd = ".", env = {} } = {}) {
    const { status } = spawnSync(command, {
        shell: true,
        stdio: "inherit",
        cwd: path.join(ROOT, cwd),
        env: {
            ...process.env,
            PATH: [path.join(ROOT, "node_modules/.bin"), process.env.PATH].join(path.delimiter),
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            ...env,
        },
    });
    if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string[]} inputs Files and folders. Tests in them do not count.
 * @returns {string}
 */
function fingerprint(inputs) {
    const hash = createHash("sha256");
    for (const input of inputs.map((name) => path.join(ROOT, name)).filter(existsSync)) {
        const names = statSync(input).isFile()
            ? [""]
            : readdirSync(input, { recursive: true, encoding: "utf8" });
        for (const name of names.sort()) {
            const file = path.join(input, name);
            if (statSync(file).isFile() && !name.includes(".test."))
                hash.update(name).update(readFileSync(file));
        }
    }
    return hash.digest("hex");
}

/**
 * Does a piece of work unless it was last done from the same inputs.
 * @param {string} stamp The file that remembers it.
 * @param {string[]} inputs
 * @param {() => void | Promise<void>} work
 * @returns {Promise<void>}
 */
export async function whenChanged(stamp, inputs, work) {
    const file = path.join(ROOT, stamp);
    const wanted = fingerprint(inputs);
    if (existsSync(file) && readFileSync(file, "utf8") === wanted) return;
    await work();
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, wanted);
}
