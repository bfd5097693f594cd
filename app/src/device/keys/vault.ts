import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import * as SecureStore from "expo-secure-store";

const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const NONCE_CHARACTERS = 16;
const TAG_BYTES = 16;

const keys = new Map<string, Promise<AESEncryptionKey>>();

/** iOS keeps the keychain when the app is deleted, but not this mark, nor the lock's setting. */
function markOf(name: string): string {
    return `secrets/${name}`;
}

export async function readSecret(name: string): Promise<string | null> {
    if (await AsyncStorage.getItem(markOf(name))) return SecureStore.getItemAsync(name, KEYCHAIN);
    await SecureStore.deleteItemAsync(name, KEYCHAIN);
    return null;
}

export async function writeSecret(name: string, value: string): Promise<void> {
    await Promise.all([
        SecureStore.setItemAsync(name, value, KEYCHAIN),
        AsyncStorage.setItem(markOf(name), "kept"),
    ]);
}

export async function removeSecret(name: string): Promise<void> {
    await Promise.all([
        SecureStore.deleteItemAsync(name, KEYCHAIN),
        AsyncStorage.removeItem(markOf(name)),
    ]);
}

async function loadKey(owner: string): Promise<AESEncryptionKey> {
    const kept = await SecureStore.getItemAsync(`key.${owner}`, KEYCHAIN);
    if (kept) return AESEncryptionKey.import(kept, "hex");
    const key = await AESEncryptionKey.generate();
    await SecureStore.setItemAsync(`key.${owner}`, await key.encoded("hex"), KEYCHAIN);
    return key;
}

function keyOf(owner: string): Promise<AESEncryptionKey> {
    let key = keys.get(owner);
    if (!key) {
        key = loadKey(owner);
        keys.set(owner, key);
        key.catch(() => keys.delete(owner));
    }
    return key;
}

/** AES-256-GCM under the owner's key: nonce, ciphertext, tag. */
export async function sealBytes(owner: string, plain: Uint8Array): Promise<Uint8Array> {
    return (await aesEncryptAsync(plain, await keyOf(owner))).combined();
}

async function decrypt(owner: string, sealed: AESSealedData): Promise<Uint8Array> {
    const plain = await aesDecryptAsync(sealed, await keyOf(owner));
    // Android 9 and older put sixteen zeros after the text.
    const length = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
    return plain.length > length ? plain.slice(0, length) : plain;
}

export async function unsealBytes(owner: string, sealed: Uint8Array): Promise<Uint8Array> {
    return decrypt(owner, AESSealedData.fromCombined(sealed));
}

export async function writeRecord(owner: string, name: string, text: string): Promise<void> {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await keyOf(owner));
    await AsyncStorage.setItem(`${owner}/${name}`, await sealed.combined("base64"));
}

export async function readRecord(owner: string, name: string): Promise<string | null> {
    const kept = await AsyncStorage.getItem(`${owner}/${name}`);
    if (kept === null) return null;
    // On Android `fromParts` reads base64, and `fromCombined` does not.
    const nonce = kept.slice(0, NONCE_CHARACTERS);
    const sealed = AESSealedData.fromParts(nonce, kept.slice(NONCE_CHARACTERS), TAG_BYTES);
    return new TextDecoder().decode(await decrypt(owner, sealed));
}

export function removeRecord(owner: string, name: string): Promise<void> {
    return AsyncStorage.removeItem(`${owner}/${name}`);
}

export async function listRecords(owner: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(`${owner}/`))
        .map((key) => key.slice(owner.length + 1));
}

/** Removes the owner's records, then their key, which makes their sealed files unreadable too. */
export async function destroyOwner(owner: string): Promise<void> {
    await Promise.all((await listRecords(owner)).map((name) => removeRecord(owner, name)));
    keys.delete(owner);
    await SecureStore.deleteItemAsync(`key.${owner}`, KEYCHAIN);
}
