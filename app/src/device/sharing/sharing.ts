import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { writePlainCopy } from "../files/plainCopies";

export interface SharedFile {
    name: string;
    mime: string;
    bytes: Uint8Array;
}

/** The copy stays behind, since on Android the other app may read it after the sheet has closed. */
export async function shareFile({ name, mime, bytes }: SharedFile): Promise<void> {
    await shareAsync(writePlainCopy(name, bytes).uri, { mimeType: mime, dialogTitle: name });
}

export async function shareText(message: string): Promise<"shared" | "copied"> {
    await Share.share({ message });
    return "shared";
}
