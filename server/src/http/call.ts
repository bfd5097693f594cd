import type { Readable } from "node:stream";
import type { PathParams } from "@mortgage/core/api/routeSpec";
import type { Received, RouteKey, Routes, Sent } from "@mortgage/core/api/routes";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Tables } from "../platform/database/types";
import type { Job } from "../platform/jobs";
import type { Services, Tx } from "../platform/services";

export type SignedIn = Tables["users"] &
    Pick<Tables["sessions"], "tokenHash" | "provedAt" | "secondStepAt"> & {
        /** The next day on which any teammate starts or ends. It comes with the sign-in to save a query. */
        teamsDueOn: string | null;
        /** A change that is still giving them loans, or taking some away. */
        teamChangeId: string | null;
        /** Any removal from the staff that has yet to reach all of its loans. */
        removalId: string | null;
    };

interface Request {
    user: SignedIn;
    /** The loan that it has opened. A kept reply is given again only to someone who is still on it. */
    opened: { loanId?: string };
}

/** The services, for a signed-in user. */
export type Ctx = Services & Request;
/** A transaction, for a signed-in user. */
export type UserTx = Tx & Request;

export interface FileReply {
    content: Uint8Array | string | Readable;
    /** The length of a stream, where it is known. */
    size?: number;
    /** The route's `produces`, unless given. */
    type?: string;
    /** The name to save it under. */
    name?: string;
}

export type Reply<Key extends RouteKey> = Routes[Key] extends { produces: string }
    ? FileReply
    : Sent<Key, "response">;

type Caller<Key extends RouteKey> = Routes[Key] extends { access: "public" } ? unknown : Request;

export interface Input<Key extends RouteKey> {
    params: PathParams<Key>;
    query: Received<Key, "query">;
    body: Received<Key, "body">;
    request: FastifyRequest;
    reply: FastifyReply;
}

export type Handler<Key extends RouteKey> = (
    ctx: (Key extends `GET ${string}` ? Services : Tx) & Caller<Key>,
    input: Input<Key>,
) => Promise<Reply<Key>>;

export type Commit<Key extends RouteKey> = (
    work: (tx: Tx & Caller<Key>) => Promise<Reply<Key>>,
) => Promise<Reply<Key>>;

export type StagedHandler<Key extends RouteKey> = (
    ctx: Services & Caller<Key>,
    input: Input<Key> & { commit: Commit<Key> },
) => Promise<Reply<Key>>;

/** Takes out of a kept reply what its caller may no longer read. */
type Again<Key extends RouteKey> = (
    ctx: Ctx,
    input: Input<Key>,
    kept: Received<Key, "response">,
) => Promise<Received<Key, "response">>;

export interface Api {
    /** A GET reads. Any other method runs whole in one transaction, once for each Idempotency-Key. */
    on<Key extends RouteKey>(key: Key, handler: Handler<Key>, again?: Again<Key>): void;
    /** For slow work (files, hashing, PDFs), which must hold no transaction: do it, then `commit`. */
    staged<Key extends RouteKey>(key: Key, handler: StagedHandler<Key>): void;
}

/** What the router asks of the floors above it. */
export interface Guards {
    authenticate(services: Services, request: FastifyRequest): Promise<SignedIn | null>;
    /** Whether the user has any right on the loan. */
    isOnLoan(ctx: Ctx, loanId: string): Promise<boolean>;
}

/** One part of the product, as the server takes it. */
export interface Area {
    routes(api: Api): void;
    jobs?: Job[];
    /** Work that goes on while the server listens, until the returned function is called. */
    start?(services: Services): () => Promise<void>;
    /** The columns that hold keys of stored files. A backup takes the files that they name. */
    fileColumns?: [table: string, column: string][];
}
