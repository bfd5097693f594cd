/**
 * Stands in for expo-file-system's upload and download tasks. They send through the client's
 * adapter, so `fakeServer` and `startDemo` answer them as they do any request.
 */

/** It is global, so that it outlasts `killApp`. */
export const transfers: { url: string; options: any }[] = ((globalThis as any).transfers ??= []);

function viaClient(url: string, options: any, done: string, config: object) {
    const { origin, pathname, searchParams } = new URL(url);
    const onProgress = ({ loaded, total = -1 }: { loaded: number; total?: number }) =>
        options.onProgress({ [done]: loaded, totalBytes: total });
    transfers.push({ url, options });
    return require("@/data/api/client").http.request({
        baseURL: origin,
        url: pathname,
        params: Object.fromEntries(searchParams),
        headers: options.headers,
        signal: options.signal,
        onUploadProgress: onProgress,
        onDownloadProgress: onProgress,
        ...config,
    });
}

export function UploadTask({ uri }: { uri: string }, url: string, options: any) {
    async function uploadAsync() {
        const data = new FormData();
        for (const [name, value] of Object.entries<any>(options.parameters)) {
            if (typeof value !== "string") throw new Error(`${name} is not a string`);
            data.append(name, value);
        }
        // The name on disk, as the server reads it.
        const name = decodeURIComponent(decodeURIComponent(uri.split("/").at(-1)!));
        data.append(options.fieldName, { uri, name, type: options.mimeType } as any);
        const reply = await viaClient(url, options, "bytesSent", {
            method: "POST",
            data,
            headers: { ...options.headers, "Content-Type": "multipart/form-data" },
            responseType: "json",
        });
        return { status: reply.status, body: JSON.stringify(reply.data) };
    }
    return { uploadAsync, release() {} };
}

export function DownloadTask(url: string, file: any, options: any) {
    async function downloadAsync() {
        file.write("a part");
        const { status, data } = await viaClient(url, options, "bytesWritten", {
            responseType: "arraybuffer",
        });
        if (status >= 300) throw new Error(`Unable to download a file: HTTP ${status}`);
        file.write(new Uint8Array(data));
        return file;
    }
    return { downloadAsync, release() {} };
}
