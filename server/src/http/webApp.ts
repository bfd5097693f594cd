import { readFile } from "node:fs/promises";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { notFound } from "../platform/errors";

/** Serves the web build under /app/. Any address there that is not a file is a screen. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
    for (const url of ["/", "/app"]) app.get(url, (_, reply) => reply.redirect("/app/"));
    await app.register(
        async (scope) => {
            await scope.register(fastifyStatic, {
                root,
                preCompressed: true,
                cacheControl: false,
                dotfiles: "ignore",
                setHeaders(response, file) {
                    // The build names these by their content.
                    const lasting = path.dirname(file) === path.resolve(root, "assets");
                    response.setHeader(
                        "cache-control",
                        lasting ? "public, max-age=31536000, immutable" : "no-cache",
                    );
                    response.setHeader("vary", "accept-encoding");
                },
            });
            scope.setNotFoundHandler((request, reply) => {
                if (
                    !["GET", "HEAD"].includes(request.method) ||
                    /^\/app\/assets\/|\.js$/.test(request.url)
                )
                    throw notFound("file");
                return reply.sendFile("index.html");
            });
        },
        { prefix: "/app" },
    );
}

/** iOS and Android open an https link in the app only if its host serves these. The lender writes them. */
export function serveAppLinks(app: FastifyInstance, folder: string): void {
    for (const name of ["apple-app-site-association", "assetlinks.json"]) {
        app.get(`/.well-known/${name}`, async (_, reply) => {
            const content = await readFile(path.join(folder, name)).catch(() =>
                Promise.reject(notFound("file")),
            );
            return reply.type("application/json").send(content);
        });
    }
}
