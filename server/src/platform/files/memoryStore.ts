import { buffer } from "node:stream/consumers";
import type { Store } from "./store";

export function memoryStore(): Store {
    const files = new Map<string, Buffer>();
    return {
        put: async (key, chunks) => void files.set(key, await buffer(chunks)),
        get: async (key) => files.get(key) ?? Promise.reject(new Error("No such file")),
        remove: async (key) => void files.delete(key),
        async *keys() {
            yield* [...files.keys()];
        },
    };
}
