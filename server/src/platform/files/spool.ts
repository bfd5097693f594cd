import { createCipheriv, randomBytes, type Cipher } from "node:crypto";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { MEGABYTE } from "@mortgage/core/documents/limits";
import { newId } from "../ids";
import type { Chunks } from "./store";

/** For all of this process's spools together. */
const MOST_IN_MEMORY = 8 * MEGABYTE;
const READ_BYTES = 64 * 1024;
let inMemory = 0;

/** It has no name once it is open, so it goes with the process however that ends. */
async function namelessFile(): Promise<FileHandle> {
    const name = path.join(tmpdir(), `mortgage-lending-${newId()}`);
    const file = await open(name, "wx+", 0o600);
    await unlink(name);
    return file;
}

async function* after(start: number, chunks: Chunks): AsyncGenerator<Uint8Array> {
    let passed = 0;
    for await (const chunk of chunks) {
        if (passed + chunk.length > start) yield chunk.subarray(Math.max(0, start - passed));
        passed += chunk.length;
    }
}

/**
 * Bytes that wait until they are all there: in memory while there is room, and beyond that in a
 * temporary file, under a key that is kept nowhere. It can be read many times. Close it after use.
 */
export class Spool implements AsyncIterable<Uint8Array> {
    length = 0;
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

    async *[Symbol.asyncIterator](): AsyncGenerator<Uint8Array> {
        yield* this.held;
        if (!this.overflow) return;
        const [unscramble, scrambled] = [this.keyStream(), Buffer.alloc(READ_BYTES)];
        for (let position = 0; ;) {
            const { bytesRead } = await this.overflow.file.read(scrambled, { position });
            if (bytesRead === 0) return;
            position += bytesRead;
            yield unscramble.update(scrambled.subarray(0, bytesRead));
        }
    }

    /** What follows its first so many bytes. */
    from(start: number): AsyncIterable<Uint8Array> & { length: number } {
        return {
            length: this.length - start,
            [Symbol.asyncIterator]: () => after(start, this),
        };
    }

    async close(): Promise<void> {
        for (const { length } of this.held.splice(0)) inMemory -= length;
        await this.overflow?.file.close();
    }

    private async add(chunk: Uint8Array): Promise<void> {
        this.length += chunk.length;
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
