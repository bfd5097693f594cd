import { defineConfig } from "vitest/config";

/**
 * What runs on PostgreSQL too: locks, races, migrations, backups and the queries that page, search or
 * count. The access table, the sequences and the fuzzer take every route to it.
 */
const BOTH_ENGINES = [
    "server/test/{access,formats,sequences}/*.test.ts",
    "server/test/overlaps.test.ts",
    "server/test/operations/{backup,crash,deadConnection,fuzz,key,outages,races,s3}.test.ts",
    "server/src/{http,listings,loanLimits,messages,news,notifications}/*.test.ts",
    "server/src/documents/deliveries.test.ts",
    "server/src/views/pipeline.test.ts",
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
                    include: mode === "postgres" ? BOTH_ENGINES : ["server/**/*.test.ts"],
                    globalSetup: "server/test/buildCommand.ts",
                    isolate: false,
                    testTimeout: 120_000,
                    hookTimeout: 120_000,
                },
            },
        ],
    },
}));
