import type { RouteKey } from "@mortgage/core/api/routes";
import { toast, toastError } from "@/components/toast";
import { type Input, type LooseInput, send } from "@/data/api/client";
import { toApiError } from "@/data/api/errors";
import { type Action, useAction } from "@/data/api/mutations";
import { catchUp } from "@/data/changes/channel";
import { useWhenInFront } from "./useWhenInFront";

/**
 * Removes what a screen shows, and leaves that screen. A lost reply is asked for once more, since
 * the screen learns of the removal by itself and an error beside that would be wrong.
 */
export function useRemoval<Key extends Extract<RouteKey, `DELETE ${string}`>>(
    route: Key,
    done: string,
    leave: () => void,
): Action<Input<Key>, void> {
    const whenInFront = useWhenInFront();
    return useAction(
        async (input: Input<Key>, idempotencyKey) => {
            const remove = (): Promise<unknown> =>
                send(route, { ...(input as LooseInput), idempotencyKey });
            await remove().catch((error) => {
                const { temporary, code } = toApiError(error);
                return temporary && code !== "cancelled" ? remove() : Promise.reject(error);
            });
            void catchUp();
            toast(done);
            whenInFront(leave);
        },
        { onError: toastError },
    );
}
