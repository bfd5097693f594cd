import { toastError } from "@/components/toast";
import { type Action, useAction } from "@/data/mutations";
import { shareFile } from "@/device/sharing";

/** Downloads a file and hands it to the share sheet, or on the web to the browser. */
export function useSaveFile(
    name: string,
    mime: string,
    fetch: () => Promise<Uint8Array>,
): Action<void, void> {
    return useAction(async () => void (await shareFile({ name, mime, bytes: await fetch() })), {
        onError: toastError,
    });
}
