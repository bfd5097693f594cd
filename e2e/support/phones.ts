import { isDeepStrictEqual } from "node:util";
import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { AXE_ON_DEMAND } from "./axe";
import { delayRequests, holdIdleWork, holdOfflineCopy, PHONE, waitForBusyButtons } from "./browser";

export interface Phone {
    context: BrowserContext;
    /** An empty page on the server's origin. It keeps the app's compiled code alive between pages. */
    anchor: Page;
    /** Left empty by an earlier test. A new tab would start a process for its blank page. */
    spareTab?: Page;
    /** What went wrong in its pages since it was last wiped. */
    problems: string[];
}

export async function newPhone(browser: Browser, options: BrowserContextOptions): Promise<Phone> {
    const context = await browser.newContext({ ...PHONE, ...options });
    await context.addInitScript(holdOfflineCopy);
    await context.addInitScript(holdIdleWork);
    await context.addInitScript(waitForBusyButtons);
    await context.addInitScript(AXE_ON_DEMAND);
    if (process.env.JITTER_MS)
        await context.addInitScript(delayRequests, Number(process.env.JITTER_MS));
    const anchor = await context.newPage();
    await anchor.goto("/health");
    const problems: string[] = [];
    context.on("weberror", (failure) => problems.push(String(failure.error().stack)));
    context.on("console", (message) => {
        // React logs what an error boundary has caught, and Chromium what the CSP refused.
        const text = message.text();
        if (/^\w*Error: |Content Security/.test(text)) problems.push(text);
    });
    return { context, anchor, problems };
}

export function appPagesOf({ context, anchor }: Phone): Page[] {
    return context.pages().filter((page) => page !== anchor);
}

export async function openTab(phone: Phone, address: string): Promise<Page> {
    const page = phone.spareTab ?? (await phone.context.newPage());
    phone.spareTab = undefined;
    await page.goto(address);
    return page;
}

/** Gives the tab back with no history, listeners or routes, or closes one whose display was changed. */
async function emptied(page: Page): Promise<Page | undefined> {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.removeAllListeners(undefined, { behavior: "ignoreErrors" });
    await page.goto("/health");
    const devtools = await page.context().newCDPSession(page);
    await devtools.send("Page.resetNavigationHistory");
    await devtools.detach();
    const display = await page.evaluate(() => {
        sessionStorage.clear();
        const isDark = matchMedia("(prefers-color-scheme: dark)").matches;
        const isUsualText = matchMedia(`(width: ${innerWidth / 16}em)`).matches;
        return !isDark && isUsualText && { width: innerWidth, height: innerHeight };
    });
    if (isDeepStrictEqual(display, PHONE.viewport)) return page;
    await page.close();
}

/** Makes the phone as new for another test. False if it cannot be: a fake clock stays for good. */
export async function wipe(phone: Phone): Promise<boolean> {
    const { context, anchor } = phone;
    const [first, ...others] = appPagesOf(phone);
    await Promise.all(others.map((page) => page.close()));
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await context.setOffline(false);
    phone.spareTab = first && (await emptied(first));
    await context.clearPermissions();
    const devtools = await context.newCDPSession(anchor);
    const { origin } = new URL(anchor.url());
    const storageTypes = "cookies,file_systems,indexeddb,local_storage,service_workers";
    await devtools.send("Storage.clearDataForOrigin", { origin, storageTypes });
    await devtools.detach();
    return anchor.evaluate(async () => {
        localStorage.clear();
        // The offline copy holds only the build, and does nothing without its service worker.
        for (const name of await caches.keys()) if (name !== "app") await caches.delete(name);
        return String(Date).includes("[native code]");
    });
}
