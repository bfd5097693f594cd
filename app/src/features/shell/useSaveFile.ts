import type { RouteKey } from "@mortgage/core/api/routes";
import { formatSize } from "@mortgage/core/documents/limits";
import { useState } from "react";
import { toastError } from "@/components/toast";
import { fetchToSave, type Input } from "@/data/api/client";
import { type Action, useAction } from "@/data/api/mutations";
import { shareFile } from "@/device/sharing/sharing";

export interface SaveFile<Key extends RouteKey> extends Action<Input<Key>, true> {
    /** How far the download has come, in words. Undefined when none is under way. */
    progress: string | undefined;
}

/** Downloads a file and hands it to the share sheet, or on the web to the browser. */
export function useSaveFile<Key extends RouteKey>(
    name: string,
    mime: string,
    route: Key,
): SaveFile<Key> {
    const [progress, setProgress] = useState<string>();
    function onBytes(loaded: number, total?: number): void {
        // A zip is made as it is sent, so its size is not known.
        const done = total ? `${Math.min(Math.floor((100 * loaded) / total), 100)}%` : undefined;
        setProgress(`Downloading… ${done ?? formatSize(loaded)}`);
    }
    const action = useAction(
        async (input: Input<Key>) => {
            setProgress("Preparing…");
            const content = await fetchToSave(route, { ...input, onBytes }, name).finally(() =>
                setProgress(undefined),
            );
            await shareFile({ name, mime, ...content });
            return true as const;
        },
        { onError: toastError },
    );
    return { ...action, progress };
}
