import { DownloadTask, File, UploadTask, UploadType } from "expo-file-system";
import { newPlainCopy, plainName, removePlainCopy } from "./plainCopies";

export interface Transfer {
    url: string;
    headers: Record<string, string>;
    signal: AbortSignal;
    onProgress: (progress: { loaded: number; total?: number }) => void;
}

export interface SystemTransfers {
    /** Posts a form whose last part is the file. Gives the reply, whatever its status. */
    upload: (
        transfer: Transfer,
        fields: Record<string, string>,
        file: { uri: string; type: string },
    ) => Promise<{ status: number; body: string }>;
    /** Gives a plain copy's address, or why the server's reply was not kept. */
    download: (transfer: Transfer, name: string) => Promise<{ uri: string } | "refused" | "full">;
}

/** The library tells of these only in words, on both systems. */
const REFUSED = /\bHTTP \d{3}\b/;
const DISK_FULL = /ENOSPC|No space left|enough space/i;

/** Files go between the disk and the network without passing through JavaScript. Null in a browser. */
export const systemTransfers: SystemTransfers | null = {
    upload({ url, headers, signal, onProgress }, parameters, { uri, type }) {
        const task = new UploadTask(new File(uri), url, {
            uploadType: UploadType.MULTIPART,
            sessionType: "background",
            fieldName: "file",
            mimeType: type,
            parameters,
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) =>
                onProgress({ loaded: bytesSent, total: totalBytes }),
        });
        return task.uploadAsync().finally(() => task.release());
    },

    // Not `File.downloadFileAsync`, which on Android gives up when a reply takes 10 seconds to begin.
    async download({ url, headers, signal, onProgress }, name) {
        const file = newPlainCopy(plainName(name));
        const task = new DownloadTask(url, file, {
            sessionType: "foreground",
            headers,
            signal,
            onProgress: ({ bytesWritten, totalBytes }) =>
                onProgress({ loaded: bytesWritten, total: Math.max(totalBytes, 0) }),
        });
        try {
            await task.downloadAsync();
            if (signal.aborted) throw new Error("Cancelled");
            return { uri: file.uri };
        } catch (error) {
            removePlainCopy(file.uri);
            if (REFUSED.test(String(error))) return "refused";
            if (DISK_FULL.test(String(error))) return "full";
            throw error;
        } finally {
            task.release();
        }
    },
};
