import type { Topic } from "@mortgage/core/loan/events/topics";
import { MINUTE } from "@mortgage/core/time/days";
import { sql } from "kysely";
import { batches } from "../platform/database/paging";
import { flag } from "../platform/database/types";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import type { ChangeRow, NotificationRow } from "./tables";

export const MERGE_WITHIN = MINUTE;
export const MAIL_AFTER = 15 * MINUTE;

type Notice = Pick<NotificationRow, "type" | "refId" | "loanId" | "eventId"> & {
    yieldsTo?: string;
};
type Placed = Notice & Pick<NotificationRow, "userId" | "position">;

/** What one transaction has for one user. */
class Delivery {
    readonly notices = new Map<string, Notice>();
    readonly stale = new Map<string, Pick<ChangeRow, "topic" | "loanId">>();
    accessChanged = false;

    notify(notice: Notice): void {
        this.notices.set(notice.type + notice.refId, notice);
        this.makeStale(["inbox"], null);
    }

    makeStale(topics: Topic[], loanId: string | null): void {
        for (const topic of topics) this.stale.set(topic + loanId, { topic, loanId: loanId ?? "" });
    }

    /** They gained or lost a loan or a message, so their app checks what it has kept. */
    changeAccess(loanId: string): void {
        this.accessChanged = true;
        this.makeStale(["everything"], loanId);
    }
}

const pending = new WeakMap<Tx["beforeCommit"], Map<string, Delivery>>();

function deliveriesOf(tx: Tx): Map<string, Delivery> {
    const deliveries = pending.get(tx.beforeCommit) ?? new Map<string, Delivery>();
    pending.set(tx.beforeCommit, deliveries);
    tx.beforeCommit.set("deliver events", () => deliver(tx, deliveries));
    return deliveries;
}

export function deliveryTo(tx: Tx, userId: string): Delivery {
    const delivery = deliveriesOf(tx).get(userId) ?? new Delivery();
    deliveriesOf(tx).set(userId, delivery);
    return delivery;
}

/** Runs a step once the transaction holds its inboxes. Only such a step may change their notifications. */
export function afterDelivery(tx: Tx, step: () => Promise<unknown>, name = newId()): void {
    deliveriesOf(tx);
    tx.beforeCommit.set(name, step);
}

export async function markChanged({ db }: Tx, changes: ChangeRow[]): Promise<void> {
    for (const some of batches(changes)) {
        await db
            .insertInto("changes")
            .values(some)
            .onConflict((clash) =>
                clash
                    .columns(["audience", "topic", "loanId"])
                    .doUpdateSet((eb) => ({ position: eb.ref("excluded.position") })),
            )
            .execute();
    }
}

/** Inboxes are locked last and in order, so that two transactions never wait for each other. */
async function deliver(tx: Tx, deliveries: Map<string, Delivery>): Promise<void> {
    for (const batch of batches([...deliveries].sort(([a], [b]) => (a < b ? -1 : 1)))) {
        const inboxes = await tx.db
            .insertInto("inboxes")
            .values(
                batch.map(([userId, { notices, accessChanged }]) => ({
                    userId,
                    position: Math.max(notices.size, 1),
                    accessVersion: flag(accessChanged),
                })),
            )
            .onConflict((clash) =>
                clash.column("userId").doUpdateSet({
                    position: sql`"inboxes"."position" + "excluded"."position"`,
                    accessVersion: sql`"inboxes"."accessVersion" + "excluded"."accessVersion"`,
                }),
            )
            .returning(["userId", "position"])
            .execute();
        const changes = inboxes.flatMap(({ userId, position }) =>
            [...deliveries.get(userId)!.stale.values()].map((stale) => ({
                ...stale,
                audience: userId,
                position,
            })),
        );
        const notices = inboxes.flatMap(({ userId, position }) =>
            [...deliveries.get(userId)!.notices.values()].map((notice, index, all) => ({
                ...notice,
                userId,
                position: position - all.length + 1 + index,
            })),
        );
        await markChanged(tx, changes);
        for (const some of batches(notices)) await storeMerged(tx, some);
    }
    tx.afterCommit.push(await tx.signals.announce(tx.db, [...deliveries.keys()]));
}

/**
 * A notification of the last minute about the same thing is replaced, and keeps its id and time.
 * A user's own action is listed as read, unless it is a message or would replace unread news.
 */
async function storeMerged(tx: Tx, notices: Placed[]): Promise<void> {
    const subjectOf = (row: Pick<Placed, "userId" | "type" | "refId">): string =>
        row.userId + row.type + row.refId;
    const recent = await tx.db
        .selectFrom("notifications as n")
        .innerJoin("events", "events.id", "n.eventId")
        .select(["n.id", "n.userId", "n.type", "n.refId", "n.read", "events.type as eventType"])
        .where("n.refId", "in", [...new Set(notices.map((row) => row.refId))])
        .where("n.userId", "in", [...new Set(notices.map((row) => row.userId))])
        .where((eb) => eb.between("n.createdAt", tx.now(-MERGE_WITHIN), tx.now(MERGE_WITHIN)))
        .execute();
    const earlier = new Map(recent.map((row) => [subjectOf(row), row]));
    const rows = notices.flatMap(({ yieldsTo, ...notice }): NotificationRow[] => {
        const last = earlier.get(subjectOf(notice));
        const isOwn = notice.userId === tx.actorId;
        if (isOwn && (notice.type === "message" || last?.read === 0)) return [];
        if (last && last.eventType === yieldsTo) return [];
        const mailAt = isOwn ? null : tx.now(MAIL_AFTER);
        return [
            { ...notice, id: last?.id ?? newId(), read: flag(isOwn), mailAt, createdAt: tx.now() },
        ];
    });
    if (rows.length === 0) return;
    await tx.db
        .insertInto("notifications")
        .values(rows)
        .onConflict((clash) =>
            clash.column("id").doUpdateSet((eb) => ({
                position: eb.ref("excluded.position"),
                eventId: eb.ref("excluded.eventId"),
                read: eb.ref("excluded.read"),
                mailAt: eb.ref("excluded.mailAt"),
            })),
        )
        .execute();
}
