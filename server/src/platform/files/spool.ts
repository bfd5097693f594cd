import { createCipheriv, randomBytes, type Cipher } from "node:crypto";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import { newId } from "../ids";
import type { Chunks } from "./store";

/** For all of this process's spools together. */
const MOST_IN_MEMORY = 2 * MAX_FILE_BYTES;
let inMemory = 0;

/** It has no name once it is open, so it goes with the process however that ends. */
async function namelessFile(): Promise<FileHandle> {
    const name = path.join(tmpdir(), `mortgage-lending-${newId()}`);
    const file = await open(name, "wx+", 0o600);
    await unlink(name);
    return file;
}

/**
 * Bytes that wait until they are all there: in memory while there is room, and beyond that in a
 * temporary file, under a key that is kept nowhere. Close it after use.
 */
export class Spool {
    private readonly held: Uint8Array[] = [];
    private readonly key = randomBytes(32);
    private overflow?: { file: FileHandle; scramble: Cipher };

    static async of(chunks: Chunks): Promise<Spool> {
        const spool = new Spool();
        try {
            for await (const chunk of chunks) await spool.add(chunk);
            return spool;
        } catch (error) {
            await spool.close();
            throw error;
        }
    }

    async *chunks(): AsyncGenerator<Uint8Array> {
        yield* this.held;
        if (!this.overflow) return;
        const unscramble = this.keyStream();
        for await (const chunk of this.overflow.file.createReadStream({ start: 0 }))
            yield unscramble.update(chunk);
    }

    async close(): Promise<void> {
        for (const { length } of this.held.splice(0)) inMemory -= length;
        await this.overflow?.file.close();
    }

    private async add(chunk: Uint8Array): Promise<void> {
        if (!this.overflow && inMemory + chunk.length <= MOST_IN_MEMORY) {
            inMemory += chunk.length;
            this.held.push(chunk);
            return;
        }
        this.overflow ??= { file: await namelessFile(), scramble: this.keyStream() };
        await this.overflow.file.appendFile(this.overflow.scramble.update(chunk));
    }

    private keyStream(): Cipher {
        return createCipheriv("aes-256-ctr", this.key, Buffer.alloc(16));
    }
}
