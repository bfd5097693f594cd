import { toastError } from "@/components/toast";
import { type Action, useAction } from "@/data/api/mutations";
import { shareFile } from "@/device/sharing/sharing";

/** Downloads a file and hands it to the share sheet, or on the web to the browser. */
export function useSaveFile<Given = void>(
    name: string,
    mime: string,
    fetch: (input: Given) => Promise<Uint8Array>,
): Action<Given, void> {
    return useAction(async (input: Given) => shareFile({ name, mime, bytes: await fetch(input) }), {
        onError: toastError,
    });
}
