import {
    type ComponentType,
    createElement,
    memo,
    type ReactElement,
    useEffect,
    useState,
} from "react";
import { CrashGuard } from "@/components/CrashGuard";
import { Screen } from "@/components/Screen";
import { ErrorState, LoadingState } from "@/components/States";
import type { AnyEntry } from "./registry";

type Source = Pick<AnyEntry, "load">;

const loaded = new Map<Source, ComponentType<object>>();

async function load(source: Source): Promise<void> {
    loaded.set(source, (await source.load()).default);
}

/** Has the screen ready before it is needed, and says whether it is. If not, opening it tries again. */
export async function preload(source: Source): Promise<boolean> {
    await load(source).catch(() => {});
    return loaded.has(source);
}

interface LazyScreenProps {
    source: Source;
    params?: object;
}

/** Not `React.lazy`, which holds its fallback for 300 ms and never tries a failed load again. */
export const LazyScreen = memo(function LazyScreen({
    source,
    params,
}: LazyScreenProps): ReactElement {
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
});
