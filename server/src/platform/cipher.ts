import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

export const WHOLE_FORMAT = 1;
export const HEAD_BYTES = 13;
export const TAG_BYTES = 16;

/** The keys that the data is sealed with, in hex. Each list only grows, and its last key seals. */
export interface Keyring {
    digest: string;
    /** The first is derived from the first data key, and also opens the files of release 0.1.0. */
    values: string[];
    files: string[];
}

export function randomKey(): string {
    return randomBytes(32).toString("hex");
}

/** The keys that follow from a data key alone. */
export function derivedKeyring(dataKey: string): Keyring {
    const derive = (use: string): string =>
        Buffer.from(hkdfSync("sha256", dataKey, "mortgage-lending", use, 32)).toString("hex");
    return { digest: derive("digest"), values: [derive("seal")], files: [] };
}

/**
 * AES-256-GCM for columns. A sealed value is a format byte, the nonce, the ciphertext and the tag.
 * The `place` is authenticated with it, so a value that is moved to another row does not open.
 */
export class Cipher {
    private readonly digestKey: Buffer;
    private readonly searchKey: Buffer;
    private readonly newestFirst: Buffer[];

    constructor({ digest, values }: Keyring) {
        this.digestKey = Buffer.from(digest, "hex");
        this.newestFirst = values.map((key) => Buffer.from(key, "hex")).reverse();
        this.searchKey = createHmac("sha256", this.newestFirst[0]).update("search").digest();
    }

    /** A keyed hash, for looking up or checking a secret without storing it. */
    digest(...parts: string[]): string {
        return createHmac("sha256", this.digestKey)
            .update(JSON.stringify(parts))
            .digest("base64url");
    }

    /** A short keyed hash, for searching what is sealed. Words can be guessed, so `key rotate` changes its key. */
    searchDigest(word: string): string {
        const hash = createHmac("sha256", this.searchKey).update(word).digest();
        // SQLite's LIKE ignores case, and scans hex at half this speed.
        return hash.readBigUInt64BE().toString(36).slice(-6);
    }

    /** Any JSON value, as text for a column. `key rotate` must know its place: see `placeIn`. */
    seal(value: unknown, place: string): string {
        const head = randomBytes(HEAD_BYTES).fill(WHOLE_FORMAT, 0, 1);
        const cipher = createCipheriv("aes-256-gcm", this.newestFirst[0], head.subarray(1));
        const body = cipher.setAAD(Buffer.from(place)).update(JSON.stringify(value), "utf8");
        return Buffer.concat([head, body, cipher.final(), cipher.getAuthTag()]).toString("base64");
    }

    open<Value>(sealed: string, place: string): Value {
        const bytes = Buffer.from(sealed, "base64");
        let failure: unknown;
        for (const key of this.newestFirst) {
            const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(1, HEAD_BYTES));
            decipher.setAAD(Buffer.from(place)).setAuthTag(bytes.subarray(-TAG_BYTES));
            const text = decipher.update(bytes.subarray(HEAD_BYTES, -TAG_BYTES));
            try {
                decipher.final();
                return JSON.parse(text.toString());
            } catch (error) {
                failure = error;
            }
        }
        throw failure;
    }
}
