import { consentStateOf } from "@mortgage/core/documents/eConsent";
import type { Db } from "../platform/database/types";
import type { ConsentRow } from "./tables";

/** Each person's latest word on electronic records, by their id. */
export async function consentsOn(db: Db, loanId: string): Promise<Map<string | null, ConsentRow>> {
    const rows = await db
        .selectFrom("eConsents")
        .selectAll()
        .where("loanId", "=", loanId)
        .orderBy("id")
        .execute();
    return new Map(rows.map((row) => [row.userId, row]));
}

export async function hasConsented(
    db: Db,
    loanId: string,
    userId: string | null,
): Promise<boolean> {
    return consentStateOf((await consentsOn(db, loanId)).get(userId)) === "given";
}
