import { setImmediate } from "node:timers/promises";
import { sql, type CompiledQuery, type SelectQueryBuilder } from "kysely";
import type { Services } from "../services";
import type { Db, Engine } from "./types";

interface Batch<Row> {
    keys: string[];
    rows: Promise<Row[]>;
}

/**
 * Finds the rows with one value in a column, for the few reads that nearly every request makes. The query
 * is compiled once, so `select` must hold no values. On PostgreSQL, look-ups that arrive together
 * share one round trip; it starts after the last of them, so none reads stale data.
 */
export function lookup<DB, Table extends keyof DB, Row>(
    select: (db: Db) => SelectQueryBuilder<DB, Table, Row>,
    name: keyof Row & string,
    column: string = name,
): (services: Pick<Services, "db" | "engine">, key: string) => Promise<Row[]> {
    const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
    const gathering = new WeakMap<Db, Batch<Row>>();

    async function rowsFor(db: Db, engine: Engine, wanted: string | string[]): Promise<Row[]> {
        const value = engine === "postgres" ? sql`any(${wanted})` : sql`${wanted}`;
        compiled[engine] ??= select(db)
            .where(sql<boolean>`${sql.ref(column)} = ${value}`)
            .compile();
        return (await db.executeQuery<Row>({ ...compiled[engine], parameters: [wanted] })).rows;
    }

    function startBatch(db: Db): Batch<Row> {
        const keys: string[] = [];
        const rows = setImmediate().then(async () => {
            gathering.delete(db);
            return rowsFor(db, "postgres", keys);
        });
        gathering.set(db, { keys, rows });
        return { keys, rows };
    }

    return async ({ db, engine }, key) => {
        if (engine === "sqlite") return rowsFor(db, engine, key);
        const batch = gathering.get(db) ?? startBatch(db);
        batch.keys.push(key);
        return (await batch.rows).filter((row) => row[name] === key).map((row) => ({ ...row }));
    };
}
