import { buffer } from "node:stream/consumers";
import type { Store } from "./store";

export function memoryStore(): Store {
    const files = new Map<string, Buffer>();
    return {
        put: async (key, chunks) => void files.set(key, await buffer(chunks)),
        get: async (key) =>
            files.get(key) ??
            Promise.reject(Object.assign(new Error("No such file"), { code: "ENOENT" })),
        remove: async (key) => void files.delete(key),
    };
}
