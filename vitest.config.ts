import { defineConfig } from "vitest/config";

export default defineConfig({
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
                    globalSetup: "server/test/buildCommand.ts",
                    isolate: false,
                    testTimeout: 120_000,
                    hookTimeout: 120_000,
                },
            },
        ],
    },
});
