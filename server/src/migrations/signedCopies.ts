import type { Application } from "@mortgage/core/loan/application/schema";
import { writeOut } from "../application/writtenCopy";
import type { Cipher } from "../platform/cipher";
import { loadRateSheet } from "../scenarios/rateSheet";
import { rowsOf, type OldDb } from "./loanRecord/rows";

/**
 * Marks the stored answers as version 1, and writes out each signed application. The rate at signing
 * was not kept, so a payment and its ratios are given only where the sheet is still that one.
 */
export async function freezeSignedCopies(
    db: OldDb,
    openCipher: () => Promise<Cipher>,
): Promise<void> {
    await db.schema
        .alterTable("applicationSteps")
        .addColumn("version", "integer", (column) => column.notNull().defaultTo(1))
        .execute();
    const sheet = await loadRateSheet(db);
    let cipher: Cipher | undefined;
    for await (const { loanId, sealed } of rowsOf(db, "submissions", "loanId")) {
        cipher ??= await openCipher();
        const place = `application/${loanId}/signed`;
        const old = cipher.open<{ original: Application; submittedAt: string }>(sealed, place);
        const isSame = sheet.updatedAt === null || sheet.updatedAt <= old.submittedAt;
        const copy = writeOut(old.original, { sheet, today: old.submittedAt.slice(0, 10) }, isSame);
        await db
            .updateTable("submissions")
            .set({ sealed: cipher.seal({ ...old, version: 1, copy }, place) })
            .where("loanId", "=", loanId)
            .execute();
    }
}
