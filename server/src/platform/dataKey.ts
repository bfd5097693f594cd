import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Cipher, derivedKeyring, randomKey, type Keyring } from "./cipher";
import type { Db } from "./database/types";
import { CommandError } from "./errors";
import { newToken } from "./ids";
import type { Settings } from "./settings";
import { lockValue, readValue, writeValue } from "./storedValues";

export const KEY_CHECK = "keyCheck";
const KEYRING = "keyring";

export function generatedKeyFile(settings: Settings): string {
    return path.join(settings.DATA_DIR, "data.key");
}

export function generatedKey(settings: Settings): string | undefined {
    const file = generatedKeyFile(settings);
    return existsSync(file) ? readFileSync(file, "utf8").trim() : undefined;
}

function cipherOf(dataKey: string): Cipher {
    return new Cipher(derivedKeyring(dataKey));
}

/** Tells a data key from any other, and gives nothing of it away. */
export function keyCheckOf(dataKey: string): string {
    return cipherOf(dataKey).digest(KEY_CHECK);
}

/** From now on this data key, and no other, opens the data. */
export async function storeKeyring(trx: Db, keyring: Keyring, dataKey: string): Promise<void> {
    await writeValue(trx, KEY_CHECK, keyCheckOf(dataKey));
    await writeValue(trx, KEYRING, cipherOf(dataKey).seal(keyring, KEYRING));
}

/**
 * The keys of this data, once the data key is shown to be the one that they are sealed with.
 * Call it in a transaction, which keeps two first starts from each making keys.
 */
export async function unlock(trx: Db, settings: Settings): Promise<Keyring> {
    const file = generatedKeyFile(settings);
    let dataKey = settings.DATA_KEY ?? generatedKey(settings);
    if (dataKey === undefined) {
        if (await readValue(trx, KEY_CHECK)) {
            throw new CommandError(
                `This data is encrypted and its key is missing. Set DATA_KEY, or put ${file} back.`,
            );
        }
        dataKey = newToken();
        writeFileSync(file, `${dataKey}\n`, { mode: 0o600, flag: "wx", flush: true });
    }
    if ((await lockValue(trx, KEY_CHECK, keyCheckOf(dataKey))) !== keyCheckOf(dataKey)) {
        throw new CommandError(
            `${settings.DATA_KEY ? "DATA_KEY" : file} is not the key that this data was encrypted with. After \`key rotate\`, set DATA_KEY to the new one.`,
        );
    }
    const sealed = await readValue<string>(trx, KEYRING);
    if (sealed) return cipherOf(dataKey).open(sealed, KEYRING);
    const keyring = { ...derivedKeyring(dataKey), files: [randomKey()] };
    await storeKeyring(trx, keyring, dataKey);
    return keyring;
}
