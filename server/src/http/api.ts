import type { RouteSpec } from "@mortgage/core/api/contract";
import { routes, type RouteKey } from "@mortgage/core/api/routes";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { openLoan } from "../loan/access";
import { signedInUser } from "../accounts/sessions";
import type { SignedIn } from "../accounts/tables";
import { forbidden, notFound, Refusal, signedOut } from "../platform/errors";
import { transact, type Services, type Tx } from "../platform/services";
import type { Api, FileReply } from "./call";
import { validate, withoutBlanks } from "./input";
import { earlierReply, once, replayKey } from "./replays";

declare module "fastify" {
    interface FastifyRequest {
        user: SignedIn | null;
    }
}

type Work = (tx: Tx) => Promise<unknown>;
type AnyHandler = (
    ctx: Services,
    input: { commit(work: Work): Promise<unknown> },
) => Promise<unknown>;

function sendFile(
    reply: FastifyReply,
    { content, type, name }: FileReply,
    produces: string,
): FileReply["content"] {
    if (name) {
        const encoded = encodeURIComponent(Buffer.from(name).toString()).replace(/['()*]/g, "_");
        void reply.header("content-disposition", `attachment; filename*=UTF-8''${encoded}`);
    }
    void reply.type(type ?? produces);
    return content;
}

/** Binds handlers to the route table of core: sign-in, roles, limits, validation and replays. */
export function createApi(app: FastifyInstance, services: Services): Api {
    app.decorateRequest("user", null);
    const rateOf = app.createRateLimit({
        max: services.settings.RATE_LIMIT,
        timeWindow: "1 minute",
        keyGenerator: (request) => request.user?.id ?? request.ip,
    });

    async function admit(
        { access }: RouteSpec,
        request: FastifyRequest,
        reply: FastifyReply,
    ): Promise<void> {
        if (access !== "public")
            request.user = await signedInUser(services, request.headers.authorization);
        const rate = await rateOf(request);
        if (!rate.isAllowed && rate.isExceeded) {
            void reply.header("retry-after", rate.ttlInSeconds);
            throw new Refusal(
                429,
                "too_many_requests",
                "Too many requests. Try again in a minute.",
            );
        }
        if (access === "public") return;
        if (!request.user) throw signedOut();
        if (access && !access.includes(request.user.role)) throw forbidden();
    }

    async function refuseStranger(key: RouteKey, { user, params }: FastifyRequest): Promise<void> {
        if (!user || !key.includes(" /loans/:id")) return;
        await openLoan({ ...services, user }, (params as { id: string }).id, "talk");
    }

    async function readInput(key: RouteKey, request: FastifyRequest): Promise<object> {
        const spec: RouteSpec = routes[key];
        const params = request.params as Record<string, string>;
        if (Object.values(params).some((value) => value.includes("\0"))) throw notFound("address");
        try {
            const query = spec.query && validate(spec.query, withoutBlanks(request.query));
            return { params, query, body: spec.body && validate(spec.body, request.body ?? {}) };
        } catch (error) {
            // A stranger gets 404 for everything under a loan, however wrong the request is.
            await refuseStranger(key, request);
            throw error;
        }
    }

    function bind(key: RouteKey, handler: AnyHandler, checksReplay: boolean): void {
        const spec: RouteSpec = routes[key];
        const [method, url] = key.split(" ");
        app.route({
            method,
            url,
            onRequest: (request, reply) => admit(spec, request, reply),
            async handler(request, reply) {
                const { user } = request;
                const actorId = user?.id ?? null;
                const ctx = { ...services, user };
                const replay = method === "GET" ? undefined : replayKey(services, request, actorId);
                const commit = (work: Work): Promise<unknown> =>
                    transact(
                        ctx,
                        (tx) => (replay ? once(tx, replay, () => work(tx)) : work(tx)),
                        actorId,
                    );
                const input = { ...(await readInput(key, request)), request, reply, commit };
                // A kept reply skips the handler's own check, and an agent's access can end.
                if (replay && user?.role === "agent") await refuseStranger(key, request);
                const earlier =
                    replay && checksReplay ? await earlierReply(services, replay) : undefined;
                const result = earlier ?? (await handler(ctx, input));
                return spec.produces
                    ? sendFile(reply, result as FileReply, spec.produces)
                    : spec.response?.parse(result);
            },
        });
    }

    return {
        on(key, typed) {
            const handler = typed as unknown as AnyHandler;
            const inTransaction: AnyHandler = (_, input) =>
                input.commit((tx) => handler(tx, input));
            bind(key, key.startsWith("GET") ? handler : inTransaction, false);
        },
        staged: (key, handler) => bind(key, handler as unknown as AnyHandler, true),
    };
}
