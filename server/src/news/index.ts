import { isDeepStrictEqual } from "node:util";
import type { NewsPost } from "@mortgage/core/api/news";
import { accountMay } from "@mortgage/core/loan/rights";
import type { SelectQueryBuilder } from "kysely";
import { officerFor } from "../accounts/officers";
import { lockUser } from "../accounts/users";
import { broadcast, forget, readersOf, reword } from "../events/publish";
import type { Area, Ctx } from "../http/call";
import { newestFirst } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";
import { conflict, notFound } from "../platform/errors";
import { newId } from "../platform/ids";

async function authorFor({ db, user }: Ctx): Promise<string> {
    if (accountMay(user, "lend")) return user.id;
    return (
        user.newsFrom ??
        (accountMay(user, "apply") ? (await officerFor(db, user))?.id : undefined) ??
        ""
    );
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

export const newsArea: Area = {
    routes(api) {
        api.on("GET /news", async (ctx, { query }) =>
            newestFirst(postsBy(ctx, await authorFor(ctx)), "newsPosts.id", query.cursor),
        );

        api.on("GET /news/:id", (ctx, { params }) => openPost(ctx, params.id));

        api.on("POST /news", async (tx, { body }) => {
            const { id: officerId, name } = tx.user;
            const post = {
                ...body,
                id: newId(),
                officerId,
                publishedAt: tx.now(),
                editedAt: null,
                revision: 0,
            };
            await tx.db.insertInto("newsPosts").values(post).execute();
            await broadcast(
                tx,
                readersOf(officerId),
                "newsPublished",
                { officerName: name, title: post.title },
                post.id,
            );
            return { ...post, officerName: name };
        });

        api.on("PATCH /news/:id", async (tx, { params, body }) => {
            await lockUser(tx, tx.user.id);
            const post = await openPost(tx, params.id);
            const { baseRevision, ...words } = body;
            if (isDeepStrictEqual({ ...post, ...words }, { ...post })) return post;
            if ((baseRevision ?? post.revision) !== post.revision)
                throw conflict("changed", "This post has been changed since you opened it.");
            const changes = { ...words, editedAt: tx.now(), revision: post.revision + 1 };
            await tx.db.updateTable("newsPosts").set(changes).where("id", "=", post.id).execute();
            if (body.title) await reword(tx, "newsPublished", post.id, { title: body.title });
            await broadcast(tx, readersOf(tx.user.id), "newsChanged", {});
            return { ...post, ...changes };
        });

        api.on("DELETE /news/:id", async (tx, { params }) => {
            const { id } = await openPost(tx, params.id);
            await tx.db.deleteFrom("newsPosts").where("id", "=", id).execute();
            await forget(tx, id);
            await broadcast(tx, readersOf(tx.user.id), "newsChanged", {});
            return { ok: true };
        });
    },
};
