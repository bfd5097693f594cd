/** Where bytes are kept by key. Keys are letters, digits, `-` and `_`. */
export interface Store {
    /** Resolves once all of it is durable. A failure leaves nothing under the key. */
    put(key: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
    get(key: string): Promise<Buffer>;
    remove(key: string): Promise<void>;
    keys(): AsyncIterable<string>;
}
