import { createCipheriv, randomBytes } from "node:crypto";
import { derivedKeyring } from "../src/platform/cipher";

/** A file as release 0.1.0 stored it under this key. */
export function sealedAsOneValue(dataKey: string, bytes: Buffer, key: string) {
    const nonce = randomBytes(12);
    const sealKey = Buffer.from(derivedKeyring(dataKey).values[0], "hex");
    const cipher = createCipheriv("aes-256-gcm", sealKey, nonce);
    const body = cipher.setAAD(Buffer.from(key)).update(bytes);
    return Buffer.concat([Buffer.of(1), nonce, body, cipher.final(), cipher.getAuthTag()]);
}
