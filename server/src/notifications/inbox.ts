import type { Notification } from "@mortgage/core/api/notifications";
import { sharedTitle } from "@mortgage/core/conditions/rules";
import { noticeFor, type Reader } from "@mortgage/core/loan/events/rule";
import { ruleOf } from "@mortgage/core/loan/events/table";
import { sql, type SelectQueryBuilder } from "kysely";
import type { UserRow } from "../accounts/tables";
import { dataOf, readersOf } from "../events/publish";
import type { EventRow, NotificationRow } from "../events/tables";
import { asToldToCoBorrower } from "../loan/formerCoBorrower";
import type { Db, Tables } from "../platform/database/types";
import type { Services } from "../platform/services";

/** A place in a user's own notifications, and in what many users share. */
export interface Cursor {
    own: number;
    shared: number;
}

export function formatCursor({ own, shared }: Cursor): string {
    return shared ? `${own}.${shared}` : String(own);
}

export type Entry = Notification & { position: number };

type Stored = Omit<NotificationRow, "mailAt"> &
    Pick<EventRow, "sealed"> & {
        eventType: EventRow["type"];
        actorId?: string | null;
        part?: Reader | null;
        borrowerName?: string | null;
        conditionWords?: string | null;
        personal?: number | null;
    };

/** Worded as it is read, from core's table, so that it never says more than its reader may now know. */
function worded(services: Services, row: Stored): Entry {
    const { eventId, sealed, eventType, conditionWords, personal, refId } = row;
    const condition = conditionWords
        ? { ...services.cipher.open<{ title: string }>(conditionWords, refId), personal }
        : undefined;
    const data = dataOf(services, { id: eventId, sealed });
    const { title, body = "" } = noticeFor(ruleOf(eventType).notifies!.to, row.part ?? "named")!(
        row.part === "coBorrower" ? asToldToCoBorrower(data) : data,
        {
            borrowerName: row.borrowerName ?? "",
            isOwn: row.actorId === row.userId,
            sharedTitle: sharedTitle(condition),
        },
    );
    return { ...row, title, body, read: Boolean(row.read) };
}

/** A stretch of one of the two lists: above `after` and up to `through`, by position. */
export interface Stretch {
    after?: number;
    through: number;
    order: "asc" | "desc";
    limit: number;
}

export async function ownEntries(
    services: Services,
    userId: string,
    stretch: Stretch,
): Promise<Entry[]> {
    const rows = await services.db
        .selectFrom("notifications as n")
        .innerJoin("events", "events.id", "n.eventId")
        .leftJoin("loans", "loans.id", "n.loanId")
        .leftJoin("loanMembers as m", (join) =>
            join
                .onRef("m.loanId", "=", "n.loanId")
                .onRef("m.userId", "=", "n.userId")
                .on("m.leftAt", "is", null),
        )
        .leftJoin("conditions", "conditions.id", "n.refId")
        .selectAll("n")
        .select(["events.type as eventType", "events.sealed", "loans.borrowerName", "m.part"])
        .select(["conditions.sealed as conditionWords", "conditions.personal", "events.actorId"])
        .where("n.userId", "=", userId)
        .where("n.position", ">", stretch.after ?? 0)
        .where("n.position", "<=", stretch.through)
        .orderBy("n.position", stretch.order)
        .limit(stretch.limit)
        .execute();
    return rows.map((row) => worded(services, row));
}

/** The posts that a user's officer has published since they became their officer. */
function newsFor(db: Db, user: UserRow): SelectQueryBuilder<Tables, "events", object> {
    return db
        .selectFrom("events")
        .where("audience", "=", readersOf(user.newsFrom ?? ""))
        .where("position", ">", user.newsSince);
}

function isRead(user: UserRow): ReturnType<typeof sql<boolean>> {
    return sql`(events.position <= ${user.newsRead} or exists (
        select 1 from "newsReads" where "userId" = ${user.id} and "eventId" = events.id))`;
}

export function unreadNews(db: Db, user: UserRow): SelectQueryBuilder<Tables, "events", object> {
    return newsFor(db, user).where((eb) => eb.not(isRead(user)));
}

export async function newsEntries(
    services: Services,
    user: UserRow,
    stretch: Stretch,
): Promise<Entry[]> {
    const rows = await newsFor(services.db, user)
        .select([
            "id",
            "id as eventId",
            "type as eventType",
            "sealed",
            "refId",
            "position",
            "at as createdAt",
        ])
        .select(isRead(user).$castTo<0 | 1>().as("read"))
        .where("position", ">", stretch.after ?? 0)
        .where("position", "<=", stretch.through)
        .orderBy("position", stretch.order)
        .limit(stretch.limit)
        .execute();
    return rows.map((row) =>
        worded(services, { ...row, userId: user.id, type: "news", loanId: null }),
    );
}

/** Two lists that are each newest first, as one. Each keeps its own order, whatever the times say. */
export function interleave(own: Entry[], news: Entry[]): Entry[] {
    const [a, b] = [[...own], [...news]];
    return Array.from({ length: a.length + b.length }, () =>
        (b.length === 0 || (a.length > 0 && a[0].createdAt >= b[0].createdAt) ? a : b).shift()!,
    );
}
