// The parts of expo-crypto that the app calls, on real AES-GCM and as odd as Android 9's.
import { Buffer } from "node:buffer";
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "sha256" };

export const digestStringAsync = async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest("hex");

export class AESEncryptionKey {
    constructor(readonly raw: Buffer) {}

    static generate = async () => new AESEncryptionKey(randomBytes(32));
    static import = async (text: string, encoding: "hex") =>
        new AESEncryptionKey(Buffer.from(text, encoding));

    encoded = async (encoding: "hex") => this.raw.toString(encoding);
}

export class AESSealedData {
    constructor(readonly raw: Buffer) {}

    readonly ivSize = 12;
    readonly tagSize = 16;

    get combinedSize() {
        return this.raw.length;
    }

    static fromCombined(combined: Uint8Array) {
        if (typeof combined === "string") throw new Error("Android takes only bytes here");
        return new AESSealedData(Buffer.from(combined));
    }

    static fromParts = (nonce: string, body: string) =>
        new AESSealedData(Buffer.concat([nonce, body].map((part) => Buffer.from(part, "base64"))));

    combined = async (encoding?: "base64") =>
        encoding ? this.raw.toString(encoding) : new Uint8Array(this.raw);
}

export async function aesEncryptAsync(plain: Uint8Array, key: AESEncryptionKey) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv("aes-256-gcm", key.raw, nonce);
    const parts = [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
    return new AESSealedData(Buffer.concat(parts));
}

export async function aesDecryptAsync({ raw }: AESSealedData, key: AESEncryptionKey) {
    const cipher = createDecipheriv("aes-256-gcm", key.raw, raw.subarray(0, 12));
    cipher.setAuthTag(raw.subarray(-16));
    const parts = [cipher.update(raw.subarray(12, -16)), cipher.final(), Buffer.alloc(16)];
    return new Uint8Array(Buffer.concat(parts));
}
