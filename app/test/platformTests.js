const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const APP = path.dirname(require.resolve("../package.json"));
const TEST = /\.test\.tsx?$/;
const NAMES_A_PLATFORM = /["'](ios|android)["']|\b(ios|android):/;
const ASKS_THE_PLATFORM = /\bPlatform\b/;

const says = (file, pattern) => pattern.test(readFileSync(path.join(APP, file), "utf8"));

/**
 * Every test runs as iOS. These run as Android too: those of the whole app and of `device/`, those
 * that use `Platform`, and those of a folder whose source names a platform.
 */
exports.androidTests = () => {
    const files = readdirSync(path.join(APP, "src"), { recursive: true })
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => path.join("src", file));
    const branching = files.filter(
        (file) =>
            !TEST.test(file) && (/\.(ios|android)\./.test(file) || says(file, NAMES_A_PLATFORM)),
    );
    const folders = new Set(branching.map(path.dirname));
    const isNative = (test) => folders.has(path.dirname(test)) || says(test, ASKS_THE_PLATFORM);
    const found = files.filter((file) => TEST.test(file) && isNative(file));
    // One prebuild writes both projects.
    return ["!(app.config).test.ts?(x)", "src/device/**/*.test.ts?(x)", ...found].map(
        (name) => `<rootDir>/${name.replaceAll(path.sep, "/")}`,
    );
};
