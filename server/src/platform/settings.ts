import path from "node:path";
import { z } from "zod";
import { CommandError } from "./errors";

function url(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
    return z.url({ protocol, error: `must be an address like ${example}` }).optional();
}

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
    const error = `must be a whole number from ${least} to ${most}`;
    return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

const dataKey = z
    .string()
    .min(32, "must be at least 32 random characters; `openssl rand -hex 32` makes one")
    .optional();

const variables = z.object({
    PORT: wholeNumber(0, 65535).default(3000).describe("Port to listen on (3000)"),
    HOST: z.string().default("127.0.0.1").describe("Address to listen on (127.0.0.1)"),
    PUBLIC_URL: url(/^https?$/, "https://loans.example.com").describe(
        "Address that links and letters carry",
    ),
    PRIVACY_URL: url(/^https$/, "https://example.com/privacy").describe(
        "The lender's own privacy notice, in place of the built-in one",
    ),
    DATA_DIR: z
        .string()
        .default("data")
        .describe("Folder for SQLite, files and the outbox (./data)"),
    DATA_KEY: dataKey.describe("Key that encrypts applications and files"),
    NEW_DATA_KEY: dataKey.describe("The key that `key rotate` moves the data to"),
    DATABASE_URL: url(/^postgres(ql)?$/, "postgres://user:password@host/name").describe(
        "PostgreSQL, in place of SQLite",
    ),
    SMTP_URL: url(/^smtps?$/, "smtps://user:password@host:465").describe("Mail relay"),
    MAIL_FROM: z
        .string()
        .includes("@", "must be an e-mail address")
        .optional()
        .describe("Sender of mail"),
    TLS_CERT: z.string().optional().describe("Certificate chain, a PEM file"),
    TLS_KEY: z.string().optional().describe("Its private key, a PEM file"),
    TRUST_PROXY: z
        .stringbool("must be true or false")
        .default(false)
        .describe("true when one proxy in front ends TLS and sets X-Forwarded-*"),
    S3_URL: url(/^https?$/, "https://store.example.com/bucket").describe(
        "S3-compatible bucket for files",
    ),
    S3_ACCESS_KEY_ID: z.string().optional().describe("Its access key"),
    S3_SECRET_ACCESS_KEY: z.string().optional().describe("Its secret"),
    S3_REGION: z.string().default("us-east-1").describe("Its region (us-east-1)"),
    FETCH_PHOTOS: z
        .stringbool("must be true or false")
        .default(true)
        .describe("false keeps the server from fetching listings' photos (true)"),
    RATE_LIMIT: wholeNumber(500, 1e9)
        .default(3000)
        .describe("Requests a minute for each user or address (3000)"),
    LOG_LEVEL: z
        .enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info")
        .default("info")
        .describe("silent, error, warn or info (info)"),
});

export type Settings = z.infer<typeof variables>;

export const SETTING_NOTES = Object.entries(variables.shape).map(([name, { description }]) => ({
    name,
    description,
}));

export function isLoopback(host: string): boolean {
    return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

function isPlainBeyondLoopback(address: string | undefined): boolean {
    return address?.startsWith("http:") === true && !isLoopback(new URL(address).hostname);
}

function clashes(given: Settings): string[] {
    const exposed = !isLoopback(given.HOST);
    const rules: [unknown, string][] = [
        [!given.TLS_CERT !== !given.TLS_KEY, "TLS_CERT and TLS_KEY go together"],
        [
            exposed && !given.TLS_CERT && !given.TRUST_PROXY,
            "HOST is beyond loopback: set TLS_CERT and TLS_KEY, or TRUST_PROXY=true if a proxy ends TLS",
        ],
        [
            (exposed || given.TRUST_PROXY) && !given.PUBLIC_URL,
            "PUBLIC_URL is needed beyond loopback or behind a proxy",
        ],
        [isPlainBeyondLoopback(given.PUBLIC_URL), "PUBLIC_URL must start with https://"],
        [
            given.PUBLIC_URL && new URL(given.PUBLIC_URL).pathname !== "/",
            "PUBLIC_URL must have no path",
        ],
        [exposed && !given.SMTP_URL, "SMTP_URL is needed beyond loopback"],
        [
            (exposed || given.DATABASE_URL) && !given.DATA_KEY,
            "DATA_KEY is needed beyond loopback and with PostgreSQL; `openssl rand -hex 32` makes one",
        ],
        [
            given.S3_URL && !(given.S3_ACCESS_KEY_ID && given.S3_SECRET_ACCESS_KEY),
            "S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY",
        ],
        [isPlainBeyondLoopback(given.S3_URL), "S3_URL must start with https://"],
    ];
    return rules.filter(([broken]) => broken).map(([, problem]) => problem);
}

/** Reads the settings from the environment, and names each one that is wrong. Empty means unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
    const parsed = variables.safeParse(
        Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
    );
    const problems = parsed.success
        ? clashes(parsed.data)
        : parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
    if (!parsed.success || problems.length > 0) throw new CommandError(`${problems.join(".\n")}.`);
    return { ...parsed.data, DATA_DIR: path.resolve(parsed.data.DATA_DIR) };
}
