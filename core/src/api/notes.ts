import { z } from "zod";
import type { RouteTable } from "./routeSpec";
import { done, id, instant, pageOf, pageQuery, text } from "./fields";
import { MAX_MESSAGE_LENGTH } from "./limits";

const noteSchema = z.object({
    id,
    loanId: id,
    authorId: id,
    authorName: z.string(),
    body: z.string(),
    createdAt: instant,
});
export type StaffNote = z.infer<typeof noteSchema>;

export const noteFields = z.object({ body: text(MAX_MESSAGE_LENGTH, "Write a note") });

export const noteRoutes = {
    "GET /loans/:id/notes": {
        summary: "Staff: their notes on a loan, newest first. No borrower or agent gets one.",
        query: pageQuery,
        response: pageOf(noteSchema),
    },
    "POST /loans/:id/notes": {
        summary: "Staff: add a note, also to a finished loan",
        body: noteFields,
        response: noteSchema,
    },
    "DELETE /loans/:id/notes/:noteId": {
        summary: "Staff: remove one's own note",
        response: done,
    },
} as const satisfies RouteTable;
