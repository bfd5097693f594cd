/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its pattern. */
import {
    type Browser,
    type BrowserContext,
    type BrowserContextOptions,
    test as base,
    expect,
    type Page,
} from "@playwright/test";
import type { Person } from "./api";
import { holdOfflineCopy, launchOptions, PHONE, plantSession } from "./browser";
import { type DemoAccount, type People, peopleOf, signInToDemo } from "./people";
import { startServer, type TestServer } from "./server";

export { expect };
export { storedText } from "./browser";
export { checkScreen } from "./checkScreen";

export interface PhoneOptions extends BrowserContextOptions {
    /** True allows the camera, a path also gives its picture, and false denies it. */
    camera?: boolean | string;
}

interface TestFixtures {
    /** A new phone with the app open at `/app/` + `path`: signed in as `who`, or out with null. */
    open: (who: Person | null, path?: string, options?: PhoneOptions) => Promise<Page>;
}

interface WorkerFixtures {
    /** Shared by the worker's tests, which each make their own people. */
    server: TestServer;
    people: People;
    /** Signs in to the demo, which the worker's tests share: look, but change nothing. */
    demo: (account: DemoAccount) => Promise<Person>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
    server: [
        async ({}, use) => {
            const server = await startServer();
            await use(server);
            await server.dispose();
        },
        { scope: "worker" },
    ],
    people: [async ({ server }, use) => use(await peopleOf(server)), { scope: "worker" }],
    demo: [
        async ({}, use) => {
            const server = await startServer("demo");
            await use((account) => signInToDemo(server, account));
            await server.dispose();
        },
        { scope: "worker" },
    ],
    async open({ browser, playwright, server }, use, testInfo) {
        const contexts: BrowserContext[] = [];
        const browsers: Browser[] = [];
        const problems: string[] = [];

        await use(async (who, path = "", { camera, ...options } = {}) => {
            let host = browser;
            if (camera !== undefined) {
                const file = typeof camera === "string" ? camera : undefined;
                host = await playwright.chromium.launch(launchOptions(file));
                browsers.push(host);
            }
            const baseURL = who?.serverUrl ?? server.url;
            const context = await host.newContext({ ...PHONE, ...options, baseURL });
            contexts.push(context);
            context.setDefaultTimeout(testInfo.project.use.actionTimeout!);
            await context.addInitScript(holdOfflineCopy);
            if (camera) await context.grantPermissions(["camera"]);
            const page = await context.newPage();
            if (who) await plantSession(page, baseURL, who);
            context.on("weberror", (failure) => problems.push(String(failure.error().stack)));
            context.on("console", (message) => {
                // React logs what an error boundary has caught, and Chromium what the CSP refused.
                const text = message.text();
                if (/^\w*Error: |Content Security/.test(text)) problems.push(text);
            });
            await page.goto(`/app/${path}`);
            return page;
        });

        if (testInfo.status !== testInfo.expectedStatus) {
            for (const [index, page] of contexts.flatMap((each) => each.pages()).entries()) {
                const path = testInfo.outputPath(`phone-${index + 1}.png`);
                await page.screenshot({ path }).catch(() => {});
            }
        }
        await Promise.all(contexts.map((context) => context.close()));
        await Promise.all(browsers.map((each) => each.close()));
        expect(problems, "errors in the page").toEqual([]);
    },
});

/** Ends the page with no warning, and opens a new one on the same storage. Use the new one. */
export async function restartApp(page: Page, path = ""): Promise<Page> {
    const context = page.context();
    await page.close();
    const next = await context.newPage();
    await next.goto(`/app/${path}`);
    return next;
}

/** Cuts the phone's network, once the web build has its offline copy. */
export async function goOffline(page: Page): Promise<void> {
    await page.evaluate(() => dispatchEvent(new Event("offline-copy-wanted")));
    await expect
        .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
        .toBe("activated");
    await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
    await page.context().setOffline(false);
}
