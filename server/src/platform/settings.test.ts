import { expect, test } from "vitest";
import { readSettings } from "./settings";

const EXPOSED = {
    HOST: "0.0.0.0",
    TRUST_PROXY: "true",
    PUBLIC_URL: "https://loans.example.com",
    SMTP_URL: "smtps://mail.example.com",
    DATA_KEY: "k".repeat(32),
};

test("with nothing set it stays on loopback", () => {
    expect(readSettings({ PORT: "" })).toMatchObject({
        HOST: "127.0.0.1",
        PORT: 3000,
        TRUST_PROXY: false,
    });
    expect(readSettings(EXPOSED).HOST).toBe("0.0.0.0");
});

test.each([
    [{ PORT: "eighty" }, /^PORT must be a whole number/],
    [{ DATA_KEY: "short" }, /^DATA_KEY must be at least 32/],
    [{ DATABASE_URL: "mysql://x/y" }, /^DATABASE_URL must be/],
    [{ DATABASE_URL: "postgres://localhost/y" }, /^DATA_KEY is needed/],
    [{ TLS_CERT: "cert.pem" }, /^TLS_CERT and TLS_KEY/],
    [{ S3_URL: "https://store.example.com/b" }, /^S3_URL needs/],
    [{ ...EXPOSED, TRUST_PROXY: "" }, /^HOST is beyond loopback/],
    [{ ...EXPOSED, PUBLIC_URL: "http://loans.example.com" }, /^PUBLIC_URL must start with https/],
    [{ ...EXPOSED, SMTP_URL: "" }, /^SMTP_URL is needed/],
    [{ ...EXPOSED, DATA_KEY: "" }, /^DATA_KEY is needed/],
])("%j is refused by name", (env, message) => expect(() => readSettings(env)).toThrow(message));
