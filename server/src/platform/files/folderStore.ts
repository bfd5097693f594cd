import { createWriteStream } from "node:fs";
import { mkdir, open, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import type { Store } from "./store";

async function syncFolder(folder: string): Promise<void> {
    // Windows cannot open a folder, and needs no such step.
    if (process.platform === "win32") return;
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
}

export function folderStore(root: string): Store {
    const fileOf = (key: string): string => path.join(root, key.slice(-2), key);
    return {
        async put(key, chunks) {
            const file = fileOf(key);
            if (await mkdir(path.dirname(file), { recursive: true, mode: 0o700 }))
                await syncFolder(root);
            try {
                await pipeline(chunks, createWriteStream(file, { mode: 0o600, flush: true }));
                await syncFolder(path.dirname(file));
            } catch (error) {
                await rm(file, { force: true });
                throw error;
            }
        },
        get: async (key) => (await open(fileOf(key))).createReadStream(),
        remove: (key) => rm(fileOf(key), { force: true }),
    };
}
