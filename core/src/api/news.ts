import { z } from "zod";
import type { RouteTable } from "./routeSpec";
import { done, id, instant, pageOf, pageQuery, text } from "./fields";

export const newsForm = z.object({
    title: text(140, "Enter a title"),
    body: text(10_000, "Write the post"),
});

export const postSchema = z.object({
    id,
    officerId: id,
    officerName: z.string(),
    title: z.string(),
    /** Markdown. */
    body: z.string(),
    publishedAt: instant,
    editedAt: instant.nullable(),
    revision: z.int().default(0),
});
export type NewsPost = z.infer<typeof postSchema>;

export const newsRoutes = {
    "GET /news": {
        summary: "An officer's own posts, or those of the user's officer, newest first",
        query: pageQuery,
        response: pageOf(postSchema),
    },
    "GET /news/:id": { summary: "One post", response: postSchema },
    "POST /news": {
        summary: "Publish a post, and notify the officer's borrowers and partner agents",
        access: ["officer"],
        licensed: true,
        body: newsForm,
        response: postSchema,
    },
    "PATCH /news/:id": {
        summary:
            "Edit a post. Nobody is notified again. With `baseRevision`: 409 if it has changed since.",
        access: ["officer"],
        licensed: true,
        body: newsForm.extend({ baseRevision: z.int() }).partial(),
        response: postSchema,
    },
    "DELETE /news/:id": {
        summary: "Delete a post",
        access: ["officer"],
        licensed: true,
        response: done,
    },
} as const satisfies RouteTable;
