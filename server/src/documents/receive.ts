import { unescape } from "node:querystring";
import { setImmediate as nextTick } from "node:timers/promises";
import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import type { Multipart, MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import pLimit from "p-limit";
import { invalidField, Refusal } from "../platform/errors";
import type { Vault } from "../platform/files/vault";
import { refuseFile } from "./media/refusal";

const FORM_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_FILE_BYTES + 1, fieldSize: 1024, parts: 20 };

/** All uploads together take one chunk a turn of the event loop, so that other requests get theirs. */
const inTurn = pLimit(1);

export type Fields = Record<string, unknown>;

export interface Arrival {
    fields: Fields;
    /** The file, already encrypted in the vault. The caller keeps or removes it. */
    key: string;
    name: string;
}

function cutOff(): Refusal {
    return new Refusal(400, "unreadable", "The upload was cut off or is not a form. Try again.");
}

async function* chunksOf({ file }: MultipartFile): AsyncGenerator<Buffer> {
    let size = 0;
    try {
        for await (const chunk of file) {
            size += chunk.length;
            if (size > MAX_FILE_BYTES) break;
            await inTurn(nextTick);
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

/** Streams a form's file into the vault. `beforeFile` may refuse on the fields that came first. */
export async function receive(
    request: FastifyRequest,
    files: Vault,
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
            file = { key: await files.save(chunksOf(part)), name: nameOf(part) };
        }
        if (!file) throw oneFile();
        return { ...file, fields };
    } catch (error) {
        // Many clients read no reply until they have sent everything.
        request.raw.unpipe().resume();
        if (file) await files.remove(file.key);
        throw error;
    }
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
