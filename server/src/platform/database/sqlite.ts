import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import type { Db } from "./types";

const CACHED_STATEMENTS = 500;

/** Given a file's bytes in place of its path, it opens a copy in memory. */
export function openSqlite(file: string | Buffer): Db {
    const sqlite = new Sqlite(file, { timeout: 10_000 });
    sqlite.pragma("journal_mode = WAL");
    sqlite.pragma("synchronous = FULL");
    sqlite.pragma("foreign_keys = ON");
    sqlite.pragma("secure_delete = FAST");

    const statements = new Map<string, Sqlite.Statement>();
    function prepare(sql: string): Sqlite.Statement {
        // A plain BEGIN fails at once, with no wait, when another process wrote since it read.
        if (sql === "begin") return prepare("begin immediate");
        // A full disk rolls back by itself, and a second rollback would hide that error.
        if (sql === "rollback" && !sqlite.inTransaction) return prepare("select 1");
        let statement = statements.get(sql);
        if (!statement) {
            if (statements.size >= CACHED_STATEMENTS) statements.clear();
            statement = sqlite.prepare(sql);
            statements.set(sql, statement);
        }
        return statement;
    }

    return new Kysely({
        dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }),
    });
}
