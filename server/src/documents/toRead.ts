import { EventEmitter } from "node:events";
import type { Generated } from "kysely";
import type { Tx } from "../platform/services";
import type { DocumentRow } from "./tables";

/** An upload, waiting to be read or read. Attachments and the PDFs that the server makes have none. */
interface ReadingRow {
    /** The document's. */
    id: string;
    loanId: string;
    /** The `READING_VERSION` that read it, or 0. It waits while that is not the present one. */
    version: Generated<number>;
    /** Its `DocumentReading`. Empty if it could not be read. */
    sealed: Generated<string>;
    /** A keyed hash of the file, which tells nothing outside its loan. */
    fingerprint: string | null;
    /** The lowest is read first. */
    turn: number;
    tries: Generated<number>;
    /** Until then a process is reading it, or its next try waits. */
    dueAt: Generated<string>;
}

declare module "../platform/database/types" {
    interface Tables {
        readings: ReadingRow;
    }
}

/** From this turn on come the files that nobody has just sent. */
export const BACKLOG = 1_000_000_000;

/** Tells this process's reader. The others find the file when they next look. */
export const uploads = new EventEmitter<{ begun: [name: string]; queued: [] }>();

/** A loan's files get one turn each from the present one on, so that loans alternate. */
export async function queueReading(tx: Tx, { id, loanId }: DocumentRow): Promise<void> {
    const { present, last } = await tx.db
        .selectFrom("readings")
        .select(({ fn }) => [
            fn.min<number | null>("turn").as("present"),
            fn.max<number | null>("turn").filterWhere("loanId", "=", loanId).as("last"),
        ])
        .where("version", "=", 0)
        .where("turn", "<", BACKLOG)
        .executeTakeFirstOrThrow();
    const turn = last === null ? (present ?? 0) : last + 1;
    await tx.db.insertInto("readings").values({ id, loanId, turn }).execute();
    tx.afterCommit.push(() => void uploads.emit("queued"));
}
