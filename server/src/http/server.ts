import { randomUUID } from "node:crypto";
import type { ServerOptions } from "node:https";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import type { RouteSpec } from "@mortgage/core/api/routeSpec";
import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { MINUTE } from "@mortgage/core/time/days";
import Fastify, {
    errorCodes,
    LogController,
    type FastifyBaseLogger,
    type FastifyInstance,
    type FastifyRequest,
} from "fastify";
import helmet from "helmet";
import { notFound, Refusal } from "../platform/errors";
import type { Services } from "../platform/services";
import { isLoopback } from "../platform/settings";
import { createApi } from "./api";
import type { Area, Guards } from "./call";
import { clientIp } from "./clientAddress";
import { sendFailure } from "./failures";
import { MAX_BODY_BYTES } from "./input";
import { serveAppLinks, serveWebApp } from "./webApp";

const CONTENT_POLICY = {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    connectSrc: ["'self'", "data:", "blob:"],
    frameSrc: ["blob:"],
    fontSrc: ["'self'", "data:"],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
};

/** Mail and chat apps add a slash to links. Under /app/ it is the web build's own. */
function withoutTrailingSlash({ url = "/" }: { url?: string }): string {
    return url.startsWith("/app/") ? url : url.replace(/^(\/[^?]+)\/(?=\?|$)/, "$1");
}

function cameInPlain(request: FastifyRequest): boolean {
    return (
        request.protocol !== "https" && !isLoopback(clientIp(request)) && request.url !== "/health"
    );
}

/** Takes an empty body for no body, as many clients send the JSON header on every request. */
function acceptJsonOnly(app: FastifyInstance): void {
    const parse = app.getDefaultJsonParser("error", "error");
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>(
        "application/json",
        { parseAs: "string" },
        (request, body, done) => (body ? void parse(request, body, done) : done(null)),
    );
}

/** A page with no script posts its form in the browser's own encoding. No other route takes that. */
function acceptPageForms(app: FastifyInstance): void {
    app.addContentTypeParser<string>(
        "application/x-www-form-urlencoded",
        { parseAs: "string" },
        ({ method, routeOptions }, body, done) => {
            const spec: RouteSpec | undefined = routes[`${method} ${routeOptions.url}` as RouteKey];
            if (spec?.produces?.startsWith("text/html"))
                done(null, Object.fromEntries(new URLSearchParams(body)));
            else done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
        },
    );
}

/** In place of Fastify's JSON Schema compilers, which take an eighth of the server's start to load. */
function unused(): never {
    throw new Error("A route's schemas are zod's, and go in core's route table.");
}

export async function buildServer(
    services: Services,
    { areas, guards }: { areas: Area[]; guards: Guards },
    { webRoot, tls }: { webRoot?: string; tls?: ServerOptions } = {},
): Promise<FastifyInstance> {
    const { TRUST_PROXY } = services.settings;
    const app: FastifyInstance = Fastify({
        https: tls ?? null,
        loggerInstance: services.log as FastifyBaseLogger,
        logController: new LogController({ disableRequestLogging: true }),
        genReqId: () => randomUUID(),
        trustProxy: TRUST_PROXY && ((_, hop) => hop === 0),
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: 10 * MINUTE,
        rewriteUrl: withoutTrailingSlash,
        frameworkErrors: sendFailure,
        return503OnClosing: false,
        schemaController: { compilersFactory: { buildValidator: unused, buildSerializer: unused } },
    });
    acceptJsonOnly(app);
    acceptPageForms(app);
    app.setErrorHandler(sendFailure);
    app.setNotFoundHandler(() => Promise.reject(notFound("address")));
    const addSafetyHeaders = helmet({
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
        strictTransportSecurity: Boolean(tls) || TRUST_PROXY,
    });
    await app.register(rateLimit, { global: false });
    await app.register(multipart);

    app.addHook("onRequest", (request, reply, done) =>
        addSafetyHeaders(request.raw, reply.raw, () => done()),
    );
    app.addHook("onRequest", (request, reply, done) => {
        reply.raw.setHeader("cache-control", "no-store").setHeader("x-request-id", request.id);
        done(
            TRUST_PROXY && cameInPlain(request)
                ? new Refusal(403, "plain_http", "Use https://.")
                : undefined,
        );
    });
    // The route's pattern is logged and never the address, which can hold a code or a search.
    app.addHook("onResponse", (request, reply, done) => {
        const route = `${request.method} ${request.routeOptions.url ?? "?"}`;
        request.log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
        done();
    });
    app.addHook("preClose", () => services.signals.close());

    const api = createApi(app, services, guards);
    for (const area of areas) area.routes(api);
    serveAppLinks(app, services.settings.DATA_DIR);
    if (webRoot) await serveWebApp(app, webRoot);
    return app;
}
