import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";
import { AwsClient } from "aws4fetch";
import { freePort } from "./process";

export const { SEAWEEDFS } = process.env;
export const KEYS = { S3_ACCESS_KEY_ID: "lender", S3_SECRET_ACCESS_KEY: "a secret for tests" };

/** SeaweedFS on loopback, with one bucket. The caller stops it and removes the folder. */
export async function startStore(folder: string) {
    const credentials = [
        { accessKey: KEYS.S3_ACCESS_KEY_ID, secretKey: KEYS.S3_SECRET_ACCESS_KEY },
    ];
    writeFileSync(
        `${folder}/s3.json`,
        JSON.stringify({ identities: [{ name: "lender", credentials, actions: ["Admin"] }] }),
    );
    const ports: Record<string, number> = {};
    for (const part of ["master", "volume", "filer", "s3"]) {
        for (const kind of ["port", "port.grpc"]) ports[`${part}.${kind}`] = await freePort();
    }
    const flags = {
        ...ports,
        dir: folder,
        ip: "127.0.0.1",
        "ip.bind": "127.0.0.1",
        s3: true,
        "s3.config": `${folder}/s3.json`,
        "s3.port.iceberg": 0,
        "s3.localSocket": `${folder}/s3.sock`,
        "filer.localSocket": `${folder}/filer.sock`,
        "master.telemetry": false,
        "master.volumeSizeLimitMB": 64,
    };
    const store = spawn(
        SEAWEEDFS!,
        ["server", ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
        { cwd: folder, stdio: "ignore" },
    );
    const ended = once(store, "exit");
    const stop = async () => void (store.kill("SIGKILL"), await ended);

    const bucket = `http://127.0.0.1:${ports["s3.port"]}/loans`;
    const client = new AwsClient({
        accessKeyId: KEYS.S3_ACCESS_KEY_ID,
        secretAccessKey: KEYS.S3_SECRET_ACCESS_KEY,
        service: "s3",
        region: "us-east-1",
        retries: 0,
    });
    const put = (url: string, body?: string) =>
        client.fetch(url, { method: "PUT", body }).then(
            ({ ok }) => ok,
            () => false,
        );
    const isReady = async () => (await put(bucket), put(`${bucket}/ready`, "yes"));
    for (let tries = 0; !(await isReady()); tries++) {
        if (tries === 400) throw new Error("The store did not start", { cause: await stop() });
        await setTimeout(250);
    }
    const read = async (target: string) => (await client.fetch(bucket + target)).text();
    const keys = async () =>
        [...(await read("?list-type=2")).matchAll(/<Key>([0-9a-f]+)</g)].map(([, key]) => key);
    return { bucket, read, keys, stop };
}
