// Refuses an import that runs upward or in a circle. Type-only and lazy imports count like any other.
// With `web`, it follows the app's imports to their `.web` twins.
import { existsSync } from "node:fs";
import path from "node:path";
import { cruise } from "dependency-cruiser";

/** Each imports only from those after it. */
const SERVER_FLOORS = [
    ...["cli", "demo", "backup", "product", "migrations", "workflows", "views"],
    ...["closing", "contracts", "paperless", "signing", "reading", "terms", "notes"],
    ...["notifications", "partners", "messages", "denials", "letters", "listings", "documents"],
    ...[
        "disclosures",
        "conditions",
        "milestones",
        "application",
        "news",
        "scenarios",
        "loanLimits",
    ],
    ...["loan", "accounts", "events", "http", "platform"],
];

/** Folders on one floor may import each other. */
const APP_FLOORS = [
    "navigation/(navigators|routes)",
    "features",
    "data|navigation(?!/(navigators|routes)/)",
    "components|device",
    "theme|styles|utils",
];

const PARTS = ["app", "core", "server", "e2e", "bench", "scripts"];
const TESTS = "\\.test\\.[jt]sx?$|^(app|server)/test/|^e2e/";

/** @typedef {import("dependency-cruiser").IForbiddenRuleType} Rule */

/**
 * @param {string} root
 * @param {string[]} floors
 * @returns {Rule[]}
 */
function floorRules(root, floors) {
    /** @type {(some: string[]) => string} */
    const within = (some) => `^${root}/(${some.join("|")})[/.]`;
    return [
        ...floors.slice(1).map((floor, index) => ({
            name: "imports from a floor above",
            from: { path: within([floor]), pathNot: TESTS },
            to: { path: within(floors.slice(0, index + 1)) },
        })),
        {
            name: "imports from a folder that has no floor in scripts/imports.js",
            from: {},
            to: { path: `^${root}/`, pathNot: [within(floors), TESTS] },
        },
    ];
}

/** @type {Rule[]} */
const RULES = [
    {
        name: "imports in a circle",
        from: { path: "(.+)" },
        to: { circular: true, pathNot: "^$1$" },
    },
    {
        // A twin may take its types from the phone's file, which is what the compiler finds.
        name: "imports itself",
        from: { path: "(.+)" },
        to: { path: "^$1$", dependencyTypesNot: ["type-only", "type-import"] },
    },
    {
        name: "imports what cannot be found",
        from: {},
        to: { couldNotResolve: true, path: "^(\\.|@/|@mortgage/)" },
    },
    ...["app", "core", "server"].flatMap((part) => [
        {
            name: "imports from another part than core",
            from: { path: `^${part}/` },
            to: { path: `^(${PARTS.join("|")})/`, pathNot: `^(${part}|core)/` },
        },
        {
            name: "imports from outside the source",
            from: { path: `^${part}/src/`, pathNot: TESTS },
            to: { path: [`^${part}/(?!src/|assets/|package\\.json)`, TESTS] },
        },
    ]),
    ...floorRules("server/src", SERVER_FLOORS),
    ...floorRules("app/src", APP_FLOORS),
    {
        name: "imports a .web twin that is outside app/src/device",
        from: {},
        to: { path: "\\.web\\.[jt]sx?$", pathNot: "^app/src/device/" },
    },
];

const isWeb = process.argv[2] === "web";
const { output } = await cruise(
    isWeb ? ["app/src"] : PARTS.filter((part) => existsSync(part)),
    {
        validate: true,
        ruleSet: { forbidden: RULES },
        exclude: "(^|/)(node_modules|dist|\\.expo)/|^app/(android|ios)/",
        tsPreCompilationDeps: true,
        skipAnalysisNotInRules: true,
    },
    {
        alias: { "@": path.resolve("app/src"), "@mortgage/core": path.resolve("core/src") },
        extensions: [...(isWeb ? [".web.ts", ".web.tsx"] : []), ".ts", ".tsx", ".js", ".json"],
    },
);
if (typeof output === "string") throw new Error(output);
for (const { from, to, rule, cycle } of output.summary.violations) {
    const targets = cycle?.map(({ name }) => name) ?? [to];
    console.error([`${from} ${rule.name}:`, ...targets].join("\n    "));
    process.exitCode = 1;
}
