import type { Tx } from "../platform/services";
import { afterDelivery, deliveryTo, MERGE_WITHIN } from "./deliver";
import type { NotificationRow } from "./tables";

export type NoticeState = Pick<NotificationRow, "id" | "eventId" | "position" | "read" | "mailAt">;

/** The notifications whose place an event about this subject would now take. */
export function replaceableNotices(tx: Tx, refId: string): Promise<NoticeState[]> {
    return tx.db
        .selectFrom("notifications")
        .select(["id", "eventId", "position", "read", "mailAt"])
        .where("refId", "=", refId)
        .where((eb) => eb.between("createdAt", tx.now(-MERGE_WITHIN), tx.now(MERGE_WITHIN)))
        .execute();
}

/**
 * Removes an event with its notifications and their unsent mail, and puts back those that it
 * replaced. It gives the users who have read of it or been mailed, and so need to be told.
 */
export async function retract(tx: Tx, eventId: string, replaced: NoticeState[]): Promise<string[]> {
    const { db } = tx;
    const reached = await db
        .selectFrom("notifications")
        .select(["id", "userId"])
        .where("eventId", "=", eventId)
        .where("mailAt", "is", null)
        .execute();
    afterDelivery(tx, async () => {
        for (const { id, ...before } of replaced) {
            const isSpent = reached.some((notice) => notice.id === id);
            const earlier = db.selectFrom("events").select("id").where("id", "=", before.eventId);
            await db
                .updateTable("notifications")
                .set(isSpent ? { ...before, read: 1, mailAt: null } : before)
                .where("id", "=", id)
                .where("eventId", "=", eventId)
                .where((eb) => eb.exists(earlier))
                .execute();
        }
        await db.deleteFrom("events").where("id", "=", eventId).execute();
    });
    return reached.map(({ userId }) => userId);
}

/** Takes back the word that these files need another look, with its unsent mail. */
export async function withdrawFindings(tx: Tx, documentIds: string[]): Promise<void> {
    if (documentIds.length === 0) return;
    const told = await tx.db
        .selectFrom("notifications")
        .select(["userId", "eventId"])
        .where("refId", "in", documentIds)
        .where("type", "=", "finding")
        .execute();
    for (const { userId, eventId } of told) {
        deliveryTo(tx, userId).makeStale(["inbox"], null);
        afterDelivery(
            tx,
            () => tx.db.deleteFrom("events").where("id", "=", eventId).execute(),
            `withdraw ${eventId}`,
        );
    }
}

/** A finding that this transaction took back keeps its row until the commit. */
export function isWithdrawn(tx: Tx, eventId: string): boolean {
    return tx.beforeCommit.has(`withdraw ${eventId}`);
}
