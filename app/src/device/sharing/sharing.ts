import { shareAsync } from "expo-sharing";
import { AppState, Platform, Share } from "react-native";
import { plainName, removePlainCopy, writePlainCopy } from "../files/plainCopies";
import { useCover, useShareSheet } from "../lock/cover";

/** In memory, or on a phone a plain copy that sharing then deletes. */
export type SharedFile = { name: string; mime: string } & ({ bytes: Uint8Array } | { uri: string });

/** On Android the other app may read the file after the sheet has closed, as a cloud drive does. */
const READING_MS = 10 * 60_000;

function removeOnceRead(uri: string): void {
    const sharedAt = Date.now();
    function remove(): void {
        clearTimeout(timer);
        listener.remove();
        removePlainCopy(uri);
    }
    const timer = setTimeout(remove, READING_MS);
    // Timers stand still while the app is away.
    const listener = AppState.addEventListener("change", () => {
        if (Date.now() - sharedAt >= READING_MS) remove();
    });
}

async function showSheet(show: () => Promise<unknown>): Promise<void> {
    useShareSheet.setState({ open: Platform.OS === "ios" });
    try {
        await show();
    } finally {
        useShareSheet.setState({ open: false });
    }
}

export async function shareFile(file: SharedFile): Promise<void> {
    const { uri } = "uri" in file ? file : writePlainCopy(plainName(file.name), file.bytes);
    // iOS cannot be told to close its sheet at the lock, so the sheet loses its file.
    const stop = useCover.subscribe(({ locked }) => {
        if (locked && Platform.OS === "ios") removePlainCopy(uri);
    });
    try {
        await showSheet(() => shareAsync(uri, { mimeType: file.mime, dialogTitle: file.name }));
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
    await showSheet(() => Share.share({ message }));
    return "shared";
}
