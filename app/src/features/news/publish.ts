import type { NewsPost } from "@mortgage/core/api/news";

import { request } from "@/data/api/client";
import { createOnce } from "@/data/api/createOnce";

export type PostWords = Pick<NewsPost, "title" | "body">;

export function postPublisher(): (words: PostWords) => Promise<NewsPost> {
    return createOnce({
        create: (body: PostWords, idempotencyKey) =>
            request("POST /news", { body, idempotencyKey }),
        correct: ({ id }, body) => request("PATCH /news/:id", { params: { id }, body }),
    });
}
