import { noticeFor, type Reader } from "@mortgage/core/loan/events/rule";
import { ruleOf, type EventData, type EventType } from "@mortgage/core/loan/events/table";
import type { Services, Tx } from "../platform/services";
import { newId } from "../platform/ids";
import { afterDelivery, deliveryTo, markChanged, MAIL_AFTER, MERGE_WITHIN } from "./deliver";
import type { EventRow } from "./tables";

/** The audience of a change that concerns every user. */
export const EVERYONE = "everyone";
export const ALL_STAFF = "staff";

export function readersOf(officerId: string): string {
    return `readers/${officerId}`;
}

/** Borrowers with no officer yet read the posts of whoever is least busy, so any officer's may be theirs. */
export const WITHOUT_OFFICER = readersOf("");

interface NewEvent {
    type: EventType;
    data: object;
    /** What a notification of it leads to. */
    refId: string;
    loanId?: string;
    position?: number;
    audience?: string;
}

export function dataOf<Data = object>(
    { cipher }: Services,
    { id, sealed }: Pick<EventRow, "id" | "sealed">,
): Data {
    return cipher.open(sealed, id);
}

async function store(tx: Tx, { data, ...event }: NewEvent): Promise<string> {
    const id = newId();
    const mailAt = event.audience ? tx.now(MAIL_AFTER) : null;
    await tx.db
        .insertInto("events")
        .values({
            position: 0,
            ...event,
            id,
            actorId: tx.actorId,
            sealed: tx.cipher.seal(data, id),
            at: tx.now(),
            mailAt,
        })
        .execute();
    return id;
}

/**
 * Stores an event, and as the transaction commits gives each reader what core's table says: stale
 * queries, and perhaps a notification. An event that nothing will ever show is not stored.
 */
export async function publish(
    tx: Tx,
    event: NewEvent,
    readers: { userId: string; part: Reader }[],
): Promise<void> {
    const { type, data, refId, loanId = null } = event;
    const { stale, history, notifies } = ruleOf(type);
    const notified =
        notifies && (notifies.when?.(data) ?? true)
            ? readers.filter(({ part }) => noticeFor(notifies.to, part))
            : [];
    for (const { userId } of readers) deliveryTo(tx, userId).makeStale(stale, loanId);
    if (!history && notified.length === 0) return;
    const eventId = await store(tx, event);
    for (const { userId } of notified) {
        const yieldsTo = notifies!.yieldsTo?.(data);
        deliveryTo(tx, userId).notify({ type: notifies!.as, refId, loanId, eventId, yieldsTo });
    }
}

/** An event apart from any loan, for the people whom it names. */
export function tell<Type extends EventType>(
    tx: Tx,
    userIds: (string | null)[],
    type: Type,
    data: EventData<Type>,
    refId = "",
): Promise<void> {
    const readers = userIds.flatMap((userId) => (userId ? { userId, part: "named" as const } : []));
    return publish(tx, { type, data, refId }, readers);
}

/** One event for a whole audience, which costs the same however many they are. */
export async function broadcast<Type extends EventType>(
    tx: Tx,
    audience: string,
    type: Type,
    data: EventData<Type>,
    refId = "",
): Promise<void> {
    afterDelivery(tx, () => deliverToAudience(tx, audience, { type, data, refId }));
}

async function deliverToAudience(tx: Tx, audience: string, event: NewEvent): Promise<void> {
    // This row's lock makes shared positions commit in order, so that a poll skips none.
    const { position } = await tx.db
        .insertInto("sharedPosition")
        .values({ id: 1, position: 1 })
        .onConflict((clash) =>
            clash
                .column("id")
                .doUpdateSet((eb) => ({ position: eb("sharedPosition.position", "+", 1) })),
        )
        .returning("position")
        .executeTakeFirstOrThrow();
    const { stale, notifies } = ruleOf(event.type);
    if (notifies) await store(tx, { ...event, position, audience });
    const isForReaders = audience.startsWith(WITHOUT_OFFICER);
    const all = isForReaders ? [...new Set([audience, WITHOUT_OFFICER])] : [audience];
    await markChanged(
        tx,
        all.flatMap((each) =>
            stale.map((topic) => ({ audience: each, topic, loanId: "", position })),
        ),
    );
    tx.afterCommit.push(await tx.signals.announce(tx.db, all));
}

/** By subject, what an unread notification says that a new one would replace, so that it can add to it. */
export async function aboutToBeReplaced<Type extends EventType>(
    tx: Tx,
    type: Type,
    refIds: string[],
): Promise<Map<string, EventData<Type>>> {
    const rows = await tx.db
        .selectFrom("events")
        .innerJoin("notifications as n", "n.eventId", "events.id")
        .select(["events.id", "events.refId", "events.sealed"])
        .where("events.refId", "in", refIds)
        .where("events.type", "=", type)
        .where("n.read", "=", 0)
        .where((eb) => eb.between("n.createdAt", tx.now(-MERGE_WITHIN), tx.now(MERGE_WITHIN)))
        .execute();
    return new Map(rows.map((row) => [row.refId, dataOf<EventData<Type>>(tx, row)]));
}

/** Changes what the stored events about something say, and with them every notification of it. */
export async function reword<Type extends EventType>(
    tx: Tx,
    type: Type,
    refId: string,
    changes: Partial<EventData<Type>>,
): Promise<void> {
    const rows = await tx.db
        .selectFrom("events")
        .select(["id", "sealed"])
        .where("refId", "=", refId)
        .where("type", "=", type)
        .execute();
    for (const row of rows) {
        const sealed = tx.cipher.seal({ ...dataOf<object>(tx, row), ...changes }, row.id);
        await tx.db.updateTable("events").set({ sealed }).where("id", "=", row.id).execute();
    }
}

/** Removes the events about something that is gone, and with them every notification of it. */
export async function forget({ db }: Tx, refId: string): Promise<void> {
    await db.deleteFrom("events").where("refId", "=", refId).execute();
}
