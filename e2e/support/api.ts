import type { Session } from "@mortgage/core/api/accounts";
import type { PathParams } from "@mortgage/core/api/contract";
import type { Received, RouteKey, Sent } from "@mortgage/core/api/routes";

export interface CallInput<Key extends RouteKey> {
    params?: PathParams<Key>;
    query?: Sent<Key, "query">;
    body?: Sent<Key, "body">;
    form?: Sent<Key, "form"> & { file: File };
}

export interface Caller {
    /** Gives the JSON reply, and throws unless it is a success. */
    call<Key extends RouteKey>(
        route: Key,
        input?: CallInput<Key>,
    ): Promise<Received<Key, "response">>;
    /** Gives the response, whatever it is. */
    raw<Key extends RouteKey>(route: Key, input?: CallInput<Key>): Promise<Response>;
}

/** A signed-in user, for setting things up through the API. */
export interface Person extends Caller, Session {
    serverUrl: string;
}

function toFormData(form: object): FormData {
    const data = new FormData();
    for (const [name, value] of Object.entries(form)) if (value != null) data.append(name, value);
    return data;
}

export function caller(serverUrl: string, token?: string): Caller {
    const raw: Caller["raw"] = (route, { params, query, body, form }: any = {}) => {
        const [method, pattern] = route.split(" ");
        const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
        const given = Object.entries<string>(query ?? {}).filter(([, value]) => value != null);
        return fetch(`${serverUrl}${path}?${new URLSearchParams(given)}`, {
            method,
            headers: {
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(body && { "Content-Type": "application/json" }),
            },
            body: form ? toFormData(form) : JSON.stringify(body),
        });
    };
    return {
        raw,
        async call(route, input) {
            const response = await raw(route, input);
            if (response.ok) return response.json() as any;
            throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
        },
    };
}

export function person(serverUrl: string, session: Session): Person {
    return { ...session, ...caller(serverUrl, session.token), serverUrl };
}
