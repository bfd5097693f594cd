import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { HISTORY_TYPES, ruleOf } from "@mortgage/core/loan/events/table";
import { whoOf } from "@mortgage/core/loan/rights";
import { dataOf } from "../events/publish";
import type { Api, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import { lastVersionOf } from "../loan/events";
import { asToldToCoBorrower } from "../loan/formerCoBorrower";
import { leftAfterSubmit } from "../loan/members";
import type { LoanRecord } from "../loan/store";
import { mapPage, toPage } from "../platform/database/paging";

/** For a co-borrower who came after another, the history begins as they join. */
async function coBorrowersStart(ctx: Ctx, loan: LoanRecord): Promise<number> {
    const cameLater =
        loan.formerTimeEnd > 0 ||
        (await leftAfterSubmit(ctx.db).where("loanId", "=", loan.id).executeTakeFirst());
    return cameLater ? lastVersionOf(ctx, loan, ["coBorrowerJoined"]) : 0;
}

export function historyRoutes(api: Api): void {
    api.on("GET /loans/:id/history", async (ctx, { params, query: { cursor } }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        const isCoBorrower = whoOf(ctx.user.id, loan) === "coBorrower";
        const start = isCoBorrower ? await coBorrowersStart(ctx, loan) : 0;
        const from = ctx.db
            .selectFrom("events")
            .select("position")
            .where("id", "=", cursor ?? "");
        const everOnIt = ctx.db
            .selectFrom("loanMembers")
            .select("userId")
            .where("loanId", "=", loan.id);
        const rows = await ctx.db
            .selectFrom("events")
            // A stranger who declines a misdirected invite stays nameless.
            .leftJoin("users", (join) =>
                join
                    .onRef("users.id", "=", "events.actorId")
                    .on((eb) => eb("users.role", "=", "officer").or("users.id", "in", everOnIt)),
            )
            .select(["events.id", "type", "sealed", "at", "actorId", "users.name"])
            .where("loanId", "=", loan.id)
            .where("type", "in", HISTORY_TYPES)
            .$if(start > 0, (query) => query.where("position", ">=", start))
            .$if(Boolean(cursor), (query) => query.where("position", "<", from))
            .orderBy("position", "desc")
            .limit(PAGE_SIZE + 1)
            .execute();
        return mapPage(
            toPage(rows, ({ id }) => id),
            (row) => {
                const data = dataOf(ctx, row);
                const told = isCoBorrower ? asToldToCoBorrower(data) : data;
                const actorName = row.actorId && (row.name ?? "Someone outside the loan");
                return { ...row, actorName, summary: ruleOf(row.type).history!(told) };
            },
        );
    });
}
