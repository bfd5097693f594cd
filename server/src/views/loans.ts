import type { Api } from "../http/call";
import { followedBy, openLoan } from "../loan/access";
import { loadLoans, presentLoan } from "../loan/store";
import { mapPage, newestFirst } from "../platform/database/paging";

export function loanListRoutes(api: Api): void {
    api.on("GET /loans", async (ctx, { query }) => {
        const page = await newestFirst(
            followedBy(ctx).select("loanId as id"),
            "loanId",
            query.cursor,
        );
        const loans = await loadLoans(
            ctx.db,
            page.items.map(({ id }) => id),
        );
        return mapPage({ ...page, items: loans }, (loan) => presentLoan(ctx, loan));
    });

    api.on("GET /loans/:id", async (ctx, { params }) =>
        presentLoan(ctx, await openLoan(ctx, params.id, "follow")),
    );
}
