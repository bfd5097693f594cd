import { create } from "zustand";
import * as vault from "@/device/keys/vault";
import { cancelledError } from "../api/errors";
import { currentScope } from "../session/session";
import { STORED_VERSIONS, type StoredKey, type StoredName } from "./storageKeys";

export const SAVE_FAILED = "This phone couldn't save your latest changes. Free up some space.";
export const READ_FAILED = "This phone couldn't open what the app saved on it.";

/** Owns what belongs to the phone and outlasts every sign-in. */
export const DEVICE = "device";

const RETRY_MS = 5000;

const useFailedSaves = create<{ count: number }>(() => ({ count: 0 }));
const retries = new Map<string, ReturnType<typeof setTimeout>>();

/** A message for as long as some change is in memory only. */
export function useSaveProblem(): string | null {
    return useFailedSaves(({ count }) => (count > 0 ? SAVE_FAILED : null));
}

/** Plans another try for a record, or with none, ends its failure. */
function planRetry(record: string, retry?: () => void): void {
    clearTimeout(retries.get(record));
    if (retry) retries.set(record, setTimeout(retry, RETRY_MS));
    else retries.delete(record);
    useFailedSaves.setState({ count: retries.size });
}

function versionOf(key: StoredKey): number {
    return STORED_VERSIONS[key.split("/")[0] as StoredName];
}

export function encodeStored(key: StoredKey, value: unknown): string {
    return JSON.stringify({ version: versionOf(key), value });
}

export function decodeStored<Value>(key: StoredKey, text: string): Value {
    const { version, value } = JSON.parse(text);
    if (version !== versionOf(key)) throw new Error(READ_FAILED);
    return value;
}

const turns = new Map<string, Promise<unknown>>();

/** Work on one record runs in the order asked, though encrypting takes a varying time. */
function inTurn<Result>(record: string, work: () => Promise<Result>): Promise<Result> {
    const result = (turns.get(record) ?? Promise.resolve()).then(work);
    const turn = result.catch(() => {});
    turns.set(record, turn);
    void turn.then(() => turns.get(record) === turn && turns.delete(record));
    return result;
}

/** `undefined` means that nothing was stored. What cannot be read rejects. */
export function loadStored<Value>(owner: string, key: StoredKey): Promise<Value | undefined> {
    return inTurn(`${owner}/${key}`, async () => {
        const text = await vault.readRecord(owner, key);
        return text === null ? undefined : decodeStored<Value>(key, text);
    });
}

const unwritten = new Map<string, { value: unknown; saved: Promise<boolean> }>();

/** Resolves to whether the value is on disk. Of a burst of saves, only the newest is written. */
export function saveStored(owner: string, key: StoredKey, value: unknown): Promise<boolean> {
    const record = `${owner}/${key}`;
    const waiting = unwritten.get(record);
    if (waiting) return Object.assign(waiting, { value }).saved;
    const entry = {
        value,
        saved: inTurn(record, async (): Promise<boolean> => {
            if (unwritten.get(record) === entry) unwritten.delete(record);
            const saved = await vault.writeRecord(owner, key, encodeStored(key, entry.value)).then(
                () => true,
                () => false,
            );
            // Anything asked of the record since then has made this value out of date.
            const retry = (): unknown => turns.has(record) || saveStored(owner, key, entry.value);
            // The server holds all that the cache does, so that failure loses nothing.
            planRetry(record, saved || key === "cache" ? undefined : retry);
            return saved;
        }),
    };
    unwritten.set(record, entry);
    return entry.saved;
}

export function removeStored(owner: string, key: StoredKey): Promise<void> {
    const record = `${owner}/${key}`;
    unwritten.delete(record);
    return inTurn(record, () => {
        planRetry(record);
        return vault.removeRecord(owner, key);
    });
}

export async function listStored(owner: string, name: StoredName): Promise<StoredKey[]> {
    await Promise.all(turns.values());
    const keys = await vault.listRecords(owner);
    return keys.filter((key) => key.startsWith(`${name}/`)) as StoredKey[];
}

export async function wipeStored(owner: string): Promise<void> {
    await Promise.all(turns.values());
    for (const record of retries.keys()) if (record.startsWith(`${owner}/`)) planRetry(record);
    await vault.destroyOwner(owner);
}

async function withOwnKey(cipher: typeof vault.sealBytes, bytes: Uint8Array): Promise<Uint8Array> {
    const scope = currentScope();
    const result = scope && (await cipher(scope.userId, bytes));
    if (!result || scope.ended.aborted) throw cancelledError();
    return result;
}

/** Encrypts a file's bytes with the signed-in user's key, which signing out destroys. */
export function encryptBytes(plain: Uint8Array): Promise<Uint8Array> {
    return withOwnKey(vault.sealBytes, plain);
}

export function decryptBytes(sealed: Uint8Array): Promise<Uint8Array> {
    return withOwnKey(vault.unsealBytes, sealed);
}
