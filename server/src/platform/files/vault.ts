import type { Cipher } from "../cipher";
import { newId } from "../ids";
import { slicesOf } from "../slices";
import type { Store } from "./store";

/**
 * Encrypted files. A file is written once, before the row that names it commits, and is removed
 * after the row is gone, so that no row is ever without its file.
 */
export class Vault {
    constructor(
        readonly store: Store,
        private readonly cipher: Cipher,
    ) {}

    /** Returns the new file's key. */
    async save(content: Uint8Array | AsyncIterable<Uint8Array>): Promise<string> {
        const key = newId();
        await this.store.put(
            key,
            this.cipher.sealBytes(content instanceof Uint8Array ? slicesOf(content) : content, key),
        );
        return key;
    }

    async read(key: string): Promise<Buffer> {
        return this.cipher.openBytes(await this.store.get(key), key);
    }

    remove(key: string): Promise<void> {
        return this.store.remove(key);
    }
}
