import type { Size } from "@mortgage/core/scan/geometry";
import { latin1 } from "@mortgage/core/text/bytes";

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** An address in memory, so that no image cache writes the picture to disk. */
export function jpegAddress(bytes: Uint8Array): string {
    return `data:image/jpeg;base64,${btoa(latin1(bytes))}`;
}

/** Read from the header, because Android's `Image.getSize` refuses an address in memory. */
export function jpegSize(bytes: Uint8Array): Size {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    for (let at = 2; at + 9 <= bytes.length; at += 2 + view.getUint16(at + 2)) {
        if (FRAME_MARKERS.includes(bytes[at + 1])) {
            return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
        }
    }
    throw new Error("This page couldn't be shown. Try again.");
}
