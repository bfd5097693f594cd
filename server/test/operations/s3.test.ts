import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { AwsClient } from "aws4fetch";
import { expect, onTestFinished, test } from "vitest";
import { loanWithCondition, pdfOf } from "../documents";
import { runCommand } from "../process";
import { emptyInstallation, freePort, serve, teamOn, testFolder } from "./installation";

const { SEAWEEDFS } = process.env;
const KEYS = { S3_ACCESS_KEY_ID: "lender", S3_SECRET_ACCESS_KEY: "a secret for tests" };

async function startStore() {
    const folder = testFolder();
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
    onTestFinished(stop);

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
    await expect
        .poll(async () => (await put(bucket), put(`${bucket}/ready`, "yes")), {
            timeout: 90_000,
            interval: 250,
        })
        .toBe(true);
    const read = async (target: string) => (await client.fetch(bucket + target)).text();
    const keys = async () =>
        [...(await read("?list-type=2")).matchAll(/<Key>([0-9a-f]+)</g)].map(([, key]) => key);
    return { bucket, read, keys, stop };
}

test.runIf(SEAWEEDFS)(
    "two processes share encrypted files in an S3-compatible store",
    { timeout: 240_000 },
    async () => {
        const store = await startStore();
        const env = await emptyInstallation({ S3_URL: store.bucket, ...KEYS });
        const [one, two] = await Promise.all([serve(env), serve(env)]);
        const team = await teamOn(one);
        const { upload, attempt } = await loanWithCondition(team);
        const file = await pdfOf(3);
        const params = { id: (await upload(file)).id };
        const sent = Buffer.from(await file.arrayBuffer());
        expect(
            (await two.as(team.officer).call("GET /documents/:id/file", { params })).equals(sent),
        ).toBe(true);
        expect(readdirSync(env.DATA_DIR)).not.toContain("files");

        await team.borrower.call("DELETE /documents/:id", { params: { id: (await upload()).id } });
        const keys = await store.keys();
        expect(keys).toHaveLength(1);
        expect(await store.read(`/${keys[0]}`)).not.toContain("%PDF");

        const archive = path.join(testFolder(), "backup.zip");
        expect((await runCommand(["backup", archive], env)).out).toContain("1 stored file");
        const wrongSecret = await runCommand(["serve"], {
            ...env,
            PORT: "0",
            S3_SECRET_ACCESS_KEY: "wrong",
        });
        expect(wrongSecret.err).toContain("The store at S3_URL answered 403 SignatureDoesNotMatch");

        await store.stop();
        expect((await attempt(await pdfOf(2))).json().code).toBe("unavailable");
    },
);
