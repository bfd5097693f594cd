import path from "node:path";
import { buildSync } from "esbuild";

const { text } = buildSync({
    stdin: {
        contents: `import { stackFor, tabsFor } from "./registry";
            export const entries = ["borrower", "agent", "officer"].flatMap((role) =>
                [...tabsFor(role), ...stackFor(role)].map(([name, { path }]) => [name, path]));`,
        resolveDir: path.join(import.meta.dirname, "../../app/src/navigation/navigators"),
    },
    external: ["@/*"],
    tsconfigRaw: "{}",
    bundle: true,
    write: false,
    globalName: "app",
}).outputFiles[0];

/** Every screen that the app registers, with its address under `/app/`. */
export const SCREEN_PATHS = new Map<string, string>(new Function(`${text} return app.entries`)());
