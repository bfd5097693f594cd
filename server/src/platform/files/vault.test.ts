import { randomBytes } from "node:crypto";
import { MEGABYTE } from "@mortgage/core/documents/limits";
import { expect, test } from "vitest";
import { sealedAsOneValue } from "../../../test/oldFiles";
import { derivedKeyring, randomKey, TAG_BYTES } from "../cipher";
import { memoryStore } from "./memoryStore";
import { CHUNK_BYTES } from "./sealing";
import { Spool } from "./spool";
import { bytesOf } from "./store";
import { Vault } from "./vault";

const DATA_KEY = "a data key";
const keyring = { ...derivedKeyring(DATA_KEY), files: [randomKey()] };
const store = memoryStore();
const vault = new Vault(store, keyring);
const FILE = randomBytes(3 * CHUNK_BYTES + 100);
const HEAD = 19;
const SEALED_CHUNK = CHUNK_BYTES + TAG_BYTES;

/** What a reader is given before the stream fails. */
async function givenBeforeFailure(key: string) {
    const given: Buffer[] = [];
    const reading = (async () => {
        for await (const chunk of await vault.open(key)) given.push(chunk);
    })();
    await expect(reading).rejects.toThrow();
    return Buffer.concat(given);
}

function flipped(sealed: Buffer, at: number) {
    return Buffer.from(sealed).fill(sealed[at] ^ 1, at, at + 1);
}

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES])(
    "a file of %i bytes comes back whole, in either format",
    async (size) => {
        const bytes = FILE.subarray(0, size);
        expect((await vault.read(await vault.save(bytes))).equals(bytes)).toBe(true);
        await store.put("old", [sealedAsOneValue(DATA_KEY, bytes, "old")]);
        expect((await vault.read("old")).equals(bytes)).toBe(true);
    },
);

const chunk = (sealed: Buffer, index: number) =>
    sealed.subarray(HEAD + index * SEALED_CHUNK, HEAD + (index + 1) * SEALED_CHUNK);
const withChunks = (order: number[]) => (sealed: Buffer) =>
    Buffer.concat([sealed.subarray(0, HEAD), ...order.map((index) => chunk(sealed, index))]);

test.each<[string, (sealed: Buffer) => Buffer, number]>([
    ["two chunks swapped", withChunks([0, 2, 1, 3]), 1],
    ["a chunk left out", withChunks([0, 1, 3]), 2],
    ["a chunk repeated", withChunks([0, 0, 1, 2, 3]), 1],
    ["its end cut at a chunk", withChunks([0, 1]), 2],
    ["only its head", withChunks([]), 0],
    ["its last byte cut", (sealed) => sealed.subarray(0, -1), 3],
    ["a byte added", (sealed) => Buffer.concat([sealed, Buffer.of(0)]), 3],
    ["a bit changed", (sealed) => flipped(sealed, HEAD + SEALED_CHUNK + 5), 1],
    ["another salt", (sealed) => flipped(sealed, 10), 0],
    ["another key's number", (sealed) => flipped(sealed, 2), 0],
    ["another format", (sealed) => flipped(sealed, 0), 0],
    ["nothing left", () => Buffer.alloc(0), 0],
])("a file with %s fails, and gives only true bytes first", async (_, alter, goodChunks) => {
    const key = await vault.save(FILE);
    await store.put(key, [alter(await bytesOf(await store.get(key)))]);
    const given = await givenBeforeFailure(key);
    expect(given.length).toBeLessThanOrEqual(goodChunks * CHUNK_BYTES);
    expect(given.equals(FILE.subarray(0, given.length))).toBe(true);
});

test("a file does not open under another's key", async () => {
    await store.put("other", await store.get(await vault.save(FILE)));
    expect(await givenBeforeFailure("other")).toHaveLength(0);
});

test("an altered file of release 0.1.0 gives no byte at all", async () => {
    const sealed = sealedAsOneValue(DATA_KEY, FILE, "old");
    for (const altered of [flipped(sealed, sealed.length - 20), sealed.subarray(0, -CHUNK_BYTES)]) {
        await store.put("old", [altered]);
        expect(await givenBeforeFailure("old")).toHaveLength(0);
    }
});

test("spools that outgrow their memory give back what they took", async () => {
    const large = randomBytes(3 * MEGABYTE);
    const parts = [FILE, large, FILE];
    const spools = await Promise.all([1, 2, 3].map(() => Spool.of(parts)));
    for (const spool of spools) {
        expect((await bytesOf(spool)).equals(Buffer.concat(parts))).toBe(true);
        for (const start of [10, FILE.length + 10]) {
            const rest = await vault.read(await vault.save(spool.from(start)));
            expect(rest.equals(Buffer.concat(parts).subarray(start))).toBe(true);
        }
        await spool.close();
    }
});
