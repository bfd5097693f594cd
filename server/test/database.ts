import { randomBytes } from "node:crypto";
import pg from "pg";

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
/** This run is on SQLite, and another takes the tests that depend on the engine to PostgreSQL. */
export const BESIDE_POSTGRES = process.env.BESIDE_POSTGRES === "true";

async function administer(statement: string) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty database on the server at TEST_DATABASE_URL. With none set, tests run on SQLite. */
export async function scratchDatabase() {
    if (!ON_POSTGRES) return { url: undefined, drop: async () => {} };
    const name = `test_${randomBytes(6).toString("hex")}`;
    await administer(`create database ${name}`);
    const url = new URL(process.env.TEST_DATABASE_URL!);
    url.pathname = name;
    return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
