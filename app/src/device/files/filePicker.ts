import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { offerPhotos } from "./photos";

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
    const photos = type.includes("image/jpeg") ? await offerPhotos(multiple) : null;
    if (photos) return photos;
    // Android would copy on the UI thread, so `readPicked` does it afterwards.
    const copyToCacheDirectory = Platform.OS !== "android";
    const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory });
    return (assets ?? []).map(({ name, size, uri }) => ({ name, size, uri }));
}
