import { type ComponentType, createElement, type ReactElement, useEffect, useState } from "react";
import { Platform } from "react-native";
import { CrashGuard } from "@/components/CrashGuard";
import { Screen } from "@/components/Screen";
import { ErrorState, LoadingState } from "@/components/States";
import type { AnyEntry } from "./registry";

type Source = Pick<AnyEntry, "load">;

const IDLE_MS = 1000;
const BETWEEN_MS = 30;

const loaded = new Map<Source, ComponentType<object>>();

async function load(source: Source): Promise<void> {
    loaded.set(source, (await source.load()).default);
}

/** Has the screen ready before it is needed. If that fails, opening it tries again. */
export function preload(source: Source): Promise<void> {
    return load(source).catch(() => {});
}

/** Fetches screens one by one once the first has settled. A phone has them all in its bundle. */
export function prefetch(sources: Source[]): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let waiting = Platform.OS === "web" ? sources : [];
    function next(): void {
        const [first, ...rest] = waiting;
        const go = (): void => void (timer = setTimeout(next, BETWEEN_MS));
        waiting = rest;
        if (first) void preload(first).then(go);
    }
    if (waiting.length > 0) timer = setTimeout(next, IDLE_MS);
    return () => {
        waiting = [];
        clearTimeout(timer);
    };
}

interface LazyScreenProps {
    source: Source;
    params?: object;
}

/** Not `React.lazy`, which holds its fallback for 300 ms and never tries a failed load again. */
export function LazyScreen({ source, params }: LazyScreenProps): ReactElement {
    const [screen, setScreen] = useState(() => loaded.get(source));
    const [failed, setFailed] = useState(false);

    useEffect(() => {
        if (screen || failed) return;
        load(source).then(
            () => setScreen(() => loaded.get(source)),
            (error) => {
                console.error(error);
                setFailed(true);
            },
        );
    }, [source, screen, failed]);

    if (screen) return <CrashGuard>{createElement(screen, params)}</CrashGuard>;
    return (
        <Screen>
            {failed ? (
                <ErrorState
                    message="Check your connection and try again."
                    onRetry={() => setFailed(false)}
                />
            ) : (
                <LoadingState />
            )}
        </Screen>
    );
}
