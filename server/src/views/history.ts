import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { HISTORY_TYPES, ruleOf } from "@mortgage/core/loan/events/table";
import { dataOf } from "../events/publish";
import type { Api } from "../http/call";
import { openLoan } from "../loan/access";
import { mapPage, toPage } from "../platform/database/paging";

export function historyRoutes(api: Api): void {
    api.on("GET /loans/:id/history", async (ctx, { params, query: { cursor } }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        const from = ctx.db
            .selectFrom("events")
            .select("position")
            .where("id", "=", cursor ?? "");
        const rows = await ctx.db
            .selectFrom("events")
            .leftJoin("users", "users.id", "events.actorId")
            .select(["events.id", "type", "sealed", "at", "users.name as actorName"])
            .where("loanId", "=", loan.id)
            .where("type", "in", HISTORY_TYPES)
            .$if(Boolean(cursor), (query) => query.where("position", "<", from))
            .orderBy("position", "desc")
            .limit(PAGE_SIZE + 1)
            .execute();
        return mapPage(
            toPage(rows, ({ id }) => id),
            (row) => ({ ...row, summary: ruleOf(row.type).history!(dataOf(ctx, row)) }),
        );
    });
}
