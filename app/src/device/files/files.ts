import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { clearSavedImages } from "../camera/cameraPlatform";
import { writePlainCopy } from "./plainCopies";

export interface LentFile {
    part: { uri: string; name: string; type: string } | globalThis.File;
    giveBack: () => void;
}

const PICKED = "DocumentPicker";

// iOS moves the app's folder at an update, so a path is worked out each time and never stored.
function folderOf(owner: string): Directory {
    return new Directory(Paths.document, "queued", owner);
}

function removeIfThere(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

export function readPicked(uri: string): Promise<Uint8Array> {
    return new File(uri).bytes();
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
    if (uri.startsWith("file:") && uri.includes(`/${PICKED}/`)) removeIfThere(new File(uri));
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

/** A phone sends a form's file only from disk, so a plain copy lasts as long as the request. */
export async function lendAsFormPart(
    bytes: Uint8Array,
    name: string,
    type: string,
): Promise<LentFile> {
    const file = writePlainCopy(name, bytes);
    return {
        part: { uri: file.uri, name, type },
        giveBack: () => removeIfThere(file.parentDirectory),
    };
}

/** Deletes the plain copies that a kill left behind, of picked files and of photos. */
export function forgetPicked(): void {
    clearInbox();
    try {
        removeIfThere(new Directory(Paths.cache, PICKED));
        clearSavedImages();
    } catch {
        // The next start tries again, and this must not keep the user out.
    }
}
