import type { RouteSpec } from "@mortgage/core/api/routeSpec";
import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { isProcessor } from "@mortgage/core/loan/rights";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { conflict, forbidden, notFound, Refusal, signedOut } from "../platform/errors";
import { transact, type Services, type Tx } from "../platform/services";
import type { Api, Ctx, FileReply, Guards, SignedIn } from "./call";
import { clientAddress } from "./clientAddress";
import { validate, withoutBlanks } from "./input";
import { claimKey, keepReply, keptReply, replayKey } from "./replays";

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
    { content, size, type, name }: FileReply,
    produces: string,
): FileReply["content"] {
    if (name) {
        const encoded = encodeURIComponent(Buffer.from(name).toString()).replace(/['()*]/g, "_");
        void reply.header("content-disposition", `attachment; filename*=UTF-8''${encoded}`);
    }
    if (size !== undefined) void reply.header("content-length", size);
    void reply.type(type ?? produces);
    return content;
}

/** Binds handlers to the route table of core: sign-in, roles, limits, validation and replays. */
export function createApi(app: FastifyInstance, services: Services, guards: Guards): Api {
    app.decorateRequest("user", null);
    const rateOf = app.createRateLimit({
        max: services.settings.RATE_LIMIT,
        timeWindow: "1 minute",
        keyGenerator: (request) => request.user?.id ?? clientAddress(request),
    });

    async function admit(
        { access, licensed }: RouteSpec,
        request: FastifyRequest,
        reply: FastifyReply,
    ): Promise<void> {
        if (access !== "public") request.user = await guards.authenticate(services, request);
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
        if (licensed && isProcessor(request.user))
            throw forbidden("Only a loan officer can do that.");
    }

    async function refuseStranger(ctx: Ctx, loanId: string | null): Promise<void> {
        if (loanId && !(await guards.isOnLoan(ctx, loanId))) throw notFound("loan");
    }

    /** A kept reply skips the handler's own check, and access can end. */
    async function replayed(ctx: Ctx, replay: string): Promise<unknown> {
        const kept = await keptReply(ctx, replay);
        if (!kept) return undefined;
        await refuseStranger(ctx, kept.loanId);
        if (kept.reply !== undefined) return kept.reply;
        // A 404 would tell someone who is still on the loan that they have lost it.
        throw kept.loanId ? conflict("already_done", "That was already done.") : notFound("record");
    }

    /** Does the work and keeps its reply in one transaction. A repeat waits for it, and gets that reply. */
    async function once(tx: Tx & Ctx, replay: string, work: Work): Promise<unknown> {
        while (!(await claimKey(tx, replay))) {
            // An old reply can be forgotten between the two looks, which frees its key.
            const kept = await replayed(tx, replay);
            if (kept !== undefined) return kept;
        }
        const reply = await work(tx);
        // Whoever gives a loan up by this very request still gets its bare answer again.
        const { loanId } = tx.opened;
        await keepReply(tx, replay, {
            reply,
            loanId: loanId && (await guards.isOnLoan(tx, loanId)) ? loanId : null,
        });
        return reply;
    }

    async function readInput(ctx: Ctx, key: RouteKey, request: FastifyRequest): Promise<object> {
        const spec: RouteSpec = routes[key];
        const params = request.params as Record<string, string>;
        if (Object.values(params).some((value) => value.includes("\0"))) throw notFound("address");
        try {
            const query = spec.query && validate(spec.query, withoutBlanks(request.query));
            return { params, query, body: spec.body && validate(spec.body, request.body ?? {}) };
        } catch (error) {
            // A stranger gets 404 for everything under a loan, however wrong the request is.
            if (key.includes(" /loans/:id")) await refuseStranger(ctx, params.id);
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
                const ctx = { ...services, user, opened: {} } as Ctx;
                const replay = method === "GET" ? undefined : replayKey(services, request, actorId);
                const toSend = (result: unknown): unknown => spec.response?.parse(result);
                const commit = (work: Work): Promise<unknown> =>
                    transact(
                        ctx,
                        (tx) =>
                            replay
                                ? once(tx as Tx & Ctx, replay, (same) => work(same).then(toSend))
                                : work(tx),
                        actorId,
                    );
                const input = { ...(await readInput(ctx, key, request)), request, reply, commit };

                const earlier = replay && checksReplay ? await replayed(ctx, replay) : undefined;
                const result = earlier ?? (await handler(ctx, input));
                return spec.produces
                    ? sendFile(reply, result as FileReply, spec.produces)
                    : toSend(result);
            },
        });
    }

    return {
        on(key, typed, again) {
            const handler = typed as unknown as AnyHandler;
            const inTransaction: AnyHandler = async (ctx, input) => {
                let isRepeat = true;
                const reply = await input.commit((tx) => {
                    isRepeat = false;
                    return handler(tx, input);
                });
                return isRepeat && again
                    ? again(ctx as Ctx, input as never, reply as never)
                    : reply;
            };
            bind(key, key.startsWith("GET") ? handler : inTransaction, false);
        },
        staged: (key, handler) => bind(key, handler as unknown as AnyHandler, true),
    };
}
