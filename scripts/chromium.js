import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/**
 * CHROMIUM_PATH, else one on the PATH. Undefined leaves Playwright to use its own.
 * @param {string[]} preferred Names to look for first.
 * @returns {string | undefined}
 */
export function chromiumPath(...preferred) {
    const folders = (process.env.PATH ?? "").split(path.delimiter);
    const onPath = [...preferred, ...NAMES].flatMap((name) =>
        folders.map((folder) => path.join(folder, name)),
    );
    return process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
}
