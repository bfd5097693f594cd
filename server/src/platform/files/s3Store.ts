import { Readable } from "node:stream";
import { MINUTE } from "@mortgage/core/time/days";
import { AwsClient } from "aws4fetch";
import pRetry from "p-retry";
import { codeOf } from "../errors";
import type { Settings } from "../settings";
import { bytesOf, probeStore, type Store } from "./store";

const RETRIES = 3;
const RETRY_TIMES = { retries: RETRIES, minTimeout: 100, randomize: true, maxRetryTime: MINUTE };

const WRONG_REGION = "Check S3_REGION, and the host in S3_URL.";
const ADVICE: Record<string, string> = {
    InvalidAccessKeyId: "Check S3_ACCESS_KEY_ID.",
    SignatureDoesNotMatch: "Check S3_SECRET_ACCESS_KEY.",
    AccessDenied: "The access key needs s3:GetObject, s3:PutObject and s3:DeleteObject on it.",
    NoSuchBucket: "Create the bucket, or check its name in S3_URL.",
    AuthorizationHeaderMalformed: WRONG_REGION,
    PermanentRedirect: WRONG_REGION,
    TemporaryRedirect: WRONG_REGION,
    RequestTimeTooSkewed: "Set this machine's clock.",
};

/** A log shows an error's code and never its message, so the code says what happened. */
class S3Failure extends Error {
    readonly code: string;

    constructor(
        method: string,
        /** 0 if no answer came. */
        readonly status: number,
        readonly reason: string,
        requestId?: string | null,
    ) {
        const what = status
            ? `answered ${status} ${reason} to`
            : `cannot be reached (${reason}) for`;
        super(`The store at S3_URL ${what} a ${method}. ${ADVICE[reason] ?? ""}`.trim());
        this.code = ["STORE_FAILED", method, status, reason, requestId].filter(Boolean).join(" ");
    }

    get mayPass(): boolean {
        return (
            [0, 429].includes(this.status) || this.status >= 500 || this.reason === "RequestTimeout"
        );
    }
}

function unreachable(method: string, error: unknown): S3Failure {
    const { cause, name } = error as Error;
    return new S3Failure(method, 0, codeOf(cause) ?? (name === "AbortError" ? "ETIMEDOUT" : name));
}

export function s3Store(bucketUrl: string, settings: Settings): Store {
    const bucket = bucketUrl.replace(/\/$/, "");
    const client = new AwsClient({
        accessKeyId: settings.S3_ACCESS_KEY_ID ?? "",
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? "",
        region: settings.S3_REGION,
        service: "s3",
        // Its own retries leave out lost connections.
        retries: 0,
    });

    async function sendOnce(method: string, key: string, init: RequestInit): Promise<Response> {
        // The time is for the answer to begin: a download goes at its reader's pace.
        const late = new AbortController();
        const timer = setTimeout(() => late.abort(), MINUTE);
        try {
            const request = { ...init, method, redirect: "manual", signal: late.signal } as const;
            const response = await client.fetch(`${bucket}/${key}`, request);
            if (response.ok) return response;
            const reason = /<Code>(\w{1,60})</.exec(await response.text())?.[1] ?? "Error";
            const requestId = response.headers.get("x-amz-request-id");
            throw new S3Failure(method, response.status, reason, requestId);
        } catch (error) {
            throw error instanceof S3Failure ? error : unreachable(method, error);
        } finally {
            clearTimeout(timer);
        }
    }

    function send(method: string, key: string, init: RequestInit = {}): Promise<Response> {
        return pRetry(() => sendOnce(method, key, init), {
            ...RETRY_TIMES,
            shouldRetry: (error) => error instanceof S3Failure && error.mayPass,
        });
    }

    /** A store drops a connection that is read slowly, so the rest is asked for again. */
    async function* bodyOf(key: string, first: Response): AsyncGenerator<Uint8Array> {
        let [response, received, breaks] = [first, 0, 0];
        for (;;) {
            try {
                for await (const chunk of response.body!) {
                    [received, breaks] = [received + chunk.length, 0];
                    yield chunk;
                }
                return;
            } catch (error) {
                if (!(error instanceof TypeError)) throw error;
                if (++breaks > RETRIES) throw unreachable("GET", error);
            }
            response = await send("GET", key, { headers: { range: `bytes=${received}-` } });
            if (response.status !== 206) {
                await response.body?.cancel();
                throw new S3Failure("GET", response.status, "RangeIgnored");
            }
        }
    }

    const bare: Store = {
        async put(key, chunks) {
            // S3 needs the length first, so a file is held in memory on its way there.
            const body = await bytesOf(chunks);
            await (await send("PUT", key, { body })).body?.cancel();
        },
        async get(key) {
            const response = await send("GET", key);
            return Readable.from(bodyOf(key, response), { objectMode: false }).on("close", () => {
                if (!response.bodyUsed) void response.body?.cancel().catch(() => {});
            });
        },
        remove: async (key) => void (await (await send("DELETE", key)).body?.cancel()),
    };

    /** Without the right to list the bucket, AWS answers for a missing key as for a forbidden one. */
    async function meansMissing({ status, reason }: S3Failure): Promise<boolean> {
        if (reason !== "AccessDenied") return status === 404 && reason !== "NoSuchBucket";
        return probeStore(bare).then(
            () => true,
            () => false,
        );
    }

    return {
        ...bare,
        get: (key) =>
            bare.get(key).catch(async (failure: S3Failure) => {
                if (!(await meansMissing(failure))) throw failure;
                throw Object.assign(new Error("No such file"), { code: "ENOENT" });
            }),
    };
}
