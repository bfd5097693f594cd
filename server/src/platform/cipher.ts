import {
    createCipheriv,
    createDecipheriv,
    createHmac,
    hkdfSync,
    randomBytes,
    type CipherGCM,
    type DecipherGCM,
} from "node:crypto";
import { copyBySlices } from "./slices";

const FORMAT = 1;
const HEAD_BYTES = 13;
const TAG_BYTES = 16;

/**
 * AES-256-GCM under keys derived from the installation's data key. Sealed bytes are a format byte,
 * the nonce, the ciphertext and the tag. The `place` is authenticated with them, so a value that
 * is moved to another row or file does not open.
 */
export class Cipher {
    private readonly sealKey: Buffer;
    private readonly digestKey: Buffer;

    constructor(dataKey: string) {
        const derive = (use: string): Buffer =>
            Buffer.from(hkdfSync("sha256", dataKey, "mortgage-lending", use, 32));
        this.sealKey = derive("seal");
        this.digestKey = derive("digest");
    }

    /** A keyed hash, for looking up or checking a secret without storing it. */
    digest(...parts: string[]): string {
        return createHmac("sha256", this.digestKey)
            .update(JSON.stringify(parts))
            .digest("base64url");
    }

    /** Any JSON value, as text for a column. */
    seal(value: unknown, place: string): string {
        const { head, cipher } = this.begin(place);
        const body = cipher.update(JSON.stringify(value), "utf8");
        return Buffer.concat([head, body, cipher.final(), cipher.getAuthTag()]).toString("base64");
    }

    open<Value>(sealed: string, place: string): Value {
        const { body, decipher } = this.beginOpening(Buffer.from(sealed, "base64"), place);
        return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]).toString());
    }

    async *sealBytes(
        chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
        place: string,
    ): AsyncGenerator<Buffer> {
        const { head, cipher } = this.begin(place);
        yield head;
        for await (const chunk of chunks) yield cipher.update(chunk);
        yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
    }

    /** Nothing is returned until the tag has been checked. */
    async openBytes(sealed: Buffer, place: string): Promise<Buffer> {
        const { body, decipher } = this.beginOpening(sealed, place);
        const bytes = await copyBySlices(body, (slice) => decipher.update(slice));
        decipher.final();
        return bytes;
    }

    private beginOpening(sealed: Buffer, place: string): { body: Buffer; decipher: DecipherGCM } {
        const nonce = sealed.subarray(1, HEAD_BYTES);
        const decipher = createDecipheriv("aes-256-gcm", this.sealKey, nonce);
        decipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-TAG_BYTES));
        return { body: sealed.subarray(HEAD_BYTES, -TAG_BYTES), decipher };
    }

    private begin(place: string): { head: Buffer; cipher: CipherGCM } {
        const head = randomBytes(HEAD_BYTES).fill(FORMAT, 0, 1);
        const cipher = createCipheriv("aes-256-gcm", this.sealKey, head.subarray(1));
        return { head, cipher: cipher.setAAD(Buffer.from(place)) };
    }
}
