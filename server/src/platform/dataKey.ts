import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Cipher } from "./cipher";
import type { Db } from "./database/types";
import { CommandError } from "./errors";
import { claimValue, readValue } from "./storedValues";
import { newToken } from "./ids";
import type { Settings } from "./settings";

export const KEY_CHECK = "keyCheck";

export function generatedKeyFile(settings: Settings): string {
    return path.join(settings.DATA_DIR, "data.key");
}

/**
 * The cipher for this data, once its key is shown to be the one that the data was written with.
 * Call it in a transaction, which keeps two first starts from each generating a key.
 */
export async function unlock(trx: Db, settings: Settings): Promise<Cipher> {
    const file = generatedKeyFile(settings);
    if (!settings.DATA_KEY && !existsSync(file)) {
        if (await readValue(trx, KEY_CHECK)) {
            throw new CommandError(
                `This data is encrypted and its key is missing. Set DATA_KEY, or put ${file} back.`,
            );
        }
        writeFileSync(file, `${newToken()}\n`, { mode: 0o600, flag: "wx", flush: true });
    }
    const cipher = new Cipher(settings.DATA_KEY ?? readFileSync(file, "utf8").trim());
    await claimValue(trx, KEY_CHECK, cipher.digest(KEY_CHECK));
    if ((await readValue(trx, KEY_CHECK)) !== cipher.digest(KEY_CHECK)) {
        const source = settings.DATA_KEY ? "DATA_KEY" : file;
        throw new CommandError(`${source} is not the key that this data was encrypted with.`);
    }
    return cipher;
}
