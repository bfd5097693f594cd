import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { launchOptions } from "./e2e/support/browser";

export default defineConfig({
    testDir: "e2e",
    fullyParallel: true,
    workers: process.env.E2E_WORKERS
        ? Number(process.env.E2E_WORKERS)
        : Math.max(2, availableParallelism() >> 1),
    // A test that needs its second try is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    forbidOnly: Boolean(process.env.CI),
    // Generous, because no test measures time: they only bound a hang on a busy machine.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    reporter: "list",
    use: { launchOptions: launchOptions(), actionTimeout: 30_000 },
});
