import { once } from "node:events";
import { readFileSync } from "node:fs";
import type { ServerResponse } from "node:http";
import https from "node:https";
import type { AddressInfo } from "node:net";
import { HOUR } from "@mortgage/core/time/days";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";
import sharp from "sharp";
import { afterAll, beforeEach, expect, test } from "vitest";
import { certificateIn } from "../../test/certificate";
import { pdfOf } from "../../test/documents";
import { serverForFile } from "../../test/server";
import { publicDownload } from "../platform/download";
import { readListings } from "./import/readListings";
import { storeHomes } from "./import/storeHomes";

const server = await serverForFile({ FETCH_PHOTOS: "true" });
const { services } = server;
const buyer = await server.person("borrower");
const [cert, key] = Object.values(certificateIn(server.dataDir)).map((file) => readFileSync(file));
const PHOTO = await sharp({
    create: { width: 2560, height: 1600, channels: 3, background: "teal" },
})
    .withExif({ IFD0: { Artist: "A photographer" } })
    .jpeg()
    .toBuffer();

type Answer = (reply: ServerResponse, url: string) => unknown;
const withPhoto: Answer = (reply) => reply.end(PHOTO);
const redirectTo =
    (location: string): Answer =>
    (reply, url) =>
        url === "/moved.jpg" ? reply.end(PHOTO) : reply.writeHead(302, { location }).end();

async function standIn(address: string) {
    const host = { url: "", connections: 0, answer: withPhoto };
    const listener = https.createServer({ cert, key }, (request, reply) =>
        host.answer(reply, request.url!),
    );
    listener.on("connection", () => host.connections++);
    await once(listener.listen(0, address), "listening");
    afterAll(() => listener.close().closeAllConnections());
    host.url = `https://${address}:${(listener.address() as AddressInfo).port}`;
    return host;
}

// The filter is told to take the first for a public host. The second stays what it is.
const [photoHost, privateHost] = [await standIn("127.0.0.1"), await standIn("127.0.0.2")];
const asInstalled = services.download;
const toPhotoHost = publicDownload(
    new RequestFilteringHttpsAgent({ allowIPAddressList: ["127.0.0.1"], ca: cert }),
);

/** Imports the one home, and gives the path of its photo. */
async function listed(url = `${photoHost.url}/1.jpg`, status = "active") {
    const file = `id,address,price,beds,baths,status,photoUrl\n1,1 Oak St,300000,3,2,${status},${url}\n`;
    await storeHomes(services, readListings(file));
    return (await buyer.call("GET /listings")).items[0]?.photoUrl;
}
const view = (path: string) => server.app.inject(path);
const statusOf = async (path: string) => (await view(path)).statusCode;

beforeEach(async () => {
    await services.db.deleteFrom("listings").execute();
    services.download = toPhotoHost;
    services.settings.FETCH_PHOTOS = true;
    Object.assign(photoHost, { connections: 0, answer: withPhoto });
});

test("a photo is fetched once, at its first view, and served small and clean from here", async () => {
    const path = await listed();
    expect([path, photoHost.connections]).toEqual([
        expect.stringMatching(/^\/listing-photos\//),
        0,
    ]);
    const [first] = await Promise.all([view(path), view(path), view(path)]);
    const later = await view(path);
    expect([later.rawPayload.equals(first.rawPayload), photoHost.connections]).toEqual([true, 1]);
    const { format, width, exif } = await sharp(later.rawPayload).metadata();
    expect([format, width, exif]).toEqual(["jpeg", 1280, undefined]);
    expect(later.headers["content-security-policy"]).toContain("img-src 'self' data: blob:;");
    expect(await statusOf(`${path}x`)).toBe(404);
});

test.each(["127.0.0.1", "localhost", "2130706433"])(
    "as installed, the server never connects to %s",
    async (name) => {
        services.download = asInstalled;
        const path = await listed(`${photoHost.url.replace("127.0.0.1", name)}/1.jpg`);
        expect([await statusOf(path), photoHost.connections]).toEqual([404, 0]);
    },
);

test("with FETCH_PHOTOS off it connects to nothing", async () => {
    services.settings.FETCH_PHOTOS = false;
    expect([await statusOf(await listed()), photoHost.connections]).toEqual([404, 0]);
});

test.each([
    ["another path", "/moved.jpg", 200, 2],
    ["a host that is not public", `${privateHost.url}/moved.jpg`, 404, 1],
    ["plain HTTP", `${photoHost.url.replace("https", "http")}/moved.jpg`, 404, 1],
    ["itself", "/1.jpg", 404, 6],
])("a redirect to %s", async (_, location, status, connections) => {
    photoHost.answer = redirectTo(location);
    expect(await statusOf(await listed())).toBe(status);
    expect([photoHost.connections, privateHost.connections]).toEqual([connections, 0]);
});

test.each<[string, Answer]>([
    ["an error", (reply) => reply.writeHead(500).end(PHOTO)],
    ["a page", (reply) => reply.end("<html><script>alert(1)</script></html>")],
    ["a drawing with a script", (reply) => reply.end('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ["a PDF", async (reply) => reply.end(Buffer.from(await (await pdfOf()).arrayBuffer()))],
    ["half a photo", (reply) => reply.end(PHOTO.subarray(0, PHOTO.length / 2))],
    ["a body past the limit that never ends", (reply) => reply.write(Buffer.alloc(16 << 20))],
])("after %s the host is left alone for a while, and then asked again", async (_, answer) => {
    photoHost.answer = answer;
    const path = await listed();
    expect(await statusOf(path)).toBe(404);
    photoHost.answer = withPhoto;
    expect([await statusOf(path), photoHost.connections]).toEqual([404, 1]);
    await server.advance(HOUR);
    expect(await statusOf(path)).toBe(200);
});

test.each<[string, Answer, object, string]>([
    ["never answers", () => {}, { mostTime: 200 }, "aborted"],
    ["stalls half way", (reply) => reply.write(PHOTO), { mostTime: 200 }, "aborted"],
    ["sends too much", (reply) => reply.write(PHOTO), { mostBytes: 1000 }, "TOO_LARGE"],
])("a host that %s is cut off", async (_, answer, limit, message) => {
    photoHost.answer = answer;
    const options = { accept: "*/*", mostBytes: 1e6, mostTime: 60_000, ...limit };
    await expect(toPhotoHost(photoHost.url, options)).rejects.toThrow(message);
});

test("a new photo has a new path, and those of the past are removed", async () => {
    const keptFiles = async () => {
        await server.advance(HOUR);
        await server.runJobs();
        return services.db.selectFrom("listingPhotos").select("storageKey").execute();
    };
    const old = await listed();
    await view(old);
    const [{ storageKey }] = await keptFiles();
    const path = await listed(`${photoHost.url}/2.jpg`);
    expect([await statusOf(old), await statusOf(path)]).toEqual([404, 200]);
    expect(await keptFiles()).toHaveLength(1);
    await expect(services.files.read(storageKey!)).rejects.toMatchObject({ code: "ENOENT" });
    await listed(`${photoHost.url}/2.jpg`, "sold");
    expect([await statusOf(path), await keptFiles()]).toEqual([404, []]);
});
