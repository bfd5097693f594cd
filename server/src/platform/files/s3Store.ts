import { buffer } from "node:stream/consumers";
import { AwsClient } from "aws4fetch";
import type { Settings } from "../settings";
import type { Store } from "./store";

export function s3Store(bucketUrl: string, settings: Settings): Store {
    const bucket = bucketUrl.replace(/\/$/, "");
    const client = new AwsClient({
        accessKeyId: settings.S3_ACCESS_KEY_ID ?? "",
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? "",
        region: settings.S3_REGION,
        service: "s3",
        retries: 2,
    });

    async function send(method: string, target: string, body?: Buffer): Promise<Buffer> {
        const response = await client
            .fetch(`${bucket}${target}`, {
                method,
                body: body as Uint8Array<ArrayBuffer>,
                signal: AbortSignal.timeout(60_000),
            })
            .catch(() => undefined);
        if (!response?.ok) {
            await response?.body?.cancel();
            const message = `The store at S3_URL ${response ? `answered ${response.status}` : "cannot be reached"}.`;
            throw Object.assign(new Error(message), {
                code: method === "GET" && response?.status === 404 ? "ENOENT" : "STORE_FAILED",
            });
        }
        return Buffer.from(await response.arrayBuffer());
    }

    return {
        // S3 needs the length first, so a file is held in memory on its way there.
        put: async (key, chunks) => void (await send("PUT", `/${key}`, await buffer(chunks))),
        get: (key) => send("GET", `/${key}`),
        remove: async (key) => void (await send("DELETE", `/${key}`)),
    };
}
