import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

const OURS = "plain-copies";
/** Where iOS's uploader builds a form's body. It deletes that only if the app outlives the upload. */
const UPLOAD_BODIES = "uploads";

/** A file in use must not stop a sign-in or fail a transfer. The next run tries again. */
function removeFolder(folder: Directory): void {
    try {
        if (folder.exists) folder.delete();
    } catch {
        return;
    }
}

export function forgetPlainCopies(): void {
    for (const name of [OURS, UPLOAD_BODIES]) removeFolder(new Directory(Paths.cache, name));
}

/** The place for an unencrypted file, for code that needs a path. It lasts until the sign-in ends or the next run at most. */
export function newPlainCopy(diskName: string): File {
    const own = new Directory(Paths.cache, OURS, randomUUID());
    own.create({ intermediates: true });
    return new File(own, diskName);
}

export function removePlainCopy(uri: string): void {
    removeFolder(new File(uri).parentDirectory);
}

/** A name that every file system and app takes. */
export function plainName(name: string): string {
    return name.replace(/[^\w.\u00c0-\ud7ff-]+/g, "-").slice(-80);
}

export function writePlainCopy(diskName: string, bytes: Uint8Array): File {
    const file = newPlainCopy(diskName);
    try {
        file.write(bytes);
    } catch (error) {
        removePlainCopy(file.uri);
        throw error;
    }
    return file;
}
