import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import { POLL_SECONDS } from "@mortgage/core/api/limits";
import type { Received } from "@mortgage/core/api/routes";
import { SECOND } from "@mortgage/core/time/days";
import { signedInUser } from "../accounts/sessions";
import { afterDelivery } from "../events/deliver";
import { tell } from "../events/publish";
import type { Area, Ctx, UserTx } from "../http/call";
import { signedOut } from "../platform/errors";
import { locksRows } from "../platform/services";
import { unreadDigest } from "./digest";
import {
    formatCursor,
    interleave,
    newsEntries,
    ownEntries,
    unreadNews,
    type Cursor,
    type Entry,
} from "./inbox";
import { holdForUpdates, readUpdates } from "./poll";

const END = 10 ** 15 - 1;

/** The cursor holds the position that each of the two lists goes on below, or 0 for all of the news. */
async function inboxPage(ctx: Ctx, before: Cursor = { own: END, shared: 0 }): Promise<Page<Entry>> {
    const stretch = { order: "desc", limit: PAGE_SIZE + 1 } as const;
    const own = await ownEntries(ctx, ctx.user.id, { ...stretch, through: before.own - 1 });
    const news = await newsEntries(ctx, ctx.user, {
        ...stretch,
        through: (before.shared || END) - 1,
    });
    const items = interleave(own, news).slice(0, PAGE_SIZE);
    const last = (list: Entry[]): number | undefined =>
        items.findLast((item) => list.includes(item))?.position;
    const next = formatCursor({
        own: last(own) ?? before.own,
        shared: last(news) ?? before.shared,
    });
    return { items, nextCursor: own.length + news.length > PAGE_SIZE ? next : null };
}

async function markRead(
    tx: UserTx,
    { ids, refId }: Received<"POST /notifications/read", "body">,
): Promise<void> {
    const { db, user } = tx;
    let own = db
        .selectFrom("notifications")
        .select("id")
        .where("userId", "=", user.id)
        .where("read", "=", 0);
    let news = unreadNews(db, user).select(["id", "position"]);
    if (ids) [own, news] = [own.where("id", "in", ids), news.where("id", "in", ids)];
    if (refId) [own, news] = [own.where("refId", "=", refId), news.where("refId", "=", refId)];

    const posts = await news
        .orderBy("position", "desc")
        .$if(locksRows(tx), (query) => query.forKeyShare())
        .execute();
    if (posts.length > 0 && (ids || refId)) {
        const rows = posts.map(({ id }) => ({ userId: user.id, eventId: id }));
        await db
            .insertInto("newsReads")
            .values(rows)
            .onConflict((clash) => clash.doNothing())
            .execute();
    } else if (posts.length > 0) {
        await db
            .updateTable("users")
            .set({ newsRead: posts[0].position })
            .where("id", "=", user.id)
            .execute();
    }
    if (posts.length === 0 && !(await own.limit(1).executeTakeFirst())) return;
    await tell(tx, [user.id], "inboxRead", {});
    const read = db.updateTable("notifications").set({ read: 1, mailAt: null });
    afterDelivery(tx, () => read.where("id", "in", own).execute());
}

export const notificationsArea: Area = {
    routes(api) {
        api.on("GET /notifications", async (ctx, { query, request, reply }) => {
            const since = query.since ?? query.cursor;
            const wait = Math.min(query.wait ?? 0, POLL_SECONDS) * SECOND;
            if (wait === 0) return readUpdates(ctx, since);
            await holdForUpdates(
                ctx,
                since ?? { own: 0, shared: 0 },
                { ms: wait, anyChange: Boolean(query.changes) },
                reply,
            );
            const user = await signedInUser(ctx, request);
            if (!user) throw signedOut();
            return readUpdates({ ...ctx, user }, since);
        });

        api.on("GET /notifications/inbox", (ctx, { query }) => inboxPage(ctx, query.cursor));

        api.on("POST /notifications/read", async (tx, { body }) => {
            if (body.ids?.length !== 0) await markRead(tx, body);
            return { ok: true };
        });
    },
    jobs: [unreadDigest],
};
