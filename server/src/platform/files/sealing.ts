import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";
import { HEAD_BYTES, TAG_BYTES, WHOLE_FORMAT, type Keyring } from "../cipher";
import { paced } from "./paced";
import { Spool } from "./spool";
import type { Chunks } from "./store";

/*
 * A file is a head (the format, the number of its key in the keyring, a salt) and then chunks, each
 * under AES-256-GCM with a key of the file's own. A chunk's nonce is its number, so none can move.
 * The last chunk, and only that, is short, and its nonce says so, so the file cannot be cut short.
 */
const CHUNKED_FORMAT = 2;
const CHUNKED_HEAD_BYTES = 19;
export const CHUNK_BYTES = 64 * 1024;

function keyFor({ files }: Keyring, head: Buffer, place: string): Buffer {
    const key = Buffer.from(files[head.readUInt16BE(1)], "hex");
    return Buffer.from(hkdfSync("sha256", key, head, place, 32));
}

function nonceFor(index: number, length: number): Buffer {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(index);
    nonce[11] = Number(length < CHUNK_BYTES);
    return nonce;
}

/** Gives the next so many bytes, or fewer at the end. */
type Take = (length: number) => Promise<Buffer>;

function takerOf(source: Chunks): Take {
    const chunks =
        Symbol.asyncIterator in source ? source[Symbol.asyncIterator]() : source[Symbol.iterator]();
    let rest: Uint8Array = new Uint8Array();
    return async (length) => {
        const parts: Uint8Array[] = [];
        for (let lacking = length; lacking > 0;) {
            if (rest.length === 0) {
                const next = await chunks.next();
                if (next.done) break;
                rest = next.value;
            }
            const part = rest.subarray(0, lacking);
            parts.push(part);
            rest = rest.subarray(part.length);
            lacking -= part.length;
        }
        return Buffer.concat(parts);
    };
}

export async function* sealFile(
    keyring: Keyring,
    plain: Chunks,
    place: string,
): AsyncGenerator<Buffer> {
    const head = randomBytes(CHUNKED_HEAD_BYTES).fill(CHUNKED_FORMAT, 0, 1);
    head.writeUInt16BE(keyring.files.length - 1, 1);
    const [key, take] = [keyFor(keyring, head, place), takerOf(plain)];
    yield head;
    for (let index = 0, length = CHUNK_BYTES; length === CHUNK_BYTES; index++) {
        const chunk = await take(CHUNK_BYTES);
        length = chunk.length;
        const cipher = createCipheriv("aes-256-gcm", key, nonceFor(index, length));
        yield Buffer.concat([cipher.update(chunk), cipher.final(), cipher.getAuthTag()]);
    }
}

async function* openChunks(take: Take, key: Buffer): AsyncGenerator<Buffer> {
    for (let index = 0, length = CHUNK_BYTES; length === CHUNK_BYTES; index++) {
        const sealed = await take(CHUNK_BYTES + TAG_BYTES);
        length = sealed.length - TAG_BYTES;
        const decipher = createDecipheriv("aes-256-gcm", key, nonceFor(index, length), {
            authTagLength: TAG_BYTES,
        });
        const chunk = decipher
            .setAuthTag(sealed.subarray(-TAG_BYTES))
            .update(sealed.subarray(0, length));
        decipher.final();
        yield chunk;
    }
}

/** Release 0.1.0 sealed a file as one value, so nothing here is proved until the end. */
async function* unprovedWhole(take: Take, key: Buffer, place: string): AsyncGenerator<Buffer> {
    const decipher = createDecipheriv("aes-256-gcm", key, await take(HEAD_BYTES - 1), {
        authTagLength: TAG_BYTES,
    }).setAAD(Buffer.from(place));
    let tail = await take(TAG_BYTES);
    for (let next: Buffer; (next = await take(CHUNK_BYTES)).length > 0;) {
        const bytes = Buffer.concat([tail, next]);
        tail = bytes.subarray(-TAG_BYTES);
        yield decipher.update(bytes.subarray(0, -TAG_BYTES));
    }
    decipher.setAuthTag(tail).final();
}

/** Gives no byte before it is proved to be what was sealed for this place. */
export async function* openFile(
    keyring: Keyring,
    sealed: AsyncIterable<Uint8Array>,
    place: string,
): AsyncGenerator<Uint8Array> {
    const take = takerOf(sealed);
    const format = await take(1);
    if (format[0] !== WHOLE_FORMAT) {
        const head = Buffer.concat([format, await take(CHUNKED_HEAD_BYTES - 1)]);
        return yield* openChunks(take, keyFor(keyring, head, place));
    }
    const spool = await Spool.of(unprovedWhole(take, Buffer.from(keyring.values[0], "hex"), place));
    try {
        yield* paced(spool);
    } finally {
        await spool.close();
    }
}
