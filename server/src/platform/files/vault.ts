import { Readable } from "node:stream";
import type { Keyring } from "../cipher";
import { newId } from "../ids";
import { paced } from "./paced";
import { openFile, sealFile } from "./sealing";
import { bytesOf, chunksIn, type Content, type Store } from "./store";

/**
 * Encrypted files. A file is written once, before the row that names it commits, and is removed
 * after the row is gone, so that no row is ever without its file.
 */
export class Vault {
    constructor(
        readonly store: Store,
        private readonly keyring: Keyring,
    ) {}

    /** Returns the new file's key. */
    async save(content: Content): Promise<string> {
        const key = newId();
        await this.store.put(key, paced(sealFile(this.keyring, chunksIn(content), key)));
        return key;
    }

    /**
     * Saves files for a transaction, and removes them unless it calls `keep`. Call that as its last
     * step: a commit may succeed even if its answer is lost.
     */
    async saveFor<Result>(
        contents: Uint8Array[],
        work: (keys: string[], keep: () => void) => Promise<Result>,
    ): Promise<Result> {
        let strays: string[] = [];
        try {
            for (const bytes of contents) strays.push(await this.save(bytes));
            return await work(strays, () => (strays = []));
        } finally {
            await Promise.allSettled(strays.map((key) => this.remove(key)));
        }
    }

    /** The stream fails where the file was altered. Read it to its end, or destroy it. */
    async open(key: string): Promise<Readable> {
        const sealed = await this.store.get(key);
        return Readable.from(openFile(this.keyring, paced(sealed), key), { objectMode: false }).on(
            "close",
            () => sealed.destroy(),
        );
    }

    async read(key: string): Promise<Buffer> {
        return bytesOf(await this.open(key));
    }

    remove(key: string): Promise<void> {
        return this.store.remove(key);
    }
}
