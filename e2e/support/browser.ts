import path from "node:path";
import {
    type BrowserContextOptions,
    expect,
    type LaunchOptions,
    type Page,
} from "@playwright/test";
import { buildSync } from "esbuild";
import { chromiumPath } from "../../scripts/chromium.js";

/**
 * The first three cost each new window as much CPU as the app's own start. This list replaces
 * Playwright's, so the rest repeats what matters of that.
 */
const FEATURES_OFF = [
    "WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess",
    "AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,Translate",
    "AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding",
];

/** The camera shows a test pattern, or the `.y4m` or `.mjpeg` file given. */
export function launchOptions(cameraFile?: string): LaunchOptions {
    return {
        executablePath: chromiumPath(),
        args: [
            `--disable-features=${FEATURES_OFF.join()}`,
            "--deny-permission-prompts",
            "--use-fake-device-for-media-stream",
            ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
        ],
    };
}

/**
 * For a test, at much less CPU: Chromium's shell where it is installed, and no optimising or
 * eager compiling, which a page that lives for seconds does not repay.
 */
export function lightLaunchOptions(): LaunchOptions {
    return {
        executablePath: chromiumPath("chromium-headless-shell"),
        args: [
            ...launchOptions().args!,
            "--disable-gpu",
            // A phone's pages share one process, and with it the code that it has compiled.
            "--process-per-site",
            // Else Chromium compiles every script of the offline copy, whole, as it stores it.
            "--v8-cache-options=none",
            // Fewer processes pass fewer messages.
            "--in-process-gpu",
            "--enable-features=NetworkServiceInProcess2",
            // A script that is streamed is compiled again, though the process has its code.
            "--js-flags=--no-script-streaming --max-opt=1 --max-lazy --single-threaded-gc --min-semi-space-size=32 --no-flush-bytecode",
        ],
    };
}

/** True allows the camera, a path also gives its picture, and false denies it. */
export function cameraLaunchOptions(camera: boolean | string): LaunchOptions {
    const { executablePath, args } = lightLaunchOptions();
    return {
        executablePath,
        args: [
            ...args!,
            `--use-fake-ui-for-media-stream${camera ? "" : "=deny"}`,
            ...(typeof camera === "string" ? [`--use-file-for-fake-video-capture=${camera}`] : []),
        ],
    };
}

export const PHONE: BrowserContextOptions = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Chicago",
    reducedMotion: "reduce",
};

export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/**
 * Runs in the page. The offline copy is a download of the whole build, so the app's request for it
 * is held until `goOffline` lets it through.
 */
export function holdOfflineCopy(): void {
    const { serviceWorker } = navigator;
    if (!serviceWorker) return;
    const register = serviceWorker.register.bind(serviceWorker);
    const wanted = new Promise((resolve) => addEventListener("offline-copy-wanted", resolve));
    serviceWorker.register = (...asked) => wanted.then(() => register(...asked));
}

/**
 * Runs in the page. What the app does when idle would come at any point of a test, or never, so it
 * is held until `becomeIdle` lets it through.
 */
export function holdIdleWork(): void {
    const request = requestIdleCallback;
    const wanted = new Promise((resolve) => addEventListener("idle-wanted", resolve));
    const cancelled = new Set<number>();
    let count = 0;
    window.cancelIdleCallback = (id) => void cancelled.add(id);
    window.requestIdleCallback = (callback) => {
        const id = ++count;
        void wanted.then(() => request((deadline) => cancelled.has(id) || callback(deadline)));
        return id;
    };
}

/** Runs in the page. A busy button ignores a press, so a click waits for it, as a person does. */
export function waitForBusyButtons(): void {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(
        `[aria-busy="true"] [role="button"], [aria-busy="true"] [role="button"] * { pointer-events: none !important }`,
    );
    document.adoptedStyleSheets = [sheet];
}

