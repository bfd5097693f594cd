import type { LoanDocument } from "@mortgage/core/api/documents";
import { checkFile, fileNameFor, type FileKind } from "@mortgage/core/documents/fileKind";
import type { Ask, NoticeKind } from "@mortgage/core/documents/kinds";
import { FILE_PROBLEMS, MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { Quad } from "@mortgage/core/scan/geometry";
import { randomUUID } from "expo-crypto";
import type { GivenFile } from "@/device/files/filePicker";
import * as files from "@/device/files/files";
import { type Reply, request, type Transport } from "@/data/api/client";
import { ApiError, cancelledError, phoneFullError } from "@/data/api/errors";
import { addUserPart, currentUserId } from "@/data/session/session";
import { decryptBytes, encryptBytes } from "@/data/storage/storage";

/** A file in the app's own storage, encrypted. It is small enough to go in a job. */
export interface KeptFile {
    key: string;
    name: string;
    mime: FileKind;
    sizeBytes: number;
}

export interface Replaced {
    /** A waiting file, which the server deletes as the new one arrives. */
    replaces?: string;
    /** Its pages, which are then free. */
    replacedPages?: number;
}

export interface Destination extends Replaced {
    loanId: string;
    conditionId?: string;
    notice?: NoticeKind;
    asks?: Ask;
    sentTo?: Who;
    restartsWait?: boolean;
    attachment?: boolean;
    /** It answers the condition as a document of the loan, beyond its 20 pages. */
    longFile?: boolean;
    /** Its condition is chosen after it has arrived. */
    unplaced?: boolean;
    corners?: Quad;
    /** Of the condition, as it was shown when the file was chosen. */
    seenVerdict?: string;
    /** For files that were chosen together. */
    deliveryId?: string;
    deliverySize?: number;
    deliveryPlace?: number;
}

/** A long scan takes the server a while, in silence. */
const READING_MS = 180_000;

const PROBLEMS = {
    ...FILE_PROBLEMS,
    file_unreadable: "This file couldn't be read. Save it to this phone, then choose it again.",
    file_missing: "This file is no longer on the phone. Remove it here, then choose it again.",
    phone_full: phoneFullError().message,
};

function fail(code: keyof typeof PROBLEMS): never {
    throw new ApiError(400, { code, message: PROBLEMS[code] });
}

/** Blames the file, unless the user has gone. */
function failWith(code: keyof typeof PROBLEMS): (error: unknown) => never {
    return (error) => {
        if (error instanceof ApiError) throw error;
        return fail(code);
    };
}

async function bytesOf(file: GivenFile): Promise<Uint8Array> {
    if ("bytes" in file) return file.bytes;
    try {
        if ((file.size ?? 0) > MAX_FILE_BYTES) fail("file_too_large");
        return await files.readPicked(file.uri, (size) => {
            if (size > MAX_FILE_BYTES) fail("file_too_large");
        });
    } finally {
        files.releasePicked(file.uri);
    }
}

export type OpenedFile = Pick<KeptFile, "name" | "mime"> & { bytes: Uint8Array };

/** Checks a file and takes it into memory, since its address may not last. It rejects with an `ApiError`. */
export async function openFile(file: GivenFile): Promise<OpenedFile> {
    const bytes = await bytesOf(file).catch(failWith("file_unreadable"));
    const check = checkFile(bytes);
    if (check.problem) fail(check.problem);
    return { bytes, name: fileNameFor(file.name, check.kind), mime: check.kind };
}

export async function keepFile(file: GivenFile): Promise<KeptFile> {
    const userId = currentUserId();
    const { bytes, name, mime } = await openFile(file);
    if (currentUserId() !== userId) throw cancelledError();
    const key = randomUUID();
    await files
        .writePrivateFile(userId, key, await encryptBytes(bytes))
        .catch(failWith("phone_full"));
    return { key, name, mime, sizeBytes: bytes.length };
}

/** Has the server read a Loan Estimate or Closing Disclosure. Neither side keeps the file. */
export async function readEstimateIn(
    { bytes, name, mime }: OpenedFile,
    signal: AbortSignal,
    withPages = false,
): Promise<Reply<"POST /estimates/read">> {
    const { part, giveBack } = await files
        .lendAsFormPart(bytes, name, mime)
        .catch(failWith("phone_full"));
    const form = { withPages: String(withPages), file: part };
    return request("POST /estimates/read", { form, signal, patienceMs: READING_MS }).finally(
        giveBack,
    );
}

export async function readKeptFile({ key }: KeptFile): Promise<Uint8Array> {
    const sealed = (await files.readPrivateFile(currentUserId(), key)) ?? fail("file_missing");
    return decryptBytes(sealed).catch(failWith("file_missing"));
}

export async function sendKeptFile(
    kept: KeptFile,
    { corners, attachment, longFile, restartsWait, unplaced, ...destination }: Destination,
    transport: Transport,
): Promise<LoanDocument> {
    const { part, giveBack } = await files
        .lendAsFormPart(await readKeptFile(kept), kept.name, kept.mime)
        .catch(failWith("phone_full"));
    const form = {
        ...destination,
        replacedPages: undefined,
        attachment: attachment ? "true" : undefined,
        longFile: longFile ? "true" : undefined,
        restartsWait: restartsWait ? "true" : undefined,
        unplaced: unplaced ? "true" : undefined,
        corners: corners && JSON.stringify(corners),
        file: part,
    };
    const document = await request("POST /documents", { ...transport, form }).finally(giveBack);
    // A phone may report no progress for a small file, and Cancel goes by it.
    transport.onProgress?.(1);
    return document;
}

export function dropKeptFile(kept: KeptFile): Promise<void> {
    return files.removePrivateFile(currentUserId(), kept.key);
}

addUserPart({
    open: files.forgetPicked,
    wipe(userId) {
        files.forgetPicked();
        return files.removePrivateFiles(userId);
    },
});
