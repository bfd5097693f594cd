import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { notFound } from "../platform/errors";

/** The build names these by their content. */
const UNCHANGING = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build under /app/. Any address there that is not a file is a screen. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
    app.get("/", (_, reply) => reply.redirect("/app/"));
    await app.register(
        async (scope) => {
            await scope.register(fastifyStatic, {
                root,
                preCompressed: true,
                cacheControl: false,
                dotfiles: "ignore",
                setHeaders(response, file) {
                    const lasting = UNCHANGING.test(path.basename(file));
                    response.setHeader(
                        "cache-control",
                        lasting ? "public, max-age=31536000, immutable" : "no-cache",
                    );
                    response.setHeader("vary", "accept-encoding");
                },
            });
            scope.setNotFoundHandler((request, reply) => {
                if (request.method !== "GET" || /^\/app\/(_expo|assets)\//.test(request.url))
                    throw notFound("file");
                return reply.sendFile("index.html");
            });
        },
        { prefix: "/app" },
    );
}
