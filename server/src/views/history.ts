import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { sql } from "kysely";
import { openLoan } from "../loan/access";
import type { Api } from "../http/call";
import { mapPage, toPage } from "../platform/database/paging";

export function historyRoutes(api: Api): void {
    api.on("GET /loans/:id/history", async (ctx, { params, query: { cursor } }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        const older = sql<boolean>`(history.at, history.id) < (select at, id from history where id = ${cursor})`;
        const rows = await ctx.db
            .selectFrom("history")
            .leftJoin("users", "users.id", "history.actorId")
            .select(["history.id", "history.sealed", "history.at", "users.name as actorName"])
            .where("history.loanId", "=", loan.id)
            .$if(Boolean(cursor), (query) => query.where(older))
            .orderBy("history.at", "desc")
            .orderBy("history.id", "desc")
            .limit(PAGE_SIZE + 1)
            .execute();
        return mapPage(
            toPage(rows, ({ id }) => id),
            (row) => ({ ...row, ...ctx.cipher.open<{ summary: string }>(row.sealed, row.id) }),
        );
    });
}
