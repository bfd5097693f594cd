// Installs and builds what is missing, leaving standard output to the command that follows.
import { run } from "./run.js";

run("node scripts/install.js 1>&2");
run("node scripts/build.js 1>&2");
