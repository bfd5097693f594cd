import { openLoan } from "../access";
import type { Api } from "../http/call";
import { mapPage, newestFirst } from "../platform/database/paging";

export function historyRoutes(api: Api): void {
    api.on("GET /loans/:id/history", async (ctx, { params, query }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        const entries = ctx.db
            .selectFrom("history")
            .leftJoin("users", "users.id", "history.actorId")
            .select(["history.id", "history.sealed", "history.at", "users.name as actorName"])
            .where("history.loanId", "=", loan.id);
        return mapPage(await newestFirst(entries, "history.id", query.cursor), (row) => ({
            ...row,
            ...ctx.cipher.open<{ summary: string }>(row.sealed, row.id),
        }));
    });
}
