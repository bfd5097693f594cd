import { Readable } from "node:stream";
import { bytesOf, type Store } from "./store";

export function memoryStore(): Store {
    const files = new Map<string, Buffer>();
    return {
        put: async (key, chunks) => void files.set(key, await bytesOf(chunks)),
        async get(key) {
            const bytes = files.get(key);
            if (!bytes) throw Object.assign(new Error("No such file"), { code: "ENOENT" });
            return Readable.from(bytes);
        },
        remove: async (key) => void files.delete(key),
    };
}
