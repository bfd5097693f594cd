import type { NotificationType } from "@mortgage/core/api/notifications";
import type { Role } from "@mortgage/core/loan/kinds";
import { MINUTE } from "@mortgage/core/time/days";
import { sql } from "kysely";
import { peopleWith } from "../loan/access";
import type { LoanRow } from "../loan/tables";
import { batches } from "../platform/database/paging";
import { flag } from "../platform/database/types";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import type { NotificationRow } from "./tables";
import { sealWording, type Wording } from "./wording";

const MERGE_WITHIN = MINUTE;
const MAIL_AFTER = 15 * MINUTE;

export interface Notice extends Wording {
    type: NotificationType;
    refId: string;
    loanId?: string;
}

/** What one transaction has for one user. */
interface Delivery {
    notices: Map<string, Notice>;
    accessChanged: boolean;
}

const pending = new WeakMap<Tx["beforeCommit"], Map<string, Delivery>>();

function deliveryTo(tx: Tx, userId: string): Delivery {
    const deliveries = pending.get(tx.beforeCommit) ?? new Map<string, Delivery>();
    pending.set(tx.beforeCommit, deliveries);
    tx.beforeCommit.set("notifications", () => deliver(tx, deliveries));
    const delivery = deliveries.get(userId) ?? { notices: new Map(), accessChanged: false };
    deliveries.set(userId, delivery);
    return delivery;
}

/** Notifies users as the transaction commits. The user who acted gets it already read. */
export function notify(tx: Tx, userIds: readonly string[], notice: Notice): void {
    for (const userId of userIds)
        deliveryTo(tx, userId).notices.set(notice.type + notice.refId, notice);
}

/**
 * Notifies the people on a loan, each in the words given for their role. A role with no words
 * hears nothing, and nor does an agent without consent.
 */
export function notifyLoan(
    tx: Tx,
    loan: LoanRow,
    about: Pick<Notice, "type" | "refId">,
    wording: Partial<Record<Role, Wording>>,
): void {
    for (const { id, role } of peopleWith(loan, about.type === "message" ? "talk" : "follow")) {
        if (wording[role]) notify(tx, [id], { ...about, ...wording[role], loanId: loan.id });
    }
}

/** Call when a user gains or loses a loan, so that their app checks what it has cached. */
export function accessChanged(tx: Tx, userId: string): void {
    deliveryTo(tx, userId).accessChanged = true;
}

/** Call when a user loses a loan: what they were told of it goes too. */
export async function accessEnded(tx: Tx, userId: string, loanId: string): Promise<void> {
    await tx.db
        .deleteFrom("notifications")
        .where("loanId", "=", loanId)
        .where("userId", "=", userId)
        .execute();
    accessChanged(tx, userId);
}

/** Inboxes are locked last and in order, so that two transactions never wait for each other. */
async function deliver(tx: Tx, deliveries: Map<string, Delivery>): Promise<void> {
    const ordered = [...deliveries].sort(([a], [b]) => (a < b ? -1 : 1));
    for (const batch of batches(ordered)) {
        const inboxes = await tx.db
            .insertInto("inboxes")
            .values(
                batch.map(([userId, delivery]) => ({
                    userId,
                    position: delivery.notices.size + flag(delivery.accessChanged),
                    accessVersion: flag(delivery.accessChanged),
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
        const rows = inboxes.flatMap(({ userId, position }) =>
            [...deliveryTo(tx, userId).notices.values()].map((notice, index, all) =>
                toRow(tx, userId, position - all.length + 1 + index, notice),
            ),
        );
        for (const some of batches(rows)) await storeMerged(tx, some);
    }
    tx.afterCommit.push(await tx.signals.announce(tx.db, [...deliveries.keys()]));
}

function toRow(tx: Tx, userId: string, position: number, notice: Notice): NotificationRow {
    const { type, refId, loanId = null } = notice;
    const read = flag(userId === tx.actorId);
    const mailAt = read ? null : tx.now(MAIL_AFTER);
    return {
        id: newId(),
        userId,
        position,
        type,
        refId,
        loanId,
        sealed: sealWording(tx, refId, notice),
        read,
        mailAt,
        createdAt: tx.now(),
    };
}

/** A notification of the last minute about the same thing is replaced, and keeps its id and time. */
async function storeMerged(tx: Tx, rows: NotificationRow[]): Promise<void> {
    const subjectOf = (row: Pick<NotificationRow, "userId" | "type" | "refId">): string =>
        row.userId + row.type + row.refId;
    const recent = await tx.db
        .selectFrom("notifications")
        .select(["id", "userId", "type", "refId", "createdAt"])
        .where("refId", "in", [...new Set(rows.map((row) => row.refId))])
        .where("userId", "in", [...new Set(rows.map((row) => row.userId))])
        .where("createdAt", ">", tx.now(-MERGE_WITHIN))
        .execute();
    const earlier = new Map(recent.map((row) => [subjectOf(row), row]));
    await tx.db
        .insertInto("notifications")
        .values(rows.map((row) => ({ ...row, ...earlier.get(subjectOf(row)) })))
        .onConflict((clash) =>
            clash.column("id").doUpdateSet((eb) => ({
                position: eb.ref("excluded.position"),
                sealed: eb.ref("excluded.sealed"),
                read: eb.ref("excluded.read"),
                mailAt: eb.ref("excluded.mailAt"),
            })),
        )
        .execute();
}
