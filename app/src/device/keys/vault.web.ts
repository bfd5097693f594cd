const SECRETS = "secrets";
const NONCE_BYTES = 12;

let database: Promise<IDBDatabase> | undefined;

function openDatabase(): Promise<IDBDatabase> {
    return new Promise((resolve, reject) => {
        const opening = indexedDB.open("vault", 1);
        opening.onupgradeneeded = () => {
            opening.result.createObjectStore("keys");
            opening.result.createObjectStore("records");
        };
        opening.onsuccess = () => resolve(opening.result);
        opening.onerror = () => {
            database = undefined;
            reject(opening.error);
        };
    });
}

async function transact<Result>(
    table: "keys" | "records",
    mode: IDBTransactionMode,
    ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
    const transaction = (await (database ??= openDatabase())).transaction(table, mode);
    const asked = ask(transaction.objectStore(table));
    return new Promise((resolve, reject) => {
        transaction.oncomplete = () => resolve(asked.result);
        transaction.onabort = () => reject(transaction.error);
    });
}

// Read each time and never remembered: another tab may have made or destroyed the key.
async function keyOf(owner: string): Promise<CryptoKey> {
    const read = (): Promise<CryptoKey> => transact("keys", "readonly", (keys) => keys.get(owner));
    const kept = await read();
    if (kept) return kept;
    return navigator.locks.request("vault-key", async () => {
        const madeMeanwhile = await read();
        if (madeMeanwhile) return madeMeanwhile;
        const key = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
            "encrypt",
            "decrypt",
        ]);
        await transact("keys", "readwrite", (keys) => keys.add(key, owner));
        return key;
    });
}

export async function sealBytes(owner: string, plain: Uint8Array): Promise<Uint8Array> {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const key = await keyOf(owner);
    const body = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, key, plain as BufferSource);
    const sealed = new Uint8Array(NONCE_BYTES + body.byteLength);
    sealed.set(iv);
    sealed.set(new Uint8Array(body), NONCE_BYTES);
    return sealed;
}

export async function unsealBytes(owner: string, sealed: Uint8Array): Promise<Uint8Array> {
    const iv = sealed.slice(0, NONCE_BYTES);
    const body = sealed.subarray(NONCE_BYTES) as BufferSource;
    const key = await keyOf(owner);
    return new Uint8Array(await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, body));
}

export async function writeRecord(owner: string, name: string, text: string): Promise<void> {
    const sealed = await sealBytes(owner, new TextEncoder().encode(text));
    await transact("records", "readwrite", (records) => records.put(sealed, `${owner}/${name}`));
}

export async function readRecord(owner: string, name: string): Promise<string | null> {
    const sealed = await transact("records", "readonly", (all) => all.get(`${owner}/${name}`));
    return sealed ? new TextDecoder().decode(await unsealBytes(owner, sealed)) : null;
}

export function removeRecord(owner: string, name: string): Promise<void> {
    return transact("records", "readwrite", (records) => records.delete(`${owner}/${name}`));
}

function recordsOf(owner: string): IDBKeyRange {
    return IDBKeyRange.bound(`${owner}/`, `${owner}/\uffff`);
}

export async function listRecords(owner: string): Promise<string[]> {
    const keys = await transact("records", "readonly", (all) => all.getAllKeys(recordsOf(owner)));
    return keys.map((key) => String(key).slice(owner.length + 1));
}

export async function destroyOwner(owner: string): Promise<void> {
    await transact("records", "readwrite", (records) => records.delete(recordsOf(owner)));
    await transact("keys", "readwrite", (keys) => keys.delete(owner));
}

export function readSecret(name: string): Promise<string | null> {
    return readRecord(SECRETS, name);
}

export function writeSecret(name: string, value: string): Promise<void> {
    return writeRecord(SECRETS, name, value);
}

export function removeSecret(name: string): Promise<void> {
    return removeRecord(SECRETS, name);
}
