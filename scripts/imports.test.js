import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

const FILES = {
    "core/src/a.ts": `import type { B } from "./b";`,
    "core/src/b.ts": `export type B = import("./a").A;`,
    "core/src/up.ts": `import type { Row } from "../../server/src/loan/row";`,
    "server/src/loan/row.ts": `import type { Page } from "../letters/page";`,
    "server/src/letters/page.ts": `import "@mortgage/core/a"; import "../attic/box";`,
    "server/src/attic/box.ts": "",
    "server/src/loan/row.test.ts": `import "../letters/page";`,
    "app/src/features/one.ts": `const load = () => import("@/features/two");`,
    "app/src/features/two.ts": `import "./one"; import "@/navigation/params"; import "./look";`,
    "app/src/features/look.ts": "",
    "app/src/features/look.web.ts": "",
    "app/src/navigation/params.ts": `import type { Entry } from "./routes/entry";`,
    "app/src/navigation/routes/entry.ts": `import "@/data/gone";`,
    "app/src/device/keys.ts": "",
    "app/src/device/keys.web.ts": `import "./files";`,
    "app/src/device/files.ts": `import "./keys";`,
};

test("the lint sees type-only, lazy and web-only circles, and each kind of upward import", () => {
    const cwd = mkdtempSync(path.join(tmpdir(), "imports-"));
    onTestFinished(() => rmSync(cwd, { recursive: true }));
    for (const [name, text] of Object.entries(FILES)) {
        mkdirSync(path.dirname(path.join(cwd, name)), { recursive: true });
        writeFileSync(path.join(cwd, name), text);
    }
    const script = path.join(import.meta.dirname, "imports.js");
    const faultsOn = (platform) => {
        const ran = spawnSync(process.execPath, [script, platform], { cwd, encoding: "utf8" });
        expect(ran.status).toBe(1);
        return ran.stderr.match(/^\S.*(?=:$)/gm).sort();
    };
    expect(faultsOn("phone")).toEqual([
        "app/src/features/one.ts imports in a circle",
        "app/src/navigation/params.ts imports from a floor above",
        "app/src/navigation/routes/entry.ts imports what cannot be found",
        "core/src/a.ts imports in a circle",
        "core/src/up.ts imports from another part than core",
        "server/src/letters/page.ts imports from a folder that has no floor in scripts/imports.js",
        "server/src/loan/row.ts imports from a floor above",
    ]);
    expect(faultsOn("web")).toEqual(
        expect.arrayContaining([
            "app/src/device/files.ts imports in a circle",
            "app/src/features/two.ts imports a .web twin that is outside app/src/device",
        ]),
    );
});
