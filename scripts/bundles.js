// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { run } from "./run.js";

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";
run(`expo export --platform ios --platform android ${bytecode} --output-dir dist`, { cwd: "app" });
