import type { RouteKey } from "@mortgage/core/api/routes";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { catchUp } from "../changes/channel";
import { type Input, type LooseInput, type Reply, send } from "./client";
import { type ApiError, toApiError } from "./errors";
import { useOnline } from "./connection";

export interface Action<Given, Result> {
    /** Never rejects. It gives `undefined` after a failure, and for a tap while one is under way. */
    run: (input: Given) => Promise<Result | undefined>;
    pending: boolean;
    error: ApiError | null;
    online: boolean;
    reset: () => void;
}

export interface ActionEffects<Given, Result> {
    /** For an action on a list's rows: only a repeat of an input that is under way is dropped. */
    manyAtOnce?: boolean;
    onSuccess?: (result: Result, input: Given) => unknown;
    onError?: (error: ApiError, input: Given) => void;
}

/** As JSON, a photo's bytes would take seconds to write, and ten times its size in memory. */
function withoutBytes(_: string, value: unknown): unknown {
    return value instanceof Uint8Array ? value.length : value;
}

/**
 * Something that needs a connection and is never queued. Running it again with the same input
 * after a lost reply reuses its idempotency key, so the server does it once.
 */
export function useAction<Given = void, Result = void>(
    perform: (input: Given, idempotencyKey: string) => Promise<Result>,
    effects: ActionEffects<Given, Result> = {},
): Action<Given, Result> {
    const [state, setState] = useState({ pending: false, error: null as ApiError | null });
    const running = useRef(new Set<string>());
    const unanswered = useRef(new Map<string, string>());
    const online = useOnline();

    async function run(input: Given): Promise<Result | undefined> {
        const text = JSON.stringify([input], withoutBytes);
        if (effects.manyAtOnce ? running.current.has(text) : running.current.size > 0)
            return undefined;
        const key = unanswered.current.get(text) ?? randomUUID();
        running.current.add(text);
        unanswered.current.delete(text);
        setState({ pending: true, error: null });
        function end(error: ApiError | null): void {
            running.current.delete(text);
            setState({ pending: running.current.size > 0, error });
        }
        try {
            const result = await perform(input, key);
            await effects.onSuccess?.(result, input);
            end(null);
            return result;
        } catch (caught) {
            const error = toApiError(caught);
            if (error.temporary) unanswered.current.set(text, key);
            end(error);
            if (error.code !== "cancelled") effects.onError?.(error, input);
            return undefined;
        }
    }

    return { ...state, run, online, reset: () => setState((old) => ({ ...old, error: null })) };
}

/** `useAction` for one route. Open screens follow what it changes. */
export function useApiMutation<Key extends RouteKey>(
    route: Key,
    options: ActionEffects<Input<Key>, Reply<Key>> = {},
): Action<Input<Key>, Reply<Key>> {
    return useAction(async (input, idempotencyKey) => {
        const reply = await send(route, { ...(input as LooseInput), idempotencyKey });
        void catchUp();
        return reply as Reply<Key>;
    }, options);
}
