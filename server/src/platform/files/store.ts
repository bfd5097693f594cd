import { randomBytes } from "node:crypto";
import type { Readable } from "node:stream";
import { CommandError } from "../errors";
import { newId } from "../ids";

export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** A file that is whole in memory, or comes in chunks. */
export type Content = Uint8Array | AsyncIterable<Uint8Array>;

export function chunksIn(content: Content): Chunks {
    return content instanceof Uint8Array ? [content] : content;
}

/** Node's own `buffer` goes by way of a Blob, which copies everything twice more. */
export async function bytesOf(chunks: Chunks): Promise<Buffer<ArrayBuffer>> {
    const all: Uint8Array[] = [];
    for await (const chunk of chunks) all.push(chunk);
    return Buffer.concat(all);
}

/** Where bytes are kept by key. Keys are letters, digits, `-` and `_`. */
export interface Store {
    /** Resolves once all of it is durable. A failure leaves nothing under the key. */
    put(key: string, chunks: Chunks): Promise<void>;
    /**
     * Fails with the code `ENOENT` when there is nothing under the key. Removing the key later does
     * not disturb the stream, which the caller must read to its end or destroy.
     */
    get(key: string): Promise<Readable>;
    remove(key: string): Promise<void>;
}

/** Writes, reads and removes a few bytes, and fails as the store does. */
export async function probeStore(store: Store): Promise<void> {
    const [key, bytes] = [newId(), randomBytes(16)];
    await store.put(key, [bytes]);
    const back = await store
        .get(key)
        .then(bytesOf)
        .finally(() => store.remove(key));
    if (!back.equals(bytes))
        throw new CommandError("The file store gave back other bytes than it was given.");
}
