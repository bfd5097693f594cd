import { useState } from "react";
import { toastError } from "@/components/toast";
import { type Action, useAction } from "@/data/api/mutations";
import { pickFiles } from "@/device/files/filePicker";
import { queueUpload, type RefusedFile, type UploadTarget } from "../storage/uploads";

/** Picks files and queues them. `onQueued` follows only if some were picked and none turned down. */
export function useChooseFiles(
    target: UploadTarget,
    onQueued?: () => void,
): { choose: Action<void, void>; refused: RefusedFile[] } {
    const [refused, setRefused] = useState<RefusedFile[]>([]);
    const choose = useAction(
        async () => {
            const files = await pickFiles();
            const problems = await queueUpload(target, files);
            setRefused(problems);
            if (files.length > 0 && problems.length === 0) onQueued?.();
        },
        { onError: toastError },
    );
    return { choose, refused };
}
