import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { MOST_UNREAD } from "@mortgage/core/api/limits";
import type { Received } from "@mortgage/core/api/routes";
import type { Staleness } from "@mortgage/core/loan/events/topics";
import { accountMay } from "@mortgage/core/loan/rights";
import type { FastifyReply } from "fastify";
import { ALL_STAFF, EVERYONE, readersOf, WITHOUT_OFFICER } from "../events/publish";
import type { Ctx } from "../http/call";
import { lookup } from "../platform/database/lookup";
import {
    formatCursor,
    interleave,
    newsEntries,
    ownEntries,
    unreadNews,
    type Cursor,
} from "./inbox";

const MOST_STALE = 100;
const ALL_STALE: Staleness[] = [{ topic: "everything", loanId: null }];

const inboxByUser = lookup(
    (db) =>
        db
            .selectFrom("users")
            .leftJoin("inboxes", "inboxes.userId", "users.id")
            .select(["users.id", "inboxes.position as own", "accessVersion"])
            .select((eb) => eb.selectFrom("sharedPosition").select("position").as("shared")),
    "id",
    "users.id",
);

async function latest(ctx: Ctx): Promise<Cursor & { accessVersion: number }> {
    const [{ own, shared, accessVersion }] = await inboxByUser(ctx, ctx.user.id);
    return { own: own ?? 0, shared: shared ?? 0, accessVersion: accessVersion ?? 0 };
}

function audiencesOf({ user }: Ctx): string[] {
    return accountMay(user, "lend")
        ? [EVERYONE, ALL_STAFF, readersOf(user.newsFrom ?? user.id)]
        : [EVERYONE, user.newsFrom ? readersOf(user.newsFrom) : WITHOUT_OFFICER];
}

async function staleSince(ctx: Ctx, since: Cursor): Promise<Staleness[]> {
    const changes = ctx.db.selectFrom("changes").select(["topic", "loanId"]);
    const rows = await changes
        .where("audience", "=", ctx.user.id)
        .where("position", ">", since.own)
        .unionAll(
            changes.where("audience", "in", audiencesOf(ctx)).where("position", ">", since.shared),
        )
        .limit(MOST_STALE)
        .execute();
    return rows.length === MOST_STALE
        ? ALL_STALE
        : rows.map((row) => ({ ...row, loanId: row.loanId || null }));
}

async function hasUpdates(ctx: Ctx, since: Cursor, anyChange: boolean): Promise<boolean> {
    const { own, shared } = await latest(ctx);
    if (own === since.own && shared === since.shared) return false;
    const { items, stale } = await readUpdates(ctx, since);
    return items.length > 0 || stale.some(({ topic }) => anyChange || topic === "everything");
}

/** Returns once the user has news after `since`, the time is up or the caller has gone. */
export async function holdForUpdates(
    ctx: Ctx,
    since: Cursor,
    { ms, anyChange }: { ms: number; anyChange: boolean },
    reply: FastifyReply,
): Promise<void> {
    let wake = (): void => {};
    let over = false;
    const end = (): void => {
        over = true;
        wake();
    };
    const timer = setTimeout(end, ms);
    const stops = [ctx.user.id, ...audiencesOf(ctx)].map((audience) =>
        ctx.signals.listen(audience, () => wake()),
    );
    reply.raw.once("close", end);
    try {
        while (!over && !ctx.signals.closed) {
            // Set before the look, so that news which comes during it still wakes us.
            const woken = new Promise<void>((resolve) => (wake = resolve));
            if (await hasUpdates(ctx, since, anyChange)) return;
            await woken;
        }
    } finally {
        clearTimeout(timer);
        for (const stop of stops) stop();
    }
}

async function countUnread({ db, user }: Ctx): Promise<number> {
    const own = db
        .selectFrom("notifications")
        .select("id")
        .where("userId", "=", user.id)
        .where("read", "=", 0);
    const { unread } = await db
        .selectFrom(own.unionAll(unreadNews(db, user).select("id")).limit(MOST_UNREAD).as("some"))
        .select((eb) => eb.fn.countAll<number>().as("unread"))
        .executeTakeFirstOrThrow();
    return unread;
}

export async function readUpdates(
    ctx: Ctx,
    given: Cursor | undefined,
): Promise<Received<"GET /notifications", "response">> {
    const { accessVersion, ...now } = await latest(ctx);
    // A cursor beyond the end comes from before a restore.
    const since = given && given.own <= now.own && given.shared <= now.shared ? given : undefined;
    const stretch = { order: since ? "asc" : "desc", limit: PAGE_SIZE } as const;
    const own = await ownEntries(ctx, ctx.user.id, {
        ...stretch,
        after: since?.own,
        through: now.own,
    });
    const news = await newsEntries(ctx, ctx.user, {
        ...stretch,
        after: since?.shared,
        through: now.shared,
    });
    if (since) {
        now.own = own.at(PAGE_SIZE - 1)?.position ?? now.own;
        now.shared = news.at(PAGE_SIZE - 1)?.position ?? now.shared;
    }
    const newestFirst = since
        ? interleave(own.reverse(), news.reverse())
        : interleave(own, news).slice(0, PAGE_SIZE);
    return {
        items: newestFirst.reverse(),
        nextCursor: formatCursor(now),
        stale: since ? await staleSince(ctx, since) : given ? ALL_STALE : [],
        unread: await countUnread(ctx),
        accessVersion,
    };
}
