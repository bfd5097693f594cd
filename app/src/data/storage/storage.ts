import pLimit, { type LimitFunction } from "p-limit";
import { create } from "zustand";
import * as vault from "@/device/keys/vault";
import { cancelledError } from "../api/errors";
import { currentScope } from "../session/session";
import { STORED_VERSIONS, type StoredKey, type StoredName } from "./storageKeys";
import { upgrade, type Upgrades } from "./upgrades";

export { READ_FAILED } from "./upgrades";

export const SAVE_FAILED = "This phone couldn't save your latest changes. Free up some space.";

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

export function decodeStored<Value>(key: StoredKey, text: string, upgrades?: Upgrades): Value {
    const { version, value } = JSON.parse(text);
    return upgrade(value, version, versionOf(key), upgrades);
}

const queues = new Map<string, LimitFunction>();

function isBusy(queue: LimitFunction | undefined): boolean {
    return queue !== undefined && queue.activeCount + queue.pendingCount > 0;
}

/** Work on one record runs in the order asked, though encrypting takes a varying time. */
function inOrder<Result>(record: string, work: () => Promise<Result>): Promise<Result> {
    for (const [name, queue] of queues) if (!isBusy(queue)) queues.delete(name);
    const queue = queues.get(record) ?? pLimit(1);
    queues.set(record, queue);
    return queue(work);
}

function allSettled(): Promise<unknown> {
    return Promise.all([...queues.values()].map((queue) => queue(() => {})));
}

/** `undefined` means that nothing was stored. An older format is upgraded; what cannot be read rejects. */
export function loadStored<Value>(
    owner: string,
    key: StoredKey,
    upgrades?: Upgrades,
): Promise<Value | undefined> {
    return inOrder(`${owner}/${key}`, async () => {
        const text = await vault.readRecord(owner, key);
        return text === null ? undefined : decodeStored<Value>(key, text, upgrades);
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
        saved: inOrder(record, async (): Promise<boolean> => {
            if (unwritten.get(record) === entry) unwritten.delete(record);
            const saved = await vault.writeRecord(owner, key, encodeStored(key, entry.value)).then(
                () => true,
                () => false,
            );
            // Anything asked of the record since then has made this value out of date.
            const retry = (): unknown =>
                isBusy(queues.get(record)) || saveStored(owner, key, entry.value);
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
    return inOrder(record, () => {
        planRetry(record);
        return vault.removeRecord(owner, key);
    });
}

export async function listStored(owner: string, name: StoredName): Promise<StoredKey[]> {
    await allSettled();
    const keys = await vault.listRecords(owner);
    return keys.filter((key) => key.startsWith(`${name}/`)) as StoredKey[];
}

export async function wipeStored(owner: string): Promise<void> {
    await allSettled();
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
