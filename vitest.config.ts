import { defaultExclude, defineConfig } from "vitest/config";

/** Slow, and sharper where writers overlap or types are strict. `npm test` leaves them to PostgreSQL when it has one. */
const BEST_ON_POSTGRES = [
    "server/test/operations/{deadConnection,fuzz,races}.test.ts",
    "server/src/views/pipeline.test.ts",
    "server/src/views/clients.test.ts",
    "server/src/accounts/secondStep/*.test.ts",
    "server/src/partners/inviteLinks.test.ts",
    "server/src/paperless/*.test.ts",
];

/**
 * What else depends on the engine: locks, migrations, backups and the queries that page, search or
 * count. The fuzzer takes every route to PostgreSQL, as the access table does to SQLite.
 */
const ON_POSTGRES = [
    ...BEST_ON_POSTGRES,
    "server/test/formats/*.test.ts",
    "server/test/sequences/lockOrder.test.ts",
    "server/test/overlaps.test.ts",
    "server/test/operations/{backup,key,outages,s3}.test.ts",
    "server/src/{http,messages,news,notifications}/*.test.ts",
    "server/src/listings/{listings,upgrade}.test.ts",
    "server/src/documents/deliveries.test.ts",
    "server/src/reading/queue.test.ts",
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
                    include: mode === "postgres" ? ON_POSTGRES : ["server/**/*.test.ts"],
                    exclude: [
                        ...defaultExclude,
                        ...(mode === "beside-postgres" ? BEST_ON_POSTGRES : []),
                    ],
                    env: { BESIDE_POSTGRES: String(mode === "beside-postgres") },
                    globalSetup: "server/test/buildCommand.ts",
                    isolate: false,
                    testTimeout: 300_000,
                    expect: { poll: { timeout: 60_000 } },
                    hookTimeout: 300_000,
                },
            },
        ],
    },
}));
