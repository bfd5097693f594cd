import type { StaffNote } from "@mortgage/core/api/notes";
import type { Area } from "../http/call";
import { openLoan } from "../loan/access";
import { tellStaff } from "../loan/events";
import { mapPage, newestFirst } from "../platform/database/paging";
import { forbidden, notFound } from "../platform/errors";
import { idAfter } from "../platform/ids";
import type { Services } from "../platform/services";
import type { NoteRow } from "./tables";

function presentNote({ cipher }: Services, row: NoteRow & { authorName: string }): StaffNote {
    return { ...row, ...cipher.open<{ body: string }>(row.sealed, row.id) };
}

export const notesArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/notes", async (ctx, { params, query }) => {
            const loan = await openLoan(ctx, params.id, "manage");
            const notes = ctx.db
                .selectFrom("notes")
                .innerJoin("users", "users.id", "notes.authorId")
                .selectAll("notes")
                .select("users.name as authorName")
                .where("notes.loanId", "=", loan.id);
            return mapPage(await newestFirst(notes, "notes.id", query.cursor), (row) =>
                presentNote(ctx, row),
            );
        });

        api.on("POST /loans/:id/notes", async (tx, { params, body }) => {
            const loan = await openLoan(tx, params.id, "manage");
            const id = idAfter(loan.lastEventId);
            const sealed = tx.cipher.seal(body, id);
            const row = { id, loanId: loan.id, authorId: tx.user.id, sealed, createdAt: tx.now() };
            await tx.db.insertInto("notes").values(row).execute();
            await tellStaff(tx, loan, "noteChanged");
            return presentNote(tx, { ...row, authorName: tx.user.name });
        });

        api.on("DELETE /loans/:id/notes/:noteId", async (tx, { params }) => {
            const loan = await openLoan(tx, params.id, "manage");
            const { authorId } = await tx.db
                .deleteFrom("notes")
                .where("id", "=", params.noteId)
                .where("loanId", "=", loan.id)
                .returning("authorId")
                .executeTakeFirstOrThrow(() => notFound("note"));
            if (authorId !== tx.user.id)
                throw forbidden("Only whoever wrote a note can remove it.");
            await tellStaff(tx, loan, "noteChanged");
            return { ok: true };
        });
    },
};
