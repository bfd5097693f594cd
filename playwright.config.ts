import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { lightLaunchOptions } from "./e2e/support/browser";

export default defineConfig({
    testDir: "e2e",
    fullyParallel: true,
    workers: process.env.E2E_WORKERS
        ? Number(process.env.E2E_WORKERS)
        : Math.min(4, Math.max(2, availableParallelism() - 1)),
    // A second try would hide a flaky test.
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    // Generous, because no test measures time: they only bound a hang on a busy machine.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    reporter: "list",
    use: {
        launchOptions: lightLaunchOptions(),
        actionTimeout: 30_000,
    },
});
