// Babel takes minutes, so esbuild compiles the files that only need to become CommonJS.
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest").default;
const { transformSync } = require("esbuild");

/** Flow, worklets, native specs and Jest's hoisting. */
const NEEDS_BABEL = /@flow|@noflow|["']worklet["']|codegenNative|jest\.mock\(/;
const LOADERS = { ".ts": "ts", ".tsx": "tsx" };

const digest = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const TOOLS = digest(
    ...["./transformer.js", "../babel.config.js", "../../package-lock.json"].map((name) =>
        readFileSync(require.resolve(name)),
    ),
);

function withEsbuild(source, file, platform) {
    if (NEEDS_BABEL.test(source)) return undefined;
    try {
        const { code, map } = transformSync(source, {
            ...(!file.includes("node_modules") && { sourcefile: file, sourcemap: true }),
            loader: LOADERS[path.extname(file)] ?? "jsx",
            format: "cjs",
            jsx: "automatic",
            define: { "process.env.EXPO_OS": JSON.stringify(platform) },
            supported: { "dynamic-import": false },
            tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
        });
        return { code, map: map || undefined };
    } catch {
        // Flow that does not say so.
        return undefined;
    }
}

/** Jest keeps a cache for each preset. This one serves both. */
function remembered(file, work) {
    if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));
    const { code, map } = work();
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(`${file}.${process.pid}`, JSON.stringify({ code, map }));
    renameSync(`${file}.${process.pid}`, file);
    return { code, map };
}

exports.createTransformer = (options) => {
    const babel = babelJest.createTransformer(options);
    const { platform } = options.caller;
    // Outside a release build, the platform shows only where a file reads EXPO_OS.
    const getCacheKey = (source, file, { instrument }) =>
        digest(TOOLS, file, source, instrument, source.includes("EXPO_OS") && platform);
    return {
        getCacheKey,
        process(source, file, run) {
            const kept = path.join(
                run.config.cacheDirectory,
                "both",
                getCacheKey(source, file, run),
            );
            return remembered(
                kept,
                () =>
                    withEsbuild(source, file, platform) ??
                    babel.process(source, file, { ...run, instrument: false }),
            );
        },
    };
};
