import {
    formatSize,
    MAX_CONDITION_PAGES,
    MAX_DELIVERY_FILES,
    pageLimitProblem,
} from "@mortgage/core/documents/limits";
import type { Quad } from "@mortgage/core/scan/geometry";
import { randomUUID } from "expo-crypto";
import type { GivenFile } from "@/device/files/filePicker";
import { haptic } from "@/device/feel/haptics";
import { keyOf, queryClient } from "@/data/api/cache";
import { catchUp } from "@/data/changes/channel";
import { type Reply, request } from "@/data/api/client";
import { ApiError, cancelledError, toApiError } from "@/data/api/errors";
import { defineJob, type JobQueue } from "@/data/outbox/jobs";
import type { Job } from "@/data/outbox/kinds";
import { retryJobAs } from "@/data/outbox/outbox";
import { useApiQuery } from "@/data/api/queries";
import { currentScope } from "@/data/session/session";
import {
    dropKeptFile,
    keepFile,
    sendKeptFile,
    type Destination,
    type KeptFile,
    type Replaced,
} from "./keptFiles";

const CONDITIONS = "GET /loans/:id/conditions";

export interface Upload extends Destination {
    file: KeptFile;
}

export type UploadTarget = Pick<
    Destination,
    | "loanId"
    | "conditionId"
    | "notice"
    | "asks"
    | "sentTo"
    | "restartsWait"
    | "unplaced"
    | "replaces"
    | "replacedPages"
>;

export interface RefusedFile {
    name: string;
    message: string;
}

type ChosenFile = GivenFile & { corners?: Quad };

const deliveryEnds = defineJob<{ id: string; deliveryId: string }>("finishDelivery", {
    async send(params, attempt) {
        await request("POST /loans/:id/deliveries/:deliveryId/finish", {
            ...attempt,
            params,
        }).catch((error) => {
            // A loan that is finished or lost waits for no more files.
            if (toApiError(error).temporary) throw error;
        });
    },
    describe: () => ({ title: "Telling the loan officer that no more files follow" }),
});

/** A delivery keeps its order. So do photos, which are pages, while a lone PDF holds up nothing. */
function laneOf({ loanId, conditionId, deliveryId, file }: Upload): string {
    return `upload/${!deliveryId && file.mime === "application/pdf" ? file.key : (conditionId ?? loanId)}`;
}

/** It waits in the delivery's lane, behind the files that are still to go. */
async function finishDelivery(upload: Upload): Promise<void> {
    const { loanId: id, deliveryId } = upload;
    if (deliveryId)
        await deliveryEnds.enqueue(
            { id, deliveryId },
            { lane: laneOf(upload), mergeKey: deliveryId },
        );
}

export const LONG_FILE_OFFER = "It can go whole as a loan document, which still answers this item.";

function isTooLong({ file }: Upload, code: string): boolean {
    return code === "too_many_pages" && file.mime === "application/pdf";
}

export const uploads: JobQueue<Upload> = defineJob<Upload>("upload", {
    bulky: true,
    async send(upload, attempt) {
        const { file, ...destination } = upload;
        try {
            await sendKeptFile(file, destination, attempt);
        } catch (error) {
            const { temporary, code, message } = toApiError(error);
            if (!temporary) await finishDelivery(upload);
            if (!isTooLong(upload, code)) throw error;
            throw new ApiError(409, { code, message: `${message} ${LONG_FILE_OFFER}` });
        }
        // If none of it had arrived when this file was refused, there was nothing to finish then.
        if (uploads.list().find(({ id }) => id === attempt.idempotencyKey)?.failures)
            await finishDelivery(upload);
        // The queued row gives way only once the stored one can take its place.
        await catchUp();
    },
    describe: ({ file }) => ({ title: file.name, detail: `Upload, ${formatSize(file.sizeBytes)}` }),
    otherWay: (upload, code) =>
        isTooLong(upload, code)
            ? { label: "Send as a loan document", payload: { ...upload, longFile: true } }
            : undefined,
    async release(upload, outcome) {
        if (outcome === "discarded") await finishDelivery(upload);
        await dropKeptFile(upload.file);
    },
});

/** A queued PDF counts as one page, since only the server counts its pages. */
function pagesUsed(
    target: UploadTarget,
    conditions: Reply<typeof CONDITIONS> | undefined,
    jobs: Job<Upload>[],
): number {
    const { conditionId } = target;
    const stored = conditions?.items.find(({ id }) => id === conditionId)?.pages ?? 0;
    const queued = jobs.filter(
        ({ payload, state }) =>
            payload.conditionId === conditionId && !payload.longFile && state !== "refused",
    );
    const leaving = new Map(
        [target, ...queued.map(({ payload }) => payload)].flatMap(
            ({ replaces, replacedPages = 0 }) => (replaces ? [[replaces, replacedPages]] : []),
        ),
    );
    const kept = [...leaving.values()].reduce((left, pages) => left - pages, stored);
    return Math.max(kept, 0) + queued.length;
}

