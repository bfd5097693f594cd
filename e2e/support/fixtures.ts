/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its pattern. */
import {
    type Browser,
    type BrowserContextOptions,
    test as base,
    expect,
    type Page,
} from "@playwright/test";
import type { Person } from "./api";
import { cameraLaunchOptions, storeSession } from "./browser";
import { type DemoAccount, type People, peopleOf, signInToDemo } from "./people";
import { appPagesOf, newPhone, openTab, type Phone, wipe } from "./phones";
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
    /** Wiped after a test. The app starts on one at a third of the CPU that a new one takes. */
    sparePhones: Phone[];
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
    sparePhones: [({}, use) => use([]), { scope: "worker" }],
    async open({ browser, playwright, server, sparePhones }, use, testInfo) {
        const phones: Phone[] = [];
        const reusable = new Set<Phone>();
        const browsers: Browser[] = [];

        await use(async (who, path = "", given) => {
            const { camera, ...options } = given ?? {};
            let host = browser;
            if (camera !== undefined) {
                host = await playwright.chromium.launch(cameraLaunchOptions(camera));
                browsers.push(host);
            }
            const baseURL = who?.serverUrl ?? server.url;
            const isUsual = !given && baseURL === server.url;
            const phone =
                (isUsual && sparePhones.pop()) || (await newPhone(host, { ...options, baseURL }));
            phones.push(phone);
            if (isUsual) reusable.add(phone);
            phone.context.setDefaultTimeout(testInfo.project.use.actionTimeout!);
            if (who) await storeSession(phone.anchor, who);
            return openTab(phone, `/app/${path}`);
        });

        const failed = testInfo.status !== testInfo.expectedStatus;
        for (const [index, page] of (failed ? phones.flatMap(appPagesOf) : []).entries()) {
            const path = testInfo.outputPath(`phone-${index + 1}.png`);
            await page.screenshot({ path }).catch(() => {});
        }
        // The first phone goes on top, as the one most often used.
        for (const phone of phones.reverse()) {
            if (!failed && reusable.has(phone) && (await wipe(phone))) sparePhones.push(phone);
            else await phone.context.close();
        }
        await Promise.all(browsers.map((each) => each.close()));
        const problems = phones.flatMap((phone) => phone.problems.splice(0));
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
    // What an earlier test left in the browser's cache must not stand in for the copy.
    const devtools = await page.context().newCDPSession(page);
    await devtools.send("Network.clearBrowserCache");
    await devtools.detach();
    await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
    await page.context().setOffline(false);
}
