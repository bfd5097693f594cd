import type { NewsPost } from "@mortgage/core/api/news";
import { randomUUID } from "expo-crypto";
import { request } from "@/data/api/client";
import { unlessGone } from "@/data/api/errors";

export type PostWords = Pick<NewsPost, "title" | "body">;

/**
 * Publishes one post, however often it is called and whatever replies are lost. An earlier try may
 * have gone through with other words, so a later one finds that post by its key and corrects it.
 */
export function postPublisher(): (words: PostWords) => Promise<NewsPost> {
    let idempotencyKey = randomUUID();
    let tries = 0;
    return async function publish(body): Promise<NewsPost> {
        tries += 1;
        const post = await request("POST /news", { body, idempotencyKey });
        if (tries === 1) return post;
        const params = { id: post.id };
        const corrected = await request("PATCH /news/:id", { params, body }).catch(unlessGone);
        if (corrected) return corrected;
        [idempotencyKey, tries] = [randomUUID(), 0];
        return publish(body);
    };
}
