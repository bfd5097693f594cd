import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** The raw messages to an address in a data folder's outbox, oldest first. */
export function mailTo(dataDir: string, address: string) {
    const folder = path.join(dataDir, "outbox");
    return (existsSync(folder) ? readdirSync(folder) : [])
        .filter((name) => name.endsWith(".eml"))
        .sort()
        .map((name) => readFileSync(path.join(folder, name), "utf8").replace(/=\r?\n/g, ""))
        .filter((mail) => mail.split(/\r?\n/).includes(`To: ${address}`));
}

export function lastCode(dataDir: string, address: string) {
    return mailTo(dataDir, address)
        .at(-1)!
        .match(/code is (\d{6})/)![1];
}
