import { sql, type RawBuilder } from "kysely";
import type { Services } from "../services";

/**
 * Whether the wait that a column ends is over. A time further off than the `longest` wait was
 * written by a clock that ran ahead, and counts as over too.
 */
export function waitIsOver(
    { now }: Services,
    column: string,
    longest: number,
): RawBuilder<boolean> {
    return sql`(${sql.ref(column)} <= ${now()} or ${sql.ref(column)} > ${now(2 * longest)})`;
}
