// Babel takes minutes, so esbuild compiles all that it can.
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const babelCore = require("@babel/core");
const babelJest = require("babel-jest").default;
const { transformSync } = require("esbuild");

const NEEDS_HOISTING = /jest\.mock\(/;
const FLOW = /@flow/;
const TEST = /\.test\.tsx?$|[\\/]app[\\/]test[\\/]/;
const IMPORT = /^var (import_\w+) = (.*require\("(.+)"\).*);$/gm;
const FLOW_PLUGINS = [
    "babel-plugin-syntax-hermes-parser",
    "babel-plugin-transform-flow-enums",
    "@babel/plugin-transform-flow-strip-types",
].map((name) => require.resolve(name));
const LOADERS = { ".ts": "ts", ".tsx": "tsx" };

const digest = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const TOOLS = digest(
    ...["./transformer.js", "../babel.config.js", "../../package-lock.json"].map((name) =>
        readFileSync(require.resolve(name)),
    ),
);

function withoutFlow(source, file) {
    return babelCore.transformSync(source, {
        filename: file,
        configFile: false,
        babelrc: false,
        browserslistConfigFile: false,
        comments: false,
        compact: false,
        plugins: FLOW_PLUGINS,
    }).code;
}

/** As in the phone's bundle, a library's module runs when it is first used. Ours run in order. */
function withInlineRequires(code, isLibrary) {
    const loads = new Map();
    return code
        .replace(IMPORT, (line, name, load, from) => {
            const isOurs = !isLibrary && /^(\.|@\/)/.test(from);
            const isForItsEffect = !code.includes(`${name}.`);
            if (isOurs || isForItsEffect) return line;
            loads.set(name, `(${name} ??= ${load})`);
            return `var ${name};`;
        })
        .replace(/\bimport_\w+(?=[.[])/g, (name) => loads.get(name) ?? name);
}

function withEsbuild(source, file, platform) {
    if (NEEDS_HOISTING.test(source)) return undefined;
    const isLibrary = file.includes("node_modules");
    try {
        const { code, map } = transformSync(
            FLOW.test(source) ? withoutFlow(source, file) : source,
            {
                ...(!isLibrary && { sourcefile: file, sourcemap: true }),
                loader: LOADERS[path.extname(file)] ?? "jsx",
                format: "cjs",
                jsx: "automatic",
                define: { "process.env.EXPO_OS": JSON.stringify(platform) },
                supported: { "dynamic-import": false },
                tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
            },
        );
        const isEager = !isLibrary && TEST.test(file);
        return {
            code: isEager ? code : withInlineRequires(code, isLibrary),
            map: map || undefined,
        };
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
