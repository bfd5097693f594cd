import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import https from "node:https";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";

interface DownloadOptions {
    accept: string;
    mostBytes: number;
    /** Milliseconds for all of it, redirects and body included. */
    mostTime: number;
}

export type Download = (url: string, options: DownloadOptions) => Promise<Buffer>;

const MOST_REDIRECTS = 5;

function failure(code: string): Error {
    return Object.assign(new Error(code), { code });
}

/**
 * Fetches from an address that outside data gave. The agent checks the IP address of each connection,
 * a redirect's too, and refuses all but public ones. `https.get` itself refuses any other protocol.
 */
export function publicDownload(agent = new RequestFilteringHttpsAgent()): Download {
    return async (address, { accept, mostBytes, mostTime }) => {
        const headers = { accept, "user-agent": "mortgage-lending" };
        const options = { agent, headers, signal: AbortSignal.timeout(mostTime) };

        async function open(url: URL, redirects: number): Promise<IncomingMessage> {
            const request = https.get(url, options).on("error", () => {});
            const [reply] = (await once(request, "response")) as [IncomingMessage];
            const { statusCode = 0, headers } = reply;
            if (statusCode === 200) return reply;
            reply.destroy();
            if (statusCode >= 400 || !headers.location) throw failure(`HTTP_${statusCode}`);
            if (redirects === MOST_REDIRECTS) throw failure("TOO_MANY_REDIRECTS");
            return open(new URL(headers.location, url), redirects + 1);
        }

        const chunks: Buffer[] = [];
        let size = 0;
        for await (const chunk of await open(new URL(address), 0)) {
            size += chunk.length;
            if (size > mostBytes) throw failure("TOO_LARGE");
            chunks.push(chunk);
        }
        // A body that has no stated length ends as if whole when the time is up.
        options.signal.throwIfAborted();
        return Buffer.concat(chunks);
    };
}
