import { isIP } from "node:net";
import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

/** Some proxies, such as Azure's gateway, forward `ip:port`, and the port changes with each connection. */
export function clientIp({ ip = "" }: FastifyRequest): string {
    return isIP(ip) ? ip : ip.replace(/^\[(.*)\](?::\d+)?$|^(.*):\d+$/, "$1$2");
}

/** What the limits for each address count by. One IPv6 subscriber has a whole /64. */
export function clientAddress(request: FastifyRequest): string {
    return normalizeIP(clientIp(request));
}
