import { readEstimate } from "@mortgage/core/reading/estimates/readEstimate";
import type { Estimate } from "@mortgage/core/reading/estimates/schema";
import type { PageText } from "@mortgage/core/reading/page";
import { useEffect, useRef, useState } from "react";
import { toApiError } from "@/data/api/errors";
import { type Action, useAction } from "@/data/api/mutations";
import { type GivenFile, pickFiles } from "@/device/files/filePicker";
import { releasePicked } from "@/device/files/files";
import { openFile, readEstimateIn } from "@/features/documents/storage/keptFiles";

/** A Closing Disclosure has five pages, and now and then a sixth. */
export const MOST_FILES = 6;

export interface EstimateFiles {
    /** With no files, it opens the picker. */
    choose: Action<GivenFile[] | void, void>;
    /** While files are read: "Reading photo 2 of 3". */
    progress?: string;
    /** Why some of those last chosen gave nothing. */
    problems: string[];
}

/** Reads the chosen files as one form, together with those chosen before. */
export function useEstimateFiles(onRead: (estimate: Estimate) => void): EstimateFiles {
    const pages = useRef<PageText[]>([]);
    const reading = useRef<AbortController>(undefined);
    const [progress, setProgress] = useState<string>();
    const [problems, setProblems] = useState<string[]>([]);
    useEffect(() => () => reading.current?.abort(), []);

    const choose = useAction(async (given: GivenFile[] | void) => {
        const { signal } = (reading.current = new AbortController());
        const files = given ?? (await pickFiles());
        if (files.length === 0) return;
        const found =
            files.length > MOST_FILES ? [`Only the first ${MOST_FILES} files were read.`] : [];
        const count = Math.min(files.length, MOST_FILES);
        const had = pages.current.length;
        for (const [at, file] of files.slice(0, count).entries()) {
            if (signal.aborted) break;
            setProgress(count > 1 ? `Reading ${at + 1} of ${count}` : "Reading it");
            try {
                const read = await readEstimateIn(await openFile(file), signal, true);
                pages.current.push(...(read.pages ?? []));
            } catch (error) {
                found.push(`${file.name}: ${toApiError(error).message}`);
            }
        }
        for (const file of files) if ("uri" in file) releasePicked(file.uri);
        setProgress(undefined);
        const estimate = readEstimate(pages.current);
        if (estimate.kind && pages.current.length > had) onRead(estimate);
        else if (found.length === 0)
            found.push(
                "No Loan Estimate could be made out. Photograph each page flat and in good light, or type the figures.",
            );
        setProblems(found);
    });
    return { choose, progress, problems };
}
