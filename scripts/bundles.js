// Exports the iOS and Android bundles, which catches imports that only the web accepts, and
// compiles them, which catches code that Hermes refuses. Nothing runs them, so nothing optimises.
import { readdirSync } from "node:fs";
import path from "node:path";
import { ROOT, run } from "./run.js";

/** @type {Record<string, string | undefined>} Hermes ships no compiler for Linux on Arm. */
const COMPILERS = {
    "linux x64": "linux64-bin",
    "darwin x64": "osx-bin",
    "darwin arm64": "osx-bin",
    "win32 x64": "win64-bin",
};

// Each further worker would load Babel and warm it up again.
const OPTIONS = "--no-bytecode --no-minify --max-workers 1 --output-dir dist";
run(`expo export --platform ios --platform android ${OPTIONS}`, { cwd: "app" });

const compiler = COMPILERS[`${process.platform} ${process.arch}`];
if (compiler) {
    const hermesc = path.join(ROOT, "node_modules/hermes-compiler/hermesc", compiler, "hermesc");
    for (const platform of ["ios", "android"]) {
        const cwd = `app/dist/_expo/static/js/${platform}`;
        for (const bundle of readdirSync(path.join(ROOT, cwd)))
            run(`"${hermesc}" -O0 -w -emit-binary -out ${bundle}.hbc ${bundle}`, { cwd });
    }
}
