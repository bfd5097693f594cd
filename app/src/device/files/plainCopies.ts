import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

function folder(...parts: string[]): Directory {
    return new Directory(Paths.cache, "plain-copies", ...parts);
}

export function forgetPlainCopies(): void {
    try {
        if (folder().exists) folder().delete();
    } catch {
        // A file in use must not stop a sign-in. The next run tries again.
    }
}

/** An unencrypted file, for code that needs a path. It lasts until sign-out or the next run at most. */
export function writePlainCopy(name: string, bytes: Uint8Array): File {
    const own = folder(randomUUID());
    own.create({ intermediates: true });
    const file = new File(own, name.replace(/[^\w.\u00c0-\ud7ff-]+/g, "-").slice(-80));
    file.write(bytes);
    return file;
}
