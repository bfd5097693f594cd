import type { Cipher } from "../platform/cipher";
import { loadRateSheet } from "../scenarios/rateSheet";
import { type OldDb, rowsOf } from "./loanRecord/rows";

/** Gives the rate sheet to each scenario that was made with it. Earlier sheets were not kept. */
export async function freezeScenarioSheets(
    db: OldDb,
    openCipher: () => Promise<Cipher>,
): Promise<void> {
    const sheet = await loadRateSheet(db);
    let cipher: Cipher | undefined;
    for await (const { ownerId, id, sealed, createdAt } of rowsOf(db, "scenarios", "position")) {
        if (createdAt < (sheet.updatedAt ?? "")) continue;
        cipher ??= await openCipher();
        const place = `scenario/${ownerId}/${id}`;
        await db
            .updateTable("scenarios")
            .set({ sealed: cipher.seal({ sheet, ...cipher.open<object>(sealed, place) }, place) })
            .where("ownerId", "=", ownerId)
            .where("id", "=", id)
            .execute();
    }
}
