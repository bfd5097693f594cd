import { create, type StoreApi, type UseBoundStore } from "zustand";
import { cancelledError } from "../api/errors";
import { addUserPart, currentScope, type UserScope } from "../session/session";
import { loadStored, READ_FAILED, saveStored } from "./storage";
import type { StoredKey } from "./storageKeys";
import type { Upgrades } from "./upgrades";

export interface StoredSnapshot<Value> {
    /** While it is `unreadable`, nothing is written over what may still be there. */
    status: "loading" | "ready" | "unreadable";
    value: Value;
}

export interface StoredState<Value> {
    useStore: UseBoundStore<StoreApi<StoredSnapshot<Value>>>;
    /** The value once it has loaded. It rejects if it is unreadable, or the user has left. */
    read: () => Promise<Value>;
    /** Changes it in memory (at once, if it has loaded). Resolves to whether it is on disk. */
    update: (change: (value: Value) => Value) => Promise<boolean>;
    /** Tries again after `unreadable`. */
    reload: () => Promise<void>;
    /** Writes the initial value over whatever is there, readable or not. */
    reset: () => Promise<boolean>;
}

/** A zustand store that follows the signed-in user and is kept, encrypted, on the phone. */
export function createStoredState<Value>(
    key: StoredKey,
    initial: Value,
    upgrades?: Upgrades,
): StoredState<Value> {
    const useStore = create<StoredSnapshot<Value>>(() => ({ status: "loading", value: initial }));
    let loading = Promise.resolve();

    function load(scope: UserScope | null): Promise<void> {
        if (!scope) return loading;
        loading = loadStored<Value>(scope.userId, key, upgrades)
            .then(
                (value): StoredSnapshot<Value> => ({ status: "ready", value: value ?? initial }),
                (): StoredSnapshot<Value> => ({ status: "unreadable", value: initial }),
            )
            .then((snapshot) => {
                const settled = useStore.getState().status === "ready";
                if (!scope.ended.aborted && !settled) useStore.setState(snapshot);
            });
        return loading;
    }

    async function write(scope: UserScope | null, value: Value): Promise<boolean> {
        if (!scope) return false;
        const saved = saveStored(scope.userId, key, value);
        useStore.setState({ status: "ready", value });
        return saved;
    }

    addUserPart({
        open: load,
        close: () => useStore.setState({ status: "loading", value: initial }),
    });

    return {
        useStore,
        async read() {
            const scope = currentScope();
            await loading;
            if (!scope || scope.ended.aborted) throw cancelledError();
            const { status, value } = useStore.getState();
            if (status !== "ready") throw new Error(READ_FAILED);
            return value;
        },
        async update(change) {
            const scope = currentScope();
            if (useStore.getState().status === "loading") await loading;
            const { status, value } = useStore.getState();
            return status === "ready" && !scope?.ended.aborted && write(scope, change(value));
        },
        reload: () => load(currentScope()),
        reset: () => write(currentScope(), initial),
    };
}

/** The same for what is being typed, which must go on. New typing replaces a record that stays unreadable. */
export function createTypingState<Value>(
    key: StoredKey,
    initial: Value,
    upgrades?: Upgrades,
): StoredState<Value> {
    const state = createStoredState(key, initial, upgrades);
    const isUnreadable = (): boolean => state.useStore.getState().status === "unreadable";
    async function update(change: (value: Value) => Value): Promise<boolean> {
        const scope = currentScope();
        if (isUnreadable()) await state.reload();
        if (scope?.ended.aborted) return false;
        const addsSomething = (): boolean =>
            JSON.stringify(change(initial)) !== JSON.stringify(initial);
        if (isUnreadable() && addsSomething()) void state.reset();
        return state.update(change);
    }
    return { ...state, update };
}
