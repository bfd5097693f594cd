import type { z } from "zod";
import type { Role } from "../loan/kinds";

/** One HTTP route. The server validates and documents by it; the app takes only its types. */
export interface RouteSpec {
    summary: string;
    /** Who may call it: anybody, or signed-in users of these roles. Every signed-in user if left out. */
    access?: "public" | readonly Role[];
    /** Of the staff, loan officers only: a processor gets 403. */
    licensed?: true;
    query?: z.ZodType;
    body?: z.ZodType;
    /** The text fields of a multipart form that also carries `file`. */
    form?: z.ZodType;
    /** The JSON reply. Fields that it does not name are never sent. */
    response?: z.ZodType;
    /** The media type of a reply that is not JSON. */
    produces?: string;
}

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParamNames<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

export type PathParams<Key> = Record<ParamNames<Key>, string>;
