import { setImmediate as nextTurn } from "node:timers/promises";

const SLICE_BYTES = 512 * 1024;

/** Bytes a slice at a time. Other requests get a turn between slices, where a whole file would stall them. */
export async function* slicesOf(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
        if (at > 0) await nextTurn();
        yield bytes.subarray(at, at + SLICE_BYTES);
    }
}

/** A new buffer with memory of its own, made a slice at a time. `change` keeps a slice's length. */
export async function copyBySlices(
    bytes: Uint8Array,
    change = (slice: Uint8Array): Uint8Array => slice,
): Promise<Buffer<ArrayBuffer>> {
    const copy = Buffer.alloc(bytes.length);
    let at = 0;
    for await (const slice of slicesOf(bytes)) {
        copy.set(change(slice), at);
        at += slice.length;
    }
    return copy;
}
