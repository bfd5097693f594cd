import { execFileSync, spawn } from "node:child_process";
import { File } from "expo-file-system";
import { request } from "node:http";
import path from "node:path";

const ROOT = path.join(__dirname, "../..");

const BOUNDARY = "a-boundary-between-parts";

/** What the phone's networking makes of React Native's form. */
async function multipart(form: any): Promise<Buffer> {
    const pieces: (string | Uint8Array)[] = [];
    for (const { headers, string, uri } of form.getParts()) {
        const lines = Object.entries(headers).map((header) => `${header.join(": ")}\r\n`);
        pieces.push(
            `--${BOUNDARY}\r\n`,
            ...lines,
            "\r\n",
            string ?? (await new File(uri).bytes()),
            "\r\n",
        );
    }
    return Buffer.concat([...pieces, `--${BOUNDARY}--`].map((piece) => Buffer.from(piece)));
}

/** Runs the real demo server on a free loopback port, and sends the app's requests to it. */
export async function startDemo() {
    execFileSync(process.execPath, ["scripts/build.js", "cli"], { cwd: ROOT });
    const child = spawn(process.execPath, ["dist/cli.js", "demo"], {
        cwd: ROOT,
        env: { PORT: "0", RATE_LIMIT: "1000000" } as never,
    });
    const origin = await new Promise<string>((resolve, reject) => {
        let printed = "";
        child.stderr.on("data", (chunk) => (printed += chunk));
        child.stdout.on("data", (chunk) => {
            const address = /Listening on (\S+)/.exec((printed += chunk))?.[1];
            if (address) resolve(address);
        });
        child.on("close", () => reject(new Error(`The demo ended: ${printed}`)));
    });

    const { http } = require("@/data/api/client");
    http.defaults.adapter = async (config: any) => {
        const headers = config.headers.toJSON();
        const isForm = config.data instanceof FormData;
        const payload = isForm ? await multipart(config.data) : config.data;
        if (isForm) headers["Content-Type"] = `multipart/form-data; boundary=${BOUNDARY}`;
        if (payload === undefined) delete headers["Content-Type"];
        return new Promise((resolve, reject) => {
            const url = http.getUri({ ...config, baseURL: origin });
            const sent = request(url, { method: config.method, headers }, (reply) => {
                const chunks: Buffer[] = [];
                reply
                    .on("data", (chunk) => chunks.push(chunk))
                    .on("error", reject)
                    .on("end", () => {
                        const body = Buffer.concat(chunks);
                        const data =
                            config.responseType === "json"
                                ? String(body)
                                : new Uint8Array(body).buffer;
                        resolve({ status: reply.statusCode, data });
                    });
            });
            config.signal.addEventListener("abort", () => sent.destroy(new Error("Aborted")));
            sent.on("error", reject).end(payload);
        });
    };
    return { stop: () => child.kill() };
}
