import { configDefaults, defineConfig } from "vitest/config";

/** These test no SQL, and send no query that another test does not. A new test runs on both engines. */
const ONE_ENGINE = [
    "server/src/documents/files.test.ts",
    "server/src/documents/media/**",
    "server/src/listings/import/**",
    "server/src/platform/pdf/**",
    "server/src/platform/settings.test.ts",
    "server/src/views/exports/**",
];

export default defineConfig(({ mode }) => ({
    test: {
        projects: [
            {
                test: {
                    name: "core",
                    include: ["core/**/*.test.ts", "scripts/*.test.js"],
                    isolate: false,
                    testTimeout: 60_000,
                },
            },
            {
                test: {
                    name: "server",
                    include: ["server/**/*.test.ts"],
                    exclude: [
                        ...configDefaults.exclude,
                        ...(mode === "postgres" ? ONE_ENGINE : []),
                    ],
                    globalSetup: "server/test/buildCommand.ts",
                    isolate: false,
                    testTimeout: 120_000,
                    hookTimeout: 120_000,
                },
            },
        ],
    },
}));
