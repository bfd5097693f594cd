import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { loggable } from "../errors";
import { readSettings } from "../settings";
import { s3Store } from "./s3Store";
import { bytesOf, probeStore } from "./store";

type Fault = (request: IncomingMessage, response: ServerResponse) => unknown;

const BYTES = Buffer.from("0123456789");

/** The body and header of S3's documented error replies. */
function refuse(response: ServerResponse, status: number, code: string) {
    return response
        .writeHead(status, { "x-amz-request-id": "4442587FB7D0A2F9" })
        .end(`<?xml version="1.0"?><Error><Code>${code}</Code><Message>No</Message></Error>`);
}

/** A stand-in for what a real store cannot be made to do. `fault` answers first, if it returns anything. */
async function standIn(fault: Fault, missing: [number, string] = [404, "NoSuchKey"]) {
    const objects = new Map([["/loans/kept", BYTES]]);
    const seen: string[] = [];
    const server = createServer(async (request, response) => {
        const { method, url = "", headers } = request;
        const body = await bytesOf(request);
        seen.push(method!);
        if (fault(request, response)) return;
        if (method === "PUT") objects.set(url, body);
        if (method === "DELETE") objects.delete(url);
        if (method !== "GET") return response.end();
        const from = /bytes=(\d+)-/.exec(headers.range ?? "")?.[1];
        if (!objects.has(url)) return refuse(response, ...missing);
        response.writeHead(from ? 206 : 200).end(objects.get(url)!.subarray(Number(from ?? 0)));
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    onTestFinished(() => void server.close().closeAllConnections());
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/loans`;
    const keys = { S3_ACCESS_KEY_ID: "lender", S3_SECRET_ACCESS_KEY: "a secret" };
    return { store: s3Store(url, readSettings(keys)), objects, seen };
}

test("lost connections and passing errors are tried again", async () => {
    const faults: Fault[] = [
        (request) => request.socket.destroy(),
        (_, response) => refuse(response, 503, "SlowDown"),
        (_, response) => refuse(response, 400, "RequestTimeout"),
    ];
    const { store, objects } = await standIn((...both) => faults.shift()?.(...both));
    await store.put("new", [BYTES]);
    expect(objects.get("/loans/new")).toEqual(BYTES);
});

test("a download that breaks goes on from where it was", async () => {
    let broken: ServerResponse | undefined;
    const { store } = await standIn((_, response) => {
        if (broken) return false;
        broken = response.writeHead(200, { "content-length": BYTES.length });
        return [response.write(BYTES.subarray(0, 4))];
    });
    let text = "";
    for await (const chunk of await store.get("kept")) {
        text += chunk;
        broken!.destroy();
    }
    expect(text).toBe(String(BYTES));
});

test.each([
    [403, "SignatureDoesNotMatch", "S3_SECRET_ACCESS_KEY"],
    [403, "InvalidAccessKeyId", "S3_ACCESS_KEY_ID"],
    [404, "NoSuchBucket", "Create the bucket"],
    [301, "PermanentRedirect", "S3_REGION"],
    [403, "RequestTimeTooSkewed", "clock"],
])(
    "%i %s is tried once, and both the command and the log name it",
    async (status, code, advice) => {
        const { store, seen } = await standIn((_, response) => refuse(response, status, code));
        const error = await store.get("kept").catch((thrown) => thrown);
        expect(error.message).toContain(advice);
        expect(loggable(error).code).toBe(`STORE_FAILED GET ${status} ${code} 4442587FB7D0A2F9`);
        expect(seen).toEqual(["GET"]);
    },
);

test("a store that stays away says why", async () => {
    const { store, seen } = await standIn((request) => request.socket.destroy());
    await expect(store.remove("kept")).rejects.toThrow(
        /cannot be reached \((UND_ERR_SOCKET|ECONNRESET)\)/,
    );
    expect(seen).toHaveLength(4);
});

test.each<[number, string]>([
    [404, "NoSuchKey"],
    [403, "AccessDenied"],
])("a missing key that answers %i %s is missing", async (...missing) => {
    const { store, objects } = await standIn(() => false, missing);
    await expect(store.get("gone")).rejects.toMatchObject({ code: "ENOENT" });
    expect([...objects.keys()]).toEqual(["/loans/kept"]);
});

test("a key that may write but not read fails the probe, and no file passes for missing", async () => {
    const { store, objects } = await standIn(
        ({ method }, response) => method === "GET" && refuse(response, 403, "AccessDenied"),
    );
    await expect(probeStore(store)).rejects.toThrow("s3:GetObject");
    await expect(store.get("kept")).rejects.toThrow("answered 403 AccessDenied to a GET");
    expect([...objects.keys()]).toEqual(["/loans/kept"]);
});
