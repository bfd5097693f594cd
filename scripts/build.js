// Builds the web app into dist/web and the command into dist/cli.js. Name `web` or `cli` to build one.
import { readFileSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { ROOT, run, whenChanged } from "./run.js";

const only = process.argv[2];
const COMMON = ["core/src", "package-lock.json", "scripts/build.js"];
const APP = [
    "src",
    "assets",
    "public",
    "App.tsx",
    "index.ts",
    "app.config.ts",
    "babel.config.js",
    "metro.config.js",
];

if (only !== "web") {
    await whenChanged("dist/.cli-built", [...COMMON, "server/src"], async () => {
        const { dependencies } = JSON.parse(readFileSync(path.join(ROOT, "package.json"), "utf8"));
        await build({
            absWorkingDir: ROOT,
            entryPoints: { cli: "server/src/cli/main.ts" },
            outdir: "dist",
            bundle: true,
            platform: "node",
            target: "node20",
            format: "esm",
            external: Object.keys(dependencies),
        });
    });
}

if (only !== "cli") {
    await whenChanged("dist/.web-built", [...COMMON, ...APP.map((name) => `app/${name}`)], () => {
        run("expo export --platform web --output-dir ../dist/web", { cwd: "app" });
    });
}
