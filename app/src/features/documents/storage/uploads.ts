import { formatSize, MAX_CONDITION_PAGES, pageLimitProblem } from "@mortgage/core/documents/limits";
import type { Quad } from "@mortgage/core/scan/geometry";
import type { GivenFile } from "@/device/files/filePicker";
import { keyOf, queryClient } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import type { Reply } from "@/data/api/client";
import { ApiError, cancelledError, toApiError } from "@/data/api/errors";
import { defineJob } from "@/data/outbox/jobs";
import type { Job } from "@/data/outbox/outbox";
import { useApiQuery } from "@/data/api/queries";
import { currentScope } from "@/data/session/session";
import { dropKeptFile, keepFile, sendKeptFile, type Destination, type KeptFile } from "./keptFiles";

const CONDITIONS = "GET /loans/:id/conditions";

export interface Upload extends Destination {
    file: KeptFile;
}

export type UploadTarget = Pick<Destination, "loanId" | "conditionId" | "notice">;

export interface RefusedFile {
    name: string;
    message: string;
}

export const uploads = defineJob<Upload>("upload", {
    bulky: true,
    async send({ file, ...destination }, attempt) {
        await sendKeptFile(file, destination, attempt);
        // The queued row gives way only once the stored one can take its place.
        await catchUp();
    },
    describe: ({ file }) => ({ title: file.name, detail: `Upload, ${formatSize(file.sizeBytes)}` }),
    release: ({ file }) => dropKeptFile(file),
});

/** A queued PDF counts as one page, since only the server counts its pages. */
function pagesUsed(
    conditionId: string,
    conditions: Reply<typeof CONDITIONS> | undefined,
    jobs: Job<Upload>[],
): number {
    const stored = conditions?.items.find(({ id }) => id === conditionId)?.pages ?? 0;
    const queued = jobs.filter(
        ({ payload, state }) => payload.conditionId === conditionId && state !== "refused",
    );
    return stored + queued.length;
}

export function usePagesLeft(loanId: string, conditionId?: string): number {
    const { data } = useApiQuery(CONDITIONS, { params: { id: loanId } });
    const jobs = uploads.useJobs();
    const used = conditionId ? pagesUsed(conditionId, data, jobs) : 0;
    return Math.max(0, MAX_CONDITION_PAGES - used);
}

function roomProblem({ loanId, conditionId }: UploadTarget): string | null {
    if (!conditionId) return null;
    const key = keyOf(CONDITIONS, { params: { id: loanId } });
    const conditions = queryClient.getQueryData<Reply<typeof CONDITIONS>>(key);
    return pageLimitProblem(pagesUsed(conditionId, conditions, uploads.list()), 1);
}

async function queueOne(
    target: UploadTarget,
    given: GivenFile & { corners?: Quad },
): Promise<void> {
    const file = await keepFile(given);
    const message = roomProblem(target);
    if (message) {
        await dropKeptFile(file);
        throw new ApiError(400, { code: "too_many_pages", message });
    }
    // Photos are pages, so they keep their order. A PDF holds up nothing.
    const lane = file.mime === "application/pdf" ? file.key : (target.conditionId ?? target.loanId);
    await uploads.enqueue({ ...target, corners: given.corners, file }, { lane: `upload/${lane}` });
}

/** Queues each file that passes the phone's checks, and says why the others did not. */
export async function queueUpload(
    target: UploadTarget,
    given: (GivenFile & { corners?: Quad })[],
): Promise<RefusedFile[]> {
    const scope = currentScope();
    const refused: RefusedFile[] = [];
    for (const file of given) {
        try {
            if (scope !== currentScope()) throw cancelledError();
            await queueOne(target, file);
        } catch (error) {
            refused.push({ name: file.name, message: toApiError(error).message });
        }
    }
    return refused;
}
