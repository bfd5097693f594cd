import type { FastifyRequest } from "fastify";
import { isLoopback, type Settings } from "../platform/settings";

const PROXY_HEADER =
    /^(via|forwarded|x-forwarded-.+|x-original-.+|.+-(real|client|connecting)-ip)$/;

function namesAnotherMachine(url: string | undefined): boolean {
    return url !== undefined && !(URL.canParse(url) && isLoopback(new URL(url).hostname));
}

/**
 * Whether other machines can reach the server: its settings say so, or this request shows signs of
 * a proxy that it was not told of. With no more than `proxy_pass`, nginx's only sign is HTTP/1.0.
 */
export function isExposed(
    { HOST, TRUST_PROXY, PUBLIC_URL }: Settings,
    { headers, raw }: FastifyRequest,
): boolean {
    return (
        !isLoopback(HOST) ||
        TRUST_PROXY ||
        raw.httpVersion === "1.0" ||
        Object.keys(headers).some((name) => PROXY_HEADER.test(name)) ||
        [PUBLIC_URL, `http://${headers.host}`, headers.origin].some(namesAnotherMachine)
    );
}
