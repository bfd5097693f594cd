import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { POLL_SECONDS } from "@mortgage/core/api/limits";
import { SECOND } from "@mortgage/core/time/days";
import { signedInUser } from "../accounts/sessions";
import type { Area } from "../http/call";
import { mapPage, toPage } from "../platform/database/paging";
import { signedOut } from "../platform/errors";
import { unreadDigest } from "./digest";
import { holdForNews, readNews } from "./poll";
import { presentNotification } from "./wording";

export const notificationsArea: Area = {
    routes(api) {
        api.on("GET /notifications", async (ctx, { query, request, reply }) => {
            const since = query.since ?? query.cursor;
            const wait = Math.min(query.wait ?? 0, POLL_SECONDS) * SECOND;
            if (wait > 0) {
                await holdForNews(ctx, since ?? 0, wait, reply);
                if (!(await signedInUser(ctx, request.headers.authorization))) throw signedOut();
            }
            return readNews(ctx, since);
        });

        api.on("GET /notifications/inbox", async (ctx, { query }) => {
            const rows = await ctx.db
                .selectFrom("notifications")
                .selectAll()
                .where("userId", "=", ctx.user.id)
                .where("position", "<", query.cursor ?? Number.MAX_SAFE_INTEGER)
                .orderBy("position", "desc")
                .limit(PAGE_SIZE + 1)
                .execute();
            return mapPage(
                toPage(rows, (last) => String(last.position)),
                (row) => presentNotification(ctx, row),
            );
        });

        api.on("POST /notifications/read", async ({ db, user }, { body: { ids, refId } }) => {
            let unread = db
                .updateTable("notifications")
                .where("userId", "=", user.id)
                .where("read", "=", 0);
            if (ids) unread = unread.where("id", "in", ids);
            if (refId) unread = unread.where("refId", "=", refId);
            if (ids?.length !== 0) await unread.set({ read: 1, mailAt: null }).execute();
            return { ok: true };
        });
    },
    jobs: [unreadDigest],
};
