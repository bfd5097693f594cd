import { useState } from "react";
import { toastError } from "@/components/toast";
import { type Action, useAction } from "@/data/api/mutations";
import { pickFiles } from "@/device/files/filePicker";
import { queueUpload, type RefusedFile, type UploadTarget } from "../storage/uploads";

export interface FileChoice {
    choose: Action<void, void>;
    /** Those of the last choice that the phone's own checks turned down. */
    refused: RefusedFile[];
}

/** Picks files and queues them. `onQueued` follows only if some were picked and none turned down. */
export function useChooseFiles(target: UploadTarget, onQueued?: () => void): FileChoice {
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
