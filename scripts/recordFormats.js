// Records what the server and the phone store, under this version's name. Never do so after its release.
import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT, run } from "./run.js";

const { version } = JSON.parse(readFileSync(path.join(ROOT, "package.json"), "utf8"));

run(`tsx server/test/formats/record.ts ${version}`);
run("jest --rootDir app --config app/test/formats/jest.config.js", { env: { RELEASE: version } });
run(`prettier --write app/test/formats/${version}.json`);
