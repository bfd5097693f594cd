import { File } from "expo-file-system";
import {
    clearSharedPayloads,
    getResolvedSharedPayloadsAsync,
    getSharedPayloads,
    type SharePayload,
} from "expo-sharing";
import { AppState, Linking, Platform } from "react-native";
import type { GivenFile } from "../files/filePicker";

export interface IncomingShare {
    /** Empty if only text or a link was shared. It rejects if the other app has taken its files back. */
    files: () => Promise<GivenFile[]>;
    /** Deletes the system's plain copies, unless a newer share has taken this one's place. */
    release: () => void;
}

function isFile({ shareType }: SharePayload): boolean {
    return shareType !== "text" && shareType !== "url";
}

/** Resolving fetches any link in a share, so it is done only where it must be, and never with one. */
async function filesOf(payloads: SharePayload[]): Promise<GivenFile[]> {
    const files = payloads.filter(isFile);
    if (Platform.OS === "ios" || files.length === 0)
        return files.map(({ value }) => ({ uri: value, name: new File(value).name }));
    return (await getResolvedSharedPayloadsAsync()).map((file) => ({
        uri: file.contentUri ?? file.value,
        name: file.originalName ?? "",
    }));
}

/** What another app has shared with this one. The system holds it until it is released. */
export function incomingShare(): IncomingShare | null {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    const values = (list: SharePayload[]): string => list.map(({ value }) => value).join();
    return {
        files: () => filesOf(payloads),
        release() {
            if (values(getSharedPayloads()) === values(payloads)) clearSharedPayloads();
        },
    };
}

export function forgetIncomingShare(): void {
    clearSharedPayloads();
}

/** Calls back now, and whenever a share may have come. Beside another app, only its link tells of one. */
export function watchIncomingShares(look: () => void): () => void {
    const listeners = [
        Linking.addEventListener("url", look),
        AppState.addEventListener("change", (state) => state === "active" && look()),
    ];
    look();
    return () => listeners.forEach((listener) => listener.remove());
}
