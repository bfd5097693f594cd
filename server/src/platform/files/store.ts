/** Where bytes are kept by key. Keys are letters, digits, `-` and `_`. */
export interface Store {
    /** Resolves once all of it is durable. A failure leaves nothing under the key. */
    put(key: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
    /** Fails with the code `ENOENT` when there is nothing under the key. */
    get(key: string): Promise<Buffer>;
    remove(key: string): Promise<void>;
}
