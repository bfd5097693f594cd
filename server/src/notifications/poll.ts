import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { MOST_UNREAD } from "@mortgage/core/api/limits";
import type { Received } from "@mortgage/core/api/routes";
import type { FastifyReply } from "fastify";
import type { Ctx } from "../http/call";
import { lookup } from "../platform/database/lookup";
import { presentNotification } from "./wording";

const inboxByUser = lookup((db) => db.selectFrom("inboxes").selectAll(), "userId");

async function inboxOf(ctx: Ctx): Promise<{ position: number; accessVersion: number }> {
    return (await inboxByUser(ctx, ctx.user.id)) ?? { position: 0, accessVersion: 0 };
}

/** Returns once the inbox has moved on from `since`, the time is up or the caller has gone. */
export async function holdForNews(
    ctx: Ctx,
    since: number,
    ms: number,
    reply: FastifyReply,
): Promise<void> {
    let wake = (): void => {};
    let over = false;
    const end = (): void => {
        over = true;
        wake();
    };
    const timer = setTimeout(end, ms);
    const stopListening = ctx.signals.listen(ctx.user.id, () => wake());
    reply.raw.once("close", end);
    try {
        while (!over && !ctx.signals.closed) {
            // Set before the look, so that news which comes during it still wakes us.
            const woken = new Promise<void>((resolve) => (wake = resolve));
            if ((await inboxOf(ctx)).position !== since) return;
            await woken;
        }
    } finally {
        clearTimeout(timer);
        stopListening();
    }
}

export async function readNews(
    ctx: Ctx,
    since: number | undefined,
): Promise<Received<"GET /notifications", "response">> {
    const { position, accessVersion } = await inboxOf(ctx);
    const mine = ctx.db.selectFrom("notifications").where("userId", "=", ctx.user.id);
    const page = mine.selectAll().where("position", "<=", position).limit(PAGE_SIZE);
    // A cursor beyond the inbox's end comes from before a restore.
    const resumes = since !== undefined && since <= position;
    const rows = resumes
        ? await page.where("position", ">", since).orderBy("position").execute()
        : (await page.orderBy("position", "desc").execute()).reverse();
    const { unread } = await ctx.db
        .selectFrom(mine.select("read").where("read", "=", 0).limit(MOST_UNREAD).as("some"))
        .select((eb) => eb.fn.countAll<number>().as("unread"))
        .executeTakeFirstOrThrow();
    const reached = resumes && rows.length === PAGE_SIZE ? rows[PAGE_SIZE - 1].position : position;
    return {
        items: rows.map((row) => presentNotification(ctx, row)),
        nextCursor: String(reached),
        unread,
        accessVersion,
    };
}
