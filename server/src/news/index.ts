import type { NewsPost } from "@mortgage/core/api/news";
import type { SelectQueryBuilder } from "kysely";
import { officerFor } from "../accounts/officers";
import type { Area, Ctx } from "../http/call";
import { notify } from "../notifications/notify";
import { sealWording, type Wording } from "../notifications/wording";
import { newestFirst } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";
import { notFound } from "../platform/errors";
import { newId } from "../platform/ids";

async function authorFor({ db, user }: Ctx): Promise<string> {
    if (user.role === "officer") return user.id;
    return (user.role === "agent" ? user.officerId : (await officerFor(db, user))?.id) ?? "";
}

function postsBy(
    { db }: Ctx,
    officerId: string,
): SelectQueryBuilder<Tables, "newsPosts" | "users", NewsPost> {
    return db
        .selectFrom("newsPosts")
        .innerJoin("users", "users.id", "newsPosts.officerId")
        .selectAll("newsPosts")
        .select("users.name as officerName")
        .where("newsPosts.officerId", "=", officerId);
}

async function openPost(ctx: Ctx, id: string): Promise<NewsPost> {
    return postsBy(ctx, await authorFor(ctx))
        .where("newsPosts.id", "=", id)
        .executeTakeFirstOrThrow(() => notFound("post"));
}

export async function latestPost(ctx: Ctx): Promise<NewsPost | null> {
    const newest = postsBy(ctx, await authorFor(ctx)).orderBy("newsPosts.id", "desc");
    return (await newest.limit(1).executeTakeFirst()) ?? null;
}

/** The officer's borrowers and partner agents, and those agents' clients who have no officer yet. */
async function audienceOf({ db, user }: Ctx): Promise<string[]> {
    const standing = db.selectFrom("users").select("id").where("removedAt", "is", null);
    const own = standing.where("officerId", "=", user.id);
    const throughAgents = standing.where("officerId", "is", null).where("agentId", "in", own);
    return (await own.unionAll(throughAgents).execute()).map(({ id }) => id);
}

function announcement(officerName: string, title: string): Wording {
    return { title: `News from ${officerName}`, body: title };
}

export const newsArea: Area = {
    routes(api) {
        api.on("GET /news", async (ctx, { query }) =>
            newestFirst(postsBy(ctx, await authorFor(ctx)), "newsPosts.id", query.cursor),
        );

        api.on("GET /news/:id", (ctx, { params }) => openPost(ctx, params.id));

        api.on("POST /news", async (tx, { body }) => {
            const { id: officerId, name } = tx.user;
            const post = { ...body, id: newId(), officerId, publishedAt: tx.now(), editedAt: null };
            await tx.db.insertInto("newsPosts").values(post).execute();
            notify(tx, await audienceOf(tx), {
                type: "news",
                refId: post.id,
                ...announcement(name, post.title),
            });
            return { ...post, officerName: name };
        });

        api.on("PATCH /news/:id", async (tx, { params, body }) => {
            const post = await openPost(tx, params.id);
            const changes = { ...body, editedAt: tx.now() };
            await tx.db.updateTable("newsPosts").set(changes).where("id", "=", post.id).execute();
            if (body.title) {
                const wording = announcement(post.officerName, body.title);
                await tx.db
                    .updateTable("notifications")
                    .set({ sealed: sealWording(tx, post.id, wording) })
                    .where("refId", "=", post.id)
                    .execute();
            }
            return { ...post, ...changes };
        });

        api.on("DELETE /news/:id", async (tx, { params }) => {
            const { id } = await openPost(tx, params.id);
            await tx.db.deleteFrom("newsPosts").where("id", "=", id).execute();
            await tx.db.deleteFrom("notifications").where("refId", "=", id).execute();
            return { ok: true };
        });
    },
};
