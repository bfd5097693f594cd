import { tell } from "../events/publish";
import type { Tx } from "../platform/services";

/** They are few enough to be told one by one. */
export async function tellAllStaff(tx: Tx, type: "leadsChanged" | "dayTurned"): Promise<void> {
    const staff = await tx.db
        .selectFrom("users")
        .select("id")
        .where("role", "=", "officer")
        .where("removedAt", "is", null)
        .execute();
    const ids = staff.map(({ id }) => id);
    await tell(tx, ids, type, {});
}
