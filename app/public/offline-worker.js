// Keeps a copy of the web build, so that it opens offline. It never touches the API.
const SHELF = "app";
const ROOT = self.registration.scope;
const PAGE_PATIENCE_MS = 3000;
const ANY_ENCODING = { ignoreVary: true };
const FILE = /(?<=")\/app\/[^"]+(?=")/g;

/** Stores the page with every file that it names, then drops those of older builds. */
async function keepBuild() {
    const shelf = await caches.open(SHELF);
    const page = await fetch(ROOT, { cache: "no-cache" });
    if (!page.ok) return;
    const html = await page.clone().text();
    if (html === (await (await shelf.match(ROOT, ANY_ENCODING))?.text())) return;

    const wanted = new Set(html.match(FILE));
    for (const path of wanted) {
        if (!(await shelf.match(path, ANY_ENCODING))) await shelf.add(path);
    }
    await shelf.put(ROOT, page);
    for (const { url } of await shelf.keys()) {
        if (url !== ROOT && !wanted.has(new URL(url).pathname))
            await shelf.delete(url, ANY_ENCODING);
    }
}

async function openPage(request) {
    const kept = await caches.match(ROOT, ANY_ENCODING);
    const fresh = fetch(request);
    if (!kept) return fresh;
    const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS, null));
    const reply = await Promise.race([fresh.catch(() => null), tooSlow]);
    return reply && reply.status < 500 ? reply : kept;
}

self.addEventListener("install", (event) => {
    event.waitUntil(keepBuild().then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
    const { request } = event;
    if (request.method !== "GET" || !request.url.startsWith(ROOT)) return;
    if (request.mode === "navigate") {
        event.respondWith(openPage(request));
        event.waitUntil(keepBuild().catch(() => {}));
    } else {
        const kept = caches.match(request, ANY_ENCODING);
        event.respondWith(kept.then((file) => file ?? fetch(request)));
    }
});
