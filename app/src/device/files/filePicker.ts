import { getDocumentAsync } from "expo-document-picker";

/** A file by its address, or a scanned page that is only in memory. */
export type GivenFile = { name: string; size?: number } & ({ uri: string } | { bytes: Uint8Array });

/** The last kind lets through a file with no extension, whose bytes then decide. */
const KINDS = [
    "application/pdf",
    "image/jpeg",
    "image/png",
    "image/heic",
    "image/heif",
    "application/octet-stream",
];

/** Opens the system's picker. Cancelling it gives no files. */
export async function pickFiles({ multiple = true, type = KINDS } = {}): Promise<GivenFile[]> {
    const { assets } = await getDocumentAsync({ type, multiple });
    return (assets ?? []).map(({ name, size, uri }) => ({ name, size, uri }));
}
