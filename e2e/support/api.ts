import type { Session } from "@mortgage/core/api/accounts";
import { Caller } from "../../server/src/demo/caller";
import { overHttp } from "../../server/test/process";

/** A signed-in user, for setting things up through the API. */
export type Person = Caller & Session & { serverUrl: string };

export function caller(serverUrl: string, token?: string): Caller {
    return new Caller(overHttp(serverUrl), token);
}

export function person(serverUrl: string, session: Session): Person {
    return Object.assign(caller(serverUrl, session.token), session, { serverUrl });
}