export function usePagesLeft(loanId: string, conditionId?: string, replaced?: Replaced): number {
    const { data } = useApiQuery(CONDITIONS, { params: { id: loanId } });
    const jobs = uploads.useJobs();
    const used = conditionId ? pagesUsed({ ...replaced, loanId, conditionId }, data, jobs) : 0;
    return Math.max(0, MAX_CONDITION_PAGES - used);
}

function cachedConditions(id: string): Reply<typeof CONDITIONS> | undefined {
    return queryClient.getQueryData(keyOf(CONDITIONS, { params: { id } }));
}

function seenVerdictOf({ loanId, conditionId }: UploadTarget): string | undefined {
    return (
        cachedConditions(loanId)?.items.find(({ id }) => id === conditionId)?.verdict || undefined
    );
}

/** Sends a refused file for another condition, or none, with the refused rest of its delivery. */
export function redirectUpload(job: Job<Upload>, conditionId: string | undefined): void {
    const { loanId, deliveryId } = job.payload;
    const moving = uploads
        .list()
        .filter(
            ({ id, payload, problem }) =>
                id === job.id ||
                (deliveryId &&
                    payload.deliveryId === deliveryId &&
                    problem?.code === job.problem?.code),
        );
    const target = { loanId, conditionId, seenVerdict: seenVerdictOf({ loanId, conditionId }) };
    const placed = asDelivery(
        moving.map(({ payload: { file, corners } }) => ({ ...target, file, corners })),
    );
    moving.forEach((each, index) => retryJobAs(each, placed[index], laneOf(placed[index])));
}

function asDelivery(files: Upload[]): Upload[] {
    if (files.length < 2) return files;
    const together = { deliveryId: randomUUID(), deliverySize: files.length };
    return files.map((upload, index) => ({ ...upload, ...together, deliveryPlace: index + 1 }));
}

/** A PDF is let through, since one that does not fit can still go as a document of the loan. */
function roomProblem(target: UploadTarget, file: KeptFile, adding: number): string | null {
    const { loanId, conditionId } = target;
    if (adding >= MAX_DELIVERY_FILES) return `Choose up to ${MAX_DELIVERY_FILES} files at a time.`;
    if (!conditionId || file.mime === "application/pdf") return null;
    return pageLimitProblem(
        pagesUsed(target, cachedConditions(loanId), uploads.list()) + adding,
        1,
    );
}

async function enqueueDelivery(files: Upload[]): Promise<void> {
    const placed = asDelivery(files);
    await Promise.all(placed.map((upload) => uploads.enqueue(upload, { lane: laneOf(upload) })));
    if (placed.length > 0) haptic("success");
}

/** Queues files that are kept already as one delivery, or none of them if they do not all fit. */
export async function queueKeptFiles(target: UploadTarget, files: KeptFile[]): Promise<void> {
    const message = files.map((file, before) => roomProblem(target, file, before)).find(Boolean);
    if (message) throw new ApiError(400, { code: "too_many_pages", message });
    const seenVerdict = seenVerdictOf(target);
    await enqueueDelivery(files.map((file) => ({ ...target, seenVerdict, file })));
}

export interface Delivery {
    /** Keeps a copy of the file, or rejects with why the phone turns it down. */
    add: (file: ChosenFile) => Promise<void>;
    queue: () => Promise<void>;
    drop: () => Promise<void>;
}

/** Files are queued only once all are kept, so that each can say how many there are. */
export function startDelivery(target: UploadTarget): Delivery {
    const scope = currentScope();
    const kept: Upload[] = [];
    const seenVerdict = seenVerdictOf(target);
    function checkUser(): void {
        if (scope !== currentScope()) throw cancelledError();
    }
    return {
        async add(given) {
            checkUser();
            const file = await keepFile(given);
            const message = roomProblem(target, file, kept.length);
            if (!message)
                return void kept.push({ ...target, seenVerdict, corners: given.corners, file });
            await dropKeptFile(file);
            throw new ApiError(400, { code: "too_many_pages", message });
        },
        async queue() {
            checkUser();
            await enqueueDelivery(kept);
        },
        async drop() {
            checkUser();
            for (const { file } of kept) await dropKeptFile(file);
        },
    };
}

/** Queues the files that pass the phone's checks as one delivery, and says why the others did not. */
export async function queueUpload(
    target: UploadTarget,
    given: ChosenFile[],
): Promise<RefusedFile[]> {
    const delivery = startDelivery(target);
    const refused: RefusedFile[] = [];
    for (const file of given) {
        await delivery
            .add(file)
            .catch((error) =>
                refused.push({ name: file.name, message: toApiError(error).message }),
            );
    }
    await delivery.queue();
    return refused;
}
