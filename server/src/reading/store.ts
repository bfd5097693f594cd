import { READING_VERSION, type DocumentReading } from "@mortgage/core/reading/reading";
import type { Services } from "../platform/services";

export interface StoredReading {
    state: "waiting" | "done";
    /** The same for two files of a loan that are the same. */
    fingerprint: string | null;
    /** Null while it waits, and if it could not be read. */
    reading: DocumentReading | null;
}

/** By document. A file that needs no reading is not among them. */
export async function readingsOf(
    { db, cipher }: Services,
    loanId: string,
): Promise<Map<string, StoredReading>> {
    const rows = await db
        .selectFrom("readings")
        .innerJoin("documents", "documents.id", "readings.id")
        .select(["readings.id", "readings.sealed", "version", "fingerprint"])
        .where("readings.loanId", "=", loanId)
        .where("attachment", "=", 0)
        .execute();
    return new Map(
        rows.map(({ id, sealed, version, fingerprint }) => {
            const state = version < READING_VERSION ? "waiting" : "done";
            const reading =
                version === READING_VERSION && sealed
                    ? cipher.open<DocumentReading>(sealed, id)
                    : null;
            return [id, { state, fingerprint, reading }];
        }),
    );
}
