import { unescape } from "node:querystring";
import type { UploadForm } from "@mortgage/core/api/documents";
import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import type { Multipart, MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { invalidField, Refusal } from "../platform/errors";
import { paced } from "../platform/files/paced";
import { Spool } from "../platform/files/spool";
import type { Vault } from "../platform/files/vault";
import { decode } from "./media/decoder";
import { refuseFile } from "./media/refusal";
import type { DocumentRow } from "./tables";

const FORM_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_FILE_BYTES + 1, fieldSize: 1024, parts: 20 };

export type Fields = Record<string, unknown>;

export interface Arrival {
    fields: Fields;
    /** The caller closes it. */
    spool: Spool;
    name: string;
}

export type KeptFile = Pick<DocumentRow, "storageKey" | "mime" | "sizeBytes" | "pages">;

function cutOff(): Refusal {
    return new Refusal(400, "unreadable", "The upload was cut off or is not a form. Try again.");
}

async function* chunksOf({ file }: MultipartFile): AsyncGenerator<Uint8Array> {
    let size = 0;
    try {
        for await (const chunk of paced(file)) {
            size += chunk.length;
            if (size > MAX_FILE_BYTES) break;
            yield chunk;
        }
    } catch {
        throw cutOff();
    }
    if (size > MAX_FILE_BYTES) throw refuseFile("file_too_large");
}

/** React Native escapes a file's name, and browsers escape some of its characters. */
function nameOf({ filename = "" }: MultipartFile): string {
    return unescape(filename);
}

/** Takes in a form with one file. `beforeFile` may refuse on the fields that came first. */
export async function receive(
    request: FastifyRequest,
    beforeFile: (fields: Fields) => Promise<void>,
): Promise<Arrival> {
    const fields: Fields = {};
    let file: Omit<Arrival, "fields"> | undefined;
    try {
        if (!request.isMultipart()) {
            throw new Refusal(415, "wrong_type", "Send the file as multipart/form-data.");
        }
        if (Number(request.headers["content-length"]) > MAX_FILE_BYTES + FORM_BYTES) {
            throw refuseFile("file_too_large");
        }
        for await (const part of partsOf(request)) {
            if (part.type === "field") {
                if (part.value !== "") fields[part.fieldname] = part.value;
                continue;
            }
            if (file || part.fieldname !== "file") throw oneFile();
            await beforeFile(fields);
            file = { spool: await Spool.of(chunksOf(part)), name: nameOf(part) };
        }
        if (!file) throw oneFile();
        return { ...file, fields };
    } catch (error) {
        // Many clients read no reply until they have sent everything.
        request.raw.unpipe().resume();
        await file?.spool.close();
        throw error;
    }
}

/** Checks what arrived and stores it as it is kept. Call it in the uploads' lane. */
export async function keep(
    files: Vault,
    spool: Spool,
    { corners, asks }: Pick<UploadForm, "corners" | "asks">,
    wanted: AbortSignal,
): Promise<KeptFile> {
    const { content, mime, pages } = await decode(wanted, "prepare", spool, corners);
    const bytes = typeof content === "number" ? spool.from(content) : content;
    if (asks === "signature") await decode(wanted, "checkSignable", bytes, pages);
    return { storageKey: await files.save(bytes), mime, pages, sizeBytes: bytes.length };
}

function oneFile(): Refusal {
    return invalidField("file", "Send one file, in the field named file.");
}

async function* partsOf(request: FastifyRequest): AsyncGenerator<Multipart> {
    try {
        yield* request.parts({ limits: LIMITS });
    } catch {
        throw cutOff();
    }
}