/** Runs in the page. Half of its requests leave late, a few by up to `most` milliseconds. */
export function delayRequests(most: number): void {
    const { send, abort } = XMLHttpRequest.prototype;
    const waiting = new WeakMap<XMLHttpRequest, number>();
    XMLHttpRequest.prototype.send = function (body) {
        if (Math.random() < 0.5) return send.call(this, body);
        waiting.set(
            this,
            window.setTimeout(() => send.call(this, body), most * Math.random() ** 4),
        );
    };
    XMLHttpRequest.prototype.abort = function () {
        clearTimeout(waiting.get(this));
        abort.call(this);
    };
}

export async function becomeIdle(page: Page): Promise<void> {
    await page.evaluate(() => dispatchEvent(new Event("idle-wanted")));
}

let storageCode: string | undefined;

/** Runs `expression` in the page, with the app's own `vault` module at hand. */
function withVault<Result>(page: Page, expression: string): Promise<Result> {
    storageCode ??= buildSync({
        stdin: {
            contents: `export * as vault from "./device/keys/vault";
                export { STORED_VERSIONS } from "./data/storage/storageKeys";`,
            resolveDir: path.join(import.meta.dirname, "../../app/src"),
        },
        resolveExtensions: [".web.ts", ".ts"],
        tsconfigRaw: "{}",
        bundle: true,
        write: false,
        globalName: "app",
    }).outputFiles[0].text;
    return page.evaluate(`(() => {
        ${storageCode}
        const { vault, STORED_VERSIONS } = app;
        return ${expression};
    })()`);
}

/** All that the app has stored for someone, as it reads once decrypted. */
export function decryptedText(page: Page, { user }: { user: { id: string } }): Promise<string> {
    const records = `vault.listRecords("${user.id}").then((names) =>
        Promise.all(names.map(async (name) => name + (await vault.readRecord("${user.id}", name)))))`;
    return withVault(page, `${records}.then(String)`);
}

/** The app stores a moment after it shows. Wait for that before a reload or a restart. */
export function expectStored(
    page: Page,
    who: { user: { id: string } },
    text: string,
): Promise<void> {
    return expect.poll(() => decryptedText(page, who)).toContain(text);
}

interface SignIn {
    token: string;
    user: object;
}

/** Leaves a sign-in in the browser's storage, as the app would, without loading the app. */
export async function plantSession(page: Page, serverUrl: string, who: SignIn): Promise<void> {
    await page.goto(`${serverUrl}/health`);
    await storeSession(page, who);
}

/** The same, from a page that is on the server's origin already. */
export async function storeSession(page: Page, { token, user }: SignIn): Promise<void> {
    const stored = `{ version: STORED_VERSIONS.session, value: ${JSON.stringify({ token, user })} }`;
    await withVault(page, `vault.writeSecret("session", JSON.stringify(${stored}))`);
}

/** Everything that the page has stored, as it lies there, for a test to search. */
export function storedText(page: Page): Promise<string> {
    return page.evaluate(async () => {
        const settle = <Value>(asked: IDBRequest<Value>) =>
            new Promise<Value>((resolve) => (asked.onsuccess = () => resolve(asked.result)));
        const found = [JSON.stringify([localStorage, sessionStorage]), document.cookie];
        for (const { name } of await indexedDB.databases()) {
            const database = await settle(indexedDB.open(name!));
            for (const table of Array.from(database.objectStoreNames)) {
                const store = () => database.transaction(table).objectStore(table);
                found.push(...(await settle(store().getAllKeys())).map(String));
                for (const value of await settle(store().getAll())) {
                    const isBytes =
                        value instanceof Blob ||
                        value instanceof ArrayBuffer ||
                        ArrayBuffer.isView(value);
                    found.push(
                        isBytes ? await new Blob([value as Blob]).text() : JSON.stringify(value),
                    );
                }
            }
            database.close();
        }
        for (const name of (await caches.keys()).filter((each) => each !== "app")) {
            found.push(name);
            for (const file of await (await caches.open(name)).matchAll())
                found.push(await file.text());
        }
        return found.join("\n");
    });
}

/** Keeps the page's requests to these paths waiting until the returned function is called. */
export async function holdRequests(page: Page, path: RegExp): Promise<() => void> {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route(
        ({ pathname }) => path.test(pathname),
        (route) => released.then(() => route.continue()),
    );
    return release;
}
