import { execFileSync } from "node:child_process";

/** Some tests run the built command. */
export default function buildCommand() {
    execFileSync(process.execPath, ["scripts/build.js", "cli"], { stdio: "inherit" });
}
