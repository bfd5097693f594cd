/** Engines limit how many arguments a call takes. */
const BYTES_PER_CALL = 8192;

/** One character for each byte, as `btoa` wants. Expo's `TextDecoder` reads only UTF-8. */
export function latin1(bytes: Uint8Array): string {
    let text = "";
    for (let at = 0; at < bytes.length; at += BYTES_PER_CALL) {
        text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_PER_CALL));
    }
    return text;
}
