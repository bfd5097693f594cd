import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { clearSavedImages } from "../camera/cameraPlatform";
import { newPlainCopy, removePlainCopy, writePlainCopy } from "./plainCopies";

export interface LentFile {
    part: { uri: string; type: string } | globalThis.File;
    giveBack: () => void;
}

/** The folders of the cache in which the pickers leave their copies. */
const PICKED = ["DocumentPicker", "ImagePicker"];
/** Where Android copies what was shared in, as it is read. */
const SHARED_IN = "expo-sharing";
/** A name on disk has at most 255 bytes. */
const MOST_STEM_BYTES = 240;

// iOS moves the app's folder at an update, so a path is worked out each time and never stored.
function folderOf(owner: string): Directory {
    return new Directory(Paths.document, "queued", owner);
}

function removeIfThere(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

/**
 * `checkSize` may throw, to keep a huge file out of memory. Android's picker gives an address in
 * another app, which may have to fetch the file first: only copying does that off the shared thread.
 */
export async function readPicked(
    uri: string,
    checkSize?: (bytes: number) => void,
): Promise<Uint8Array> {
    const source = new File(uri);
    const file = uri.startsWith("content:") ? newPlainCopy("picked") : source;
    try {
        if (file !== source) await source.copy(file);
        checkSize?.(file.size);
        return await file.bytes();
    } finally {
        if (file !== source) removePlainCopy(file.uri);
    }
}

/** iOS puts a copy of its own in `tmp/<app>-Inbox`, which the picker's module copies and leaves. */
function clearInbox(): void {
    if (Platform.OS !== "ios") return;
    try {
        const temporary = new Directory(Paths.cache.parentDirectory.parentDirectory, "tmp");
        for (const entry of temporary.list()) {
            if (!(entry instanceof Directory) || !entry.name.endsWith("-Inbox")) continue;
            for (const copy of entry.list()) copy.delete();
        }
    } catch {
        // The system clears that folder too, in its own time.
    }
}

/** Deletes the picker's plain copies. A file anywhere else is the user's own. */
export function releasePicked(uri: string): void {
    const isCopy = uri.startsWith("file:") && PICKED.some((folder) => uri.includes(`/${folder}/`));
    if (isCopy) removeIfThere(new File(uri));
    clearInbox();
}

export async function writePrivateFile(
    owner: string,
    name: string,
    bytes: Uint8Array,
): Promise<void> {
    folderOf(owner).create({ intermediates: true, idempotent: true });
    const file = new File(folderOf(owner), name);
    try {
        file.write(bytes);
    } catch (error) {
        removeIfThere(file);
        throw error;
    }
}

export async function readPrivateFile(owner: string, name: string): Promise<Uint8Array | null> {
    const file = new File(folderOf(owner), name);
    return file.exists ? file.bytes() : null;
}

export async function removePrivateFile(owner: string, name: string): Promise<void> {
    removeIfThere(new File(folderOf(owner), name));
}

export async function removePrivateFiles(owner: string): Promise<void> {
    removeIfThere(folderOf(owner));
}

/** The uploader sends the name on disk, which the server unescapes. Android's paths refuse brackets and the like. */
function diskNameFor(name: string): string {
    const escape = (text: string): string => text.replace(/[%#;[\]{}^`]/g, encodeURIComponent);
    const dot = name.lastIndexOf(".");
    const stem = [...name.slice(0, dot)];
    while (new TextEncoder().encode(escape(stem.join(""))).length > MOST_STEM_BYTES) stem.pop();
    return escape(stem.join("")) + name.slice(dot);
}

/** A phone sends a form's file only from disk, so a plain copy lasts as long as the request. */
export async function lendAsFormPart(
    bytes: Uint8Array,
    name: string,
    type: string,
): Promise<LentFile> {
    const { uri } = writePlainCopy(diskNameFor(name), bytes);
    return { part: { uri, type }, giveBack: () => removePlainCopy(uri) };
}

/** Deletes the plain copies that a kill left behind, of picked and shared files and of photos. */
export function forgetPicked(): void {
    clearInbox();
    try {
        for (const folder of [...PICKED, SHARED_IN])
            removeIfThere(new Directory(Paths.cache, folder));
        clearSavedImages();
    } catch {
        // The next start tries again, and this must not keep the user out.
    }
}
