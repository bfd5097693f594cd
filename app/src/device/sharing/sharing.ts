import { shareAsync } from "expo-sharing";
import { AppState, Platform, Share } from "react-native";
import { plainName, removePlainCopy, writePlainCopy } from "../files/plainCopies";
import { useCover } from "../lock/cover";

/** In memory, or on a phone a plain copy that sharing then deletes. */
export type SharedFile = { name: string; mime: string } & ({ bytes: Uint8Array } | { uri: string });

/** On Android the other app may read the file after the sheet has closed, as a cloud drive does. */
const READING_MS = 10 * 60_000;

function removeOnceRead(uri: string): void {
    const sharedAt = Date.now();
    const listener = AppState.addEventListener("change", () => {
        if (Date.now() - sharedAt < READING_MS) return;
        listener.remove();
        removePlainCopy(uri);
    });
}

export async function shareFile(file: SharedFile): Promise<void> {
    const { uri } = "uri" in file ? file : writePlainCopy(plainName(file.name), file.bytes);
    // iOS keeps its sheet above the lock and cannot be told to close it, so it loses its file.
    const stop = useCover.subscribe(({ locked }) => {
        if (locked && Platform.OS === "ios") removePlainCopy(uri);
    });
    try {
        await shareAsync(uri, { mimeType: file.mime, dialogTitle: file.name });
    } catch {
        removePlainCopy(uri);
        throw new Error("The share sheet didn't open. Try again.");
    } finally {
        stop();
    }
    if (Platform.OS === "android") removeOnceRead(uri);
    else removePlainCopy(uri);
}

export async function shareText(message: string): Promise<"shared" | "copied"> {
    await Share.share({ message });
    return "shared";
}
