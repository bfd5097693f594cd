import type { LentFile } from "./files";

function folderOf(owner: string): Promise<Cache> {
    return caches.open(`queued/${owner}`);
}

export async function readPicked(uri: string): Promise<Uint8Array> {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function releasePicked(uri: string): void {
    URL.revokeObjectURL(uri);
}

export async function writePrivateFile(
    owner: string,
    name: string,
    bytes: Uint8Array,
): Promise<void> {
    await (await folderOf(owner)).put(`/queued/${name}`, new Response(bytes as BufferSource));
}

export async function readPrivateFile(owner: string, name: string): Promise<Uint8Array | null> {
    const kept = await (await folderOf(owner)).match(`/queued/${name}`);
    return kept ? new Uint8Array(await kept.arrayBuffer()) : null;
}

export async function removePrivateFile(owner: string, name: string): Promise<void> {
    await (await folderOf(owner)).delete(`/queued/${name}`);
}

export async function removePrivateFiles(owner: string): Promise<void> {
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
