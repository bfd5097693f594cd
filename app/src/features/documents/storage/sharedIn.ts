import pLimit from "p-limit";
import { toApiError } from "@/data/api/errors";
import { addUserPart, currentScope } from "@/data/session/session";
import { createStoredState } from "@/data/storage/storedState";
import type { GivenFile } from "@/device/files/filePicker";
import { forgetIncomingShare, incomingShare } from "@/device/sharing/incoming";
import { dropKeptFile, keepFile, type KeptFile, readKeptFile } from "./keptFiles";
import { queueKeptFiles, type RefusedFile, uploads, type UploadTarget } from "./uploads";

interface SharedIn {
    files: KeptFile[];
    refused: RefusedFile[];
}

const NOTHING: SharedIn = { files: [], refused: [] };
const NOT_A_FILE = "That was text or a link. Save it as a PDF, then share the PDF.";
const TAKEN_BACK = "The other app didn't hand it over. Share it again from there.";

/** Files from other apps, encrypted, until their user says what they are for. */
export const sharedIn = createStoredState("sharedIn", NOTHING);

/** A share is told of twice, by its link and by the app coming forward. */
const inTurn = pLimit(1);

addUserPart({ wipe: forgetIncomingShare });

async function isAmong(file: KeptFile, others: KeptFile[]): Promise<boolean> {
    for (const other of others) {
        if (other.name !== file.name || other.sizeBytes !== file.sizeBytes) continue;
        const [one, two] = await Promise.all([file, other].map(readKeptFile));
        if (one.every((byte, at) => byte === two[at])) return true;
    }
    return false;
}

async function withGiven(waiting: KeptFile[], given: GivenFile[]): Promise<SharedIn> {
    const files = [...waiting];
    const refused: RefusedFile[] = [];
    for (const each of given) {
        try {
            const file = await keepFile(each);
            if (await isAmong(file, files)) await dropKeptFile(file);
            else files.push(file);
        } catch (error) {
            refused.push({ name: each.name || "A file", message: toApiError(error).message });
        }
    }
    return { files, refused };
}

/** Takes in what the system holds, if anything. Resolves to whether that happened. */
export function collectShare(): Promise<boolean> {
    const scope = currentScope();
    return inTurn(async () => {
        const share = incomingShare();
        if (!share || scope?.ended.aborted) return false;
        // The other apps still have the originals of any that it listed.
        if (sharedIn.useStore.getState().status === "unreadable") await sharedIn.reset();
        const { files } = await sharedIn.read();
        const given = await share.files().catch(() => null);
        const message = given ? NOT_A_FILE : TAKEN_BACK;
        const next = given?.length
            ? await withGiven(files, given)
            : { files, refused: [{ name: "What you shared", message }] };
        if (scope?.ended.aborted) return false;
        await sharedIn.update(() => next);
        share.release();
        return true;
    });
}

/** Whether files still wait from before a kill, which may have come just as they were queued. */
export function hasSharedFiles(): Promise<boolean> {
    return inTurn(async () => {
        const { files } = await sharedIn.read();
        const queued = uploads.list().map(({ payload }) => payload.file.key);
        if (!files.some(({ key }) => queued.includes(key))) return files.length > 0;
        await sharedIn.reset();
        return false;
    });
}

export function sendSharedFiles(target: UploadTarget): Promise<void> {
    return inTurn(async () => {
        await queueKeptFiles(target, (await sharedIn.read()).files);
        await sharedIn.reset();
    });
}

/** Drops one file, or all that was shared. The other app still has the originals. */
export function dropSharedFiles(only?: KeptFile): Promise<void> {
    return inTurn(async () => {
        const { files } = await sharedIn.read();
        await sharedIn.update((old) =>
            only ? { ...old, files: files.filter(({ key }) => key !== only.key) } : NOTHING,
        );
        for (const file of only ? [only] : files) await dropKeptFile(file);
    });
}
