import type { LentFile } from "./files";

function shelfOf(owner: string): Promise<Cache> {
    return caches.open(`queued/${owner}`);
}

export async function readPicked(uri: string): Promise<Uint8Array> {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function releasePicked(uri: string): void {
    URL.revokeObjectURL(uri);
}

export async function shelve(owner: string, name: string, bytes: Uint8Array): Promise<void> {
    await (await shelfOf(owner)).put(`/queued/${name}`, new Response(bytes as BufferSource));
}

export async function readShelved(owner: string, name: string): Promise<Uint8Array | null> {
    const kept = await (await shelfOf(owner)).match(`/queued/${name}`);
    return kept ? new Uint8Array(await kept.arrayBuffer()) : null;
}

export async function removeShelved(owner: string, name: string): Promise<void> {
    await (await shelfOf(owner)).delete(`/queued/${name}`);
}

export async function clearShelf(owner: string): Promise<void> {
    await caches.delete(`queued/${owner}`);
}

export async function lendAsFormPart(
    bytes: Uint8Array,
    name: string,
    type: string,
): Promise<LentFile> {
    return { part: new File([bytes as BufferSource], name, { type }), giveBack() {} };
}

export function forgetPicked(): void {}
