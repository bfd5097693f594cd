// Builds the web app into dist/web and the command into dist/cli.js. Name `web` or `cli` to build one.
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import { ROOT, run, whenChanged } from "./run.js";

const only = process.argv[2];
const DIST = path.join(ROOT, "dist");
const COMMON = ["core/src", "package-lock.json", "scripts/build.js"];
/** Node loads these several times faster as one file than as their hundreds. */
const BUNDLED =
    /^(@fastify\/(multipart|rate-limit|static)|date-fns|fastify|html-to-text|kysely|pdf-lib|pg|zod)$/;
/** The CommonJS ones among them load Node's own modules with it. */
const REQUIRE = `const require = process.getBuiltinModule("module").createRequire(import.meta.url);`;
const APP = ["src", "assets", "public", "App.tsx", "index.ts", "index.html", "vite.config.mjs"];

/**
 * Writes a gzip and a Brotli copy beside each text file, for the server to send as they are.
 * @param {string} folder
 * @returns {Promise<void>}
 */
async function compress(folder) {
    const names = readdirSync(folder, { recursive: true, encoding: "utf8" });
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    for (const name of names.filter((each) => /\.(js|css|html|json|svg)$/.test(each))) {
        const file = path.join(folder, name);
        writeFileSync(`${file}.gz`, await promisify(gzip)(readFileSync(file), { level: 9 }));
        writeFileSync(
            `${file}.br`,
            await promisify(brotliCompress)(readFileSync(file), { params }),
        );
    }
}

if (only !== "web") {
    await whenChanged("dist/.cli-built", [...COMMON, "server/src"], async () => {
        const { dependencies } = JSON.parse(readFileSync(path.join(ROOT, "package.json"), "utf8"));
        for (const old of existsSync(DIST) ? readdirSync(DIST) : []) {
            if (old.endsWith(".js")) rmSync(path.join(DIST, old));
        }
        await build({
            absWorkingDir: ROOT,
            entryPoints: {
                cli: "server/src/cli/main.ts",
                decoderProcess: "server/src/documents/media/decoderProcess.ts",
                decoderThread: "server/src/documents/media/decoderThread.ts",
                readerThread: "server/src/reading/extract/readerThread.ts",
                ocrThread: "server/src/reading/extract/ocrThread.ts",
            },
            outdir: "dist",
            bundle: true,
            platform: "node",
            target: "node20",
            format: "esm",
            splitting: true,
            mainFields: ["module", "main"],
            external: Object.keys(dependencies).filter((name) => !BUNDLED.test(name)),
            banner: { js: REQUIRE },
        });
    });
}

if (only !== "cli") {
    await whenChanged(
        "dist/.web-built",
        [...COMMON, ...APP.map((name) => `app/${name}`)],
        async () => {
            run("vite build --logLevel error", { cwd: "app" });
            await compress(path.join(DIST, "web"));
        },
    );
}
